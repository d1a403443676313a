import { randomBytes } from 'node:crypto';
import { MAX_BLOB_BYTES } from '@glassine/core/downloads/browser/browserDownloads';
import { MB } from '@glassine/core/rules/sizes';
import { unzipSync } from 'fflate';
import { cameraName, drawShoot } from '../../dev/testing/portalFiles';
import { expect, test } from '../support/fixtures';
import {
  button,
  downloadBy,
  expectAccessible,
  galleryOf,
  heading,
  sha256,
  tile,
  TITLE,
  zipHashes,
} from '../support/portal';
import { swallow } from '../uploads/support';

test('a client downloads one original, everything, and their favourites at web size', async ({
  page,
  server,
}) => {
  const photos = await drawShoot(3);
  const favourite = photos[1]!;
  const { url } = await galleryOf(server, photos);

  await page.goto(url);
  await button(page, `Open ${favourite.name}`).click();
  const original = await downloadBy(button(page, 'Download original'));
  expect([original.name, sha256(original.bytes)]).toEqual([
    favourite.name,
    sha256(favourite.bytes),
  ]);
  await button(page, 'Close').click();

  await button(page, 'Download').click();
  const everything = await downloadBy(button(page, 'Download ZIP'));
  expect(zipHashes(everything.bytes)).toEqual(
    Object.fromEntries(photos.map(({ name, bytes }) => [name, sha256(bytes)])),
  );
  await button(page, 'Done').click();

  await button(tile(page, favourite.name), 'Favourite').click();
  await page.getByRole('textbox', { name: /name/i }).fill('Amara');
  await page.keyboard.press('Enter');
  await button(page, 'Download').click();
  await page.getByRole('radio', { name: /Favourites 1 file/ }).check();
  await page.getByRole('radio', { name: /Web size/ }).check();
  await expectAccessible(page);
  const favourites = await downloadBy(button(page, 'Download ZIP'));
  expect(favourites.name).toBe(`${TITLE} - favourites - web size.zip`);
  const saved = unzipSync(favourites.bytes);
  const picture = favourite.preview!.subarray(2);
  expect(Object.keys(saved)).toEqual([favourite.name]);
  expect(sha256(saved[favourite.name]!.subarray(-picture.length))).toBe(sha256(picture));
});

test('a streamed ZIP can be cancelled, never looks complete when damaged, and resumes a lost range', async ({
  page,
  server,
}) => {
  const scan = { name: 'Scan.psd', bytes: randomBytes(34 * MB) };
  const { url } = await galleryOf(server, [scan]);
  async function beginBy(name: string) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, name).click(),
    ]);
    return download;
  }

  // What becomes of each request for the fourth range, in turn.
  const fates = ['hangs', 'damaged', 'lost'];
  await page.context().route('**/original', async (route) => {
    const isFourth = route
      .request()
      .headers()
      .range?.startsWith(`bytes=${6 * 2 ** 20}-`);
    const fate = isFourth && fates.shift();
    if (fate === 'damaged') await route.fulfill({ status: 206, body: Buffer.alloc(2 * 2 ** 20) });
    else if (fate === 'lost') await route.abort();
    else if (!fate) await route.continue();
  });

  await page.goto(url);
  await button(page, 'Download').click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const cancelled = await beginBy('Download ZIP');
  await button(page, 'Keep browsing').click();
  await button(page, 'Downloading, 18%').click();
  await button(page, 'Cancel download').click();
  await expect(heading(page, 'Download cancelled')).toBeVisible();
  await expect(page.getByText('is incomplete, so delete it')).toBeVisible();
  expect(await cancelled.failure()).not.toBeNull();

  const damaged = await beginBy('Try again');
  await expect(heading(page, 'The download did not finish')).toBeVisible();
  expect(await damaged.failure()).not.toBeNull();

  const zip = await downloadBy(button(page, 'Try again'));
  await expect(heading(page, 'Download complete')).toBeVisible();
  expect(zipHashes(zip.bytes)).toEqual({ [scan.name]: sha256(scan.bytes) });
  expect(fates).toEqual([]);
});

test('a file’s later ranges are asked for without waiting for each other', async ({
  page,
  server,
}) => {
  const { url } = await galleryOf(server, [{ name: 'Scan.psd', bytes: randomBytes(8 * MB) }]);
  // At the server, since a route in the browser would turn off the cache that lines them up.
  const letThrough = swallow(server, /\/original$/, 1);
  let ranges = 0;
  server.app.server.on('request', (request) => request.headers.range && ranges++);

  await page.goto(url);
  await button(page, 'Download').click();
  await button(page, 'Download ZIP').click();
  await expect.poll(() => ranges).toBe(4);
  letThrough();
});

test('a browser that cannot stream gets numbered ZIPs', async ({ anotherBrowser, server }) => {
  const [first, second] = await drawShoot(2);
  const { url, itemIds } = await galleryOf(server, [first!, second!]);
  await server.pool.query('update files set size_bytes = $1 where id = $2', [
    MAX_BLOB_BYTES,
    itemIds[1],
  ]);
  const page = await anotherBrowser();
  await page.addInitScript(`
    delete Navigator.prototype.serviceWorker;
    delete window.showSaveFilePicker;
  `);

  await page.goto(url);
  await button(page, 'Download').click();
  await button(page, 'Download ZIP').click();
  await expect(heading(page, 'Download in 2 parts')).toBeVisible();
  const part = (number: number) => page.getByRole('group', { name: `(${number} of 2).zip` });
  const zip = await downloadBy(button(part(1), 'Save'));
  expect(zip.name).toBe(`${TITLE} (1 of 2).zip`);
  expect(zipHashes(zip.bytes)).toEqual({ [first!.name]: sha256(first!.bytes) });
  await expect(button(part(1), 'Save again')).toBeVisible();
  await expect(button(part(2), 'Save')).toBeEnabled();
});

test('inside another app a phone is offered its browser, and then Save to Photos', async ({
  anotherBrowser,
  server,
}) => {
  const [photo] = await drawShoot(1);
  const { url } = await galleryOf(server, [photo!]);
  const userAgent = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) Instagram 356.0.0';
  const page = await anotherBrowser({ userAgent, isMobile: true, hasTouch: true });

  // Chromium on a desktop has no share sheet.
  const shared: object[] = [];
  await page.exposeFunction('onShared', (name: string, type: string, bytes: number[]) =>
    shared.push({ name, type, hash: sha256(Uint8Array.from(bytes)) }),
  );
  await page.addInitScript(`
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) =>
      onShared(file.name, file.type, [...new Uint8Array(await file.arrayBuffer())]);
  `);

  await page.goto(url);
  await button(page, `Open ${cameraName(0)}`).tap();
  await button(page, 'Download original').tap();
  await expect(page.getByRole('link', { name: 'Open in browser' })).toHaveAttribute(
    'href',
    `x-safari-${url}`,
  );
  await button(page, 'Try here anyway').tap();
  await button(page, 'Save to Photos').tap();
  await expect
    .poll(() => shared)
    .toEqual([{ name: photo!.name, type: 'image/jpeg', hash: sha256(photo!.bytes) }]);
});
