import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { announceEntries } from '../activity/recordActivity';
import { shownLinkedBrandKey } from '../brand/conditions';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { activityEntries } from '../db/schema/activity';
import { deletedLinks, shareLinks, shares } from '../db/schema/sharing';
import { visitors } from '../db/schema/visitors';
import { workspaces } from '../db/schema/workspaces';
import { announceLinks, recheckVisitors } from './announce';
import { ofTarget } from './conditions';

export async function revokeLinks(
  ctx: Context,
  tx: Database,
  linkIds: readonly string[],
): Promise<void> {
  await tx
    .update(shareLinks)
    .set({ revokedAt: ctx.clock.now() })
    .where(and(isAnyOf(shareLinks.id, linkIds), isNull(shareLinks.revokedAt)));
  await recheckVisitors(tx, linkIds);
  await announceLinks(tx, isAnyOf(shareLinks.id, linkIds));
}

export async function recheckTarget(
  tx: Database,
  workspaceId: string,
  targetId: string,
): Promise<void> {
  const links = await tx
    .select({ id: shareLinks.id })
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .where(ofTarget(workspaceId, targetId));
  await recheckVisitors(
    tx,
    links.map(({ id }) => id),
  );
}

/** Call it before deleting these shares, so that their links say what happened. */
export async function recordDeletedLinks(
  tx: Database,
  whichShares: SQL | undefined,
): Promise<void> {
  const links = tx
    .select({
      tokenHash: shareLinks.tokenHash,
      targetType: shares.targetType,
      ownerId: workspaces.ownerId,
      linkedBrandKey: shownLinkedBrandKey.as('linked_brand_key'),
    })
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .innerJoin(workspaces, eq(workspaces.id, shares.workspaceId))
    .where(whichShares);
  await tx.insert(deletedLinks).select(links).onConflictDoNothing();
}

/** A warning about a link's expiry would otherwise stay unread, and lead nowhere. */
async function forgetLinkActivity(tx: Database, whichShares: SQL | undefined): Promise<void> {
  const links = tx
    .select({ id: shareLinks.id })
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .where(whichShares);
  const isAboutThem = inArray(activityEntries.subjectId, links);
  await announceEntries(tx, isAboutThem);
  await tx.delete(activityEntries).where(isAboutThem);
}

/** Removes a target's shares with their links, grants and visitors. */
export async function deleteShares(
  tx: Database,
  workspaceId: string,
  targetId: string,
): Promise<void> {
  await recheckTarget(tx, workspaceId, targetId);
  await announceLinks(tx, ofTarget(workspaceId, targetId));
  await recordDeletedLinks(tx, ofTarget(workspaceId, targetId));
  await forgetLinkActivity(tx, ofTarget(workspaceId, targetId));
  await tx.delete(shares).where(ofTarget(workspaceId, targetId));
  await tx
    .delete(visitors)
    .where(and(eq(visitors.workspaceId, workspaceId), eq(visitors.targetId, targetId)));
}
