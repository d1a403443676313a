import type { RosterChange } from '@glassine/core/api/contracts/team';
import { staleTeam } from '@glassine/core/team/roster';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { rosters, teammates } from '../db/schema/team';
import { memberships, workspaceKeys, workspaces } from '../db/schema/workspaces';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { withdrawMemberLinks } from '../sharing/withdrawMemberLinks';
import { cancelAwaiting } from '../signatures/endRequest';
import { requireRole } from '../workspaces/access';
import { beginChange, type LockedWorkspace } from '../workspaces/beginChange';
import { endMembership, isMemberOf } from './endMembership';

/** The compare-and-swap. Nobody may be dropped without a new key. */
async function checkChange(
  tx: Database,
  workspace: LockedWorkspace,
  change: RosterChange,
): Promise<{ dropped: string[]; added: string[]; demoted: string[] }> {
  const listed = change.members.map(({ userId }) => userId);
  const [roster] = await tx.select().from(rosters).where(eq(rosters.workspaceId, workspace.id));
  const current = await tx
    .select({ userId: memberships.userId, role: memberships.role })
    .from(memberships)
    .where(and(isMemberOf(workspace.id), ne(memberships.role, 'owner')));
  const confirmed = await tx.$count(
    teammates,
    and(
      eq(teammates.ownerId, workspace.ownerId),
      isAnyOf(teammates.memberId, listed),
      isNotNull(teammates.memberKeyPin),
    ),
  );
  const dropped = current.map(({ userId }) => userId).filter((id) => !listed.includes(id));
  const needsRotation = dropped.length > 0 || roster?.rotationOwed;
  if (
    change.version !== (roster?.version ?? 0) + 1 ||
    change.keyVersion !== workspace.keyVersion + (change.rotation ? 1 : 0) ||
    confirmed !== listed.length ||
    (needsRotation && !change.rotation)
  ) {
    throw staleTeam();
  }
  const roleBefore = new Map(current.map(({ userId, role }) => [userId, role]));
  const demoted = change.members.flatMap(({ userId, role }) =>
    role === 'viewer' && roleBefore.get(userId) === 'editor' ? userId : [],
  );
  return { dropped, added: listed.filter((id) => !roleBefore.has(id)), demoted };
}

async function rotate(
  ctx: Context,
  tx: Database,
  { workspaceId, keyVersion, rotation }: RosterChange,
): Promise<void> {
  if (!rotation) return;
  const { previousKeyWrapped, wrappedForOwner } = rotation;
  await tx
    .insert(workspaceKeys)
    .values({ workspaceId, version: keyVersion, previousKeyWrapped, createdAt: ctx.clock.now() });
  await tx.update(workspaces).set({ keyVersion }).where(eq(workspaces.id, workspaceId));
  await tx
    .update(memberships)
    .set({ keyVersion, wrappedWorkspaceKey: wrappedForOwner })
    .where(and(isMemberOf(workspaceId), eq(memberships.role, 'owner')));
}

async function admit(
  ctx: Context,
  tx: Database,
  { workspaceId, keyVersion, members }: RosterChange,
): Promise<void> {
  if (members.length === 0) return;
  const shared = { workspaceId, keyVersion, addedAt: ctx.clock.now() };
  await tx
    .insert(memberships)
    .values(members.map((member) => ({ ...member, ...shared })))
    .onConflictDoUpdate({
      target: [memberships.workspaceId, memberships.userId],
      set: {
        role: sql`excluded.role`,
        wrappedWorkspaceKey: sql`excluded.wrapped_workspace_key`,
        keyVersion,
        removedAt: null,
      },
    });
}

/** The caller holds the team's lock. */
export async function writeRosters(
  ctx: Context,
  tx: Database,
  caller: Caller,
  changes: RosterChange[],
): Promise<void> {
  const locked: [LockedWorkspace, RosterChange][] = [];
  for (const change of changes) {
    await requireRole(tx, caller, change.workspaceId, 'owner');
    locked.push([await beginChange(tx, change.workspaceId), change]);
  }
  for (const [workspace, change] of locked) {
    const { workspaceId, version, sealedRoster } = change;
    const { dropped, added, demoted } = await checkChange(tx, workspace, change);
    for (const userId of dropped) await endMembership(ctx, tx, workspaceId, userId);
    await cancelAwaiting(ctx, tx, workspaceId, demoted);
    for (const userId of demoted) await withdrawMemberLinks(ctx, tx, workspaceId, userId);
    for (const userId of added) await publish(tx, `user:${userId}`, ACCESS_CHANGED);
    await rotate(ctx, tx, change);
    await admit(ctx, tx, change);
    await tx
      .insert(rosters)
      .values({ workspaceId, version, sealedRoster })
      .onConflictDoUpdate({
        target: rosters.workspaceId,
        set: { version, sealedRoster, rotationOwed: false },
      });
    await publish(tx, `workspace:${workspaceId}`, ACCESS_CHANGED);
  }
}
