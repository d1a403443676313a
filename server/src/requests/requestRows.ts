import { notFound } from '@glassine/core/api/errors';
import type { RequestRow } from '@glassine/core/api/contracts/requests';
import { statusAt } from '@glassine/core/requests/rules';
import { desc, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { fileRequests } from '../db/schema/requests';
import { shareLinks } from '../db/schema/sharing';
import { publish } from '../events/publish';

export type StoredRequest = typeof fileRequests.$inferSelect;

export async function findRequests(ctx: Context, which: SQL): Promise<RequestRow[]> {
  const rows = await ctx.db
    .select({
      request: fileRequests,
      revokedAt: shareLinks.revokedAt,
      exposedAt: shareLinks.exposedAt,
    })
    .from(fileRequests)
    .innerJoin(shareLinks, eq(shareLinks.id, fileRequests.linkId))
    .where(which)
    .orderBy(desc(fileRequests.createdAt));
  return rows.map(({ request, revokedAt, exposedAt }) => ({
    ...request,
    exposedAt,
    status: statusAt(request, ctx.clock.now()),
    isLinkRevoked: revokedAt !== null,
  }));
}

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

export function announceRequests(tx: Database, workspaceId: string): Promise<void> {
  return publish(tx, `workspace:${workspaceId}`, { kind: 'requests', workspaceId });
}
