import { randomUUID } from 'node:crypto';
import { readClientPicks, readPhotoThreads } from '@glassine/core/api/contracts/activity';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { listGalleries } from '@glassine/core/api/contracts/galleries';
import { getChanges } from '@glassine/core/api/contracts/library';
import { PAGE_BYTES } from '@glassine/core/api/contracts/paging';
import { getRowChanges } from '@glassine/core/api/contracts/sync';
import { listWorkspaces } from '@glassine/core/api/contracts/workspaces';
import { ensureFolders } from '@glassine/core/library/createFolder';
import { afterAll, expect, test } from 'vitest';
import { arriveAs } from '../../dev/testing/activity';
import { publishShoot } from '../../dev/testing/activityShoot';
import { newWorkspace } from '../../dev/testing/library';
import { startTestServer } from '../../dev/testing/server';
import { draftGallery } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';

const server = await startTestServer();
afterAll(() => server.close());

const filler = (bytes) => `convert_to(repeat('x', ${bytes}), 'utf8')`;

/** Follows a list or a feed to its end, checking that it takes several replies and that each is small. */
async function idsOf(api, endpoint, params, list, query = {}) {
  const pages = [];
  while (query) {
    const reply = await api.call(endpoint, { params, query });
    expect(JSON.stringify(reply).length).toBeLessThan(PAGE_BYTES + 10_000);
    pages.push(reply[list].map(({ id }) => id));
    query = (reply.next && { after: reply.next }) || (reply.hasMore && { cursor: reply.cursor });
  }
  expect(pages.length).toBeGreaterThan(1);
  expect(new Set(pages.flat()).size).toBe(pages.flat().length);
  return pages.flat();
}

test('one guest’s 5,000 comments of 12 kB reach them and the studio in small replies', async () => {
  const { url, gallery, owner, photos } = await publishShoot(server, 1);
  const [photoId] = photos;
  const guest = await arriveAs(server, url, 'Ana');
  const bodyEnc = Buffer.alloc(12_100).toString('base64');
  const comment = () => guest.send({ id: randomUUID(), type: 'comment', photoId, bodyEnc });
  expect(await comment()).toEqual([]);
  const columns =
    'type, gallery_id, visitor_id, link_id, client_label, photo_id, file_id, body_enc, created_at';
  await server.pool.query(`insert into client_actions (id, ${columns})
    select gen_random_uuid(), ${columns} from client_actions, generate_series(2, 5000)`);
  expect(await comment()).toMatchObject([{ code: 'too_many_comments' }]);

  expect(await idsOf(guest.api, readOwnPicks, {}, 'comments')).toHaveLength(5000);
  const params = { id: gallery.id, visitorId: guest.visitor.id, photoId };
  for (const endpoint of [readClientPicks, readPhotoThreads]) {
    const reply = await owner.api.call(endpoint, { params, query: {} });
    expect(JSON.stringify(reply).length).toBeLessThan(PAGE_BYTES + 10_000);
    expect(reply.next).not.toBeNull();
  }
});

test('the largest galleries and folders come a few at a time, in lists and in both feeds', async () => {
  const open = await newStudio(server);
  const [{ api }, params] = [open.account, { id: open.workspace.id }];
  const { cursor } = await api.call(getRowChanges, { params, query: {} });
  for (let made = 0; made < 12; made++) await draftGallery(open, { title: 'Proofs', itemIds: [] });
  await ensureFolders(
    open,
    null,
    Array.from({ length: 300 }, (_, index) => [`Day ${index}`]),
  );
  await open.sync();
  const enlarge = (table, column, bytes) =>
    server.pool.query(`update ${table} set ${column} = ${filler(bytes)} where workspace_id = $1`, [
      params.id,
    ]);
  await enlarge('galleries', 'title_enc', 200_000);
  await enlarge('folders', 'name_enc', 6 * 1024);

  expect(await idsOf(api, listGalleries, params, 'galleries')).toHaveLength(12);
  expect(await idsOf(api, getRowChanges, params, 'rows')).toHaveLength(12);
  expect(await idsOf(api, getRowChanges, params, 'rows', { cursor })).toHaveLength(12);
  expect(await idsOf(api, getChanges, params, 'folders')).toHaveLength(300);
});

test('workspaces whose keys have changed thousands of times come a few at a time', async () => {
  const { account } = await newStudio(server);
  await newWorkspace(account, 'Second');
  await server.pool.query(
    `with rotated as (update memberships set key_version = 2000 where user_id = $1 returning workspace_id)
    insert into workspace_keys (workspace_id, version, previous_key_wrapped, created_at)
    select workspace_id, version, ${filler(512)}, now() from rotated, generate_series(2, 2000) version`,
    [account.userId],
  );
  expect(await idsOf(account.api, listWorkspaces, {}, 'workspaces')).toHaveLength(2);
});
