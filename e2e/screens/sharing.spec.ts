import { seedActivity } from '../../dev/seed/activity';
import { seedMedia } from '../../dev/seed/media';
import { seedSharing } from '../../dev/seed/sharing';
import { signUp } from '../../dev/testing/accounts';
import { buyPro } from '../../dev/testing/plan';
import type { Service } from '../../dev/testing/service';
import { newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button, choose, heading } from '../support/library';
import { tab } from '../support/sharing';

async function seed(service: Service) {
  const account = await signUp(service);
  await buyPro(account);
  const { dolomites } = await seedSharing(await seedMedia(account), service);
  await seedActivity(service, account, dolomites);
  return { account, dolomites };
}

test('galleries, links and the brand', async ({ server, page }) => {
  const { account, dolomites } = await seed(server);
  await openApp(page, account);
  await expect(button(page, /^Dolomites campaign/)).toBeVisible();
  await capture(page, 'galleries-home');
  await button(page, 'See all galleries').click();
  await capture(page, 'galleries-list');

  await button(page, /^Dolomites campaign/).click();
  await tab(page, 'Photos').click();
  await capture(page, 'gallery-photos');
  await button(page, 'Select').click();
  for (const { name } of dolomites.photos.slice(1, 3)) await button(page, name).first().click();
  await capture(page, 'gallery-selecting');
  await tab(page, 'Links').click();
  await capture(page, 'gallery-links');
  await tab(page, 'Design').click();
  await capture(page, 'gallery-design');
  await button(page, /^Cover/).click();
  await capture(page, 'gallery-cover');

  await page.goto('/clients/galleries');
  await button(page, /^North coast/).click();
  await tab(page, 'Design').click();
  await page.getByRole('radio', { name: 'Cards' }).click();
  await button(page, /^Maximum/).scrollIntoViewIfNeeded();
  await capture(page, 'gallery-draft');

  await page.goto(`/library/${dolomites.folder.id}`);
  await expect(heading(page, dolomites.folder.name)).toBeVisible();
  await button(page, 'More').click();
  await choose(page, 'Share');
  await page.getByRole('textbox', { name: 'Who can open it' }).fill('art@example.com');
  await capture(page, 'share-sheet');
  await button(page, 'Create link').click();
  await button(page, 'QR code').click();
  await capture(page, 'share-ready');

  await page.goto('/clients/links');
  await expect(button(page, /^Casa Almagre/)).toBeVisible();
  await capture(page, 'links-list');
  await button(page, /^Casa Almagre/).click();
  await capture(page, 'link');
  await page.goto('/settings/brand');
  await expect(button(page, 'Remove logo')).toBeVisible();
  await capture(page, 'brand');
});

test('before anything is shared', async ({ server, page }) => {
  await openApp(page, (await newStudio(server)).account, '/clients/galleries');
  await expect(heading(page, 'No galleries yet')).toBeVisible();
  await capture(page, 'galleries-empty');
  await tab(page, 'Links').click();
  await capture(page, 'links-empty');
  await page.goto('/settings/brand');
  await expect(button(page, 'Choose a logo')).toBeVisible();
  await capture(page, 'brand-free');
});
