import { createFolder } from '@glassine/core/library/createFolder';
import { drawShoot } from '../../dev/testing/portalFiles';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { test } from '../support/fixtures';
import { choose } from '../support/library';
import { button, galleryOf } from '../support/portal';

test('the pairs of a swap', async ({ server, page }) => {
  const shoot = await drawShoot(5);
  const { studio, gallery } = await galleryOf(server, shoot.slice(1));
  const edits = shoot.map((file) => ({ ...file, name: file.name.replace('.jpg', '-Edit.jpg') }));
  await uploadFiles(studio, edits, (await createFolder(studio, null, 'Finals')).id);
  await openApp(page, studio.account, `/gallery/${gallery.id}`);
  await button(page, 'More').click();
  await choose(page, 'Add retouched versions');
  await page.getByRole('checkbox', { name: 'Finals' }).click();
  await button(page, 'Choose 1 item').click();
  await page.getByRole('checkbox', { name: `Replace ${shoot[2].name}` }).click();
  await capture(page, 'gallery-swap');
});
