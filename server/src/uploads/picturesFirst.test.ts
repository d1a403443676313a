import { signOut } from '@glassine/core/api/contracts/accounts';
import { abortFile, countPicked } from '@glassine/core/api/contracts/uploads';
import { DAY } from '@glassine/core/clock';
import { PART_PLAIN_BYTES } from '@glassine/core/crypto/contentSizes';
import { createGallery } from '@glassine/core/galleries/editGallery';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { isFile } from '@glassine/core/library/item';
import { updateRecords } from '@glassine/core/library/updateRecords';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import {
  queueForGallery,
  type GalleryOutcome,
} from '@glassine/core/uploads/galleries/queueForGallery';
import { placeUploads } from '@glassine/core/uploads/galleries/placeUploads';
import { finishOriginals } from '@glassine/core/uploads/picking/awaitedOriginals';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import { newsOfDone } from '@glassine/core/uploads/queue/snapshot';
import { hasWorkLeft } from '@glassine/core/uploads/queue/upload';
import { listItems } from '@glassine/core/visitors/sharedItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { anotherDevice, signUp } from '../../../dev/testing/accounts';
import { arriveAs } from '../../../dev/testing/activity';
import { linkFor } from '../../../dev/testing/audiences';
import { addList, arriveToChoose } from '../../../dev/testing/choosing';
import { arriveToReview } from '../../../dev/testing/review';
import { visit } from '../../../dev/testing/sharing';
import { openWorkspace } from '../../../dev/testing/library';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { namesSeen, newStudio, readBytes, readText } from '../../../dev/testing/sharingStudio';
import { addMember, removeMember } from '../../../dev/testing/team';
import { galleryDevice, photoAt } from '../../../dev/testing/uploadsGallery';
import { uploadsIn } from '../../../dev/testing/uploadsQueue';
import { sweepUploads } from './sweep';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

function deviceOf(...args: Parameters<typeof galleryDevice>) {
  const device = galleryDevice(...args);
  onTestFinished(() => device.queue.close());
  return device;
}

const SHOOT = ['a', 'b', 'c'].map((name, index) => photoAt(`Shoot/${name}.jpg`, `12:0${index}`));

async function editorOf({ account, workspace }: OpenWorkspace) {
  const member = await signUp(server);
  await addMember(account, member, { [workspace.id]: 'editor' });
  return openWorkspace(member, workspace.id);
}

/** A published gallery whose originals are all still on the device. */
async function setUp(sender = async (owner: OpenWorkspace) => owner, files = SHOOT) {
  const owner = await newStudio(server);
  const device = deviceOf(await sender(owner));
  const { galleryId, batchId } = (await queueForGallery(
    device,
    { title: 'Shoot' },
    files,
  )) as GalleryOutcome;
  const { url } = await publishWithLink(owner, galleryId!, OPEN_TO_ANYONE);
  await device.galleriesReady();
  const guest = await arriveAs(server, url, 'Ana');
  const photos = async () =>
    (await owner.sync())
      .descendants(null)
      .filter(isFile)
      .sort((a, b) => a.name.localeCompare(b.name));
  const used = async () => (await deviceOf(owner).allowance())!.storageUsed;
  const settled = () => expect.poll(() => uploadsIn(device.queue).filter(hasWorkLeft)).toEqual([]);
  const coming = async (link = url) => (await visit(server, link)).gallery!.coming;
  return {
    owner,
    device,
    guest,
    url,
    coming,
    galleryId: galleryId!,
    batchId: batchId!,
    photos,
    used,
    settled,
  };
}

test('a client sees and hearts every photo before any original, whose storage is reserved', async () => {
  const { owner, device, guest, photos, used } = await setUp();
  const [first] = await photos();
  expect(await namesSeen(guest)).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  expect(await readText(guest, first!, 'preview')).toBe('preview of a.jpg');
  expect(await guest.heart(first!.id)).toEqual([]);
  await expect(readText(guest, first!)).rejects.toMatchObject({ code: 'original_awaited' });
  expect(first).toMatchObject({
    originalOn: { deviceName: expect.any(String) },
    studio: { contentHash: expect.stringMatching(/^1:/) },
  });
  expect(await used()).toBe(3000);
  expect(device.queue.snapshot().batches[0]).toMatchObject({
    photos: { total: 3, shown: 3 },
    tally: { done: 0 },
  });

  await updateRecords(owner, [first!.id], () => ({ record: { name: 'a renamed.jpg' } }));
  await device.sendOriginals();
  expect(await readText(guest, first!)).toBe('12:00 original of a.jpg');
  expect((await photos()).map(({ name, originalOn }) => originalOn ?? name)).toEqual([
    'a renamed.jpg',
    'b.jpg',
    'c.jpg',
  ]);
  expect(await used()).toBe(3000);
});

