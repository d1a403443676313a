import { deleteSignatureRequest } from '@glassine/core/api/contracts/signatures';
import { submitAnswers } from '@glassine/core/api/contracts/signing';
import { DAY } from '@glassine/core/clock';
import { hashTerms } from '@glassine/core/signatures/formats/hashes';
import { sealSubmission } from '@glassine/core/signatures/formats/submission';
import type { Page, Route } from '@playwright/test';
import { newStudio } from '../../dev/testing/sharingStudio';
import {
  fillIn,
  openAsSigner,
  requestOf,
  requestSignatures,
  signAs,
} from '../../dev/testing/signatures';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import {
  askForCode,
  button,
  consentAndSign,
  firstPage,
  openSignerLink,
  standing,
  typeSignature,
} from '../support/signatures';

async function chooseAndConfirm(page: Page, name: string) {
  await button(page, 'More').click();
  await page.getByRole('menuitem', { name }).click();
  await button(page, name).click();
}

test('a decline ends the request, and only the owner reads the reason', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const studio = await newStudio(server);
  const sent = await requestSignatures(studio);
  await openApp(page, studio.account, '/home');
  await page.getByRole('button', { name: /Model release.*30 days left/ }).click();

  const signer = await anotherBrowser();
  await openSignerLink(signer, server, sent.urls[0], sent.emails[0]);
  await button(signer, 'Decline').click();
  await signer.getByLabel('Reason').fill('The fee is not what we agreed');
  await button(signer, 'Decline to sign').click();
  await expect(signer.getByRole('heading', { name: 'You declined to sign' })).toBeVisible();
  await expect(button(signer, 'Download the original')).toBeVisible();

  await expect(standing(page, 'Declined')).toBeVisible();
  await expect(page.getByText('The fee is not what we agreed')).toBeVisible();
  await expectNoLeak(server, ['The fee is not what we agreed']);
});

test('a cancelled request cannot be signed from an open page, and a deleted one is said to be gone', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const studio = await newStudio(server);
  const sent = await requestSignatures(studio);
  const signer = await anotherBrowser();
  await openSignerLink(signer, server, sent.urls[0], sent.emails[0]);
  await button(signer, 'Sign').click();
  await typeSignature(signer, 'Ana Ruiz');

  await openApp(page, studio.account, `/signature/${sent.id}`);
  await expect(standing(page, 'Viewed')).toBeVisible();
  await chooseAndConfirm(page, 'Cancel request');
  await expect(standing(page, 'Cancelled')).toBeVisible();
  await consentAndSign(signer);
  await expect(signer.getByRole('heading', { name: 'This request was cancelled' })).toBeVisible();
  await signer.reload();
  await expect(button(signer, 'Download the original')).toBeVisible();

  await studio.account.api.call(deleteSignatureRequest, { params: { id: sent.id } });
  const gone = signer.getByRole('heading', { name: 'There is nothing here now' });
  await expect(gone).toBeVisible();
  await signer.reload();
  await expect(gone).toBeVisible();
});

test('a signer’s second browser is told that it is already signed', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const sent = await requestSignatures(await newStudio(server));
  const other = await anotherBrowser();
  for (const [browser, name] of [
    [page, 'Ana Ruiz'],
    [other, 'Ana R.'],
  ] as const) {
    await openSignerLink(browser, server, sent.urls[0], sent.emails[0]);
    await button(browser, 'Sign').click();
    await typeSignature(browser, name);
  }
  await page.route('**/visit/signing/answers', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await consentAndSign(page);
  await expect(page.getByRole('heading', { name: 'Signed', exact: true })).toBeVisible();
  await consentAndSign(other);
  await expect(other.getByRole('heading', { name: 'Already signed' })).toBeVisible();
  await expect(other.getByText('nothing from this page was used')).toBeVisible();
});

