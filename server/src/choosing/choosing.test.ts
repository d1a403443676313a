import { randomUUID } from 'node:crypto';
import { withText } from '@glassine/core/activity/comments';
import { listGalleryClients, reopenSelection } from '@glassine/core/api/contracts/activity';
import {
  changePerson,
  deleteList,
  readChoice,
  readLists,
} from '@glassine/core/api/contracts/choosing';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { replaceLink } from '@glassine/core/api/contracts/sharing';
import { nameVisitor } from '@glassine/core/api/contracts/visitors';
import { saveList, withName } from '@glassine/core/choosing/namedLists';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { afterAll, describe, expect, test } from 'vitest';
import { linkKeys } from '../../../dev/testing/access/row';
import { feedOf, publishShoot } from '../../../dev/testing/activityShoot';
import { linkFor, publishWedding } from '../../../dev/testing/audiences';
import { newEmail } from '../../../dev/testing/accounts';
import { addList, arriveToChoose } from '../../../dev/testing/choosing';
import { startTestServer } from '../../../dev/testing/server';
import { proveEmail } from '../../../dev/testing/sharing';
import { addFiles } from '../../../dev/testing/sharingStudio';

const server = await startTestServer();
afterAll(() => server.close());

const codes = async (refusals) => (await refusals).map(({ code }) => code);

async function setUp() {
  const shoot = await publishShoot(server, 4);
  const { owner, gallery, url } = shoot;
  const { id } = gallery;
  const arrive = (name, gates?, at = url) => arriveToChoose(server, at, name, gates);
  return {
    ...shoot,
    arrive,
    ana: await arrive('Ana'),
    ben: await arrive('Ben'),
    add: (name, settings?) => addList(owner, gallery, name, settings),
    progress: async () => (await owner.api.call(readLists, { params: { id } })).progress,
    choice: ({ visitor }, query) =>
      owner.api.call(readChoice, { params: { id, visitorId: visitor.id }, query }),
    reopen: (selectionId) => owner.api.call(reopenSelection, { params: { id, selectionId } }),
    sendings: async () => (await feedOf(owner)).filter(({ kind }) => kind === 'selection'),
  };
}

describe('the unnamed list', () => {
  test('keeps what is unticked through a swap, until the heart goes', async () => {
    const {
      ana,
      open,
      gallery,
      photos: [a, b],
    } = await setUp();
    for (const photoId of [a, b]) await ana.heart(photoId);
    await ana.send({ id: randomUUID(), type: 'leaveOut', photoIds: [a, b], on: true });
    const [edit] = await addFiles(open, ['edit.jpg']);
    await replacePhotos(open, gallery.id, [{ oldFileId: a, newFileId: edit.id }]);
    await ana.heart(b, false);
    await ana.heart(b);
    expect((await ana.api.call(readOwnPicks)).leftOut).toEqual([a]);
  });

  test('becomes the first named list, with its sendings and ticked hearts', async () => {
    const {
      ana,
      ben,
      add,
      photos: [a, b, c],
    } = await setUp();
    for (const photoId of [a, b]) await ana.heart(photoId);
    await ana.send({ id: randomUUID(), type: 'leaveOut', photoIds: [b], on: true });
    await ben.select([c]);
    const [album, prints] = [await add('Album'), await add('Prints')];
    expect([await ana.holds(album), await ana.holds(prints)]).toEqual([[a], []]);
    expect(await ben.lists()).toMatchObject({
      lists: [{ name: 'Album' }, { name: 'Prints' }],
      sendings: [{ listId: album.id, photoIds: [c] }],
    });
    expect(await codes(ben.pick(album, a))).toEqual(['list_sent']);
    expect(await codes(ben.pick(prints, a))).toEqual([]);
    expect(await codes(ana.select([a]))).toEqual(['list_changed']);
  });
});

