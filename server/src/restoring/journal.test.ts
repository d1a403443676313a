import { getProfile, listDevices, signOutDevice } from '@glassine/core/api/contracts/accounts';
import { putHidden } from '@glassine/core/api/contracts/audiences';
import { deleteGallery, putGalleryPublished } from '@glassine/core/api/contracts/galleries';
import { closeRequest } from '@glassine/core/api/contracts/requests';
import * as api from '@glassine/core/api/contracts/restoring';
import { changeLink, revokeLink } from '@glassine/core/api/contracts/sharing';
import { cancelSignatureRequest } from '@glassine/core/api/contracts/signatures';
import { DAY, systemClock } from '@glassine/core/clock';
import { moveToSection } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { createFolder } from '@glassine/core/library/createFolder';
import { keepJournal } from '@glassine/core/restoring/journal';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { changeRole } from '@glassine/core/team/manageTeam';
import { loadTeam } from '@glassine/core/team/team';
import { openGuestLink } from '@glassine/core/visitors/guestLink';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { anotherDevice, memoryVault } from '../../../dev/testing/accounts';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { hideAs, linkFor, publishWedding } from '../../../dev/testing/audiences';
import { openWorkspace } from '../../../dev/testing/library';
import { requestFiles } from '../../../dev/testing/requests';
import { backUp, deviceOf, newMember, outcome } from '../../../dev/testing/restoring';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, visit } from '../../../dev/testing/sharing';
import { namesSeen } from '../../../dev/testing/sharingStudio';
import { requestOf, requestSignatures } from '../../../dev/testing/signatures';
import { addMember, removeMember, replaceLinks, teammateOf } from '../../../dev/testing/team';

const server = await startTestServer();
afterAll(() => server.close());

const opening = (url, gates?) => outcome(visit(server, url, gates));
const change = ({ api }, id, body) => api.call(changeLink, { params: { id }, body });
const linkRow = async (open, id) => (await open.rows.fetch('links')).find((link) => link.id === id);

test('what was revoked, deleted, unpublished, closed or cancelled after the backup stays so', async () => {
  const { open, owner, url, linkId, gallery, photos } = await publishShoot(server);
  const sibling = await linkFor(open, gallery.id, 'client');
  const deleted = await publishGallery(open, { title: 'Deleted', itemIds: photos });
  const unpublished = await publishGallery(open, { title: 'Unpublished', itemIds: photos });
  const request = await requestFiles(open, 'Logos');
  const contract = await requestSignatures(open);
  const stolen = await anotherDevice(server, owner);
  const restore = await backUp(server);

  const { call } = owner.api;
  await call(revokeLink, { params: { id: linkId } });
  await call(deleteGallery, { params: deleted.gallery });
  await call(putGalleryPublished, { params: unpublished.gallery, body: { published: false } });
  await call(closeRequest, { params: request });
  await call(cancelSignatureRequest, { params: contract });
  const { devices } = await call(listDevices, { query: {} });
  await call(signOutDevice, { params: devices.find(({ current }) => !current) });
  const phone = deviceOf(owner);
  await phone.sync();

  // The second time, the server has lost the replay too.
  for (let times = 0; times < 2; times++) {
    await restore();
    expect(await outcome(stolen.api.call(getProfile))).toBe('works');
    await phone.resume();
    expect(
      await Promise.all(
        [url, deleted.url, unpublished.url, sibling.url].map((one) => opening(one)),
      ),
    ).toEqual(['link_revoked', 'link_revoked', 'link_unpublished', 'works']);
    expect(await open.rows.fetch('requests')).toMatchObject([{ status: 'expired' }]);
    expect((await requestOf(open, contract)).status).toBe('cancelled');
    expect(await outcome(stolen.api.call(getProfile))).toBe('revoked');
  }
});

