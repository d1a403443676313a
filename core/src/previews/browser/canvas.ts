import { encode as encodeBlurhash } from 'blurhash';
import type { Bytes } from '../../bytes';
import { MARKED_PREVIEW } from '../../watermarks/layout';
import type { Watermark } from '../../watermarks/watermark';
import type { Rendered } from '../photo';
import type { Pictures } from '../previews';
import {
  BLURHASH,
  PICTURE_TYPE,
  PREVIEW,
  THUMBNAIL,
  encodeWithin,
  fitWithin,
  halvings,
  type PixelSize,
} from '../sizes';
import { paintMark } from './paintMark';

type Decoded = ImageBitmap | VideoFrame;
type Drawable = Decoded | OffscreenCanvas;
type Context = OffscreenCanvasRenderingContext2D;

const sizeOf = (picture: Drawable): PixelSize =>
  'displayWidth' in picture
    ? { width: picture.displayWidth, height: picture.displayHeight }
    : { width: picture.width, height: picture.height };

function newContext({ width, height }: PixelSize): Context {
  // Every canvas here is read back, which is quicker when it never went to the GPU.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No canvas is available');
  return context;
}

function draw(picture: Drawable, { width, height }: PixelSize): Context {
  const context = newContext({ width, height });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(picture, 0, 0, width, height);
  return context;
}

export function shrink(picture: Drawable, size: PixelSize): Context {
  const halve = (larger: Drawable, half: PixelSize): Drawable => draw(larger, half).canvas;
  return draw(halvings(sizeOf(picture), size).reduce(halve, picture), size);
}

export async function toJpeg({ canvas }: Context, quality: number): Promise<Bytes> {
  const blob = await canvas.convertToBlob({ type: PICTURE_TYPE, quality });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Closes the bitmap. Drawing it converts it to sRGB and leaves all its metadata behind. */
export async function renderBitmap(bitmap: Decoded, size = sizeOf(bitmap)): Promise<Rendered> {
  const large = shrink(bitmap, fitWithin(size, PREVIEW.edge));
  bitmap.close();
  const small = shrink(large.canvas, fitWithin(size, THUMBNAIL.edge));
  const { width, height } = fitWithin(size, BLURHASH.edge);
  const { data } = shrink(small.canvas, { width, height }).getImageData(0, 0, width, height);
  return {
    ...size,
    preview: await encodeWithin(PREVIEW, (quality) => toJpeg(large, quality)),
    thumbnail: await encodeWithin(THUMBNAIL, (quality) => toJpeg(small, quality)),
    blurhash: encodeBlurhash(data, width, height, BLURHASH.across, BLURHASH.down),
  };
}

export async function renderMarked(picture: Bytes, mark: Watermark): Promise<Pictures> {
  const decode = (bytes: Bytes): Promise<ImageBitmap> => createImageBitmap(new Blob([bytes]));
  const [bitmap, logo] = await Promise.all([decode(picture), mark.logo && decode(mark.logo.bytes)]);
  const size = fitWithin(bitmap, PREVIEW.edge);
  const large = shrink(bitmap, size);
  paintMark(large, mark, logo, newContext);
  bitmap.close();
  logo?.close();
  const small = shrink(large.canvas, fitWithin(size, THUMBNAIL.edge));
  return {
    preview: await encodeWithin(MARKED_PREVIEW, (quality) => toJpeg(large, quality)),
    thumbnail: await encodeWithin(THUMBNAIL, (quality) => toJpeg(small, quality)),
  };
}
