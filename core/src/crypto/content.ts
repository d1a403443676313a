import { concatBytes } from '@noble/hashes/utils.js';
import type { Bytes } from '../bytes';
import {
  SEGMENT_BYTES,
  SEGMENT_PLAIN_BYTES,
  decryptedSize,
  encryptedSpan,
  plainSpan,
  segmentCount,
  type Span,
} from './contentSizes';
import { decrypting } from './DecryptionError';
import { label } from './labels';
import type { Cipher } from './primitives';

/** "original", or a picture's variant and revision as `renditionName` writes them. */
export type Rendition = string;

export interface ContentKey {
  fileId: string;
  rendition: Rendition;
  key: Bytes;
}

export interface Content extends ContentKey {
  plainSize: number;
}

function segmentLabel({ fileId, rendition, plainSize }: Content, index: number): Bytes {
  const position = index === segmentCount(plainSize) - 1 ? 'last' : 'more';
  return label('segment', fileId, rendition, index, position);
}

function cut(bytes: Bytes, expected: Span, segments: Span, pieceBytes: number): Bytes[] {
  if (bytes.length !== expected.end - expected.start) {
    throw new RangeError(`Expected ${expected.end - expected.start} bytes, got ${bytes.length}`);
  }
  return Array.from({ length: segments.end - segments.start }, (_, offset) =>
    bytes.subarray(offset * pieceBytes, (offset + 1) * pieceBytes),
  );
}

/** Encrypts the bytes of `plainSpan(segments)`. The pieces are left apart to save a copy. */
export async function encryptSegments(
  cipher: Cipher,
  content: Content,
  segments: Span,
  plaintext: Bytes,
): Promise<Bytes[]> {
  const span = plainSpan(content.plainSize, segments);
  const encrypted = await Promise.all(
    cut(plaintext, span, segments, SEGMENT_PLAIN_BYTES).map((piece, offset) =>
      cipher.encrypt(content.key, piece, segmentLabel(content, segments.start + offset)),
    ),
  );
  return encrypted.flat();
}

/** Decrypts the bytes of `encryptedSpan(segments)`. */
export function decryptSegments(
  cipher: Cipher,
  content: Content,
  segments: Span,
  ciphertext: Bytes,
): Promise<Bytes[]> {
  const span = encryptedSpan(content.plainSize, segments);
  return decrypting(content.rendition, () =>
    Promise.all(
      cut(ciphertext, span, segments, SEGMENT_BYTES).map((piece, offset) =>
        cipher.decrypt(content.key, piece, segmentLabel(content, segments.start + offset)),
      ),
    ),
  );
}

const allSegments = (plainSize: number): Span => ({ start: 0, end: segmentCount(plainSize) });

/** For what fits in memory, such as a thumbnail or a preview. */
export async function encryptWhole(cipher: Cipher, key: ContentKey, bytes: Bytes): Promise<Bytes> {
  const content = { ...key, plainSize: bytes.length };
  return concatBytes(...(await encryptSegments(cipher, content, allSegments(bytes.length), bytes)));
}

export async function decryptWhole(cipher: Cipher, key: ContentKey, bytes: Bytes): Promise<Bytes> {
  const plainSize = decryptedSize(bytes.length);
  const content = { ...key, plainSize };
  return concatBytes(...(await decryptSegments(cipher, content, allSegments(plainSize), bytes)));
}
