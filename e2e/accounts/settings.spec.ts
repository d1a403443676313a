import { getProfile } from '@glassine/core/api/contracts/accounts';
import { GB } from '@glassine/core/rules/sizes';
import type { Page } from '@playwright/test';
import { anotherDevice, phraseOf, signUp } from '../../dev/testing/accounts';
import { arriveAs } from '../../dev/testing/activity';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { publishPhotos } from '../support/activity';
import { expect, test } from '../support/fixtures';
import { button, giveName, heading, storedKeys } from '../support/library';
import { recordVideo } from '../support/portal';
import {
  addAuthenticator,
  enterPhrase,
  shownWords,
  signInByEmail,
  trustBrowser,
} from '../support/signIn';
import { pickFiles, uploadTray } from '../support/uploads';
import { onDisk } from '../uploads/support';

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

const setVisibility = (page: Page, value: DocumentVisibilityState) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

async function leaveForAWhile(page: Page) {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 16 * 60_000);
  await setVisibility(page, 'visible');
}

test('the passkey guards the kit, a return after a while, and a start with no network', async ({
  page,
  context,
  server,
}) => {
  const account = await signUp(server);
  const words = await phraseOf(account);
  const handToStranger = await addAuthenticator(page);
  await openApp(page, account, '/settings');
  await button(page, /^Lock/).click();
  const passkey = page.getByRole('radio', { name: /Use a passkey/ });
  await passkey.click();
  await expect(passkey).toBeChecked();
  await button(page, 'Back').click();
  await button(page, 'Emergency Kit').click();
  await button(page, 'Show Emergency Kit').click();
  expect(await shownWords(page)).toEqual(words);

  await leaveForAWhile(page);
  await expect(button(page, 'Show Emergency Kit')).toBeVisible();

  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await context.setOffline(true);
  await page.goto('/settings');
  await expect(button(page, 'Signed-in devices')).toBeVisible();

  await handToStranger();
  await leaveForAWhile(page);
  await expect(button(page, 'Unlock with passkey')).toBeEnabled();
  await expect(button(page, 'Signed-in devices')).toBeHidden();
  await button(page, 'Use recovery phrase').click();
  await enterPhrase(
    page,
    words.map((word, index) => `${index + 1}) ${word.toUpperCase()}`).join('\n'),
  );
  await trustBrowser(page);
  await expect(button(page, 'Signed-in devices')).toBeVisible();
});

test('news from a client stays off the lock screen', async ({ page, server }) => {
  const { owner, url, photos } = await publishPhotos(server, 1);
  await openApp(page, owner, '/settings/lock');
  const byPhrase = page.getByRole('radio', { name: /Ask for my phrase/ });
  await byPhrase.click();
  await expect(byPhrase).toBeChecked();
  const reconnected = page.waitForResponse(/\/events/);
  await leaveForAWhile(page);
  await reconnected;

  const heard = page.waitForEvent('requestfinished', (call) => call.url().includes('entryId='));
  await (await arriveAs(server, url, 'Ana')).heart(photos[0]);
  await heard;
  await page.getByRole('textbox', { name: 'Recovery phrase' }).click();
  expect(await page.getByText('Ana hearted a photo').count()).toBe(0);

  await enterPhrase(page, (await phraseOf(owner)).join(' '));
  await expect(byPhrase).toBeVisible();
  await (await arriveAs(server, url, 'Ben')).heart(photos[0]);
  await expect(page.getByText('Ben hearted a photo')).toBeVisible();
});

