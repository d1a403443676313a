import { cutWaitingCovers } from '@glassine/core/galleries/cutCovers';
import type { ShrinkJpeg } from '@glassine/core/previews/previews';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import sharp from 'sharp';
import { drawPhoto } from './pictures';
import { withPictures } from './portalFiles';
import type { TestFile } from './uploads';

/** Large and detailed enough to be worth cutting. It is drawn small, which is quick, and enlarged. */
export async function coverPhoto(): Promise<TestFile> {
  const small = await drawPhoto(1, { width: 450, height: 300 }, { grain: 0.16 });
  return withPictures('cover.jpg', await sharp(small).resize(2048).toBuffer());
}

export const shrinkInNode: ShrinkJpeg = async (jpeg, size, quality, part) => {
  const image = sharp(jpeg);
  if (part) image.extract({ ...part, left: part.x, top: part.y });
  image.resize({ ...size, fit: 'fill' }).jpeg({ quality: Math.round(100 * quality) });
  return new Uint8Array(await image.toBuffer());
};

/** What an editor's device does in the background once a gallery is published. */
export const cutCovers = (open: OpenWorkspace): Promise<void> =>
  cutWaitingCovers(open, shrinkInNode);
