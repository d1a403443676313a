// Plays a later release beside this one, which must lose nothing and show the rest.
import { openVault } from '@glassine/core/accounts/vault';
import { listDevices } from '@glassine/core/api/contracts/accounts';
import { listActivity } from '@glassine/core/api/contracts/activity';
import { getChanges } from '@glassine/core/api/contracts/library';
import { readPreferences } from '@glassine/core/api/contracts/notifications';
import { axiosTransport } from '@glassine/core/api/transport/axiosTransport';
import { saveBrand } from '@glassine/core/brand/brand';
import { ownBrandKey } from '@glassine/core/brand/brandKey';
import { systemClock } from '@glassine/core/clock';
import { NewerFormatError } from '@glassine/core/crypto/DecryptionError';
import { newId } from '@glassine/core/crypto/random';
import { sealedJson, wrappedKeyWith } from '@glassine/core/crypto/sealed';
import { workspaceKey } from '@glassine/core/crypto/workspaceKeys';
import { renameSection } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery, restyleGallery } from '@glassine/core/galleries/editGallery';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { keyedSections } from '@glassine/core/galleries/sections';
import { createFolder } from '@glassine/core/library/createFolder';
import { createIndexCache } from '@glassine/core/library/indexCache';
import { moveItems } from '@glassine/core/library/moveItems';
import { renameItem } from '@glassine/core/library/renameItem';
import { SyncedWorkspace } from '@glassine/core/library/syncedWorkspace';
import { trashItems } from '@glassine/core/trash/trashItems';
import { renewRequestLink } from '@glassine/core/requests/fileRequest';
import { SyncedRows } from '@glassine/core/sync/syncedRows';
import { loadTeam } from '@glassine/core/team/team';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { afterAll, describe, expect, test } from 'vitest';
import { memoryStore } from '../standIns/memoryDevice';
import { signUp } from '../testing/accounts';
import { arriveAs } from '../testing/activity';
import { publishShoot } from '../testing/activityShoot';
import { newWorkspace, openWorkspace } from '../testing/library';
import { primitives } from '../testing/primitives';
import { requestFiles } from '../testing/requests';
import { rowsOf } from '../testing/rows';
import { startTestServer } from '../testing/server';
import { draftGallery, visit } from '../testing/sharing';
import { newStudio } from '../testing/sharingStudio';
import { addMember, removeMember } from '../testing/team';

const server = await startTestServer();
afterAll(() => server.close());

const json = (name, upgrades = []) => sealedJson(name, { parse: (value) => value }, upgrades);
const keyWithFacts = (name) => wrappedKeyWith(name, { parse: ({ key, ...facts }) => facts });

/** One sealed column of one row, as a release that knows every field reads and writes it. */
function stored(place, format, key, id, boundTo = id) {
  const [table, column, by = 'id'] = place.split(/\.| by /);
  async function read() {
    const { rows } = await server.pool.query(`select * from ${table} where ${by} = $1`, [id]);
    return format.open(primitives, key, boundTo, rows[0][column].toString('base64'));
  }
  async function write(value) {
    const sealed = Buffer.from(await format.seal(primitives, key, boundTo, value), 'base64');
    await server.pool.query(`update ${table} set ${column} = $2 where ${by} = $1`, [id, sealed]);
  }
  return { read, write, edit: async (change) => write(change(await read())) };
}

/** The account as a later server answers it: `change` is given each object in each reply. */
function onLaterServer(account, change) {
  const revive = (_, one) => (one?.constructor === Object ? { ...one, ...change(one) } : one);
  async function text(request) {
    const { status, body } = await axiosTransport.text(request);
    return { status, body: JSON.stringify(JSON.parse(body, revive)) };
  }
  const api = account.api.with({ transport: { ...axiosTransport, text } });
  return { ...account, api };
}