test('the quota sheet waits behind the lock screen', async ({ page, context, server }) => {
  const account = await signUp(server);
  await openApp(page, account, '/settings/lock');
  const byPhrase = page.getByRole('radio', { name: /Ask for my phrase/ });
  await byPhrase.click();
  await expect(byPhrase).toBeChecked();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(button(page, 'Add')).toBeVisible();
  await context.setOffline(true);
  await pickFiles(page, await onDisk('Boudoir.txt', 'private'));
  await expect(uploadTray(page).getByText(/1 file to go/)).toBeVisible();
  await server.pool.query('update users set storage_used = $1', [5 * GB]);

  await leaveForAWhile(page);
  const asked = page.waitForEvent('requestfinished', (call) => call.url().endsWith('/allowance'));
  await context.setOffline(false);
  await asked;
  await page.getByRole('textbox', { name: 'Recovery phrase' }).click();
  expect(await page.getByText('Not enough storage', { exact: true }).count()).toBe(0);

  await enterPhrase(page, (await phraseOf(account)).join(' '));
  await expect(page.getByRole('dialog', { name: 'Not enough storage' })).toContainText(
    'Boudoir.txt',
  );
});

test('the lock closes an open menu, and a film in full screen', async ({ page, server }) => {
  const studio = await newStudio(server);
  await uploadFiles(studio, [{ name: 'Vows.webm', bytes: await recordVideo(page) }]);
  await openApp(page, studio.account, '/settings/lock');
  const byPhrase = page.getByRole('radio', { name: /Ask for my phrase/ });
  await byPhrase.click();
  await expect(byPhrase).toBeChecked();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Library' }).click();

  await button(page, /^Vows\.webm/).click({ button: 'right' });
  await expect(page.getByRole('menu')).toBeVisible();
  await leaveForAWhile(page);
  await expect(page.getByRole('menu', { includeHidden: true })).toHaveCount(0);
  await enterPhrase(page, (await phraseOf(studio.account)).join(' '));

  await button(page, /^Vows\.webm/).click();
  await page.locator('video').evaluate((video) => video.requestFullscreen());
  await leaveForAWhile(page);
  await expect(page.locator('video')).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => document.fullscreenElement)).toBeNull();
});

test('signing another device out wipes it, and so does signing out here', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const account = await signUp(server);
  const laptop = await anotherBrowser();
  await openApp(
    laptop,
    await anotherDevice(server, account, { name: 'Safari · Mac', kind: 'browser' }),
    '/settings',
  );
  await openApp(page, account, '/settings');
  await button(page, /Add your name/).click();
  await giveName(page, ' Mara  Lindqvist ');
  await expect(laptop.getByText('Mara Lindqvist')).toBeVisible();

  await button(page, 'Signed-in devices').click();
  await button(page, 'Sign out Safari · Mac').click();
  await inDialog(page, 'Sign out').click();
  await expect(laptop.getByText('This device was signed out.')).toBeVisible();
  await expect.poll(() => storedKeys(laptop)).toEqual([]);

  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await inDialog(page, 'Sign out').click();
  await signInByEmail(page, server, account.email);
  await expect(heading(page, 'Enter your recovery phrase')).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);
});

test('an unlocked device stops someone starting over, and can delete the account itself', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const account = await signUp(server);
  await openApp(page, account, '/settings');
  const other = await anotherBrowser();
  await other.goto(server.url);
  await signInByEmail(other, server, account.email);
  await button(other, 'I’ve lost my phrase').click();
  await expect(heading(other, 'Your files can’t be recovered without your phrase')).toBeVisible();
  await other.getByRole('checkbox').click();
  await button(other, 'Start over').click();
  await expect(other.getByText(/^Starting over on/)).toBeVisible();

  await button(page, 'Keep my account').click();
  await expect(button(page, 'Keep my account')).toBeHidden();
  expect(await account.api.call(getProfile)).toMatchObject({ startOverAt: null });

  await button(page, 'Delete account').click();
  await page.getByRole('textbox').fill('someone@else.example');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('That isn’t this account’s address.')).toBeVisible();
  await page.getByRole('textbox').fill(account.email);
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Continue with email')).toBeVisible();
  expect((await server.pool.query('select from users')).rowCount).toBe(0);
});
