import { deleteGallery, putGalleryPublished } from '@glassine/core/api/contracts/galleries';
import { askForMoreTime } from '@glassine/core/api/contracts/linkSender';
import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { DAY } from '@glassine/core/clock';
import { createFolder } from '@glassine/core/library/createFolder';
import type { Locator, Page } from '@playwright/test';
import { signUp } from '../../dev/testing/accounts';
import { openWorkspace } from '../../dev/testing/library';
import { cameraName, drawShoot } from '../../dev/testing/portalFiles';
import { requestFiles } from '../../dev/testing/requests';
import { publishGallery, shareItems, visitorApi } from '../../dev/testing/sharing';
import { openAsSigner, requestSignatures } from '../../dev/testing/signatures';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button, giveBrand, heading, setPlan } from '../support/portal';
import { phoneWithSheet } from '../support/shareSheet';
import { askForCode, firstPage } from '../support/signatures';

const title = 'Amara & Tom';
const inDays = (days: number) => ({ expiresAt: Date.now() + days * DAY });

async function brandedWedding(server, perSection = 1) {
  const studio = await openWorkspace(await signUp(server, undefined, 'Mara Lindqvist'));
  await giveBrand(server, studio);
  const shoot = await createFolder(studio, null, 'Wedding');
  const drawn = await drawShoot(3 * perSection);
  const photos = [];
  for (const name of ['Arrivals', 'Ceremony', 'Dinner and dancing']) {
    const folder = await createFolder(studio, shoot.id, name);
    photos.push(...(await uploadFiles(studio, drawn.splice(0, perSection), folder.id)));
  }
  const publish = (link = {}) =>
    publishGallery(studio, { title, itemIds: [shoot.id], order: 'name', link });
  return { studio, api: studio.account.api, shoot, photos, publish };
}

async function captureBranded(page: Page, name: string, sign: string | Locator) {
  await expect(typeof sign === 'string' ? heading(page, sign) : sign).toBeVisible();
  await expect(page.locator('.brand img').first()).toBeAttached();
  await capture(page, `brand-${name}`);
}

test('gates and endings, with a brand', async ({ page, server }) => {
  const { studio, api, publish } = await brandedWedding(server);
  const gates = { passcode: 'lago di braies', recipients: ['amara@example.com'], ...inDays(1) };
  const [gated, revoked, ended] = [await publish(gates), await publish(), await publish()];
  const params = { id: ended.gallery.id };
  await api.call(revokeLink, { params: { id: revoked.linkId } });
  await api.call(putGalleryPublished, { params, body: { published: false } });

  await page.goto(revoked.url);
  await captureBranded(page, 'revoked', 'This link has been turned off');
  await page.goto(ended.url);
  await captureBranded(page, 'paused', 'This gallery is not on show');
  await api.call(deleteGallery, { params });
  await page.reload();
  await captureBranded(page, 'empty', 'There is nothing here now');

  await page.goto(gated.url);
  await captureBranded(page, 'passcode', 'Enter the passcode');
  await page.getByLabel('Passcode').fill(gates.passcode);
  await button(page, 'Open').click();
  await captureBranded(page, 'email', 'Confirm your email');
  await page.getByLabel('Email address').fill('amara@example.com');
  await button(page, 'Send code').click();
  await captureBranded(page, 'code', page.getByLabel('6-digit code'));

  server.clock.advance(2 * DAY);
  await page.reload();
  await captureBranded(page, 'expired', 'This link has expired');
  await button(page, 'Ask for more time').click();
  await captureBranded(page, 'asked', 'The sender has been asked');

  await setPlan(server, studio, 'free');
  await page.goto((await publish({ passcode: gates.passcode })).url);
  await expect(page.getByText('Mara Lindqvist')).toBeVisible();
  await capture(page, 'brand-none');
});

