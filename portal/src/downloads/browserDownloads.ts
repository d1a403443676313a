import { SECOND } from '@glassine/core/clock';
import { createBrowserDownloads } from '@glassine/core/downloads/browser/browserDownloads';
import workerUrl from './serviceWorker?worker&url';
import { STREAM_PREFIX } from './streamPrefix';

const WORKER_WAIT_MS = 3 * SECOND;

export const browserDownloads = createBrowserDownloads(window, STREAM_PREFIX);

async function startWorker(): Promise<void> {
  const container = navigator.serviceWorker;
  await container.register(workerUrl, { scope: '/s/' });
  // The app's worker, whose scope is the whole site, may be the one in charge at first.
  if (container.controller?.scriptURL.endsWith(workerUrl)) return;
  await new Promise((resolve) => container.addEventListener('controllerchange', resolve));
}

/** Resolves once streaming works, or is known not to, as in a private window or inside an app. */
export const streamingSettled: Promise<unknown> = Promise.race([
  startWorker().catch(() => null),
  new Promise((resolve) => setTimeout(resolve, WORKER_WAIT_MS)),
]);
