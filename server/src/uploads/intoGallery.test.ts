import { deleteGallery, postGallery } from '@glassine/core/api/contracts/galleries';
import { removeFiles, renameSection } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { confirmLeftOut, leftOutOf } from '@glassine/core/galleries/leftOut';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { GB } from '@glassine/core/rules/sizes';
import {
  queueForGallery,
  type GalleryOutcome,
} from '@glassine/core/uploads/galleries/queueForGallery';
import { hasWorkLeft } from '@glassine/core/uploads/queue/upload';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { pathsOnServer } from '../../../dev/testing/library';
import { pressAndLoseReply } from '../../../dev/testing/lostReplies';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { uploadFiles } from '../../../dev/testing/uploads';
import { galleryDevice, photoAt } from '../../../dev/testing/uploadsGallery';
import { memoryQueueStore, uploadsIn } from '../../../dev/testing/uploadsQueue';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

function deviceOf(...args: Parameters<typeof galleryDevice>) {
  const device = galleryDevice(...args);
  onTestFinished(() => device.queue.close());
  return device;
}

const SHOOT = [
  photoAt('Wedding/Ceremony/c1.jpg', '14:00'),
  photoAt('Wedding/Ceremony/c2.jpg', '14:30'),
  photoAt('Wedding/Getting ready/g1.jpg', '09:00'),
  photoAt('Wedding/Ceremony/c1.xmp'),
];

async function setUp({ paused = false } = {}) {
  const open = await newStudio(server);
  const store = memoryQueueStore();
  const device = deviceOf(open, { store });
  device.queue.setConditions({ paused });
  const { galleryId } = (await queueForGallery(
    device,
    { title: 'Wedding' },
    SHOOT,
  )) as GalleryOutcome;
  if (!paused) await device.sendOriginals();
  const to = { id: galleryId!, title: 'Wedding' };
  const sections = async (id = to.id) =>
    (await loadContents(open, id)).arrangement.sections.map(
      ({ name, fileIds }) =>
        `${name}: ${fileIds.map((one) => open.library.get(one)?.name).join(' ')}`,
    );
  return { open, store, device, to, sections };
}

test('a folder makes a Library folder and a dated gallery, with its sections in the order shot', async () => {
  const { open, to, sections } = await setUp();
  expect(await sections()).toEqual(['Getting ready: g1.jpg', 'Ceremony: c1.jpg c2.jpg']);
  expect((await loadContents(open, to.id)).gallery.dateline).toBe('4 January 2027');
  expect(await pathsOnServer(open)).toContain('Wedding/Ceremony/c1.xmp');
});

test('another shoot of the same name gets a folder of its own, and the same shoot is not sent twice', async () => {
  const { open, device, to, sections } = await setUp();
  const sameShoot = vi.spyOn(device.ask, 'sameShoot').mockResolvedValue('another');
  await queueForGallery(device, { title: 'Wedding' }, [photoAt('Wedding/other.jpg')]);
  await device.sendOriginals();
  expect(await pathsOnServer(open)).toContain('Wedding (2)/other.jpg');
  expect(sameShoot).not.toHaveBeenCalled();

  const again = (await queueForGallery(device, { title: 'Wedding' }, SHOOT)) as GalleryOutcome;
  expect(again.batchId).toBeUndefined();
  expect(again.galleryId).not.toBe(to.id);
  expect(await sections(again.galleryId)).toEqual(await sections());
});

test('a finished folder dropped on Galleries again is offered its gallery, and makes no second', async () => {
  const { open, device, to, sections } = await setUp();
  const sameShoot = vi.spyOn(device.ask, 'sameShoot').mockResolvedValueOnce(null);
  const files = [...SHOOT, photoAt('Wedding/Ceremony/c3.jpg', '15:00')];
  const drop = () => queueForGallery(device, { title: 'Wedding' }, files);
  expect(await drop()).toBeNull();
  expect(sameShoot).toHaveBeenCalledWith(expect.objectContaining(to));
  expect(await drop()).toMatchObject({ galleryId: to.id, unchanged: 3 });
  await device.sendOriginals();
  expect(await sections()).toEqual(['Getting ready: g1.jpg', 'Ceremony: c1.jpg c2.jpg c3.jpg']);
  expect(await rowsOf(open, 'galleries')).toHaveLength(1);
});

