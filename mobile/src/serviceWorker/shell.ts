import { SECOND } from '@glassine/core/clock';

declare const self: ServiceWorkerGlobalScope;
/** Written in by the build. */
declare const SHELL: { version: string; files: string[] };

const PREFIX = 'shell-';
const CACHE = PREFIX + SHELL.version;
const PATIENCE_MS = 4 * SECOND;

/** Clients' pages and sign-in callbacks share this origin, but are no part of the app. */
const OTHER_PAGES = /^\/(s|verify|portal|auth)(\/|$)/;

async function keepShell(): Promise<void> {
  const cache = await caches.open(CACHE);
  await cache.addAll(SHELL.files);
  await self.skipWaiting();
}

async function dropOlderShells(): Promise<void> {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

const kept = (path: string): Promise<Response | undefined> =>
  caches.match(path, { cacheName: CACHE, ignoreVary: true });

/** The server's page, so that a release shows at once, or else the kept one. */
async function openPage(request: Request): Promise<Response> {
  const page = await kept('/');
  if (!page) return fetch(request);
  const fresh = fetch(request).then(
    (response) => (response.status >= 500 ? page : response),
    () => page,
  );
  const givenUp = new Promise<Response>((resolve) => setTimeout(() => resolve(page), PATIENCE_MS));
  return Promise.race([fresh, givenUp]);
}

self.addEventListener('install', (event) => event.waitUntil(keepShell()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderShells()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method !== 'GET' || OTHER_PAGES.test(pathname)) return;
  if (request.destination === 'document') {
    event.respondWith(openPage(request));
  } else if (SHELL.files.includes(pathname)) {
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  }
});
