import { createWorkerPool } from '../../browser/workerPool';
import { createWebCipher } from '../../crypto/webCipher';
import type { Keyed } from '../../sharing/shares';
import { UploadError, causeOf, type Cause } from '../failures';
import { sourceFromFile } from '../picking/source';
import { sealPart, type SealedPart, type SealPart } from '../sending/sealing';

interface SealingJob {
  sealAs: Keyed | null;
  file: File;
  part: number;
}

type SealingReply = SealedPart | Cause;

interface WorkerScope {
  crypto: Crypto;
  addEventListener(type: 'message', listener: (event: MessageEvent<SealingJob>) => void): void;
  postMessage(reply: SealingReply, options?: { transfer: Transferable[] }): void;
}

/** Chromium encrypts on the thread that asks, where one part would cost the page several frames. */
export function sealInWorkers(startWorker: () => Worker): SealPart {
  const run = createWorkerPool<SealingJob, SealingReply>(startWorker);
  return async (cipher, keyed, source, part, watching) => {
    // A copy from another workspace is read from the server, which only the page can do.
    if (!(source.blob instanceof File)) return sealPart(cipher, keyed, source, part, watching);
    const sealAs = keyed && { id: keyed.id, key: keyed.key };
    const reply = await run({ sealAs, file: source.blob, part }, watching?.signal);
    if (typeof reply === 'string') throw new UploadError(reply);
    return reply;
  };
}

/** The whole of a sealing worker: its entry file calls this with `self`. */
export function serveSealing(scope: WorkerScope): void {
  const cipher = createWebCipher(scope.crypto);
  scope.addEventListener('message', async ({ data: { sealAs, file, part } }) => {
    try {
      const sealed = await sealPart(cipher, sealAs, sourceFromFile(file), part);
      scope.postMessage(sealed, { transfer: sealed.pieces.map(({ buffer }) => buffer) });
    } catch (error) {
      scope.postMessage(causeOf(error));
    }
  });
}
