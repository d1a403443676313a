import {
  and,
  arrayOverlaps,
  eq,
  inArray,
  isNotNull,
  isNull,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { guestLinks } from '../db/schema/audiences';
import { linkHolders, shareLinks, shares } from '../db/schema/sharing';
import { announceLinks, recheckVisitors } from './announce';
import { awaitsSigning, isDelivery } from './conditions';
import { revokeLinks } from './endShares';

const { id, recipients, revokedAt } = shareLinks;

const takenBy = (userId: string): SQL =>
  sql`select link_id from ${linkHolders} where user_id = ${userId}`;

/**
 * A link's page hands out its guests' link. An address counts too, since it passes to a replacement
 * that they may never have touched.
 */
export const isHeldBy = (userId: string): SQL => sql`(
  ${id} in (${takenBy(userId)})
  or ${id} in (select guest_link_id from ${guestLinks} where link_id in (${takenBy(userId)}))
  or ${userId} in (select value from jsonb_each_text(${shareLinks.recipientsAddedBy})))`;

/**
 * Stops a member's links until the owner decides on them, and expired ones for good, since they
 * could be extended. The caller holds the workspace's lock.
 */
export async function withdrawMemberLinks(
  ctx: Context,
  tx: Database,
  workspaceId: string,
  userId: string,
): Promise<void> {
  const withdrawn = await tx
    .update(shareLinks)
    .set({ withdrawnAt: ctx.clock.now() })
    .from(shares)
    .where(
      and(
        eq(shares.id, shareLinks.shareId),
        eq(shareLinks.workspaceId, workspaceId),
        isNull(revokedAt),
        isHeldBy(userId),
        // An ended request takes nothing more, and its link is where a signer keeps their copy.
        or(ne(shares.targetType, 'signature'), awaitsSigning(ctx.clock.now())),
      ),
    )
    .returning({ id });
  const stoppedIds = withdrawn.map((link) => link.id);
  await revokeLinks(ctx, tx, stoppedIds);
}

/**
 * An empty list would mean anyone, so a link that loses its last recipient ends. A contract that
 * they were asked to sign is still theirs.
 */
export async function removeRecipients(
  ctx: Context,
  tx: Database,
  workspaceId: string,
  emails: string[],
): Promise<void> {
  const deliveries = tx
    .select({ id: shares.id })
    .from(shares)
    .where(and(eq(shares.workspaceId, workspaceId), isDelivery));
  const others = emails.reduce(
    (list, email) => sql`array_remove(${list}, ${email})`,
    sql`${recipients}`,
  );
  const now = sql.param(ctx.clock.now(), revokedAt);
  const mayWork = or(
    isNull(revokedAt),
    and(isNotNull(shareLinks.withdrawnAt), isNull(shareLinks.replacedById)),
  );
  const trimmed = await tx
    .update(shareLinks)
    .set({
      recipients: others,
      revokedAt: sql`coalesce(${revokedAt}, case when cardinality(${others}) = 0 then ${now}::timestamptz end)`,
      withdrawnAt: sql`case when cardinality(${others}) > 0 then ${shareLinks.withdrawnAt} end`,
    })
    .where(and(inArray(shareLinks.shareId, deliveries), mayWork, arrayOverlaps(recipients, emails)))
    .returning({ id });
  const trimmedIds = trimmed.map((link) => link.id);
  await recheckVisitors(tx, trimmedIds);
  await announceLinks(tx, isAnyOf(id, trimmedIds));
}
