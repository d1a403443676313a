import { SECOND } from '@glassine/core/clock';
import { LEGAL_PAGES } from '@glassine/core/rules/legalPages';
import { FRAME_PAGE } from '../services/browser/signatures/frameCache';

declare const self: ServiceWorkerGlobalScope;
/** Written in by the build. */
declare const SHELL: { version: string; files: string[] };

const PREFIX = 'shell-';
const CACHE = PREFIX + SHELL.version;
const NETWORK_WAIT_MS = 4 * SECOND;
/** A tab that stays open goes on asking for its own release's files, which the server has lost. */
const OLDER_SHELLS_KEPT = 3;

const HASHED_FILE = /^\/(_expo\/static|assets|portal\/assets)\//;

/** Clients' pages, the legal pages and sign-in callbacks share this origin, but are no part of the app. */
const OTHER_PAGES = new RegExp(`^/(s|verify|portal|auth|${LEGAL_PAGES.join('|')})(/|$)`);

async function keepShell(): Promise<void> {
  const cache = await caches.open(CACHE);
  await cache.addAll(SHELL.files);
  await self.skipWaiting();
}

async function dropOlderShells(): Promise<void> {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, -OLDER_SHELLS_KEPT).map((name) => caches.delete(name)));
  await self.clients.claim();
}

const kept = async (path: string): Promise<Response | undefined> =>
  (await caches.match(path, { cacheName: CACHE, ignoreVary: true })) ??
  caches.match(path, { ignoreVary: true });

/** A worker keeps its name from release to release, so the server is asked first. */
async function openWorkerFile(request: Request, path: string): Promise<Response> {
  const fresh = await fetch(request).catch(() => Response.error());
  return fresh.ok ? fresh : ((await kept(path)) ?? fresh);
}

/** The server's page, so that a release shows at once, or else the kept one. */
async function openPage(request: Request, path = '/'): Promise<Response> {
  const page = await kept(path);
  if (!page) return fetch(request);
  const fresh = fetch(request).then(
    (response) => (response.status >= 500 ? page : response),
    () => page,
  );
  const givenUp = new Promise<Response>((resolve) =>
    setTimeout(() => resolve(page), NETWORK_WAIT_MS),
  );
  return Promise.race([fresh, givenUp]);
}

self.addEventListener('install', (event) => event.waitUntil(keepShell()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderShells()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method !== 'GET') return;
  if (pathname === FRAME_PAGE) return event.respondWith(openPage(request, pathname));
  if (OTHER_PAGES.test(pathname) && !HASHED_FILE.test(pathname)) return;
  if (request.destination === 'document') {
    event.respondWith(openPage(request));
  } else if (pathname.startsWith('/workers/')) {
    event.respondWith(openWorkerFile(request, pathname));
  } else if (HASHED_FILE.test(pathname) || SHELL.files.includes(pathname)) {
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  }
});
