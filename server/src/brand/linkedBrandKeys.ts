import type { LinkedBrandKey, UnbrandedLink } from '@glassine/core/api/contracts/brand';
import { and, eq, exists, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { linkHolders, shareLinks, shares } from '../db/schema/sharing';
import { requireRole } from '../workspaces/access';

/**
 * An editor is given only secrets that they have had already. Any other would make them its
 * holder, and removing them would then have to stop every link that the studio has sent.
 */
async function owedBy(db: Database, caller: Caller, workspaceId: string): Promise<SQL | undefined> {
  const role = await requireRole(db, caller, workspaceId, 'editor');
  const holding = db
    .select()
    .from(linkHolders)
    .where(and(eq(linkHolders.linkId, shareLinks.id), eq(linkHolders.userId, caller.userId)));
  return and(
    eq(shareLinks.workspaceId, workspaceId),
    isNull(shareLinks.linkedBrandKey),
    not(shareLinks.isPreview),
    role === 'owner' ? undefined : exists(holding),
  );
}

export async function unbrandedLinks(
  db: Database,
  caller: Caller,
  workspaceId: string,
  after: string | undefined,
): Promise<{ links: UnbrandedLink[]; next: string | null }> {
  const isOwed = await owedBy(db, caller, workspaceId);
  const { id, secretWrapped } = shareLinks;
  const firstTargetId = sql<string>`${shares.targetIds}[1]`;
  const { rows, next } = await readPage({ id }, { after, size: LONG_PAGE }, (slice) =>
    db
      .select({ id, firstTargetId, secretWrapped, keyVersion: shares.keyVersion })
      .from(shareLinks)
      .innerJoin(shares, eq(shares.id, shareLinks.shareId))
      .where(and(isOwed, slice.where))
      .orderBy(...slice.orderBy)
      .limit(slice.limit),
  );
  return { links: rows, next };
}

/** A key that a link already has stays, so two devices may do this at once. */
export async function saveLinkedBrandKeys(
  db: Database,
  caller: Caller,
  workspaceId: string,
  links: LinkedBrandKey[],
): Promise<void> {
  const isOwed = await owedBy(db, caller, workspaceId);
  for (const { id, linkedBrandKey } of links) {
    await db
      .update(shareLinks)
      .set({ linkedBrandKey })
      .where(and(eq(shareLinks.id, id), isOwed));
  }
}
