import { and, eq } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import { loadUser } from '../accounts/profile';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { rosters, teammates } from '../db/schema/team';
import { memberships, workspaces } from '../db/schema/workspaces';
import { isUnendedFor } from '../workspaces/access';
import { beginChange } from '../workspaces/beginChange';
import { endMembership } from './endMembership';
import { concerns, lockInvitation } from './join';
import { askForReview } from './memberLinks';
import { announceTeam, type Teammate } from './teamLock';

export async function sharedWorkspaceIds(
  tx: Database,
  { ownerId, memberId }: Teammate,
): Promise<string[]> {
  if (memberId === null) return [];
  const rows = await tx
    .select({ id: workspaces.id })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .where(and(isUnendedFor(memberId), eq(workspaces.ownerId, ownerId)))
    .orderBy(workspaces.id);
  return rows.map(({ id }) => id);
}

/** Access ends here. Only the owner can make a new key, so their device does that when it hears. */
export async function depart(
  ctx: Context,
  tx: Database,
  teammate: Teammate,
  userId: string,
): Promise<void> {
  const workspaceIds = await sharedWorkspaceIds(tx, teammate);
  for (const workspaceId of workspaceIds) await beginChange(tx, workspaceId);
  for (const workspaceId of workspaceIds) {
    await endMembership(ctx, tx, workspaceId, userId);
    await tx
      .update(rosters)
      .set({ rotationOwed: true })
      .where(eq(rosters.workspaceId, workspaceId));
  }
  if (workspaceIds.length > 0) await askForReview(ctx, tx, teammate.ownerId, userId);
  await tx.delete(teammates).where(eq(teammates.id, teammate.id));
  await announceTeam(tx, { ownerId: teammate.ownerId, memberId: userId });
}

export function leave(ctx: Context, caller: Caller, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const member = await loadUser(tx, caller.userId);
    const teammate = await lockInvitation(tx, and(eq(teammates.id, id), concerns(ctx, member)));
    await depart(ctx, tx, teammate, member.id);
  });
}
