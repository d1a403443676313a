import { fromBase64 } from '@glassine/core/bytes';
import { loadShareKey } from '@glassine/core/signatures/requests';
import { rowsOf } from '../../dev/testing/rows';
import { newStudio } from '../../dev/testing/sharingStudio';
import { requestOf, requestSignatures, settleAndRead, signAs } from '../../dev/testing/signatures';
import {
  agreementFields,
  drawAgreement,
  withEditedPage,
} from '../../dev/testing/signaturesDocuments';
import { readPages } from '../../dev/testing/signaturesText';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { expectAccessible } from '../support/portal';
import {
  button,
  choosePdf,
  consentAndSign,
  downloadBy,
  dropPdf,
  firstPage,
  openSignerLink,
  scribble,
  standing,
  typeSignature,
  watchComposer,
} from '../support/signatures';

test('acceptance 3: a release is sent, signed and verified unseen by the server, and an edited copy fails', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const studio = await newStudio(server);
  const original = await drawAgreement('Kestrel release');
  const mails = await watchComposer(page);
  await openApp(page, studio.account, '/clients/signatures');
  await button(page, 'Request a signature').click();
  await choosePdf(page, 'Kestrel release.pdf', original);
  await page.getByRole('textbox', { name: 'Signer’s email' }).fill(' Model@Example.com ');
  await button(page, 'Send').click();
  await expect(standing(page, 'Sent')).toBeVisible();
  await expect(standing(page, 'model@example.com · 30 days left')).toBeVisible();
  expect(mails).toMatchObject([
    { to: 'model@example.com', subject: 'Please sign: Kestrel release' },
  ]);
  const { link } = mails[0]!;

  const signer = await anotherBrowser();
  await openSignerLink(signer, server, link, 'model@example.com');
  await expect(firstPage(signer)).toContainText('I give the Photographer permission');
  await expect(standing(page, 'Viewed')).toBeVisible();
  expect(await downloadBy(signer, 'Download the original')).toEqual({
    name: 'Kestrel release.pdf',
    bytes: Buffer.from(original),
  });
  await button(signer, 'Sign').click();
  await signer.getByLabel('Full name').fill('Ottoline Vasquez');
  await scribble(signer, signer.getByRole('img', { name: 'Draw your signature here' }));
  await button(signer, 'Use this signature').click();
  await button(signer, 'Sign document').click();
  await expect(signer.getByRole('alert')).toContainText('Tick the box');
  await consentAndSign(signer);
  const copy = await downloadBy(signer, 'Download signed copy');
  expect(await readPages(copy.bytes)).toEqual([
    ...(await readPages(original)),
    expect.stringMatching(/^Signatures.*Ottoline Vasquez/),
    expect.stringMatching(/^Certificate of signing.*model@example\.com.*127\.0\.0\.1/),
  ]);

  await expect(standing(page, 'Signed')).toBeVisible();
  await expect(page.getByText('Same document that you sent')).toBeVisible();
  expect(await downloadBy(page, 'Save a copy')).toEqual(copy);
  expect((await studio.sync()).children(null)).toEqual([]);
  await button(page, 'Open signed PDF').click();
  await expect(page.frameLocator('iframe:not([inert])').getByText('1 of 3')).toBeVisible();

  await signer.goto('/verify');
  await dropPdf(signer, copy.name, copy.bytes);
  await expect(signer.getByRole('heading', { name: 'This is the signed document' })).toBeVisible();
  await expect(signer.getByRole('list', { name: 'Signers' })).toContainText('Ottoline Vasquez');
  await choosePdf(signer, 'Edited.pdf', await withEditedPage(copy.bytes), 'Check another PDF');
  await expect(signer.getByRole('heading', { name: 'This PDF has been changed' })).toBeVisible();
  expect(await downloadBy(signer, 'Download it as it was signed')).toEqual(copy);

  await expectAccessible(signer);

  const request = (await rowsOf(studio, 'signatures'))[0]!;
  await server.jobsDone();
  await expectNoLeak(server, [
    await loadShareKey(studio.account, request),
    request.signedFileKey,
    fromBase64(request.document.key),
    request.document.fileHash,
    copy.bytes.subarray(-60),
    'Kestrel release',
    'Ottoline Vasquez',
    '"outlines"',
    original.slice(300, 340),
    link.split('#')[1]!,
  ]);
});

