import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { awaitsOriginal } from '@glassine/core/library/item';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { anotherDevice } from '../../dev/testing/accounts';
import { arriveAs } from '../../dev/testing/activity';
import { newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { chooseWith, uploadTray } from '../support/uploads';
import { dragOntoSection, photoOnDisk, shootOnDisk } from '../uploads/gallerySupport';

test('uploading into a gallery', async ({ page, browser, server }) => {
  const studio = await newStudio(server);
  const device = await anotherDevice(server, studio.account, {
    name: 'Chrome on Mac',
    kind: 'browser',
  });
  await openApp(page, device, '/clients/galleries');
  let spared = 5;
  await page.route(/\/files\/[\da-f-]{36}$/, (route) => spared-- > 0 && route.continue());
  await button(page, 'New gallery').click();
  await capture(page, 'gallery-upload-new');
  await chooseWith(button(page, 'Upload a folder'), await shootOnDisk('Anna and Ben', 6));
  await expect(uploadTray(page)).toContainText('Gallery ready · 5 of 12', { timeout: 60_000 });
  await capture(page, 'gallery-upload-ready');

  const drop = await dragOntoSection(
    page,
    await photoOnDisk('DSC_1-Edit.jpg', 1, 0.1),
    'Getting ready',
  );
  await capture(page, 'gallery-upload-drop');
  await drop();
  await expect(button(page, 'Upload as a new version')).toBeVisible();
  await capture(page, 'gallery-upload-versions');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  const [gallery] = await studio.rows.fetch('galleries');
  const { url } = await publishWithLink(studio, gallery!.id, OPEN_TO_ANYONE);
  await (
    await arriveAs(server, url, 'Anna')
  ).heart(studio.library.descendants(null).find(awaitsOriginal)!.id);
  await button(page, 'Stop batch').click();
  await expect(page.getByText(/7 photos will leave.*1 that clients have picked/)).toBeVisible();
  await capture(page, 'gallery-upload-stop');

  const other = await browser.newPage();
  await openApp(other, studio.account, new URL(page.url()).pathname);
  await expect(button(other, 'Upload from here')).toBeVisible();
  await capture(other, 'gallery-upload-elsewhere');
  await other.goto(url);
  await button(other, 'Download').first().click();
  await expect(other.getByText('7 originals are still on their way.')).toBeVisible();
  await capture(other, 'gallery-upload-client');
  await other.close();
});
