import type { NewShare } from '@glassine/core/api/contracts/sharing';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { shares } from '../db/schema/sharing';
import { requireRoomForRecords } from '../limits/recordRoom';
import { idTaken } from '../workspaces/beginChange';
import { holdCurrentKey } from '../workspaces/workspaceLock';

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
  const { rowCount } = await tx
    .insert(shares)
    .values({ ...share, workspaceId, targetId, createdAt: ctx.clock.now() })
    .onConflictDoNothing();
  if (!rowCount) throw idTaken();
  await requireRoomForRecords(tx, workspaceId, share);
}
