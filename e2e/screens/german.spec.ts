// Every page that a client sees, in the language with the longest words and the narrowest window.
import { deleteGallery, putGalleryPublished } from '@glassine/core/api/contracts/galleries';
import { closeRequest, deleteRequest } from '@glassine/core/api/contracts/requests';
import { revokeLink } from '@glassine/core/api/contracts/sharing';
import {
  cancelSignatureRequest,
  flagInvalidAnswers,
  withdrawInvalidFlag,
} from '@glassine/core/api/contracts/signatures';
import { DAY } from '@glassine/core/clock';
import { createFolder } from '@glassine/core/library/createFolder';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { tableCardsAddress } from '@glassine/core/sharing/tableCards';
import { decline as declineAs } from '@glassine/core/signatures/signerVisit';
import type { Page } from '@playwright/test';
import { repoPath } from '../../dev/run/environment';
import { linkFor } from '../../dev/testing/audiences';
import { cameraName, drawShoot } from '../../dev/testing/portalFiles';
import { requestFiles } from '../../dev/testing/requests';
import { publishGallery, shareItems } from '../../dev/testing/sharing';
import { addFiles, newStudio } from '../../dev/testing/sharingStudio';
import { openAsSigner, requestSignatures, signAs } from '../../dev/testing/signatures';
import { agreementFields, withEditedPage } from '../../dev/testing/signaturesDocuments';
import { uploadFiles } from '../../dev/testing/uploads';
import { WORDS } from '../../portal/src/locales/languages';
import { withLists } from '../support/choosing';
import { cutText } from '../support/cutText';
import { expect, test } from '../support/fixtures';
import {
  button,
  downloadBy,
  fromMore,
  galleryOf,
  giveBrand,
  tile,
  writePdf,
} from '../support/portal';
import { afterOneRound } from '../support/review';
import { phoneWithSheet } from '../support/shareSheet';
import { choosePdf } from '../support/signatures';
import { chooseWith } from '../support/uploads';
import { onDisk, swallow } from '../uploads/support';

const { de } = WORDS;

const PHONE = { locale: 'de-DE', viewport: { width: 320, height: 568 }, hasTouch: true };

test.use(PHONE);

async function brandedStudio(server) {
  const studio = await newStudio(server);
  await giveBrand(server, studio);
  return studio;
}

/** Waits for these words, saves the page, and fails the test later if any text on it is cut. */
async function shows(page: Page, words: string, name: string) {
  await expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();
  await page.waitForTimeout(450);
  await page.screenshot({ path: repoPath(`screens/german-${name}.png`), animations: 'disabled' });
  expect.soft(await cutText(page), name).toEqual([]);
}

async function showsAgain(page: Page, words: string, name: string) {
  await page.reload();
  await shows(page, words, name);
}

const front = (page: Page) => page.locator('dialog[open]').last();
const press = (page: Page, name: string | RegExp) => button(page, name).last().click();
const close = (page: Page) => button(front(page), de.common.close).click();

async function giveName(page: Page, name: string) {
  await page.getByLabel(de.identity.name, { exact: true }).fill(name);
  await press(page, de.identity.submit);
}

async function askForCode(page: Page, email: string) {
  await page.getByLabel(de.link.email.label).fill(email);
  await press(page, de.link.email.submit);
  await expect(page.getByLabel(de.link.code.label)).toBeVisible();
}

