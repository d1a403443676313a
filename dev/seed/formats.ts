import { createFolder } from '@glassine/core/library/createFolder';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import sharp from 'sharp';
import { withPreviews } from '../testing/media';
import { publishGallery } from '../testing/sharing';
import { uploadFiles, type TestFile } from '../testing/uploads';
import { drawnPhotos } from './pictures/drawnPhotos';

const TITLE = 'Tide studies';
const PANORAMA = { width: 3600, height: 1000 };

/** All of a RAW file that Glassine reads: the camera's TIFF directory, and its own JPEG. */
async function rawOf(jpeg: Buffer): Promise<Buffer> {
  const { exif = Buffer.of() } = await sharp(jpeg).metadata();
  return Buffer.concat([exif.subarray('Exif\0\0'.length), jpeg]);
}

/** The first frame has its RAW beside it, and the third is a panorama. */
async function filesOf({ bytes }: TestFile, index: number): Promise<TestFile[]> {
  const frame = `IMG_${6401 + index}`;
  const picture = sharp(bytes).flop().keepExif();
  if (index === 2)
    return [{ name: `${frame}-Pano.jpg`, bytes: await picture.resize(PANORAMA).toBuffer() }];
  const jpeg = { name: `${frame}.jpg`, bytes: await picture.toBuffer() };
  return index === 0 ? [jpeg, { name: `${frame}.dng`, bytes: await rawOf(jpeg.bytes) }] : [jpeg];
}

/** A folder with a RAW and JPEG pair and a panorama, and its gallery, which leaves the RAW out. */
export async function seedFormats(open: OpenWorkspace): Promise<void> {
  const files = await Promise.all((await drawnPhotos('coast')).slice(0, 5).map(filesOf));
  const folder = await createFolder(open, null, TITLE);
  await uploadFiles(open, await Promise.all(files.flat().map(withPreviews)), folder.id);
  await publishGallery(open, {
    title: TITLE,
    itemIds: [folder.id],
    link: { rights: RIGHTS_OF.client },
  });
}
