import { VERSION, VERSION_HEADER } from '@glassine/core/version';
import type { Page } from '@playwright/test';
import { openApp } from '../support/accounts';
import { giveName, heartOf, publishPhotos } from '../support/activity';
import { answerInstead, refuseThisRelease, UNAVAILABLE } from '../support/failures';
import { expect, test } from '../support/fixtures';
import { button, heading } from '../support/library';
import { pickFiles, uploadTray } from '../support/uploads';
import { openLibraryOf, untilServiceWorker } from '../support/viewer';

function countLoads(page: Page) {
  let loads = 0;
  page.on('load', () => loads++);
  return () => loads;
}

test('an app that is too old reloads once by itself, and then asks', async ({ page, server }) => {
  const { open } = await publishPhotos(server, 1);
  await openApp(page, open.account, '/library');
  await untilServiceWorker(page);
  await expect(heading(page, 'Library')).toBeVisible();
  const loads = countLoads(page);

  const accept = refuseThisRelease(server);
  await expect.poll(loads).toBe(1);
  await expect(heading(page, 'Update Glassine')).toBeVisible();
  await expect(button(page, 'Not now')).toBeEnabled();

  accept();
  await button(page, 'Reload').click();
  await expect(heading(page, 'Library')).toBeVisible();
  await expect.poll(loads).toBe(2);
});

test('with files to upload it waits to be asked, and keeps them', async ({ page, server }) => {
  await openLibraryOf(page, server, []);
  const loads = countLoads(page);
  let accept = () => {};
  // The refusal starts with the upload itself, so that no earlier call meets it.
  server.app.server.prependListener('request', ({ method, url }) => {
    if (method !== 'PUT' || !url?.startsWith('/files/')) return;
    const { settings } = server.ctx;
    settings.oldestAppVersion = '999.0.0';
    accept = () => void (settings.oldestAppVersion = VERSION);
  });
  await pickFiles(page, { name: 'Notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Hi') });

  await expect(page.getByText('1 upload is kept')).toBeVisible();
  await button(page, 'Not now').click();
  await expect(uploadTray(page)).toContainText('Update Glassine to carry on');
  expect(loads()).toBe(0);

  accept();
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(uploadTray(page)).toContainText('1 file interrupted');
});

test('a client’s page reloads once, and the heart that it held is sent after', async ({
  page,
  server,
}) => {
  const versions = new Set();
  server.app.server.on('request', ({ url, headers }) => {
    if (url?.startsWith('/visit')) versions.add(headers[VERSION_HEADER]);
  });
  const hearts = async () =>
    (await server.pool.query(`select from client_actions where type = 'heart'`)).rowCount;
  const { url } = await publishPhotos(server, 2);
  await page.goto(url);
  await heartOf(page, 1).click();
  await giveName(page, 'Mia');
  await expect.poll(hearts).toBe(1);

  const mend = await answerInstead(page, /\/visit\/actions/);
  await heartOf(page, 2).click();
  await expect(page.getByText(`Saved on this device, to send later. ${UNAVAILABLE}`)).toBeVisible();
  const loads = countLoads(page);
  const accept = refuseThisRelease(server);
  await mend();
  await expect(heading(page, 'This link did not open')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('This page is out of date');
  expect([loads(), await hearts()]).toEqual([1, 1]);

  accept();
  await button(page, 'Reload').click();
  await expect.poll(hearts).toBe(2);
  expect([...versions]).toEqual([VERSION]);
});
