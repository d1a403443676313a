import { concatBytes } from '@noble/hashes/utils.js';
import { bytesToText, type Bytes } from '../bytes';
import type { PreviewSource } from './previews';
import { hasText, readAt, viewOf } from './scanning';
import type { PixelSize } from './sizes';

interface Raster extends PixelSize {
  pixels: Uint32Array<ArrayBuffer>;
}

const isSideways = (orientation: number): boolean => orientation >= 5;

/** The size of a stored picture once its EXIF orientation is applied. */
export const uprightSize = ({ width, height }: PixelSize, orientation: number): PixelSize =>
  isSideways(orientation) ? { width: height, height: width } : { width, height };

/** What makes a stored picture upright: a mirroring from left to right, then a clockwise turn. */
export const turnFor = (orientation: number): { isMirrored: boolean; degrees: number } => ({
  isMirrored: [2, 4, 5, 7].includes(orientation),
  degrees: [0, 0, 180, 180, 270, 90, 90, 270][orientation - 1] ?? 0,
});

/** For pixels that a decoder has left as they were stored. */
export function turnUpright(stored: Raster, orientation = 1): Raster {
  if (orientation === 1) return stored;
  const size = uprightSize(stored, orientation);
  const fromRight = [2, 3, 7, 8].includes(orientation);
  const fromBottom = [3, 4, 6, 7].includes(orientation);
  const [stepX, stepY] = isSideways(orientation) ? [size.width, 1] : [1, size.width];

  const pixels = new Uint32Array(stored.pixels.length);
  stored.pixels.forEach((pixel, index) => {
    const column = index % stored.width;
    const row = (index - column) / stored.width;
    const x = fromRight ? stored.width - 1 - column : column;
    const y = fromBottom ? stored.height - 1 - row : row;
    pixels[x * stepX + y * stepY] = pixel;
  });
  return { ...size, pixels };
}

const METADATA_CHUNKS = ['EXIF', 'XMP ', 'eXIf', 'iTXt', 'tEXt', 'zTXt'];
const WEBP_METADATA_FLAGS = 0b1100;

/**
 * A WebP or a PNG without its metadata, and null for any other file. Some decoders apply these
 * formats' orientation and some do not, so it is hidden from all, and applied afterwards.
 */
export async function withoutOrientation(source: PreviewSource): Promise<Bytes | null> {
  const header = await readAt(source, 0, 16);
  const isWebp = hasText(header, 8, 'WEBPVP8X');
  if (!isWebp && !hasText(header, 1, 'PNG')) return null;

  const file = await readAt(source, 0, source.size);
  let at = isWebp ? 12 : 8;
  const kept = [file.subarray(0, at)];
  while (at + 8 <= file.length) {
    const [typeAt, lengthAt] = isWebp ? [at, at + 4] : [at + 4, at];
    const length = viewOf(file).getUint32(lengthAt, isWebp);
    // WebP pads a chunk to an even length, and PNG ends it with a checksum.
    const end = at + 8 + length + (isWebp ? length % 2 : 4);
    const type = bytesToText(file.subarray(typeAt, typeAt + 4));
    if (!METADATA_CHUNKS.includes(type)) kept.push(file.subarray(at, end));
    at = end;
  }
  const bare = concatBytes(...kept);
  if (isWebp) {
    viewOf(bare).setUint32(4, bare.length - 8, true);
    bare[20] = (bare[20] ?? 0) & ~WEBP_METADATA_FLAGS;
  }
  return bare;
}
