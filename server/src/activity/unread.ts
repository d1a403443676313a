import type { markRead, SubjectNews } from '@glassine/core/api/contracts/activity';
import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { MOST_ON_BADGE } from '@glassine/core/api/contracts/notifications';
import { and, count, desc, eq, gt, inArray, isNull, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { isAnyOf, onlyRow, type Database } from '../db/database';
import type { Slice } from '../db/paging';
import {
  activityEntries as entries,
  clientActions,
  unreadActivity as unread,
} from '../db/schema/activity';
import { memberships } from '../db/schema/workspaces';
import { publish } from '../events/publish';
import type { Reader, RowSource } from '../sync/rowSource';
import { seenBy } from './audience';
import { announceEntries } from './recordActivity';
import { findWaiting } from './waiting';

/** Across the member's workspaces, for the badge on the app's icon. */
export async function countUnread(db: Database, userId: string): Promise<number> {
  const some = db
    .select({ itemId: unread.itemId })
    .from(unread)
    .innerJoin(entries, eq(entries.id, unread.entryId))
    .innerJoin(memberships, seenBy(userId))
    .where(eq(unread.userId, userId))
    .limit(MOST_ON_BADGE)
    .as('some');
  return onlyRow(await db.select({ unread: count() }).from(some)).unread;
}

function findNews(
  { db }: Context,
  { userId, workspaceId }: Reader,
  slice: Slice,
): Promise<Omit<SubjectNews, 'waiting'>[]> {
  const subjects = db
    .selectDistinct({ id: entries.subjectId })
    .from(entries)
    .where(and(eq(entries.workspaceId, workspaceId), slice.where))
    .orderBy(...slice.orderBy)
    .as('subjects');
  const ofSubject = and(eq(entries.subjectId, subjects.id), eq(entries.workspaceId, workspaceId));
  const latest = db
    .select({ workspaceId: entries.workspaceId, kind: entries.kind, at: entries.updatedAt })
    .from(entries)
    .innerJoin(memberships, seenBy(userId))
    // A link's own row says when it was opened.
    .where(and(ofSubject, gt(entries.count, 0), ne(entries.kind, 'linkOpened')))
    .orderBy(desc(entries.updatedAt), desc(entries.id))
    .limit(1)
    .as('latest');
  const unseen = db
    .select({
      unread: count().as('unread'),
      mark: sql`coalesce(max(${unread.mark}), 0)`.mapWith(Number).as('mark'),
    })
    .from(unread)
    .innerJoin(entries, eq(entries.id, unread.entryId))
    .where(and(ofSubject, eq(unread.userId, userId)))
    .as('unseen');
  return db
    .select({
      id: subjects.id,
      workspaceId: latest.workspaceId,
      unread: unseen.unread,
      mark: unseen.mark,
      latest: { kind: latest.kind, at: latest.at },
    })
    .from(subjects)
    .innerJoinLateral(latest, sql`true`)
    .innerJoinLateral(unseen, sql`true`)
    .orderBy(desc(subjects.id))
    .limit(slice.limit);
}

export const newsRows: RowSource<'news'> = {
  kind: 'news',
  order: { id: entries.subjectId },
  async find(ctx, reader, slice) {
    const news = await findNews(ctx, reader, slice);
    const waiting = await findWaiting(
      ctx.db,
      news.map(({ id }) => id),
    );
    return news.map((subject) => ({ ...subject, waiting: waiting.get(subject.id) ?? [] }));
  },
};

/** Whoever has reviewed a selection has seen the hearts and picks that it was made from. */
function readWith(db: Database, entryId: string): SQL | undefined {
  const sender = db
    .select({ id: entries.visitorId })
    .from(entries)
    .where(and(eq(entries.id, entryId), eq(entries.kind, 'selection')));
  const hearts = db
    .select({ id: entries.id })
    .from(entries)
    .where(and(inArray(entries.visitorId, sender), inArray(entries.kind, ['heart', 'pick'])));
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
  const isRead = and(
    eq(unread.userId, userId),
    lte(unread.mark, mark),
    entryId ? readWith(db, entryId) : undefined,
    ofSubject ? inArray(unread.entryId, ofSubject) : undefined,
  );
  const read = await db.transaction(async (tx) => {
    const gone = await tx
      .delete(unread)
      .where(isRead)
      .returning({ id: unread.itemId, entryId: unread.entryId });
    await announceEntries(tx, isAnyOf(entries.id, [...new Set(gone.map((item) => item.entryId))]));
    return gone;
  });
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