describe('a new field', () => {
  const later = { later: { stars: 5 } };
  const grown = (value) => ({ ...value, ...later });

  test('outlives a file’s rename and its move', async () => {
    const { open, owner, photos } = await publishShoot(server, 1);
    const { id, key } = open.library.get(photos[0]);
    const studioKey = workspaceKey(open.workspace.keyring);
    const record = stored('files.name_enc', json('item record'), key, id);
    const studio = stored('files.studio_enc', json('studio record'), studioKey, id);
    const place = stored('files.file_key_wrapped', keyWithFacts('item key'), studioKey, id);
    await studio.edit((old) => grown({ ...old, camera: grown({ iso: 100 }) }));
    await record.edit(grown);
    await place.edit(grown);

    const device = await openWorkspace(owner);
    const folder = await createFolder(device, null, 'Keepers');
    await renameItem(device, id, 'Summit.jpg');
    await moveItems(device, [id], folder.id);
    expect(await record.read()).toMatchObject({ name: 'Summit.jpg', ...later });
    expect(await studio.read()).toMatchObject({ ...later, camera: later });
    expect(await place.read()).toMatchObject({ parentId: folder.id, ...later });
  });

  test('outlives a gallery’s edits, and stays under the key that it was given', async () => {
    const { open, gallery, photos } = await publishShoot(server);
    const { id, key } = gallery;
    const studioKey = workspaceKey(open.workspace.keyring);
    const [top] = keyedSections((await loadContents(open, id)).arrangement);
    const details = stored('galleries.title_enc', json('gallery details'), key, id);
    const contents = stored('galleries.contents_enc', json('gallery contents'), studioKey, id);
    const section = stored('gallery_sections.name_enc', json('section details'), top.key, top.id);
    await details.edit((old) => grown({ ...old, focalPoint: grown(old.focalPoint) }));
    await contents.edit((old) => grown({ ...old, sections: [{ ...old.sections[0], price: 90 }] }));
    await section.edit(grown);

    await restyleGallery(open, id, { coverFileId: photos[0], focalPoint: { x: 0, y: 1 } });
    await rearrangeGallery(open, id, (now) => renameSection(now, '', 'Ceremony'));
    expect(await details.read()).toMatchObject({ ...later, focalPoint: { y: 1, ...later } });
    expect(await contents.read()).toMatchObject({ ...later, sections: [{ price: 90 }] });
    expect(await section.read()).toEqual({ name: 'Ceremony', ...later });
  });

  test('outlives a new brand name and a request’s new link', async () => {
    const open = await newStudio(server);
    const { account } = open;
    const [key, studioKey] = [ownBrandKey(account), workspaceKey(open.workspace.keyring)];
    await saveBrand(account, { name: 'Old', logo: null });
    const { id } = await requestFiles(open, 'Logos');
    const brand = stored('brands.name_enc by user_id', json('brand record'), key, account.userId);
    const secrets = stored('file_requests.secrets_enc', json('request secrets'), studioKey, id);
    await Promise.all([brand.edit(grown), secrets.edit(grown)]);

    await saveBrand(account, { name: 'New', logo: null });
    const withdraw = 'update share_links set revoked_at = now() where workspace_id = $1';
    await server.pool.query(withdraw, [open.workspace.id]);
    await renewRequestLink(open, (await rowsOf(open, 'requests'))[0]);
    expect(await brand.read()).toEqual({ name: 'New', ...later });
    const seeds = [expect.any(String), expect.any(String)];
    expect(await secrets.read()).toEqual({ folderId: null, seeds, ...later });
  });
});

