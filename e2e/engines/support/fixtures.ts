import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import type { BuiltPages } from '@glassine/server/site/servePages';
import { test as base, expect } from '@playwright/test';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { BUILT_PAGES } from '../../support/fixtures';
import { Browser } from './Browser';
import { prepareForDriver } from './inPage';
import { launch, type Engine } from './launch';

const WINDOWS = { phone: { width: 390, height: 844 }, desktop: { width: 1200, height: 800 } };

interface Fixtures {
  /** An uncaught error or a breach of the content security policy in its pages fails the test. */
  server: TestServer;
  /** Each call starts a browser that shares nothing with the others. */
  openBrowser: (window: keyof typeof WINDOWS) => Promise<Browser>;
}

/** WebKit's driver cannot add a script to each page, so a copy of the build carries it. */
async function copyPagesForDriver(folder: string): Promise<BuiltPages> {
  const pages = { app: `${folder}/app`, portal: `${folder}/portal` };
  for (const [name, copy] of Object.entries(pages)) {
    const filter = (file: string) => !/\.html\.\w+$/.test(file);
    await cp(BUILT_PAGES[name], copy, { recursive: true, filter });
  }
  for (const file of [
    `${pages.app}/index.html`,
    `${pages.portal}/index.en.html`,
    `${pages.portal}/index.de.html`,
    `${pages.portal}/pdf.html`,
  ]) {
    const html = await readFile(file, 'utf8');
    await writeFile(file, html.replace('<script', '<script src="/driver.js"></script>$&'));
  }
  const require = createRequire(import.meta.url);
  const library = require.resolve('@testing-library/dom/dist/@testing-library/dom.umd.min.js');
  const source = await readFile(library, 'utf8');
  await writeFile(`${pages.app}/driver.js`, `${source}\n;(${prepareForDriver})();`);
  return pages;
}

export const test = base.extend<Fixtures, { engine: Engine; pages: BuiltPages }>({
  engine: ['webkit', { option: true, scope: 'worker' }],
  pages: [
    async ({ engine }, use) => {
      const folder = await mkdtemp(`${tmpdir()}/glassine-${engine}-pages-`);
      await use(await copyPagesForDriver(folder));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  server: async ({ pages }, use) => {
    const server = await startTestServer({ pages });
    const faults: string[] = [];
    server.app.server.on('request', ({ url }) =>
      faults.push(...new URL(url, server.url).searchParams.getAll('fault')),
    );
    await use(server);
    await server.close();
    expect(faults).toEqual([]);
  },
  // It names `server` so that the browsers close first.
  openBrowser: async ({ engine, server: _server }, use, testInfo) => {
    const launched = [];
    await use(async (window) => {
      const browser = await launch(engine, WINDOWS[window]);
      launched.push(browser);
      return new Browser(browser);
    });
    for (const [index, { driver, close }] of launched.entries()) {
      const save = (picture) =>
        writeFile(testInfo.outputPath(`browser-${index + 1}.png`), picture, 'base64');
      if (testInfo.status !== 'passed')
        await Promise.race([driver.takeScreenshot().then(save, () => null), sleep(5000)]);
      await close();
    }
  },
});

export { expect };
