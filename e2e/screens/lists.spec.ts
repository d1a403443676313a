import { arriveToChoose } from '../../dev/testing/choosing';
import { openApp } from '../support/accounts';
import { giveName, heartOf } from '../support/activity';
import { capture } from '../support/capture';
import { barOf, pickOf, withLists } from '../support/choosing';
import { expect, test } from '../support/fixtures';
import { fromMore } from '../support/portal';

test('the studio’s lists', async ({ server, page }) => {
  const { owner, gallery, url, photos, album, activityPath } = await withLists(server);
  await (await arriveToChoose(server, url, 'Inês')).pick(album, photos[1]);
  await openApp(page, owner, activityPath);
  await expect(page.getByText('Album · Inês, Marco Rossi')).toBeVisible();
  await capture(page, 'lists-activity');
  await page.getByText('Album · Inês, Marco Rossi').click();
  await expect(page.getByText('Still choosing')).toBeVisible();
  await capture(page, 'lists-in-progress');
  await page.goto(`/gallery/${gallery.id}/design`);
  await page.getByRole('button', { name: 'Add a list' }).scrollIntoViewIfNeeded();
  await capture(page, 'lists-settings');
  await page.getByRole('button', { name: /Album/ }).click();
  await capture(page, 'lists-sheet');
});

test('a client’s lists', async ({ server, page }) => {
  const close = () => page.getByRole('button', { name: 'Close' }).last().click();
  await page.goto((await withLists(server)).url);
  await pickOf(page, 2).click();
  await giveName(page, 'Inês');
  await heartOf(page, 3).click();
  await capture(page, 'lists-gallery');
  await barOf(page).getByTitle('Change list').click();
  await capture(page, 'lists-switch');
  await close();
  await barOf(page).getByRole('button', { name: 'Review' }).click();
  await capture(page, 'lists-review');
  await page.getByRole('button', { name: 'Compare' }).click();
  const found = page.getByRole('dialog', { name: 'Find and compare' }).getByRole('checkbox');
  for (const index of [0, 1, 2]) await found.nth(index).check();
  await capture(page, 'lists-find');
  await page.getByRole('button', { name: 'Compare 3 photos' }).click();
  await capture(page, 'lists-side-by-side');
  for (let open = 3; open > 0; open--) await close();
  await fromMore(page, 'Your name and email');
  await giveName(page, 'Rosa');
  await capture(page, 'lists-someone-else');
});
