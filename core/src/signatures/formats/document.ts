import * as z from 'zod';
import { fromBase64, type Bytes } from '../../bytes';
import { decryptWhole } from '../../crypto/content';
import type { Cipher } from '../../crypto/primitives';
import { repairName } from '../../rules/names';
import { hash } from '../../api/contracts/signing';

export const PDF_TYPE = 'application/pdf';

/** A PDF that is kept outside the Library. Requests and templates may share one. */
export const storedDocument = z.object({
  fileId: z.uuid(),
  key: z.base64(),
  name: z.string(),
  sizeBytes: z.int(),
  pageCount: z.int(),
  /** It was digitally signed before, and that seal will not carry over. */
  hasSeal: z.boolean(),
  /** It has form boxes of its own. Release 1.0 did not say. */
  hasForm: z.boolean().optional(),
  fileHash: hash,
});

export type StoredDocument = z.infer<typeof storedDocument>;

export function decryptDocument(
  cipher: Cipher,
  { fileId, key }: StoredDocument,
  encrypted: Bytes,
): Promise<Bytes> {
  return decryptWhole(cipher, { fileId, rendition: 'original', key: fromBase64(key) }, encrypted);
}

export const documentName = (title: string): string => repairName(`${title}.pdf`);

export const signedName = (title: string, signed = 'signed'): string =>
  repairName(`${title} (${signed}).pdf`);

export const provisionalName = (title: string): string => repairName(`${title} (provisional).pdf`);
