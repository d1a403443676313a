import {
  cancelSignatureRequest,
  deleteSignatureRequest,
  getSignatureRequest,
  listSignatureRequests,
} from '@glassine/core/api/contracts/signatures';
import { deleteSignatureTemplate } from '@glassine/core/api/contracts/templates';
import { DAY } from '@glassine/core/clock';
import { DecryptionError } from '@glassine/core/crypto/DecryptionError';
import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import { countersign, loadHand, saveHand } from '@glassine/core/signatures/countersign';
import { readDocument } from '@glassine/core/signatures/documents';
import { loadEvidence, loadShareKey, openRequest } from '@glassine/core/signatures/requests';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import { layoutOf, saveTemplate } from '@glassine/core/signatures/templates';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { openWorkspace } from '../../../dev/testing/library';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import {
  fillIn,
  openAsSigner,
  requestOf,
  requestSignatures,
  settleAndRead,
  signAs,
  storePdf,
} from '../../../dev/testing/signatures';
import { agreementFields, drawAgreement } from '../../../dev/testing/signaturesDocuments';
import { addMember, removeMember } from '../../../dev/testing/team';
import { sweepUnsentDocuments } from './documents';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function join(owner: OpenWorkspace, role: 'editor' | 'viewer') {
  const account = await signUp(server);
  await addMember(owner.account, account, { [owner.workspace.id]: role });
  return openWorkspace(account, owner.workspace.id);
}

const titlesFor = async ({ account, workspace }: OpenWorkspace) =>
  (await rowsOf({ account, workspace }, 'signatures')).map(({ title }) => title);

const fileCount = async ({ workspace }: OpenWorkspace) =>
  (await server.pool.query('select from files where workspace_id = $1', [workspace.id])).rowCount;

it('shows the owner every request, an editor their own and a viewer none', async () => {
  const owner = await newStudio(server);
  const [editor, viewer] = [await join(owner, 'editor'), await join(owner, 'viewer')];
  const owners = await requestOf(owner, await requestSignatures(owner, { title: 'Lease' }));
  const editors = await requestSignatures(editor, { title: 'Release' });
  const layout = await layoutOf(owner.account, owners);
  await saveTemplate(owner.account, owner.workspace, layout, 'Model release');

  expect(await titlesFor(owner)).toEqual(['Release', 'Lease']);
  expect(await titlesFor(editor)).toEqual(['Release']);
  expect(await titlesFor(viewer)).toEqual([]);
  expect(await rowsOf(editor, 'templates')).toEqual([]);
  expect((await viewer.sync()).children(null)).toEqual([]);

  const attempts = await Promise.allSettled([
    requestOf(editor, owners),
    loadEvidence(editor.account, owners),
    readDocument(editor.account, owners.document),
    readDocument(viewer.account, owners.document),
    fetchLinkUrl(editor.account, editor.workspace, owners.signers[0]!.linkId!, owners.id),
    saveTemplate(editor.account, editor.workspace, layout, 'Model release'),
    editor.account.api.call(cancelSignatureRequest, { params: { id: owners.id } }),
  ]);
  for (const attempt of attempts) expect(attempt).toMatchObject({ reason: { status: 404 } });

  const after = `${(await requestOf(editor, editors)).createdAt}.${editors.id}`;
  const nextPage = { params: { id: owner.workspace.id }, query: { after } };
  expect(await owner.account.api.call(listSignatureRequests, nextPage)).toMatchObject({
    requests: [{ id: owners.id }],
  });
});

