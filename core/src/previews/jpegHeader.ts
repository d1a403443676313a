import type { Bytes } from '../bytes';
import { hasAt, viewOf } from './scanning';
import type { PixelSize } from './sizes';

export const JPEG_START = Uint8Array.of(0xff, 0xd8, 0xff);
export const JPEG_END = Uint8Array.of(0xff, 0xd9);

/** Room for the EXIF, XMP and colour profile that come before a JPEG's picture. */
export const JPEG_HEADER_BYTES = 256 * 1024;

/** Baseline, extended and progressive. RAW files keep sensor data in the lossless kind. */
const VIEWABLE_FRAMES = [0xffc0, 0xffc1, 0xffc2];
const START_OF_SCAN = 0xffda;

export interface JpegHeader extends PixelSize {
  /** Where the compressed picture begins. */
  scanOffset: number;
}

/** The stored size of the JPEG that starts these bytes, or null if no viewable one does. */
export function readJpegHeader(bytes: Bytes): JpegHeader | null {
  if (!hasAt(bytes, 0, JPEG_START)) return null;
  const view = viewOf(bytes);
  let size: PixelSize | null = null;
  for (let at = 2; at + 9 <= bytes.length; at += 2 + view.getUint16(at + 2)) {
    const marker = view.getUint16(at);
    if (marker < 0xffc0) return null;
    if (marker === START_OF_SCAN) return size && { ...size, scanOffset: at };
    if (VIEWABLE_FRAMES.includes(marker)) {
      size = { height: view.getUint16(at + 5), width: view.getUint16(at + 7) };
    }
  }
  return null;
}
