import path from 'node:path';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { pickFiles } from '../support/uploads';
import {
  openEmptyGallery,
  openKeepInStep,
  photoOnDisk,
  shootOnDisk,
} from '../uploads/gallerySupport';
import { offerFolder, onDisk, swallow } from '../uploads/support';

test('keeping in step with a folder', async ({ page, context, server }) => {
  const { studio, id } = await openEmptyGallery(page, server);
  await offerFolder(page, await shootOnDisk('Export', 3));
  await openKeepInStep(page);
  await capture(page, 'folder-choose');
  await button(page, 'Choose a folder').click();
  await expect(page.getByText(/All 6 originals uploaded/)).toBeVisible({ timeout: 60_000 });
  await capture(page, 'folder-in-step');

  await publishWithLink(studio, id, OPEN_TO_ANYONE);
  await photoOnDisk('Export/Ceremony/DSC_101.jpg', 101, 0.1);
  await photoOnDisk('Export/Ceremony/DSC_102.jpg', 140);
  await photoOnDisk('Export/Party/DSC_300.jpg', 300);
  await expect(page.getByText(/^3 files from/)).toBeVisible({ timeout: 60_000 });
  await button(page, 'Have a look').click();
  await expect(page.getByRole('checkbox').locator('img')).toHaveCount(3);
  await capture(page, 'folder-arrivals');
  await button(page, 'Add 3 to the gallery').click();
  await expect(button(page, 'Add as a new photo')).toBeVisible();
  await capture(page, 'folder-other-shot');

  await page.goto('/library');
  swallow(server, /^PUT \/files/);
  const notes = path.dirname(await onDisk('Notes/Running order.txt', 'Noon'));
  await pickFiles(page, notes, 'Upload a folder');
  await offerFolder(page, notes);
  await button(page, 'Show all uploads').click();
  await expect(button(page, 'Choose it')).toBeVisible();
  await capture(page, 'folder-choose-once-more');
  await button(page, 'Choose it').click();
  await expect(button(page, 'Choose it')).toBeHidden();

  await page.close();
  const later = await context.newPage();
  await later.goto('/');
  await expect(button(later, 'Carry on')).toBeVisible();
  await expect(later.getByText('Let Glassine look in “Export” again')).toBeVisible();
  await capture(later, 'folder-carry-on');
});
