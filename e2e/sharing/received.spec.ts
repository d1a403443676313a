import { createFolder } from '@glassine/core/library/createFolder';
import type { Page } from '@playwright/test';
import { namesOf } from '../../dev/testing/libraryItems';
import { openDrop, requestFiles } from '../../dev/testing/requests';
import { shareItems, visit } from '../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button, choose, folderCard, heading } from '../support/library';
import { storageUsed } from '../uploads/support';

const text = (name: string) => ({ name, bytes: Buffer.from('ten bytes.') });

const confirm = (page: Page, name: string) =>
  page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name, exact: true })
    .click();

const copied = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test('a shared folder’s link shows a received file only once the studio says so', async ({
  page,
  server,
}) => {
  const studio = await newStudio(server);
  const folder = await createFolder(studio, null, 'Wedding');
  await addFiles(studio, ['Timetable.txt'], folder.id);
  const request = await requestFiles(studio, 'Papers', { folderId: folder.id });
  const guest = await visit(server, (await shareItems(studio, [folder.id])).url);
  await openApp(page, studio.account, '/library');
  await folderCard(page, 'Wedding').click();

  await (
    await openDrop(server, request.url, 'Maya')
  ).send(['Passport.txt', 'Speech.txt'].map(text));
  await expect(page.getByText('Clients can’t see 2 received files')).toBeVisible();
  expect(await namesSeen(guest)).toEqual(['Timetable.txt']);

  await button(page, /^Speech\.txt/).click({ button: 'right' });
  await choose(page, 'Show in links');
  await expect(page.getByText(/everyone who has a link to “Wedding”/)).toBeVisible();
  await confirm(page, 'Show in links');
  await expect(page.getByText('Clients can’t see 1 received file')).toBeVisible();
  await expect.poll(() => namesSeen(guest)).toEqual(['Speech.txt', 'Timetable.txt']);
});

test('a file that will not open is kept and shown until the owner deletes it, and then its request', async ({
  page,
  context,
  server,
  anotherBrowser,
}) => {
  const studio = await newStudio(server);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.clock.install();
  await openApp(page, studio.account, '/clients/requests');
  await button(page, 'New file request').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Okonkwo papers');
  await button(page, 'Create link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const url = await copied(page);
  expect(namesOf((await studio.sync()).children(null))).toEqual(['Okonkwo papers']);

  await (await openDrop(server, url, 'Maya')).sendUnreadable([text('Passport.txt')]);
  await expect(page.getByText('Won’t open yet', { exact: true })).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByText('Some of what was sent still won’t open')).toBeVisible();

  await page.goto('/');
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(page.getByText('Something that a client sent')).toBeVisible({ timeout: 500 });
  }).toPass();
  expect(await storageUsed(server)).toBe(1000);
  await button(page, 'Try again').click();
  await button(page, 'Copy diagnostics').click();
  await expect.poll(() => copied(page)).toMatch(/retryDrops #\d+: DecryptionError/);
  expect(await copied(page)).not.toMatch(/Okonkwo|Maya|Passport|My studio|@|http|[\da-f]{8}-/);

  await button(page, 'See requests').click();
  await button(page, /Okonkwo papers.*1 file won’t open yet/).click();
  await button(page, 'Delete it').click();
  await confirm(page, 'Delete');
  await expect.poll(() => storageUsed(server)).toBe(0);
  for (const action of ['Close request', 'Delete request']) {
    await button(page, action).click();
    await confirm(page, action);
  }
  await expect(heading(page, 'Collect files from clients')).toBeVisible();

  const client = await anotherBrowser();
  await client.goto(url);
  await expect(heading(client, 'This request is closed.')).toBeVisible();
  await expectNoLeak(server, ['Okonkwo', 'Passport', url.split('#')[1]!]);
});
