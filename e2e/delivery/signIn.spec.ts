import { readFile } from 'node:fs/promises';
import { readPhrase } from '@glassine/core/accounts/phrase';
import { signUp } from '../../dev/testing/accounts';
import { readPages } from '../../dev/testing/signaturesText';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button, heading } from '../support/library';
import { expectAccessible } from '../support/portal';
import {
  addAuthenticator,
  askForCode,
  confirmKit,
  enterCode,
  enterPhrase,
  shownWords,
  signInByEmail,
  trustBrowser,
} from '../support/signIn';

const EMAIL = 'mara@studio.example';

test('acceptance 1: a new email leads to the Emergency Kit, and Continue waits for the tick', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await expect(button(page, 'Continue with email')).toBeVisible();
  await expectAccessible(page);
  await askForCode(page, ' Mara@Studio.Example ');
  await enterCode(page, server, EMAIL);

  await expect(heading(page, 'Your Emergency Kit')).toBeVisible();
  const words = await shownWords(page);
  expect(words).toHaveLength(24);
  await page.reload();
  expect(await shownWords(page)).toEqual(words);

  await expect(button(page, 'Continue')).toBeDisabled();
  await expectAccessible(page);
  await confirmKit(page);
  await trustBrowser(page);
  await expect(heading(page, 'Home')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Home')).toBeVisible();
  await expectNoLeak(server, [words.slice(0, 4).join(' '), readPhrase(words.join(' '))]);
});

test('sign-in keeps the address while offline, and says when a code is wrong', async ({
  page,
  context,
  server,
}) => {
  await page.goto('/');
  await expect(button(page, 'Continue with email')).toBeVisible();
  await expect(button(page, 'Continue with Apple')).toBeHidden();
  await context.setOffline(true);
  await askForCode(page, EMAIL);
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await expect(page.getByRole('textbox', { name: 'Email address' })).toHaveValue(EMAIL);

  await context.setOffline(false);
  await button(page, 'Send code').dblclick();
  await page.getByRole('textbox', { name: '6-digit code' }).focus();
  expect(server.mail.received).toHaveLength(1);
  await page.keyboard.type(server.mail.codeFor(EMAIL) === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await enterCode(page, server, EMAIL);
  await expect(heading(page, 'Your Emergency Kit')).toBeVisible();
});

test('a second device names a mistyped word, and takes the text of the kit’s PDF', async ({
  page,
  server,
  anotherBrowser,
}) => {
  await page.goto('/');
  await signInByEmail(page, server, EMAIL);
  const words = await shownWords(page);
  const saving = page.waitForEvent('download');
  await button(page, 'Save as PDF').click();
  const kit = await saving;
  expect(kit.suggestedFilename()).toBe('Glassine Emergency Kit.pdf');
  await confirmKit(page);
  await trustBrowser(page);

  const second = await anotherBrowser();
  await second.goto(server.url);
  await signInByEmail(second, server, EMAIL);
  await expect(second.getByText('your files can’t be recovered')).toBeVisible();
  await enterPhrase(second, words.with(2, 'kitchin').join(' '));
  await expect(second.getByRole('alert')).toHaveText(
    'Word 3, “kitchin”, isn’t a recovery word. Did you mean “kitchen”?',
  );
  await expectAccessible(second);
  const [wholePage] = await readPages(await readFile(await kit.path()));
  await enterPhrase(second, wholePage);
  await trustBrowser(second);
  await expect(heading(second, 'Home')).toBeVisible();
});

test('a passkey unlocks a later start, and only for its owner', async ({ page, server }) => {
  const handToStranger = await addAuthenticator(page);
  await page.goto('/');
  await signInByEmail(page, server, EMAIL);
  await confirmKit(page);
  await button(page, /Use a passkey/).click();
  await expect(heading(page, 'Home')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Home')).toBeVisible();

  await handToStranger();
  await page.reload();
  await expect(button(page, 'Unlock with passkey')).toBeEnabled();
  await expect(heading(page, 'Home')).toBeHidden();
});

test('a passkey that cannot hold a key is refused, and the phrase serves instead', async ({
  page,
  server,
}) => {
  await addAuthenticator(page, { hasPrf: false });
  await page.goto('/');
  await signInByEmail(page, server, EMAIL);
  const words = await shownWords(page);
  await confirmKit(page);
  await button(page, /Use a passkey/).click();
  await expect(page.getByText('This passkey can’t protect a key')).toBeVisible();
  await button(page, /Ask for my phrase/).click();
  await expect(heading(page, 'Home')).toBeVisible();

  await page.reload();
  await enterPhrase(page, words.join(' '));
  await expect(heading(page, 'Home')).toBeVisible();
});

test('a sign-out made offline reaches the server later, and a reload keeps the code step', async ({
  page,
  context,
  server,
}) => {
  const sessionCount = async () => (await server.pool.query('select from sessions')).rowCount;
  await openApp(page, await signUp(server, EMAIL), '/settings');
  await button(page, 'Sign out').click();
  await context.setOffline(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Continue with email')).toBeVisible();
  expect(await sessionCount()).toBe(1);
  await context.setOffline(false);
  await expect.poll(sessionCount).toBe(0);

  await askForCode(page, EMAIL);
  await expect(heading(page, 'Check your email')).toBeVisible();
  await page.reload();
  await enterCode(page, server, EMAIL);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue with email')).toBeVisible();
});
