import { trashItems } from '@glassine/core/trash/trashItems';
import { giveName, publishPhotos } from '../support/activity';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button, downloadBy } from '../support/portal';

test('a client’s page after a photo is deleted', async ({ server, page }) => {
  const { open, url, photos } = await publishPhotos(server, 3);
  await page.goto(url);
  await button(page, 'Favourite').first().click();
  await giveName(page, 'Amara');
  await button(page, 'Favourite').last().click();
  await button(page, 'Send selection').click();
  await button(page, 'Send 2 photos').click();
  await button(page.getByRole('dialog', { name: 'Selection sent' }), 'Close').click();

  await page.context().route(`**/${photos[0]}/original`, async (route) => {
    await trashItems(open, [photos[0]]);
    await route.continue();
  });
  await button(page, 'Download').click();
  await button(page, 'Download ZIP').click();
  await downloadBy(button(page, 'Try again'));
  await capture(page, 'portal-zip-shorter');
  await button(page, 'Done').click();
  await page.locator('.selection-bar button').click();
  await expect(page.getByText('no longer in the gallery')).toBeVisible();
  await capture(page, 'portal-selection-shorter');
});