describe('a named list', () => {
  test('is one of at most ten, and once removed still names what was sent', async () => {
    const { ana, add, owner, gallery, photos, sendings } = await setUp();
    const album = await add('Album', { selectionMin: 2, selectionMax: 2 });
    for (let more = 0; more < 9; more++) await add(`List ${more}`);
    await expect(add('Eleventh')).rejects.toThrow('up to ten lists');
    await ana.pick(album, photos[0]);
    expect(await codes(ana.sendList(album))).toEqual(['selection_size']);
    await ana.pick(album, photos[1]);
    expect(await codes(ana.sendList(album))).toEqual([]);

    await owner.api.call(deleteList, { params: { id: gallery.id, listId: album.id } });
    expect(await codes(ana.pick(album, photos[2]))).toEqual(['list_changed']);
    await expect(saveList(owner, gallery, album)).rejects.toThrow('no longer available');
    const [{ list }] = await sendings();
    expect((await withName(owner.primitives, gallery.key, list)).name).toBe('Album');
  });

  test('chosen together has one count, merges edits, and sends only what the sender saw', async () => {
    const {
      ana,
      ben,
      add,
      owner,
      progress,
      photos: [a, b, c],
    } = await setUp();
    const album = await add('Album', { isTogether: true });
    await Promise.all([ana.pick(album, a, b), ben.pick(album, c)]);
    const seen = (await ana.lists()).listPicks.map(({ id }) => id);
    await ben.pick(album, b);
    for (const photoId of [b, c]) await ana.unpick(album, photoId, seen);
    await ben.api.call(nameVisitor, { body: { label: 'Benedict' } });
    expect((await ana.lists()).listPicks).toMatchObject([
      { photoId: a, author: null },
      { photoId: b, author: 'Benedict' },
    ]);
    expect(await progress()).toMatchObject([{ people: 2, count: 2, isSent: false }]);
    const told = { kind: 'pick', count: 1, unread: true, list: { id: album.id } };
    expect(await feedOf(owner)).toMatchObject([told, told]);

    expect(await codes(ana.sendList(album, { photoIds: [a] }))).toEqual(['list_edited']);
    const both = await Promise.all([ana, ben].map((one) => codes(one.sendList(album))));
    expect(both.flat()).toEqual(['list_sent']);
    expect(await codes(ben.unpick(album, a))).toEqual(['list_sent']);
    expect(await progress()).toMatchObject([{ count: 2, isSent: true }]);
  });

  test('holds only what came through its own links, and nothing picked in private', async () => {
    const {
      ana,
      ben,
      add,
      arrive,
      open,
      owner,
      gallery,
      linkId,
      photos: [a, b, c],
    } = await setUp();
    const parents = await linkFor(open, gallery.id, 'client');
    const mum = await arrive('Mum', {}, parents.url);
    const own = await add('Album');
    await ana.pick(own, a);
    const album = { ...own, isTogether: true };
    const fillFrom = (linkIds) => saveList(owner, gallery, { ...album, linkIds });
    await expect(fillFrom(null)).rejects.toMatchObject({ code: 'list_in_use' });
    expect([await ana.holds(own), await ben.holds(own)]).toEqual([[a], []]);
    await ana.unpick(own, a);
    await fillFrom(null);
    expect(await codes(ana.pick(own, c))).toEqual(['list_changed']);
    await ana.pick(album, b);
    await mum.pick(album, c);
    expect([await ben.holds(album), await mum.holds(album)]).toEqual([[b], [c]]);

    await fillFrom([linkId, parents.linkId]);
    expect(await ben.holds(album)).toEqual([b, c]);
    await fillFrom([linkId]);
    expect([await ben.holds(album), (await mum.lists()).lists]).toEqual([[b], []]);
    expect(await codes(mum.pick(album, a))).toEqual(['list_changed']);
    await expect(fillFrom([(await publishShoot(server)).linkId])).rejects.toThrow(
      'no longer available',
    );
  });

  test('stays locked once sent, since it cannot be switched either way', async () => {
    const { ana, ben, add, owner, gallery, photos } = await setUp();
    const inUse = { code: 'list_in_use' };
    await ana.select([photos[0]]);
    await expect(add('Album', { isTogether: true })).rejects.toMatchObject(inUse);
    const [own, shared] = [await add('Album'), await add('Prints', { isTogether: true })];
    await ben.pick(shared, photos[1]);
    await ben.sendList(shared);
    for (const list of [own, shared]) {
      const switched = { ...list, isTogether: !list.isTogether };
      await expect(saveList(owner, gallery, switched)).rejects.toMatchObject(inUse);
      await saveList(owner, gallery, { ...list, name: 'Renamed' });
      expect(await codes(ana.pick(list, photos[2]))).toEqual(['list_sent']);
    }
  });

  test('passes to a link’s replacement', async () => {
    const { ana, add, owner, linkId, progress, photos } = await setUp();
    await ana.pick(await add('Album', { isTogether: true, linkIds: [linkId] }), photos[0]);
    const body = linkKeys(ana.shareId);
    await owner.api.call(replaceLink, { params: { id: linkId }, body });
    expect(await progress()).toMatchObject([{ linkId: body.id, count: 1 }]);
  });

  test('shows a link no pick from a section that it lacks', async () => {
    const { open, id, client, photos, sectionIds } = await publishWedding(server);
    const parents = await linkFor(open, id, 'client', {
      rights: { sectionIds: sectionIds.slice(1) },
    });
    const [ana, mum] = [
      await arriveToChoose(server, client.url, 'Ana'),
      await arriveToChoose(server, parents.url, 'Mum'),
    ];
    const album = await addList(open.account, ana.gallery, 'Album', {
      isTogether: true,
      linkIds: [client.linkId, parents.linkId],
    });
    await ana.pick(album, photos.robe.id, photos.kiss.id);
    expect(await codes(mum.unpick(album, photos.robe.id))).toEqual([]);
    await ana.sendList(album);
    expect((await ana.lists()).sendings[0].photoIds).toHaveLength(2);
    expect(JSON.stringify(await mum.lists())).not.toContain(photos.robe.id);
  });

  test('keeps each sending with its note, whoever sent the next', async () => {
    const {
      ana,
      ben,
      add,
      choice,
      reopen,
      sendings,
      owner,
      gallery,
      photos: [a, b],
    } = await setUp();
    const album = await add('Album', { isTogether: true });
    await ana.pick(album, a);
    await ana.sendList(album, { note: 'First try' });
    const [{ id: selectionId }] = await sendings();
    await reopen(selectionId);
    await ben.pick(album, b);
    expect(await choice(ben, { listId: album.id })).toMatchObject({
      selections: [],
      picked: [
        { photoId: a, visitorId: ana.visitor.id },
        { photoId: b, visitorId: ben.visitor.id },
      ],
    });
    await ben.sendList(album);

    const first = await choice(ana, { selectionId });
    expect(first).toMatchObject({ isSuperseded: true, selections: [{ photoIds: [a] }] });
    expect((await withText(owner.primitives, gallery.key, first.selections[0])).text).toBe(
      'First try',
    );
    expect((await choice(ana, { listId: album.id })).selections).toMatchObject([
      { photoIds: [a, b] },
      { id: selectionId },
    ]);
  });
});

