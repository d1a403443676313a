import * as z from 'zod';
import { MAX_DROP_DEPTH, REQUEST_STATUSES } from '../../rules/fileRequests';
import { endpoint } from './endpoint';
import { byId, bytes, count, done, id, recordBytes, time, wrappedKeyBytes } from './fields';
import { ITEMS_BODY_BYTES, postFolders } from './library';
import { next, pageQuery } from './paging';
import { newGrants, newLink, newShare } from './sharing';
import { mimeType } from './uploadsFields';
import { keyVersion } from './workspaces';

export const ADOPTIONS_PER_CALL = 200;

/** All that is made afresh when a request gets a link. */
const requestKeys = z.object({
  titleEnc: bytes(1024),
  clientTitleEnc: bytes(1024),
  secretsEnc: bytes(8 * 1024),
  publicKey: bytes(32),
  share: newShare,
  link: newLink,
});

const newRequest = requestKeys.extend({ id, folderId: id.nullable(), expiresAt: time.nullable() });

export const requestRow = z.object({
  id,
  workspaceId: id,
  titleEnc: z.string(),
  secretsEnc: z.string(),
  keyVersion,
  status: z.enum(REQUEST_STATUSES),
  /** For a request that was closed by hand, when that was. */
  expiresAt: time.nullable(),
  receivedCount: count,
  createdAt: time,
  linkId: id,
  /** A link is revoked when a member who held it is removed. */
  isLinkRevoked: z.boolean(),
  exposedAt: time.nullable(),
});

const receivedFile = z.object({
  id,
  senderId: id,
  sender: z.string().nullable(),
  sizeBytes: count,
  receivedAt: time,
  isDeleted: z.boolean(),
});

const arrival = z.object({
  id,
  requestId: id,
  nameEnc: z.string(),
  sealedKey: z.string(),
  sizeBytes: count,
  createdAt: time,
});

const adoptions = z.object({
  keyVersion,
  /** The folders that the files came in and that are not there yet, each after its parent. */
  folders: z.array(postFolders.body.shape.folders.element).max(ADOPTIONS_PER_CALL * MAX_DROP_DEPTH),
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
  /** Files whose keys open for nobody. */
  unreadableIds: z.array(id).max(ADOPTIONS_PER_CALL),
  grants: newGrants,
});

export type RequestKeys = z.infer<typeof requestKeys>;
export type NewRequest = z.infer<typeof newRequest>;
export type RequestRow = z.infer<typeof requestRow>;
export type ReceivedFile = z.infer<typeof receivedFile>;
export type Arrival = z.infer<typeof arrival>;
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
  response: z.object({ requests: z.array(requestRow), next }),
});

export const getRequest = endpoint({
  summary: 'Read a file request and what it has received, newest first',
  method: 'GET',
  path: '/requests/:id',
  access: 'unlocked',
  params: byId,
  response: z.object({ request: requestRow, files: z.array(receivedFile) }),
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
  summary: 'List received files that no device has adopted yet, with their requests',
  method: 'GET',
  path: '/workspaces/:id/arrivals',
  access: 'unlocked',
  params: byId,
  response: z.object({ files: z.array(arrival), requests: z.array(requestRow) }),
});

export const postAdoptions = endpoint({
  summary: 'Move received files into the Library, under the workspace key',
  method: 'POST',
  path: '/workspaces/:id/adoptions',
  access: 'unlocked',
  params: byId,
  body: adoptions,
  maxBodyBytes: ITEMS_BODY_BYTES,
  response: done,
});
