import { textToBytes, type Bytes } from '../bytes';
import type { PreviewSource } from './previews';

/** Reads up to `length` bytes, and fewer at the end of the file. */
export async function readAt(source: PreviewSource, start: number, length: number): Promise<Bytes> {
  if (start >= source.size) return new Uint8Array();
  return source.read({ start, end: Math.min(source.size, start + length) });
}

export const viewOf = (bytes: Bytes): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const hasAt = (bytes: Bytes, offset: number, pattern: Bytes): boolean =>
  pattern.every((byte, index) => bytes[offset + index] === byte);

export const hasText = (bytes: Bytes, offset: number, text: string): boolean =>
  hasAt(bytes, offset, textToBytes(text));

/** Where a pattern of two bytes or more next occurs, or -1. */
export function find(bytes: Bytes, pattern: Bytes, from = 0): number {
  const [first = 0, second] = pattern;
  for (let at = bytes.indexOf(first, from); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (bytes[at + 1] === second && hasAt(bytes, at, pattern)) return at;
  }
  return -1;
}