describe('a client', () => {
  test('who confirms their address in a second browser keeps their locked selection', async () => {
    const {
      ben: second,
      arrive,
      owner,
      gallery,
      reopen,
      sendings,
      photos: [a, b, c],
    } = await setUp();
    const email = newEmail();
    await (await arrive('Cleo', { email })).select([a]);
    await second.select([b]);
    await proveEmail(server, second.api, email);

    const { selections } = await second.api.call(readOwnPicks);
    expect(selections).toMatchObject([{ photoIds: [a], reopenedAt: null }]);
    const { clients } = await owner.api.call(listGalleryClients, { params: { id: gallery.id } });
    expect(clients).toMatchObject([{ selection: { photoIds: [a] } }]);
    expect(await sendings()).toHaveLength(2);
    await reopen(selections[0].id);
    expect(await codes(second.select([c]))).toEqual([]);
  });

  test('on a shared device is a second client, and the first can come back by name', async () => {
    const {
      ana: device,
      owner,
      gallery,
      photos: [a, b],
    } = await setUp();
    async function heartsOf(label) {
      await device.api.call(changePerson, { body: { label } });
      return (await device.api.call(readOwnPicks)).hearts;
    }
    await device.heart(a);
    expect(await heartsOf('Zoë')).toEqual([]);
    await device.heart(b);
    expect([await heartsOf('Zoë'), await heartsOf(' ana'), await heartsOf('zoe')]).toEqual([
      [b],
      [a],
      [b],
    ]);
    const { clients } = await owner.api.call(listGalleryClients, { params: { id: gallery.id } });
    expect(clients.map(({ label }) => label).sort()).toEqual(['Ana', 'Zoë']);

    await proveEmail(server, device.api, newEmail());
    expect([await heartsOf('Ana'), await heartsOf('Zoë')]).toEqual([[a], []]);
  });
});
