import {
  MOST_OWNERS_NAMED,
  type Pause,
  type PausedLink,
  type Resumption,
} from '@glassine/core/api/contracts/restoring';
import { ApiError } from '@glassine/core/api/errors';
import { and, eq, inArray, isNull, not, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, onlyRow, type Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { users } from '../db/schema/accounts';
import { installation } from '../db/schema/operations';
import { fileRequests } from '../db/schema/requests';
import { shareLinks, shares } from '../db/schema/sharing';
import { memberships, workspaces } from '../db/schema/workspaces';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { announceLinks } from '../sharing/announce';
import { isWorking } from '../sharing/conditions';
import { announceTeam, lockTeam } from '../team/teamLock';

const isOfClosedRequest = sql`${shareLinks.id} in (
  select link_id from ${fileRequests} where status = 'expired')`;

/** The others could not work anyway. They resume with the rest, and one that is extended joins these. */
const isWaitingLink = (now: number): SQL | undefined =>
  and(shareLinks.isPaused, isWorking(now), not(shareLinks.isPreview), not(isOfClosedRequest));

const isWaitingMember = and(memberships.isPaused, isNull(memberships.removedAt));

const isOwnedBy = (workspaceId: Column, ownerId: string): SQL =>
  sql`${workspaceId} in (select id from ${workspaces} where owner_id = ${ownerId})`;

const lastRestore = async (db: Database): Promise<number | null> =>
  onlyRow(await db.select().from(installation)).restoredAt;

export function ownersToTell(db: Database, now: number): Promise<{ email: string }[]> {
  const withLinks = db
    .select({ id: shareLinks.workspaceId })
    .from(shareLinks)
    .where(isWaitingLink(now));
  const withMembers = db
    .select({ id: memberships.workspaceId })
    .from(memberships)
    .where(isWaitingMember);
  return db
    .selectDistinct({ email: users.email })
    .from(users)
    .innerJoin(workspaces, eq(workspaces.ownerId, users.id))
    .where(or(inArray(workspaces.id, withLinks), inArray(workspaces.id, withMembers)));
}

export async function pauseOf({ db, clock }: Context, { userId }: Caller): Promise<Pause> {
  const restoredAt = await lastRestore(db);
  if (restoredAt === null) return { restoredAt, linkCount: 0, members: [], waitingFor: [] };
  const person = { id: users.id, displayName: users.displayName, email: users.email };
  const members = await db
    .selectDistinct(person)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isWaitingMember, isOwnedBy(memberships.workspaceId, userId)))
    .orderBy(users.displayName, users.email);
  const owners = await db
    .selectDistinct(person)
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .innerJoin(users, eq(users.id, workspaces.ownerId))
    .where(and(isWaitingMember, eq(memberships.userId, userId)))
    .limit(MOST_OWNERS_NAMED);
  const isTheirs = isOwnedBy(shareLinks.workspaceId, userId);
  return {
    restoredAt,
    linkCount: await db.$count(shareLinks, and(isTheirs, isWaitingLink(clock.now()))),
    members,
    waitingFor: owners.map(({ displayName, email }) => displayName || email),
  };
}

export async function pausedLinks(
  { db, clock }: Context,
  { userId }: Caller,
  after: string | undefined,
): Promise<{ links: PausedLink[]; next: string | null }> {
  const { id, workspaceId, createdAt } = shareLinks;
  const { rows, next } = await readPage<PausedLink>(
    { by: { column: createdAt, of: (link) => link.createdAt }, id },
    { after, size: LONG_PAGE },
    ({ where, orderBy, limit }) =>
      db
        .select({
          id,
          workspaceId,
          createdAt,
          targetType: shares.targetType,
          firstTargetId: sql<string>`${shares.targetIds}[1]`,
          targetCount: sql<number>`cardinality(${shares.targetIds})`,
          firstRecipient: sql<string | null>`${shareLinks.recipients}[1]`,
        })
        .from(shareLinks)
        .innerJoin(shares, eq(shares.id, shareLinks.shareId))
        .where(and(isOwnedBy(workspaceId, userId), isWaitingLink(clock.now()), where))
        .orderBy(...orderBy)
        .limit(limit),
  );
  return { links: rows, next };
}

export function resume(
  { db }: Context,
  { userId: ownerId }: Caller,
  { restoredAt, exceptIds }: Resumption,
): Promise<void> {
  const isResumed = (table: typeof shareLinks | typeof memberships, id: Column): SQL | undefined =>
    and(table.isPaused, isOwnedBy(table.workspaceId, ownerId), not(isAnyOf(id, exceptIds)));
  return db.transaction(async (tx) => {
    await lockTeam(tx, ownerId);
    if (restoredAt < ((await lastRestore(tx)) ?? 0)) {
      throw new ApiError(
        409,
        'restored_again',
        'Glassine has been restored again. Have another look.',
      );
    }
    await announceLinks(tx, isResumed(shareLinks, shareLinks.id));
    await tx
      .update(shareLinks)
      .set({ isPaused: false })
      .where(isResumed(shareLinks, shareLinks.id));
    const resumed = await tx
      .update(memberships)
      .set({ isPaused: false })
      .where(isResumed(memberships, memberships.userId))
      .returning({ memberId: memberships.userId });
    await announceTeam(tx, { ownerId, memberId: null });
    for (const { memberId } of resumed) await publish(tx, `user:${memberId}`, ACCESS_CHANGED);
  });
}
