import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPhonePush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({
    type: require('react-native').Platform.OS,
    data: 'abc',
  })),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const id = '00000000-0000-4000-8000-000000000001';
const target = { entryId: id, entryKind: 'comment', workspaceId: id, subjectId: id };
const notificationWith = (data) => ({ request: { content: { data } } });

beforeEach(() => jest.clearAllMocks());

test('registers the platform’s own token, after making Android’s two channels', async () => {
  const isIos = Platform.OS === 'ios';
  expect(await createPhonePush().register()).toEqual({
    platform: isIos ? 'apns' : 'fcm',
    token: 'abc',
  });
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(
    ([name, { importance }]) => [name, importance],
  );
  expect(channels).toEqual(
    isIos
      ? []
      : [
          ['activity', 6],
          ['activity-updates', 4],
        ],
  );
});

test('does not ask again for a permission that it has', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'granted', granted: true });
  expect(await createPhonePush().register()).toMatchObject({ token: 'abc' });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('gives up its token and clears what it shows, if it could ever have had one', async () => {
  const push = createPhonePush();
  await push.unregister();
  expect(Notifications.unregisterForNotificationsAsync).not.toHaveBeenCalled();

  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'granted', granted: true });
  await push.unregister();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('keeps trying to give up its token while offline, until someone signs in', async () => {
  jest.useFakeTimers();
  const push = createPhonePush();
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('No network'));
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'granted', granted: true });
  await push.unregister();
  await jest.advanceTimersByTimeAsync(90_000);
  await push.register();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(2);
  jest.useRealTimers();
});

test('has no token when permission is refused', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const push = createPhonePush();
  expect([await push.register(), await push.permission()]).toEqual([null, 'denied']);
});

test.each([
  ['has never asked', { granted: false, canAskAgain: true }, 'undetermined'],
  ['will not ask again', { granted: false, canAskAgain: false }, 'denied'],
  ['has notifications switched off', { granted: true, canAskAgain: true }, 'denied'],
])('Android’s “denied” when it %s', async (_case, answer, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', ...answer });
  expect(await createPhonePush().permission()).toBe(expected);
});

test('hands over the tap that started the app, then pushes that arrive in front', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: notificationWith(target),
  });
  const listener = jest.fn();
  createPhonePush().onReceive(listener);
  const [arrive] = Notifications.addNotificationReceivedListener.mock.lastCall;
  arrive(notificationWith(target));
  arrive(notificationWith({}));
  expect(listener.mock.calls.flat()).toEqual([
    { target, tapped: true },
    { target, tapped: false },
  ]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('in front, the system shows account warnings and leaves activity to the toast', async () => {
  createPhonePush();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification(notificationWith(target))).toMatchObject({
    shouldShowBanner: false,
  });
  expect(await handleNotification(notificationWith({}))).toMatchObject({ shouldShowBanner: true });
});

test('with nothing unread, iOS loses its badge, and Android only its activity notifications', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'heart', content: { data: target } } },
    { request: { identifier: 'stalled', content: {} } },
  ]);
  for (const unread of [2, 0]) await createPhonePush().setBadge(unread);
  const calls = [Notifications.setBadgeCountAsync, Notifications.dismissNotificationAsync];
  expect(calls.flatMap(({ mock }) => mock.calls.flat())).toEqual(
    Platform.OS === 'ios' ? [2, 0] : ['heart'],
  );
});
