import { notFound } from '@glassine/core/api/errors';
import type { TargetType } from '@glassine/core/crypto/shareKeys';
import type { Role } from '@glassine/core/rules/roles';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Database } from '../db/database';
import { shareLinks, shares } from '../db/schema/sharing';
import { requireRole } from '../workspaces/access';
import { DELIVERIES } from './conditions';

interface ShareFacts {
  workspaceId: string;
  targetType: TargetType;
  targetId: string;
  keyVersion: number;
}

export type LinkRow = typeof shareLinks.$inferSelect & ShareFacts;

const shareFacts = {
  workspaceId: shares.workspaceId,
  targetType: shares.targetType,
  targetId: shares.targetId,
  keyVersion: shares.keyVersion,
};

export const wrappedShareColumns = {
  id: shares.id,
  shareKeyWrapped: shares.shareKeyWrapped,
  keyVersion: shares.keyVersion,
};

export const linkColumns = { ...getTableColumns(shareLinks), ...shareFacts };

/** A share of files, folders or a gallery that the caller may add to. */
export async function requireShare(
  db: Database,
  caller: Caller,
  shareId: string,
): Promise<ShareFacts> {
  const [share] = await db.select(shareFacts).from(shares).where(eq(shares.id, shareId));
  if (!share || !DELIVERIES.includes(share.targetType)) throw notFound('share');
  await requireRole(db, caller, share.workspaceId, 'editor');
  return share;
}

/** A signer's link is reached only by the member who made it and the workspace's owner. */
export async function requireLink(
  db: Database,
  caller: Caller,
  linkId: string,
  needed: Role,
): Promise<LinkRow> {
  const [link] = await db
    .select(linkColumns)
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .where(eq(shareLinks.id, linkId));
  if (!link) throw notFound('link');
  const role = await requireRole(db, caller, link.workspaceId, needed);
  const isPrivate = link.targetType === 'signature' && link.createdBy !== caller.userId;
  if (isPrivate && role !== 'owner') throw notFound('link');
  return link;
}

/** A link to files, folders or a gallery that the caller may change. */
export async function requireDeliveryLink(
  db: Database,
  caller: Caller,
  linkId: string,
): Promise<LinkRow> {
  const link = await requireLink(db, caller, linkId, 'editor');
  if (!DELIVERIES.includes(link.targetType) || link.isPreview) throw notFound('link');
  return link;
}
