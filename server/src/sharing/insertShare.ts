import { notFound } from '@glassine/core/api/errors';
import type { NewShare } from '@glassine/core/api/sharing';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { shares } from '../db/schema/sharing';
import { workspaces } from '../db/schema/workspaces';
import { requireCurrentKey } from '../workspaces/beginChange';

/** Keeps the key from rotating until the transaction ends, and refuses one that already has. */
export async function holdCurrentKey(
  tx: Database,
  workspaceId: string,
  keyVersion: number,
): Promise<void> {
  const [workspace] = await tx
    .select()
    .from(workspaces)
    .where(eq(workspaces.id, workspaceId))
    .for('no key update');
  if (!workspace) throw notFound('workspace');
  requireCurrentKey(workspace, keyVersion);
}

/** The caller has checked the member's role, and that the target is this workspace's. */
export async function insertShare(
  ctx: Context,
  tx: Database,
  workspaceId: string,
  share: NewShare,
): Promise<void> {
  await holdCurrentKey(tx, workspaceId, share.keyVersion);
  const [first = share.id] = share.targetIds;
  const targetId = share.targetType === 'list' ? share.id : first;
  await tx.insert(shares).values({ ...share, workspaceId, targetId, createdAt: ctx.clock.now() });
}
