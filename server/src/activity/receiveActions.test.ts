import { randomUUID } from 'node:crypto';
import { commentBody } from '@glassine/core/activity/comments';
import {
  listGalleryClients,
  readClientPicks,
  reopenSelection,
  replyToClient,
} from '@glassine/core/api/contracts/activity';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { afterAll, expect, test } from 'vitest';
import { arriveAs } from '../../../dev/testing/activity';
import { feedOf, publishShoot, unreadOf } from '../../../dev/testing/activityShoot';
import { primitives } from '../../../dev/testing/primitives';
import { startTestServer } from '../../../dev/testing/server';
import { proveEmail } from '../../../dev/testing/sharing';

const server = await startTestServer();
afterAll(() => server.close());

const codes = async (refusals) => (await refusals).map(({ code }) => code);
const setDeleted = (photoId, at) =>
  server.pool.query('update files set deleted_at = $2 where id = $1', [photoId, at]);

test('a heart counts once, and taking it back leaves nothing', async () => {
  const { url, owner, photos } = await publishShoot(server);
  const ana = await arriveAs(server, url, 'Ana');
  await Promise.all([ana.heart(photos[0]), ana.heart(photos[0]), ana.heart(photos[1])]);
  expect(await unreadOf(owner)).toBe(2);
  expect(await feedOf(owner)).toMatchObject([
    { kind: 'heart', actor: 'Ana', count: 2, unread: true },
  ]);

  await ana.heart(photos[0], false);
  expect(await feedOf(owner)).toMatchObject([{ count: 1, photoIds: [photos[1]] }]);
  await ana.heart(photos[1], false);
  expect([await unreadOf(owner), await feedOf(owner)]).toEqual([0, []]);
});

test('a replayed action does nothing, even after it was undone', async () => {
  const { url, owner, photos } = await publishShoot(server);
  const ana = await arriveAs(server, url, 'Ana');
  const heart = { id: randomUUID(), type: 'heart', photoId: photos[0], on: true };
  const commentId = randomUUID();
  await ana.send(heart);
  await Promise.all([1, 2].map(() => ana.comment(photos[0], 'Warmer?', commentId)));
  expect(await unreadOf(owner)).toBe(2);

  await ana.heart(photos[0], false);
  await ana.send({ id: randomUUID(), type: 'deleteComment', commentId });
  await ana.send(heart);
  await ana.comment(photos[0], 'Warmer?', commentId);
  expect(await ana.api.call(readOwnPicks)).toMatchObject({ hearts: [], comments: [] });
  expect(await unreadOf(owner)).toBe(0);
});

test('two people of one name stay two, and cannot see or change each other’s picks', async () => {
  const { url, owner, gallery, photos } = await publishShoot(server);
  const [first, second] = [await arriveAs(server, url, 'Ana'), await arriveAs(server, url, 'Ana')];
  const commentId = randomUUID();
  await first.comment(photos[0], '😀'.repeat(2000), commentId);
  await second.heart(photos[1]);
  await second.send(
    { id: randomUUID(), type: 'editComment', commentId, bodyEnc: 'AAAA' },
    { id: randomUUID(), type: 'deleteComment', commentId },
  );
  const id = randomUUID();
  const bodyEnc = await commentBody.seal(primitives, gallery.key, id, 'Of course');
  const params = { id: gallery.id };
  await owner.api.call(replyToClient, {
    params,
    body: { id, bodyEnc, visitorId: first.visitor.id, photoId: photos[0] },
  });
  await first.send({ id: randomUUID(), type: 'deleteComment', commentId: id });

  expect(await second.api.call(readOwnPicks)).toMatchObject({ hearts: [photos[1]], comments: [] });
  const { comments } = await first.api.call(readOwnPicks);
  const texts = comments.map((row) =>
    commentBody.open(primitives, gallery.key, row.id, row.bodyEnc),
  );
  expect(await Promise.all(texts)).toEqual(['😀'.repeat(2000), 'Of course']);
  expect((await owner.api.call(listGalleryClients, { params })).clients).toMatchObject([
    { hearts: 0 },
    { hearts: 1 },
  ]);
});

