import {
  newsOfDone,
  uploadsTo,
  watchOutcomes,
  type BatchView,
} from '@glassine/core/uploads/queue/snapshot';
import type { UploadQueue } from '@glassine/core/uploads/queue/queue';
import { sortByLimits } from '@glassine/core/uploads/picking/limits';
import { isOverLimit } from '@glassine/core/uploads/failures';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '../../services/useServices';
import { useRefreshProfile } from '../accounts/useProfile';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { overLimitQuestion, type Ask } from './questions';
import { useAllowance } from './useAllowance';

/** Says when a batch ends or stalls out of sight, and when the server finds it over a limit. */
export function useBatchOutcomes(queue: UploadQueue, ask: Ask): void {
  const { t } = useTranslation('uploads');
  const { uploader, haptic } = useServices();
  const hub = useWorkspaceHub();
  const allowanceOf = useAllowance();
  const refreshProfile = useRefreshProfile();

  // A lock screen may show these, so they hold counts and no names.
  const onRest = useEffectEvent((phase: 'done' | 'failed', batch: BatchView) => {
    const { news, count } =
      phase === 'done'
        ? newsOfDone(queue.snapshot(), batch)
        : { news: phase, count: batch.tally.failed };
    const notify = (): Promise<void> =>
      uploader.notify(t(`news.${news}.title`), t(`news.${news}.body`, { count }));
    const isInSight = AppState.currentState === 'active';
    if (isInSight) haptic(phase === 'done' ? 'success' : 'error');
    // People wait for word of the originals before they wipe a card, so it is always left behind.
    const isNotified = !isInSight || (phase === 'done' && batch.photos !== undefined);
    void Promise.allSettled([refreshProfile(), isNotified && notify()]);
  });

  const onOverLimit = useEffectEvent(async ({ targetId }: BatchView) => {
    const workspace = hub.open(targetId)?.workspace;
    const allowance = workspace && (await allowanceOf(workspace));
    if (!workspace || !allowance) return;
    // Read now, since the files that were on their way have been refused meanwhile.
    const refused = uploadsTo(queue.snapshot(), targetId).filter(({ cause }) => isOverLimit(cause));
    const files = sortByLimits(
      allowance,
      refused.map(({ source }) => source),
    );
    if (files.fitting.length === refused.length) return;
    await ask(overLimitQuestion({ hub, workspace, allowance, files, areQueued: true }));
  });

  useEffect(
    () =>
      queue.subscribe(
        watchOutcomes(
          (outcome, batch) =>
            void (outcome === 'overLimit' ? onOverLimit(batch) : onRest(outcome, batch)),
        ),
      ),
    [queue],
  );
}
