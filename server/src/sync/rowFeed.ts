import { createHash } from 'node:crypto';
import { after } from '@glassine/core/api/contracts/paging';
import {
  FIRST_SYNC_PAGE_BYTES,
  type FeedRow,
  type RowChanges,
} from '@glassine/core/api/contracts/sync';
import { ApiError } from '@glassine/core/api/errors';
import { parseJson } from '@glassine/core/json';
import { isAtLeast } from '@glassine/core/rules/roles';
import { ROW_KINDS, type RowKind, type SealedRow } from '@glassine/core/sync/rowKinds';
import { and, eq, gt, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Caller } from '../accounts/authenticate';
import { entryRows } from '../activity/feed';
import { newsRows } from '../activity/unread';
import { clientRows } from '../clients/clients';
import { dismissalRows } from '../clients/dismissals';
import type { Context } from '../context';
import { firstThatFit, LONG_PAGE, readPage, sliceOfIds } from '../db/paging';
import { rowChanges } from '../db/schema/sync';
import { galleryRows } from '../galleries/readGalleries';
import { requestRows } from '../requests/requestRows';
import { linkRows } from '../sharing/linkLists';
import { signatureRows } from '../signatures/findRequests';
import { templateRows } from '../signatures/templates';
import { requireRole } from '../workspaces/access';
import { catchUpLog } from './changeLog';
import type { Reader, RowSource } from './rowSource';

const rowSources: { [Kind in RowKind]: RowSource<Kind> } = {
  galleries: galleryRows,
  links: linkRows,
  requests: requestRows,
  signatures: signatureRows,
  templates: templateRows,
  clients: clientRows,
  dismissals: dismissalRows,
  news: newsRows,
  entries: entryRows,
};

/** A first sync takes this many of every kind in each call, so that all lists fill from the top. */
const LISTED_OF_EACH_KIND = 100;
const BYTES_OF_EACH_KIND = FIRST_SYNC_PAGE_BYTES / Object.keys(rowSources).length;

/** A release that adds a kind or a field changes this, and devices then fetch their rows afresh. */
const ROW_SHAPES = createHash('sha256')
  .update(
    JSON.stringify(
      Object.entries(ROW_KINDS).map(([kind, { row, role }]) => [kind, role, z.toJSONSchema(row)]),
    ),
  )
  .digest('hex')
  .slice(0, 8);

const cursorSchema = z.object({
  /** What decides which rows the device holds, and their fields. */
  view: z.string(),
  number: z.int().min(0),
  /** In a first sync, the kinds that are still being listed. */
  listing: z.record(z.string(), z.object({ after, listed: z.int() })),
});

type Cursor = z.infer<typeof cursorSchema>;
type Source = RowSource<RowKind>;

const expired = (): ApiError =>
  new ApiError(410, 'cursor_expired', 'This device has to load the workspace again.');

const viewOf = ({ role }: Reader): string => `${role} ${ROW_SHAPES}`;

const sourcesFor = ({ role }: Reader): Source[] =>
  Object.values<Source>(rowSources).filter(({ kind }) => isAtLeast(role, ROW_KINDS[kind].role));

async function startOf(ctx: Context, reader: Reader): Promise<Cursor> {
  const listing = Object.fromEntries(sourcesFor(reader).map(({ kind }) => [kind, { listed: 0 }]));
  const { latest } = await catchUpLog(ctx, reader.workspaceId);
  return { view: viewOf(reader), number: latest, listing };
}

function readCursor(text: string, reader: Reader): Cursor {
  const { data } = cursorSchema.safeParse(parseJson(Buffer.from(text, 'base64url').toString()));
  if (data?.view !== viewOf(reader)) throw expired();
  return data;
}

/** Parsing leaves out every column that the kind's contract does not name. */
const toFeedRow = ({ kind, order }: Source, row: SealedRow<RowKind>): FeedRow => ({
  kind,
  id: row.id,
  at: order.by?.of(row) ?? 0,
  row: ROW_KINDS[kind].row.parse(row),
});

