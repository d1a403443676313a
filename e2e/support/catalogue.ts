import { createFolder } from '@glassine/core/library/createFolder';
import type { Page } from '@playwright/test';
import { arriveAs } from '../../dev/testing/activity';
import { drawPhoto } from '../../dev/testing/pictures';
import { drawShoot, lengthen, withPictures } from '../../dev/testing/portalFiles';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { galleryOf } from './portal';

const SECTIONS = ['Ceremony', 'Family portraits on the lawn', 'Party'];

/**
 * A wedding in three subfolders, from DSC_4100.jpg on, and one panorama. In each subfolder the first
 * photo has five stars and a keyword, and the second four stars and a red label.
 */
export async function markedShoot(server, perSection: number) {
  const open = await newStudio(server);
  const shoot = await createFolder(open, null, 'Wedding');
  const photos = lengthen(await drawShoot(Math.min(7, perSection)), 3 * perSection);
  const marks = [
    { stars: 5, keywords: ['Mother-in-law', 'Portfolio'], caption: 'Do not send this to Ana' },
    { stars: 4, label: 'red' },
    { stars: 2, label: 'Needs retouching' },
  ];
  for (const name of SECTIONS) {
    const files = photos
      .splice(0, perSection)
      .map((file, at) => ({ ...file, studio: { marks: marks[at] } }));
    if (name === 'Ceremony')
      files.push(
        await withPictures('Panorama.jpg', await drawPhoto(9, { width: 2400, height: 200 })),
      );
    await uploadFiles(open, files, (await createFolder(open, shoot.id, name)).id);
  }
  return { open, shoot };
}

/** The first three of four photos, which were taken a minute apart from 09:00. */
export async function sentSelection(server) {
  const job = await galleryOf(server, await drawShoot(4), { title: 'Berg' });
  await (await arriveAs(server, job.url, 'Ana "A"')).select(job.itemIds.slice(0, 3));
  return job;
}

/** The start of a RAW file: a TIFF directory that points to an EXIF one with the capture time. */
function rawTakenAt(time: string): number[] {
  const directory = (tag, type, count, offset) => [
    1,
    0,
    tag & 255,
    tag >> 8,
    type,
    0,
    count,
    0,
    0,
    0,
    offset,
    ...Array(7).fill(0),
  ];
  return [
    ...Buffer.from('II*\0\x08\0\0\0'),
    ...directory(0x8769, 4, 1, 26),
    ...directory(0x9003, 2, 20, 44),
    ...Buffer.from(`2027:01:04 ${time}:00\0`),
  ];
}

/** Has the folder picker give real handles, to the page's private file system. */
export function offerRawFolder(page: Page) {
  const files = {
    'Card 1/DSC_4100.NEF': rawTakenAt('09:00'),
    'Card 1/DSC_4100.xmp': [1, 2, 3],
    'Card 1/DSC_4103.NEF': rawTakenAt('09:03'),
    'Card 2/DSC_4100.NEF': rawTakenAt('15:00'),
    'Card 2/DSC_4101.NEF': rawTakenAt('15:01'),
  };
  return page.evaluate(async (files) => {
    const create = true;
    const root = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('RAW', { create });
    for (const [path, bytes] of Object.entries(files)) {
      const [card, name] = path.split('/');
      const file = await (
        await root.getDirectoryHandle(card, { create })
      ).getFileHandle(name, { create });
      await new Blob([Uint8Array.from(bytes)]).stream().pipeTo(await file.createWritable());
    }
    window.showDirectoryPicker = async ({ mode }) => (mode === 'readwrite' ? root : undefined);
  }, files);
}

export const readRawFolder = (page: Page) =>
  page.evaluate(async () => {
    const files = {};
    async function read(folder, above: string) {
      for await (const [name, entry] of folder) {
        if (entry.kind === 'file') files[above + name] = await (await entry.getFile()).text();
        else await read(entry, `${above}${name}/`);
      }
    }
    await read(await (await navigator.storage.getDirectory()).getDirectoryHandle('RAW'), '');
    return files;
  });
