import type { markRead, readNews, SubjectNews } from '@glassine/core/api/contracts/activity';
import type { EndpointInput, EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import {
  and,
  count,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  lte,
  max,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import {
  activityEntries as entries,
  clientActions,
  unreadActivity as unread,
} from '../db/schema/activity';
import { galleries } from '../db/schema/galleries';
import { memberships } from '../db/schema/workspaces';
import { publish } from '../events/publish';
import { isMembershipOf } from '../workspaces/access';
import { seenBy } from './audience';

type UnreadCount = Omit<SubjectNews, 'latest'> & { mark: number | null };

export function countUnread(db: Database, userId: string): Promise<UnreadCount[]> {
  return db
    .select({
      subjectId: entries.subjectId,
      workspaceId: entries.workspaceId,
      unread: count(),
      mark: max(unread.mark),
    })
    .from(unread)
    .innerJoin(entries, eq(entries.id, unread.entryId))
    .innerJoin(memberships, seenBy(userId))
    .where(eq(unread.userId, userId))
    .groupBy(entries.subjectId, entries.workspaceId);
}

function latestInGalleries(db: Database, userId: string): Promise<Omit<SubjectNews, 'unread'>[]> {
  const latest = db
    .select({ kind: entries.kind, at: entries.updatedAt })
    .from(entries)
    .where(
      and(
        eq(entries.subjectId, galleries.id),
        eq(entries.workspaceId, galleries.workspaceId),
        gt(entries.count, 0),
      ),
    )
    .orderBy(desc(entries.updatedAt))
    .limit(1)
    .as('latest');
  return db
    .select({
      subjectId: galleries.id,
      workspaceId: galleries.workspaceId,
      latest: { kind: latest.kind, at: latest.at },
    })
    .from(memberships)
    .innerJoin(galleries, eq(galleries.workspaceId, memberships.workspaceId))
    .innerJoinLateral(latest, sql`true`)
    .where(isMembershipOf(userId));
}

export async function gatherNews(
  db: Database,
  userId: string,
): Promise<EndpointOutput<typeof readNews>> {
  const [counts, latest] = await Promise.all([
    countUnread(db, userId),
    latestInGalleries(db, userId),
  ]);
  const subjects = new Map(latest.map((news) => [news.subjectId, { ...news, unread: 0 }]));
  for (const counted of counts) {
    subjects.set(counted.subjectId, {
      ...counted,
      latest: subjects.get(counted.subjectId)?.latest ?? null,
    });
  }
  return {
    subjects: [...subjects.values()],
    mark: Math.max(0, ...counts.map(({ mark }) => mark ?? 0)),
  };
}

/** Whoever has reviewed a selection has seen the hearts that it was made from. */
function readWith(db: Database, entryId: string): SQL | undefined {
  const sender = db
    .select({ id: entries.visitorId })
    .from(entries)
    .where(and(eq(entries.id, entryId), eq(entries.kind, 'selection')));
  const hearts = db
    .select({ id: entries.id })
    .from(entries)
    .where(and(inArray(entries.visitorId, sender), eq(entries.kind, 'heart')));
  return or(eq(unread.entryId, entryId), inArray(unread.entryId, hearts));
}

export async function markAsRead(
  ctx: Context,
  userId: string,
  { subjectId, entryId, mark }: EndpointInput<typeof markRead>['body'],
): Promise<void> {
  const { db } = ctx;
  const ofSubject =
    subjectId &&
    db.select({ id: entries.id }).from(entries).where(eq(entries.subjectId, subjectId));
  const read = await db
    .delete(unread)
    .where(
      and(
        eq(unread.userId, userId),
        lte(unread.mark, mark),
        entryId ? readWith(db, entryId) : undefined,
        ofSubject ? inArray(unread.entryId, ofSubject) : undefined,
      ),
    )
    .returning({ id: unread.itemId });
  if (read.length === 0) return;
  await publish(db, `user:${userId}`, { kind: 'activity' });
  // Apart from the delete, which locks in the opposite order to a client taking a heart back.
  await db
    .update(clientActions)
    .set({ seenAt: ctx.clock.now() })
    .where(
      and(
        isAnyOf(
          clientActions.id,
          read.map(({ id }) => id),
        ),
        isNull(clientActions.seenAt),
      ),
    );
}
