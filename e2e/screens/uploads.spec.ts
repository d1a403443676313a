import { GB } from '@glassine/core/rules/sizes';
import { signUp } from '../../dev/testing/accounts';
import { newWorkspace } from '../../dev/testing/library';
import { drawPhoto } from '../../dev/testing/pictures';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { expectUploaded, pickFiles, uploadTray } from '../support/uploads';
import { dragOnto, onDisk, sparseFile, swallow } from '../uploads/support';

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
