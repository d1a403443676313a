import { signUp } from '../../dev/testing/accounts';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { button, heading } from '../support/library';
import { AS_SAFARI, IPHONE, offerInstall } from '../support/installing';

const WARNING = 'You may need your recovery phrase again';

test('Safari’s refusal to keep the key is told once on Home, and not in the installed app', async ({
  anotherBrowser,
  server,
}) => {
  const page = await anotherBrowser(IPHONE);
  await page.addInitScript(AS_SAFARI);
  await openApp(page, await signUp(server));
  await expect(page.getByText(/after a week.*Add to Home Screen/)).toBeVisible();
  await button(page, 'Got it').click();
  await expect(page.getByText(WARNING)).toBeHidden();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Lock/).click();
  await expect(page.getByText(WARNING)).toBeVisible();

  await page.addInitScript(() => {
    const match = matchMedia;
    window.matchMedia = (query) => match(query.includes('standalone') ? 'all' : query);
  });
  await page.reload();
  await expect(page.getByRole('radio', { name: /Trust this browser/ })).toBeChecked();
  await expect(page.getByText(WARNING)).toBeHidden();
});

test('Chromium’s refusal is told only in Settings, which offers to install the app', async ({
  page,
  server,
}) => {
  await openApp(page, await signUp(server));
  await expect(heading(page, 'Home')).toBeVisible();
  await offerInstall(page);
  await expect(page.getByText(WARNING)).toBeHidden();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Lock/).click();
  await expect(page.getByText(/runs short of space/)).toBeVisible();
  await button(page, 'Install').click();
  await expect(page.getByText(WARNING)).toBeHidden();
});