test('a gallery', async ({ page, server }) => {
  const link = { rights: RIGHTS_OF.client, expiresAt: Date.now() + 5 * DAY };
  const design = { link, selectionMax: 12, dateline: '26 September 2026' };
  const { studio, gallery, url, linkId } = await galleryOf(server, await drawShoot(4), design);
  const guests = await linkFor(studio, gallery.id, 'guests');
  await attachGuestLink(studio, gallery.id, linkId, guests.linkId);
  await giveBrand(server, studio);

  await page.goto(url);
  await expect(button(page, de.tools.more)).toBeVisible();
  await shows(page, '26. September 2026', 'gallery');
  await press(page, /^Favoriten/);
  await shows(page, de.emptyFilter.favourites.title, 'gallery-empty');
  await press(page, de.emptyFilter.showAll);
  await button(tile(page, cameraName(0)), de.activity.heart).click();
  await shows(page, de.identity.title, 'name');
  await giveName(page, 'Annegret');
  await shows(page, de.activity.selection.send, 'gallery-chosen');
  await press(page, de.tools.more);
  await shows(page, de.hiding.start, 'more');
  await press(page, de.hiding.start);
  await shows(page, de.hiding.hint, 'hiding');
  await press(page, de.common.done);
  await fromMore(page, de.guestLink.share, de.tools.more);
  await shows(page, de.guestLink.copy, 'guests');
  await close(page);

  await press(page, de.items.open(cameraName(0)));
  await shows(page, de.viewer.position(1, 4), 'lightbox');
  await button(front(page), /^Kommentare/).click();
  await shows(page, de.comments.none, 'lightbox-comments');
  await page.goBack();
  await expect(front(page)).toBeHidden();

  await press(page, de.activity.selection.send);
  await shows(page, de.selection.confirm(1), 'selection');
  await press(page, de.selection.confirm(1));
  await shows(page, de.activity.selection.sent, 'selection-sent');
  await page.reload();
  await press(page, de.items.download);
  await shows(page, de.downloads.start, 'download');
  await press(page, de.downloads.start);
  await shows(page, de.downloads.stages.saved.title, 'download-complete');
  await page.goto(tableCardsAddress(guests.url));
  await shows(page, de.tableCards.print, 'table-cards');
});

test('saving to Photos', async ({ anotherBrowser, server }) => {
  const { url } = await galleryOf(
    server,
    await drawShoot(13, { size: { width: 300, height: 200 } }),
  );
  const { page } = await phoneWithSheet((options) => anotherBrowser({ ...options, ...PHONE }));
  const { picking, roll } = de.downloads;
  await page.goto(url);
  await press(page, de.items.download);
  await shows(page, roll.saveAll(13), 'roll');
  await press(page, picking.start);
  await shows(page, picking.hint, 'roll-picking');
  await page.reload();
  await press(page, de.items.download);
  await press(page, roll.saveAll(13));
  await press(page, roll.saveThese(10));
  await shows(page, roll.saveThese(3), 'roll-batch');
  await press(page, roll.saveThese(3));
  await shows(page, roll.finished(13), 'roll-saved');
});

test('named lists', async ({ page, server }) => {
  await page.goto((await withLists(server)).url);
  await button(tile(page, cameraName(2)), de.lists.pick('Album')).click();
  await giveName(page, 'Annegret');
  await shows(page, de.activity.selection.review, 'lists');
  await page.getByTitle(de.lists.change).click();
  await shows(page, de.lists.title, 'lists-switch');
  await close(page);
  await press(page, de.activity.selection.review);
  await shows(page, de.lists.reviewTitle('Album'), 'lists-review');
  await press(page, de.finding.compare(0));
  const found = page.getByRole('dialog', { name: de.finding.title }).getByRole('checkbox');
  for (const index of [0, 1]) await found.nth(index).check();
  await shows(page, de.finding.title, 'find');
  await press(page, de.finding.compare(2));
  await shows(page, de.finding.comparing, 'side-by-side');
  await page.reload();
  await fromMore(page, de.identity.open, de.tools.more);
  await giveName(page, 'Rosa');
  await shows(page, de.identity.same.no, 'someone-else');
});

test('a review', async ({ page, server }) => {
  const { url, swapIn } = await afterOneRound(server);
  await page.goto(url);
  await press(page, de.approval.details);
  await shows(page, 'Marta Lindqvist', 'review-approval');
  await close(page);
  await swapIn(0);
  await page.locator('.browser').evaluate((grid) => grid.scrollIntoView());
  await shows(page, de.versions.updated, 'review');
  await press(page, de.items.open('DSC_4100-Edit.jpg'));
  await shows(page, de.approval.choices.approval, 'review-lightbox');
  await press(page, de.versions.compare);
  await shows(page, de.versions.compare, 'review-compare');
  await page.keyboard.press('Escape');
  await button(front(page), /^Kommentare/).click();
  await press(page, de.marks.add);
  await shows(page, de.marks.hint, 'review-notes');
});

