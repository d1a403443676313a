import { createFolder } from '@glassine/core/library/createFolder';
import { seedStudio } from '../../dev/seed/seed';
import { testPhotos } from '../../dev/testing/libraryPhotos';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { pressForZip, unpackDownload, writeExport } from '../support/exporting';
import { expect, test } from '../support/fixtures';
import { cutOff } from '../support/kept';
import { button, choose, folderCard, heading, untilIndexSaved } from '../support/library';
import { untilServiceWorker } from '../support/viewer';
import { swallow } from '../uploads/support';

test('keeping a shoot on the device', async ({ page, server }) => {
  const open = await newStudio(server);
  const [kept, other] = [
    await createFolder(open, null, 'Dolomites'),
    await createFolder(open, null, 'Coast'),
  ];
  const photos = await testPhotos(9);
  const stored = await uploadFiles(open, photos, kept.id);
  // Home would fetch these as recent photos.
  const missing = (await uploadFiles(open, photos, other.id)).slice(7).map(({ id }) => id);
  swallow(server, new RegExp(`^GET /files/(${missing.join('|')})`));
  const letThrough = swallow(server, new RegExp(`^GET /files/${stored[8]!.id}/.*original`));
  await openApp(page, open.account, `/library/${kept.id}`);
  await button(page, 'More').click();
  await choose(page, 'Keep on this device');
  await page.getByRole('radio', { name: 'With originals' }).click();
  await capture(page, 'keep-sheet');
  await button(page, 'Keep on this device').click();
  await capture(page, 'keep-progress');
  letThrough();
  await untilIndexSaved(page);
  await page.goto('/settings/on-this-device');
  await expect(button(page, /^Dolomites With originals/)).toBeVisible();
  await capture(page, 'keep-list');
  await cutOff(page, server);
  await page.goto('/library');
  await folderCard(page, 'Coast').click();
  await expect(page.getByText('Not on this device').first()).toBeVisible();
  await capture(page, 'keep-missing');
  await button(page, photos[0]!.name).click();
  await capture(page, 'keep-missing-viewer');
});

test('exporting the demo studio', async ({ page, server }, testInfo) => {
  const { owner } = await seedStudio(server);
  const { rows } = await server.pool.query(
    `select key, file_id from file_objects join files on files.id = file_id
     where mime_type like 'audio/%' and rendition = 'original'`,
  );
  server.objects.held.get(rows[0].key)![20]! ^= 1;
  const letThrough = swallow(server, new RegExp(`^GET /files/${rows[0].file_id}`));
  await openApp(page, owner, '/settings/delete-account');
  await untilServiceWorker(page);
  await capture(page, 'export-offered');
  await button(page, 'Export').click();
  await capture(page, 'export-choices');
  await page.getByRole('radio', { name: 'One client' }).click();
  await capture(page, 'export-client');
  await page.keyboard.press('Escape');
  await button(page, /^Save as/).click();
  await page.getByText('ZIP', { exact: true }).click();
  const first = page.waitForEvent('download', { timeout: 0 });
  await button(page, 'Start export').click();
  await capture(page, 'export-progress');
  await button(page, 'Pause').click();
  await capture(page, 'export-paused');
  letThrough();
  const files = await unpackDownload(
    await pressForZip(page, 'Carry on'),
    await unpackDownload(await first),
  );
  await expect(heading(page, 'Saved, but not all of it')).toBeVisible();
  await capture(page, 'export-result');

  const home = await writeExport(files, testInfo);
  await page.goto(home);
  await capture(page, 'export-page-home');
  await page.getByRole('link', { name: /^Dolomites campaign \d+ files/ }).click();
  await capture(page, 'export-page-folder');
  await page.goto(home);
  await page.getByRole('link', { name: /^Dolomites campaign \d+ photos/ }).click();
  await capture(page, 'export-page-gallery');
  await page.getByRole('link', { name: 'Selections and hearts' }).click();
  await capture(page, 'export-page-selections');
});
