import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { arriveToReview } from '../../dev/testing/review';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { choose } from '../support/library';
import { button, tile, viewer } from '../support/portal';
import { afterOneRound, markAt } from '../support/review';

test('a reviewer’s page', async ({ server, page }) => {
  const { url, swapIn } = await afterOneRound(server);
  await page.goto(url);
  await expect(page.getByText('2 of 6 approved')).toBeVisible();
  await swapIn(0);
  await expect(tile(page, 'DSC_4100-Edit.jpg').getByText('Updated')).toBeVisible();
  await page.locator('.browser').evaluate((grid) => grid.scrollIntoView());
  await capture(page, 'review-portal');

  await button(page, 'Open DSC_4100-Edit.jpg').click();
  await capture(page, 'review-portal-lightbox');
  await button(page, 'Compare versions').click();
  await capture(page, 'review-portal-compare');
  await page.keyboard.press('Escape');

  await button(viewer(page), /^Comments/).click();
  for (const key of ['ArrowRight', 'ArrowRight']) await page.keyboard.press(key);
  await expect(page.getByText('Both by Friday.')).toBeVisible();
  await button(page, 'Pin or draw').click();
  await markAt(page.getByRole('application'), [60, 20]);
  await capture(page, 'review-portal-notes');
  await page.goBack();
  await button(page, 'Details').click();
  await capture(page, 'review-portal-approval');
});

test('the studio’s side of a review', async ({ server, page }) => {
  const { studio, gallery, itemIds, swapIn } = await afterOneRound(server);
  const { url } = await publishWithLink(studio, gallery.id, OPEN_TO_ANYONE);
  for (const name of ['Ana', 'Ben'])
    await (await arriveToReview(server, url, name)).heart(itemIds[2]);
  await swapIn(0);
  await openApp(page, studio.account, `/gallery/${gallery.id}`);
  await expect(button(page, '2 of 6 approved')).toBeVisible();
  await capture(page, 'review-photos');
  await button(page, '2 of 6 approved').click();
  await capture(page, 'review-approval');
  await page.keyboard.press('Escape');
  await button(page, 'DSC_4100-Edit.jpg').click({ button: 'right' });
  await choose(page, 'Versions');
  await capture(page, 'review-versions');
  await page.keyboard.press('Escape');

  await page.getByRole('tab', { name: 'Activity' }).click();
  await capture(page, 'review-activity');
  await button(page, '4 open comments').click();
  await capture(page, 'review-retouch');
  await button(page, 'Open DSC_4102.jpg').click();
  await button(page, 'Pin or draw').click();
  await capture(page, 'review-viewer');
});
