import { MAX_KEY_BYTES } from '@glassine/core/api/contracts/miniFields';
import { MOST_PAUSED_IDS, type WorkspaceRow } from '@glassine/core/api/contracts/workspaces';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { users } from '../db/schema/accounts';
import { memberships, workspaceKeys, workspaces } from '../db/schema/workspaces';
import { isMembershipOf, isUnendedFor } from './access';

type Joined = Omit<WorkspaceRow, 'earlierKeys'> & { ownerEmail: string; addedAt: number };

/** A row's earlier keys are read only once it is known to be on the page. */
const bytesOf = (row: Joined): number =>
  JSON.stringify(row).length + row.keyVersion * 2 * MAX_KEY_BYTES;

export async function workspacesOf(
  { db }: Context,
  caller: Caller,
  after: string | undefined,
): Promise<{ workspaces: WorkspaceRow[]; next: string | null; pausedIds: string[] }> {
  // Read first, so that one which is resumed meanwhile is in both lists and never in neither.
  const paused = await db
    .select({ id: memberships.workspaceId })
    .from(memberships)
    .where(and(isUnendedFor(caller.userId), memberships.isPaused))
    .limit(MOST_PAUSED_IDS);
  const { role, wrappedWorkspaceKey, keyVersion, addedAt } = memberships;
  const { rows, next } = await readPage<Joined>(
    // A device opens the first, which must not change when its owner joins an older studio.
    { by: { column: addedAt, of: (row) => row.addedAt }, id: workspaces.id, oldestFirst: true },
    { after, size: LONG_PAGE, bytesOf },
    ({ where, orderBy, limit }) =>
      db
        .select({
          ...getTableColumns(workspaces),
          role,
          wrappedWorkspaceKey,
          keyVersion,
          addedAt,
          ownerName: users.displayName,
          ownerEmail: users.email,
        })
        .from(memberships)
        .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
        .innerJoin(users, eq(users.id, workspaces.ownerId))
        .where(and(isMembershipOf(caller.userId), where))
        .orderBy(...orderBy)
        .limit(limit),
  );
  const ids = rows.map(({ id }) => id);
  const keys = await db
    .select()
    .from(workspaceKeys)
    .where(isAnyOf(workspaceKeys.workspaceId, ids))
    .orderBy(workspaceKeys.version);

  const listed = rows
    .toSorted((a, b) => a.addedAt - b.addedAt || a.createdAt - b.createdAt)
    .map((row) => ({
      ...row,
      ownerName: row.ownerName || row.ownerEmail,
      earlierKeys: keys
        .filter((key) => key.workspaceId === row.id && key.version <= row.keyVersion)
        .flatMap((key) => key.previousKeyWrapped ?? []),
    }));
  return { workspaces: listed, next, pausedIds: paused.map(({ id }) => id) };
}
