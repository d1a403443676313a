import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import type { getTeam, Person } from '@glassine/core/api/contracts/team';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { User } from '../accounts/profile';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { rosters, teammates } from '../db/schema/team';
import { memberships, workspaces } from '../db/schema/workspaces';
import { lastStepAt } from './invite';

/** Only an unlocked session can invite or accept, so both sides have a key. */
export const toPerson = ({ id, email, displayName, publicKey }: User): Person => ({
  userId: id,
  email,
  displayName,
  publicKey: publicKey ?? '',
});

const membersWhere = (condition: SQL): SQL<string[]> => sql`array(
  select user_id::text from ${memberships}
  where workspace_id = ${rosters.workspaceId} and removed_at is null and ${condition})`;

export async function teamOf(
  { db, clock }: Context,
  { userId }: Caller,
): Promise<EndpointOutput<typeof getTeam>> {
  // Rosters first: read second, they could name someone whom the list still shows as unconfirmed.
  const rosterRows = await db
    .select({
      ...getTableColumns(rosters),
      memberIds: membersWhere(sql`role <> 'owner'`),
      viewerIds: membersWhere(sql`role = 'viewer'`),
    })
    .from(rosters)
    .innerJoin(workspaces, eq(workspaces.id, rosters.workspaceId))
    .where(eq(workspaces.ownerId, userId));
  const rows = await db
    .select({ teammate: teammates, member: users })
    .from(teammates)
    .leftJoin(users, eq(users.id, teammates.memberId))
    .where(eq(teammates.ownerId, userId))
    .orderBy(teammates.createdAt, teammates.id);
  return {
    rosters: rosterRows,
    teammates: rows.map(({ teammate, member }) => ({
      ...teammate,
      lastStepAt: lastStepAt(teammate),
      expired: teammate.expiresAt <= clock.now(),
      member: member && teammate.ownerKeyPin !== null ? toPerson(member) : null,
    })),
  };
}
