import { blobUrl } from '@glassine/core/downloads/browser/blobUrl';
import {
  createBrowserPreviews,
  createBrowserWatermarks,
} from '@glassine/core/previews/browser/browserPreviews';
import { dataUrl } from '@glassine/core/previews/dataUrl';
import type { ShrinkJpeg } from '@glassine/core/previews/previews';
import { PICTURE_TYPE } from '@glassine/core/previews/sizes';
import type { ServiceFactory } from '../../types/general';
import type { PreviewsServices } from '../../types/previews';

/** A blob's address makes the page wait twice for another process, which a grid cannot afford. */
const INLINE_BYTES = 64_000;

const startWorker = (): Worker => new Worker('/workers/previews.js', { type: 'module' });

const shrinkJpeg: ShrinkJpeg = async (jpeg, { width, height }, quality, part) => {
  const picture = await createImageBitmap(new Blob([jpeg]));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas is available');
  context.imageSmoothingQuality = 'high';
  const from = part ?? { x: 0, y: 0, width: picture.width, height: picture.height };
  context.drawImage(picture, from.x, from.y, from.width, from.height, 0, 0, width, height);
  picture.close();
  const blob = await canvas.convertToBlob({ type: PICTURE_TYPE, quality });
  return new Uint8Array(await blob.arrayBuffer());
};

export const previewsServices: ServiceFactory<PreviewsServices> = () => ({
  previews: createBrowserPreviews({
    document,
    // A phone's browser has the cores, but not the memory.
    spareCores: matchMedia('(pointer: coarse)').matches ? 0 : navigator.hardwareConcurrency - 1,
    startWorker,
  }),
  drawWatermark: createBrowserWatermarks(startWorker),
  shrinkJpeg,
  pictureUrl: (jpeg) =>
    jpeg.length <= INLINE_BYTES
      ? { url: dataUrl(PICTURE_TYPE, jpeg), release() {} }
      : blobUrl(new Blob([jpeg], { type: PICTURE_TYPE })),
});
