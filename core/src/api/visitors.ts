import * as z from 'zod';
import { RENDITIONS } from '../crypto/content';
import { TARGET_TYPES } from '../crypto/shareKeys';
import { LAYOUTS } from '../galleries/themes';
import { endpoint } from './endpoint';
import { count, done, email, id, plainLine, time } from './fields';

export const FIRST_PAGE_SIZE = 24;
export const MAX_PAGE_SIZE = 500;

const sealed = z.string();

/** Case and surrounding spaces make no difference, since passcodes are read out and retyped. */
export const passcode = plainLine(64).min(4, 'Use at least 4 characters.');

export const visitorLabel = plainLine(60).min(1, 'Enter your name.');

const visitor = z.object({ id, label: z.string().nullable(), email: z.string().nullable() });

const granted = { id, nameEnc: sealed, grant: sealed };

const sharedFile = z.object({
  ...granted,
  kind: z.literal('file'),
  mimeType: z.string(),
  sizeBytes: count,
  thumbnailBytes: count.nullable(),
  previewBytes: count.nullable(),
  createdAt: time,
});

const sharedFolder = z.object({ ...granted, kind: z.literal('folder'), itemCount: count });

const listing = z.object({
  /** From the shared folder down to the listed one. Empty at the top of any other link. */
  path: z.array(z.object(granted)),
  total: count,
  /** Of the files directly in this listing. */
  totalBytes: count,
  items: z.array(z.union([sharedFile, sharedFolder])),
});

const opening = z.object({
  shareId: id,
  targetType: z.enum(TARGET_TYPES),
  targetId: id,
  linkedShareKey: sealed,
  allowDownload: z.boolean(),
  expiresAt: time.nullable(),
  senderName: z.string(),
  visitor,
  brand: z
    .object({ ownerId: id, wrappedKey: sealed, nameEnc: sealed, logoFileId: id.nullable() })
    .nullable(),
  gallery: z
    .object({
      grant: sealed,
      titleEnc: sealed,
      layout: z.enum(LAYOUTS),
      theme: count,
      /** Rises with each edit. */
      version: count,
      cover: sharedFile.nullable(),
      sections: z.array(z.object({ section: count, count })),
      selectionMin: count.nullable(),
      selectionMax: count.nullable(),
      publishedAt: time.nullable(),
    })
    .nullable(),
  listing,
});

export type VisitorProfile = z.infer<typeof visitor>;
export type SharedFileRow = z.infer<typeof sharedFile>;
export type SharedFolderRow = z.infer<typeof sharedFolder>;
export type ListingRows = z.infer<typeof listing>;
export type Opening = z.infer<typeof opening>;

export const startVisit = endpoint({
  summary: 'Open a link: its keys, its count and its first records',
  method: 'POST',
  path: '/visit',
  access: 'link',
  body: z.object({ exposed: z.boolean() }),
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
  body: z.object({ email }),
  response: done,
});

export const verifyVisitorCode = endpoint({
  summary: 'Prove a visitor’s address with the code',
  method: 'POST',
  path: '/visit/email/verify',
  access: 'link',
  body: z.object({ email, code: z.string().max(64) }),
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
    folderId: id.optional(),
    offset: z.coerce.number().int().min(0).max(10_000_000),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE),
  }),
  response: listing,
});

export const readSharedFile = endpoint({
  summary: 'Read a shared file’s ciphertext, whole or by range',
  method: 'GET',
  path: '/visit/files/:id/:rendition',
  access: 'link',
  params: z.object({ id, rendition: z.enum(RENDITIONS) }),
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
  body: z.object({ fileCount: z.int().min(1).max(1_000_000) }),
  response: done,
});
