import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import type { Bytes } from '../bytes';
import {
  JPEG_END,
  JPEG_HEADER_BYTES,
  JPEG_START,
  readJpegHeader,
  type JpegHeader,
} from './jpegHeader';
import type { PreviewSource } from './previews';
import { find, readAt } from './scanning';
import { PREVIEW } from './sizes';

const WINDOW_BYTES = 1024 * 1024;

async function* occurrences(
  source: PreviewSource,
  pattern: Bytes,
  from: number,
): AsyncGenerator<number, void> {
  for (let start = from; start < source.size; start += WINDOW_BYTES) {
    const bytes = await readAt(source, start, WINDOW_BYTES + pattern.length - 1);
    for (let at = find(bytes, pattern); at >= 0; at = find(bytes, pattern, at + 1)) {
      yield start + at;
    }
  }
}

/**
 * The camera's own rendering, from inside a RAW file. Every maker indexes it differently, and all
 * store it as a plain JPEG, so it is found by its markers.
 */
export async function findEmbeddedJpeg(source: PreviewSource): Promise<Bytes> {
  let best: (JpegHeader & { start: number }) | undefined;
  for await (const start of occurrences(source, JPEG_START, 0)) {
    const header = readJpegHeader(await readAt(source, start, JPEG_HEADER_BYTES));
    if (!header || (best && header.width * header.height <= best.width * best.height)) continue;
    best = { ...header, start };
    if (Math.max(header.width, header.height) >= PREVIEW.edge) break;
  }
  if (best) {
    for await (const end of occurrences(source, JPEG_END, best.start + best.scanOffset)) {
      return source.read({ start: best.start, end: end + JPEG_END.length });
    }
  }
  throw new Error('The file holds no whole JPEG');
}

/** Puts first an EXIF block that holds only the orientation, which decoders then apply. */
export function withOrientation(jpeg: Bytes, orientation: number): Bytes {
  const segment = 'ffe10022457869660000';
  const directoryOfOne = '4d4d002a000000080001';
  const entry = `0112000300000001000${orientation}0000`;
  const exif = hexToBytes(`${segment}${directoryOfOne}${entry}00000000`);
  return concatBytes(jpeg.subarray(0, 2), exif, jpeg.subarray(2));
}
