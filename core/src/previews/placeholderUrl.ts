import { decode } from 'blurhash';
import { dataUrl } from './dataUrl';

/** A multiple of four, so that the bitmap's rows need no padding. */
const EDGE = 12;
const HEADER_BYTES = 54;

function emptyBitmap(): Uint8Array<ArrayBuffer> {
  const bitmap = new Uint8Array(HEADER_BYTES + 3 * EDGE * EDGE);
  const onePlaneOf24Bits = 1 | (24 << 16);
  // File size, a reserved field, where the pixels start, then the picture's own 40-byte header.
  // A negative height puts the top row first.
  const fields = Int32Array.of(bitmap.length, 0, HEADER_BYTES, 40, EDGE, -EDGE, onePlaneOf24Bits);
  bitmap.set([0x42, 0x4d, ...new Uint8Array(fields.buffer)]);
  return bitmap;
}

/** A blurhash as a tiny BMP. A canvas and a PNG for each tile cost a scrolling grid its frames. */
export function placeholderUrl(hash: string): string {
  const rgba = decode(hash, EDGE, EDGE);
  const bitmap = emptyBitmap();
  for (let pixel = 0; pixel < EDGE * EDGE; pixel++) {
    bitmap.set(rgba.subarray(4 * pixel, 4 * pixel + 3).reverse(), HEADER_BYTES + 3 * pixel);
  }
  return dataUrl('image/bmp', bitmap);
}
