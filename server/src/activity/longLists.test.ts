import { randomUUID } from 'node:crypto';
import {
  listGalleryClients,
  listLinkOpens,
  readClientPicks,
  readPhotoThreads,
} from '@glassine/core/api/contracts/activity';
import { MAX_ACTIONS_PER_CALL, readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { allPages, wholeReply } from '@glassine/core/api/contracts/paging';
import { chunks } from '@glassine/core/lists';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { arriveAs } from '../../../dev/testing/activity';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { startTestServer, type TestServer } from '../../../dev/testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('a client’s 230 comments come in pages, in order, to them and to the studio', async () => {
  const { owner, gallery, url, photos } = await publishShoot(server);
  const [photoId] = photos;
  const ana = await arriveAs(server, url, 'Ana');
  const ids = Array.from({ length: 230 }, () => randomUUID());
  for (const some of chunks(ids, MAX_ACTIONS_PER_CALL)) {
    await ana.send(...some.map((id) => ({ id, type: 'comment', photoId, bodyEnc: 'AAAA' })));
  }

  const params = { id: gallery.id, photoId, visitorId: ana.visitor.id };
  for (const [{ api }, endpoint] of [
    [ana, readOwnPicks],
    [owner, readClientPicks],
    [owner, readPhotoThreads],
  ]) {
    const fetchPage = (query) => api.call(endpoint, { params, query });
    expect((await fetchPage({})).comments).toHaveLength(200);
    expect((await wholeReply('comments', fetchPage)).comments.map(({ id }) => id)).toEqual(ids);
  }
});

test('none of 450 guests is cut from a gallery’s clients or a link’s opens', async () => {
  const { open, owner, gallery, linkId, photos } = await publishShoot(server);
  await server.pool.query(
    `with crowd as (
       insert into visitors (workspace_id, target_id, label, created_at)
       select $1, $2, n, to_timestamp(n) from generate_series(1, 450) n returning id, created_at
     ), opened as (
       insert into link_opens (link_id, visitor_id, opened_at, is_owner_open)
       select $3, id, created_at, false from crowd
     )
     insert into client_actions (id, gallery_id, visitor_id, client_label, type, photo_id, created_at)
     select gen_random_uuid(), $2, id, '', 'heart', $4, created_at from crowd`,
    [open.workspace.id, gallery.id, linkId, photos[0]],
  );
  const call = (endpoint, params) => (query) => owner.api.call(endpoint, { params, query });
  const names = Array.from({ length: 450 }, (_, index) => String(index + 1));

  const clients = await allPages('clients', call(listGalleryClients, gallery));
  expect(clients.map(({ label }) => label)).toEqual(names);
  const opens = await allPages('opens', call(listLinkOpens, { id: linkId }));
  expect(opens.map(({ visitor }) => visitor)).toEqual(names.toReversed());

  const two = [clients[3], clients[400]];
  const ids = two.map(({ id }) => id).join();
  expect((await call(listGalleryClients, gallery)({ ids })).clients).toEqual(two);
  await expect(call(listGalleryClients, gallery)({ ids: 'Ana' })).rejects.toMatchObject({
    code: 'invalid',
  });
  const { heartedBy, hearts } = await call(readPhotoThreads, {
    id: gallery.id,
    photoId: photos[0],
  })({});
  expect([heartedBy.length, hearts]).toEqual([20, 450]);
});
