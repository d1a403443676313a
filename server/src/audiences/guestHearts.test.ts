import { listGalleryClients, listGuestFavourites } from '@glassine/core/api/contracts/activity';
import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { listPhotoTallies } from '@glassine/core/api/contracts/review';
import { HOUR } from '@glassine/core/clock';
import { afterAll, expect, test } from 'vitest';
import { addPushDevice, arriveAs } from '../../../dev/testing/activity';
import { feedOf, unreadOf } from '../../../dev/testing/activityShoot';
import { publishWedding } from '../../../dev/testing/audiences';
import { startTestServer } from '../../../dev/testing/server';
import { countGuestHearts } from './guestHearts';

const server = await startTestServer();
afterAll(() => server.close());

async function party(size) {
  const wedding = await publishWedding(server);
  const arrive = (_, index) => arriveAs(server, wedding.guests.url, `Guest ${index}`);
  const crowd = await Promise.all(Array.from({ length: size }, arrive));
  const count = () => countGuestHearts.run(server.ctx, { linkId: wedding.guests.linkId });
  return { ...wedding, owner: wedding.open.account, crowd, count };
}

test('the first guest’s heart sounds, and later ones update that notification', async () => {
  const { owner, client, crowd, photos } = await party(2);
  const token = await addPushDevice(owner);
  const ana = await arriveAs(server, client.url, 'Ana');
  for (const [visitor, photo] of [
    [crowd[0], photos.kiss],
    [crowd[1], photos.kiss],
    [crowd[1], photos.dance],
    [ana, photos.kiss],
  ]) {
    await visitor.heart(photo.id);
    await server.jobsDone();
    server.clock.advance(HOUR);
  }
  const pushes = server.push.sent.filter((push) => push.token === token);
  const [{ tag }] = pushes;
  expect(pushes).toMatchObject([
    { body: 'A guest hearted a photo', silent: false, badge: 1, tag },
    { body: '2 guests hearted a photo', silent: true, badge: 2, tag },
    { body: '2 guests hearted 2 photos', silent: true, badge: 3, tag },
    { body: 'Ana hearted a photo', silent: false, badge: 4 },
  ]);
});

test('a crowd is one entry and no clients, and a heart taken back leaves the counts', async () => {
  const { owner, id, guests, crowd, photos, count } = await party(12);
  await Promise.all(crowd.map(({ api }) => api.call(logOpen, { body: { marker: null } })));
  await Promise.all([
    ...crowd.map((one) => one.heart(photos.dance.id)),
    crowd[0].heart(photos.kiss.id),
  ]);
  await count();
  const entry = { kind: 'guestHearts', linkId: guests.linkId };
  expect(await feedOf(owner)).toMatchObject([{ ...entry, people: 12, count: 2 }]);
  expect(await unreadOf(owner)).toBe(13);
  expect((await owner.api.call(listGalleryClients, { params: { id }, query: {} })).clients).toEqual(
    [],
  );
  expect(
    await owner.api.call(listGuestFavourites, { params: { id: guests.linkId } }),
  ).toMatchObject({
    photos: [
      { photoId: photos.dance.id, hearts: 12 },
      { photoId: photos.kiss.id, hearts: 1 },
    ],
  });

  await Promise.all([
    crowd[0].heart(photos.kiss.id, false),
    crowd[1].heart(photos.dance.id, false),
  ]);
  await count();
  expect(await feedOf(owner)).toMatchObject([{ ...entry, people: 11, count: 1 }]);
  expect(await unreadOf(owner)).toBe(11);
});

test('the studio’s tiles count the clients’ hearts, and not the crowd’s', async () => {
  const { owner, id, client, crowd, photos } = await party(1);
  for (const photo of [photos.kiss, photos.dance]) await crowd[0].heart(photo.id);
  await (await arriveAs(server, client.url, 'Ana')).heart(photos.kiss.id);
  const tallies = await owner.api.call(listPhotoTallies, { params: { id }, query: {} });
  expect(tallies.photos).toMatchObject([{ id: photos.kiss.id, hearts: 1, picks: 1 }]);
});

test('a guest’s heart does not wait for the entry that the crowd shares', async () => {
  const { crowd, photos, count } = await party(2);
  await crowd[0].heart(photos.kiss.id);
  await count();
  const holder = await server.pool.connect();
  await holder.query('begin; select from activity_entries for update');
  expect(await crowd[1].heart(photos.kiss.id)).toEqual([]);
  await holder.query('rollback').finally(() => holder.release());
});
