import { notFound } from '@glassine/core/api/errors';
import type { RequestRow } from '@glassine/core/api/contracts/requests';
import { statusAt } from '@glassine/core/requests/rules';
import { and, eq, not, sql } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { sliceOfIds, type Slice } from '../db/paging';
import { prepared } from '../db/prepared';
import { droppedFiles, fileRequests } from '../db/schema/requests';
import { shareLinks } from '../db/schema/sharing';
import type { RowSource } from '../sync/rowSource';
import { requireRole } from '../workspaces/access';

export type StoredRequest = typeof fileRequests.$inferSelect;

async function findSlice(ctx: Context, { where, orderBy, limit }: Slice): Promise<RequestRow[]> {
  const rows = await ctx.db
    .select({
      request: fileRequests,
      revokedAt: shareLinks.revokedAt,
      exposedAt: shareLinks.exposedAt,
      language: shareLinks.language,
      moreTimeAskedAt: shareLinks.moreTimeAskedAt,
      unreadableCount: ctx.db.$count(
        droppedFiles,
        and(
          eq(droppedFiles.requestId, fileRequests.id),
          not(droppedFiles.isAdopted),
          droppedFiles.isUnreadable,
        ),
      ),
    })
    .from(fileRequests)
    .innerJoin(shareLinks, eq(shareLinks.id, fileRequests.linkId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ request, revokedAt, ...facts }) => ({
    ...request,
    ...facts,
    status: statusAt(request, ctx.clock.now()),
    isClosedForGood: request.status === 'expired',
    isLinkRevoked: revokedAt !== null,
  }));
}

export const requestRows: RowSource<'requests'> = {
  kind: 'requests',
  order: {
    by: { column: fileRequests.createdAt, of: (row) => row.createdAt },
    id: fileRequests.id,
  },
  find: (ctx, { workspaceId }, slice) =>
    findSlice(ctx, {
      ...slice,
      where: and(eq(fileRequests.workspaceId, workspaceId), slice.where),
    }),
};

export const findRequests = (ctx: Context, ids: string[]): Promise<RequestRow[]> =>
  findSlice(ctx, sliceOfIds(requestRows.order, ids));

export async function requireRequest(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<RequestRow> {
  const [request] = await findRequests(ctx, [id]);
  if (!request) throw notFound('request');
  await requireRole(ctx.db, caller, request.workspaceId, 'editor');
  return request;
}

const STANDING = {
  workspaceId: fileRequests.workspaceId,
  linkId: fileRequests.linkId,
  status: fileRequests.status,
  expiresAt: fileRequests.expiresAt,
  receivedCount: fileRequests.receivedCount,
  receivedBytes: fileRequests.receivedBytes,
};

/** What each step of a client's upload reads of its request. */
export type Standing = Pick<StoredRequest, keyof typeof STANDING>;

export async function readStanding(
  db: Database,
  id: string,
  lock?: LockStrength,
): Promise<Standing> {
  const query = prepared(db, `request, locked for ${lock}`, () => {
    const plain = db
      .select(STANDING)
      .from(fileRequests)
      .where(eq(fileRequests.id, sql.placeholder('id')));
    return lock ? plain.for(lock) : plain;
  });
  const [request] = await query.execute({ id });
  if (!request) throw notFound('request');
  return request;
}

/**
 * Taken after the workspace's lock, if at all, and before any file's. `key share` only keeps the
 * request from being deleted, so senders don't wait for each other.
 */
export const lockRequest = (
  tx: Database,
  id: string,
  strength: LockStrength = 'no key update',
): Promise<Standing> => readStanding(tx, id, strength);