test('numbered folders give their sections the order and not the numbers, later ones too', async () => {
  const { open, device, sections } = await setUp();
  const first = [photoAt('Como/01 Highlights/h.jpg', '20:00')];
  const { galleryId: id } = (await queueForGallery(
    device,
    { title: 'Como' },
    first,
  )) as GalleryOutcome;
  await device.sendOriginals();
  const later = [photoAt('3 Prep/p.jpg', '09:00'), photoAt('2 Vows/v.jpg', '14:00')];
  await queueForGallery(device, { id, title: 'Como' }, later);
  await device.sendOriginals();
  expect(await sections(id)).toEqual(['Highlights: h.jpg', 'Vows: v.jpg', 'Prep: p.jpg']);
  expect(await pathsOnServer(open)).toContain('Como/2 Vows/v.jpg');
});

test('a photo that waits for its place is not called left out, by any device', async () => {
  const { open, to } = await setUp();
  const idOf = (name) => open.library.descendants(null).find((item) => item.name === name)?.id;
  await uploadFiles(open, [{ name: 'stray.jpg', bytes: Uint8Array.of(1) }], idOf('Wedding'));
  const second = deviceOf(open);
  await queueForGallery(second, to, [photoAt('new.jpg'), photoAt('film.mov')]);
  await second.galleriesReady();
  const seenUnplaced = [idOf('stray.jpg'), idOf('new.jpg')];
  expect(await confirmLeftOut(open, to.id, seenUnplaced)).toBeNull();
  await second.sendOriginals();
  expect(await confirmLeftOut(open, to.id, seenUnplaced)).toEqual([idOf('stray.jpg')]);
});

test('a folder picked again after a lost reply makes one gallery, which no later shoot joins', async () => {
  const open = await newStudio(server);
  const device = deviceOf(open);
  const pick = (seed, name = 'a.jpg') =>
    queueForGallery(device, { title: 'Wedding', seed }, [photoAt(`Wedding/${name}`)]);
  const seed = await pressAndLoseReply(open.account.api, postGallery, pick);
  await pick(seed);
  await pick(seed, 'other.jpg');
  await device.sendOriginals();
  expect(await rowsOf(open, 'galleries')).toMatchObject([{ itemCount: 1 }, { itemCount: 1 }]);
  expect(await pathsOnServer(open)).toEqual([
    'Wedding',
    'Wedding (2)',
    'Wedding (2)/other.jpg',
    'Wedding/a.jpg',
  ]);
});

test('the folder dropped again adds its new files, follows renames and leaves removed photos out', async () => {
  const { open, device, to, sections } = await setUp();
  const removed = open.library.descendants(null).find(({ name }) => name === 'c2.jpg')!;
  await rearrangeGallery(open, to.id, (now) =>
    removeFiles(renameSection(now, 'Ceremony', 'Vows'), [removed.id]),
  );
  const more = [
    photoAt('Wedding/Ceremony/c3.jpg', '15:00'),
    photoAt('Wedding/Party/p1.jpg', '20:00'),
  ];
  expect(await queueForGallery(device, to, [...SHOOT, ...more])).toMatchObject({ unchanged: 3 });
  await queueForGallery(device, to, [photoAt('Getting ready/g2.jpg', '10:00')]);
  await device.sendOriginals();
  expect(await sections()).toEqual([
    'Getting ready: g1.jpg g2.jpg',
    'Vows: c1.jpg c3.jpg',
    'Party: p1.jpg',
  ]);
  expect(await pathsOnServer(open)).toEqual(
    expect.arrayContaining(['Wedding/Ceremony/c3.jpg', 'Wedding/Getting ready/g2.jpg']),
  );
});

test('loose files go by capture time, to no section, or to the section that they were dropped on', async () => {
  const { open, device, to, sections } = await setUp();
  await queueForGallery(device, to, [photoAt('early.jpg', '10:00'), photoAt('late.jpg', '14:10')]);
  const loose = vi.spyOn(device.ask, 'loose').mockResolvedValue('noSection');
  await queueForGallery(device, to, [photoAt('apart.jpg', '14:20')]);
  const sectionId = (await loadContents(open, to.id)).arrangement.sections[0]!.id;
  await queueForGallery(device, { ...to, sectionId }, [photoAt('aimed.jpg', '14:25')]);
  await device.sendOriginals();
  expect(loose).toHaveBeenCalledOnce();
  expect(await sections()).toEqual([
    ': apart.jpg',
    'Getting ready: g1.jpg early.jpg aimed.jpg',
    'Ceremony: c1.jpg late.jpg c2.jpg',
  ]);
});