test('Stop takes showing photos out of the gallery and the Library, having counted the picked ones', async () => {
  const { owner, device, guest, batchId, photos, used, settled } = await setUp();
  const fileIds = (await photos()).map(({ id }) => id);
  await guest.heart(fileIds[0]!);
  await guest.select(fileIds.slice(0, 2));
  const asked = { params: { id: owner.workspace.id }, body: { fileIds } };
  expect(await owner.account.api.call(countPicked, asked)).toEqual({ awaited: 3, picked: 2 });

  await device.queue.stop(batchId);
  await settled();
  expect([await namesSeen(guest), await photos(), await used()]).toEqual([[], [], 0]);
});

test('Stop counts an approval and a list’s pick, but not a pick taken back or a change asked for', async () => {
  const { owner, url, galleryId, photos } = await setUp();
  const [a, b, c] = (await photos()).map(({ id }) => id);
  const album = await addList(
    owner.account,
    (await loadContents(owner, galleryId)).gallery,
    'Album',
  );
  const chooser = await arriveToChoose(server, url, 'Ben');
  const reviewer = await arriveToReview(
    server,
    (await linkFor(owner, galleryId, 'review')).url,
    'Cy',
  );
  await chooser.pick(album, a, c);
  await chooser.unpick(album, c);
  await reviewer.decide(b, 'approval');
  await reviewer.decide(c, 'changeRequest');
  const asked = { params: { id: owner.workspace.id }, body: { fileIds: [a, b, c] } };
  expect(await owner.account.api.call(countPicked, asked)).toEqual({ awaited: 3, picked: 2 });
});

const WITH_FILM = ['Day/a.jpg', 'Films/first dance.mp4', 'Films/menu.pdf'].map((path) =>
  photoAt(`Shoot/${path}`),
);
const NOTHING = { photos: 0, others: 0 };

test('a link that will get a batch’s films and documents knows of them until they are listed', async () => {
  const { owner, device, guest, galleryId, coming } = await setUp(undefined, WITH_FILM);
  expect([await namesSeen(guest), await coming()]).toEqual([['a.jpg'], { photos: 0, others: 2 }]);
  const rights = { sectionIds: [guest.gallery!.sections[0]!.id] };
  expect(await coming((await linkFor(owner, galleryId, 'client', { rights })).url)).toEqual(
    NOTHING,
  );
  expect(await coming((await linkFor(owner, galleryId, 'guests')).url)).toEqual(NOTHING);
  await device.sendOriginals();
  expect([(await namesSeen(guest)).length, await coming()]).toEqual([3, NOTHING]);
});

test('photos whose pictures have yet to leave are expected too, until their batch is stopped', async () => {
  const { device, galleryId, coming } = await setUp();
  const { queue, open } = device;
  const task = placeUploads(queue, { open: () => open } as never);
  const asked = new Set<string>();
  onTestFinished(task.watch!((key) => asked.add(key!)));
  queue.setConditions({ paused: true });
  const to = { id: galleryId, title: 'Shoot' };
  const { batchId } = (await queueForGallery(device, to, [photoAt('d.jpg')])) as GalleryOutcome;
  async function runWhenAsked() {
    await expect.poll(() => asked.delete(batchId!)).toBe(true);
    await task.run(batchId!, new AbortController().signal);
  }
  await runWhenAsked();
  expect(await coming()).toEqual({ photos: 1, others: 0 });

  await queue.stop(batchId!);
  queue.dismiss(batchId!);
  await runWhenAsked();
  expect(await coming()).toEqual(NOTHING);
  expect(queue.galleryBatches().map(({ id }) => id)).not.toContain(batchId);
});

test.each([
  ['signs out', (_owner, sender) => sender.api.call(signOut)],
  ['is removed', removeMember],
])('no film is expected from a member who %s', async (_how, end) => {
  const { owner, device, coming } = await setUp(editorOf, WITH_FILM);
  device.queue.close();
  await end(owner.account, device.open.account);
  expect(await coming()).toEqual(NOTHING);
});

