import { ApiError, notFound } from '@glassine/core/api/errors';
import { isAtLeast, type Role } from '@glassine/core/rules/roles';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Database } from '../db/database';
import { memberships } from '../db/schema/workspaces';

export const isMembershipOf = (userId: string): SQL | undefined =>
  and(eq(memberships.userId, userId), isNull(memberships.removedAt));

/** The first line of a use case: 404 for an outsider, 403 for a member who may not. */
export async function requireRole(
  db: Database,
  caller: Caller,
  workspaceId: string,
  needed: Role,
): Promise<Role> {
  const [member] = await db
    .select({ role: memberships.role })
    .from(memberships)
    .where(and(eq(memberships.workspaceId, workspaceId), isMembershipOf(caller.userId)));
  if (!member) throw notFound('workspace');
  if (isAtLeast(member.role, needed)) return member.role;
  throw new ApiError(403, 'forbidden', 'Your role in this workspace doesn’t allow that.');
}
