import type { WorkspaceRow } from '@glassine/core/api/contracts/workspaces';
import { eq } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf } from '../db/database';
import { users } from '../db/schema/accounts';
import { memberships, workspaceKeys, workspaces } from '../db/schema/workspaces';
import { isMembershipOf } from './access';

export async function workspacesOf({ db }: Context, caller: Caller): Promise<WorkspaceRow[]> {
  const rows = await db
    .select({
      workspace: workspaces,
      member: memberships,
      owner: { name: users.displayName, email: users.email },
    })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .innerJoin(users, eq(users.id, workspaces.ownerId))
    .where(isMembershipOf(caller.userId))
    // A device opens the first, which must not change when its owner joins an older studio.
    .orderBy(memberships.addedAt, workspaces.createdAt, workspaces.id);
  const ids = rows.map(({ workspace }) => workspace.id);
  const keys = await db
    .select()
    .from(workspaceKeys)
    .where(isAnyOf(workspaceKeys.workspaceId, ids))
    .orderBy(workspaceKeys.version);

  return rows.map(({ workspace, member: { role, wrappedWorkspaceKey, keyVersion }, owner }) => ({
    ...workspace,
    ownerName: owner.name || owner.email,
    role,
    wrappedWorkspaceKey,
    keyVersion,
    earlierKeys: keys
      .filter((key) => key.workspaceId === workspace.id && key.version <= keyVersion)
      .flatMap((key) => key.previousKeyWrapped ?? []),
  }));
}
