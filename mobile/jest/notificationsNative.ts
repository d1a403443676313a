// expo-notifications, with what its Swift and Kotlin do to a notification.
import { AppState, Platform } from 'react-native';

const listeners = new Set<(notification: object) => void>();
let handler: any;
let lastResponse: object | null = null;
let scheduled = 0;

/** What the system shows, by identifier. */
export const tray = new Map<string, any>();

async function receive(request: any) {
  const notification = { request };
  if (AppState.currentState === 'active') {
    listeners.forEach((listener) => listener(notification));
    // Android's pushes from the server are data-only, which NotificationsHandler passes over.
    if (Platform.OS === 'android' && request.trigger?.type === 'push') return;
    if (!(await handler.handleNotification(notification)).shouldShowList) return;
  }
  tray.set(request.identifier, notification);
}

/** Takes a message as the server sent it. */
export const deliverPush = ({ tag, title, body, target }: any) =>
  receive({ identifier: tag, content: { title, body, data: target }, trigger: { type: 'push' } });

/** For an app that is not running. */
export function tapNotification(identifier: string) {
  lastResponse = { notification: tray.get(identifier) };
  tray.delete(identifier);
}

export function endProcess() {
  listeners.clear();
}

export const notifications = {
  AndroidImportance: { LOW: 4, HIGH: 6 },
  setNotificationHandler: (given: object) => (handler = given),
  setNotificationChannelAsync: async () => undefined,
  getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  getDevicePushTokenAsync: async () => ({ type: Platform.OS, data: 'ab'.repeat(32) }),
  unregisterForNotificationsAsync: async () => undefined,
  addNotificationReceivedListener(listener: () => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
  scheduleNotificationAsync: (request: object) =>
    receive({ identifier: `${++scheduled}`, ...request }),
  getPresentedNotificationsAsync: async () => [...tray.values()],
  dismissNotificationAsync: async (identifier: string) => tray.delete(identifier),
  dismissAllNotificationsAsync: async () => tray.clear(),
  async setBadgeCountAsync(count: number) {
    if (Platform.OS === 'android' && count === 0) tray.clear();
  },
};