test('photos that the studio or a client hid stay hidden, unless they were shown again', async () => {
  const { open, id, client, guests } = await publishWedding(server);
  const restore = await backUp(server);
  const bride = await visit(server, client.url);
  const idOf = (name) => bride.listing.items.find((item) => item.name === name).photoId;
  await hideAs(bride, idOf('kiss.jpg'));
  await hideAs(bride, idOf('dance.jpg'));
  const phone = deviceOf(open.account);
  await phone.sync();
  await hideAs(bride, idOf('dance.jpg'), false);
  await open.account.api.call(putHidden, {
    params: { id },
    body: { ids: [idOf('rings.jpg')], hidden: true },
  });
  await phone.sync();

  await restore();
  await phone.resume();
  expect(await namesSeen(await visit(server, guests.url))).toEqual(['dance.jpg']);
});

test('an open device is asked to copy a hide at once', async () => {
  const { open, id, photos } = await publishWedding(server);
  const { account } = open;
  const vault = memoryVault(account);
  const hub = new WorkspaceHub({ account, clock: systemClock, vault }, 'Own');
  const ask = vi.fn();
  keepJournal({ account, vault, hub }).watch(ask);
  onTestFinished(hub.connect());
  await expect.poll(() => ask).toHaveBeenCalled();
  ask.mockClear();
  await account.api.call(putHidden, {
    params: { id },
    body: { ids: [photos.kiss.id], hidden: true },
  });
  await expect.poll(() => ask).toHaveBeenCalled();
});

test('photos that were moved into a hidden section stay hidden, unless it was shown again', async () => {
  const { open, id, client, photos, sectionIds } = await publishWedding(server);
  const guests = await linkFor(open, id, 'guests');
  const bride = await visit(server, client.url);
  await hideAs(bride, sectionIds[0]);
  const restore = await backUp(server);
  async function move(photo, name) {
    await rearrangeGallery(open, id, (now, library) =>
      moveToSection(now, library, [photo.id], name),
    );
    return (await visit(server, client.url)).gallery.sections.find((one) => one.name === name).id;
  }
  await move(photos.kiss, 'Boudoir');
  await hideAs(bride, await move(photos.rings, 'Private'));
  const undecided = await move(photos.dance, 'Undecided');
  await hideAs(bride, undecided);
  const phone = deviceOf(open.account);
  await phone.sync();
  await hideAs(bride, undecided, false);
  await phone.sync();

  await restore();
  await phone.resume();
  expect(await namesSeen(await visit(server, guests.url))).toEqual(['dance.jpg']);
});

test('a client who could no longer pass on the guests’ link still cannot', async () => {
  const { open, id, client, guests } = await publishWedding(server);
  await attachGuestLink(open, id, client.linkId, guests.linkId);
  const restore = await backUp(server);
  await attachGuestLink(open, id, client.linkId, null);
  const phone = deviceOf(open.account);
  await phone.sync();
  await restore();
  await phone.resume();
  expect(await openGuestLink(await visit(server, client.url))).toBeNull();
});

test('tightened settings come back from a paused editor’s device, and loosened ones do not', async () => {
  const { open, owner, url, linkId, gallery } = await publishShoot(server);
  const paid = await linkFor(open, gallery.id, 'proofs', { passcode: 'before' });
  const editor = await newMember(server, open);
  const restore = await backUp(server);
  const gates = { recipients: ['ana@example.com'], expiresAt: server.clock.now() + DAY };
  await change(owner, linkId, { ...gates, rights: RIGHTS_OF.proofs, passcode: 'larch' });
  await change(owner, paid.linkId, { rights: RIGHTS_OF.client, passcode: null });
  const laptop = deviceOf(editor);
  await laptop.sync();

  await restore();
  await laptop.sync();
  expect(await linkRow(open, linkId)).toMatchObject({
    ...gates,
    rights: RIGHTS_OF.proofs,
    isPaused: true,
  });
  expect(await linkRow(open, paid.linkId)).toMatchObject({
    rights: RIGHTS_OF.proofs,
    hasPasscode: true,
  });
  await deviceOf(owner).resume();
  expect(await opening(url)).toBe('passcode_needed');
  expect(await opening(url, { passcode: 'larch', email: 'ana@example.com' })).toBe('works');
});

