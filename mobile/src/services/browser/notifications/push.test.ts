import { createBrowserPush } from './push';

const id = '00000000-0000-4000-8000-000000000001';
const target = { entryId: id, entryKind: 'comment', workspaceId: id, subjectId: id };

test('a notification tapped while the app is locked opens once, after Unlock', () => {
  const addEventListener = jest.fn();
  Object.defineProperties(globalThis, {
    location: { value: { hash: '' } },
    navigator: { value: { serviceWorker: { addEventListener } } },
  });
  const push = createBrowserPush('');
  const [, fromWorker] = addEventListener.mock.lastCall;
  fromWorker({ data: { target, tapped: true } });
  fromWorker({ data: { target: { ...target, entryKind: 'heart' }, tapped: false } });

  const listener = jest.fn();
  const lockAgain = push.onReceive(listener);
  lockAgain();
  push.onReceive(listener);
  expect(listener.mock.calls).toEqual([[{ target, tapped: true }]]);
});
