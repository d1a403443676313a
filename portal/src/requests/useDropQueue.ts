import { keepScreenOn, warnBeforeLeaving } from '@glassine/core/browser/leaving';
import { systemClock } from '@glassine/core/clock';
import { createSodiumBoxes } from '@glassine/core/crypto/sodiumBoxes';
import { createBrowserPreviews } from '@glassine/core/previews/browser/browserPreviews';
import { dropTarget, type Invitation } from '@glassine/core/requests/drop';
import { waitForRoom } from '@glassine/core/requests/waitForRoom';
import { blobTransfer } from '@glassine/core/uploads/sending/transfer';
import { sealInWorkers } from '@glassine/core/uploads/browser/workerSealing';
import { UploadQueue } from '@glassine/core/uploads/queue/queue';
import { keepingThumbnails, type ThumbnailOf } from '@glassine/core/uploads/queue/recentThumbnails';
import { EMPTY_QUEUE, allUploads, type QueueSnapshot } from '@glassine/core/uploads/queue/snapshot';
import { HANDLES_ONLY } from '@glassine/core/uploads/picking/heldSources';
import { canFinishUnaided } from '@glassine/core/uploads/queue/upload';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import sodium from 'libsodium-wrappers';
import { useEffect, useState } from 'preact/hooks';
import { useWindowEvent } from '../kit/useWindowEvent';
import { leaveOldRelease } from '../link/outOfDate';
import { tabStore } from './tabStore';

const boxes = createSodiumBoxes(() => sodium.ready.then(() => sodium));

export interface DropQueue {
  queue: UploadQueue;
  thumbnailOf: ThumbnailOf;
}

function createDropQueue(link: OpenedLink, invitation: Invitation): DropQueue {
  const target = dropTarget(link, invitation, boxes, blobTransfer);
  const startWorker = (): Worker =>
    new Worker(new URL('./previews.worker.ts', import.meta.url), { type: 'module' });
  const previews = keepingThumbnails(createBrowserPreviews({ document, startWorker }));
  const queue = new UploadQueue({
    cipher: link.cipher,
    sealPart: sealInWorkers(
      () => new Worker(new URL('./sealing.worker.ts', import.meta.url), { type: 'module' }),
    ),
    clock: systemClock,
    previews,
    sources: HANDLES_ONLY,
    targetFor: () => target,
    store: tabStore(link),
  });
  return { queue, thumbnailOf: previews.thumbnailOf };
}

/** The app's own queue, aimed at a file request. It lasts as long as the tab. */
export function useDropQueue(link: OpenedLink, invitation: Invitation): [DropQueue, QueueSnapshot] {
  const [drop] = useState(() => createDropQueue(link, invitation));
  const { queue } = drop;
  const [snapshot, setSnapshot] = useState(EMPTY_QUEUE);
  useEffect(() => {
    queue.subscribe(setSnapshot);
    // Where site data is blocked, there is nothing to take up.
    void Promise.allSettled([queue.restore()]);
    return () => queue.close();
  }, [queue]);
  useEffect(() => waitForRoom(queue, systemClock), [queue]);

  useWindowEvent('online', () => queue.setConditions({ online: true }));
  useWindowEvent('offline', () => queue.setConditions({ online: false }));

  const isBusy = allUploads(snapshot).some(canFinishUnaided);
  useEffect(() => (isBusy ? keepScreenOn(window) : undefined), [isBusy]);
  useEffect(() => (isBusy ? warnBeforeLeaving(window) : undefined), [isBusy]);
  const isTooOld = snapshot.hold === 'appTooOld';
  useEffect(() => (isTooOld ? leaveOldRelease() : undefined), [isTooOld]);
  return [drop, snapshot];
}
