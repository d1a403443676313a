import { GB } from '@glassine/core/rules/sizes';
import type { Page } from '@playwright/test';
import type { FakeBilling } from '../../dev/fakeBilling';
import { signUp } from '../../dev/testing/accounts';
import { openWorkspace } from '../../dev/testing/library';
import { buyPro, lapsePro, planOf } from '../../dev/testing/plan';
import { readBack, uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';

declare const fakeBilling: FakeBilling;

async function subscribe(page: Page, behaviour: FakeBilling['behaviour']) {
  await page.evaluate((next) => void (fakeBilling.behaviour = next), behaviour);
  await page.getByRole('button', { name: 'Subscribe' }).click();
}

const meter = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

test('acceptance 11: a sandbox purchase makes the plan Pro, with 500 GB', async ({
  page,
  server,
}) => {
  const account = await signUp(server);
  await openApp(page, account, '/settings');
  await page.getByRole('button', { name: 'Plan Free' }).click();
  await expect(page.getByRole('radio', { name: 'Yearly £99.99 a year' })).toBeChecked();

  await subscribe(page, 'buy');

  await expect(meter(page, 'of 500 GB')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
  expect(await planOf(account)).toBe('pro');
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Plan Pro' })).toBeVisible();

  await page.goto('/settings/delete-account');
  const warning = page.getByRole('status').filter({ hasText: 'This doesn’t cancel Pro.' });
  await expect(warning.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
});

test('a failed, cancelled or pending purchase leaves the plan Free, until it is approved', async ({
  page,
  server,
}) => {
  const account = await signUp(server);
  await openApp(page, account, '/settings/plan');

  await subscribe(page, 'fail');
  await expect(page.getByRole('alert')).toContainText('The purchase didn’t go through.');
  await subscribe(page, 'cancel');
  await expect(page.getByRole('alert')).toBeHidden();
  await subscribe(page, 'pending');
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await expect(meter(page, 'of 5 GB')).toBeVisible();
  expect(await planOf(account)).toBe('free');

  await page.evaluate(() => fakeBilling.approve());
  await expect(meter(page, 'of 500 GB')).toBeVisible();
});

test('a downgrade pauses uploads and loses nothing', async ({ page, server }) => {
  const account = await signUp(server);
  await buyPro(account);
  const open = await openWorkspace(account);
  const bytes = new TextEncoder().encode('the call sheet');
  const [file] = await uploadFiles(open, [{ name: 'Call sheet.txt', bytes }]);
  await server.pool.query('update users set storage_used = $1', [20 * GB]);
  await openApp(page, account, '/settings/plan');
  await expect(meter(page, '20 of 500 GB')).toBeVisible();

  await lapsePro(server, account);

  await expect(meter(page, '20 of 5 GB')).toBeVisible();
  await expect(page.getByText('Nothing has been deleted.')).toBeVisible();
  await expect(uploadFiles(open, [{ name: 'More.txt', bytes }])).rejects.toMatchObject({
    status: 413,
  });
  expect([...(await readBack(open, file))]).toEqual([...bytes]);
});
