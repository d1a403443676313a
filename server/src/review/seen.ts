import { MINUTE } from '@glassine/core/clock';
import { isForGuests } from '@glassine/core/rules/linkRights';
import { and, eq, isNotNull, isNull, ne, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { clientActions as actions } from '../db/schema/activity';
import { photoVersions as versions, seenItems } from '../db/schema/review';
import { visitors } from '../db/schema/visitors';
import { spend } from '../limits/rateLimit';
import type { Visit } from '../visitors/requireVisitor';
import { isPhotoInView, isReadThrough } from './threads';

const LOOKS = { name: 'clientLooks', most: 3000, perMs: 10 * MINUTE };

const isUnseenBy = (visitorId: string, itemId: Column): SQL => sql`not exists (
  select from ${seenItems}
  where ${and(eq(seenItems.visitorId, visitorId), eq(seenItems.itemId, itemId))})`;

/** A condition on comments: someone else wrote it, and this client has yet to see it. */
export const isUnreadBy = (visitorId: string): SQL<boolean> =>
  sql`${and(
    or(isNotNull(actions.repliedBy), ne(actions.visitorId, visitorId)),
    isUnseenBy(visitorId, actions.id),
  )}`;

/** The current versions that came after this client first did, and that they have yet to open. */
export async function unseenSwaps(
  db: Database,
  visit: Visit,
): Promise<{ id: string; photoId: string }[]> {
  if (isForGuests(visit.rights)) return [];
  const { id } = visit.visitor;
  return db
    .select({ id: sql<string>`${versions.swapId}`, photoId: versions.photoId })
    .from(versions)
    .where(
      and(
        eq(versions.galleryId, visit.targetId),
        isNull(versions.replacedAt),
        sql`${versions.swappedAt} > (select created_at from ${visitors} where id = ${id})`,
        isUnseenBy(id, versions.swapId),
        isPhotoInView(visit, versions.photoId),
      ),
    );
}

export async function saveSeen(ctx: Context, visit: Visit, ids: string[]): Promise<void> {
  await spend(ctx, LOOKS, visit.visitor.id);
  const isSwap = and(eq(versions.galleryId, visit.targetId), isAnyOf(versions.swapId, ids));
  const isComment = and(isAnyOf(actions.id, ids), isReadThrough(visit));
  await ctx.db.execute(sql`
    insert into ${seenItems} (visitor_id, item_id)
    select ${visit.visitor.id}, id from (
      select swap_id as id from ${versions} where ${isSwap}
      union select id from ${actions} where ${isComment}
    ) seen
    on conflict do nothing`);
}

export async function mergeSeen(tx: Database, fromId: string, intoId: string): Promise<void> {
  await tx.execute(sql`
    insert into ${seenItems} (visitor_id, item_id)
    select ${intoId}, item_id from ${seenItems} where visitor_id = ${fromId}
    on conflict do nothing`);
}
