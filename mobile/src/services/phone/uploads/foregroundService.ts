import { pause, within } from '@glassine/core/cancelling';
import { SECOND, systemClock } from '@glassine/core/clock';
import * as Notifications from 'expo-notifications';
import BackgroundService from 'react-native-background-actions';
import type { PhoneService, ServiceNotice } from '../../types/uploads';

const PAUSED_NOTICE = 'upload-paused';

/** Android gives a service this long to come to the foreground. */
const START_WITHIN_MS = 10 * SECOND;

type Options = Parameters<typeof BackgroundService.start>[1];

const optionsFor = ({ title, body, percent }: ServiceNotice): Options => ({
  taskName: 'uploads',
  taskTitle: title,
  taskDesc: body,
  // expo-notifications' config plugin makes this drawable.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  progressBar: { max: 100, value: percent },
  foregroundServiceType: ['dataSync'],
});

/** The library tells of one kind of refusal. After the other kind, its task just never runs. */
async function start(notice: ServiceNotice): Promise<void> {
  const waiting = within();
  const task = (): Promise<void> => {
    waiting.abort();
    // The queue does the work. While this is unsettled, React Native keeps its timers going.
    return new Promise(() => undefined);
  };
  await BackgroundService.start(task, optionsFor(notice));
  await Promise.allSettled([pause(systemClock, START_WITHIN_MS, waiting.signal)]);
  if (!waiting.signal.aborted) {
    await BackgroundService.stop();
    throw new Error('Android did not start the upload service');
  }
  // From Android 13, a service runs without this, but its progress is hidden.
  void Promise.allSettled([Notifications.requestPermissionsAsync()]);
}

export const foregroundService: PhoneService = {
  start,
  show: (notice) => BackgroundService.updateNotification(optionsFor(notice)),
  stop: () => BackgroundService.stop(),
  async notifyIn(delayMs, content) {
    await Notifications.cancelScheduledNotificationAsync(PAUSED_NOTICE);
    await Notifications.dismissNotificationAsync(PAUSED_NOTICE);
    if (delayMs === null) return;
    const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
    await Notifications.scheduleNotificationAsync({
      identifier: PAUSED_NOTICE,
      content,
      trigger: delayMs > 0 ? { type, seconds: delayMs / SECOND } : null,
    });
  },
};
