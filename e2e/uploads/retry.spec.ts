import type { Page } from '@playwright/test';
import type { TestServer } from '../../dev/testing/server';
import { readBack } from '../../dev/testing/uploads';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { expectAccessible } from '../support/portal';
import { signInByEmail } from '../support/signIn';
import { expectUploaded, pickFiles, uploadTray } from '../support/uploads';
import {
  chooseAgain,
  fileRows,
  onDisk,
  openLibrary,
  partsReceived,
  storageUsed,
  swallow,
  twoPartFilm,
} from './support';

/** A film's first part is acknowledged, and its second gets no answer. */
async function stuckMidway(page: Page, server: TestServer) {
  const studio = await openLibrary(page, server);
  const film = await twoPartFilm();
  const parts = partsReceived(server);
  const letThrough = swallow(server, /parts\/2$/);
  await pickFiles(page, film.file);
  await expect.poll(() => fileRows(server)).toEqual([{ status: 'uploading', uploadedParts: 1 }]);

  async function expectEachPartSentOnce() {
    const [file, ...others] = (await studio.sync()).children(null);
    expect([parts.sort(), others]).toEqual([[1, 2], []]);
    expect((await readBack(studio, file!)).equals(film.bytes)).toBe(true);
  }
  return { film, letThrough, expectEachPartSentOnce };
}

test('acceptance 9: once the network is back, Retry resumes from the last part', async ({
  page,
  context,
  server,
}) => {
  const { letThrough, expectEachPartSentOnce } = await stuckMidway(page, server);

  await context.setOffline(true);
  const tray = uploadTray(page);
  await expect(tray.getByText("You're offline")).toBeVisible();
  await expect(tray.getByText(/Stalled at \d+% · went offline/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Settings' }).click();

  letThrough();
  await context.setOffline(false);
  await expect.poll(() => fileRows(server)).toEqual([{ status: 'stalled', uploadedParts: 1 }]);
  await tray.getByRole('button', { name: 'Retry' }).click();
  await expectUploaded(page, 1);
  expect(await fileRows(server)).toEqual([{ status: 'ready', uploadedParts: 2 }]);
  await expectEachPartSentOnce();
});

test('a second tab leaves the queue alone, and takes it over when the first is closed', async ({
  page,
  context,
  server,
}) => {
  const { film, letThrough, expectEachPartSentOnce } = await stuckMidway(page, server);

  const second = await context.newPage();
  await second.goto('/library');
  await expect
    .poll(() => second.evaluate(async () => (await navigator.locks.query()).pending?.length))
    .toBe(1);
  await expect(uploadTray(second)).toBeHidden();

  const warning = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await warning).type()).toBe('beforeunload');
  await (await warning).accept();

  await expect(uploadTray(second).getByText('1 file interrupted')).toBeVisible();
  // No sooner: Chromium sends a closing tab's part again when its connection is cut.
  letThrough();
  await chooseAgain(second, film.file);
  await expectUploaded(second, 1);
  await expectEachPartSentOnce();
});

test('a file picked twice is skipped, and picking it after a reload resumes it', async ({
  page,
  server,
}) => {
  const { film, letThrough, expectEachPartSentOnce } = await stuckMidway(page, server);
  await pickFiles(page, film.file);
  await button(page, 'Skip it').click();

  page.on('dialog', (leaving) => leaving.accept());
  await page.reload();
  await expect(uploadTray(page).getByText('1 file interrupted')).toBeVisible();
  letThrough();
  await pickFiles(page, film.file);
  await expectUploaded(page, 1);
  await expectEachPartSentOnce();
});

test('a session that expires mid-upload costs nothing but signing in again', async ({
  page,
  server,
}) => {
  const { film, letThrough, expectEachPartSentOnce } = await stuckMidway(page, server);
  await server.pool.query(`update sessions set expires_at = 'epoch'`);
  letThrough();
  const { rows } = await server.pool.query('select email from users');
  await signInByEmail(page, server, rows[0].email);
  await chooseAgain(page, film.file);
  await expectUploaded(page, 1);
  // The check reads the film back in the first session.
  await server.pool.query(`update sessions set expires_at = now() + interval '1 day'`);
  await expectEachPartSentOnce();
});

test('Stop batch works offline, keeps what arrived, and never comes back', async ({
  page,
  context,
  server,
}) => {
  await openLibrary(page, server);
  const film = await twoPartFilm('0 Ceremony.braw');
  const notes = await Promise.all(
    Array.from({ length: 20 }, (_, n) => onDisk(`Note ${n}.txt`, 'ten bytes.')),
  );
  swallow(server, /parts\/2$/);
  swallow(server, /^PUT \/files\/[^/]+$/, 3);
  await pickFiles(page, [film.file, ...notes]);
  const tray = uploadTray(page);
  await expect(tray.getByText('Uploading 4 of 21')).toBeVisible();

  await button(page, 'Show all uploads').click();
  const sheet = page.getByRole('dialog', { name: 'Uploads' });
  await sheet.getByRole('button', { name: 'Pause' }).click();
  await sheet.getByRole('button', { name: 'Cancel Note 7.txt' }).click();
  await expect(sheet.getByText(/17 files to go/)).toBeVisible();
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Close' }).click();

  await context.setOffline(true);
  await tray.getByRole('button', { name: 'Stop batch' }).click();
  await button(page, 'Stop').click();
  await expect(tray.getByText('Stopped. 3 uploaded, 18 cancelled.')).toBeVisible();
  expect(await storageUsed(server)).toBe(film.bytes.length + 3000);

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/library');
  await expect(tray.getByText('Stopped. 3 uploaded, 18 cancelled.')).toBeVisible();
  await expect.poll(() => storageUsed(server)).toBe(3000);
  await expect.poll(() => server.objects.held.size).toBe(3);
  await button(page, 'Dismiss').click();
  await expect(tray).toBeHidden();
});