it('keeps an editor’s countersignature for them, and their signed contract for the owner', async () => {
  const owner = await newStudio(server);
  const editor = await join(owner, 'editor');
  const sent = await requestSignatures(editor, { countersign: true });
  const filled = await fillIn([], 'Ed');
  await signAs(server, sent, 'Ana');
  await expect(
    countersign(owner.account, await requestOf(owner, sent), filled),
  ).rejects.toMatchObject({ status: 404 });
  await countersign(editor.account, await requestOf(editor, sent), filled);

  const pdf = await settleAndRead(owner, sent);
  expect(await readSignedPdf(editor.account, await requestOf(editor, sent))).toEqual(pdf);
  await expect(
    editor.account.api.call(deleteSignatureRequest, { params: { id: sent.id } }),
  ).rejects.toMatchObject({ status: 403 });

  await removeMember(owner.account, editor.account);
  await expect(requestOf(editor, sent)).rejects.toMatchObject({ status: 404 });
  expect(await readSignedPdf(owner.account, await requestOf(owner, sent))).toEqual(pdf);
});

it('cancels what a removed editor had yet to countersign, and nothing else of theirs', async () => {
  const owner = await newStudio(server);
  const editor = await join(owner, 'editor');
  const sent = [
    await requestSignatures(editor, { countersign: true }),
    await requestSignatures(editor),
  ];
  await removeMember(owner.account, editor.account);
  expect(await Promise.all(sent.map((one) => requestOf(owner, one)))).toMatchObject([
    { status: 'cancelled' },
    { status: 'sent' },
  ]);
});

it('leaves a removed member the contract that they were asked to sign', async () => {
  const owner = await newStudio(server);
  const { account } = await join(owner, 'editor');
  const sent = await requestSignatures(owner, { title: 'NDA', emails: [account.email] });
  await removeMember(owner.account, account);
  expect((await openAsSigner(server, sent)).terms.title.text).toBe('NDA');
});

it('sends under the new key after a rotation that this device had not heard of', async () => {
  const owner = await newStudio(server);
  const stale = { account: owner.account, workspace: owner.workspace };
  await removeMember(owner.account, (await join(owner, 'viewer')).account);
  const { terms } = await openAsSigner(server, await requestSignatures(stale));
  expect(terms.title.text).toBe('Model release');
});

it('keeps a document for as long as a request or a template uses it', async () => {
  const studio = await newStudio(server);
  const { account, workspace } = studio;
  const fields = agreementFields();
  const request = await requestOf(studio, await requestSignatures(studio, { fields }));
  const params = { id: request.id };
  await saveTemplate(account, workspace, await layoutOf(account, request), 'Model release');
  await storePdf(studio, 'Never sent.pdf', await drawAgreement());
  server.clock.advance(1.1 * DAY);
  await sweepUnsentDocuments.run(server.ctx);
  expect(await fileCount(studio)).toBe(1);

  await expect(account.api.call(deleteSignatureRequest, { params })).rejects.toMatchObject({
    code: 'still_waiting',
  });
  await account.api.call(cancelSignatureRequest, { params });
  await account.api.call(deleteSignatureRequest, { params });
  const [template] = await rowsOf({ account, workspace }, 'templates');
  expect(template?.fields).toEqual(fields);
  expect(await readDocument(account, template!.document)).toEqual(await drawAgreement());

  await account.api.call(deleteSignatureTemplate, { params: { id: template!.id } });
  expect(await fileCount(studio)).toBe(0);
});

it('does not open a request that comes with another link’s key', async () => {
  const studio = await newStudio(server);
  const { api, primitives } = studio.account;
  const newRow = async () =>
    api.call(getSignatureRequest, { params: { id: (await requestSignatures(studio)).id } });
  const swapped = { ...(await newRow()), share: (await newRow()).share };
  const request = await openRequest(primitives, studio.workspace.keyring, swapped);
  const deceived = { ...studio.account, api: { ...api, call: async () => swapped } };
  await expect(loadShareKey(deceived, request)).rejects.toThrow(DecryptionError);
});

it('saves one signature for each account', async () => {
  const [account, other] = [await signUp(server), await signUp(server)];
  await saveHand(account, await fillIn([], 'Mara'));
  await saveHand(account, await fillIn([], 'Mara L'));
  expect((await loadHand(account))?.name).toEqual({ text: 'Mara L' });
  expect(await loadHand(other)).toBeNull();
});
