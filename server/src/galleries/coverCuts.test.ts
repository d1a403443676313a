import { currentRendition } from '@glassine/core/crypto/renditions';
import { cutWaitingCovers } from '@glassine/core/galleries/cutCovers';
import { restyleGallery } from '@glassine/core/galleries/editGallery';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { readJpegHeader } from '@glassine/core/previews/jpegHeader';
import { saveWatermark, STANDARD_WATERMARK } from '@glassine/core/watermarks/watermark';
import { afterAll, expect, test, vi } from 'vitest';
import { arriveAs } from '../../../dev/testing/activity';
import { hideAs, linkFor } from '../../../dev/testing/audiences';
import { coverPhoto, cutCovers, shrinkInNode } from '../../../dev/testing/covers';
import { openWorkspace } from '../../../dev/testing/library';
import { lengthen } from '../../../dev/testing/portalFiles';
import { startTestServer } from '../../../dev/testing/server';
import { draftGallery, visit } from '../../../dev/testing/sharing';
import { newStudio, readBytes } from '../../../dev/testing/sharingStudio';
import { uploadFiles } from '../../../dev/testing/uploads';
import { markPhotos } from '../../../dev/testing/watermarks';

const server = await startTestServer();
afterAll(() => server.close());
const photo = await coverPhoto();

/** A draft of two photos, whose cover is the second. A third is only in the Library. */
async function draft() {
  const open = await newStudio(server);
  const ids = (await uploadFiles(open, lengthen([photo], 3))).map(({ id }) => id);
  const design = { title: 'Coast', itemIds: ids.slice(0, 2), coverFileId: ids[1] };
  return { open, ids, design, id: (await draftGallery(open, design)).id };
}

const hasCut = async ({ url }) => (await visit(server, url)).gallery.hasCoverCut;

async function coverAt({ url }, variant = 'cover') {
  const link = await visit(server, url);
  const { cover } = link.gallery;
  return Buffer.from(await readBytes(link, cover, currentRendition(cover, variant)));
}

/** How many cuts another device finds to make. */
async function cutsDue({ account }) {
  const shrink = vi.fn(shrinkInNode);
  const open = await openWorkspace(account);
  await cutWaitingCovers(open, shrink);
  return shrink.mock.calls.length;
}

test('the cut follows publishing, the focal point, the theme and a new version, and nothing else', async () => {
  const { open, id, ids } = await draft();
  expect(await cutsDue(open)).toBe(0);
  const client = await linkFor(open, id, 'client');
  const changes = [
    async () => {},
    () => restyleGallery(open, id, { focalPoint: { x: 0.1, y: 0.5 } }),
    () => restyleGallery(open, id, { theme: 1 }),
    () => replacePhotos(open, id, [{ oldFileId: ids[1], newFileId: ids[2] }]),
  ];
  for (const change of changes) {
    await change();
    expect([await hasCut(client), await cutsDue(open), await hasCut(client)]).toEqual([
      false,
      1,
      true,
    ]);
  }
  expect(readJpegHeader(await coverAt(client))).toMatchObject({ width: 1368, height: 912 });

  await restyleGallery(open, id, { title: 'North coast' });
  expect([await hasCut(client), await cutsDue(open)]).toEqual([true, 0]);
});

test('Proofs get a cut of the marked preview, never the clean one, nor that of an old mark', async () => {
  const { open, id } = await draft();
  const [client, proofs] = [await linkFor(open, id, 'client'), await linkFor(open, id, 'proofs')];
  await markPhotos(open);
  await cutWaitingCovers(open, async (preview) => preview);
  expect(await hasCut(proofs)).toBe(true);
  expect((await coverAt(proofs)).equals(await coverAt(proofs, 'preview'))).toBe(true);
  expect((await coverAt(proofs)).equals(await coverAt(client))).toBe(false);

  const link = await visit(server, proofs.url);
  const read = (cover) => readBytes(link, cover, currentRendition(cover, 'cover'));
  const clean = (await visit(server, client.url)).gallery.cover;
  await expect(read(clean)).rejects.toMatchObject({ code: 'not_found' });

  await saveWatermark(open.account, { ...STANDARD_WATERMARK, text: 'Northlight' });
  await markPhotos(open);
  await expect(read(link.gallery.cover)).rejects.toMatchObject({ code: 'not_found' });
  expect([await hasCut(client), await cutsDue(open), await hasCut(proofs)]).toEqual([
    true,
    1,
    true,
  ]);
});

test('a hidden cover’s cut is hidden with it', async () => {
  const { open, id, ids } = await draft();
  const [client, guests] = [await linkFor(open, id, 'client'), await linkFor(open, id, 'guests')];
  await cutCovers(open);
  const guest = await visit(server, guests.url);
  const { cover, hasCoverCut } = guest.gallery;
  await hideAs(await arriveAs(server, client.url, 'Ana'), ids[1]);
  expect([hasCoverCut, await hasCut(guests)]).toEqual([true, false]);
  const reading = readBytes(guest, cover, currentRendition(cover, 'cover'));
  await expect(reading).rejects.toMatchObject({ code: 'not_found' });
});

test('galleries that share a cover do not take turns to cut it', async () => {
  const { open, id, design } = await draft();
  const other = await draftGallery(open, { ...design, focalPoint: { x: 1, y: 1 } });
  const links = [await linkFor(open, id, 'client'), await linkFor(open, other.id, 'client')];
  expect([await cutsDue(open), await cutsDue(open)]).toEqual([1, 0]);
  expect((await Promise.all(links.map(hasCut))).sort()).toEqual([false, true]);
});
