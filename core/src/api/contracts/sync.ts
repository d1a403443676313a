import * as z from 'zod';
import { endpoint } from './endpoint';
import { byId, recordOf, shortText, time } from './fields';
import { PAGE_BYTES, PAGE_ROWS, pageOf } from './paging';

/** Shared among the kinds. */
export const FIRST_SYNC_PAGE_BYTES = 3 * PAGE_BYTES;

const cursor = z.string().max(4000);

// Kinds and rows are not checked here, so that a device keeps the ones that it cannot read yet.
const rowAddress = z.object({ kind: shortText, id: shortText });

const feedRow = rowAddress.extend({
  /** Orders its list. */
  at: time,
  /** As its kind's own list gives it. */
  row: z.unknown(),
});

const rowChanges = z.object({
  rows: pageOf(feedRow, 5000, FIRST_SYNC_PAGE_BYTES + PAGE_BYTES),
  removed: z.array(rowAddress).max(PAGE_ROWS),
  /** For a kind of which devices hold only the newest: the time from which back they are left out. */
  leftOutUpTo: recordOf(shortText, time, 100),
  cursor,
  hasMore: z.boolean(),
});

export type RowAddress = z.infer<typeof rowAddress>;
export type FeedRow = z.infer<typeof feedRow>;
export type RowChanges = z.infer<typeof rowChanges>;

export const getRowChanges = endpoint({
  summary:
    'Page through what changed among galleries, links, requests, signatures and activity, or through all of them',
  method: 'GET',
  path: '/workspaces/:id/changes/rows',
  access: 'unlocked',
  params: byId,
  query: z.object({ cursor: cursor.optional() }),
  response: rowChanges,
});
