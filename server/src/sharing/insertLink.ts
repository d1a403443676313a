import { notFound } from '@glassine/core/api/errors';
import type { NewLink, NewLinkKeys } from '@glassine/core/api/contracts/sharing';
import { givenRights, STANDARD_RIGHTS } from '@glassine/core/rules/linkRights';
import { eq } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { linkHolders, shareLinks, shares } from '../db/schema/sharing';
import { hashToken } from '../http/tokens';
import { requireRoomForRecords } from '../limits/recordRoom';
import { requireRole } from '../workspaces/access';
import { idTaken, requireCurrentKey, type LockedWorkspace } from '../workspaces/beginChange';
import { lockWorkspace } from '../workspaces/workspaceLock';
import { announceLink } from './announce';
import { hashPasscode } from './passcodes';

type Gates = Pick<
  typeof shareLinks.$inferInsert,
  | 'recipients'
  | 'recipientsAddedBy'
  | 'expiresAt'
  | 'rights'
  | 'passcodeHash'
  | 'isPreview'
  | 'language'
>;

/** Takes the lock that a removal takes, so that it either sees what follows or has ended access. */
export async function lockAsEditor(
  tx: Database,
  caller: Caller,
  workspaceId: string,
): Promise<LockedWorkspace> {
  const workspace = await lockWorkspace(tx, workspaceId);
  await requireRole(tx, caller, workspaceId, 'editor');
  return workspace;
}

/** A share made before the key last rotated takes no new link, since a removed member knows it. */
export async function storeLink(
  ctx: Context,
  tx: Database,
  caller: Caller,
  link: NewLinkKeys & Gates,
): Promise<void> {
  const [share] = await tx
    .select({ workspaceId: shares.workspaceId, keyVersion: shares.keyVersion })
    .from(shares)
    .where(eq(shares.id, link.shareId));
  if (!share) throw notFound('share');
  requireCurrentKey(await lockAsEditor(tx, caller, share.workspaceId), share.keyVersion);
  await writeLink(ctx, tx, caller, { ...link, workspaceId: share.workspaceId });
}

/** The caller holds the workspace's lock, and has checked the share. */
export async function writeLink(
  ctx: Context,
  tx: Database,
  { userId }: Caller,
  { accessToken, ...link }: NewLinkKeys & Gates & { workspaceId: string },
): Promise<void> {
  const now = ctx.clock.now();
  const tokenHash = hashToken(accessToken);
  const { rowCount } = await tx
    .insert(shareLinks)
    .values({
      ...link,
      tokenHash,
      createdBy: userId,
      createdAt: now,
    })
    .onConflictDoNothing();
  if (!rowCount) throw idTaken();
  await requireRoomForRecords(tx, link.workspaceId, link);
  await tx.insert(linkHolders).values({ linkId: link.id, userId, takenAt: now });
  await announceLink(tx, link.id);
}

export async function insertLink(
  ctx: Context,
  tx: Database,
  caller: Caller,
  { passcode, allowDownload, ...link }: NewLink,
): Promise<void> {
  const passcodeHash = passcode === null ? null : await hashPasscode(passcode);
  const rights = { ...STANDARD_RIGHTS, ...givenRights({ allowDownload, rights: link.rights }) };
  const recipientsAddedBy = Object.fromEntries(link.recipients.map((one) => [one, caller.userId]));
  await storeLink(ctx, tx, caller, { ...link, recipientsAddedBy, rights, passcodeHash });
}
