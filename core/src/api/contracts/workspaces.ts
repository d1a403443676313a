import * as z from 'zod';
import { ROLES } from '../../rules/roles';
import { endpoint } from './endpoint';
import { byId, bytes, count, done, id, shortText, time, wrappedKeyBytes } from './fields';
import { next, pageOf, pageQuery } from './paging';
import { orUnreadable } from './unreadable';

/** Each removal from a workspace adds one. */
const MAX_KEY_VERSION = 10_000;

export const MOST_PAUSED_IDS = 1000;

export const keyVersion = z.int().min(1).max(MAX_KEY_VERSION);

const nameEnc = bytes(1024);

const workspaceRow = z.object({
  id,
  ownerId: id,
  ownerName: shortText,
  role: z.enum(ROLES),
  nameEnc,
  /** The version of the key that the name is sealed under. */
  nameKeyVersion: keyVersion,
  keyVersion,
  wrappedWorkspaceKey: wrappedKeyBytes,
  /** Each earlier key under the one that replaced it, oldest first. */
  earlierKeys: z.array(wrappedKeyBytes).max(MAX_KEY_VERSION),
  changeNumber: count,
  createdAt: time,
});

export type WorkspaceRow = z.infer<typeof workspaceRow>;

export const listWorkspaces = endpoint({
  summary: 'List the workspaces that the caller belongs to, with their wrapped keys',
  method: 'GET',
  path: '/workspaces',
  access: 'unlocked',
  query: pageQuery,
  response: z.object({
    workspaces: pageOf(orUnreadable(workspaceRow, ['id', 'ownerId'])),
    next,
    /** Those that a restore has paused for the caller. A device keeps what it has of them. */
    pausedIds: z.array(id).max(MOST_PAUSED_IDS),
  }),
});

export const postWorkspace = endpoint({
  summary: 'Create a workspace',
  method: 'POST',
  path: '/workspaces',
  access: 'unlocked',
  body: z.object({
    id,
    nameEnc,
    wrappedWorkspaceKey: wrappedKeyBytes,
    /** Does nothing if the caller already owns one, so that two devices make one between them. */
    onlyIfFirst: z.boolean(),
  }),
  response: done,
});

export const patchWorkspace = endpoint({
  summary: 'Rename a workspace',
  method: 'PATCH',
  path: '/workspaces/:id',
  access: 'unlocked',
  params: byId,
  body: z.object({ nameEnc, keyVersion }),
  response: done,
});

export const deleteWorkspace = endpoint({
  summary: 'Delete a workspace that holds nothing, unless it is its owner’s only one',
  method: 'DELETE',
  path: '/workspaces/:id',
  access: 'unlocked',
  params: byId,
  response: done,
});

export const deviceEvents = endpoint({
  summary: 'Stream the events of the caller’s session, account and workspaces',
  method: 'GET',
  path: '/events',
  access: 'unlocked',
});
