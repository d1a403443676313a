import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { countersign, saveHand } from '@glassine/core/signatures/countersign';
import { seedSignatures } from '../../dev/seed/signatures';
import { signUp } from '../../dev/testing/accounts';
import { openWorkspace } from '../../dev/testing/library';
import { rowsOf } from '../../dev/testing/rows';
import type { Service } from '../../dev/testing/service';
import {
  fillIn,
  requestOf,
  requestSignatures,
  settleAndRead,
  signAs,
} from '../../dev/testing/signatures';
import {
  agreementFields,
  drawAgreement,
  withEditedPage,
} from '../../dev/testing/signaturesDocuments';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import {
  button,
  choosePdf,
  consentAndSign,
  downloadBy,
  firstPage,
  openSignerLink,
  scribble,
  standing,
  typeSignature,
} from '../support/signatures';

const marasStudio = async (service: Service) =>
  openWorkspace(await signUp(service, 'mara@studio.example', 'Mara Lindqvist'));

test('signature requests in the app', async ({ page, server }) => {
  const studio = await marasStudio(server);
  const drawn = () =>
    expect(page.locator('iframe').last().contentFrame().locator('canvas').first()).toBeVisible();
  await openApp(page, studio.account, '/clients/signatures');
  await expect(page.getByText('No signature requests yet')).toBeVisible();
  await capture(page, 'signatures-empty');

  await page.goto('/health');
  await seedSignatures(server, studio);
  for (const { id, status, inPerson, inOrder } of await rowsOf(studio, 'signatures')) {
    if (inPerson || inOrder) continue;
    await page.goto(`/signature/${id}`);
    await drawn();
    await capture(page, `signatures-${status}`);
    if (status === 'viewed') {
      await button(page, 'Read the document').click();
      await drawn();
      await capture(page, 'signatures-original');
    }
    if (status !== 'signed') continue;
    await page.getByRole('button', { name: 'Same document that you sent' }).click();
    await capture(page, 'signatures-check');
    await button(page, 'Close').click();
    await button(page, 'Open signed PDF').click();
    await drawn();
    await capture(page, 'signatures-pdf');
  }

  await page.goto('/clients/signatures');
  await expect(page.getByText('Portrait agreement')).toBeVisible();
  await capture(page, 'signatures-list');
  await button(page, 'Request a signature').click();
  await capture(page, 'signatures-choose');
  await choosePdf(page, 'Wedding contract.pdf', await drawAgreement('Wedding contract', 3));
  await page.getByRole('textbox', { name: 'Signer’s email' }).fill('ana@example.com');
  await page.getByRole('switch', { name: 'I’ll sign too' }).click();
  await drawn();
  await capture(page, 'signatures-form');

  await page.getByRole('button', { name: 'Place fields' }).click();
  for (const kind of ['Signature', 'Name', 'Text'])
    await button(page, `Add field: ${kind}`).click();
  await capture(page, 'signatures-fields');
  await button(page, 'Done').click();
  await button(page, 'Use a link or QR code').click();
  await expect(standing(page, 'Not sent')).toBeVisible();
  await drawn();
  await capture(page, 'signatures-unsent');

  await button(page, 'Countersign').click();
  await expect(button(page, 'Change')).toBeVisible();
  await capture(page, 'signatures-countersign');
  await button(page, 'Change').click();
  await scribble(page, page.getByRole('img', { name: 'Draw your signature here' }));
  await capture(page, 'signatures-own-signature');
});

