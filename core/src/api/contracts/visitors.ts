import * as z from 'zod/mini';
import { TARGET_TYPES } from '../../crypto/shareKeys';
import { MAX_FOLDER_DEPTH } from '../../rules/depth';
import { MAX_DETAILS_BYTES, MAX_SECTIONS } from '../../rules/galleryLimits';
import { LAYOUTS } from '../../rules/galleryThemes';
import { linkRights } from '../../rules/linkRights';
import { endpoint } from './endpoint';
import {
  ciphertext,
  count,
  done,
  email,
  formId,
  id,
  plainLine,
  shortText,
  storedKey,
  storedRecord,
  time,
} from './miniFields';
import { renditionAddress, storedPictures } from './pictureFields';
import { orUnreadable } from './unreadable';

export const FIRST_PAGE_SIZE = 24;
export const MAX_PAGE_SIZE = 500;

/** Case and surrounding spaces make no difference, since passcodes are read out and retyped. */
export const passcode = plainLine(64).check(z.minLength(4, 'Use at least 4 characters.'));

export const visitorLabel = plainLine(60).check(z.minLength(1, 'Enter your name.'));

/** A browser may hold anything under this name, and that must not keep a link from opening. */
export const ownerMarker = z.nullable(shortText);

const visitor = z.object({ id, label: z.nullable(shortText), email: z.nullable(shortText) });

const granted = { id, nameEnc: storedRecord, grant: storedKey };

export const sharedFile = z.object({
  ...granted,
  kind: z.literal('file'),
  /** In a gallery it lasts through swaps. Elsewhere it is the file's id. */
  photoId: id,
  mimeType: shortText,
  sizeBytes: count,
  /** Only the variants that this link is served. */
  pictures: storedPictures,
  /** Its pictures went first, and its original is still on its way. */
  awaitsOriginal: z.optional(z.boolean()),
  createdAt: time,
});

const sharedFolder = z.object({ ...granted, kind: z.literal('folder'), itemCount: count });

const listing = z.object({
  /** From the shared folder down to the listed one. Empty at the top of any other link. */
  path: z.array(z.object(granted)).check(z.maxLength(MAX_FOLDER_DEPTH)),
  total: count,
  /** Of the files directly in this listing. */
  totalBytes: count,
  /** Differs once an item on any page has come, gone or changed. */
  edition: shortText,
  items: z
    .array(orUnreadable(z.union([sharedFile, sharedFolder]), ['id']))
    .check(z.maxLength(MAX_PAGE_SIZE)),
});

const section = z.object({
  id,
  count,
  nameEnc: z.nullable(storedRecord),
  grant: z.nullable(storedKey),
  /** In a gallery that is still as release 1.0 stored it, which of the title's names is this one's. */
  nameIndex: z.nullable(count),
});

/** What uploads have yet to add to a gallery's listing. */
const comingFiles = z.object({ photos: count, others: count });

const opening = z.object({
  shareId: id,
  targetType: z.enum(TARGET_TYPES),
  targetId: id,
  linkedShareKey: storedKey,
  allowDownload: z.boolean(),
  rights: linkRights,
  expiresAt: z.nullable(time),
  senderName: shortText,
  visitor,
  /** The marker is that of the studio which sent the link. */
  isOwner: z.boolean(),
  brand: z.nullable(
    z.object({
      ownerId: id,
      wrappedKey: storedKey,
      nameEnc: storedRecord,
      logoFileId: z.nullable(id),
    }),
  ),
  gallery: z.nullable(
    z.object({
      grant: storedKey,
      titleEnc: ciphertext(MAX_DETAILS_BYTES),
      // With a later release's layout or theme, the photos still show in one of ours.
      layout: z.catch(z.enum(LAYOUTS), 'grid'),
      theme: count,
      /** Rises with each edit. */
      version: count,
      cover: z.nullable(sharedFile),
      /** The link does not see the cover that the studio chose. */
      hasOtherCover: z.boolean(),
      /** It had photos, and all of them have been deleted. */
      isEnded: z.boolean(),
      coming: comingFiles,
      sections: z.array(section).check(z.maxLength(MAX_SECTIONS)),
      selectionMin: z.nullable(count),
      selectionMax: z.nullable(count),
      publishedAt: z.nullable(time),
    }),
  ),
  listing,
});

export type VisitorProfile = z.infer<typeof visitor>;
export type SharedFileRow = z.infer<typeof sharedFile>;
export type SharedFolderRow = z.infer<typeof sharedFolder>;
export type SharedSectionRow = z.infer<typeof section>;
export type ListingRows = z.infer<typeof listing>;
export type ComingFiles = z.infer<typeof comingFiles>;
export type Opening = z.infer<typeof opening>;

export const startVisit = endpoint({
  summary: 'Open a link: its keys, its count and its first records',
  method: 'POST',
  path: '/visit',
  access: 'link',
  body: z.object({ exposed: z.boolean(), marker: z.optional(ownerMarker) }),
  response: opening,
});

export const enterPasscode = endpoint({
  summary: 'Give a link’s passcode',
  method: 'POST',
  path: '/visit/passcode',
  access: 'link',
  body: z.object({ passcode: plainLine(64) }),
  response: done,
});

export const sendVisitorCode = endpoint({
  summary: 'Mail a visitor a 6-digit code',
  method: 'POST',
  path: '/visit/email/start',
  access: 'link',
  body: z.object({ email, formId }),
  response: done,
});

export const verifyVisitorCode = endpoint({
  summary: 'Prove a visitor’s address with the code',
  method: 'POST',
  path: '/visit/email/verify',
  access: 'link',
  body: z.object({ email, code: z.string().check(z.maxLength(64)), formId }),
  response: visitor,
});

export const nameVisitor = endpoint({
  summary: 'Set the name that the studio sees for a visitor',
  method: 'PUT',
  path: '/visit/label',
  access: 'link',
  body: z.object({ label: visitorLabel }),
  response: visitor,
});

export const listSharedItems = endpoint({
  summary: 'Page through a link’s items, or those of a folder inside it',
  method: 'GET',
  path: '/visit/items',
  access: 'link',
  query: z.object({
    folderId: z.optional(id),
    offset: z.coerce.number().check(z.int(), z.gte(0), z.lte(10_000_000)),
    limit: z.coerce.number().check(z.int(), z.gte(1), z.lte(MAX_PAGE_SIZE)),
  }),
  response: listing,
});

export const readSharedFile = endpoint({
  summary: 'Read a shared file’s ciphertext, whole or by range',
  method: 'GET',
  path: '/visit/files/:id/:rendition',
  access: 'link',
  params: renditionAddress,
});

export const readSharedLogo = endpoint({
  summary: 'Read the ciphertext of the sender’s logo',
  method: 'GET',
  path: '/visit/logo',
  access: 'link',
});

export const reportDownload = endpoint({
  summary: 'Say that a client’s download has finished',
  method: 'POST',
  path: '/visit/downloads',
  access: 'link',
  body: z.object({ fileCount: z.int().check(z.gte(1), z.lte(1_000_000)) }),
  response: done,
});
