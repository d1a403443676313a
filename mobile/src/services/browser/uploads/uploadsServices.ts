import { keepScreenOn } from '@glassine/core/browser/leaving';
import { blobTransfer } from '@glassine/core/uploads/sending/transfer';
import { watchDrops } from '@glassine/core/uploads/browser/pickers';
import { sealInWorkers } from '@glassine/core/uploads/browser/workerSealing';
import { clear } from 'idb-keyval';
import type { ServiceFactory } from '../../types/general';
import type { UploadsServices } from '../../types/uploads';
import { browserFolders } from './folders';
import { handleStore, keptSources } from './handles';
import { pick, withHandle } from './pickers';

/** A Web Lock, which the browser also gives up when the tab closes or crashes. */
function claim(batchId: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilAborted = (): Promise<unknown> => {
      resolve();
      return new Promise((release) => signal.addEventListener('abort', release));
    };
    navigator.locks.request(`upload batch ${batchId}`, { signal }, holdUntilAborted).catch(reject);
  });
}

async function notify(title: string, body: string): Promise<void> {
  if (globalThis.Notification?.permission !== 'granted') return;
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(title, { body, tag: 'uploads' });
}

export const uploadsServices: ServiceFactory<UploadsServices> = () => ({
  uploader: {
    pick,
    sources: keptSources,
    folders: browserFolders(),
    wipe: () => void Promise.allSettled([clear(handleStore)]),
    transfer: blobTransfer,
    keepAwake: () => keepScreenOn(window),
    notify,
    sealPart: sealInWorkers(() => new Worker('/workers/sealing.js', { type: 'module' })),
    claim,
    watchDrops: (listener) => watchDrops(window, listener, withHandle),
  },
});
