import { signOut } from '@glassine/core/api/contracts/accounts';
import { abortFile, countPicked } from '@glassine/core/api/contracts/uploads';
import { DAY } from '@glassine/core/clock';
import { PART_PLAIN_BYTES } from '@glassine/core/crypto/contentSizes';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { isFile } from '@glassine/core/library/item';
import { updateRecords } from '@glassine/core/library/updateRecords';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import {
  queueForGallery,
  type GalleryOutcome,
} from '@glassine/core/uploads/galleries/queueForGallery';
import { finishOriginals } from '@glassine/core/uploads/picking/awaitedOriginals';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import { hasWorkLeft } from '@glassine/core/uploads/queue/upload';
import { listItems } from '@glassine/core/visitors/sharedItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { anotherDevice, signUp } from '../../../dev/testing/accounts';
import { arriveAs } from '../../../dev/testing/activity';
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
  const settled = () =>
    vi.waitFor(() => expect(uploadsIn(device.queue).filter(hasWorkLeft)).toEqual([]), 20_000);
  return { owner, device, guest, batchId: batchId!, photos, used, settled };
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
