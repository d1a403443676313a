import * as z from 'zod';
import { count, time } from './fields';
import { storedPictures } from './pictureFields';

// These rows come by the ten thousand and decrypting them proves them, so their checks are light.
const itemRow = z.object({
  id: z.string(),
  nameEnc: z.string(),
  keyWrapped: z.string(),
  keyVersion: count,
  changeNumber: count,
  createdAt: time,
  deletedAt: time.nullable(),
  deletedWithId: z.string().nullable(),
  isHeld: z.boolean(),
});

export const folderRow = itemRow;

export const fileRow = itemRow.extend({
  studioEnc: z.string().nullable(),
  studioKeyVersion: count.nullable(),
  mimeType: z.string(),
  sizeBytes: count,
  pictures: storedPictures,
});

export type FolderRow = z.infer<typeof folderRow>;
export type FileRow = z.infer<typeof fileRow>;
