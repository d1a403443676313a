import { randomUUID } from 'node:crypto';
import {
  claimLinkOpen,
  listActivity,
  listLinkOpens,
  markRead,
  readOwnerMarker,
} from '@glassine/core/api/contracts/activity';
import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { afterAll, expect, test } from 'vitest';
import { anotherDevice, signUp } from '../../../dev/testing/accounts';
import { arriveAs } from '../../../dev/testing/activity';
import { feedOf, publishShoot, unreadOf } from '../../../dev/testing/activityShoot';
import { newsOf } from '../../../dev/testing/rows';
import { startTestServer } from '../../../dev/testing/server';
import { addMember, removeMember } from '../../../dev/testing/team';
import { recordActivity } from './recordActivity';

const server = await startTestServer();
afterAll(() => server.close());

test('counts are per member, agree across devices, and spare what came after the mark', async () => {
  const { url, owner, gallery, photos } = await publishShoot(server);
  const assistant = await signUp(server);
  await addMember(owner, assistant, { [gallery.workspaceId]: 'viewer' });
  const ana = await arriveAs(server, url, 'Ana');
  await ana.heart(photos[0]);
  const { mark, subjects } = await newsOf(assistant);
  expect(subjects).toMatchObject([
    { id: gallery.id, unread: 1, latest: { kind: 'heart', at: expect.any(Number) } },
  ]);
  await ana.heart(photos[1]);

  await assistant.api.call(markRead, { body: { subjectId: gallery.id, mark } });
  expect([await unreadOf(assistant), await unreadOf(owner)]).toEqual([1, 2]);
  await owner.api.call(markRead, { body: await newsOf(owner) });
  expect(await unreadOf(await anotherDevice(server, owner))).toBe(0);

  await removeMember(owner, assistant);
  expect([await unreadOf(assistant), await feedOf(assistant)]).toEqual([0, []]);
});

test('reading a selection reads its sender’s hearts, and nothing else', async () => {
  const { url, owner, photos } = await publishShoot(server);
  const [ana, ben] = [await arriveAs(server, url, 'Ana'), await arriveAs(server, url, 'Ben')];
  for (const guest of [ana, ben]) await guest.heart(photos[0]);
  await ana.comment(photos[0], 'Warmer, please');
  await ana.select([photos[0]]);

  const { id } = (await feedOf(owner)).find(({ kind }) => kind === 'selection');
  const { mark } = await newsOf(owner);
  await owner.api.call(markRead, { body: { entryId: id, mark } });
  const unread = (await feedOf(owner)).filter((entry) => entry.unread);
  expect(unread.map(({ actor, kind }) => `${actor} ${kind}`).sort()).toEqual([
    'Ana comment',
    'Ben heart',
  ]);
});

test('a private entry reaches only its editor and the owner', async () => {
  const { owner, gallery } = await publishShoot(server, 1);
  const { workspaceId } = gallery;
  const [sender, colleague] = [await signUp(server), await signUp(server)];
  for (const member of [sender, colleague])
    await addMember(owner, member, { [workspaceId]: 'editor' });
  const signed = {
    workspaceId,
    kind: 'signatureSigned',
    subjectId: randomUUID(),
    actor: 'a@example.com',
  };
  await recordActivity(server.ctx, server.ctx.db, { ...signed, privateTo: sender.userId });
  const feeds = await Promise.all([owner, sender, colleague].map(feedOf));
  expect(feeds.map((feed) => feed.length)).toEqual([1, 1, 0]);
});

test('pages of the feed miss and repeat nothing', async () => {
  const { url, owner, photos } = await publishShoot(server, 1);
  const ana = await arriveAs(server, url, 'Ana');
  const ids = Array.from({ length: 60 }, () => randomUUID());
  for (const start of [0, 20, 40]) {
    await ana.send(
      ...ids
        .slice(start, start + 20)
        .map((id) => ({ id, type: 'comment', fileId: photos[0], bodyEnc: 'AAAA' })),
    );
  }
  const first = await owner.api.call(listActivity, { query: {} });
  const second = await owner.api.call(listActivity, { query: { after: first.next } });
  expect([first.next, second.next]).toEqual([expect.any(String), null]);
  expect([...first.entries, ...second.entries].map(({ id }) => id).sort()).toEqual(ids.sort());
});

test('only a client’s open is listed, once, and "That was me" takes it back', async () => {
  const { url, linkId, owner } = await publishShoot(server, 1);
  const openWith = async (name, marker) => {
    const { api } = await arriveAs(server, url, name);
    for (let reload = 0; reload < 2; reload++) await api.call(logOpen, { body: { marker } });
  };
  await openWith('Owner', (await owner.api.call(readOwnerMarker)).marker);
  await openWith('Another studio', (await (await signUp(server)).api.call(readOwnerMarker)).marker);
  await openWith('Forger', `${owner.userId}.00`);

  const params = { id: linkId };
  const { opens } = await owner.api.call(listLinkOpens, { params });
  expect(opens.map(({ isOwnerOpen }) => isOwnerOpen)).toEqual([false, false, true]);
  await owner.api.call(claimLinkOpen, { params: { ...params, openId: opens[0].id } });
  expect(await feedOf(owner)).toMatchObject([
    { kind: 'galleryOpened', actor: 'Another studio', unread: false },
  ]);
});
