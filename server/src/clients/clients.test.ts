import { patchClients } from '@glassine/core/api/contracts/clients';
import { attachSignatureRequest } from '@glassine/core/api/contracts/signatures';
import { getRowChanges } from '@glassine/core/api/contracts/sync';
import { deleteWorkspace } from '@glassine/core/api/contracts/workspaces';
import {
  archiveClient,
  deleteClient,
  restoreClient,
  setGalleriesArchived,
  setGalleriesPublished,
} from '@glassine/core/clients/archive';
import { indexClients, studioIn } from '@glassine/core/clients/belongings';
import { createClient, editClient, fileUnder, refile } from '@glassine/core/clients/editClients';
import { broughtByGallery } from '@glassine/core/clients/galleryClient';
import { galleryState } from '@glassine/core/clients/listing';
import { mergeClients } from '@glassine/core/clients/mergeClients';
import { suggestionsFor } from '@glassine/core/clients/suggestions';
import { createFolder } from '@glassine/core/library/createFolder';
import { loadTeam } from '@glassine/core/team/team';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import { afterAll, expect, test } from 'vitest';
import { SEALED } from '../../../dev/testing/access/row';
import { signUp } from '../../../dev/testing/accounts';
import { newWorkspace, openWorkspace, pathsOnServer } from '../../../dev/testing/library';
import { pressAndLoseReply } from '../../../dev/testing/lostReplies';
import { requestFiles } from '../../../dev/testing/requests';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer } from '../../../dev/testing/server';
import { draftGallery, publishGallery, shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio } from '../../../dev/testing/sharingStudio';
import { requestSignatures } from '../../../dev/testing/signatures';
import { addMember, removeMember } from '../../../dev/testing/team';

const server = await startTestServer();
afterAll(() => server.close());

const ANA = { name: 'Ana', email: 'ana@example.com', phone: '' };

async function studioWithShoot() {
  const open = await newStudio(server);
  const folder = await createFolder(open, null, 'June');
  const [photo] = await addFiles(open, ['a.jpg'], folder.id);
  const published = await publishGallery(open, { title: 'The day', itemIds: [folder.id] });
  return { open, folder, photo, ...published };
}

async function joined(open, role) {
  const member = await signUp(server);
  await addMember(open.account, member, { [open.workspace.id]: role });
  return openWorkspace(member, open.workspace.id);
}

async function idsOf(open, clientId) {
  await Promise.all([open.sync(), open.rows.sync()]);
  const theirs = indexClients(studioIn(open)).belongingsOf(clientId);
  return new Set(Object.values(theirs).flatMap((rows) => rows.map(({ id }) => id)));
}

test('links, requests and releases follow a client’s folder and gallery, as far as each member may see', async () => {
  const { open, folder, photo, gallery, linkId } = await studioWithShoot();
  const fileLink = await shareItems(open, [photo.id]);
  const request = await requestFiles(open, 'References', { folderId: folder.id });
  await requestFiles(open, 'Someone else’s');
  const contract = await requestSignatures(open);
  await open.account.api.call(attachSignatureRequest, {
    params: { id: contract.id },
    body: { attachedTo: gallery.id },
  });
  const id = await createClient(
    open,
    { name: 'Ana' },
    (await broughtByGallery(open, gallery.id)).ids,
  );

  const shared = [folder.id, gallery.id, linkId, fileLink.linkId, request.id];
  expect(await idsOf(open, id)).toEqual(new Set([...shared, contract.id]));
  expect(await idsOf(await joined(open, 'editor'), id)).toEqual(new Set(shared));
  const { api } = (await joined(open, 'viewer')).account;
  const feed = await api.call(getRowChanges, { params: { id: open.workspace.id }, query: {} });
  expect(JSON.stringify(feed.rows)).toContain(gallery.id);
  expect(JSON.stringify(feed.rows)).not.toContain(id);
});

test('two editors’ changes both stand, also across a change of key', async () => {
  const { open, gallery } = await studioWithShoot();
  const editor = await joined(open, 'editor');
  const id = await createClient(open, { name: 'Ana', people: [ANA] });
  await Promise.all([
    editClient(open, id, { notes: 'Linen' }),
    fileUnder(editor, id, [gallery.id]),
  ]);
  await removeMember(open.account, editor.account);
  await editClient(open, id, { name: 'Ana & Ben' });

  expect(await open.rows.fetch('clients')).toMatchObject([
    { name: 'Ana & Ben', notes: 'Linen', people: [ANA], filedIds: [gallery.id] },
  ]);
  const stored = await server.pool.query('select key_version from clients where id = $1', [id]);
  expect(stored.rows).toEqual([{ key_version: 2 }]);
});