test('signing and verifying in the portal', async ({ page, server }) => {
  const sent = await requestSignatures(await marasStudio(server), {
    emails: ['model@example.com'],
    fields: agreementFields(),
  });
  await openSignerLink(page, server, sent.urls[0], sent.emails[0]);
  await expect(firstPage(page).locator('canvas')).toBeVisible();
  await button(page, 'Start').click();
  await button(page, 'Next field').click();
  await capture(page, 'portal-sign');
  await button(page, 'Decline').click();
  await capture(page, 'portal-sign-decline');
  await button(page, 'Close').click();

  await button(page, 'Signature').click();
  await page.getByLabel('Full name').fill('Noor Haddad');
  await scribble(page, page.getByRole('img', { name: 'Draw your signature here' }));
  await capture(page, 'portal-sign-draw');
  await page.getByRole('radio', { name: 'Type' }).check();
  await capture(page, 'portal-sign-type');
  await button(page, 'Use this signature').click();
  await capture(page, 'portal-sign-filled');
  await button(page, 'Sign').click();
  await capture(page, 'portal-sign-consent');
  await consentAndSign(page);
  await expect(button(page, 'Download signed copy')).toBeVisible();
  await capture(page, 'portal-signed');
  const { name, bytes } = await downloadBy(page, 'Download signed copy');

  await page.goto('/verify');
  await expect(button(page, 'Choose a PDF')).toBeVisible();
  await capture(page, 'portal-verify');
  await choosePdf(page, name, bytes);
  await expect(page.getByText('This is the signed document')).toBeVisible();
  await capture(page, 'portal-verify-genuine');
  await choosePdf(page, name, await withEditedPage(bytes), 'Check another PDF');
  await expect(page.getByText('This PDF has been changed')).toBeVisible();
  await capture(page, 'portal-verify-changed');
});

test('a kept draft, small fields and the answers in words', async ({ page, server }) => {
  const studio = await marasStudio(server);
  await openApp(page, studio.account, '/new-signature');
  await choosePdf(page, 'Model release.pdf', await drawAgreement());
  await page.getByRole('textbox', { name: 'Signer’s email' }).fill('noor@example.com');
  await page.getByRole('switch', { name: 'Keep as a template' }).click();
  await page.getByRole('button', { name: 'Place fields' }).click();
  for (const kind of ['Signature', 'Checkbox']) await button(page, `Add field: ${kind}`).click();
  await capture(page, 'signatures-checkbox');
  await page.goto('/clients/signatures');
  const draft = page.getByRole('button', { name: 'noor@example.com' });
  await expect(draft).toBeVisible();
  await capture(page, 'signatures-drafts');
  await draft.click();
  await expect(button(page, 'Start again')).toBeVisible();
  await capture(page, 'signatures-kept-draft');

  const [box, ...others] = agreementFields();
  const asked = (seat: number) => [
    { ...box!, seat, id: crypto.randomUUID() },
    {
      ...box!,
      seat,
      id: crypto.randomUUID(),
      y: box!.y + 0.025,
      label: 'I would like a print of my favourite picture',
    },
    { ...box!, seat, id: crypto.randomUUID(), kind: 'text', x: 0.65, width: 0.25, label: 'Agency' },
  ];
  const sent = await requestSignatures(studio, {
    countersign: true,
    fields: [...asked(0), ...others, ...asked(SENDER_SEAT)],
  });
  await saveHand(studio.account, await fillIn([], 'Mara Lindqvist'));
  await page.goto(`/signature/${sent.id}`);
  await button(page, 'Countersign').click();
  await page.getByRole('checkbox', { name: 'The studio may tag me' }).click();
  await capture(page, 'signatures-own-answers');

  await openSignerLink(page, server, sent.urls[0], sent.emails[0]);
  await button(page, 'Decline').click();
  await button(page, 'Carry on as the signer').click();
  await button(page, 'Close').click();
  await page.getByRole('checkbox', { name: 'The studio may tag me' }).click();
  await capture(page, 'portal-sign-checkboxes');
  await button(page, 'Signature').click();
  await typeSignature(page, 'Noor Haddad');
  await button(page, 'Sign').click();
  await capture(page, 'portal-sign-answers');
  await signAs(server, sent, 'Noor');
  await consentAndSign(page);
  await expect(page.getByRole('heading', { name: 'Already signed' })).toBeVisible();
  await capture(page, 'portal-sign-already');

  await countersign(studio.account, await requestOf(studio, sent), await fillIn([], 'Mara'));
  const signed = await settleAndRead(studio, sent);
  await page.route('**/receipt-keys', (route) => route.fulfill({ json: { keys: [] } }));
  await page.goto('/verify');
  await choosePdf(page, 'Model release (signed).pdf', signed);
  await expect(page.getByText('This PDF can’t be checked yet')).toBeVisible();
  await capture(page, 'portal-verify-unchecked');
  await page.goto(`/signature/${sent.id}`);
  await expect(page.getByText('Can’t be checked yet')).toBeVisible();
  await capture(page, 'signatures-unchecked');
});
