import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { loadUser } from '../accounts/profile';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { files } from '../db/schema/uploads';
import { memberships } from '../db/schema/workspaces';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { withdrawMemberLinks } from '../sharing/withdrawMemberLinks';
import { dropFiles } from '../uploads/dropFiles';

export const isMemberOf = (workspaceId: string): SQL | undefined =>
  and(eq(memberships.workspaceId, workspaceId), isNull(memberships.removedAt));

/** Ends everything that a member has in a workspace, whose row lock the caller holds. */
export async function endMembership(
  ctx: Context,
  tx: Database,
  workspaceId: string,
  userId: string,
): Promise<void> {
  const { email } = await loadUser(tx, userId);
  await tx
    .update(memberships)
    .set({ removedAt: ctx.clock.now() })
    .where(and(isMemberOf(workspaceId), eq(memberships.userId, userId)));
  await withdrawMemberLinks(ctx, tx, workspaceId, { userId, email });
  const unfinished = await tx
    .select({ id: files.id })
    .from(files)
    .where(
      and(
        eq(files.workspaceId, workspaceId),
        eq(files.uploaderId, userId),
        isNotNull(files.lapsesAt),
      ),
    );
  await dropFiles(
    tx,
    unfinished.map(({ id }) => id),
  );
  await publish(tx, `user:${userId}`, ACCESS_CHANGED);
}
