import * as z from 'zod';
import type { Base64, Bytes } from '../bytes';
import type { Cipher } from '../crypto/primitives';
import { sealedJson } from '../crypto/sealed';

export const MAX_COMMENT_LENGTH = 2000;

export const commentLength = (text: string): number => [...text.normalize('NFC').trim()].length;

/** A comment, a reply, or the note sent with a selection. */
export const commentText = z
  .string()
  .normalize('NFC')
  .trim()
  .min(1, 'Write something first.')
  .refine((text) => commentLength(text) <= MAX_COMMENT_LENGTH, 'Use at most 2,000 characters.');

/** Under the gallery's key, bound to the id of the comment or selection. */
export const commentBody = sealedJson('comment', commentText);

/** A client can send any bytes, and one bad comment must not hide the rest: it reads as null. */
export async function withText<Row extends { id: string; bodyEnc: Base64 | null }>(
  cipher: Cipher,
  galleryKey: Bytes,
  row: Row,
): Promise<Row & { text: string | null }> {
  if (!row.bodyEnc) return { ...row, text: null };
  const text = await commentBody.open(cipher, galleryKey, row.id, row.bodyEnc).catch(() => null);
  return { ...row, text };
}