test('files, gates and endings', async ({ page, server }) => {
  const studio = await brandedStudio(server);
  const top = await createFolder(studio, null, 'Lookbook');
  await createFolder(studio, top.id, 'Retusche');
  const papers = [{ name: 'Lizenz.pdf', bytes: await writePdf('Lizenz') }];
  const [pdf] = await uploadFiles(studio, [...papers, ...(await drawShoot(2))], top.id);
  const [other] = await addFiles(studio, ['Layout.indd']);

  await page.goto((await shareItems(studio, [top.id], { expiresAt: Date.now() + 7 * DAY })).url);
  await shows(page, 'Lookbook', 'folder');
  await press(page, /Retusche/);
  await shows(page, de.files.empty.title, 'folder-empty');
  await page.goto((await shareItems(studio, [pdf.id])).url);
  await expect(page.locator('.pdf-picture canvas').first()).toBeVisible();
  await shows(page, 'Lizenz.pdf', 'file-pdf');

  const email = 'annegret@example.com';
  const gates = { passcode: 'pragser wildsee', recipients: [email], expiresAt: Date.now() + DAY };
  const { url, linkId } = await shareItems(studio, [other.id], gates);
  await page.goto(url);
  await page.getByLabel(de.link.passcode.label).fill('falsch');
  await press(page, de.link.passcode.submit);
  await shows(page, 'Dieser Zugangscode stimmt nicht.', 'passcode');
  await page.getByLabel(de.link.passcode.label).fill(gates.passcode);
  await press(page, de.link.passcode.submit);
  await press(page, de.link.email.submit);
  await shows(page, 'Geben Sie eine Adresse', 'email');
  await askForCode(page, email);
  await shows(page, de.link.code.resend, 'code');
  await page.getByLabel(de.link.code.label).fill(server.mail.codeFor(email));
  await shows(page, de.viewer.noPreview, 'file-other');

  server.clock.advance(2 * DAY);
  await page.reload();
  await shows(page, de.link.expired.title, 'expired');
  await press(page, de.link.moreTime.ask);
  await page.locator('.page-footer').scrollIntoViewIfNeeded();
  await shows(page, de.link.moreTime.asked.title, 'more-time');
  await studio.account.api.call(revokeLink, { params: { id: linkId } });
  await page.reload();
  await shows(page, de.link.revoked.title, 'revoked');
  await page.goto(`/s/${linkId}`);
  await shows(page, de.link.incomplete.title, 'incomplete');

  const { rows } = await server.pool.query(
    'insert into client_mailboxes (owner_id, email) values ($1, $2) returning id',
    [studio.account.userId, email],
  );
  await page.goto(`/s/stop#${rows[0].id}`);
  await shows(page, de.mails.stopped.title, 'mails-stopped');
});

