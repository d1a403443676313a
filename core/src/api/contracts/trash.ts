import * as z from 'zod';
import { endpoint } from './endpoint';
import { byId, count, done, id, wrappedKeyBytes } from './fields';
import { ITEMS_BODY_BYTES, numberedRecords, someOf } from './library';
import { newGrants } from './sharing';
import { keyVersion } from './workspaces';

const someIds = z.object({ ids: someOf(id) });

export const MAX_ITEMS_ASKED_ABOUT = 100_000;
export const MOST_NAMED_LOSSES = 5;

const removal = z.object({
  action: z.enum(['delete', 'move', 'purge']),
  ids: z.array(id).min(1).max(MAX_ITEMS_ASKED_ABOUT),
  /** Where a move leads. Null for the root. */
  parentId: id.nullish(),
});

/** A published gallery, or the working links to one set of files and folders. */
const loss = z.object({
  kind: z.enum(['gallery', 'link']),
  /** The gallery, or the first of `targetCount` items. */
  targetId: id,
  targetCount: count,
  /** 0 for a gallery. */
  links: count,
  files: count,
  /** Nothing would be left of it. */
  ends: z.boolean(),
});

/** The gravest few, of `total`. */
const losses = z.object({ losses: z.array(loss).max(MOST_NAMED_LOSSES), total: count });

export type Removal = z.infer<typeof removal>;
export type Loss = z.infer<typeof loss>;
export type Losses = z.infer<typeof losses>;

export const postLosses = endpoint({
  summary: 'Ask what clients would lose if items were deleted, moved or purged. It changes nothing',
  method: 'POST',
  path: '/workspaces/:id/losses',
  access: 'unlocked',
  params: byId,
  body: removal,
  maxBodyBytes: ITEMS_BODY_BYTES,
  response: losses,
});

export const postTrash = endpoint({
  summary: 'Move files and folders to Recently Deleted',
  method: 'POST',
  path: '/workspaces/:id/trash',
  access: 'unlocked',
  params: byId,
  body: someIds,
  response: done,
});

export const postRestore = endpoint({
  summary: 'Restore items to their folders, or to the root if a folder is gone or too deep',
  method: 'POST',
  path: '/workspaces/:id/trash/restore',
  access: 'unlocked',
  params: byId,
  body: z.object({
    keyVersion,
    items: someOf(
      z.object({
        id,
        /** Kept if the item lands in the root, since its wrapped key names its parent. */
        rootKeyWrapped: wrappedKeyBytes,
      }),
    ),
    records: numberedRecords,
    grants: newGrants,
  }),
  maxBodyBytes: ITEMS_BODY_BYTES,
  response: done,
});

export const postPurge = endpoint({
  summary: 'Delete items in Recently Deleted for good, and free their storage',
  method: 'POST',
  path: '/workspaces/:id/trash/purge',
  access: 'unlocked',
  params: byId,
  body: someIds,
  response: done,
});