test('an entry is replayed once, and never over a later choice', async () => {
  const { open, owner, linkId, gallery } = await publishShoot(server);
  const { linkId: earlierId } = await linkFor(open, gallery.id, 'client');
  const [phone, laptop, tablet] = [owner, owner, owner].map(deviceOf);
  await change(owner, earlierId, { rights: RIGHTS_OF.proofs });
  await tablet.sync();
  await change(owner, earlierId, { rights: RIGHTS_OF.client });
  const restore = await backUp(server);
  await change(owner, linkId, { rights: RIGHTS_OF.proofs });
  await Promise.all([phone.sync(), laptop.sync()]);

  await restore();
  await phone.resume();
  expect((await linkRow(open, linkId)).rights).toEqual(RIGHTS_OF.proofs);
  await change(owner, linkId, { rights: RIGHTS_OF.client });
  for (const device of [phone, laptop, tablet]) await device.sync();
  for (const id of [linkId, earlierId])
    expect((await linkRow(open, id)).rights).toEqual(RIGHTS_OF.client);
});

test('removals hold on the very membership that ended, under a key that no device has had', async () => {
  const { open, owner } = await publishShoot(server);
  const { id } = open.workspace;
  const [removed, takenOut, lowered, rejoined] = [
    await newMember(server, open),
    await newMember(server, open),
    await newMember(server, open),
    await newMember(server, open),
  ];
  const [phone, tablet] = [owner, owner].map(deviceOf);
  await removeMember(owner, rejoined);
  await tablet.sync();
  await addMember(owner, rejoined, { [id]: 'editor' });
  const restore = await backUp(server);

  await removeMember(owner, removed);
  await changeRole(owner, (await teammateOf(owner, takenOut)).person, id, null);
  await changeRole(owner, (await teammateOf(owner, lowered)).person, id, 'viewer');
  const hub = new WorkspaceHub({ account: owner, clock: systemClock, vault: phone.vault }, 'Own');
  await hub.refresh();
  await Promise.all([hub.open(id).sync(), hub.syncRows(), phone.sync()]);
  const lostVersion = hub.workspaces[0].keyring.keyVersion;

  await restore();
  // The resync comes first here, and must leave the journal alone.
  await Promise.all([hub.open(id).sync(), hub.syncRows()]);
  await phone.resume();
  await tablet.sync();
  await replaceLinks(owner);

  const roleOf = async (member) =>
    (await loadWorkspaces(member)).find((one) => one.id === id)?.role;
  const roles = await Promise.all([removed, takenOut, lowered, rejoined].map(roleOf));
  expect(roles).toEqual([undefined, undefined, 'viewer', 'editor']);
  expect((await loadTeam(owner)).teammates.map(({ email, access }) => [email, access[id]])).toEqual(
    [
      [takenOut.email, undefined],
      [lowered.email, 'viewer'],
      [rejoined.email, 'editor'],
    ],
  );
  await hub.refresh();
  expect(hub.workspaces[0].keyring.keyVersion).toBeGreaterThan(lostVersion);
  const folder = await createFolder(hub.open(id), null, 'After');
  expect((await openWorkspace(rejoined, id)).library.get(folder.id).name).toBe('After');
});

test('an entry does nothing in another account’s hands, and a viewer is given none', async () => {
  const { open, owner, url, linkId } = await publishShoot(server);
  const viewer = await newMember(server, open, 'viewer');
  const restore = await backUp(server);
  await owner.api.call(revokeLink, { params: { id: linkId } });
  const read = async ({ api: { call } }) =>
    (await call(api.readJournal, { query: { since: 0 } })).entries.map(({ sealed }) => sealed);
  const entries = await read(owner);
  expect(await read(viewer)).toEqual([]);

  await restore();
  await viewer.api.call(api.replayJournal, { body: { entries: [...entries, 'made.up'] } });
  expect(await opening(url)).toBe('link_paused');
  await owner.api.call(api.replayJournal, { body: { entries } });
  expect(await opening(url)).toBe('link_revoked');
});