test('making and merging are done once after a lost reply, and a thing has one client', async () => {
  const { open, gallery, folder } = await studioWithShoot();
  const { api } = open.account;
  const seed = await pressAndLoseReply(api, patchClients, (first) =>
    createClient(open, { name: 'An' }, [gallery.id], first),
  );
  const id = await createClient(open, { name: 'Ana', people: [ANA] }, [gallery.id], seed);
  const people = [{ ...ANA, name: '', phone: '0123' }];
  const twin = await createClient(open, { name: 'A. Silva', notes: 'Linen', people }, [
    gallery.id,
    folder.id,
  ]);
  expect(await idsOf(open, id)).toEqual(new Set());

  await pressAndLoseReply(api, patchClients, () => mergeClients(open, id, twin));
  await mergeClients(open, id, twin);
  expect(await rowsOf(open, 'clients')).toMatchObject([
    {
      name: 'Ana',
      notes: 'Linen',
      people: [{ ...ANA, phone: '0123' }],
      filedIds: [gallery.id, folder.id],
    },
  ]);
});

test('another studio can neither overwrite nor delete a client by its id', async () => {
  const [open, other] = [await newStudio(server), await newStudio(server)];
  const id = await createClient(open, { name: 'Ana' });
  const send = (change) =>
    other.account.api.call(patchClients, {
      params: { id: other.workspace.id },
      body: { keyVersion: 1, saved: [], deleted: [], ...change },
    });
  await expect(send({ saved: [{ id, version: 0, recordEnc: SEALED }] })).rejects.toMatchObject({
    status: 409,
  });
  await send({ deleted: [{ id, version: 0 }] });
  expect(await rowsOf(open, 'clients')).toMatchObject([{ name: 'Ana' }]);
});

test('what went to their address or bears their name is offered, until it is taken or declined', async () => {
  const { open, photo } = await studioWithShoot();
  const itemIds = [photo.id];
  const sent = await publishGallery(open, {
    title: 'Proofs',
    itemIds,
    link: { recipients: [ANA.email] },
  });
  const named = await draftGallery(open, { title: 'ANA and BÉN, the album', itemIds });
  await draftGallery(open, { title: 'Diana & Benedict', itemIds });
  const contract = await requestSignatures(open, { emails: [ANA.email] });
  const id = await createClient(open, { name: 'Ana & Ben', people: [ANA] });
  const offered = (studio = studioIn(open)) =>
    suggestionsFor(studio.clients[0], studio, indexClients(studio));

  expect(offered()).toEqual([sent.gallery.id, named.id, contract.id]);
  await refile(open, id, [sent.gallery.id], [named.id]);
  expect(offered()).toEqual([contract.id]);
});

test('deleting a client deletes only what was named', async () => {
  const { open, folder, gallery, url } = await studioWithShoot();
  const theirs = [gallery.id, folder.id];
  await deleteClient(open, await createClient(open, { name: 'Ana' }, theirs));
  expect(await rowsOf(open, 'clients')).toEqual([]);
  expect(await namesSeen(await visit(server, url))).toEqual(['a.jpg']);

  await deleteClient(open, await createClient(open, { name: 'Ana' }, theirs), {
    galleryIds: [gallery.id],
  });
  expect(await rowsOf(open, 'galleries')).toEqual([]);
  expect(await pathsOnServer(open)).toEqual(['June', 'June/a.jpg']);
});

test('a client takes their galleries into the archive and back, and the links keep working', async () => {
  const { open, photo, gallery, url } = await studioWithShoot();
  const old = await draftGallery(open, { title: 'Engagement', itemIds: [photo.id] });
  const id = await createClient(open, { name: 'Ana' }, [gallery.id, old.id]);
  const states = async () => (await rowsOf(open, 'galleries')).map(galleryState);
  await setGalleriesArchived(open, [old.id], true);

  await archiveClient(open, id);
  expect(await states()).toEqual(['archived', 'archived']);
  expect(await namesSeen(await visit(server, url))).toEqual(['a.jpg']);
  await restoreClient(open, id);
  expect(await states()).toEqual(['archived', 'published']);
});

test('an unpublished gallery is paused and keeps its place, while a draft stays a draft', async () => {
  const { open, photo, gallery } = await studioWithShoot();
  const draft = await draftGallery(open, { title: 'Later', itemIds: [photo.id] });
  const states = async () => (await rowsOf(open, 'galleries')).map(galleryState);
  await setGalleriesPublished(open, [draft.id, gallery.id], false);
  expect(await states()).toEqual(['draft', 'paused']);
  await setGalleriesPublished(open, [gallery.id], true);
  expect(await states()).toEqual(['draft', 'published']);
});

test('a workspace is deleted only once it is empty, for its members too, and never the last', async () => {
  const first = await newStudio(server);
  const owner = first.account;
  const open = await newWorkspace(owner, 'Spare');
  const member = await joined(open, 'editor');
  const remove = ({ workspace: { id } }) => owner.api.call(deleteWorkspace, { params: { id } });
  const folder = await createFolder(open, null, 'June');
  const id = await createClient(open, { name: 'Ana' });

  await expect(remove(open)).rejects.toThrow('still has files or folders and clients.');
  await deleteClient(open, id);
  await trashItems(open, [folder.id]);
  await expect(remove(open)).rejects.toThrow('still has items in Recently Deleted.');
  await purgeItems(open, [folder.id]);
  await remove(open);

  expect(await loadWorkspaces(member.account)).toEqual([]);
  expect((await loadTeam(owner)).teammates.map(({ access }) => access)).toEqual([{}]);
  await expect(remove(first)).rejects.toMatchObject({ code: 'last_workspace' });
});
