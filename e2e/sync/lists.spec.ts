import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { createFolder } from '@glassine/core/library/createFolder';
import type { Page } from '@playwright/test';
import { arriveAs } from '../../dev/testing/activity';
import { publishShoot } from '../../dev/testing/activityShoot';
import { requestFiles } from '../../dev/testing/requests';
import { publishGallery, shareItems } from '../../dev/testing/sharing';
import { addFiles, newStudio } from '../../dev/testing/sharingStudio';
import { requestSignatures } from '../../dev/testing/signatures';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button, choose, folderCard, storedKeys, untilIndexSaved } from '../support/library';

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

test('every list, and what was read inside it, opens after a cold start with no network', async ({
  page,
  context,
  server,
}) => {
  const { open, owner, gallery, url, linkId, photos } = await publishShoot(server);
  await requestFiles(open, 'Mood board');
  const contract = await requestSignatures(open, { title: 'Location release' });
  const ana = await arriveAs(server, url, 'Ana');
  await ana.api.call(logOpen, { body: { marker: null } });
  await ana.comment(photos[0], 'A little warmer?');

  const inside = { [`/link/${linkId}`]: 'visitors', [`/gallery/${gallery.id}/photos`]: 'contents' };
  for (const [path, list] of Object.entries(inside)) {
    await openApp(page, owner, path);
    await expect(shown(page, gallery.title)).toBeVisible();
    await expect
      .poll(async () => (await storedKeys(page)).join())
      .toMatch(new RegExp(`/${list}.*rows/[\\w-]+/manifest`));
  }
  await untilIndexSaved(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.close();

  // Playwright's switch does not reach a service worker's requests, so the server goes deaf too.
  server.app.server.on('connection', (socket) => socket.destroy()).closeAllConnections();
  await context.setOffline(true);
  const cold = await context.newPage();
  for (const [path, texts] of Object.entries({
    '/home': ['Dolomites campaign', '1 new', 'Mood board', 'Location release'],
    [`/gallery/${gallery.id}/activity`]: ['A little warmer?'],
    [`/link/${linkId}`]: ['Opened by client', 'Opened once'],
    [`/signature/${contract.id}`]: ['Location release'],
  })) {
    await cold.goto(path);
    for (const text of texts) await expect(shown(cold, text)).toBeVisible();
  }
  await cold.goto(`/gallery/${gallery.id}/photos`);
  await expect(button(cold, 'DSC_1.jpg')).toBeVisible();
});

test('deleting asks first, naming what clients lose, and leaves their links ended, by name', async ({
  page,
  server,
}) => {
  const open = await newStudio(server);
  const folder = await createFolder(open, null, 'Harbour wedding');
  await addFiles(open, ['a.jpg', 'b.jpg'], folder.id);
  await publishGallery(open, { title: 'Harbour proofs', itemIds: [folder.id] });
  const { linkId } = await shareItems(open, [folder.id]);
  const dialog = page.getByRole('dialog').last();

  await openApp(page, open.account, `/library/${folder.id}`);
  await button(page, 'a.jpg').click({ button: 'right' });
  await choose(page, 'Move');
  await dialog.getByRole('button', { name: 'Library' }).first().click();
  await button(page, 'Move to Library').click();
  await expect(dialog).toContainText('People with a link to “Harbour wedding” will lose 1 file.');
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  await expect(button(page, 'a.jpg')).toBeVisible();

  await page.goto('/library');
  await folderCard(page, 'Harbour wedding').click({ button: 'right' });
  await choose(page, 'Delete');
  await expect(dialog).toContainText('The gallery “Harbour proofs” will be empty.');
  await expect(dialog).toContainText('The link to “Harbour wedding” will stop working.');
  await dialog.getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Undo')).toBeVisible();

  await page.goto('/settings/deleted');
  await button(page, 'Delete Harbour wedding now').click();
  await expect(dialog).toContainText('The link to “Harbour wedding” will never work again.');
  await dialog.getByRole('button', { name: 'Delete now' }).click();
  await expect.poll(async () => (await open.sync()).deleted()).toEqual([]);

  await page.goto('/home');
  await expect(button(page, /^Harbour proofs.*Ended/)).toBeVisible();
  await page.goto(`/link/${linkId}`);
  for (const text of ['Harbour wedding', /^Ended$/]) await expect(shown(page, text)).toBeVisible();
  await expect(button(page, /Copy|Email/)).toHaveCount(0);
  await expectNoLeak(server, ['Harbour wedding']);
});
