import { MINUTE, type Clock } from '../clock';
import { backOffMs, type BackOff } from '../pacing';
import { isOverLimit } from '../uploads/failures';
import type { UploadQueue } from '../uploads/queue/queue';
import { allUploads } from '../uploads/queue/snapshot';
import type { Upload } from '../uploads/queue/upload';

/** Under the pause after which the owner would be notified of each refusal anew. */
const BACK_OFF: BackOff = { firstMs: MINUTE, longestMs: 5 * MINUTE };

const isRefused = ({ cause }: Upload): boolean => isOverLimit(cause);

/**
 * A sender may not read the studio's storage, so the smallest file that the server refused is
 * offered again now and then, which sends none of its bytes. Once it is taken, the rest follow.
 */
export function waitForRoom(queue: UploadQueue, clock: Clock): () => void {
  let offeredId: string | undefined;
  let offers = 0;
  let stopTimer: (() => void) | undefined;

  function offer(): void {
    stopTimer = undefined;
    const refused = allUploads(queue.snapshot()).filter(isRefused);
    const rank = ({ announced }: Upload): number => (announced ? 0 : 1);
    refused.sort((one, other) => rank(one) - rank(other) || one.source.size - other.source.size);
    offeredId = refused[0]?.id;
    if (offeredId) queue.retry(offeredId);
  }

  const unsubscribe = queue.subscribe((snapshot) => {
    const uploads = allUploads(snapshot);
    if (uploads.some(({ id, sentBytes }) => id === offeredId && sentBytes > 0)) {
      offeredId = undefined;
      offers = 0;
      queue.retryAll(isRefused);
    } else if (uploads.some(isRefused)) {
      stopTimer ??= clock.after(backOffMs(BACK_OFF, offers++), offer);
    }
  });
  return () => {
    unsubscribe();
    stopTimer?.();
  };
}
