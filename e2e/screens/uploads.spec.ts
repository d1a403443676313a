import { createFolder } from '@glassine/core/library/createFolder';
import { GB } from '@glassine/core/rules/sizes';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import { signUp } from '../../dev/testing/accounts';
import { newWorkspace } from '../../dev/testing/library';
import { drawPhoto } from '../../dev/testing/pictures';
import { requestFiles } from '../../dev/testing/requests';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { chooseWith, expectUploaded, pickFiles, uploadTray } from '../support/uploads';
import {
  chooseAgain,
  dragOnto,
  interruptDrop,
  onDisk,
  sparseFile,
  swallow,
} from '../uploads/support';

test('uploads', async ({ page, context, server }) => {
  const { account } = await newWorkspace(await signUp(server), 'Commercial');
  const photos = await Promise.all(
    Array.from({ length: 48 }, async (_, n) => onDisk(`DSC_${4109 + n}.jpg`, await drawPhoto(n))),
  );
  const tray = uploadTray(page);
  const close = () => page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  page.on('dialog', (leaving) => leaving.accept());
  await openApp(page, account, '/library');

  await pickFiles(page, photos.slice(0, 18));
  await expectUploaded(page, 18);
  await capture(page, 'uploads-done');

  await pickFiles(page, photos.slice(0, 5));
  await expect(button(page, 'Skip them')).toBeVisible();
  await capture(page, 'uploads-duplicates');
  await close();
  await pickFiles(page, await sparseFile('Dolomites campaign film.mov', 3 * GB));
  await expect(button(page, 'Upgrade to Pro')).toBeVisible();
  await capture(page, 'uploads-upgrade');
  await close();

  swallow(server, /^PUT \/files/, 12);
  await pickFiles(page, photos.slice(18));
  await expect(tray.getByText('Uploading 13 of 30')).toBeVisible({ timeout: 60_000 });
  await capture(page, 'uploads-tray');
  await context.setOffline(true);
  await expect(tray.getByText("You're offline")).toBeVisible();
  await context.setOffline(false);
  await capture(page, 'uploads-stalled');
  await button(page, 'Show all uploads').click();
  await capture(page, 'uploads-sheet');

  await page.reload();
  await expect(tray.getByText('18 files interrupted')).toBeVisible();
  await capture(page, 'uploads-find-again');
  await button(page, 'Stop batch').click();
  await button(page, 'Stop').click();
  await capture(page, 'uploads-stopped');
  await dragOnto(page, photos[0]!);
  await capture(page, 'uploads-drop');
});

test('uploads that need a decision', async ({ page, context, server }) => {
  const studio = await newStudio(server);
  const bytes = Buffer.from('original');
  const [old] = await uploadFiles(studio, [
    { name: 'Outtakes.mov', bytes: Buffer.alloc(3e6) },
    { name: 'Lake.tif', bytes },
  ]);
  await trashItems(studio, [old!.id]);
  const folder = await createFolder(studio, null, 'Hallstatt');
  const close = () => page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  page.on('dialog', (leaving) => leaving.accept());
  await openApp(page, studio.account, '/library');

  const films = [1.5, 1.5, 1.5, 1.5, 3].map((size, n) =>
    sparseFile(`Reel ${n + 1}.mov`, size * GB),
  );
  await pickFiles(page, await Promise.all(films));
  await expect(button(page, 'Upload the 3 that fit')).toBeVisible();
  await capture(page, 'uploads-no-room');
  await close();

  const letThrough = swallow(server, /original/);
  await pickFiles(page, await onDisk('Lake.tif', bytes));
  await expect(button(page, 'Stop checking')).toBeVisible();
  await capture(page, 'uploads-comparing');
  await button(page, 'Stop checking').click();
  await expect(page.getByRole('dialog', { name: '1 file may be here already' })).toBeVisible();
  letThrough();
  await close();

  await button(page, /^Hallstatt/).click();
  await expect(page).toHaveURL(new RegExp(folder.id));
  await context.setOffline(true);
  await pickFiles(page, await onDisk('IMG_0001.JPG', await drawPhoto(1)));
  await trashItems(studio, [folder.id]);
  await purgeItems(studio, [folder.id]);
  await context.setOffline(false);
  await expect(button(page, 'Choose folder')).toBeVisible();
  await capture(page, 'uploads-no-folder');

  await page.goto('/library');
  await button(page, 'Choose folder').click();
  await button(page, 'Upload to Library').click();
  await chooseAgain(page, await onDisk('Second card/IMG_0001.JPG', await drawPhoto(2)));
  await expect(button(page, 'Leave it out')).toBeVisible();
  await capture(page, 'uploads-namesake');
  await button(page, 'Upload in its place').click();
  await expectUploaded(page, 1);
});

test('a namesake on the drop page', async ({ page, server }) => {
  await interruptDrop(page, server, (await requestFiles(await newStudio(server), 'Briefs')).url);
  await chooseWith(button(page, 'Choose files'), await onDisk('Other/IMG_1.txt', 'card two'));
  await expect(button(page, 'Send in its place')).toBeVisible();
  await capture(page, 'drop-namesake');
});