test('a document that is slow to come cannot be answered or count as viewed, and one that fails can be fetched again', async ({
  page,
  server,
}) => {
  const studio = await newStudio(server);
  const sent = await requestSignatures(studio);
  const held = new Promise<Route>(
    (resolve) => void page.route('**/visit/signing/document', resolve, { times: 1 }),
  );
  await openSignerLink(page, server, sent.urls[0], sent.emails[0]);
  await expect(page.getByRole('heading', { name: 'Model release' })).toBeVisible();
  await expect(page.getByText('Opening the document…')).toBeVisible();
  for (const name of ['Sign', 'Decline']) await expect(button(page, name)).toBeDisabled();

  await (await held).abort();
  await expect(page.getByRole('heading', { name: 'This document did not open' })).toBeVisible();
  const status = async () => (await requestOf(studio, sent)).signers[0]?.status;
  expect(await status()).toBe('sent');

  await button(page, 'Try again').click();
  await expect(firstPage(page)).toBeVisible();
  await expect(button(page, 'Sign')).toBeEnabled();
  await expect.poll(status).toBe('viewed');
});

test('a request expires after 30 days, and can be sent again', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const studio = await newStudio(server);
  const sent = await requestSignatures(studio);
  server.clock.advance(30 * DAY);

  const signer = await anotherBrowser();
  await openSignerLink(signer, server, sent.urls[0], sent.emails[0]);
  await expect(signer.getByRole('heading', { name: 'This request has expired' })).toBeVisible();

  await openApp(page, studio.account, `/signature/${sent.id}`);
  await expect(standing(page, 'Expired')).toBeVisible();
  await button(page, 'Send again').click();
  await expect(page.getByRole('textbox', { name: 'Signer’s email' })).toHaveValue(sent.emails[0]!);
  await button(page, 'Use a link or QR code').click();
  await expect(standing(page, 'Not sent')).toBeVisible();
});

test('the wrong person gets nothing from the link, and the owner’s preview is no view', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const studio = await newStudio(server);
  const sent = await requestSignatures(studio);
  const stranger = await anotherBrowser();
  await askForCode(stranger, sent.urls[0]!, 'stranger@example.com');
  await expect(stranger.getByRole('alert')).toHaveText('This link wasn’t sent to that address.');
  await expect(stranger.getByText('Model release')).toHaveCount(0);
  expect(server.mail.received.map(({ to }) => to)).not.toContain('stranger@example.com');

  await openApp(page, studio.account, `/signature/${sent.id}`);
  await button(page, 'Remind').click();
  await expect(page.getByRole('listitem').getByText('Reminded')).toBeVisible();
  await openSignerLink(page, server, sent.urls[0], sent.emails[0]);
  await firstPage(page).click();
  await button(page, 'Decline').click();
  await expect(page.getByRole('dialog', { name: 'You are previewing' })).toBeVisible();
  expect((await requestOf(studio, sent)).status).toBe('sent');
});

test('answers that differ from their receipt show as invalid, never as signed', async ({
  page,
  server,
}) => {
  const studio = await newStudio(server);
  const sent = await requestSignatures(studio);
  const { link, termsText } = await openAsSigner(server, sent);
  const request = { id: sent.id, key: link.shareKey, documentHash: hashTerms(termsText) };
  const given = await sealSubmission(link.cipher, request, await fillIn([], 'Ana Ruiz'));
  const { answersEnc } = await sealSubmission(
    link.cipher,
    request,
    await fillIn([], 'Someone Else'),
  );
  await link.api.call(submitAnswers, { body: { ...given, answersEnc } });

  await openApp(page, studio.account, '/clients/signatures');
  await page.getByRole('button', { name: /Model release.*Invalid/ }).click();
  await expect(page.getByRole('alert')).toContainText('This isn’t a valid signature');
  await expect(button(page, 'Open signed PDF')).toHaveCount(0);
  expect((await requestOf(studio, sent)).signedFileId).toBeNull();
});

test('a signed PDF enters the Library only when it is added', async ({ page, server }) => {
  const studio = await newStudio(server);
  const sent = await requestSignatures(studio);
  await signAs(server, sent, 'Ana Ruiz');
  const names = async () => (await studio.sync()).children(null).map(({ name }) => name);
  await openApp(page, studio.account, `/signature/${sent.id}`);
  await expect(standing(page, 'Signed')).toBeVisible();
  expect(await names()).toEqual([]);
  await chooseAndConfirm(page, 'Add to Library');
  await expect.poll(names).toEqual(['Model release (signed).pdf']);
});

test('the sender is told when a signer’s key reached the server', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const studio = await newStudio(server);
  const { id, urls } = await requestSignatures(studio);
  await openApp(page, studio.account, `/signature/${id}`);
  await (await anotherBrowser()).goto(urls[0].replace('#', '%23'));
  await expect(page.getByText('Their link may no longer be private')).toBeVisible();
});
