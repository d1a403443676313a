import * as z from 'zod';
import { MAX_GALLERY_ITEMS } from '../../rules/galleryLimits';
import { PLANS } from '../../rules/plans';
import { MB } from '../../rules/sizes';
import { endpoint } from './endpoint';
import { byId, count, done, id, recordBytes, wrappedKeyBytes } from './fields';
import { renditionAddress } from './pictureFields';
import { newGrants } from './sharing';
import {
  abortOutcome,
  fileBasics,
  partAddress,
  partReceipt,
  pictureSizes,
  uploadState,
} from './uploadsFields';
import { keyVersion } from './workspaces';

const wrap = { fileKeyWrapped: wrappedKeyBytes, keyVersion };

const newFile = fileBasics.extend({
  ...wrap,
  workspaceId: id,
  purpose: z.enum(['library', 'signature', 'signed']),
  /** Its pictures went first. If it has been deleted since, it is refused rather than made again. */
  isShowing: z.boolean().optional(),
});
export type NewFile = z.infer<typeof newFile>;

/** Stated at the end, since the key or the folder's links may change during a long upload. */
const filePlacement = z.object({
  ...wrap,
  nameEnc: recordBytes,
  studioEnc: recordBytes.optional(),
  folderId: id.nullable(),
  isHeld: z.boolean().optional(),
  grants: newGrants,
});
export type FilePlacement = z.infer<typeof filePlacement>;

export const wholeFileHeader = newFile.extend({ ...filePlacement.shape, pictures: pictureSizes });

export const getAllowance = endpoint({
  summary: 'Read how much may still be uploaded to a workspace, under its owner’s plan',
  method: 'GET',
  path: '/workspaces/:id/allowance',
  access: 'unlocked',
  params: byId,
  response: z.object({ plan: z.enum(PLANS), storageUsed: count }),
});

const unfinished = z.object({
  /** Photos that show by their pictures alone. */
  originals: count,
  /** Files that another device, or a client, has begun to send. They are not in the Library yet. */
  uploadsElsewhere: count,
});
export type Unfinished = z.infer<typeof unfinished>;

export const countUnfinished = endpoint({
  summary: 'Count what a workspace has yet to receive',
  method: 'GET',
  path: '/workspaces/:id/unfinished',
  access: 'unlocked',
  params: byId,
  response: unfinished,
});

export const createFile = endpoint({
  summary: 'Start an upload and reserve its storage. Repeating it reports what is held so far',
  method: 'POST',
  path: '/files',
  access: 'unlocked',
  body: newFile,
  response: uploadState,
});

export const putPart = endpoint({
  summary: 'Store one encrypted part, in any order and any number of times',
  method: 'PUT',
  path: '/files/:id/parts/:n',
  access: 'unlocked',
  params: partAddress,
  response: partReceipt,
});

export const putPicture = endpoint({
  summary:
    'Store an encrypted picture, during the upload or later. It replaces only a lower revision',
  method: 'PUT',
  path: '/files/:id/renditions/:rendition',
  access: 'unlocked',
  params: renditionAddress,
  response: renditionAddress,
});

export const completeFile = endpoint({
  summary: 'Finish an upload, and place the file in its folder and that folder’s links',
  method: 'POST',
  path: '/files/:id/complete',
  access: 'unlocked',
  params: byId,
  body: filePlacement,
  response: uploadState,
});

export const putWholeFile = endpoint({
  summary: 'Start, send and finish a file of one part in one request, pictures included',
  method: 'PUT',
  path: '/files/:id',
  access: 'unlocked',
  params: byId,
  response: uploadState,
});

export const putPicturesFirst = endpoint({
  summary: 'Start a photo, send its pictures and place it in the Library, ahead of its original',
  method: 'PUT',
  path: '/files/:id/pictures',
  access: 'unlocked',
  params: byId,
  response: uploadState,
});

export const countPicked = endpoint({
  summary:
    'Count those of these files that await their originals, and how many of them clients picked',
  method: 'POST',
  path: '/workspaces/:id/picked-files',
  access: 'unlocked',
  params: byId,
  body: z.object({ fileIds: z.array(id).max(MAX_GALLERY_ITEMS) }),
  maxBodyBytes: MB,
  response: z.object({ awaited: count, picked: count }),
});

const comingToSection = z.object({
  /** Null for files that have no section yet. */
  id: id.nullable(),
  photos: count.max(MAX_GALLERY_ITEMS),
  others: count.max(MAX_GALLERY_ITEMS),
});
export type ComingToSection = z.infer<typeof comingToSection>;

export const putComingFiles = endpoint({
  summary:
    'Say how many of a batch’s files a gallery does not list yet, for its clients’ downloads',
  method: 'PUT',
  path: '/galleries/:id/batches/:batchId',
  access: 'unlocked',
  params: z.object({ id, batchId: id }),
  body: z.object({ sections: z.array(comingToSection).max(MAX_GALLERY_ITEMS) }),
  maxBodyBytes: MB,
  response: done,
});

export const getFilling = endpoint({
  summary: 'Say whether any device has files that a gallery does not list yet',
  method: 'GET',
  path: '/galleries/:id/filling',
  access: 'unlocked',
  params: byId,
  response: z.object({ isFilling: z.boolean() }),
});

export const stallFile = endpoint({
  summary: 'Record that an upload has stalled, or has failed because its source is gone',
  method: 'POST',
  path: '/files/:id/stall',
  access: 'unlocked',
  params: byId,
  body: z.object({ status: z.enum(['stalled', 'failed']) }),
  response: uploadState,
});

export const abortFile = endpoint({
  summary: 'Cancel an unfinished upload for good, and free its storage',
  method: 'DELETE',
  path: '/files/:id',
  access: 'unlocked',
  params: byId,
  response: abortOutcome,
});

export const dropSuperseded = endpoint({
  summary: 'Cancel the upload of a photo that a new version has replaced, unless it is still shown',
  method: 'DELETE',
  path: '/files/:id/pictures',
  access: 'unlocked',
  params: byId,
  response: abortOutcome,
});

export const getRendition = endpoint({
  summary: 'Download a file’s encrypted original or one of its pictures, whole or by Range',
  method: 'GET',
  path: '/files/:id/renditions/:rendition',
  access: 'unlocked',
  params: renditionAddress,
});
