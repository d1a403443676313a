import * as z from 'zod';
import { endpoint } from './endpoint';
import { byId, done, id, wrappedKeyBytes } from './fields';
import { ITEMS_BODY_BYTES, numberedRecords, someOf } from './library';
import { newGrants } from './sharing';
import { keyVersion } from './workspaces';

const someIds = z.object({ ids: someOf(id) });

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
