import { afterAll, expect, test, vi } from 'vitest';
import { startLoopbackFcm } from '../../../../dev/standIns/loopbackFcm';
import { createFcmSender } from './fcm';

const answer = vi.fn();
const fcm = await startLoopbackFcm(answer);
const sender = createFcmSender(fcm.account, fcm.url);
afterAll(() => fcm.close());

const target = { entryId: 'e', entryKind: 'heart', workspaceId: 'w', subjectId: 'g' };
const message = {
  tag: 'e',
  title: 'New favourites',
  body: 'Ana hearted a photo',
  silent: false,
  badge: 3,
  target,
};
const fault = (status, errorCode, text = '') => ({
  status,
  body: { error: { message: text, details: [{ errorCode }] } },
});

test('sends the strings that expo-notifications reads, and updates on the quiet channel', async () => {
  expect(await sender.send('token', message)).toEqual({ status: 'sent' });
  expect(answer).toHaveBeenLastCalledWith({
    token: 'token',
    android: { priority: 'high', ttl: '259200s' },
    data: {
      title: 'New favourites',
      message: 'Ana hearted a photo',
      tag: 'e',
      channelId: 'activity',
      badge: '3',
      body: JSON.stringify(target),
    },
  });
  await sender.send('token', { ...message, silent: true });
  expect(answer.mock.lastCall[0]).toMatchObject({
    android: { collapse_key: 'e' },
    data: { tag: 'e', channelId: 'activity-updates' },
  });
});

test.each([
  [fault(404, 'UNREGISTERED'), { status: 'gone' }],
  [fault(400, 'INVALID_ARGUMENT', 'The registration token is not valid'), { status: 'gone' }],
  [fault(400, 'INVALID_ARGUMENT', 'Message too big'), { status: 'refused' }],
  [fault(403, 'SENDER_ID_MISMATCH'), { status: 'refused' }],
  [{ status: 404, body: {} }, { status: 'refused' }],
  [
    { ...fault(429, 'QUOTA_EXCEEDED'), headers: { 'retry-after': '60' } },
    { status: 'busy', waitMs: 60_000 },
  ],
  [fault(503, 'UNAVAILABLE'), { status: 'busy' }],
])('reads %j as %j', async (reply, outcome) => {
  answer.mockReturnValueOnce(reply);
  expect(await sender.send('token', message)).toMatchObject(outcome);
});
