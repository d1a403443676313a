// A kept file is the server's own ciphertext, cut into pieces. Its key stays in the vault.
import { concatBytes } from '@noble/hashes/utils.js';
import type { Account } from '../accounts/account';
import type { ByteStore } from '../accounts/vault';
import { getRendition } from '../api/contracts/uploads';
import { ApiError, transportFailure } from '../api/errors';
import type { Bytes } from '../bytes';
import { decryptSegments, type Content } from '../crypto/content';
import {
  encryptedSpan,
  plainSpan,
  segmentCount,
  segmentsHolding,
  type Span,
} from '../crypto/contentSizes';
import type { Cipher } from '../crypto/primitives';

const SEGMENTS_PER_PIECE = 2;

/** An original or a picture. Its size tells apart two revisions of one number, as after a restore. */
export type KeptContent = Omit<Content, 'key'>;

export interface Piece {
  /** Made of ids and numbers, since it is stored unencrypted, and fit to be a file's name. */
  name: string;
  segments: Span;
  plainBytes: number;
}

export const deviceFull = (): ApiError =>
  new ApiError(413, 'device_full', 'There isn’t enough free space on this device.');

/** The pieces that hold a range, by default the whole. */
export function piecesHolding(
  { fileId, rendition, plainSize }: KeptContent,
  range: Span = { start: 0, end: plainSize },
): Piece[] {
  const wanted = segmentsHolding(range);
  const first = Math.floor(wanted.start / SEGMENTS_PER_PIECE);
  return Array.from({ length: Math.ceil(wanted.end / SEGMENTS_PER_PIECE) - first }, (_, offset) => {
    const start = (first + offset) * SEGMENTS_PER_PIECE;
    const segments = { start, end: Math.min(start + SEGMENTS_PER_PIECE, segmentCount(plainSize)) };
    const plain = plainSpan(plainSize, segments);
    const name = [fileId, rendition, plainSize, start].join('_');
    return { name, segments, plainBytes: plain.end - plain.start };
  });
}

/** Gives ciphertext that has been seen to decrypt, so that nobody finds out otherwise on a plane. */
export async function fetchPiece(
  { api, primitives }: Account,
  content: Content,
  { segments }: Piece,
  signal: AbortSignal,
): Promise<Bytes> {
  const params = { id: content.fileId, rendition: content.rendition };
  const range = encryptedSpan(content.plainSize, segments);
  const sealed = await api.download(getRendition, { params, range, signal });
  if (sealed.length !== range.end - range.start) throw transportFailure('cut_short');
  await decryptSegments(primitives, content, segments, sealed);
  return sealed;
}

/** Undefined unless the whole range is on the device. A piece that has gone bad is deleted. */
export async function readKept(
  cipher: Cipher,
  store: ByteStore,
  content: Content,
  range: Span,
): Promise<Bytes | undefined> {
  const plain: Bytes[] = [];
  let offset: number | undefined;
  for (const { name, segments } of piecesHolding(content, range)) {
    const sealed = await store.get(name);
    if (!sealed) return undefined;
    offset ??= plainSpan(content.plainSize, segments).start;
    try {
      plain.push(...(await decryptSegments(cipher, content, segments, sealed)));
    } catch {
      await store.delete(name);
      return undefined;
    }
  }
  return concatBytes(...plain).subarray(range.start - (offset ?? 0), range.end - (offset ?? 0));
}
