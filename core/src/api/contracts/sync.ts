import * as z from 'zod';
import { endpoint } from './endpoint';
import { byId, time } from './fields';

// Kinds and rows are not checked here, so that a device keeps the ones that it cannot read yet.
const rowAddress = z.object({ kind: z.string(), id: z.string() });

const feedRow = rowAddress.extend({
  /** Orders its list. */
  at: time,
  /** As its kind's own list gives it. */
  row: z.unknown(),
});

const rowChanges = z.object({
  rows: z.array(feedRow),
  removed: z.array(rowAddress),
  /** For a kind of which devices hold only the newest: the time from which back they are left out. */
  leftOutUpTo: z.record(z.string(), time),
  cursor: z.string(),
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
  query: z.object({ cursor: z.string().max(4000).optional() }),
  response: rowChanges,
});
