import * as z from 'zod';
import { count, id, recordBytes, recordOf, shortText } from './fields';
import { MAX_VARIANTS, variant } from './pictureFields';

export const FILE_STATUSES = ['uploading', 'stalled', 'ready', 'failed'] as const;

/**
 * Only `library` files appear in the Library. A `drop` came through a file request and becomes one
 * when it is adopted. `signed` PDFs do not count towards storage.
 */
export const FILE_PURPOSES = ['library', 'drop', 'signature', 'signed'] as const;

/** The variants that a device makes for each photo and video. */
export const PICTURES = ['thumbnail', 'preview'] as const;
export type Picture = (typeof PICTURES)[number];

const MAX_PARTS = 10_000;

/** Of ciphertext. */
export const maxPictureBytes = (variant: string): number =>
  variant === 'thumbnail' ? 512 * 1024 : 4 * 1024 * 1024;

export const mimeType = z
  .string()
  .max(127)
  .regex(/^[\w.+-]+\/[\w.+-]+$/, 'Use a type such as image/jpeg.');

/** What every new file states, whether a member or a client sends it. */
export const fileBasics = z.object({ id, nameEnc: recordBytes, mimeType, sizeBytes: count });

/** A file sent in one request starts with the length of its JSON header, big-endian. */
export const HEADER_LENGTH_BYTES = 4;

/**
 * The encrypted lengths of the pictures that follow a file sent in one request, by variant. The
 * thumbnail's bytes come first, then the preview's, then the others' in the order given here.
 */
export const pictureSizes = recordOf(variant, count, MAX_VARIANTS);
export type PictureSizes = z.infer<typeof pictureSizes>;

export const partAddress = z.object({ id, n: z.coerce.number().int().min(1).max(MAX_PARTS) });

export const uploadState = z.object({
  id,
  status: z.enum(FILE_STATUSES),
  totalParts: count,
  /** The unbroken run from the first part. */
  uploadedParts: count,
  /** Parts held beyond that run. */
  laterParts: z.array(count).max(MAX_PARTS),
  /** The variants that are held. */
  pictures: z.array(shortText).max(MAX_VARIANTS),
  /** It is in the Library by its pictures, and its original is still to come. */
  isShowing: z.boolean().optional(),
});
export type UploadState = z.infer<typeof uploadState>;

export const partReceipt = z.object({ id, part: count, uploadedParts: count });
export type PartReceipt = z.infer<typeof partReceipt>;

/** A file that finished before the stop arrived is kept. */
export const abortOutcome = z.object({ id, outcome: z.enum(['removed', 'kept']) });
export type AbortOutcome = z.infer<typeof abortOutcome>;