test('a photo that is overwritten before its original has left stays in another gallery', async () => {
  const { owner, device, photos, settled } = await setUp(undefined, [SHOOT[0]!]);
  const [before] = await photos();
  const peek = await createGallery(owner, { title: 'Sneak peek' }, [before!]);
  device.queue.setConditions({ paused: true });
  device.queue.replaceSource(before!.id, photoAt('Shoot/a.jpg', '12:00', ', retouched'));
  device.queue.setConditions({ paused: false });
  await device.sendOriginals();
  await settled();
  const { url } = await publishWithLink(owner, peek.id, OPEN_TO_ANYONE);
  expect((await listItems(await visit(server, url))).items).toMatchObject([
    { id: before!.id, awaitsOriginal: true },
  ]);
  expect(await photos()).toHaveLength(2);
});

test('the originals are called safe only if none was cancelled, and no other batch has more', async () => {
  const { device, galleryId } = await setUp();
  const { queue } = device;
  const newsOf = (index: number) => newsOfDone(queue.snapshot(), queue.snapshot().batches[index]!);
  await device.sendOriginals();
  expect(newsOf(0)).toEqual({ news: 'originals', count: 3 });

  const [first] = queue.snapshot().batches;
  queue.setConditions({ paused: true });
  await queueForGallery(device, { id: galleryId, title: 'Shoot' }, [
    photoAt('d.jpg'),
    photoAt('e.jpg'),
  ]);
  expect(newsOfDone(queue.snapshot(), first!).news).toBe('done');
  queue.cancel(uploadsIn(queue).find(({ name }) => name === 'd.jpg')!.id);
  queue.setConditions({ paused: false });
  await device.sendOriginals();
  expect(newsOf(queue.snapshot().batches.length - 1)).toEqual({ news: 'someOriginals', count: 1 });
});

test('a photo that is deleted for good is not brought back by its original', async () => {
  const { owner, device, photos, used } = await setUp();
  const ids = [(await photos())[0]!.id];
  await trashItems(owner, ids);
  await purgeItems(owner, ids);
  await device.sendOriginals();
  expect((await photos()).map(({ name }) => name)).toEqual(['b.jpg', 'c.jpg']);
  expect(await used()).toBe(2000);
});

test('a removed member’s photos wait, and any editor finishes them from files with the same hash', async () => {
  const { owner, device, guest, photos } = await setUp(editorOf);
  device.queue.close();
  await removeMember(owner.account, device.open.account);
  const [first] = await photos();
  await expect(device.open.account.api.call(abortFile, { params: first! })).rejects.toThrow();

  const other = deviceOf(await editorOf(owner));
  const files = [{ ...SHOOT[0]!, name: 'renamed.jpg' }, photoAt('x.jpg', '12:01')];
  expect(await finishOriginals(other, files)).toBe(1);
  await other.sendOriginals();
  expect(await readText(guest, first!)).toBe('12:00 original of a.jpg');
  expect((await photos()).map(({ originalOn }) => Boolean(originalOn))).toEqual([
    false,
    true,
    true,
  ]);
});

test('a file that has changed sends nothing, and if agreed to, follows as a new version with the hearts', async () => {
  const bytes = Buffer.alloc(PART_PLAIN_BYTES + 10, '12:00');
  const source = sourceFromBytes('large.tif', '', bytes);
  const { device, guest, photos, settled } = await setUp(undefined, [source]);
  const [before] = await photos();
  device.queue.setConditions({ paused: true });
  bytes[bytes.length - 1] = 0;
  device.queue.setConditions({ paused: false });
  await device.sendOriginals();
  const [upload] = uploadsIn(device.queue);
  expect(upload).toMatchObject({ status: 'blocked', cause: 'changed', sentBytes: 0 });

  device.queue.replaceSource(upload!.id, source);
  await device.sendOriginals();
  await settled();
  const [after, ...others] = await photos();
  expect(others).toEqual([]);
  expect((await listItems(guest)).items).toMatchObject([{ id: after!.id, photoId: before!.id }]);
  expect(bytes.equals(await readBytes(guest, after!))).toBe(true);
});

test('signing out and the sweep leave showing photos waiting', async () => {
  const { device, guest, used } = await setUp(async ({ account }) =>
    openWorkspace(await anotherDevice(server, account)),
  );
  device.queue.close();
  await device.open.account.api.call(signOut);
  server.clock.advance(8 * DAY);
  await sweepUploads.run(server.ctx);
  expect([await namesSeen(guest), await used()]).toEqual([['a.jpg', 'b.jpg', 'c.jpg'], 3000]);
});
