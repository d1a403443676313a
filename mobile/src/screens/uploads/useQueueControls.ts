import { allUploads } from '@glassine/core/uploads/queue/snapshot';
import { needsSource } from '@glassine/core/uploads/failures';
import { hasFailed, type Upload } from '@glassine/core/uploads/queue/upload';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { uploadPreferencesChosen } from '../../state/uploads/slices';
import { useUploadQueue, useUploads } from '../../state/uploads/useUploads';

export interface PlacedUpload {
  upload: Upload;
  workspaceId: string;
}

interface QueueControls {
  /** The files that Retry may help. */
  stuck: PlacedUpload[];
  /** How many files have to be chosen again. */
  unreachable: number;
  /** The files whose folder was deleted. */
  withoutFolder: PlacedUpload[];
  paused: boolean;
  wifiOnly: boolean;
  choose(preferences: { paused?: boolean; wifiOnly?: boolean }): void;
  retryAll(): void;
}

const isStuck = (upload: Upload): boolean =>
  hasFailed(upload) && !['lost', 'not_allowed', 'folder_gone'].includes(upload.cause ?? '');

/** What the tray and its sheet both offer for the queue as a whole. */
export function useQueueControls(): QueueControls {
  const dispatch = useAppDispatch();
  const { queue } = useUploads();
  const snapshot = useUploadQueue();
  const { paused, wifiOnly } = useAppSelector((state) => state.uploadPreferences);
  const placed = (which: (upload: Upload) => boolean): PlacedUpload[] =>
    snapshot.batches.flatMap(({ uploads, targetId }) =>
      uploads.filter(which).map((upload) => ({ upload, workspaceId: targetId })),
    );
  return {
    stuck: placed(isStuck),
    withoutFolder: placed(({ cause }) => cause === 'folder_gone'),
    unreachable: allUploads(snapshot).filter(({ cause }) => needsSource(cause)).length,
    paused,
    wifiOnly,
    choose: (preferences) => void dispatch(uploadPreferencesChosen(preferences)),
    retryAll: () => queue.retryAll(isStuck),
  };
}
