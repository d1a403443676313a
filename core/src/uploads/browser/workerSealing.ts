import { createWorkerPool } from '../../browser/workerPool';
import type { Bytes } from '../../bytes';
import { createWebCipher } from '../../crypto/webCipher';
import type { Keyed } from '../../sharing/shares';
import { sealPart, type SealPart } from '../sending/sealing';
import { sourceFromFile } from '../picking/source';
import { UploadError, causeOf, type Cause } from '../failures';

interface SealingJob extends Keyed {
  file: File;
  part: number;
}

type SealingReply = Bytes[] | Cause;

interface WorkerScope {
  crypto: Crypto;
  addEventListener(type: 'message', listener: (event: MessageEvent<SealingJob>) => void): void;
  postMessage(reply: SealingReply, options?: { transfer: Transferable[] }): void;
}

/** Chromium encrypts on the thread that asks, where one part would cost the page several frames. */
export function sealInWorkers(startWorker: () => Worker): SealPart {
  const run = createWorkerPool<SealingJob, SealingReply>(startWorker);
  return async (cipher, { id, key }, source, part, watching) => {
    // A copy from another workspace is read from the server, which only the page can do.
    if (!(source.blob instanceof File))
      return sealPart(cipher, { id, key }, source, part, watching);
    const reply = await run({ id, key, file: source.blob, part }, watching?.signal);
    if (typeof reply === 'string') throw new UploadError(reply);
    return reply;
  };
}

/** The whole of a sealing worker: its entry file calls this with `self`. */
export function serveSealing(scope: WorkerScope): void {
  const cipher = createWebCipher(scope.crypto);
  scope.addEventListener('message', async ({ data: job }) => {
    try {
      const pieces = await sealPart(cipher, job, sourceFromFile(job.file), job.part);
      scope.postMessage(pieces, { transfer: pieces.map(({ buffer }) => buffer) });
    } catch (error) {
      scope.postMessage(causeOf(error));
    }
  });
}
