import * as z from 'zod/mini';
import { pinSchema } from '../api/contracts/clientActions';
import type { Base64, Bytes } from '../bytes';
import type { Cipher } from '../crypto/primitives';
import { sealedJson } from '../crypto/sealed';
import { markSchema, type Mark } from '../review/marks';

export const MAX_COMMENT_LENGTH = 2000;

export const commentLength = (text: string): number => [...text.normalize('NFC').trim()].length;

/** A comment, a reply, or the note sent with a selection. */
export const commentText = z.string().check(
  z.normalize('NFC'),
  z.trim(),
  z.minLength(1, 'Write something first.'),
  z.refine((text) => commentLength(text) <= MAX_COMMENT_LENGTH, 'Use at most 2,000 characters.'),
);

/** Under the gallery's key, bound to the id of the comment or selection. Unmarked, it is just text. */
export const commentBody = sealedJson(
  'comment',
  z.union([
    commentText,
    z.object({ text: commentText, mark: z.optional(markSchema), pin: z.optional(pinSchema) }),
  ]),
);

export const bodyOf = (
  text: string,
  mark?: Mark | null,
  pin?: number,
): string | { text: string; mark: Mark; pin?: number } => (mark ? { text, mark, pin } : text);

interface Sealed {
  id: string;
  bodyEnc: Base64 | null;
}

export type WithText<Row> = Row & { text: string | null; mark?: Mark; pin?: number };

/** A client can send any bytes, and one bad comment must not hide the rest: it reads as null. */
async function openBody(
  cipher: Cipher,
  galleryKey: Bytes,
  { id, bodyEnc }: Sealed,
): Promise<WithText<object>> {
  const body =
    bodyEnc && (await commentBody.open(cipher, galleryKey, id, bodyEnc).catch(() => null));
  return body && typeof body === 'object' ? body : { text: body || null };
}

export async function withText<Row extends Sealed>(
  cipher: Cipher,
  galleryKey: Bytes,
  row: Row,
): Promise<WithText<Row>> {
  return { ...row, ...(await openBody(cipher, galleryKey, row)) };
}

/** Seals a comment with other words, and all else as it was. */
export async function reworded(
  cipher: Cipher,
  galleryKey: Bytes,
  row: Sealed,
  text: string,
): Promise<Base64> {
  const body = { ...(await openBody(cipher, galleryKey, row)), text };
  return commentBody.seal(cipher, galleryKey, row.id, Object.keys(body).length > 1 ? body : text);
}
