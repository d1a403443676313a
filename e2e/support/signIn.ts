import { expect, type Page } from '@playwright/test';
import { startLoopbackIdentity } from '../../dev/standIns/loopbackIdentity';
import type { Service } from '../../dev/testing/service';
import { test } from './fixtures';
import { button, heading } from './library';

/** A test whose server offers Apple and Google, through the loopback provider. */
export const testWithProviders = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  adapters: async ({}, use) => {
    const { identity, close } = await startLoopbackIdentity();
    await use({ identity });
    await close();
  },
});

export async function askForCode(page: Page, typedEmail: string) {
  await button(page, 'Continue with email').click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(typedEmail);
  await button(page, 'Send code').click();
}

export async function enterCode(page: Page, service: Service, email: string) {
  await expect(heading(page, 'Check your email')).toBeVisible();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(service.mail.codeFor(email));
}

export async function signInByEmail(page: Page, service: Service, email: string) {
  await askForCode(page, email);
  await enterCode(page, service, email);
}

export async function shownWords(page: Page, list = 'Recovery phrase') {
  const cells = page.getByRole('list', { name: list }).getByRole('listitem');
  await expect(cells.first()).toBeVisible();
  return (await cells.allTextContents()).map((text) => text.replace(/\d/g, ''));
}

export async function confirmKit(page: Page) {
  await page.getByRole('checkbox', { name: 'I saved it' }).click();
  await button(page, 'Continue').click();
}

export async function enterPhrase(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Recovery phrase' }).fill(text);
  await button(page, 'Unlock').click();
}

export const trustBrowser = (page: Page) => button(page, /Trust this browser/).click();

/** From Welcome into a new account, as a person would. Returns the recovery phrase. */
export async function signUpInBrowser(page: Page, service: Service, email: string) {
  await signInByEmail(page, service, email);
  const words = await shownWords(page);
  await confirmKit(page);
  await trustBrowser(page);
  return words;
}

/**
 * Gives the browser Chromium's virtual passkey store, and returns a way to hand it to a stranger.
 * That is final, since the store locks itself after their failed tries.
 */
export async function addAuthenticator(page: Page, { hasPrf = true } = {}) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasPrf,
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return () =>
    devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: false });
}