test('a matching file is offered as a new version, which is current only once its original has arrived', async () => {
  const { open, to, sections } = await setUp();
  const device = deviceOf(open);
  const versions = vi.spyOn(device.ask, 'versions');
  const before = await sections();
  await queueForGallery(device, to, [photoAt('c1-Edit.jpg', '14:00')]);
  expect(versions.mock.calls[0]![0].map(({ photo }) => photo.name)).toEqual(['c1.jpg']);
  await device.galleriesReady();
  expect(await sections()).toEqual(before);

  await queueForGallery(device, to, [photoAt('c1-Final.jpg', '14:00')]);
  await device.sendOriginals();
  expect(await sections()).toEqual(['Getting ready: g1.jpg', 'Ceremony: c1-Final.jpg c2.jpg']);
});

test('among retouched files, one that matches no photo is named, and neither sent nor counted', async () => {
  const { open, device, to, sections } = await setUp();
  const files = [photoAt('c1-Edit.jpg', '14:00'), photoAt('mask.jpg', '14:00')];
  const outcome = await queueForGallery(device, { ...to, onlyVersions: true }, files);
  expect(outcome).toMatchObject({ unmatched: [{ name: 'mask.jpg' }] });
  const batch = device.queue.snapshot().batches.find(({ id }) => id === outcome.batchId);
  expect(batch.tally.files).toBe(1);
  await device.sendOriginals();
  expect((await pathsOnServer(open)).join()).not.toContain('mask');
  expect(await sections()).toEqual(['Getting ready: g1.jpg', 'Ceremony: c1-Edit.jpg c2.jpg']);
});

test('a second round of retouching is stored beside the first', async () => {
  const { open, device, to } = await setUp();
  for (const round of ['Edit', 'Final']) {
    const files = Object.entries({ c1: '14:00', c2: '14:30', g1: '09:00' }).map(([name, time]) =>
      photoAt(`${round}/${name}-${round}.jpg`, time),
    );
    await queueForGallery(device, to, files);
    await device.sendOriginals();
  }
  const final = open.library.descendants(null).find(({ name }) => name === 'c1-Final.jpg');
  expect(open.library.path(final.parentId).map(({ name }) => name)).toEqual(['Wedding', 'Final']);
});

test('after a restart, the folder dropped on Galleries again carries on into its gallery and sections', async () => {
  const { open, store, device, to, sections } = await setUp({ paused: true });
  device.queue.close();
  const restarted = deviceOf(open, { store });
  await restarted.queue.restore();
  expect(await queueForGallery(restarted, { title: 'Wedding' }, SHOOT)).toEqual({
    galleryId: to.id,
    unchanged: 0,
  });
  await restarted.sendOriginals();
  expect(await sections()).toEqual(['Getting ready: g1.jpg', 'Ceremony: c1.jpg c2.jpg']);
});

test('files whose gallery has been deleted still reach the Library', async () => {
  const { open, device, to } = await setUp({ paused: true });
  await open.account.api.call(deleteGallery, { params: to });
  device.queue.setConditions({ paused: false });
  await device.sendOriginals();
  expect(uploadsIn(device.queue).filter(hasWorkLeft)).toEqual([]);
  expect(await pathsOnServer(open)).toContain('Wedding/Ceremony/c2.jpg');
});

test('closing the upgrade prompt makes no folder and no gallery', async () => {
  const device = deviceOf(await newStudio(server));
  vi.spyOn(device.ask, 'overLimit').mockResolvedValue(null);
  const film = { ...photoAt('Wedding/film.mov'), size: 3 * GB };
  expect(await queueForGallery(device, { title: 'Wedding' }, [...SHOOT, film])).toBeNull();
  expect(await pathsOnServer(device.open)).toEqual([]);
  expect(await device.open.rows.fetch('galleries')).toEqual([]);
});

test('a RAW goes to the Library, and to the gallery only if its frame has no JPEG', async () => {
  const { open, device, to, sections } = await setUp();
  await queueForGallery(device, to, [
    photoAt('Wedding/Ceremony/c1.CR3', '14:00'),
    photoAt('Wedding/Ceremony/c3.CR3', '15:00'),
    photoAt('Wedding/Ceremony/C3.JPG', '15:00'),
    photoAt('Wedding/Ceremony/c4.jpg', '15:10'),
    photoAt('Wedding/RAW/c4.CR3', '15:10'),
    photoAt('Wedding/RAW/g1.NEF', '16:00'),
  ]);
  await device.sendOriginals();
  expect((await sections()).slice(1)).toEqual([
    'Ceremony: c1.jpg c2.jpg C3.JPG c4.jpg',
    'RAW: g1.NEF',
  ]);
  const leftOut = leftOutOf((await loadContents(open, to.id)).arrangement, open.library);
  expect(leftOut.map(({ file }) => file.name)).toEqual(['c1.CR3', 'c3.CR3', 'c4.CR3', 'c1.xmp']);
});
