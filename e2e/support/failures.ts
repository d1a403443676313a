import type { Page } from '@playwright/test';
import type { TestServer } from '../../dev/testing/server';

export const BAD_GATEWAY = { status: 502, body: '<html><body>Bad gateway</body></html>' };
export const UNAVAILABLE = 'The server is unavailable just now';
export const INCOMPLETE = 'The server’s copy of this file is incomplete.';

/** Has a proxy answer for the server, until the returned function is called. */
export async function answerInstead(page: Page, url: RegExp, answer: object = BAD_GATEWAY) {
  await page.route(url, (route) => route.fulfill(answer));
  return () => page.unroute(url);
}

/** Halves every stored object, until the returned function is called. */
export function cutObjectsShort({ objects: { held }, expectErrors }: TestServer) {
  expectErrors('damaged object', 'LostObjectError');
  const whole = [...held];
  for (const [key, bytes] of whole) held.set(key, bytes.subarray(0, bytes.length >> 1));
  return () => whole.forEach(([key, bytes]) => held.set(key, bytes));
}

/** As a server does when it restarts with a much later release. It returns the way back. */
export function refuseThisRelease({ ctx: { settings }, app }: TestServer) {
  const { oldestAppVersion } = settings;
  settings.oldestAppVersion = '999.0.0';
  app.server.closeAllConnections();
  return () => void Object.assign(settings, { oldestAppVersion });
}

/** Call it before opening the app. A first route set just as the service worker takes over sees nothing. */
export const interceptFromStart = (page: Page) => page.route(/^$/, (route) => route.fallback());
