import type { RosterChange } from '@glassine/core/api/team';
import { staleTeam } from '@glassine/core/team/roster';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { rosters, teammates } from '../db/schema/team';
import { memberships, workspaceKeys, workspaces } from '../db/schema/workspaces';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { requireRole } from '../workspaces/access';
import { beginChange, type LockedWorkspace } from '../workspaces/beginChange';
import { endMembership, isMemberOf } from './endMembership';

/** The compare-and-swap. Returns those who lose access, which only a new key may bring about. */
async function checkChange(
  tx: Database,
  workspace: LockedWorkspace,
  change: RosterChange,
): Promise<string[]> {
  const listed = change.members.map(({ userId }) => userId);
  const [roster] = await tx.select().from(rosters).where(eq(rosters.workspaceId, workspace.id));
  const current = await tx
    .select({ userId: memberships.userId })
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
  return dropped;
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
  for (const { userId, ...granted } of members) {
    await tx
      .insert(memberships)
      .values({ workspaceId, userId, keyVersion, addedAt: ctx.clock.now(), ...granted })
      .onConflictDoUpdate({
        target: [memberships.workspaceId, memberships.userId],
        set: { ...granted, keyVersion, removedAt: null },
      });
    await publish(tx, `user:${userId}`, ACCESS_CHANGED);
  }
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
    for (const userId of await checkChange(tx, workspace, change)) {
      await endMembership(ctx, tx, workspaceId, userId);
    }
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
