import { notFound } from '@glassine/core/api/errors';
import type { RequestRow } from '@glassine/core/api/contracts/requests';
import { statusAt } from '@glassine/core/requests/rules';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { sliceOfIds, type Slice } from '../db/paging';
import { fileRequests } from '../db/schema/requests';
import { shareLinks } from '../db/schema/sharing';
import type { RowSource } from '../sync/rowSource';

export type StoredRequest = typeof fileRequests.$inferSelect;

async function findSlice(ctx: Context, { where, orderBy, limit }: Slice): Promise<RequestRow[]> {
  const rows = await ctx.db
    .select({
      request: fileRequests,
      revokedAt: shareLinks.revokedAt,
      exposedAt: shareLinks.exposedAt,
    })
    .from(fileRequests)
    .innerJoin(shareLinks, eq(shareLinks.id, fileRequests.linkId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ request, revokedAt, exposedAt }) => ({
    ...request,
    exposedAt,
    status: statusAt(request, ctx.clock.now()),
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

/** Taken after the workspace's lock, if at all, and before any file's. */
export async function lockRequest(tx: Database, id: string): Promise<StoredRequest> {
  const [request] = await tx
    .select()
    .from(fileRequests)
    .where(eq(fileRequests.id, id))
    .for('no key update');
  if (!request) throw notFound('request');
  return request;
}