describe('a new value', () => {
  test('of a theme sets that gallery aside, where it cannot be overwritten', async () => {
    const { open, owner, gallery, photos } = await publishShoot(server);
    await draftGallery(open, { title: 'Readable', itemIds: photos });
    const account = onLaterServer(owner, ({ id }) => id === gallery.id && { theme: 99 });

    const rows = new SyncedRows({ account, clock: systemClock }, open.workspace);
    await rows.sync();
    expect(rows.list('galleries').all).toMatchObject([
      { title: 'Readable' },
      { id: gallery.id, unreadable: 'newer' },
    ]);
    const editing = restyleGallery({ account, workspace: open.workspace }, gallery.id, {});
    await expect(editing).rejects.toThrow(NewerFormatError);
  });

  test('of an activity’s kind sets that entry aside, on the device and in older pages', async () => {
    const { open, owner, url, photos } = await publishShoot(server);
    const guest = await arriveAs(server, url, 'Mia');
    await guest.heart(photos[0]);
    await guest.comment(photos[0], 'This one');
    const account = onLaterServer(owner, ({ kind }) => kind === 'heart' && { kind: 'printOrder' });
    const kindsOf = (entries) => entries.map((one) => one.unreadable ?? one.kind).sort();

    const rows = new SyncedRows({ account, clock: systemClock }, open.workspace);
    await rows.sync();
    expect(kindsOf(rows.list('entries').all)).toEqual(['comment', 'newer']);
    const { entries } = await account.api.call(listActivity, { query: {} });
    expect(kindsOf(entries)).toEqual(['comment', 'newer']);
  });

  test('of a device’s kind or a topic fails neither list', async () => {
    const account = onLaterServer(await signUp(server), (row) =>
      'lastSeenAt' in row ? { kind: 'watch' } : { mutedTopics: ['orders'] },
    );
    expect((await account.api.call(listDevices, { query: {} })).devices).toHaveLength(1);
    expect((await account.api.call(readPreferences)).mutedTopics).toEqual(['orders']);
  });

  test('of a role wipes no workspace that the device holds', async () => {
    const { account: owner } = await newStudio(server);
    const held = await newWorkspace(owner, 'Held');
    const laterIds = [];
    const account = onLaterServer(owner, ({ id }) => laterIds.includes(id) && { role: 'agent' });
    const vault = openVault(account, memoryStore());
    const hub = new WorkspaceHub({ account, vault, clock: systemClock }, 'My studio');
    await hub.refresh();

    laterIds.push(held.workspace.id, (await newWorkspace(owner, 'New')).workspace.id);
    await hub.refresh();
    expect(hub.workspaces.map(({ name }) => name)).toEqual(['My studio', 'Held']);
    expect(hub.newerCount).toBe(1);
  });

  test('of a teammate’s role is kept, with their keys, when another is removed', async () => {
    const { account: owner, workspace } = await newStudio(server);
    const { id } = workspace;
    const [agent, leaver] = [await signUp(server), await signUp(server)];
    for (const member of [agent, leaver]) await addMember(owner, member, { [id]: 'viewer' });
    const place = 'rosters.sealed_roster by workspace_id';
    const rosterAt = (version) =>
      stored(place, json('roster'), owner.keys.personalKey, id, `${id}/${version}`);
    const promoted = { role: 'agent', until: 2030 };
    await rosterAt(2).edit(({ members: [first, second], ...rest }) => ({
      ...rest,
      locked: true,
      members: [{ ...first, ...promoted }, second],
    }));
    expect(await loadTeam(owner)).toMatchObject({
      teammates: [{ email: leaver.email }],
      needNewerApp: [{ email: agent.email }],
    });

    // This server would refuse the role that a later one takes.
    const bearable = (input = {}) =>
      JSON.parse(JSON.stringify(input).replace('"agent"', '"viewer"'));
    const call = (endpoint, input) => owner.api.call(endpoint, bearable(input));
    await removeMember({ ...owner, api: { ...owner.api, call } }, leaver);
    expect(await rosterAt(3).read()).toMatchObject({ locked: true, members: [promoted] });
    expect(await loadWorkspaces(agent)).toMatchObject([{ keyring: { keyVersion: 2 } }]);
  });
});

describe('a new format version', () => {
  test('sets that file aside for the studio and keeps its place for the client', async () => {
    const { open, owner, url, photos, gallery } = await publishShoot(server);
    const { id, key } = open.library.get(photos[1]);
    await restyleGallery(open, gallery.id, { coverFileId: id });
    const record = stored('files.name_enc', json('item record', [(old) => old]), key, id);
    await record.write({ names: ['Two'] });

    const device = await openWorkspace(owner);
    expect([device.library.newerIn(null), device.library.unreadable]).toEqual([[id], 0]);
    expect(device.library.children(null)).toHaveLength(2);
    await rearrangeGallery(device, gallery.id, (now) => renameSection(now, '', 'Ceremony'));
    expect((await visit(server, url)).listing.items).toMatchObject([
      { name: 'DSC_1.jpg' },
      { id, needsNewerPage: true },
      { name: 'DSC_3.jpg' },
    ]);
    expect(await record.read()).toEqual({ names: ['Two'] });
  });

  test('shows in its own folder, in the root if that cannot be read, and nowhere once deleted', async () => {
    const { open, owner, photos } = await publishShoot(server);
    const folder = await createFolder(open, null, 'Ceremony');
    await moveItems(open, photos, folder.id);
    await trashItems(open, [photos[2]]);
    for (const [at, column] of ['name_enc', 'file_key_wrapped', 'name_enc'].entries()) {
      const raiseVersion = `update files set ${column} = set_byte(${column}, 0, 9) where id = $1`;
      await server.pool.query(raiseVersion, [photos[at]]);
    }

    const { library } = await openWorkspace(owner);
    expect([folder.id, null].map(library.newerIn)).toEqual([[photos[0]], [photos[1]]]);
  });

  test('is read by an updated app, though the row has not changed since', async () => {
    const { open, owner: account, photos } = await publishShoot(server, 1);
    const { id } = open.workspace;
    const device = { account, vault: openVault(account, memoryStore()), clock: systemClock };
    const { cursor, changeNumber } = await account.api.call(getChanges, { params: { id } });
    const newer = [{ id: photos[0], parentId: null }];
    const position = { cursor, changeNumber, unreadableIds: [], newer, readBy: '1.9.0' };
    await createIndexCache(device.vault, id, () => newId(primitives)).save(new Map(), position);

    const updated = new SyncedWorkspace(device, open.workspace);
    const library = await updated.sync().finally(() => updated.close());
    expect([library.newerIn(null), library.children(null).length]).toEqual([[], 1]);
  });
});
