import { PDFDocument } from '@cantoo/pdf-lib';
import { createFolder } from '@glassine/core/library/createFolder';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import { seedSignatures } from '../../dev/seed/signatures';
import { drawPhoto } from '../../dev/testing/pictures';
import { rowsOf } from '../../dev/testing/rows';
import { newStudio } from '../../dev/testing/sharingStudio';
import { draftGallery } from '../../dev/testing/sharing';
import { requestSignatures, signAs } from '../../dev/testing/signatures';
import { bookingFields, drawBooking } from '../../dev/testing/signaturesDocuments';
import { addPhoto, desk } from '../inPerson/support';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import {
  button,
  choosePdf,
  consentAndSign,
  firstPage,
  openSignerLink,
  typeSignature,
} from '../support/signatures';

test('signing in person', async ({ page, context, server }) => {
  const studio = await newStudio(server);
  await seedSignatures(server, studio);
  await context.route('**/signed-in-person', (route) => route.abort());
  await openApp(page, studio.account, '/in-person');
  await button(page, 'Use the template On-set release').click();
  await capture(page, 'in-person-start');
  await button(page, 'Hand over').click();
  await page.getByRole('switch', { name: 'I’m signing for a minor' }).click();
  await page.getByRole('textbox', { name: 'Child’s full name' }).fill('Mia Keller');
  await addPhoto(page, await drawPhoto(3));
  await page.getByRole('checkbox').click();
  await capture(page, 'in-person-details');
  await button(page, 'Read the document').click();
  await capture(page, 'in-person-document');
  await button(desk(page), 'Signature').click();
  await typeSignature(desk(page), 'Anna Keller');
  await button(desk(page), 'Sign').click();
  await capture(page, 'in-person-consent');
  await consentAndSign(desk(page));
  await expect(button(page, 'Next person')).toBeVisible();
  await capture(page, 'in-person-signed');
  await button(page, 'Take back').click();
  await capture(page, 'in-person-home');
  await page.getByRole('button', { name: '1 release is only on this device' }).click();
  await capture(page, 'in-person-waiting');
});

test('templates, and releases once they are uploaded', async ({ page, server }) => {
  const studio = await newStudio(server);
  const shoot = await createFolder(studio, null, 'Dolomites');
  await seedSignatures(server, studio);
  await openApp(page, studio.account, '/clients/signatures');
  await expect(button(page, 'Use the template Wedding booking')).toBeVisible();
  await capture(page, 'templates-list');
  await button(page, 'Use the template Wedding booking').click();
  await capture(page, 'templates-fill-in');
  await page.goto(`/template/${(await rowsOf(studio, 'templates'))[0].id}`);
  await expect(button(page, 'Save')).toBeVisible();
  await capture(page, 'templates-edit');
  await page.getByRole('button', { name: 'Place fields' }).click();
  await button(page.frameLocator('iframe'), 'Fee, You fill in first').click({ force: true });
  await capture(page, 'templates-fields');

  await page.goto(`/library/${shoot.id}`);
  const releases = page.getByRole('button', { name: 'Releases' });
  await expect(releases).toBeVisible();
  await capture(page, 'releases-folder');
  await releases.click();
  await capture(page, 'releases-list');
  await page.getByRole('button', { name: 'Greta Moser' }).click();
  await expect(page.getByText('Same document that they saw')).toBeVisible();
  await capture(page, 'releases-request');
  const release = (await rowsOf(studio, 'signatures')).find(({ inPerson }) => inPerson);
  await page.goto('/verify');
  await choosePdf(
    page,
    'On-set release (signed).pdf',
    await readSignedPdf(studio.account, release),
  );
  await expect(page.getByRole('list', { name: 'Signers' })).toBeVisible();
  await capture(page, 'releases-verify');
});

test('several signers in order', async ({ page, server, anotherBrowser }) => {
  const studio = await newStudio(server);
  const gallery = await draftGallery(studio, { title: 'Elin and Theo', itemIds: [] });
  const form = await PDFDocument.load(await drawBooking());
  const replaced = form.getForm().createTextField('Venue');
  replaced.setText('The last couple’s venue, which must not show');
  replaced.addToPage(form.getPage(0), { x: 307, y: 561, width: 210, height: 20 });
  const fields = bookingFields();
  const prefill = Object.fromEntries(
    ['12 Jun 2027', 'Villa Serena', '£2,400'].map((text, at) => [fields[at].id, text]),
  );
  const sent = await requestSignatures(studio, {
    title: 'Wedding booking',
    bytes: await form.save(),
    emails: ['elin@example.com', 'theo@example.com'],
    roles: ['Bride', 'Groom'],
    countersign: true,
    inOrder: true,
    fields,
    prefill,
  });
  const theo = await anotherBrowser();
  await openSignerLink(theo, server, sent.urls[1], sent.emails[1]);
  await expect(firstPage(theo).locator('canvas')).toBeVisible();
  await capture(theo, 'portal-sign-not-yet');
  await signAs(server, sent, 'Elin Sandberg');
  await theo.reload();
  await button(theo, 'Signature').click();
  await typeSignature(theo, 'Theo Marsh');
  await button(theo, 'Sign').click();
  await capture(theo, 'portal-sign-earlier');

  await openApp(page, studio.account, `/signature/${sent.id}`);
  await button(page, 'Attached to, Nothing').scrollIntoViewIfNeeded();
  await capture(page, 'signatures-in-order');
  await button(page, 'Attached to, Nothing').click();
  await page.getByRole('menuitem', { name: 'Choose a gallery' }).click();
  await capture(page, 'releases-choose-gallery');
  await page.getByRole('dialog').getByRole('button', { name: 'Elin and Theo' }).click();
  await consentAndSign(theo);
  await button(page, 'Read and countersign').click();
  await expect(button(page, 'Countersign')).toBeEnabled();
  await capture(page, 'signatures-read-first');
  await page.goto(`/gallery/${gallery.id}`);
  await expect(page.getByRole('button', { name: 'Releases' })).toContainText('0 of 1 signed');
  await capture(page, 'releases-gallery');
});
