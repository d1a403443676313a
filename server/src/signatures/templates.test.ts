import {
  changeSignatureTemplate,
  createSignatureTemplate,
} from '@glassine/core/api/contracts/templates';
import { workspaceKey } from '@glassine/core/crypto/workspaceKeys';
import { readDocument } from '@glassine/core/signatures/documents';
import { startFrom } from '@glassine/core/signatures/draft';
import { sealedTemplate } from '@glassine/core/signatures/formats/sealed';
import { sendRequest } from '@glassine/core/signatures/sendRequest';
import { changeTemplate, layoutOf, saveTemplate } from '@glassine/core/signatures/templates';
import { afterAll, expect, it } from 'vitest';
import { newEmail, signUp } from '../../../dev/testing/accounts';
import { keepTemplate } from '../../../dev/testing/inPerson';
import { openWorkspace } from '../../../dev/testing/library';
import { pressAndLoseReply } from '../../../dev/testing/lostReplies';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import {
  openAsSigner,
  requestOf,
  requestSignatures,
  settleAndRead,
  signAs,
  storePdf,
} from '../../../dev/testing/signatures';
import { bookingFields, drawBooking } from '../../../dev/testing/signaturesDocuments';
import { readPages } from '../../../dev/testing/signaturesText';
import { addMember } from '../../../dev/testing/team';
import { letter } from '../../../dev/testing/signaturesLettering';

const server = await startTestServer();
afterAll(() => server.close());

const keep = ({ account, workspace }, layout) =>
  saveTemplate(account, workspace, layout, ' Release ');

async function keepAsFirstRelease({ account, workspace: { id: workspaceId, keyring } }, layout) {
  const id = crypto.randomUUID();
  const layoutEnc = await sealedTemplate.seal(
    account.primitives,
    workspaceKey(keyring),
    id,
    layout,
  );
  const body = { id, layoutEnc, fileId: layout.document.fileId, keyVersion: keyring.keyVersion };
  await account.api.call(createSignatureTemplate, { params: { id: workspaceId }, body });
}

it.each([
  ['a new', keep, { name: 'Release', title: 'Release' }],
  ['release 1.0’s', keepAsFirstRelease, { name: 'Release for Anna Berg', title: '' }],
])('%s template tells the next signer nothing of the first', async (_, save, expected) => {
  const studio = await newStudio(server);
  const first = await requestSignatures(studio, { title: 'Release for Anna Berg' });
  await save(studio, await layoutOf(studio.account, await requestOf(studio, first)));
  const [template] = await rowsOf(studio, 'templates');
  const { values, document, fields } = startFrom(template, [newEmail()]);
  expect({ name: template.name, title: values.title }).toEqual(expected);

  const draft = { ...values, title: values.title || 'Release', document, fields };
  const sent = await sendRequest(studio.account, studio.workspace, draft, letter);
  const { fileName, termsText } = await openAsSigner(server, {
    ...sent,
    emails: [values.signers[0].email],
  });
  expect(fileName).toBe('Release.pdf');
  expect(termsText).not.toContain('Anna');
});

it('prints what the sender filled in, and a template keeps its fields and roles but not its values', async () => {
  const studio = await newStudio(server);
  const fields = bookingFields();
  const [date, venue, fee] = fields.map(({ id }) => id);
  const booking = {
    fields,
    emails: [newEmail(), newEmail()],
    roles: ['Bride', 'Groom'],
    inOrder: true,
  };
  await expect(requestSignatures(studio, booking)).rejects.toMatchObject({ code: 'not_filled_in' });

  const prefill = { [date]: '12 Jun 2027', [venue]: 'Villa Serena', [fee]: '£2,400' };
  const sent = await requestSignatures(studio, { ...booking, prefill });
  expect((await signAs(server, sent, 'Elin')).termsText).toContain('£2,400');
  await signAs(server, sent, 'Theo', 1);
  const [page, certificate] = await readPages(await settleAndRead(studio, sent));
  expect(page).toContain('12 Jun 2027 Villa Serena £2,400');
  expect(certificate).toMatch(/Bride Elin.*Groom Theo/);

  const again = await layoutOf(studio.account, await requestOf(studio, sent));
  expect(startFrom(again).values.prefill).toEqual(prefill);
  await keep(studio, again);
  const [template] = await rowsOf(studio, 'templates');
  expect(new Set(template.fields)).toEqual(new Set(fields));
  expect(startFrom(template).values).toMatchObject({
    inOrder: true,
    signers: [{ role: 'Bride' }, { role: 'Groom' }],
  });
  expect(JSON.stringify(template)).not.toContain('Serena');
});

it('changes a template through a lost reply, but not over someone else’s change', async () => {
  const studio = await newStudio(server);
  const { account, workspace } = studio;
  const editor = await signUp(server);
  await addMember(account, editor, { [workspace.id]: 'editor' });
  const theirs = await openWorkspace(editor, workspace.id);
  await keepTemplate(theirs);
  const [opened] = await rowsOf(studio, 'templates');
  const document = await storePdf(studio, 'New.pdf', await drawBooking());
  const change = (name, seed) =>
    changeTemplate(account, workspace, { ...opened, document, name }, seed);

  await change(
    'Booking',
    await pressAndLoseReply(account.api, changeSignatureTemplate, (seed) => change('Boking', seed)),
  );
  await expect(change('Stale')).rejects.toMatchObject({ code: 'template_changed' });
  const [changed, ...others] = await rowsOf(theirs, 'templates');
  expect([changed.name, others]).toEqual(['Booking', []]);
  expect(await readDocument(editor, changed.document)).toEqual(await drawBooking());
  await expect(readDocument(account, opened.document)).rejects.toMatchObject({ code: 'not_found' });
});