test('every kind of link, with a brand', async ({ page, server }) => {
  const { studio, shoot, photos, publish } = await brandedWedding(server, 2);
  await page.goto((await publish(inDays(5))).url);
  await captureBranded(page, 'gallery', title);
  await page.getByText('End-to-end encrypted').scrollIntoViewIfNeeded();
  await page.evaluate(() => new ResizeObserver(() => scrollTo(0, 1e6)).observe(document.body));
  await captureBranded(page, 'gallery-footer', page.getByRole('link').last());
  await page.goto((await shareItems(studio, [shoot.id], inDays(5))).url);
  await captureBranded(page, 'folder', 'Wedding');
  await page.goto((await shareItems(studio, [photos[0].id], inDays(30))).url);
  await captureBranded(page, 'file', cameraName(0));

  const request = await requestFiles(studio, 'Your photos of the day', inDays(1));
  await page.goto(request.url);
  await captureBranded(page, 'request', 'Your photos of the day');

  const { urls, emails } = await requestSignatures(studio, { title: 'Wedding contract' });
  await askForCode(page, urls[0], emails[0]);
  await captureBranded(page, 'signer-gate', page.getByLabel('6-digit code'));
  await page.getByLabel('6-digit code').fill(server.mail.codeFor(emails[0]));
  await captureBranded(page, 'signing', firstPage(page));

  server.clock.advance(31 * DAY);
  await page.reload();
  await captureBranded(page, 'signing-expired', 'This request has expired');
  await page.goto(request.url);
  await captureBranded(page, 'request-closed', 'This request is closed.');
});

test('into the camera roll', async ({ anotherBrowser, server }) => {
  const { publish } = await brandedWedding(server, 5);
  const { page } = await phoneWithSheet(anotherBrowser);
  await page.goto((await publish()).url);
  await button(page, 'Download').click();
  await button(page, 'Save 15 to Photos').click();
  await capture(page, 'roll-batch');
  await button(page, 'Save these 10').click();
  await expect(button(page, 'Save these 5')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Download').click();
  await expect(button(page, 'Start again')).toBeVisible();
  await capture(page, 'roll-carry-on');
  await page.getByRole('radio', { name: 'A section' }).check();
  await page.getByLabel('Which section').selectOption({ label: 'Dinner and dancing' });
  await capture(page, 'roll-section');
  await button(page, 'Save 5 to Photos').click();
  await button(page, 'Save these 5').click();
  await capture(page, 'roll-saved');
  await button(page, 'Done').click();

  await button(page, `Open ${cameraName(0)}`).click();
  await button(page, 'Download original').click();
  await capture(page, 'roll-one');
  await button(page, 'Save to Photos').click();
  await expect(button(page, 'Save to Photos')).toBeHidden();
  await button(page, 'Close').click();

  await button(page, 'Download').click();
  await button(page, 'Tick some').click();
  for (const index of [0, 2]) await page.getByRole('checkbox', { name: cameraName(index) }).click();
  await capture(page, 'roll-picking');
});

test('the brand, and links near their end, in the app', async ({ page, server }) => {
  const { studio, shoot, publish } = await brandedWedding(server);
  const expired = await shareItems(studio, [shoot.id]);
  await server.pool.query(`update share_links set expires_at = now() - interval '2 days'`);
  await visitorApi(server, expired.url).call(askForMoreTime);
  const request = await requestFiles(studio, 'Your photos of the day');
  const contract = await requestSignatures(studio, { title: 'Wedding contract' });
  for (const table of ['file_requests', 'signature_requests'])
    await server.pool.query(`update ${table} set expires_at = now() - interval '2 days'`);
  await visitorApi(server, request.url).call(askForMoreTime);
  await (await openAsSigner(server, contract)).link.api.call(askForMoreTime);
  const { linkId } = await publish(inDays(5));

  await openApp(page, studio.account, '/home');
  await button(page, /^Show all/).click();
  const warning = page.getByRole('button', { name: /Nothing downloaded yet/ });
  await expect(warning).toBeVisible();
  await capture(page, 'expiry-home');
  await warning.click();
  await capture(page, 'expiry-extend');
  await page.goto(`/link/${linkId}`);
  await expect(button(page, 'Extend')).toBeVisible();
  await capture(page, 'expiry-link');
  await page.goto(`/request/${request.id}`);
  await expect(button(page, 'Extend')).toBeVisible();
  await capture(page, 'expiry-request');
  await page.goto('/settings/brand');
  await page.getByRole('textbox', { name: 'Social link' }).fill('@northlight');
  await button(page, 'Save').click();
  await button(page, /^Watermark/).scrollIntoViewIfNeeded();
  await capture(page, 'brand-settings');
});
