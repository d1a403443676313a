import { seedStudio } from '../../dev/seed/seed';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { heading } from '../support/library';

test('a search for a client, and for a list of files', async ({ page, server }) => {
  const { owner } = await seedStudio(server);
  await openApp(page, owner, '/search');
  await page.getByRole('searchbox').fill('lindqvist');
  await expect(heading(page, 'Galleries')).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await capture(page, 'search-client');

  await page.getByRole('searchbox').fill('jpg');
  const names = await page.getByText(/\.jpg$/i).allTextContents();
  await page.getByRole('searchbox').fill([...names.slice(0, 4), 'DSC_0001.jpg'].join(', '));
  await capture(page, 'search-list');
});
