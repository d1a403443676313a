import { PDFBool, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { newStudio } from '../../dev/testing/sharingStudio';
import { requestSignatures } from '../../dev/testing/signatures';
import { agreementFields, drawAgreement } from '../../dev/testing/signaturesDocuments';
import { expect, test } from '../support/fixtures';
import { button, openSignerLink } from '../support/signatures';

test('a signer who starts at once reaches the last page, and keeps their place when the phone turns', async ({
  page,
  server,
}) => {
  const sent = await requestSignatures(await newStudio(server), {
    bytes: await drawAgreement('Wedding contract', 8),
    fields: agreementFields()
      .slice(1)
      .map((field) => ({ ...field, page: 7 })),
  });
  await page.setViewportSize({ width: 390, height: 664 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSignerLink(page, server, sent.urls[0], sent.emails[0]);
  await button(page, 'Start').click();
  await expect(button(page, 'Signature')).toBeInViewport();
  await expect(page.getByText('8 of 8')).toBeVisible();

  await page.setViewportSize({ width: 844, height: 340 });
  await button(page, 'Add signature').click();
  await expect(page.getByRole('img', { name: 'Draw your signature here' })).toBeInViewport({
    ratio: 0.99,
  });
  await expect(button(page, 'Use this signature')).toBeInViewport({ ratio: 0.99 });
  await button(page, 'Close').click();
  await expect(page.getByRole('group', { name: 'Page 8' })).toBeInViewport();
});

test('a signer sees what a form was filled in with, even in a box too short for it', async ({
  page,
  server,
}) => {
  const document = await PDFDocument.load(await drawAgreement('Order form'));
  const fee = document.getForm().createTextField('fee');
  fee.enableMultiline();
  fee.setText('Fee: 1,200');
  fee.addToPage(document.getPage(0), { x: 64, y: 300, width: 150, height: 8, borderWidth: 0 });
  fee.setFontSize(11);
  // LibreOffice leaves the drawing of values to the reader.
  document.getForm().acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
  const sent = await requestSignatures(await newStudio(server), { bytes: await document.save() });

  await openSignerLink(page, server, sent.urls[0], sent.emails[0]);
  await expect(page.getByText('Fee: 1,200')).toHaveCSS('color', 'rgb(0, 0, 0)');
});
