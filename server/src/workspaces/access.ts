import { ApiError, notFound, PAUSED_STATUS } from '@glassine/core/api/errors';
import { isAtLeast, type Role } from '@glassine/core/rules/roles';
import { and, eq, isNull, not, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Database } from '../db/database';
import { memberships } from '../db/schema/workspaces';

/** A membership that has not ended, though it may be paused. */
export const isUnendedFor = (userId: string): SQL | undefined =>
  and(eq(memberships.userId, userId), isNull(memberships.removedAt));

/** A membership that gives access now. */
export const isMembershipOf = (userId: string): SQL | undefined =>
  and(isUnendedFor(userId), not(memberships.isPaused));

/** The first line of a use case: 404 for an outsider, 403 for a member who may not. */
export async function requireRole(
  db: Database,
  caller: Caller,
  workspaceId: string,
  needed: Role,
): Promise<Role> {
  const [member] = await db
    .select({ role: memberships.role, isPaused: memberships.isPaused })
    .from(memberships)
    .where(and(eq(memberships.workspaceId, workspaceId), isUnendedFor(caller.userId)));
  if (!member) throw notFound('workspace');
  if (member.isPaused) {
    const message = 'This workspace is paused until its owner resumes it.';
    throw new ApiError(PAUSED_STATUS, 'access_paused', message);
  }
  if (isAtLeast(member.role, needed)) return member.role;
  throw new ApiError(403, 'forbidden', 'Your role in this workspace doesn’t allow that.');
}
