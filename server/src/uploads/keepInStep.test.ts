import { deleteGallery } from '@glassine/core/api/contracts/galleries';
import { fileIdsOf, photoIdOf, removeFiles } from '@glassine/core/galleries/arrangement';
import { createGallery, rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { updateRecords } from '@glassine/core/library/updateRecords';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { UploadError } from '@glassine/core/uploads/failures';
import { TiedFolders } from '@glassine/core/uploads/folders/tiedFolders';
import { queueForGallery } from '@glassine/core/uploads/galleries/queueForGallery';
import type { SourceFile } from '@glassine/core/uploads/picking/source';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { readBack } from '../../../dev/testing/uploads';
import { createManualClock } from '../../../dev/testing/uploadsClock';
import { galleryDevice, photoAt } from '../../../dev/testing/uploadsGallery';
import { memoryQueueStore, uploadsIn } from '../../../dev/testing/uploadsQueue';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function setUp() {
  const open = await newStudio(server);
  const device = galleryDevice(open);
  onTestFinished(() => device.queue.close());
  const { id } = await createGallery(open, { title: 'Wedding' }, []);
  const [clock, store, folder] = [
    createManualClock(),
    memoryQueueStore(),
    new Map<string, SourceFile>(),
  ];
  const access = { list: vi.fn(async () => [...folder.values()]), forget: vi.fn() };
  const launch = () => new TiedFolders({ clock, store, access, pickingFor: () => device });
  const tie = {
    id: 'h',
    workspaceId: open.workspace.id,
    galleryId: id,
    name: 'Export',
    showsAtOnce: false,
  };
  let writes = 0;

  const it = {
    ...{ open, device, id, folder, access, store, tie, launch, ties: launch() },
    /** As in a browser, what was read of a file before it was written again can be read no more. */
    write(path: string, time: string, edit = '') {
      const { read, ...facts } = photoAt(`Export/${path}`, time, edit);
      const file: SourceFile = {
        ...facts,
        modifiedAt: ++writes,
        read: (span) =>
          folder.get(path) === file ? read(span) : Promise.reject(new UploadError('changed')),
      };
      folder.set(path, file);
    },
    glance: () => it.ties.task.run(id, new AbortController().signal),
    async look() {
      await it.glance();
      clock.advance(30_000);
      await it.glance();
    },
    sync: () => it.look().then(device.sendOriginals),
    waiting: () => it.ties.all[0]!.waiting,
    async photoIds() {
      const { arrangement } = await loadContents(open, id);
      return fileIdsOf(arrangement).map((fileId) => photoIdOf(arrangement, fileId));
    },
    async shown() {
      const { sections } = (await loadContents(open, id)).arrangement;
      const lines = sections.flatMap(({ name, fileIds }) =>
        fileIds.map(async (one) => `${name} ${await readBack(open, open.library.get(one)!)}`),
      );
      return (await Promise.all(lines)).map((line) => line.replace(' original of', '').trim());
    },
  };
  await it.ties.save(tie);
  return it;
}

test('new files are added, changed ones become versions, and nothing is deleted or comes back', async () => {
  const it = await setUp();
  it.write('Church/1.jpg', '10:00');
  await it.glance();
  expect([it.ties.all[0], uploadsIn(it.device.queue)]).toMatchObject([
    { lookedAt: 0, unfinished: 1 },
    [],
  ]);
  await it.look();
  it.write('Church/2.jpg', '11:00');
  it.write('Party/1.jpg', '20:00');
  it.write('Party/3.jpg.tmp', '21:00');
  await it.sync();
  expect(it.device.queue.snapshot().batches).toHaveLength(1);
  const [first, second, third] = await it.photoIds();

  await rearrangeGallery(it.open, it.id, (now) => removeFiles(now, [second!]));
  it.write('Church/1.jpg', '10:00', ' warmer');
  it.write('Church/1-bw.jpg', '10:01');
  it.write('Church/2.jpg', '11:00', ' warmer');
  it.folder.delete('Party/1.jpg');
  await it.sync();
  it.write('Church/1.jpg', '10:00', ' cooler');
  it.write('Church/1-bw.jpg', '10:01');
  await it.sync();
  expect(await it.shown()).toEqual([
    'Church 10:00 1.jpg cooler',
    'Church 10:01 1-bw.jpg',
    'Party 20:00 1.jpg',
  ]);
  expect(await it.photoIds()).toEqual([first, expect.any(String), third]);
  expect(uploadsIn(it.device.queue)).toHaveLength(1);

  it.ties = it.launch();
  const hashing = vi.spyOn(it.device.queue, 'contentHashOf');
  await it.look();
  expect([hashing.mock.calls, it.ties.all[0]]).toMatchObject([[], { files: 3, waiting: [] }]);
});

test('a check adds the files that the browser does not list, once, and is asked for at each launch', async () => {
  const it = await setUp();
  it.access.list.mockImplementation(async () => [it.folder.get('1.jpg')!]);
  it.write('1.jpg', '10:00');
  it.write('Who?.jpg', '11:00');
  await it.sync();
  const check = () => it.ties.addUnlisted(it.id, [...it.folder.values()]);
  expect([await check(), it.ties.all[0]!.isChecked]).toEqual([1, true]);
  await it.sync();
  expect(await it.shown()).toEqual(['10:00 1.jpg', '11:00 Who?.jpg']);

  it.ties = it.launch();
  await it.look();
  expect([it.ties.all[0]!.isChecked, await check()]).toEqual([undefined, 0]);
});

test('another capture time or camera waits for a question, as it does when the folder is dropped', async () => {
  const it = await setUp();
  it.write('1.jpg', '10:00');
  it.write('2.jpg', '11:00');
  await it.sync();
  const before = await it.photoIds();
  await updateRecords(it.open, [before[1]!], () => ({
    studio: { camera: { model: 'Nikon Z 8' } },
  }));
  it.write('1.jpg', '10:30');
  it.write('2.jpg', '11:00', ' by Sam');
  await it.sync();
  expect(it.waiting().map(({ differs }) => differs)).toEqual(['time', 'camera']);

  const ask = vi.spyOn(it.device.ask, 'versions').mockResolvedValue(null);
  await queueForGallery(it.device, { id: it.id, title: 'Wedding' }, [...it.folder.values()]);
  expect(await it.ties.accept(it.id, it.waiting())).toBe(false);
  const asked = [[{ differs: 'time' }, { differs: 'camera' }]];
  expect(ask.mock.calls).toMatchObject([asked, asked]);
  expect(await it.shown()).toEqual(['10:00 1.jpg', '11:00 2.jpg']);

  ask.mockImplementation(async (found) => found.slice(1));
  await it.ties.accept(it.id, it.waiting());
  await it.sync();
  it.write('1.jpg', '10:30', ' warmer');
  await it.sync();
  expect(await it.shown()).toEqual(['10:00 1.jpg', '10:30 1.jpg warmer', '11:00 2.jpg by Sam']);
  expect(await it.photoIds()).toEqual([before[0], expect.any(String), before[1]]);
});

test('a published gallery’s arrivals wait for a look, unless the owner chose otherwise', async () => {
  const it = await setUp();
  it.write('1.jpg', '10:00');
  await queueForGallery(it.device, { id: it.id, title: 'Wedding' }, [...it.folder.values()]);
  await it.device.sendOriginals();
  await publishWithLink(it.open, it.id, OPEN_TO_ANYONE);
  for (const n of [2, 3, 4]) it.write(`${n}.jpg`, `1${n}:00`);
  await it.sync();
  const [two, three, four] = it.waiting();
  expect([two!.file.name, await it.shown()]).toEqual(['2.jpg', ['10:00 1.jpg']]);

  it.write('4.jpg', '14:00', ' unseen');
  await it.ties.accept(it.id, [two!, four!]);
  await it.ties.accept(it.id, [two!]);
  await it.ties.leaveOut(it.id, [three!]);
  it.ties = it.launch();
  await it.sync();
  expect([it.waiting().length, await it.shown()]).toEqual([1, ['10:00 1.jpg', '12:00 2.jpg']]);

  await it.ties.save({ ...it.tie, showsAtOnce: true });
  await it.sync();
  expect(await it.shown()).toEqual(['10:00 1.jpg', '12:00 2.jpg', '14:00 4.jpg unseen']);
});

test('a file that is exported again before its original has left is still one photo', async () => {
  const it = await setUp();
  it.write('1.jpg', '10:00');
  await it.look();
  await it.device.galleriesReady();
  const [first] = await it.photoIds();
  it.device.queue.setConditions({ paused: true });
  it.write('2.jpg', '11:00');
  await it.look();
  it.write('1.jpg', '10:00', ' warmer');
  it.write('2.jpg', '11:00', ' warmer');
  await it.look();
  it.device.queue.setConditions({ paused: false });
  await it.sync();
  expect(await it.shown()).toEqual(['10:00 1.jpg warmer', '11:00 2.jpg warmer']);
  expect((await it.photoIds())[0]).toBe(first);
  expect(uploadsIn(it.device.queue).map(({ status }) => status)).toEqual(['done', 'done']);
});

test('a folder that cannot be read says why and when it last was, and a deleted gallery lets go of it', async () => {
  const it = await setUp();
  await it.glance();
  it.ties = it.launch();
  it.access.list.mockRejectedValueOnce(new UploadError('not_allowed'));
  await it.glance();
  expect(it.ties.all).toMatchObject([{ fault: 'notAllowed', lookedAt: 0 }]);
  await it.look();
  expect(it.ties.all).toMatchObject([{ fault: undefined, lookedAt: 30_000 }]);

  await it.open.account.api.call(deleteGallery, { params: { id: it.id } });
  await it.open.rows.sync();
  await it.glance();
  expect([it.ties.all, await it.store.keys(''), it.access.forget.mock.calls]).toEqual([
    [],
    [],
    [['h']],
  ]);
});
