import * as z from 'zod';
import { MAX_FOLDER_DEPTH } from '../../rules/depth';
import { MB } from '../../rules/sizes';
import { endpoint } from './endpoint';
import { byId, count, done, id, recordBytes, shortText, wrappedKeyBytes } from './fields';
import { fileRow, folderRow } from './libraryRows';
import { next, pageOf, pageQuery } from './paging';
import { GRANTS_BODY_BYTES, newGrants } from './sharing';
import { keyVersion } from './workspaces';

/** Devices cut a larger selection into several calls. What is inside a folder does not count. */
export const MAX_ITEMS_PER_CALL = 1000;
export const ITEMS_BODY_BYTES = 9 * MB + GRANTS_BODY_BYTES;
export const ROWS_PER_PAGE = 1000;

export const someOf = <Entry extends z.ZodType>(entry: Entry): z.ZodArray<Entry> =>
  z.array(entry).min(1).max(MAX_ITEMS_PER_CALL);

const itemRows = z.object({
  folders: pageOf(folderRow, ROWS_PER_PAGE + MAX_FOLDER_DEPTH),
  files: pageOf(fileRow, ROWS_PER_PAGE),
});

export type ItemRows = z.infer<typeof itemRows>;

/** An item's new records. They are refused with `item_changed` unless its row is still that one. */
const recordSwap = z.object({
  id,
  /** Of the row that they were made from. */
  changeNumber: count,
  nameEnc: recordBytes,
  /** Under the call's key version. Left out, a file keeps the one that it has. */
  studioEnc: recordBytes.optional(),
});

export type RecordSwap = z.infer<typeof recordSwap>;

/** For the items whose names are taken where they arrive. */
export const numberedRecords = z.array(recordSwap).max(MAX_ITEMS_PER_CALL).optional();

export const getChanges = endpoint({
  summary: 'Page through what changed in a workspace since a cursor, or through all of it',
  method: 'GET',
  path: '/workspaces/:id/changes',
  access: 'unlocked',
  params: byId,
  query: z.object({
    cursor: z
      .string()
      .regex(/^\d{1,15}\.\d{1,15}\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
      .optional(),
  }),
  response: itemRows.extend({
    purgedIds: z.array(shortText).max(ROWS_PER_PAGE),
    cursor: shortText,
    hasMore: z.boolean(),
    /** The workspace's counter, which the device has reached once there is no more. */
    changeNumber: count,
  }),
});

export const listFolder = endpoint({
  summary: 'List a folder, or the root, with the folders above it',
  method: 'GET',
  path: '/workspaces/:id/items',
  access: 'unlocked',
  params: byId,
  query: z.object({ folderId: id.optional(), afterId: id.optional() }),
  response: itemRows.extend({ nextAfterId: id.nullable() }),
});

export const postFolders = endpoint({
  summary: 'Create folders, each listed after its parent',
  method: 'POST',
  path: '/workspaces/:id/folders',
  access: 'unlocked',
  params: byId,
  body: z.object({
    keyVersion,
    folders: someOf(
      z.object({
        id,
        parentId: id.nullable(),
        nameEnc: recordBytes,
        keyWrapped: wrappedKeyBytes,
        /** For the copy of a received folder. */
        isHeld: z.boolean().optional(),
      }),
    ),
    grants: newGrants,
  }),
  maxBodyBytes: ITEMS_BODY_BYTES,
  response: done,
});

export const putRecords = endpoint({
  summary: 'Replace encrypted records, as when renaming, unless their rows have changed',
  method: 'PUT',
  path: '/workspaces/:id/records',
  access: 'unlocked',
  params: byId,
  body: z.object({ keyVersion, items: someOf(recordSwap) }),
  maxBodyBytes: ITEMS_BODY_BYTES,
  response: done,
});

export const listOwedRecords = endpoint({
  summary: 'List the files that have no studio record yet, those in Recently Deleted too',
  method: 'GET',
  path: '/workspaces/:id/owed-records',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ fileIds: pageOf(id, ROWS_PER_PAGE), next }),
});

export const postMove = endpoint({
  summary: 'Move files and folders into a folder, or to the root',
  method: 'POST',
  path: '/workspaces/:id/moves',
  access: 'unlocked',
  params: byId,
  body: z.object({
    parentId: id.nullable(),
    keyVersion,
    items: someOf(z.object({ id, keyWrapped: wrappedKeyBytes })),
    records: numberedRecords,
    grants: newGrants,
  }),
  maxBodyBytes: ITEMS_BODY_BYTES,
  response: done,
});
