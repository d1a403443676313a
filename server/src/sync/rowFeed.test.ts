import { randomUUID } from 'node:crypto';
import { openVault } from '@glassine/core/accounts/vault';
import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { deleteGallery } from '@glassine/core/api/contracts/galleries';
import { allPages } from '@glassine/core/api/contracts/paging';
import { listLinks, revokeLink } from '@glassine/core/api/contracts/sharing';
import {
  cancelSignatureRequest,
  deleteSignatureRequest,
} from '@glassine/core/api/contracts/signatures';
import { getRowChanges } from '@glassine/core/api/contracts/sync';
import { createClient } from '@glassine/core/clients/editClients';
import { sendDismissals } from '@glassine/core/clients/needs';
import { nameVisitor, reportDownload } from '@glassine/core/api/contracts/visitors';
import { offline } from '@glassine/core/api/errors';
import { DAY, systemClock } from '@glassine/core/clock';
import { restyleGallery } from '@glassine/core/galleries/editGallery';
import { layoutOf, saveTemplate } from '@glassine/core/signatures/templates';
import { ROW_KINDS } from '@glassine/core/sync/rowKinds';
import { SyncedRows } from '@glassine/core/sync/syncedRows';
import { changeRole } from '@glassine/core/team/manageTeam';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import * as z from 'zod';
import { memoryStore } from '../../../dev/standIns/memoryDevice';
import { signUp } from '../../../dev/testing/accounts';
import { arriveAs } from '../../../dev/testing/activity';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { openWorkspace } from '../../../dev/testing/library';
import { requestFiles } from '../../../dev/testing/requests';
import { afterRestore } from '../../../dev/testing/restoring';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { draftGallery } from '../../../dev/testing/sharing';
import { requestOf, requestSignatures } from '../../../dev/testing/signatures';
import { addMember, removeMember, teammateOf } from '../../../dev/testing/team';
import { galleries } from '../db/schema/galleries';
import { lockWorkspace } from '../workspaces/workspaceLock';
import { announce, forgetRowChanges } from './changeLog';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** A device that notes each page of the feed, after `alter` has had its way with it. */
function deviceOf({ account, workspace }, { vault, alter = (page) => page } = {}) {
  const pages = [];
  async function call(endpoint, input) {
    const reply = await account.api.call(endpoint, input);
    return endpoint === getRowChanges ? pages[pages.push(alter(reply)) - 1] : reply;
  }
  const device = {
    account: { ...account, api: { ...account.api, call } },
    clock: systemClock,
    vault,
  };
  return Object.assign(new SyncedRows(device, workspace), { pages });
}

async function restartOffline(open, vault) {
  const device = deviceOf(open, { vault, alter: () => Promise.reject(offline()) });
  await expect(device.sync()).rejects.toMatchObject({ code: 'offline' });
  return device;
}

const titlesOf = (rows) => rows.map(({ title }) => title);
const countsOf = (device) =>
  Object.fromEntries(Object.keys(ROW_KINDS).map((kind) => [kind, device.list(kind).rows.length]));

async function studioWithOneOfEach() {
  const shoot = await publishShoot(server);
  const { open } = shoot;
  await requestFiles(open, 'References');
  const request = await requestOf(open, await requestSignatures(open, { title: 'Lease' }));
  await saveTemplate(
    open.account,
    open.workspace,
    await layoutOf(open.account, request),
    'Model release',
  );
  const guest = await arriveAs(server, shoot.url, 'Ana');
  await guest.heart(shoot.photos[0]);
  return { ...shoot, guest, request };
}

it('carries every kind, with no secret or share key, and keeps them for a start offline', async () => {
  const { open } = await studioWithOneOfEach();
  await createClient(open, { name: 'Ana' });
  await sendDismissals(open.account.api, open.workspace.id, [{ id: randomUUID(), upTo: 1 }]);
  const stored = new Map();
  const vault = openVault(open.account, memoryStore(stored));
  const device = deviceOf(open, { vault });
  await device.sync();
  await device.close();

  const { rows } = await server.pool.query(
    'select share_key_wrapped, linked_share_key, secret_wrapped from share_links join shares on shares.id = share_id',
  );
  const secrets = rows.flatMap(Object.values).map((bytes) => bytes.toString('base64'));
  expect(secrets).toHaveLength(9);
  expect(secrets.filter((secret) => JSON.stringify(device.pages).includes(secret))).toEqual([]);
  expect(Buffer.concat([...stored.values()]).includes('"Ana"')).toBe(false);

  const restarted = await restartOffline(open, vault);
  expect(new Set(Object.values(countsOf(restarted)))).toEqual(new Set([1]));
  expect(titlesOf(restarted.list('signatures').rows)).toEqual(['Lease']);
  expect(restarted.loaded).toBe('all');
});

