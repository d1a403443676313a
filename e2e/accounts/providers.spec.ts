import type { Page } from '@playwright/test';
import { expect } from '../support/fixtures';
import { button, heading } from '../support/library';
import {
  confirmKit,
  enterCode,
  enterPhrase,
  shownWords,
  testWithProviders as test,
  trustBrowser,
} from '../support/signIn';

const EMAIL = 'noor@studio.example';

async function answerProvider(page: Page, provider: string, answer: 'Continue' | 'Cancel') {
  const opening = page.waitForEvent('popup');
  await button(page, `Continue with ${provider}`).click();
  const popup = await opening;
  await popup.getByLabel('Email').fill(EMAIL);
  await Promise.all([popup.waitForEvent('close'), button(popup, answer).click()]);
}

test('Apple on one device and Google on another lead to one account', async ({
  page,
  server,
  anotherBrowser,
}) => {
  await page.goto('/');
  await answerProvider(page, 'Apple', 'Cancel');
  await answerProvider(page, 'Apple', 'Continue');
  const words = await shownWords(page);
  await confirmKit(page);
  await trustBrowser(page);
  await expect(heading(page, 'Home')).toBeVisible();

  const second = await anotherBrowser();
  await second.goto(`${server.url}/settings`);
  await answerProvider(second, 'Google', 'Continue');
  await enterCode(second, server, EMAIL);
  await enterPhrase(second, words.join(' '));
  await trustBrowser(second);
  await expect(second.getByText('Noor Haddad')).toBeVisible();
});
