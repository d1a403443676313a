import { randomBytes, randomUUID } from 'node:crypto';
import { withText } from '@glassine/core/activity/comments';
import {
  savedClients,
  savedOpenThreads,
  savedThreads,
} from '@glassine/core/activity/savedComments';
import { offline } from '@glassine/core/api/errors';
import { readWhole } from '@glassine/core/downloads/streams';
import { fileIdsOf } from '@glassine/core/galleries/arrangement';
import { savedArrangement } from '@glassine/core/galleries/loadGalleries';
import { keepComments } from '@glassine/core/kept/keepComments';
import { KeptShoots } from '@glassine/core/kept/keptShoots';
import { deviceFull } from '@glassine/core/kept/pieces';
import { fetchKept, followKept } from '@glassine/core/kept/tasks';
import { createFolder } from '@glassine/core/library/createFolder';
import { renameItem } from '@glassine/core/library/renameItem';
import { readOrReplay } from '@glassine/core/sync/savedReplies';
import { removeTeammate } from '@glassine/core/team/manageTeam';
import { restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { memoryStore } from '../../../dev/standIns/memoryDevice';
import { signUp } from '../../../dev/testing/accounts';
import { arriveAs } from '../../../dev/testing/activity';
import { startDevice } from '../../../dev/testing/exporting';
import { startTestServer } from '../../../dev/testing/server';
import { draftGallery, publishGallery } from '../../../dev/testing/sharing';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { addMember, teammateOf } from '../../../dev/testing/team';
import { uploadFiles } from '../../../dev/testing/uploads';

const server = await startTestServer();
afterAll(() => server.close());

const { signal } = new AbortController();
const photo = (name, size = 1000) => ({
  name,
  bytes: randomBytes(size),
  thumbnail: randomBytes(10),
  preview: randomBytes(100),
});

async function setUp(sent = [photo('One.jpg'), photo('Two.jpg')], member?) {
  const open = await newStudio(server);
  if (member) await addMember(open.account, member, { [open.workspace.id]: 'viewer' });
  const folder = await createFolder(open, null, 'Dolomites');
  const files = await uploadFiles(open, sent, folder.id);
  const held = new Map();
  const store = memoryStore(held);
  const device = startDevice(member ?? open.account);
  await device.hub.refresh();
  const kept = new KeptShoots({ ...device, store });
  const fail = () => Promise.reject(offline());
  const cutOff = { ...device, account: { ...device.account, api: { call: fail, download: fail } } };
  async function catchUp() {
    await followKept(device, kept).run(open.workspace.id, signal);
    await fetchKept(device, kept, 'online').run('', signal);
    await kept.load();
  }
  async function restartOffline() {
    const cold = new KeptShoots({ ...cutOff, store });
    await cold.load();
    return cold;
  }
  return { open, folder, sent, files, held, store, device, cutOff, kept, catchUp, restartOffline };
}

test('originals open offline after a restart, at any range, and are stored only as ciphertext', async () => {
  const { folder, sent, files, held, kept, catchUp, restartOffline } = await setUp([
    photo('Film.mov', 5_000_000),
    photo('Empty.txt', 0),
  ]);
  await kept.keep(folder, 'originals', files);
  expect(kept.list).toMatchObject([{ files: 2, doneBytes: 0, totalBytes: 5_000_220 }]);
  await catchUp();

  const cold = await restartOffline();
  expect(cold.list).toMatchObject([{ name: 'Dolomites', isWhole: true, doneBytes: 5_000_220 }]);
  for (const [index, file] of files.entries())
    expect(sent[index].bytes.equals(await readWhole(cold.open(file)))).toBe(true);
  const range = { start: 2_000_000, end: 4_300_000 };
  const middle = await cold.open(files[0]).read(range);
  expect(sent[0].bytes.subarray(range.start, range.end).equals(middle)).toBe(true);
  expect(Buffer.concat([...held.values()]).includes(sent[0].preview)).toBe(false);

  await cold.keep(folder, 'previews', files);
  expect([cold.hasOriginal(files[0]), cold.heldBytes]).toEqual([false, 220]);
  await cold.remove(folder.id);
  expect(held.size).toBe(0);
});

test('a folder follows what is added below it, renamed, deleted and restored', async () => {
  const { open, folder, files, held, kept, catchUp } = await setUp();
  await kept.keep(folder, 'previews', files);
  const inner = await createFolder(open, folder.id, 'Day 2');
  const [added] = await uploadFiles(open, [photo('Three.jpg')], inner.id);
  await catchUp();
  await trashItems(open, [files[0].id]);
  await renameItem(open, folder.id, 'Alps');
  await catchUp();
  expect(kept.list).toMatchObject([{ name: 'Alps', files: 2, isWhole: true }]);
  expect(await kept.read(added, 'preview')).toHaveLength(100);
  expect(await kept.read(files[0], 'preview')).toBeUndefined();

  await trashItems(open, [folder.id]);
  await catchUp();
  expect([kept.list, held.size]).toEqual([[], 0]);
  await open.sync();
  await restoreItems(open, [folder.id]);
  await catchUp();
  expect(kept.list).toMatchObject([{ files: 2, isWhole: true }]);
});

test('a gallery opens offline, and keeps the photos that it shares with a removed folder', async () => {
  const { open, folder, files, cutOff, kept, catchUp } = await setUp();
  const gallery = await draftGallery(open, { title: 'Picks', itemIds: [files[1].id] });
  await kept.keep(folder, 'originals', files);
  await kept.keep({ ...gallery, kind: 'gallery', name: 'Picks' }, 'previews', []);
  await catchUp();
  expect(kept.heldBytes).toBe(2220);
  await kept.remove(folder.id);
  expect(kept.list).toMatchObject([{ isWhole: true, totalBytes: 110 }]);
  const arrangement = await readOrReplay(cutOff, savedArrangement(open.workspace, gallery.id));
  expect(fileIdsOf(arrangement)).toEqual([files[1].id]);
});

test('a gallery’s comments open offline, as they are written and deleted', async () => {
  const { open, files, device, cutOff, kept } = await setUp();
  const [one, two] = files.map(({ id }) => id);
  const { gallery, url } = await publishGallery(open, { title: 'Picks', itemIds: [one, two] });
  const [ana, commentId] = [await arriveAs(server, url, 'Ana'), randomUUID()];
  await ana.comment(one, 'Warmer', commentId);
  const connected = new Promise((resolve) => device.hub.onEvent('connected', resolve));
  onTestFinished(device.hub.connect());
  await connected;
  const [task, ask] = [keepComments(device, kept), vi.fn()];
  onTestFinished(task.watch(ask));
  async function textsOffline(saved) {
    const { comments } = await readOrReplay<any>(cutOff, saved);
    const opening = comments.map((row) => withText(open.account.primitives, gallery.key, row));
    return (await Promise.all(opening)).map(({ text }) => text);
  }

  await kept.keep({ ...gallery, kind: 'gallery', name: 'Picks' }, 'previews', []);
  expect(ask).toHaveBeenCalledWith(gallery.id);
  await task.run(gallery.id, signal);
  await expect.poll(() => textsOffline(savedThreads(gallery.id, one))).toEqual(['Warmer']);
  expect(await readOrReplay(cutOff, savedClients(gallery.id))).toMatchObject([{ label: 'Ana' }]);

  await ana.comment(two, 'Crop');
  await ana.send({ id: randomUUID(), type: 'deleteComment', commentId });
  const reads = [one, two].map((id) => savedThreads(gallery.id, id));
  await expect
    .poll(
      async () => {
        await task.run(gallery.id, signal);
        return Promise.all([...reads, savedOpenThreads(gallery.id)].map(textsOffline));
      },
      { timeout: 10_000 },
    )
    .toEqual([[], ['Crop'], ['Crop']]);
});

test('a full disk is told, and a piece that has gone bad is fetched again', async () => {
  const { folder, sent, files, held, store, kept, catchUp } = await setUp();
  const { set } = store;
  store.set = () => Promise.reject(deviceFull());
  await kept.keep(folder, 'previews', files);
  await expect(catchUp()).rejects.toMatchObject({ code: 'device_full' });
  expect(kept.list).toMatchObject([{ isWhole: false, error: { code: 'device_full' } }]);

  store.set = set;
  await catchUp();
  for (const bytes of held.values()) bytes[15] ^= 1;
  expect(await kept.read(files[0], 'preview')).toBeUndefined();
  await catchUp();
  expect(sent[0].preview.equals(await kept.read(files[0], 'preview'))).toBe(true);
});

test('a removed member’s copy is deleted at the next contact', async () => {
  const member = await signUp(server);
  const { open, folder, files, held, device, kept, catchUp } = await setUp(undefined, member);
  await kept.keep(folder, 'originals', files);
  await catchUp();
  expect(held.size).toBe(6);
  await removeTeammate(open.account, await teammateOf(open.account, member));
  await device.hub.refresh();
  await catchUp();
  expect([kept.list, held.size, await device.vault.keys('kept')]).toEqual([[], 0, []]);
});
