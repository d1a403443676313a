import * as z from 'zod';
import { MAX_DROP_DEPTH, MAX_REQUEST_FILES, REQUEST_STATUSES } from '../../rules/fileRequests';
import { endpoint } from './endpoint';
import {
  byId,
  bytes,
  count,
  done,
  id,
  recordBytes,
  replace,
  shortText,
  storedKey,
  storedRecord,
  time,
  wrappedKeyBytes,
} from './fields';
import { ITEMS_BODY_BYTES, postFolders, someOf } from './library';
import { next, pageOf, pageQuery } from './paging';
import { linkLanguage, newLink, newShare, storedLanguage, wrappedShare } from './sharing';
import { orUnreadable } from './unreadable';
import { mimeType } from './uploadsFields';
import { keyVersion } from './workspaces';

export const ADOPTIONS_PER_CALL = 200;

/** All that is made afresh when a request gets a link. */
const requestKeys = z.object({
  titleEnc: bytes(1024),
  clientTitleEnc: recordBytes,
  secretsEnc: bytes(8 * 1024),
  publicKey: bytes(32),
  share: newShare,
  link: newLink,
});

const newFolder = postFolders.body.shape.folders.element;

const newRequest = requestKeys.extend({
  id,
  folderId: id.nullable(),
  /** The destination, if it is to be made along with the request. */
  newFolder: newFolder.optional(),
  expiresAt: time.nullable(),
  replace,
});

const requestChange = z.object({
  expiresAt: time.optional(),
  language: linkLanguage,
  /** New instructions. The secrets hold each link's private key, so they name the newest link. */
  sealed: requestKeys
    .pick({ titleEnc: true, clientTitleEnc: true, secretsEnc: true })
    .extend({ keyVersion, linkId: id })
    .optional(),
});

export const requestRow = z.object({
  id,
  workspaceId: id,
  ...requestKeys.pick({ titleEnc: true, secretsEnc: true }).shape,
  keyVersion,
  status: z.enum(REQUEST_STATUSES),
  /** For a request that was closed by hand, when that was. */
  expiresAt: time.nullable(),
  /** By hand, or along with its destination. One whose date has only passed can be extended. */
  isClosedForGood: z.boolean().optional(),
  moreTimeAskedAt: time.nullish(),
  receivedCount: count,
  /** How many of those no device has been able to open. */
  unreadableCount: count,
  createdAt: time,
  linkId: id,
  /** A link is revoked when a member who held it is removed. */
  isLinkRevoked: z.boolean(),
  language: storedLanguage,
  exposedAt: time.nullable(),
});

const receivedFile = z.object({
  id,
  senderId: id,
  sender: shortText.nullable(),
  sizeBytes: count,
  receivedAt: time,
  isDeleted: z.boolean(),
  isUnreadable: z.boolean(),
});

const arrival = z.object({
  id,
  requestId: id,
  nameEnc: storedRecord,
  sealedKey: storedKey,
  sizeBytes: count,
  createdAt: time,
});

const arrivalsQuery = z.object({ which: z.enum(['new', 'unreadable']), afterId: id.optional() });

const adoptions = z.object({
  keyVersion,
  /** The folders that the files came in and that are not there yet, each after its parent. */
  folders: z.array(newFolder).max(ADOPTIONS_PER_CALL * MAX_DROP_DEPTH),
  files: z
    .array(
      z.object({
        id,
        folderId: id.nullable(),
        nameEnc: recordBytes,
        studioEnc: recordBytes.optional(),
        fileKeyWrapped: wrappedKeyBytes,
        mimeType,
      }),
    )
    .max(ADOPTIONS_PER_CALL),
  /** Files that this device could not open. They are kept, and set aside. */
  unreadableIds: z.array(id).max(ADOPTIONS_PER_CALL),
});

export type RequestKeys = z.infer<typeof requestKeys>;
export type NewRequest = z.infer<typeof newRequest>;
export type RequestChange = z.infer<typeof requestChange>;
export type RequestRow = z.infer<typeof requestRow>;
export type ReceivedFile = z.infer<typeof receivedFile>;
export type Arrival = z.infer<typeof arrival>;
export type ArrivalsQuery = z.infer<typeof arrivalsQuery>;
export type Adoptions = z.infer<typeof adoptions>;

export const postRequest = endpoint({
  summary: 'Make a file request and its link',
  method: 'POST',
  path: '/workspaces/:id/requests',
  access: 'unlocked',
  params: byId,
  body: newRequest,
  response: done,
});

export const listRequests = endpoint({
  summary: 'List a workspace’s file requests, newest first',
  method: 'GET',
  path: '/workspaces/:id/requests',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ requests: pageOf(requestRow), next }),
});

export const getRequest = endpoint({
  summary: 'Read a file request and what it has received, newest first',
  method: 'GET',
  path: '/requests/:id',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({
    request: requestRow,
    share: wrappedShare,
    files: pageOf(receivedFile),
    next,
  }),
});

export const patchRequest = endpoint({
  summary:
    'Change a file request’s closing date, language or instructions, unless it was closed for good',
  method: 'PATCH',
  path: '/requests/:id',
  access: 'unlocked',
  params: byId,
  body: requestChange,
  response: done,
});

export const putRequestLink = endpoint({
  summary: 'Give a file request a new link and key pair in place of a revoked link',
  method: 'PUT',
  path: '/requests/:id/link',
  access: 'unlocked',
  params: byId,
  body: requestKeys,
  response: done,
});

export const closeRequest = endpoint({
  summary: 'Close a file request. What it has received stays',
  method: 'POST',
  path: '/requests/:id/close',
  access: 'unlocked',
  params: byId,
  response: done,
});

export const deleteRequest = endpoint({
  summary: 'Delete a file request whose files are all in the Library',
  method: 'DELETE',
  path: '/requests/:id',
  access: 'unlocked',
  params: byId,
  response: done,
});

export const listArrivals = endpoint({
  summary: 'Page through received files that no device has adopted, with their requests',
  method: 'GET',
  path: '/workspaces/:id/arrivals',
  access: 'unlocked',
  params: byId,
  query: arrivalsQuery,
  response: z.object({
    files: z.array(arrival).max(ADOPTIONS_PER_CALL),
    requests: z.array(orUnreadable(requestRow, ['id'])).max(ADOPTIONS_PER_CALL),
  }),
});

export const postAdoptions = endpoint({
  summary: 'Move received files into the Library, held back from links',
  method: 'POST',
  path: '/workspaces/:id/adoptions',
  access: 'unlocked',
  params: byId,
  body: adoptions,
  maxBodyBytes: ITEMS_BODY_BYTES,
  response: done,
});

export const postRelease = endpoint({
  summary: 'Let links show received files and folders, unless their rows have changed',
  method: 'POST',
  path: '/workspaces/:id/release',
  access: 'unlocked',
  params: byId,
  body: z.object({
    keyVersion,
    items: someOf(z.object({ id, changeNumber: count, keyWrapped: wrappedKeyBytes })),
  }),
  maxBodyBytes: ITEMS_BODY_BYTES,
  response: done,
});

export const discardUnreadable = endpoint({
  summary: 'Delete for good those of these received files that no device can open',
  method: 'POST',
  path: '/requests/:id/discard',
  access: 'unlocked',
  params: byId,
  body: z.object({ fileIds: z.array(id).max(MAX_REQUEST_FILES) }),
  maxBodyBytes: ITEMS_BODY_BYTES,
  response: done,
});
