import { groupBy } from '@glassine/core/lists';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { shareLinks, shares } from '../db/schema/sharing';
import { signatureRequests } from '../db/schema/signatures';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { announceSignatures } from '../signatures/change';
import { announce } from '../sync/changeLog';

/**
 * Announces the rows that show these links: their own, or their file or signature request's. For
 * links that are being deleted, call it first.
 */
export async function announceLinks(tx: Database, which: SQL | undefined): Promise<void> {
  const { workspaceId, targetType, targetId } = shares;
  const links = await tx
    .select({ id: shareLinks.id, workspaceId, targetType, targetId })
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .where(and(which, not(shareLinks.isPreview)));
  for (const [type, ofType] of groupBy(links, (link) => link.targetType)) {
    const targets = ofType.map((link) => ({ ...link, id: link.targetId }));
    if (type === 'request') await announce(tx, 'requests', targets);
    else if (type === 'signature')
      await announceSignatures(
        tx,
        isAnyOf(
          signatureRequests.id,
          targets.map(({ id }) => id),
        ),
      );
    else await announce(tx, 'links', ofType);
  }
}

export const announceLink = (tx: Database, linkId: string): Promise<void> =>
  announceLinks(tx, eq(shareLinks.id, linkId));

/** Ends the event streams of these links' visitors, who meet the gates again as they reconnect. */
export async function recheckVisitors(tx: Database, linkIds: readonly string[]): Promise<void> {
  const theirShares = await tx
    .selectDistinct({ id: shareLinks.shareId })
    .from(shareLinks)
    .where(isAnyOf(shareLinks.id, linkIds));
  for (const { id } of theirShares) await publish(tx, `share:${id}`, ACCESS_CHANGED);
}
