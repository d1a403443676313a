import { saveBrand } from '@glassine/core/brand/brand';
import sharp from 'sharp';
import { withPreviews } from '../../dev/testing/media';
import { drawPhoto } from '../../dev/testing/pictures';
import { buyPro } from '../../dev/testing/plan';
import { draftGallery } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { tab } from '../support/sharing';

const LOGO =
  '<svg width="160" height="160"><path d="M80 4l17 59 59 17-59 17-17 59-17-59-59-17 59-17z"/></svg>';

test('the watermark, photos waiting for it, and the proofs', async ({ server, page }) => {
  const open = await newStudio(server);
  const photos = [1.35, 0.4, 1, 0.8].map(async (brightness, index) => {
    const photo = await drawPhoto(index + 1, { width: 1800, height: 1200 });
    const bytes = await sharp(photo).modulate({ brightness }).toBuffer();
    return withPreviews({ name: `IMG_${index}.jpg`, bytes });
  });
  const itemIds = (await uploadFiles(open, await Promise.all(photos))).map(({ id }) => id);
  const { id } = await draftGallery(open, { title: 'Hill country', itemIds });
  const bytes = await sharp(Buffer.from(LOGO)).png().toBuffer();
  await buyPro(open.account);
  await saveBrand(open.account, {
    name: 'Northlight',
    logo: { mimeType: 'image/png', bytes, tone: 'black' },
  });

  await openApp(page, open.account, '/settings/brand');
  await button(page, /^Watermark/).scrollIntoViewIfNeeded();
  await capture(page, 'watermark-brand');
  await button(page, /^Watermark/).click();
  await expect(page.getByRole('img', { name: /^The watermark/ }).locator('img')).toHaveCount(2);
  await capture(page, 'watermark-text');
  await tab(page, 'Logo').click();
  await page.getByRole('switch', { name: /^Repeat/ }).click();
  await capture(page, 'watermark-logo');
  await tab(page, 'Text').click();
  await page.getByRole('switch', { name: /^Repeat/ }).click();

  let carryOn;
  const heldUp = new Promise((resolve) => (carryOn = resolve));
  await page.route(`**/files/${itemIds[3]}/renditions/marked-preview`, (route) =>
    heldUp.then(() => route.continue()),
  );
  await page.goto(`/gallery/${id}`);
  await button(page, 'Publish').click();
  await page.getByRole('radio', { name: /^Proofs/ }).click();
  await button(page.getByRole('dialog'), /publish/i).click();
  await expect(page.getByRole('dialog').getByText(/^1 photo is waiting/)).toBeVisible();
  await capture(page, 'watermark-waiting');
  const url = await page.getByText(/^http/).textContent();
  carryOn();
  await expect(page.getByText(/^1 photo is waiting/)).toHaveCount(0);
  await page.goto(url);
  await expect(page.locator('.tile')).toHaveCount(4);
  await capture(page, 'watermark-proofs');
});
