import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { listSharedVersions } from '@glassine/core/api/contracts/reviewVisits';
import { changeLink } from '@glassine/core/api/contracts/sharing';
import { getMarkingProgress } from '@glassine/core/api/contracts/watermarks';
import { saveBrand } from '@glassine/core/brand/brand';
import { bytesToText, textToBytes } from '@glassine/core/bytes';
import { currentRendition } from '@glassine/core/crypto/renditions';
import { addItems } from '@glassine/core/galleries/addItems';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { editLink } from '@glassine/core/sharing/editLink';
import { settleOwedGrants } from '@glassine/core/sharing/owedGrants';
import { queueForGallery } from '@glassine/core/uploads/galleries/queueForGallery';
import { sourceFromItem } from '@glassine/core/uploads/picking/librarySource';
import { savePictures } from '@glassine/core/uploads/sending/storeFile';
import { markWaitingPhotos } from '@glassine/core/watermarks/markPhotos';
import { saveWatermark, STANDARD_WATERMARK } from '@glassine/core/watermarks/watermark';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { arriveAs } from '../../../dev/testing/activity';
import { linkFor } from '../../../dev/testing/audiences';
import { openWorkspace } from '../../../dev/testing/library';
import { buyPro, lapsePro } from '../../../dev/testing/plan';
import { startTestServer } from '../../../dev/testing/server';
import { draftGallery, visit } from '../../../dev/testing/sharing';
import { addFiles, newStudio, readText } from '../../../dev/testing/sharingStudio';
import { addMember } from '../../../dev/testing/team';
import { uploadFiles } from '../../../dev/testing/uploads';
import { galleryDevice, photoAt } from '../../../dev/testing/uploadsGallery';
import { drawInNode, markPhotos } from '../../../dev/testing/watermarks';

const server = await startTestServer();
afterAll(() => server.close());

/** What the link's holder gets when they open each photo. */
async function previewsAt(url) {
  const link = await visit(server, url);
  return Promise.all(
    link.listing.items.map((file) =>
      file.pictures.preview ? readText(link, file, currentRendition(file, 'preview')) : file.name,
    ),
  );
}

async function proofsOf(names, rights = {}) {
  const open = await newStudio(server);
  const files = await addFiles(open, names);
  const itemIds = files.map(({ id }) => id);
  const design = { title: 'Proofs', itemIds, order: 'name', coverFileId: itemIds[0] };
  const { id } = await draftGallery(open, design);
  const { url, linkId } = await linkFor(open, id, 'proofs', { rights });
  const progress = () => open.account.api.call(getMarkingProgress, { params: { id } });
  const choose = (change) => saveWatermark(open.account, { ...STANDARD_WATERMARK, ...change });
  return { open, id, files, url, linkId, progress, choose, seen: () => previewsAt(url) };
}

const refusal = (...read) => readText(...read).catch(({ code }) => code);
const logoOf = (text) => ({ mimeType: 'image/png', bytes: textToBytes(text) });

test('a photo shows once it is marked, and one that fails holds up no other, nor stays the cover', async () => {
  const { open, url, progress, seen } = await proofsOf(['a.jpg', 'b.jpg', 'c.jpg']);
  expect((await visit(server, url)).gallery.cover).toBeNull();
  expect([await seen(), await progress()]).toMatchObject([[], { total: 3, marked: 0, waiting: 3 }]);

  const failingOnA = (picture, mark) =>
    bytesToText(picture).includes('a.jpg')
      ? Promise.reject(new Error('No'))
      : drawInNode(picture, mark);
  await expect(markWaitingPhotos(open, failingOnA)).rejects.toThrow('No');
  expect((await visit(server, url)).gallery.cover.name).toBe('b.jpg');
  expect(await progress()).toMatchObject({ marked: 2, waiting: 1 });

  const draw = vi.fn(drawInNode);
  await markWaitingPhotos(await openWorkspace(open.account), draw);
  expect(draw).toHaveBeenCalledTimes(1);
  expect(await seen()).toEqual(['a', 'b', 'c'].map((name) => `PROOF on preview of ${name}.jpg`));
});

test('a download counts the photos that still wait for their mark', async () => {
  const { open, url } = await proofsOf(['a.jpg', 'b.jpg'], { downloads: 'web' });
  const coming = async () => (await visit(server, url)).gallery.coming.photos;
  expect(await coming()).toBe(2);
  await markPhotos(open);
  expect(await coming()).toBe(0);
});

test('added and swapped photos, earlier versions and a replaced preview get their marks', async () => {
  const { open, id, files, url, seen } = await proofsOf(['a.jpg'], { earlierVersions: true });
  const [edit, added] = await addFiles(open, ['a-edit.jpg', 'b.jpg']);
  await replacePhotos(open, id, [{ oldFileId: files[0].id, newFileId: edit.id }]);
  await markPhotos(open);
  await rearrangeGallery(open, id, (now, library) => addItems(now, library, [added]));
  expect(await seen()).toEqual(['PROOF on preview of a-edit.jpg']);

  await savePictures(open, edit, { preview: textToBytes('a better preview') });
  await markPhotos(open);
  expect(await seen()).toEqual(['PROOF on a better preview', 'PROOF on preview of b.jpg']);

  const link = await visit(server, url);
  const { versions } = await link.api.call(listSharedVersions, {
    params: { photoId: files[0].id },
  });
  const first = currentRendition(versions[0], 'preview');
  expect(await readText(link, files[0], first)).toBe('PROOF on preview of a.jpg');
  expect(await refusal(link, files[0], 'preview')).toBe('not_found');
});

