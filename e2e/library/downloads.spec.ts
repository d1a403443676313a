import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createFolder } from '@glassine/core/library/createFolder';
import type { Page, Route } from '@playwright/test';
import { unzipSync } from 'fflate';
import { uploadFiles } from '../../dev/testing/uploads';
import { interceptFromStart } from '../support/failures';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { openLibraryOf } from '../support/viewer';
import { swallow } from '../uploads/support';

/** Large enough to be streamed to disk by the service worker. */
const LARGE_BYTES = 34_000_000;

async function download(page: Page, name: string) {
  const starting = page.waitForEvent('download');
  await button(page, name).click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Download' }).click();
  return starting;
}

/** Lets the start of every original through, and hands over the requests for the rest. */
const interfere = (page: Page, handle: (route: Route) => unknown) =>
  page.route('**/renditions/original', (route) =>
    route.request().headers().range?.startsWith('bytes=0-') ? route.continue() : handle(route),
  );

test('a folder downloads as a ZIP of its tree, through a dropped connection', async ({
  page,
  server,
}) => {
  await interceptFromStart(page);
  const { open } = await openLibraryOf(page, server, []);
  const wedding = await createFolder(open, null, 'Zoë & 大輔');
  const film = await createFolder(open, wedding.id, 'Film: day 1');
  const [large, small] = [randomBytes(LARGE_BYTES), randomBytes(900)];
  await uploadFiles(open, [{ name: 'Rushes.bin', bytes: large }], film.id);
  await uploadFiles(open, [{ name: 'Who?.txt', bytes: small }], wedding.id);
  let drops = 2;
  await interfere(page, (route) => (drops-- > 0 ? route.abort() : route.continue()));
  await expect(button(page, 'Zoë & 大輔, folder')).toContainText('2 items');

  const zip = await download(page, 'Zoë & 大輔, folder');
  const entries = unzipSync(await readFile(await zip.path()));
  expect(zip.suggestedFilename()).toBe('Zoë & 大輔.zip');
  expect(Object.keys(entries)).toHaveLength(2);
  expect(large.equals(entries['Zoë & 大輔/Film_ day 1/Rushes.bin']!)).toBe(true);
  expect(small.equals(entries['Zoë & 大輔/Who_.txt']!)).toBe(true);
  await expect(page.getByRole('status').filter({ hasText: 'Downloaded' })).toBeVisible();
});

test('a download that is cancelled or damaged never looks complete', async ({ page, server }) => {
  await interceptFromStart(page);
  await openLibraryOf(page, server, [{ name: 'Rushes.bin', bytes: randomBytes(LARGE_BYTES) }]);
  await interfere(page, () => undefined);
  const cancelled = await download(page, 'Rushes.bin');
  await page.getByRole('button', { name: 'Cancel download' }).click();
  await expect(page.getByText('is incomplete, so delete it')).toBeVisible();
  expect(await cancelled.failure()).not.toBeNull();

  const held: Route[] = [];
  await interfere(page, (route) => held.push(route));
  const damaged = await download(page, 'Rushes.bin');
  await expect.poll(() => held.length).toBe(5);
  await Promise.allSettled(
    held.map((route) => route.fulfill({ status: 206, body: randomBytes(2 * 1024 * 1024) })),
  );
  await expect(page.getByText('The download didn’t finish.')).toBeVisible();
  expect(await damaged.failure()).not.toBeNull();
});

test('a file’s later ranges are asked for without waiting for each other', async ({
  page,
  server,
}) => {
  await openLibraryOf(page, server, [{ name: 'Rushes.bin', bytes: randomBytes(8_000_000) }]);
  // At the server, since a route in the browser would turn off the cache that lines them up.
  const letThrough = swallow(server, /\/original$/, 1);
  let ranges = 0;
  server.app.server.on('request', (request) => request.headers.range && ranges++);

  await button(page, 'Rushes.bin').click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Download' }).click();
  await expect.poll(() => ranges).toBe(4);
  letThrough();
});
