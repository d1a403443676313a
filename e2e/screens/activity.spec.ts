import { markLink } from '@glassine/core/activity/ownerMarker';
import { readOwnerMarker } from '@glassine/core/api/contracts/activity';
import { seedActivity } from '../../dev/seed/activity';
import { drawnPhotos } from '../../dev/seed/pictures/drawnPhotos';
import { withPreviews } from '../../dev/testing/media';
import { openApp } from '../support/accounts';
import { giveName, heartOf, publishFiles } from '../support/activity';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';

async function publishShoot(server, design) {
  const photos = [
    ...(await drawnPhotos('mountainsDayOne')),
    ...(await drawnPhotos('mountainsDayTwo')),
  ];
  return publishFiles(server, await Promise.all(photos.map(withPreviews)), design);
}

test('the owner’s activity', async ({ server, page }) => {
  const shoot = await publishShoot(server, { selectionMax: 12 });
  await openApp(page, shoot.owner, shoot.activityPath);
  await expect(page.getByText('No activity yet')).toBeVisible();
  await capture(page, 'activity-empty');

  await page.goto('/settings/notifications');
  await expect(page.getByRole('switch', { name: 'Hearts' })).toBeVisible();
  await capture(page, 'activity-notifications');

  await seedActivity(server, shoot.owner, shoot);
  await page.goto('/activity');
  await expect(page.getByText('Art director commented')).toBeVisible();
  await capture(page, 'activity-bell');

  await page.goto(shoot.activityPath);
  await expect(page.getByRole('button', { name: 'Copy for Lightroom' })).toBeEnabled();
  await capture(page, 'activity-gallery');
  await page.getByRole('button', { name: 'Review selection' }).click();
  await capture(page, 'activity-selection');
  await page.context().grantPermissions(['clipboard-write']);
  await page.getByRole('button', { name: 'Copy for Lightroom' }).click();
  await capture(page, 'activity-copied');
  await page.getByRole('button', { name: 'DSC_4101.jpg' }).click();
  await expect(page.getByLabel('Reply to Art director')).toBeVisible();
  await capture(page, 'activity-thread');
});

test('a client’s hearts, comments and selection', async ({ server, page }) => {
  const { url, owner } = await publishShoot(server, { selectionMax: 5 });
  await page.goto(url);
  await heartOf(page, 1).click();
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
  await capture(page, 'client-name');
  await giveName(page, 'Ana');
  for (const number of [3, 4, 6, 7, 8, 9]) await heartOf(page, number).click();
  await page.evaluate(() => scrollTo(0, 0));
  await capture(page, 'client-hearts');

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('checkbox', { name: 'DSC_4104.jpg' }).uncheck();
  await capture(page, 'client-review');
  await page.getByRole('checkbox', { name: 'DSC_4106.jpg' }).uncheck();
  await page.getByRole('button', { name: 'Send 5 photos' }).click();
  await capture(page, 'client-sent');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Open DSC_4101.jpg' }).click();
  await page
    .getByRole('dialog', { name: 'Viewer' })
    .getByRole('button', { name: 'Comments' })
    .click();
  await page.getByLabel('Add a comment').fill('Could the sky be a little warmer?');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await capture(page, 'client-comments');
  await page.goto('about:blank');
  await page.goto(url);
  await expect(page.getByRole('button', { name: 'Comments 1' })).toBeVisible();
  await capture(page, 'client-filters');

  await page.goto(markLink(url, (await owner.api.call(readOwnerMarker)).marker));
  await expect(page.getByRole('switch', { name: 'View as client' })).toBeVisible();
  await capture(page, 'client-previewing');
});