test('two signers fill in their own fields, the owner countersigns, and the template sends the next', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const studio = await newStudio(server);
  await uploadFiles(studio, [{ name: 'Wedding.pdf', bytes: await drawAgreement('Wedding') }]);
  const mails = await watchComposer(page);
  await openApp(page, studio.account, '/new-signature');
  await button(page, 'From the Library').click();
  await button(page.getByRole('dialog'), 'Wedding.pdf').click();
  await button(page, 'Add a signer').click();
  const emailOf = (number: number) =>
    page.getByRole('textbox', { name: `Signer ${number}’s email` });
  await emailOf(1).fill('ana@example.com');
  await emailOf(2).fill('ben@example.com');
  await page.getByRole('switch', { name: 'I’ll sign too' }).click();
  await page.getByRole('switch', { name: 'Keep as a template' }).click();
  await page.getByRole('textbox', { name: 'Template name' }).fill('Booking terms');

  await page.getByRole('button', { name: 'Place fields' }).click();
  await button(page, 'Add field: Text').click();
  await button(page, 'Label').click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Home address');
  await button(page, 'Save').click();
  await button(page, 'Add field: Signature').click();
  await page.getByRole('radio', { name: 'ben@example.com' }).click();
  await button(page, 'Add field: Name').click();
  await button(page, 'Done').click();
  await button(page, 'Send').click();
  await button(page, 'Later').click();

  const ben = page.getByRole('group', { name: 'ben@example.com' });
  await expect(ben).toContainText('They don’t have their link yet');
  await ben.getByRole('button', { name: /mail/i }).click();
  await expect(button(ben, 'Remind')).toBeVisible();
  const sent = { id: '', urls: mails.map(({ link }) => link), emails: mails.map(({ to }) => to) };

  const ana = await anotherBrowser();
  await openSignerLink(ana, server, sent.urls[0], 'ana@example.com');
  await expect(firstPage(ana).getByRole('button')).toHaveText(['Home address', 'Sign here']);
  for (const step of ['Start', 'Fill in']) await button(ana, step).click();
  await ana.getByRole('textbox', { name: 'Home address' }).fill('北京市朝阳区');
  await button(ana, 'Done').click();
  for (const step of ['Next field', 'Add signature']) await button(ana, step).click();
  await typeSignature(ana, '王安娜');
  await button(ana, 'Sign').click();
  await consentAndSign(ana);
  await expect(ana.getByText('2 more people have yet to sign')).toBeVisible();
  await expect(standing(page, '1 of 3 signed')).toBeVisible();
  await signAs(server, sent, 'Ben Okafor', 1);

  await expect(ben).toContainText('Ben Okafor');
  await expect(standing(page, 'To countersign')).toBeVisible();
  await button(page, 'Read and countersign').click();
  await expect(firstPage(page.frameLocator('iframe:not([inert])'))).toContainText('北京市朝阳区');
  await button(page, 'Countersign').click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Mara Lindqvist');
  await scribble(page, page.getByRole('img', { name: 'Draw your signature here' }));
  await button(page, 'Save signature').click();
  await expect(page.getByRole('region', { name: 'Filled in by 王安娜' })).toContainText(
    '北京市朝阳区',
  );
  await consentAndSign(page);
  await expect(page.getByText('Your signature was added')).toBeVisible();
  await expect(page.frameLocator('iframe:not([inert])').getByText('1 of 3')).toBeVisible();
  const [contract, added, certificate] = await readPages(
    (await downloadBy(page, 'Save a copy')).bytes,
  );
  expect(contract).toMatch(/北京市朝阳区.*Ben Okafor/);
  expect(added).toMatch(/^Signatures Wedding Ben Okafor.*Mara Lindqvist/);
  expect(certificate).toMatch(/王安娜.*Ben Okafor.*Mara Lindqvist/);

  await page.goto('/clients/signatures');
  await button(page, 'Use the template Booking terms').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Booking terms');
  await expect(page.getByRole('button', { name: 'Place fields' })).toContainText('3 fields');
  await emailOf(1).fill('cy@example.com');
  await emailOf(2).fill('di@example.com');
  await button(page, 'Use a link or QR code').click();
  const cy = page.getByRole('group', { name: 'cy@example.com' });
  await cy.getByRole('button', { name: /QR/ }).click();
  await expect(button(cy, 'Remind')).toBeVisible();
  await expect(cy.getByRole('img', { name: /QR/ })).toBeVisible();
  await expectNoLeak(server, ['Home address', 'Booking terms', '北京市朝阳区', 'Ben Okafor']);
});

test('a signer is led through the fields by keyboard alone, and a reload keeps them', async ({
  page,
  server,
}) => {
  const studio = await newStudio(server);
  const sent = await requestSignatures(studio, { fields: agreementFields() });
  await openSignerLink(page, server, sent.urls[0], sent.emails[0]);
  const tabTo = async (name: string) => {
    const target = button(page, name);
    await expect(target).toBeVisible();
    while (!(await target.evaluate((element) => element.matches(':focus'))))
      await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
  };
  const tag = page.getByRole('checkbox', { name: 'The studio may tag me' });

  await expect(tag).toBeVisible();
  await expectAccessible(page);
  await tabTo('Start');
  await expect(tag).toBeFocused();
  await page.keyboard.press('Space');
  await tabTo('Next field');
  await expect(button(page, 'Signature')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Full name')).toBeFocused();
  await page.keyboard.type('Priya Sharma');
  await page.keyboard.press('Tab');
  await page.keyboard.press('ArrowRight');
  await tabTo('Use this signature');
  await expect(button(page, 'Name: Priya Sharma')).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(async () => (await stored()).length).toBeGreaterThan(2000);
  expect(await stored()).not.toContain('Priya');

  await page.reload();
  await expect(tag).toBeChecked();
  await expect(button(page, 'Name: Priya Sharma')).toBeVisible();
  await tabTo('Sign');
  await page.getByRole('checkbox', { name: 'I agree' }).press('Space');
  await tabTo('Sign document');
  await expect(page.getByRole('heading', { name: 'Signed' })).toBeVisible();
  expect((await requestOf(studio, sent)).status).toBe('signed');
  expect((await readPages(await settleAndRead(studio, sent)))[0]).toContain('Priya Sharma');
});