test('one proved address makes two browsers one person, with their picks merged', async () => {
  const { url, owner, gallery, photos } = await publishShoot(server);
  const [phone, laptop] = [await arriveAs(server, url, 'Ana'), await arriveAs(server, url, 'Ana')];
  await phone.heart(photos[0]);
  await phone.heart(photos[1]);
  await proveEmail(server, phone.api, 'ana@example.com');
  await laptop.heart(photos[1]);
  await laptop.heart(photos[2]);
  await laptop.comment(photos[2], 'This one');
  await proveEmail(server, laptop.api, 'ana@example.com');

  for (const { api } of [phone, laptop]) {
    expect(await api.call(readOwnPicks)).toMatchObject({
      hearts: photos,
      comments: [{ photoId: photos[2] }],
    });
  }
  expect(
    (await owner.api.call(listGalleryClients, { params: { id: gallery.id } })).clients,
  ).toHaveLength(1);
  expect(await unreadOf(owner)).toBe(4);
});

test('a selection keeps to its limits, and is a snapshot locked until it is reopened', async () => {
  const { url, owner, gallery, photos } = await publishShoot(server, 5, {
    selectionMin: 2,
    selectionMax: 3,
  });
  const ana = await arriveAs(server, url, 'Ana');
  expect(await codes(ana.select([photos[0], photos[0]]))).toEqual(['selection_size']);
  expect(await codes(ana.select(photos))).toEqual(['selection_size']);
  expect(await codes(ana.select(photos.slice(0, 2), 'For the album'))).toEqual([]);
  expect(await codes(ana.select(photos.slice(1, 4)))).toEqual(['selection_locked']);
  expect(await codes(ana.heart(photos[4]))).toEqual([]);

  const [{ id: selectionId }] = (await ana.api.call(readOwnPicks)).selections;
  await owner.api.call(reopenSelection, { params: { id: gallery.id, selectionId } });
  expect(await codes(ana.select(photos.slice(1, 4)))).toEqual([]);
  const picks = await owner.api.call(readClientPicks, {
    params: { id: gallery.id, visitorId: ana.visitor.id },
  });
  expect(picks.selections.map(({ photoIds }) => photoIds)).toEqual([
    photos.slice(1, 4),
    photos.slice(0, 2),
  ]);
});

test('a photo deleted after it was picked leaves the hearts, stays in the selection, and returns', async () => {
  const { url, photos } = await publishShoot(server);
  const [ana, ben] = [await arriveAs(server, url, 'Ana'), await arriveAs(server, url, 'Ben')];
  await ana.heart(photos[0]);
  await ana.select([photos[0]]);
  await setDeleted(photos[0], new Date());

  expect(await ana.api.call(readOwnPicks)).toMatchObject({
    hearts: [],
    selections: [{ photoIds: [photos[0]] }],
  });
  const late = [photos[0], photos[1]].map((photoId) => ({
    id: randomUUID(),
    type: 'heart',
    photoId,
    on: true,
  }));
  expect(await codes(ben.send(...late))).toEqual(['photo_gone']);
  expect(await codes(ben.send(...late))).toEqual(['photo_gone']);
  expect(await codes(ben.select(photos))).toEqual(['selection_outdated']);
  expect((await ben.api.call(readOwnPicks)).hearts).toEqual([photos[1]]);

  await setDeleted(photos[0], null);
  expect((await ana.api.call(readOwnPicks)).hearts).toEqual([photos[0]]);
});

test('a photo of another gallery cannot be hearted', async () => {
  const [ours, theirs] = [await publishShoot(server, 1), await publishShoot(server, 1)];
  const ana = await arriveAs(server, ours.url, 'Ana');
  expect(await codes(ana.heart(theirs.photos[0]))).toEqual(['photo_gone']);
});
