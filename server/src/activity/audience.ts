import { and, eq, isNull, not, or, type SQL } from 'drizzle-orm';
import { activityEntries } from '../db/schema/activity';
import { memberships } from '../db/schema/workspaces';

/** Joins an entry to the memberships that may see it now. */
export const maySeeEntry: SQL | undefined = and(
  eq(memberships.workspaceId, activityEntries.workspaceId),
  isNull(memberships.removedAt),
  not(memberships.isPaused),
  or(
    isNull(activityEntries.privateTo),
    eq(memberships.role, 'owner'),
    and(eq(memberships.role, 'editor'), eq(memberships.userId, activityEntries.privateTo)),
  ),
);

export const seenBy = (userId: string): SQL | undefined =>
  and(maySeeEntry, eq(memberships.userId, userId));
