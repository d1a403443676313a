import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Adapters } from '@glassine/server/context';
import { repoPath } from '../../dev/run/environment';
import { startTestServer, type TestServer } from '../../dev/testing/server';
import { recordRequests } from './leaks';

interface Fixtures {
  /** Laid over the test server's own stand-ins. */
  adapters: Partial<Adapters>;
  /** A server of this test's own, serving the dev entry's app and the portal. */
  server: TestServer;
  /** A page in a browser that shares nothing with `page`: a client, or a second device. */
  anotherBrowser: (options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught errors and breaches of the content security policy. Any of them fails the test. */
  faults: string[];
}

export const BUILT_PAGES = { app: repoPath('dev/dist/web'), portal: repoPath('portal/dist') };

export function watchForFaults(context: BrowserContext, faults: string[]) {
  context.on('weberror', (event) => faults.push(event.error().stack || String(event.error())));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}

/**
 * Chromium compiles every script that a service worker keeps, ready for a later visit. That is a
 * quarter of a short test's work. `chromiumOptions` makes it heed this header.
 */
function declineCodeCache({ app }: TestServer) {
  app.server.prependListener('request', (_request, response) =>
    response.setHeader('x-CacheStorageCodeCacheHint', 'none'),
  );
}

export const test = base.extend<Fixtures>({
  adapters: [{}, { option: true }],
  server: async ({ adapters }, use) => {
    const server = await startTestServer({
      adapters,
      pages: BUILT_PAGES,
    });
    recordRequests(server);
    declineCodeCache(server);
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
  faults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      watchForFaults(context, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  anotherBrowser: async ({ browser, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchForFaults(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
