import * as z from 'zod';
import { count, shortText, storedKey, storedRecord, time } from './fields';
import { storedPictures } from './pictureFields';

// These rows come by the ten thousand and decrypting them proves them, so their checks are light.
const itemRow = z.object({
  id: shortText,
  nameEnc: storedRecord,
  keyWrapped: storedKey,
  keyVersion: count,
  changeNumber: count,
  createdAt: time,
  deletedAt: time.nullable(),
  deletedWithId: shortText.nullable(),
  isHeld: z.boolean(),
});

export const folderRow = itemRow;

const holder = z.object({ deviceName: shortText, personName: shortText });

export const fileRow = itemRow.extend({
  studioEnc: storedRecord.nullable(),
  studioKeyVersion: count.nullable(),
  mimeType: shortText,
  sizeBytes: count,
  pictures: storedPictures,
  /** The device that has yet to send the original, of a photo whose pictures went first. */
  originalOn: holder.nullish(),
});

export type OriginalHolder = z.infer<typeof holder>;
export type FolderRow = z.infer<typeof folderRow>;
export type FileRow = z.infer<typeof fileRow>;