it('sends only the rows that a change touched', async () => {
  const { open, guest, photos, gallery } = await studioWithOneOfEach();
  await draftGallery(open, { title: 'Untouched', itemIds: photos });
  const device = deviceOf(open);
  await device.sync();
  async function kindsSentAfter(change) {
    await change;
    await device.sync();
    return device.pages.at(-1).rows.map(({ kind }) => kind);
  }

  expect(await kindsSentAfter(guest.heart(photos[1]))).toEqual(['news', 'entries']);
  const opening = guest.api.call(logOpen, { body: { marker: null } });
  expect(await kindsSentAfter(opening)).toEqual(['links', 'news', 'entries']);
  expect(await kindsSentAfter(restyleGallery(open, gallery.id, { theme: 2 }))).toEqual([
    'galleries',
  ]);
  expect(await kindsSentAfter(undefined)).toEqual([]);
});

it('takes guests’ opens and hearts, and shows them, while the workspace’s row is locked', async () => {
  const { open, url, photos } = await publishShoot(server);
  const device = deviceOf(open);
  await device.sync();
  await server.ctx.db.transaction(async (tx) => {
    await lockWorkspace(tx, open.workspace.id);
    const guest = await arriveAs(server, url, 'Ana');
    await guest.api.call(logOpen, { body: { marker: null } });
    await guest.heart(photos[0]);
    await guest.api.call(reportDownload, { body: { fileCount: 3 } });
    await guest.api.call(nameVisitor, { body: { label: 'Ana Reyes' } });
    await device.sync();
  });
  expect(device.list('links').rows).toMatchObject([
    { lastOpenedBy: 'Ana Reyes', downloadCount: 3 },
  ]);
  expect(device.list('news').rows).toMatchObject([{ unread: 1 }]);
  expect(device.list('entries').rows.map(({ actor }) => actor)).toEqual(['Ana Reyes', 'Ana Reyes']);
});

it('misses no change that commits after a later one', async () => {
  const { open, gallery, photos } = await publishShoot(server);
  const device = deviceOf(open);
  await device.sync();
  await server.ctx.db.transaction(async (tx) => {
    await tx.update(galleries).set({ theme: 4 }).where(eq(galleries.id, gallery.id));
    await announce(tx, 'galleries', gallery);
    await draftGallery(open, { title: 'Quicker', itemIds: photos });
    expect(await device.fetch('galleries')).toMatchObject([
      { title: 'Quicker' },
      { theme: gallery.theme },
    ]);
  });
  expect(await device.fetch('galleries')).toMatchObject([{ title: 'Quicker' }, { theme: 4 }]);
});

it('gives an editor only their own signature requests, and follows a change of role', async () => {
  const { open, owner, request: owners } = await studioWithOneOfEach();
  const member = await signUp(server);
  await addMember(owner, member, { [open.workspace.id]: 'editor' });
  const theirs = await openWorkspace(member, open.workspace.id);
  const becomes = async (role) =>
    changeRole(owner, (await teammateOf(owner, member)).person, open.workspace.id, role);
  const device = deviceOf(theirs);
  await device.sync();

  await requestSignatures(theirs, { title: 'Kept' });
  const ended = await requestSignatures(theirs, { title: 'Ended' });
  expect(titlesOf(await device.fetch('signatures'))).toEqual(['Ended', 'Kept']);
  for (const { id } of [ended, owners]) {
    await owner.api.call(cancelSignatureRequest, { params: { id } });
    await owner.api.call(deleteSignatureRequest, { params: { id } });
  }
  expect(titlesOf(await device.fetch('signatures'))).toEqual(['Kept']);
  expect(JSON.stringify(device.pages)).not.toContain(owners.id);

  await becomes('viewer');
  await device.sync();
  expect(countsOf(device)).toMatchObject({ galleries: 1, links: 1, requests: 0, signatures: 0 });
  await becomes('editor');
  await device.sync();
  expect(countsOf(device)).toMatchObject({ requests: 1, signatures: 1, templates: 0 });
});

