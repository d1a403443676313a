import { pushTarget } from '@glassine/core/api/contracts/notifications';
import { pause } from '@glassine/core/cancelling';
import { MINUTE, systemClock } from '@glassine/core/clock';
import { CHANNELS } from '@glassine/core/notifications/channels';
import { ignoreFailure } from '@glassine/core/pacing';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { isLocked } from '../../../components/lock';
import { i18n } from '../../../locales/i18n';
import type { Push, PushPermission, ReceivedPush } from '../../types/notifications';

const targetOf = ({ request }: Notifications.Notification): ReceivedPush['target'] | undefined =>
  pushTarget.safeParse(request.content.data).data;

/** Android shows its permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNELS.activity, {
    name: i18n.t('notifications:channels.activity'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(CHANNELS.updates, {
    name: i18n.t('notifications:channels.updates'),
    importance: Notifications.AndroidImportance.LOW,
  });
}

async function permission(): Promise<PushPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // From version 13, Android says "denied" before it has ever asked.
  return !granted && canAskAgain ? 'undetermined' : status;
}

function onReceive(listener: (push: ReceivedPush) => void): () => void {
  function report(notification: Notifications.Notification, tapped: boolean): void {
    const target = targetOf(notification);
    if (target) listener({ target, tapped });
  }

  function reportTap(response: Notifications.NotificationResponse | null): void {
    Notifications.clearLastNotificationResponse();
    if (response) report(response.notification, true);
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => report(notification, false)),
    Notifications.addNotificationResponseReceivedListener(reportTap),
  ];
  reportTap(Notifications.getLastNotificationResponse());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Android needs the network for this, so it is tried until it works or someone signs in. */
async function giveUpToken(signal: AbortSignal): Promise<void> {
  try {
    await Notifications.unregisterForNotificationsAsync();
  } catch {
    await pause(systemClock, MINUTE, signal);
    await giveUpToken(signal);
  }
}

/** In front, Android shows no push of ours and skips the handler, so a warning goes in as a local one. */
async function showWarning(notification: Notifications.Notification): Promise<void> {
  const { identifier, content, trigger } = notification.request;
  const isPush = trigger && 'type' in trigger && trigger.type === 'push';
  if (!isPush || targetOf(notification)) return;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title: content.title, body: content.body },
    trigger: { channelId: CHANNELS.activity },
  });
}

async function setBadge(count: number): Promise<void> {
  if (Platform.OS === 'ios') return void (await Notifications.setBadgeCountAsync(count));
  // Android's badge follows its notifications, and setting it to 0 would clear warnings too.
  if (count > 0) return;
  for (const shown of await Notifications.getPresentedNotificationsAsync()) {
    if (targetOf(shown)) await Notifications.dismissNotificationAsync(shown.request.identifier);
  }
}

export function createPhonePush(): Push {
  let leaving: AbortController | undefined;
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      // In front, activity is a toast, which can show what the push cannot: the title and the photo.
      const show = !targetOf(notification) && !isLocked();
      return {
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      };
    },
  });
  if (Platform.OS === 'android') {
    Notifications.addNotificationReceivedListener(
      (notification) => void showWarning(notification).catch(ignoreFailure),
    );
  }

  return {
    permission,
    async register() {
      leaving?.abort();
      if (Platform.OS === 'android') await createChannels();
      // On Android even a needless request leaves the app, and each return to it registers again.
      const isAllowed =
        (await permission()) === 'granted' ||
        (await Notifications.requestPermissionsAsync()).granted;
      if (!isAllowed) return null;
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { platform: type === 'ios' ? 'apns' : 'fcm', token: String(data) };
    },
    async unregister() {
      if ((await permission()) !== 'granted') return;
      await Notifications.dismissAllNotificationsAsync();
      leaving?.abort();
      leaving = new AbortController();
      giveUpToken(leaving.signal).catch(ignoreFailure);
    },
    onReceive,
    setBadge,
  };
}
