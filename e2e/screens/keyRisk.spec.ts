import { signUp } from '../../dev/testing/accounts';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { AS_SAFARI, IPHONE } from '../support/installing';
import { button } from '../support/library';

test.use(IPHONE);

test('a browser that may erase the key', async ({ page, server }) => {
  await page.addInitScript(AS_SAFARI);
  await openApp(page, await signUp(server));
  await expect(button(page, 'Got it')).toBeVisible();
  await capture(page, 'home-key-risk');
  await page.goto('/settings/lock');
  await expect(page.getByRole('status').getByText(/Add to Home Screen/)).toBeVisible();
  await capture(page, 'settings-lock-key-risk');
});