it('fetches the new key for a row that was sealed after a rotation', async () => {
  const { open, owner, photos } = await publishShoot(server);
  const device = deviceOf(open);
  const member = await signUp(server);
  await addMember(owner, member, { [open.workspace.id]: 'viewer' });
  await removeMember(owner, member);
  await draftGallery(await openWorkspace(owner), { title: 'After', itemIds: photos });
  expect(titlesOf(await device.fetch('galleries'))).toContain('After');
});

it('keeps a row or kind from a later release, and reads it once the app is updated', async () => {
  const { open, gallery, photos } = await publishShoot(server);
  await draftGallery(open, { title: 'Readable', itemIds: photos });
  const fromLater = (row) =>
    row.id === gallery.id ? { ...row, row: { ...row.row, theme: 99 } } : row;
  const invoice = { kind: 'invoices', id: randomUUID(), at: 1, row: {} };
  const vault = openVault(open.account, memoryStore());
  const device = deviceOf(open, {
    vault,
    alter: (page) => ({ ...page, rows: [...page.rows.map(fromLater), invoice] }),
  });
  await device.sync();
  await device.close();
  expect(device.list('galleries').all).toMatchObject([
    { title: 'Readable' },
    { id: gallery.id, unreadable: 'newer' },
  ]);
  expect(device.hasUnknownKinds).toBe(true);

  const updated = ROW_KINDS.galleries.row.extend({ theme: z.int() });
  const update = vi.spyOn(ROW_KINDS.galleries, 'row', 'get').mockReturnValue(updated);
  const restarted = await restartOffline(open, vault).finally(() => update.mockRestore());
  expect(restarted.get('galleries', gallery.id)).toMatchObject({ title: gallery.title, theme: 99 });
});

it('lists the oldest of 2,100 links, which can be revoked', async () => {
  const { open, owner, linkId } = await publishShoot(server);
  await server.pool.query(
    `insert into share_links (id, share_id, workspace_id, token_hash, linked_share_key, secret_wrapped, recipients, rights, created_at)
     select gen_random_uuid(), share_id, workspace_id, '', '', '', '{}', rights, created_at + (1 + n / 7) * interval '1 ms'
     from share_links, generate_series(1, 2099) n where id = $1`,
    [linkId],
  );
  const device = deviceOf(open);
  const links = await device.fetch('links');
  expect([links.length, links.at(-1).id]).toEqual([2100, linkId]);
  const listed = await allPages('links', (query) =>
    owner.api.call(listLinks, { params: open.workspace, query }),
  );
  expect(listed.map(({ id }) => id)).toEqual(links.map(({ id }) => id));

  await owner.api.call(revokeLink, { params: { id: linkId } });
  expect((await device.fetch('links')).at(-1).revokedAt).not.toBeNull();
});

it('holds the newest activity, and knows where the rest begins', async () => {
  const { open, gallery } = await publishShoot(server);
  async function plantOpens(first, last) {
    const { rows } = await server.pool.query(
      `insert into activity_entries (workspace_id, kind, subject_id, actor, count, updated_at)
       select $1, 'galleryOpened', $2, '', 1, to_timestamp(n) from generate_series($3::int, $4::int) n
       returning id, workspace_id as "workspaceId"`,
      [open.workspace.id, gallery.id, first, last],
    );
    await announce(server.ctx.db, 'entries', rows);
  }
  const device = deviceOf(open);
  const held = async () => [
    (await device.fetch('entries')).length,
    device.list('entries').leftOutUpTo,
  ];

  await plantOpens(1, 2100);
  expect(await held()).toEqual([1999, 101_000]);
  await plantOpens(2101, 2700);
  expect(await held()).toEqual([2000, 700_000]);
});

it.each(
  Object.entries({
    'its changes have been forgotten': async () => {
      await forgetRowChanges.run(server.ctx);
      await forgetRowChanges.run({ ...server.ctx, clock: { now: () => Date.now() + 91 * DAY } });
    },
    'a backup has been restored': async () => {
      await server.pool.query('delete from pending_changes');
      await afterRestore(server);
    },
  }),
)('starts afresh when %s', async (_cause, loseChanges) => {
  const { open, owner, gallery } = await publishShoot(server);
  const device = deviceOf(open);
  await device.sync();
  await owner.api.call(deleteGallery, { params: gallery });
  await loseChanges();
  await device.sync();
  expect(device.pages.flatMap(({ removed }) => removed)).toEqual([]);
  expect(countsOf(device)).toMatchObject({ galleries: 0, links: 0 });
});
