import { randomUUID } from 'node:crypto';
import * as accounts from '@glassine/core/api/contracts/accounts';
import { postGallery, putGalleryPublished } from '@glassine/core/api/contracts/galleries';
import { postFolders } from '@glassine/core/api/contracts/library';
import { postRequest, putRequestLink } from '@glassine/core/api/contracts/requests';
import * as sharing from '@glassine/core/api/contracts/sharing';
import * as signatures from '@glassine/core/api/contracts/signatures';
import * as templateApi from '@glassine/core/api/contracts/templates';
import { postInvitation } from '@glassine/core/api/contracts/team';
import { completeFile, createFile } from '@glassine/core/api/contracts/uploads';
import { postWorkspace } from '@glassine/core/api/contracts/workspaces';
import { createGallery } from '@glassine/core/galleries/editGallery';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { createFolder } from '@glassine/core/library/createFolder';
import { openInvitation } from '@glassine/core/requests/drop';
import { createRequest } from '@glassine/core/requests/fileRequest';
import { OWN_FOLDER } from '@glassine/core/requests/rules';
import { fetchLinkUrl, OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { renewLink } from '@glassine/core/sharing/replaceLinks';
import { storeDocument } from '@glassine/core/signatures/documents';
import { sendRequest } from '@glassine/core/signatures/sendRequest';
import { layoutOf, saveTemplate } from '@glassine/core/signatures/templates';
import { finishRemovals, linksToResend } from '@glassine/core/team/finishRemovals';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { loadTeam } from '@glassine/core/team/team';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import { createWorkspace } from '@glassine/core/workspaces/manageWorkspaces';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { memoryVault, newEmail, signUp } from '../../dev/testing/accounts';
import { newWorkspace, openWorkspace, pathsOnServer } from '../../dev/testing/library';
import { pressAndLoseReply } from '../../dev/testing/lostReplies';
import { openDrop, requestFiles } from '../../dev/testing/requests';
import { rowsOf } from '../../dev/testing/rows';
import { startTestServer } from '../../dev/testing/server';
import { apiFor } from '../../dev/testing/service';
import { draftGallery, shareItems, visit } from '../../dev/testing/sharing';
import { addFiles, namesSeen } from '../../dev/testing/sharingStudio';
import { openAsSigner, requestOf, requestSignatures } from '../../dev/testing/signatures';
import { drawAgreement } from '../../dev/testing/signaturesDocuments';
import { letter } from '../../dev/testing/signaturesLettering';
import { addMember, removeMember } from '../../dev/testing/team';

const server = await startTestServer();
afterAll(() => server.close());

const owner = await signUp(server);
let open;
beforeEach(async () => {
  open = await newWorkspace(owner, 'Weddings');
});

const lose = (endpoint, press) => pressAndLoseReply(owner.api, endpoint, press);
const count = async (table) =>
  (await server.pool.query(`select from ${table} where workspace_id = $1`, [open.workspace.id]))
    .rowCount;

test('a folder takes the name last typed, and is not numbered against itself', async () => {
  const seed = await lose(postFolders, (seed) => createFolder(open, null, 'Day 1', seed));
  await open.sync();
  expect((await createFolder(open, null, 'Day 1', seed)).name).toBe('Day 1');
  await createFolder(open, null, 'Day 2', seed);
  expect(await pathsOnServer(open)).toEqual(['Day 2']);
});

test('a workspace, a gallery and a template take the name last typed', async () => {
  let seed = await lose(postWorkspace, (seed) => createWorkspace(owner, 'Shop', seed));
  await createWorkspace(owner, 'Shops', seed);
  const names = (await loadWorkspaces(owner)).map(({ name }) => name);
  expect(names.filter((name) => name.startsWith('Shop'))).toEqual(['Shops']);

  seed = await lose(postGallery, (seed) => createGallery(open, { title: 'Proof' }, [], { seed }));
  await createGallery(open, { title: 'Proofs' }, [], { seed });
  expect(await rowsOf(open, 'galleries')).toMatchObject([{ title: 'Proofs' }]);

  const layout = await layoutOf(owner, await requestOf(open, await requestSignatures(open)));
  const keep = (name, seed) => saveTemplate(owner, open.workspace, layout, name, seed);
  await keep(
    'Release',
    await lose(templateApi.createSignatureTemplate, (seed) => keep('Lease', seed)),
  );
  expect(await rowsOf(open, 'templates')).toMatchObject([{ name: 'Release' }]);
});

const mailsTo = (address) => server.mail.received.filter(({ to }) => to === address);

test('an invitation is mailed once, and goes to the address and workspaces last entered', async () => {
  const [mistyped, email] = [newEmail(), newEmail()];
  const access = (role) => ({ [open.workspace.id]: role });
  const seed = await lose(postInvitation, (seed) =>
    inviteTeammate(owner, mistyped, access('editor'), seed),
  );
  await Promise.all([1, 2].map(() => inviteTeammate(owner, email, access('editor'), seed)));
  await inviteTeammate(owner, email, access('viewer'), seed);
  expect((await loadTeam(owner)).teammates).toMatchObject([{ email, access: access('viewer') }]);
  await server.jobsDone();
  expect(mailsTo(email)).toHaveLength(1);
});

describe('a code', () => {
  const api = apiFor(server);
  const send = (body) => api.call(accounts.startEmailSignIn, { body });
  const verify = (body) =>
    api.call(accounts.verifyEmailSignIn, {
      body: { code: server.mail.codeFor(body.email), ...body },
    });

  test('is mailed once for each form, unless mailing it failed or it is getting old', async () => {
    const body = { email: newEmail(), formId: randomUUID() };
    vi.spyOn(server.mail, 'send').mockRejectedValueOnce(new Error('SMTP is down'));
    await expect(send(body)).rejects.toMatchObject({ code: 'mail_failed' });
    await Promise.all([send(body), send(body)]);
    for (let press = 0; press < 12; press++) await send(body);
    expect(mailsTo(body.email)).toHaveLength(1);
    server.clock.advance(6 * 60_000);
    await send(body);
    await send({ ...body, formId: randomUUID() });
    expect(mailsTo(body.email)).toHaveLength(3);
  });

  test('can be given again only by the form that used it, and makes one session', async () => {
    const body = { email: newEmail(), formId: randomUUID() };
    await send({ email: body.email });
    const [first, second] = [await verify(body), await verify(body)];
    await expect(apiFor(server, first.token).call(accounts.getProfile)).rejects.toMatchObject({
      status: 401,
    });
    for (const formId of [undefined, randomUUID()]) {
      await expect(verify({ ...body, formId })).rejects.toMatchObject({ code: 'code_expired' });
    }
    await apiFor(server, second.token).call(accounts.signOut);
    await expect(verify(body)).rejects.toMatchObject({ code: 'code_expired' });
  });
});

describe('a link', () => {
  async function publisher() {
    const [photo] = await addFiles(open, ['a.jpg']);
    const { id } = await draftGallery(open, { title: 'Proofs', itemIds: [photo.id] });
    return (seed, settings) => publishWithLink(open, id, { ...OPEN_TO_ANYONE, ...settings }, seed);
  }

  test.each([sharing.createShare, sharing.fillShare, sharing.createLink, putGalleryPublished])(
    'has the passcode and recipients added after $method $path',
    async (endpoint) => {
      const publish = await publisher();
      const [passcode, email] = ['tulip', newEmail()];
      const { url } = await publish(await lose(endpoint, publish), {
        passcode,
        recipients: [email],
      });

      expect([await count('shares'), await count('share_links')]).toEqual([1, 1]);
      await expect(visit(server, url)).rejects.toMatchObject({ code: 'passcode_needed' });
      await expect(visit(server, url, { passcode })).rejects.toMatchObject({
        code: 'email_needed',
      });
      expect(await namesSeen(await visit(server, url, { passcode, email }))).toEqual(['a.jpg']);
    },
  );

  test('loses the gates and limits that were taken off', async () => {
    const publish = await publisher();
    const first = { passcode: 'tulip', recipients: [newEmail()], rights: { hearts: false } };
    const { url } = await publish(await lose(sharing.createLink, (seed) => publish(seed, first)));
    expect((await visit(server, url)).rights.hearts).toBe(true);
  });

  test('works although the first was revoked meanwhile', async () => {
    const publish = await publisher();
    const seed = await lose(sharing.createLink, publish);
    const [{ id }] = await rowsOf(open, 'links');
    await owner.api.call(sharing.revokeLink, { params: { id } });
    expect(await namesSeen(await visit(server, (await publish(seed)).url))).toEqual(['a.jpg']);
  });

  test.each([sharing.createShare, sharing.createLink])(
    'works although the workspace’s key changed after $path',
    async (endpoint) => {
      const [publish, member] = [await publisher(), await signUp(server)];
      await addMember(owner, member, { [open.workspace.id]: 'editor' });
      const seed = await lose(endpoint, publish);
      await removeMember(owner, member);
      expect(await namesSeen(await visit(server, (await publish(seed)).url))).toEqual(['a.jpg']);
      expect(await count('share_links')).toBe(1);
    },
  );

  test('is replaced once', async () => {
    const [photo] = await addFiles(open, ['a.jpg']);
    const { linkId } = await shareItems(open, [photo.id]);
    const replace = (seed) => renewLink(open, linkId, photo.id, seed);
    const { url } = await replace(await lose(sharing.replaceLink, replace));
    expect(await namesSeen(await visit(server, url))).toEqual(['a.jpg']);
    expect(await count('share_links')).toBe(2);
  });
});

test.each([sharing.replaceLink, putRequestLink])(
  'the owner is given a removed member’s replaced links although the reply to $path was lost',
  async (endpoint) => {
    const [member, vault] = [await signUp(server), memoryVault(owner)];
    await addMember(owner, member, { [open.workspace.id]: 'editor' });
    const theirs = await openWorkspace(member, open.workspace.id);
    await shareItems(theirs, [(await addFiles(theirs, ['a.jpg']))[0].id]);
    await requestFiles(theirs, 'Logos');
    await removeMember(owner, member);

    const finish = () => finishRemovals(owner, vault, (id) => openWorkspace(owner, id));
    await lose(endpoint, finish);
    await finish();
    const links = await linksToResend(vault);
    expect(links.map(({ title }) => title).sort()).toEqual(['Logos', 'a.jpg']);
    for (const { url } of links) await visit(server, url);
    expect(await count('share_links')).toBe(4);
  },
);

describe('a file request', () => {
  const ask = (seed, draft) =>
    createRequest(open, { title: 'Logo', folderId: OWN_FOLDER, expiresAt: null, ...draft }, seed);

  test('and its own folder take what was last entered', async () => {
    const edited = { title: 'Logos', expiresAt: server.clock.now() + 86_400_000 };
    const { url } = await ask(await lose(postRequest, ask), edited);
    expect(await rowsOf(open, 'requests')).toMatchObject([edited]);
    expect(await pathsOnServer(open)).toEqual(['Logos']);
    expect(await count('share_links')).toBe(1);
    expect(await openInvitation(await visit(server, url))).toMatchObject(edited);
  });

  test('leaves no folder behind when another destination is chosen', async () => {
    await ask(await lose(postRequest, ask), { folderId: null });
    expect(await rowsOf(open, 'requests')).toMatchObject([{ folderId: null }]);
    expect(await count('folders')).toBe(0);
  });

  test('that has received a file is never replaced', async () => {
    const seed = await lose(postRequest, ask);
    const [{ id, linkId }] = await rowsOf(open, 'requests');
    const client = await openDrop(
      server,
      await fetchLinkUrl(owner, open.workspace, linkId, id),
      'Ana',
    );
    await client.send([{ name: 'logo.svg', bytes: new Uint8Array(10) }]);
    expect((await ask(seed, { title: 'Fonts' })).id).not.toBe(id);
    const requests = await rowsOf(open, 'requests');
    expect(requests.find((one) => one.id === id)).toMatchObject({
      title: 'Logo',
      receivedCount: 1,
    });
    expect((await pathsOnServer(open)).sort()).toEqual(['Fonts', 'Logo']);
  });
});

describe('a signature request', async () => {
  const [first, second] = [await drawAgreement('First'), await drawAgreement('Second')];
  const address = newEmail();

  async function send(
    seed,
    { bytes = first, email = address, title = 'Release', from = open } = {},
  ) {
    const { account, workspace } = from;
    const picked = { name: 'a.pdf', bytes, sizeBytes: bytes.length, pageCount: 1, hasSeal: false };
    const document = await storeDocument(account, workspace, picked, seed);
    const draft = { title, document, signers: [{ email }], countersign: false, fields: [] };
    return { ...(await sendRequest(account, workspace, draft, letter, seed)), emails: [email] };
  }

  test.each([createFile, completeFile, signatures.createSignatureRequest])(
    'has one stored PDF and a link that works after $path',
    async (endpoint) => {
      const sent = await send(await lose(endpoint, send));
      expect([await count('signature_requests'), await count('files')]).toEqual([1, 1]);
      await openAsSigner(server, sent);
    },
  );

  test('takes the document, title and signer last entered', async () => {
    const edited = { bytes: second, email: newEmail(), title: 'Contract' };
    const sent = await send(await lose(signatures.createSignatureRequest, send), edited);
    expect(await rowsOf(open, 'signatures')).toMatchObject([
      { title: 'Contract', emails: sent.emails },
    ]);
    expect([await count('files'), await count('share_links')]).toEqual([1, 1]);
    expect(await (await openAsSigner(server, sent)).original).toEqual(second);
  });

  test('is never changed once a signer has been given it', async () => {
    const seed = await lose(signatures.createSignatureRequest, send);
    const [{ id }] = await rowsOf(open, 'signatures');
    await owner.api.call(signatures.recordHandOver, { params: { id, seat: 0 } });
    expect((await send(seed)).id).toBe(id);
    expect((await send(seed, { title: 'Contract' })).id).not.toBe(id);
    expect((await requestOf(open, { id })).title).toBe('Release');
  });

  test('cannot be replaced by a teammate or another studio that names its id', async () => {
    const [editor, stranger] = [await signUp(server), await signUp(server)];
    await addMember(owner, editor, { [open.workspace.id]: 'editor' });
    const seed = await lose(signatures.createSignatureRequest, send);
    for (const from of [
      await openWorkspace(editor, open.workspace.id),
      await newWorkspace(stranger, 'Theirs'),
    ]) {
      await send(seed, { from, title: 'Forged', bytes: await drawAgreement(from.account.email) });
    }
    expect(await rowsOf(open, 'signatures')).toMatchObject([{ title: 'Release' }]);
  });
});
