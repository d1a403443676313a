import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { GB } from '@glassine/core/rules/sizes';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import { drawPhoto } from '../../dev/testing/pictures';
import { buyPro } from '../../dev/testing/plan';
import { requestFiles } from '../../dev/testing/requests';
import { newStudio } from '../../dev/testing/sharingStudio';
import { readBack, uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button, folderCard, heading } from '../support/library';
import { chooseWith, expectUploaded, pickFiles, uploadTray } from '../support/uploads';
import {
  chooseAgain,
  dragOnto,
  fileRows,
  interruptDrop,
  onDisk,
  openLibrary,
  sparseFile,
} from './support';

test('acceptance 10: on Free, a 3 GB file is blocked with an upgrade prompt', async ({
  page,
  server,
}) => {
  await openLibrary(page, server);
  await pickFiles(page, await sparseFile('Wedding film.mov', 3 * GB));
  const prompt = page.getByRole('dialog', { name: 'This file is too large' });
  await expect(prompt.getByText(/up to 2 GB.*500 GB.*50 GB/)).toBeVisible();
  await prompt.getByRole('button', { name: 'Upgrade to Pro' }).click();
  await expect(page).toHaveURL(/plan$/);
  await expect(uploadTray(page).getByText('Too large for this plan')).toBeVisible();
  expect(await fileRows(server)).toEqual([]);
});

test('files queue offline, the server’s 413 leads to the same prompt, and Pro resumes them', async ({
  page,
  context,
  server,
}) => {
  const { account } = await openLibrary(page, server);
  await expect(button(page, 'Add')).toBeVisible();
  await context.setOffline(true);
  await pickFiles(page, await onDisk('Shot list.txt', 'Rings, then the cake'));
  await expect(uploadTray(page).getByText(/1 file to go/)).toBeVisible();
  await server.pool.query('update users set storage_used = $1', [5 * GB]);
  await context.setOffline(false);

  const prompt = page.getByRole('dialog', { name: 'Not enough storage' });
  await prompt.getByRole('button', { name: 'Upgrade to Pro' }).click();
  await expect(uploadTray(page).getByText('Not enough storage left')).toBeVisible();
  await buyPro(account);
  await expectUploaded(page, 1);
});

test('picked files go on by themselves once Recently Deleted is emptied', async ({
  page,
  server,
}) => {
  const studio = await newStudio(server);
  const [old] = await uploadFiles(studio, [{ name: 'Old.txt', bytes: Buffer.from('ten bytes.') }]);
  await trashItems(studio, [old!.id]);
  await server.pool.query('update users set storage_used = $1', [5 * GB]);
  await openApp(page, studio.account, '/library');

  await pickFiles(page, await onDisk('New.txt', 'ten bytes.'));
  await button(page, 'Open Recently Deleted').click();
  await expect(page).toHaveURL(/deleted$/);
  await expect(uploadTray(page).getByText('Waiting for room')).toBeVisible();
  await purgeItems(studio, [old!.id]);
  await expectUploaded(page, 1);
});

test('the drop page asks before a namesake takes an interrupted file’s place', async ({
  page,
  server,
}) => {
  const { url } = await requestFiles(await newStudio(server), 'Briefs');
  await interruptDrop(page, server, url);
  await chooseWith(button(page, 'Choose files'), await onDisk('Second card/IMG_1.txt', 'card two'));
  await expect(page.getByRole('dialog', { name: 'Is this the same file?' })).toBeVisible();
  await button(page, 'Send as a new file').click();
  await expect(heading(page, '1 file sent')).toBeVisible();
  await expect(page.getByText(/reloaded with 1 file still to send/)).toBeVisible();
});

