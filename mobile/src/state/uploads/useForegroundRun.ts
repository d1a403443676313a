import { systemClock } from '@glassine/core/clock';
import { formatShare } from '@glassine/core/rules/sizes';
import {
  ForegroundRun,
  type ForegroundService,
  type ServiceProgress,
} from '@glassine/core/uploads/queue/foregroundRun';
import type { UploadQueue } from '@glassine/core/uploads/queue/queue';
import { shareSent } from '@glassine/core/uploads/queue/snapshot';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toast } from '../../components/feedback/toast';
import { joinFacts } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import type { PhoneService, ServiceNotice } from '../../services/types/uploads';
import { useServices } from '../../services/useServices';

const t = i18n.getFixedT(null, 'uploads');

/** A lock screen may show it, so it holds counts and no names. */
function noticeOf({ tally, hold }: ServiceProgress): ServiceNotice {
  const { done, files, sentBytes, totalBytes } = tally;
  const current = Math.min(done + 1, files);
  return {
    title: t('title'),
    body: joinFacts(
      hold ? t(`phase.${hold}`) : t('phase.uploading', { current, files }),
      t('share', formatShare(sentBytes, totalBytes)),
    ),
    percent: Math.floor(100 * shareSent(sentBytes, totalBytes)),
  };
}

const inWords = (service: PhoneService): ForegroundService => ({
  start: (progress) => service.start(noticeOf(progress)),
  show: (progress) => service.show(noticeOf(progress)),
  stop: service.stop,
  sayPausedIn: (delayMs) =>
    service.notifyIn(delayMs, { title: t('news.paused.title'), body: t('news.paused.body') }),
});

/** Keeps the queue going out of sight, on a phone that has a foreground service. */
export function useForegroundRun(queue: UploadQueue): void {
  const { foregroundService } = useServices().uploader;
  useEffect(() => {
    if (!foregroundService) return undefined;
    const isInSight = AppState.currentState === 'active';
    const run = new ForegroundRun(queue, inWords(foregroundService), systemClock, isInSight);
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active' && queue.conditions.pausedBySystem) toast.info(t('carryOn.wasPaused'));
      run.setInSight(state === 'active');
    });
    return () => {
      watching.remove();
      run.close();
    };
  }, [foregroundService, queue]);
}