test('a changed mark is drawn again, even one changed in the middle, and the old one shows meanwhile', async () => {
  const { open, choose, progress, seen } = await proofsOf(['a.jpg']);
  await markPhotos(open);
  await choose({ text: 'First' });
  expect(await seen()).toEqual(['PROOF on preview of a.jpg']);
  expect(await progress()).toMatchObject({ total: 1, marked: 0, waiting: 0 });

  // Another device draws the second mark before this one has sent the first.
  await markWaitingPhotos(open, async (picture, mark) => {
    await choose({ text: 'Second' });
    await markPhotos(await openWorkspace(open.account));
    return drawInNode(picture, mark);
  });
  expect(await seen()).toEqual(['Second on preview of a.jpg']);
  expect(await progress()).toMatchObject({ marked: 1 });
});

test('an editor draws the standard mark, then the owner’s logo, through a lapse of Pro too', async () => {
  const { open, choose, progress, seen } = await proofsOf(['a.jpg']);
  const member = await signUp(server);
  await addMember(open.account, member, { [open.workspace.id]: 'editor' });
  const editor = await openWorkspace(member, open.workspace.id);
  const drawn = () => markPhotos(editor).then(seen);
  expect(await drawn()).toEqual(['PROOF on preview of a.jpg']);

  await Promise.all([buyPro(open.account), settleOwedGrants(open)]);
  await saveBrand(open.account, { name: 'North', logo: logoOf('Star') });
  await choose({ kind: 'logo', text: 'North' });
  expect(await drawn()).toEqual(['Star on preview of a.jpg']);
  await saveBrand(open.account, { name: 'Northlight', logo: logoOf('Star') });
  expect(await progress()).toMatchObject({ marked: 1 });

  await lapsePro(server, open.account);
  await saveBrand(open.account, { name: 'Northlight', logo: logoOf('Moon') });
  expect(await drawn()).toEqual(['Moon on preview of a.jpg']);
  await saveBrand(open.account, { name: 'Northlight', logo: null });
  expect(await drawn()).toEqual(['North on preview of a.jpg']);
});

test('no setting gives a watermarked link an original, an SVG or a clean poster', async () => {
  const { open, id, files, url, linkId, progress, seen } = await proofsOf(['a.jpg', 'film.mp4']);
  const [photo, film] = files;
  const [svg] = await uploadFiles(open, [{ name: 'art.svg', bytes: textToBytes('<svg/>') }]);
  await rearrangeGallery(open, id, (now, library) => addItems(now, library, [svg]));
  const change = (body) => open.account.api.call(changeLink, { params: { id: linkId }, body });
  await change({ allowDownload: true });
  expect(await seen()).toEqual([]);

  await change({ rights: { wholeFiles: true } });
  expect(await seen()).toEqual(['film.mp4']);
  await markPhotos(open);
  expect(await seen()).toEqual(['PROOF on preview of a.jpg', 'PROOF on preview of film.mp4']);
  expect(await progress()).toEqual({ total: 2, marked: 2, waiting: 0, withoutPreview: 1 });
  const link = await visit(server, url);
  const reads = [[photo], [photo, 'thumbnail'], [film, 'preview'], [svg], [film]];
  expect(await Promise.all(reads.map((read) => refusal(link, ...read)))).toEqual([
    'downloads_off',
    ...Array(3).fill('not_found'),
    'original of film.mp4',
  ]);
});

test('a Proofs link becomes a Client link with its address, hearts and comments', async () => {
  const { open, id, files, url, linkId, seen } = await proofsOf(['a.jpg']);
  await markPhotos(open);
  const ana = await arriveAs(server, url, 'Ana');
  await ana.heart(files[0].id);
  await ana.comment(files[0].id, 'This one');

  await editLink(open, linkId, id, { rights: RIGHTS_OF.client });
  expect(await seen()).toEqual(['preview of a.jpg']);
  expect(await readText(ana, files[0])).toBe('original of a.jpg');
  const { hearts, comments } = await ana.api.call(readOwnPicks);
  expect([hearts.length, comments.length]).toEqual([1, 1]);
});

test('a copy for another workspace leaves this studio’s mark behind', async () => {
  const { open, files } = await proofsOf(['a.jpg']);
  await markPhotos(open);
  const marked = (await open.sync()).get(files[0].id);
  const { pictures } = await sourceFromItem(open.account, marked).previews();
  expect([marked.pictures, pictures].map((held) => Object.keys(held).length)).toEqual([4, 2]);
});

test('a photo is marked ahead of its original, and keeps its mark when that arrives', async () => {
  const open = await newStudio(server);
  const device = galleryDevice(open);
  onTestFinished(() => device.queue.close());
  const shoot = [photoAt('Shoot/a.jpg', '12:00')];
  const { galleryId } = await queueForGallery(device, { title: 'Shoot' }, shoot);
  const { url } = await linkFor(open, galleryId, 'proofs');
  await device.galleriesReady();
  await markPhotos(open);
  const link = await visit(server, url);
  expect(link.listing.items).toMatchObject([{ awaitsOriginal: true }]);

  await device.sendOriginals();
  expect(await previewsAt(url)).toEqual(['PROOF on preview of a.jpg']);
  expect(await refusal(link, link.listing.items[0])).toBe('downloads_off');
});
