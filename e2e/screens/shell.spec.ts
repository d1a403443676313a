import { signUp } from '../../dev/testing/accounts';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('a new account’s Home, Settings and Plan', async ({ page, server }) => {
  await openApp(page, await signUp(server, 'mara@studio.example', 'Mara Lindqvist'));
  await expect(page.getByRole('heading', { name: 'Your first delivery' })).toBeVisible();
  await capture(page, 'home-first-steps');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await capture(page, 'settings');

  await page.getByRole('button', { name: 'Plan Free' }).click();
  await capture(page, 'plan-free');

  await page.getByRole('button', { name: 'Terms' }).click();
  await capture(page, 'plan-terms');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
  await capture(page, 'plan-pro');
});
