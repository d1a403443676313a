import type { UploadQueue } from '@glassine/core/uploads/queue/queue';
import { needsSource } from '@glassine/core/uploads/failures';
import { isUnfinished, canFinishUnaided } from '@glassine/core/uploads/queue/upload';
import { useEffect } from 'react';
import { useNetwork } from '../../services/useNetwork';
import { useLeaveWarning } from '../../navigation/unsavedWork';
import { useServices } from '../../services/useServices';
import { useRefreshProfile } from '../accounts/useProfile';
import { useAppDispatch, useAppSelector, type RootState } from '../store';
import { useLiveEvent } from '../workspaces/useLiveEvent';
import { uploadPreferencesChosen } from './slices';
import { useForegroundRun } from './useForegroundRun';

/** Files that will move again by themselves count, so that a night's upload outlasts a stall. */
const selectBusy = ({ uploadQueue: { batches, hold } }: RootState): boolean =>
  hold !== 'paused' &&
  hold !== 'wifi' &&
  hold !== 'appTooOld' &&
  batches.some(({ uploads }) => uploads.some(canFinishUnaided));

const selectHoldsFiles = ({ uploadQueue: { batches } }: RootState): boolean =>
  batches.some(({ uploads }) =>
    uploads.some((one) => isUnfinished(one) && !needsSource(one.cause)),
  );

const selectAllEnded = ({ uploadQueue: { batches } }: RootState): boolean =>
  batches.length > 0 && batches.every(({ tally }) => tally.unfinished === 0);

/** Tells the queue about the network, the session and the person's preferences. */
export function useQueueConditions(queue: UploadQueue): void {
  const dispatch = useAppDispatch();
  const { online, wifi } = useNetwork();
  const { paused, wifiOnly } = useAppSelector((state) => state.uploadPreferences);
  useEffect(
    () => queue.setConditions({ online, paused, wifiOnly, networkAllowed: wifi || !wifiOnly }),
    [online, paused, queue, wifi, wifiOnly],
  );

  // Otherwise a pause would outlive its batch, and the next one would seem stuck.
  const allEnded = useAppSelector(selectAllEnded);
  useEffect(() => {
    if (allEnded) dispatch(uploadPreferencesChosen({ paused: false }));
  }, [allEnded, dispatch]);

  // Parts bypass the API client, so an ordinary call is what tells the app that it is refused.
  const isRefused = useAppSelector(
    ({ uploadQueue: { hold } }) => hold === 'signedOut' || hold === 'appTooOld',
  );
  const refreshProfile = useRefreshProfile();
  useEffect(() => {
    if (isRefused) void Promise.allSettled([refreshProfile()]);
  }, [isRefused, refreshProfile]);
  useLiveEvent('connected', () => queue.setConditions({ signedIn: true }));
}

/** Keeps the device working for as long as the queue is. */
export function useKeepGoing(queue: UploadQueue): void {
  const { uploader } = useServices();

  const isBusy = useAppSelector(selectBusy);
  useEffect(() => (isBusy ? uploader.keepAwake() : undefined), [isBusy, uploader]);

  useLeaveWarning(useAppSelector(selectHoldsFiles));
  useForegroundRun(queue);
}
