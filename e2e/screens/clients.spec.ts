import { seedStudio } from '../../dev/seed/seed';
import { openApp } from '../support/accounts';
import { publishPhotos } from '../support/activity';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { goTo } from '../support/forms';
import { button, choose, heading } from '../support/library';

test('the demo studio’s clients', async ({ page, server }) => {
  const { owner } = await seedStudio(server);
  async function captureFromMenu(entry: string, name: string) {
    await button(page, 'More').click();
    await choose(page, entry);
    await capture(page, name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await openApp(page, owner, '/home');
  await expect(heading(page, 'Needs you')).toBeVisible();
  await capture(page, 'needs-you');
  await goTo(page, '/clients');
  await capture(page, 'clients');
  await button(page, /^Alpina Outdoor/).click();
  await capture(page, 'client');
  await button(page, 'Show earlier').scrollIntoViewIfNeeded();
  await capture(page, 'client-timeline');
  await captureFromMenu('Edit details', 'client-details');
  await captureFromMenu('Choose what is theirs', 'client-belongings');
  await captureFromMenu('Archive', 'client-archive');
  await captureFromMenu('Delete client', 'client-delete');
  await goTo(page, '/clients');
  await button(page, /^Elin & Theo/).click();
  await capture(page, 'client-upcoming');
  await goTo(page, '/clients/galleries');
  await capture(page, 'galleries-filtered');
  await goTo(page, '/settings/storage');
  await capture(page, 'storage');
});

test('a studio with no clients yet', async ({ page, server }) => {
  const { owner } = await publishPhotos(server, 1, { title: 'Ana & Ben’s wedding' });
  await openApp(page, owner, '/clients');
  await expect(heading(page, 'Start from a gallery')).toBeVisible();
  await capture(page, 'clients-empty');
});
