import { PDFDocument } from '@cantoo/pdf-lib';
import { rowsOf } from '../../dev/testing/rows';
import { newStudio } from '../../dev/testing/sharingStudio';
import { drawBooking } from '../../dev/testing/signaturesDocuments';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import {
  button,
  choosePdf,
  consentAndSign,
  firstPage,
  openSignerLink,
  standing,
  typeSignature,
  watchComposer,
} from '../support/signatures';

async function drawForm() {
  const document = await PDFDocument.load(await drawBooking());
  const box = document.getForm().createTextField('Conditions');
  box.setText('None so far');
  box.addToPage(document.getPage(0), { x: 64, y: 200, width: 300, height: 22 });
  return document.save();
}

test('a template is made, copied, edited, filled in and signed in order, each seeing what came before', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const studio = await newStudio(server);
  const mails = await watchComposer(page);
  const textbox = (name: string) => page.getByRole('textbox', { name });
  async function fromMenu(template: string, entry: string) {
    await button(page, `More for ${template}`).click();
    await page.getByRole('menuitem', { name: entry }).click();
  }

  await openApp(page, studio.account, '/clients/signatures');
  await page.getByRole('button', { name: 'New template' }).click();
  await choosePdf(page, 'Booking.pdf', await drawForm());
  await button(page, 'Save').click();
  await fromMenu('Booking', 'Duplicate');
  await button(page, 'Duplicate').click();
  await fromMenu('Booking copy', 'Rename');
  await textbox('Template name').fill('Wedding');
  await button(page, 'Rename').click();
  await fromMenu('Wedding', 'Edit template');
  await button(page, 'Use it as a field').click();
  await button(page, 'Add a signer').click();
  await textbox('Signer 1’s role').fill('Groom');
  await textbox('Signer 2’s role').fill('Bride');
  await page.getByRole('switch', { name: 'Sign in this order' }).click();
  await button(page, 'Have signer 2 sign earlier').click();
  await page.getByRole('button', { name: 'Place fields' }).click();
  await button(page.frameLocator('iframe'), 'Conditions, Groom').click({ force: true });
  await button(page, 'Who fills this in').click();
  await page.getByRole('menu').getByText('Bride').click();
  await page.getByRole('radio', { name: 'You fill in first' }).click();
  for (const [format, label] of [
    ['Date', 'Wedding date'],
    ['Amount', 'Fee'],
  ]) {
    await button(page, `Add field: ${format}`).click();
    await textbox('Label').fill(label);
    await button(page, 'Save').click();
    await expect(button(page.frameLocator('iframe'), `${label}, You fill in first`)).toBeVisible();
  }
  for (const step of ['Done', 'Save', 'Use the template Wedding']) await button(page, step).click();

  await textbox('Bride’s email').fill('elin@example.com');
  await textbox('Groom’s email').fill('theo@example.com');
  async function typeDate(digits: string) {
    await page.getByLabel('Wedding date', { exact: true }).click({ position: { x: 20, y: 20 } });
    await page.keyboard.type(digits);
    await textbox('Fee').click();
  }
  const noDay = page.getByText('Enter a day that exists, with the year in full.', { exact: true });
  await button(page, 'Send').click();
  for (const wrong of ['06312027', '061227']) {
    await typeDate(wrong);
    await expect(noDay).toBeVisible();
    await typeDate('06122027');
    await expect(noDay).toBeHidden();
  }
  await expect(page.getByText('Fill this in.', { exact: true })).toBeVisible();
  await textbox('Fee').fill('£2,400 plus VAT');
  for (const step of ['Send', 'Write the email']) await button(page, step).click();
  await expect(standing(page, 'Sent')).toBeVisible();
  expect(mails.map(({ to }) => to)).toEqual(['elin@example.com', 'theo@example.com']);
  expect(await rowsOf(studio, 'templates')).toMatchObject([
    { fields: { length: 3 } },
    { name: 'Booking', fields: [] },
  ]);

  const [elin, theo] = [await anotherBrowser(), await anotherBrowser()];
  await openSignerLink(theo, server, mails[1].link, mails[1].to);
  await expect(theo.getByText('Someone else signs first')).toBeVisible();
  await openSignerLink(elin, server, mails[0].link, mails[0].to);
  await expect(firstPage(elin)).toContainText(/cover the wedding on.*12 Jun 2027£2,400 plus VAT/);
  await button(elin, 'Conditions (optional): None so far').click();
  await elin.getByRole('textbox', { name: 'Conditions' }).fill('No social media');
  for (const step of ['Done', 'Sign']) await button(elin, step).click();
  await typeSignature(elin, 'Elin Sandberg');
  await expect(elin.getByRole('region', { name: 'Filled in by the sender' })).toContainText(
    'Fee£2,400',
  );
  await consentAndSign(elin);

  await button(
    page.getByRole('group', { name: 'elin@example.com' }),
    'Send their link again',
  ).click();
  await page.getByRole('button', { name: /mail/i }).click();
  await expect.poll(() => mails[2]).toEqual({ ...mails[0], subject: 'Your copy of Wedding' });
  await theo.reload();
  await expect(firstPage(theo)).toContainText(/cover the wedding on.*No social media/);
  await expect(firstPage(theo)).not.toContainText('None so far');
  await expect(button(theo, 'Sign')).toBeVisible();
  await server.jobsDone();
  await expectNoLeak(server, [
    '£2,400 plus VAT',
    '12 Jun 2027',
    'Wedding date',
    'No social media',
    'None so far',
  ]);
});
