import * as signatures from '@glassine/core/api/contracts/signatures';
import { declineSigning, submitAnswers } from '@glassine/core/api/contracts/signing';
import * as templateApi from '@glassine/core/api/contracts/templates';
import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { loadHand } from '@glassine/core/signatures/countersign';
import type { Page } from '@playwright/test';
import { keepTemplate, verdictsOf } from '../../../dev/testing/inPerson';
import { rowsOf } from '../../../dev/testing/rows';
import { openAsSigner, requestSignatures, signAs } from '../../../dev/testing/signatures';
import { agreementFields, drawAgreement } from '../../../dev/testing/signaturesDocuments';
import { desk } from '../../inPerson/support';
import { expect } from '../../support/fixtures';
import { goTo, type Form } from '../../support/forms';
import { button, heading } from '../../support/library';
import { choosePdf, firstPage, openSignerLink, typeSignature } from '../../support/signatures';
import { pressAt, sees, type Studio } from './studio';

async function pressAsSigner(page: Page, { open, server }: Studio, name: string) {
  const { urls, emails } = await requestSignatures(open);
  await openSignerLink(page, server, urls[0], emails[0]);
  await button(page, name).click();
}

export const SIGNING: Form<Studio>[] = [
  {
    name: 'signature request',
    by: 'owner',
    async open(page) {
      await goTo(page, '/new-signature');
      await choosePdf(page, 'Release.pdf', await drawAgreement());
    },
    field: ['Signer’s email', 'bem@client.example', 'ben@client.example'],
    // The draft that comes back is still the same request.
    edit: (page) => page.reload(),
    press: 'Send',
    call: signatures.createSignatureRequest,
    async expectOne(page, { server, count, composed }) {
      await expect(page).toHaveURL(/\/signature\//);
      expect(composed).toMatchObject([{ to: 'ben@client.example' }]);
      await openAsSigner(server, { urls: [composed[0].link], emails: [composed[0].to] });
      expect(await count('signature_requests')).toBe(1);
      expect(await count(`files where purpose = 'signature'`)).toBe(1);
    },
  },
  {
    name: 'template',
    by: 'owner',
    open: async (page, { open }) =>
      pressAt(
        page,
        `/signature/${(await requestSignatures(open)).id}`,
        'More',
        'Keep as a template',
      ),
    field: ['Template name', 'Lease', 'Release'],
    press: 'Keep template',
    call: templateApi.createSignatureTemplate,
    async expectOne(page, { open }) {
      await sees(page, 'Kept as a template');
      expect(await rowsOf(open, 'templates')).toMatchObject([{ name: 'Release' }]);
    },
  },
  ...[
    ['Duplicate', 'Duplicate', templateApi.createSignatureTemplate, 2],
    ['Rename', 'Rename', templateApi.changeSignatureTemplate, 1],
    ['Edit template', 'Save', templateApi.changeSignatureTemplate, 1],
  ].map(([entry, press, call, count]) => ({
    name: `template: ${press}`,
    by: 'owner',
    async open(page, { open }) {
      await keepTemplate(open, `${press} 1`);
      await pressAt(page, '/clients/signatures', `More for ${press} 1`, entry);
    },
    field: ['Template name', `${press} 2`, `${press} 3`],
    press,
    call,
    async expectOne(page, { open }) {
      await expect(button(page, `Use the template ${press} 3`)).toBeVisible();
      expect(
        (await rowsOf(open, 'templates')).filter(({ name }) => name.startsWith(press)),
      ).toHaveLength(count);
    },
  })),
  {
    name: 'template: New',
    by: 'owner',
    async open(page) {
      await pressAt(page, '/clients/signatures', /^New template/);
      await choosePdf(page, 'Minor.pdf', await drawAgreement());
    },
    field: ['Template name', 'Minor 1', 'Minor 2'],
    press: 'Save',
    call: templateApi.createSignatureTemplate,
    async expectOne(page) {
      await expect(button(page, 'Use the template Minor 2')).toBeVisible();
      await expect(button(page, /^Use the template Minor/)).toHaveCount(1);
    },
  },
  {
    name: 'signer: sign',
    by: 'newcomer',
    async open(page, studio) {
      await pressAsSigner(page, studio, 'Sign');
      await typeSignature(page, 'Ana Ruiz');
      await page.getByRole('checkbox', { name: 'I agree to sign electronically' }).click();
    },
    press: 'Sign document',
    call: submitAnswers,
    findsOut: true,
    async expectOne(page, { count }) {
      await expect(heading(page, 'Signed')).toBeVisible();
      expect(await count('signature_submissions')).toBe(1);
    },
  },
  {
    name: 'signer: decline',
    by: 'newcomer',
    open: (page, studio) => pressAsSigner(page, studio, 'Decline'),
    field: ['Reason (optional)', 'Not this fee'],
    press: 'Decline to sign',
    call: declineSigning,
    findsOut: true,
    expectOne: (page) => expect(heading(page, 'You declined to sign')).toBeVisible(),
  },
  {
    name: 'signer: text field',
    by: 'newcomer',
    async open(page, { open, server }) {
      const [, signature, name] = agreementFields();
      const fields = [signature, { ...name, kind: 'text', label: 'Home address' }];
      const { urls, emails } = await requestSignatures(open, { fields });
      await openSignerLink(page, server, urls[0], emails[0]);
      await firstPage(page).getByRole('button', { name: 'Home address' }).click();
    },
    field: ['Home address', 'Via Roma 1'],
    press: 'Done',
    async expectOne(page) {
      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(firstPage(page)).toContainText('Via Roma 1');
    },
  },
  {
    name: 'countersign: saved signature',
    by: 'owner',
    async open(page, { open, server }) {
      const sent = await requestSignatures(open, { countersign: true });
      await signAs(server, sent, 'Ben Okafor');
      await pressAt(page, `/signature/${sent.id}`, 'Read and countersign');
      await button(page, 'Countersign').click();
      await page.getByRole('dialog').getByText('Type', { exact: true }).click();
    },
    field: ['Full name', 'Mara Lind', 'Mara Lindqvist'],
    press: 'Save signature',
    call: templateApi.setSavedSignature,
    async expectOne(page, { owner }) {
      await expect(page.getByRole('img', { name: 'Your signature', exact: true })).toBeVisible();
      expect((await loadHand(owner)).name.text).toBe('Mara Lindqvist');
    },
  },
  {
    name: 'countersign: sign',
    by: 'owner',
    open: (page) => page.getByRole('checkbox', { name: 'I agree to sign electronically' }).click(),
    press: 'Sign document',
    call: signatures.submitCountersignature,
    findsOut: true,
    async expectOne(page, { count }) {
      await sees(page, 'Your signature was added');
      await expect(page.getByRole('dialog')).toBeHidden();
      expect(await count(`signature_submissions where seat = ${SENDER_SEAT}`)).toBe(1);
    },
  },
  {
    name: 'in person: Hand over',
    by: 'owner',
    async open(page, { open }) {
      await keepTemplate(open, 'On set');
      await pressAt(page, '/in-person', 'Use the template On set');
    },
    press: 'Hand over',
    expectOne: (page) => expect(button(page, 'Read the document')).toBeVisible(),
  },
  {
    name: 'in person: details',
    by: 'owner',
    field: ['Email address (optional)', 'noor@client.example'],
    press: 'Read the document',
    expectOne: (page) => expect(button(desk(page), 'Signature')).toHaveText('Sign here'),
  },
  {
    name: 'in person: signature',
    by: 'owner',
    within: desk,
    async open(page) {
      await button(desk(page), 'Signature').click();
      await desk(page).getByRole('radio', { name: 'Type' }).check();
    },
    field: ['Full name', 'Noor Haddad'],
    press: 'Use this signature',
    async expectOne(page) {
      await expect(desk(page).getByRole('dialog')).toBeHidden();
      await expect(desk(page).getByText('Sign here')).toBeHidden();
    },
  },
  {
    name: 'in person: sign',
    by: 'owner',
    within: desk,
    async open(page) {
      await button(desk(page), 'Sign').click();
      await desk(page).getByRole('checkbox', { name: 'I agree to sign electronically' }).click();
    },
    press: 'Sign document',
    call: signatures.submitSignedInPerson,
    sentBy: 'upload queue',
    async expectOne(page, { open }) {
      await button(page, 'Take back').click();
      const hers = async () => (await verdictsOf(open)).filter((one) => one.startsWith('Noor'));
      await expect.poll(hers, { timeout: 60_000 }).toEqual(['Noor Haddad: genuine']);
      await expect(button(page, 'Share a provisional copy for Noor Haddad')).toBeHidden();
    },
  },
];