test('files that change or go while they wait say which, and the changed one can be chosen again', async ({
  page,
  context,
  server,
}) => {
  const studio = await openLibrary(page, server);
  const [edited, gone] = [await onDisk('Edited.txt', 'draft'), await onDisk('Gone.txt', 'draft')];
  await expect(button(page, 'Add')).toBeVisible();
  await context.setOffline(true);
  await pickFiles(page, [edited, gone]);
  const tray = uploadTray(page);
  await expect(tray.getByText(/2 files to go/)).toBeVisible();
  await Promise.all([onDisk('Edited.txt', 'final version'), rm(gone)]);
  await context.setOffline(false);
  await expect(tray.getByRole('group', { name: 'Edited.txt' })).toContainText('changed after');
  await expect(tray.getByRole('group', { name: 'Gone.txt' })).toContainText('moved or deleted');

  await chooseAgain(page, edited);
  await button(page, 'Upload in its place').click();
  await expect(tray.getByText('1 of 2 uploaded')).toBeVisible();
  const [file] = (await studio.sync()).children(null);
  expect(String(await readBack(studio, file!))).toBe('final version');
});

test('uploads bypass the service worker, under which they would stop at 2 GB', async ({
  page,
  server,
}) => {
  await openLibrary(page, server);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await pickFiles(page, await onDisk('Note.txt', 'ten bytes.'));
  await expectUploaded(page, 1);
  const requests = await page.evaluate(() =>
    performance.getEntriesByType('resource').map((entry) => entry.toJSON()),
  );
  expect(requests.filter(({ name }) => name.startsWith(`${server.url}/files/`))).toMatchObject([
    { workerMatchedSourceType: 'network' },
  ]);
});

test('a folder queued offline keeps its tree and loses its system files, and dropping it again skips what is there', async ({
  page,
  context,
  server,
}) => {
  const studio = await openLibrary(page, server);
  const photo = await drawPhoto(1);
  await onDisk('Hallstatt/Day one/Boathouse.jpg', photo);
  await onDisk(`Hallstatt/${'deeper/'.repeat(10)}Buried.txt`, 'out of reach');
  const folder = path.dirname(await onDisk('Hallstatt/.DS_Store', 'clutter'));

  await expect(button(page, 'Add')).toBeVisible();
  await context.setOffline(true);
  await pickFiles(page, folder, 'Upload a folder');
  await expect(page.getByText(/^Folders can be at most 10 levels deep\./)).toBeVisible();
  await button(page, 'Upload the other file').click();
  await expect(uploadTray(page).getByText(/1 file to go/)).toBeVisible();
  await context.setOffline(false);
  await expectUploaded(page, 1);
  await expect(folderCard(page, 'Hallstatt')).toBeVisible();

  await onDisk('Hallstatt/Day two/Boathouse.jpg', await drawPhoto(2));
  await onDisk('Hallstatt/Empty.txt', '');
  await mkdir(path.join(folder, 'Selects'));
  const drop = await dragOnto(page, folder);
  await expect(page.getByText('Drop to upload')).toBeVisible();
  await drop();
  await button(page, 'Upload the other 3').click();
  await page
    .getByRole('dialog', { name: '1 file is already here' })
    .getByRole('button', { name: 'Skip it' })
    .click();
  await expectUploaded(page, 2);

  const library = await studio.sync();
  expect(library.descendants(null).map(({ name }) => name)).toContain('Selects');
  const files = library.descendants(null).filter((item) => item.kind === 'file');
  const byPath = new Map(
    files.map((file) => [
      [...library.path(file.parentId), file].map(({ name }) => name).join('/'),
      file,
    ]),
  );
  expect([...byPath.keys()].sort()).toEqual([
    'Hallstatt/Day one/Boathouse.jpg',
    'Hallstatt/Day two/Boathouse.jpg',
    'Hallstatt/Empty.txt',
  ]);
  const first = byPath.get('Hallstatt/Day one/Boathouse.jpg')!;
  expect(first.record).toMatchObject({ width: 900, height: 600 });
  expect((await readBack(studio, first)).equals(photo)).toBe(true);
  const preview = await readBack(studio, first, 'preview');
  await expectNoLeak(server, [
    'Hallstatt',
    'Boathouse',
    photo.subarray(5000, 5032),
    preview.subarray(3000, 3032),
    first.key,
    first.studio!.contentHash!.slice(2),
  ]);
});
