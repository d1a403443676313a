import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { loadUser } from '../accounts/profile';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { teammates } from '../db/schema/team';
import { files } from '../db/schema/uploads';
import { memberships, workspaces } from '../db/schema/workspaces';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { removeRecipients, withdrawMemberLinks } from '../sharing/withdrawMemberLinks';
import { cancelAwaiting } from '../signatures/endRequest';
import { dropComingFiles } from '../uploads/comingFiles';
import { dropUnfinished } from '../uploads/dropFiles';

export const isMemberOf = (workspaceId: string): SQL | undefined =>
  and(eq(memberships.workspaceId, workspaceId), isNull(memberships.removedAt));

/** The owner may know them only by the address that was invited, as when Apple hides theirs. */
async function addressesOf(tx: Database, workspaceId: string, userId: string): Promise<string[]> {
  const invited = await tx
    .select({ email: teammates.email })
    .from(teammates)
    .innerJoin(workspaces, eq(workspaces.ownerId, teammates.ownerId))
    .where(and(eq(workspaces.id, workspaceId), eq(teammates.memberId, userId)));
  return [await loadUser(tx, userId), ...invited].map(({ email }) => email);
}

/** Ends everything that a member has in a workspace, whose row lock the caller holds. */
export async function endMembership(
  ctx: Context,
  tx: Database,
  workspaceId: string,
  userId: string,
): Promise<void> {
  const emails = await addressesOf(tx, workspaceId, userId);
  await tx
    .update(memberships)
    .set({ removedAt: ctx.clock.now() })
    .where(and(isMemberOf(workspaceId), eq(memberships.userId, userId)));
  await removeRecipients(ctx, tx, workspaceId, emails);
  await cancelAwaiting(ctx, tx, workspaceId, [userId]);
  await withdrawMemberLinks(ctx, tx, workspaceId, userId);
  await dropUnfinished(tx, eq(files.workspaceId, workspaceId), eq(files.uploaderId, userId));
  await dropComingFiles(tx, workspaceId, userId);
  await publish(tx, `user:${userId}`, ACCESS_CHANGED);
}