test('the other endings of links and file requests', async ({ page, server }) => {
  const studio = await brandedStudio(server);
  const { api } = studio.account;
  const [file] = await addFiles(studio, ['Layout.indd']);
  const { url, gallery } = await publishGallery(studio, { title: 'Lookbook', itemIds: [file.id] });
  const params = { id: gallery.id };

  await server.pool.query('update share_links set is_paused = true');
  await page.context().route('**/visit', (route) => route.abort(), { times: 1 });
  await page.goto(url);
  await shows(page, de.link.failed, 'unreachable');
  await showsAgain(page, de.link.paused.title, 'paused');
  await api.call(putGalleryPublished, { params, body: { published: false } });
  await showsAgain(page, de.link.unpublished.title, 'unpublished');
  await api.call(deleteGallery, { params });
  await showsAgain(page, de.link.empty.title, 'empty');

  const request = await requestFiles(studio, 'Logos', { expiresAt: Date.now() + DAY });
  await page.goto(request.url.replace(/#.*/, new URL(url).hash));
  await shows(page, de.link.unknown.title, 'unknown');
  await page.goto('about:blank');
  server.clock.advance(2 * DAY);
  await page.goto(request.url);
  await shows(page, de.requests.moreTime, 'drop-expired');
  await api.call(closeRequest, { params: { id: request.id } });
  await showsAgain(page, de.requests.closed, 'drop-closed');
  await api.call(deleteRequest, { params: { id: request.id } });
  await showsAgain(page, de.link.closed.body, 'drop-deleted');
});

test('a file request', async ({ page, server }) => {
  await page.goto((await requestFiles(await brandedStudio(server), 'Logos und Moodboard')).url);
  await shows(page, de.requests.chooseFiles, 'drop');
  const files = await Promise.all(
    (await drawShoot(4)).map(({ name, bytes }) => onDisk(name, bytes)),
  );
  swallow(server, /^PUT \/visit\/drops/, 2);
  await chooseWith(button(page, de.requests.chooseFiles), files);
  await page.getByRole('textbox', { name: de.requests.name.label }).fill('Annegret');
  await shows(page, de.requests.name.title, 'drop-name');
  await press(page, de.requests.name.submit(4));
  await page.getByRole('region', { name: de.requests.batch }).scrollIntoViewIfNeeded();
  await shows(page, '3 von 4 wird gesendet', 'drop-sending');
  await press(page, de.requests.stop);
  await shows(page, de.requests.stopTitle, 'drop-stop');
});

test('signing and verifying', async ({ page, server }) => {
  const { bar, decline, finish, hand, kinds, verify, downloadSigned } = de.signatures;
  const { urls, emails } = await requestSignatures(await brandedStudio(server), {
    fields: agreementFields(),
  });
  await page.goto(urls[0]);
  await shows(page, de.link.signer.body, 'sign-gate');
  await askForCode(page, emails[0]);
  await page.getByLabel(de.link.code.label).fill(server.mail.codeFor(emails[0]));
  await press(page, bar.start);
  await shows(page, bar.next, 'sign');
  await press(page, bar.decline);
  await shows(page, decline.title, 'sign-decline');
  await close(page);
  await press(page, kinds.signature);
  await page.getByLabel(hand.name).fill('Annegret Vogt');
  await shows(page, hand.use, 'sign-draw');
  await page.getByRole('radio', { name: hand.type }).check();
  await press(page, hand.use);
  await shows(page, bar.ready, 'sign-filled');
  await press(page, bar.sign);
  await page.getByRole('checkbox', { name: finish.consent }).click();
  await shows(page, finish.title, 'sign-consent');
  await press(page, finish.submit);
  await shows(page, downloadSigned, 'signed');
  const { name, bytes } = await downloadBy(button(page, downloadSigned));
  expect(name).toBe('Model release (unterschrieben).pdf');

  await page.goto('/verify');
  await shows(page, verify.choose, 'verify');
  await choosePdf(page, name, await withEditedPage(bytes), verify.choose);
  await button(page, verify.downloadAsSigned).scrollIntoViewIfNeeded();
  await shows(page, verify.altered.title, 'verify-changed');
});

test('the endings of a signature request', async ({ page, server }) => {
  const { outcome } = de.signatures;
  const studio = await brandedStudio(server);
  const { api } = studio.account;

  async function arrive({ urls, emails }, seat = 0) {
    await page.goto(urls[seat]);
    await askForCode(page, emails[seat]);
    await page.getByLabel(de.link.code.label).fill(server.mail.codeFor(emails[seat]));
  }

  const shared = await requestSignatures(studio, { emails: ['a@example.com', 'b@example.com'] });
  const params = { id: shared.id };
  await signAs(server, shared, 'Annegret Vogt');
  await arrive(shared);
  await shows(page, outcome.waiting.title, 'sign-waiting');
  await api.call(flagInvalidAnswers, { params, body: { seats: [0] } });
  await showsAgain(page, outcome.invalid.title, 'sign-invalid');
  await api.call(withdrawInvalidFlag, { params });
  await declineAs(await openAsSigner(server, shared, 1), '');
  await showsAgain(page, outcome.declinedByAnother.body, 'sign-declined-by-another');
  await arrive(shared, 1);
  await shows(page, outcome.declined.title, 'sign-declined');

  const [cancelled, expired] = [await requestSignatures(studio), await requestSignatures(studio)];
  await api.call(cancelSignatureRequest, { params: { id: cancelled.id } });
  await arrive(cancelled);
  await shows(page, outcome.cancelled.title, 'sign-cancelled');
  server.clock.advance(31 * DAY);
  await arrive(expired);
  await shows(page, outcome.expired.title, 'sign-expired');
  await press(page, de.link.moreTime.ask);
  await shows(page, outcome.timeAsked, 'sign-more-time');
});
