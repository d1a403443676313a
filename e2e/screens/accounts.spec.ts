import { requestStartOver } from '@glassine/core/api/contracts/accounts';
import { anotherDevice, signUp } from '../../dev/testing/accounts';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect } from '../support/fixtures';
import { button, heading } from '../support/library';
import {
  addAuthenticator,
  confirmKit,
  enterCode,
  enterPhrase,
  shownWords,
  testWithProviders as test,
} from '../support/signIn';

const EMAIL = 'mara@lindqvist.studio';

test('the way in', async ({ page, server }) => {
  const handToStranger = await addAuthenticator(page);
  await page.goto('/');
  await expect(button(page, 'Continue with Apple')).toBeVisible();
  await capture(page, 'welcome');
  await button(page, 'Continue with email').click();
  await page.getByRole('textbox').fill(EMAIL);
  await capture(page, 'sign-in-email');
  await button(page, 'Send code').click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill('482');
  await capture(page, 'sign-in-code');
  await enterCode(page, server, EMAIL);
  const words = await shownWords(page);
  await capture(page, 'emergency-kit');
  await confirmKit(page);
  await expect(button(page, /Use a passkey/)).toBeVisible();
  await capture(page, 'unlock-choice');
  await button(page, /Use a passkey/).click();
  await expect(heading(page, 'Home')).toBeVisible();
  await page.goto('/settings/lock');
  await expect(heading(page, 'Lock')).toBeVisible();
  await capture(page, 'settings-lock');

  await handToStranger();
  await page.reload();
  await expect(button(page, 'Unlock with passkey')).toBeEnabled();
  await capture(page, 'unlock');
  await button(page, 'Use recovery phrase').click();
  await enterPhrase(page, words.with(6, 'kitchin').join(' '));
  await capture(page, 'recovery');
  await button(page, 'I’ve lost my phrase').click();
  await capture(page, 'start-over');
});

test('the account’s settings', async ({ page, server }) => {
  const account = await signUp(server, EMAIL, 'Mara Lindqvist');
  await anotherDevice(server, account, { name: 'Safari · Mac', kind: 'browser' });
  await anotherDevice(server, account, { name: 'iPad Pro', kind: 'phone' });
  await openApp(page, account, '/settings/devices');
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  await capture(page, 'settings-devices');
  await page.goto('/settings/emergency-kit');
  await button(page, 'Show Emergency Kit').click();
  await capture(page, 'settings-emergency-kit');
  await page.goto('/settings/delete-account');
  await expect(button(page, 'Delete my account')).toBeVisible();
  await capture(page, 'settings-delete-account');
  await account.api.call(requestStartOver);
  await page.goto('/settings');
  await expect(button(page, 'Keep my account')).toBeVisible();
  await capture(page, 'start-over-warning');
});
