import { encode as encodeBlurhash } from 'blurhash';
import type { Bytes } from '../../bytes';
import { MARKED_PREVIEW } from '../../watermarks/layout';
import type { Watermark } from '../../watermarks/watermark';
import { backdropFor, greyColour } from '../backdrop';
import { turnUpright, uprightSize } from '../orientation';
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
  pictureSize,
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
  context.drawImage(picture, 0, 0, width, height);
  return context;
}

function shrink(picture: Drawable, size: PixelSize): Context {
  const halve = (larger: Drawable, half: PixelSize): Drawable => draw(larger, half).canvas;
  return draw(halvings(sizeOf(picture), size).reduce(halve, picture), size);
}

export async function toJpeg({ canvas }: Context, quality: number): Promise<Bytes> {
  const blob = await canvas.convertToBlob({ type: PICTURE_TYPE, quality });
  return new Uint8Array(await blob.arrayBuffer());
}

const pixelsOf = (context: Context): ImageData =>
  context.getImageData(0, 0, context.canvas.width, context.canvas.height);

function fillBehind(context: Context, grey: number): void {
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = greyColour(grey);
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

/** Closes the bitmap. Drawing it converts it to sRGB and leaves all its metadata behind. */
export function drawOpaque(bitmap: Decoded, size: PixelSize): { large: Context; small: Context } {
  const large = shrink(bitmap, pictureSize(size, PREVIEW));
  bitmap.close();
  const small = shrink(large.canvas, pictureSize(size, THUMBNAIL));
  const grey = backdropFor(pixelsOf(small));
  if (grey !== null) for (const context of [large, small]) fillBehind(context, grey);
  return { large, small };
}

export async function renderBitmap(bitmap: Decoded, size = sizeOf(bitmap)): Promise<Rendered> {
  const { large, small } = drawOpaque(bitmap, size);
  const { data, width, height } = pixelsOf(shrink(small.canvas, fitWithin(size, BLURHASH.edge)));
  return {
    ...size,
    preview: await encodeWithin(PREVIEW, (quality) => toJpeg(large, quality)),
    thumbnail: await encodeWithin(THUMBNAIL, (quality) => toJpeg(small, quality)),
    blurhash: encodeBlurhash(data, width, height, BLURHASH.across, BLURHASH.down),
  };
}

/** Shrinks first, so that fewer pixels have to be moved. */
export async function renderTurned(stored: ImageBitmap, orientation: number): Promise<Rendered> {
  const size = sizeOf(stored);
  const image = pixelsOf(shrink(stored, pictureSize(size, PREVIEW)));
  stored.close();
  const turned = await createImageBitmap(uprightImage(image, orientation));
  return renderBitmap(turned, uprightSize(size, orientation));
}

export function uprightImage(
  { data, width, height }: PixelSize & { data: ArrayBufferView },
  orientation?: number,
): ImageData {
  const pixels = new Uint32Array(data.buffer as ArrayBuffer);
  const turned = turnUpright({ pixels, width, height }, orientation);
  return new ImageData(new Uint8ClampedArray(turned.pixels.buffer), turned.width, turned.height);
}

export async function renderMarked(picture: Bytes, mark: Watermark): Promise<Pictures> {
  const decode = (bytes: Bytes): Promise<ImageBitmap> => createImageBitmap(new Blob([bytes]));
  const [bitmap, logo] = await Promise.all([decode(picture), mark.logo && decode(mark.logo.bytes)]);
  const size = pictureSize(bitmap, PREVIEW);
  const large = shrink(bitmap, size);
  paintMark(large, mark, logo, newContext);
  bitmap.close();
  logo?.close();
  const small = shrink(large.canvas, pictureSize(size, THUMBNAIL));
  return {
    preview: await encodeWithin(MARKED_PREVIEW, (quality) => toJpeg(large, quality)),
    thumbnail: await encodeWithin(THUMBNAIL, (quality) => toJpeg(small, quality)),
  };
}
