import {
  and,
  arrayOverlaps,
  eq,
  inArray,
  isNotNull,
  isNull,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { linkHolders, shareLinks, shares } from '../db/schema/sharing';
import { requireRole } from '../workspaces/access';
import { announceLinks, recheckVisitors } from './announce';
import { hasNotExpired, isDelivery } from './conditions';

const isOfShare = (db: Database, condition: SQL | undefined): SQL =>
  inArray(shareLinks.shareId, db.select({ id: shares.id }).from(shares).where(condition));

const isDeliveryOf = (db: Database, workspaceId: string): SQL =>
  isOfShare(db, and(eq(shares.workspaceId, workspaceId), isDelivery));

/** Call it in the transaction that removes the member, holding the workspace's lock. */
export async function withdrawMemberLinks(
  ctx: Context,
  tx: Database,
  workspaceId: string,
  { userId, emails }: { userId: string; emails: string[] },
): Promise<void> {
  const now = ctx.clock.now();
  const { id, recipients, revokedAt } = shareLinks;
  const isOurs = and(isOfShare(tx, eq(shares.workspaceId, workspaceId)), isNull(revokedAt));
  const held = tx
    .select({ id: linkHolders.linkId })
    .from(linkHolders)
    .where(eq(linkHolders.userId, userId));

  const withdrawn = await tx
    .update(shareLinks)
    .set({ revokedAt: now, withdrawnAt: now })
    .where(and(isOurs, sql`cardinality(${recipients}) = 0`, inArray(id, held)))
    .returning({ id });

  // An empty list would mean anyone, so a link that loses its last recipient ends. A contract that
  // they were asked to sign is still theirs.
  const others = emails.reduce(
    (list, email) => sql`array_remove(${list}, ${email})`,
    sql`${recipients}`,
  );
  const trimmed = await tx
    .update(shareLinks)
    .set({
      recipients: others,
      revokedAt: sql`case when cardinality(${others}) = 0 then ${sql.param(now, revokedAt)}::timestamptz end`,
    })
    .where(and(isDeliveryOf(tx, workspaceId), isNull(revokedAt), arrayOverlaps(recipients, emails)))
    .returning({ id });

  const changedIds = [...withdrawn, ...trimmed].map((link) => link.id);
  await recheckVisitors(tx, changedIds);
  await announceLinks(tx, isAnyOf(id, changedIds));
}

/** The links that a removal ended and that the owner's device has yet to replace. */
export async function withdrawnLinks(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  after: string | undefined,
): Promise<{ linkIds: string[]; next: string | null }> {
  await requireRole(ctx.db, caller, workspaceId, 'owner');
  const awaitsReplacing = and(
    isDeliveryOf(ctx.db, workspaceId),
    isNotNull(shareLinks.withdrawnAt),
    isNull(shareLinks.replacedById),
    not(shareLinks.isPreview),
    hasNotExpired(ctx.clock.now()),
  );
  const { id, createdAt } = shareLinks;
  const { rows, next } = await readPage<{ id: string; createdAt: number }>(
    { by: { column: createdAt, of: (link) => link.createdAt }, id, oldestFirst: true },
    { after, size: LONG_PAGE },
    ({ where, orderBy, limit }) =>
      ctx.db
        .select({ id, createdAt })
        .from(shareLinks)
        .where(and(eq(shareLinks.workspaceId, workspaceId), awaitsReplacing, where))
        .orderBy(...orderBy)
        .limit(limit),
  );
  return { linkIds: rows.map((link) => link.id), next };
}
