interface Installing extends Event {
  waitUntil?(work: unknown): void;
  /** Chromium's. */
  addRoutes?(rule: object): Promise<void>;
}

/**
 * Sends PUTs straight to the network. A service worker that is shown one keeps its body until it
 * next collects garbage, which an idle worker never does, and Chromium holds only 2 GB of blobs.
 */
export function routeUploadsPast(serviceWorker: EventTarget): void {
  serviceWorker.addEventListener('install', (event: Installing) => {
    event.waitUntil?.(
      event.addRoutes?.({ condition: { requestMethod: 'PUT' }, source: 'network' }),
    );
  });
}