async function listFurther(
  ctx: Context,
  reader: Reader,
  from: Cursor['listing'],
): Promise<Pick<RowChanges, 'rows' | 'leftOutUpTo'> & Pick<Cursor, 'listing'>> {
  const rows: FeedRow[] = [];
  const leftOutUpTo: RowChanges['leftOutUpTo'] = {};
  const listing: Cursor['listing'] = {};
  for (const source of sourcesFor(reader)) {
    const { kind, order } = source;
    const place = from[kind];
    if (!place) continue;
    const page = await readPage(
      order,
      { after: place.after, size: LISTED_OF_EACH_KIND, mostBytes: BYTES_OF_EACH_KIND },
      (slice) => source.find(ctx, reader, slice),
    );
    rows.push(...page.rows.map((row) => toFeedRow(source, row)));
    if (!page.next) continue;
    const listed = place.listed + page.rows.length;
    if (listed < (ROW_KINDS[kind].keep ?? Infinity)) listing[kind] = { after: page.next, listed };
    else leftOutUpTo[kind] = rows.at(-1)?.at ?? 0;
  }
  return { rows, leftOutUpTo, listing };
}

function mayHear({ role, userId }: Reader): SQL | undefined {
  if (role === 'owner') return undefined;
  const isTheirs = role === 'editor' ? eq(rowChanges.privateTo, userId) : undefined;
  return or(isNull(rowChanges.privateTo), isTheirs);
}

/** Rows are read after the log, so each is at least as new as its change. One not found is gone. */
async function changesBetween(
  ctx: Context,
  reader: Reader,
  { from, upTo }: { from: number; upTo: number },
): Promise<Pick<RowChanges, 'rows' | 'removed'> & { reached: number }> {
  const sources = sourcesFor(reader);
  const kinds = sources.map(({ kind }) => kind);
  const changes = await ctx.db
    .select()
    .from(rowChanges)
    .where(
      and(
        eq(rowChanges.workspaceId, reader.workspaceId),
        gt(rowChanges.number, from),
        lte(rowChanges.number, upTo),
        inArray(rowChanges.kind, kinds),
        mayHear(reader),
      ),
    )
    .orderBy(rowChanges.number)
    .limit(LONG_PAGE);

  const found = new Map<string, FeedRow>();
  for (const source of sources) {
    const { kind, order } = source;
    const ids = new Set(changes.flatMap((change) => (change.kind === kind ? change.rowId : [])));
    if (ids.size === 0) continue;
    const slice = sliceOfIds(order, [...ids]);
    for (const row of await source.find(ctx, reader, slice)) {
      found.set(kind + row.id, toFeedRow(source, row));
    }
  }
  const page = firstThatFit(
    changes.map(({ kind, rowId: id, number }) => ({ kind, id, number, row: found.get(kind + id) })),
  );
  const isAll = page.length === changes.length && changes.length < LONG_PAGE;
  return {
    rows: [...found.values()].filter((row) => page.some((change) => change.row === row)),
    removed: page.flatMap(({ kind, id, row }) => (row ? [] : { kind, id })),
    reached: (isAll ? null : page.at(-1)?.number) ?? upTo,
  };
}

/** Without a cursor it lists every row, and then goes on to what has changed since it began. */
export async function rowChangesSince(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  cursorText: string | undefined,
): Promise<RowChanges> {
  const role = await requireRole(ctx.db, caller, workspaceId, 'viewer');
  const reader = { userId: caller.userId, workspaceId, role };
  const from = cursorText ? readCursor(cursorText, reader) : await startOf(ctx, reader);
  const { listing, ...listed } = await listFurther(ctx, reader, from.listing);
  const cursorAt = (number: number): string =>
    Buffer.from(JSON.stringify({ ...from, number, listing })).toString('base64url');
  if (Object.keys(listing).length > 0) {
    return { ...listed, removed: [], cursor: cursorAt(from.number), hasMore: true };
  }

  const { forgottenUpTo, latest } = await catchUpLog(ctx, workspaceId);
  // A cursor is ahead of the log when the database has been restored from a backup.
  if (from.number < forgottenUpTo || from.number > latest) throw expired();
  const { rows, removed, reached } = await changesBetween(ctx, reader, {
    from: from.number,
    upTo: latest,
  });
  return {
    ...listed,
    rows: [...listed.rows, ...rows],
    removed,
    cursor: cursorAt(reached),
    hasMore: reached < latest,
  };
}
