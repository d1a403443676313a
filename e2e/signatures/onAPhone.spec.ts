import { PDFBool, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { examineRequest } from '@glassine/core/signatures/settle';
import { newStudio } from '../../dev/testing/sharingStudio';
import { requestOf, requestSignatures } from '../../dev/testing/signatures';
import { agreementFields, drawAgreement } from '../../dev/testing/signaturesDocuments';
import { expect, test } from '../support/fixtures';
import {
  button,
  consentAndSign,
  firstPage,
  openSignerLink,
  typeSignature,
} from '../support/signatures';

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

test.describe('by touch', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 844 } });

  test('the nearest checkbox takes a tap, and the signer reads their answers before signing', async ({
    page,
    server,
  }) => {
    const [box] = agreementFields();
    // As on a form's lines: 20 points tall and 16 apart, so that they overlap.
    const fields = ['Agree to privacy policy', 'Other', undefined].map((label, line) => ({
      ...box!,
      id: crypto.randomUUID(),
      label,
      y: box!.y + (line * 16) / 842,
      height: 20 / 842,
    }));
    const studio = await newStudio(server);
    const sent = await requestSignatures(studio, { fields });
    await openSignerLink(page, server, sent.urls[0], sent.emails[0]);
    await expect(page.getByText('Agree to privacy policy')).toBeVisible();
    const boxes = firstPage(page).getByRole('checkbox');
    const ticks = () => boxes.evaluateAll((all) => all.map((each) => each.ariaChecked === 'true'));
    const { x, y, width, height } = (await boxes.first().boundingBox())!;

    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await expect.poll(ticks).toEqual([true, false, false]);
    await page.touchscreen.tap(x + width + 8, y + height / 2);
    await expect.poll(ticks).toEqual([false, false, false]);
    await page.mouse.click(x + width / 2, y + height / 2);
    await expect.poll(ticks).toEqual([true, false, false]);
    await expect(page.getByLabel('Signing')).toContainText('Agree to privacy policy');

    for (const step of ['Next field', 'Next field', 'Sign']) await button(page, step).click();
    await typeSignature(page, 'Ana Ruiz');
    const answers = page.getByRole('region', { name: 'Your answers' });
    await expect(answers.getByRole('term')).toHaveText([
      'Agree to privacy policy',
      'Other',
      'Checkbox 3 on page 1',
    ]);
    await expect(answers.getByRole('definition')).toHaveText([
      'Ticked',
      'Not ticked',
      'Not ticked',
    ]);
    await consentAndSign(page);
    await expect(page.getByRole('heading', { name: 'Signed', exact: true })).toBeVisible();
    const { signatures } = await examineRequest(studio.account, await requestOf(studio, sent));
    expect(signatures[0]?.answers.ticked).toEqual([fields[0]!.id]);
  });
});

test('a checkbox with no label is called what the document says beside it', async ({
  page,
  server,
}) => {
  const fields = [{ ...agreementFields()[0]!, label: undefined }];
  const sent = await requestSignatures(await newStudio(server), { fields });
  await openSignerLink(page, server, sent.urls[0], sent.emails[0]);
  const printed = 'The studio may tag me when it shares the pictures.';
  await page.getByRole('checkbox', { name: printed }).click();
  await button(page, 'Sign').click();
  await typeSignature(page, 'Ana Ruiz');
  await expect(page.getByRole('region', { name: 'Your answers' })).toContainText(
    `${printed}Ticked`,
  );
});
