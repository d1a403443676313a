import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { droppedFiles, fileRequests } from '../db/schema/requests';
import { recheckTarget } from '../sharing/endShares';
import { announce } from '../sync/changeLog';
import { dropFiles } from '../uploads/dropFiles';

/** Uploads that were under way can no longer finish, so they are removed at once. */
export async function closeRequests(ctx: Context, tx: Database, which: SQL): Promise<void> {
  const now = sql.param(ctx.clock.now(), fileRequests.expiresAt);
  const closed = await tx
    .update(fileRequests)
    .set({ status: 'expired', expiresAt: sql`least(${fileRequests.expiresAt}, ${now})` })
    .where(and(which, ne(fileRequests.status, 'expired')))
    .returning({ id: fileRequests.id, workspaceId: fileRequests.workspaceId });

  for (const { id, workspaceId } of closed) {
    await recheckTarget(tx, workspaceId, id);
    const unfinished = await tx
      .select({ fileId: droppedFiles.fileId })
      .from(droppedFiles)
      .where(and(eq(droppedFiles.requestId, id), isNull(droppedFiles.receivedAt)));
    await dropFiles(
      tx,
      unfinished.map(({ fileId }) => fileId),
    );
  }
  await announce(tx, 'requests', closed);
}

/** Deleting a destination closes its requests. */
export function closeRequestsInto(
  ctx: Context,
  tx: Database,
  folderIds: readonly string[],
): Promise<void> {
  return closeRequests(ctx, tx, isAnyOf(fileRequests.folderId, folderIds));
}
