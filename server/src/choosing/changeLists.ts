import { MAX_LISTS, type SealedList } from '@glassine/core/api/contracts/choosing';
import { areLimitsInOrder } from '@glassine/core/api/contracts/galleries';
import { ApiError, notFound } from '@glassine/core/api/errors';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { GalleryPlace } from '../activity/clients';
import { announceChange, announceEntries, withdraw } from '../activity/recordActivity';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { activityEntries as entries, clientActions as actions } from '../db/schema/activity';
import { galleryLists as lists } from '../db/schema/choosing';
import { shareLinks, shares } from '../db/schema/sharing';
import { announceTallies } from '../review/tallies';
import { ofTarget } from '../sharing/conditions';
import { announceToPages, isListOf, lockLists } from './scope';

async function requireOwnLinks(db: Database, gallery: GalleryPlace, ids: string[]): Promise<void> {
  const found = await db
    .select({ id: shareLinks.id })
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .where(and(isAnyOf(shareLinks.id, ids), ofTarget(gallery.workspaceId, gallery.id)));
  if (found.length < new Set(ids).size) throw notFound('link');
}

/** The unnamed list's sendings become this one's, and each client's ticked hearts their own picks. */
async function takeOverUnnamed(tx: Database, galleryId: string, listId: string): Promise<void> {
  await tx
    .update(actions)
    .set({ listId })
    .where(
      and(eq(actions.galleryId, galleryId), eq(actions.type, 'selection'), isNull(actions.listId)),
    );
  await tx
    .update(entries)
    .set({ listId })
    .where(
      and(eq(entries.subjectId, galleryId), eq(entries.kind, 'selection'), isNull(entries.listId)),
    );
  await tx.execute(sql`
    insert into ${actions}
      (id, type, list_id, gallery_id, visitor_id, link_id, client_label, photo_id, file_id, created_at)
    select gen_random_uuid(), 'pick', ${listId}, gallery_id, visitor_id, link_id, client_label,
      photo_id, file_id, created_at
    from ${actions}
    where gallery_id = ${galleryId} and type = 'heart' and not is_guest and not is_left_out
    order by sequence`);
}

/**
 * Private picks may never be shared, and shared ones are no one person's. So a list cannot go from
 * one kind to the other while that would leave picks or a sending behind.
 */
async function requireNothingLeftBehind(
  tx: Database,
  galleryId: string,
  list: typeof lists.$inferSelect | undefined,
  isTogether: boolean,
): Promise<void> {
  if ((list?.isTogether ?? false) === isTogether) return;
  const isLeftBehind = and(
    eq(actions.galleryId, galleryId),
    list ? eq(actions.listId, list.id) : and(isNull(actions.listId), eq(actions.type, 'selection')),
    isTogether ? isNull(actions.sharedOn) : isNotNull(actions.sharedOn),
  );
  if ((await tx.$count(actions, isLeftBehind)) === 0) return;
  throw new ApiError(
    409,
    'list_in_use',
    isTogether
      ? 'Clients have already chosen in private. Keep this list as it is, and add another to choose together.'
      : 'Clients have already chosen together. Keep this list as it is, and add another for each to fill.',
  );
}

async function announceList(tx: Database, gallery: GalleryPlace, listId: string): Promise<void> {
  await announceEntries(tx, eq(entries.listId, listId));
  await announceChange(tx, gallery.workspaceId, gallery.id);
  await announceToPages(tx, gallery.id);
}

export async function storeList(
  ctx: Context,
  gallery: GalleryPlace,
  id: string,
  settings: SealedList,
): Promise<void> {
  if (!areLimitsInOrder(settings))
    throw new ApiError(400, 'invalid', 'The minimum can’t be more than the maximum.');
  await requireOwnLinks(ctx.db, gallery, settings.linkIds ?? []);
  await ctx.db.transaction(async (tx) => {
    await lockLists(tx, gallery.id);
    const before = await tx.select().from(lists).where(isListOf(gallery.id));
    if (before.filter((list) => list.id !== id).length >= MAX_LISTS)
      throw new ApiError(422, 'too_many_lists', 'A gallery can have up to ten lists.');
    const current = before.find((list) => list.id === id);
    if (current || before.length === 0)
      await requireNothingLeftBehind(tx, gallery.id, current, settings.isTogether);
    const position = Math.max(0, ...before.map((list) => list.position)) + 1;
    const { rowCount } = await tx
      .insert(lists)
      .values({ ...settings, id, galleryId: gallery.id, position })
      .onConflictDoUpdate({ target: lists.id, set: settings, setWhere: isListOf(gallery.id) });
    if (!rowCount) throw notFound('list');
    if (before.length === 0) await takeOverUnnamed(tx, gallery.id, id);
    await announceList(tx, gallery, id);
  });
}

export async function removeList(ctx: Context, gallery: GalleryPlace, id: string): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    await lockLists(tx, gallery.id);
    const { rowCount } = await tx
      .update(lists)
      .set({ removedAt: ctx.clock.now() })
      .where(and(eq(lists.galleryId, gallery.id), eq(lists.id, id)));
    if (!rowCount) throw notFound('list');
    await withdraw(tx, and(eq(actions.listId, id), eq(actions.type, 'pick')));
    await announceList(tx, gallery, id);
    await announceTallies(tx, gallery);
  });
}

/** A link's replacement fills the lists that it did. */
export async function moveLists(
  tx: Database,
  { id, targetId }: { id: string; targetId: string },
  toId: string,
): Promise<void> {
  await tx
    .update(lists)
    .set({ linkIds: sql`array_replace(${lists.linkIds}, ${id}::uuid, ${toId}::uuid)` })
    .where(isListOf(targetId));
}

/**
 * For two visitors who are about to become one. On each list a locked sending keeps standing, that
 * of the address's first holder before the other's. The rest stay in the feed.
 */
export async function keepLockedSendings(
  tx: Database,
  fromId: string,
  intoId: string,
): Promise<void> {
  const isTheirs = sql`type = 'selection' and visitor_id in (${fromId}, ${intoId})
    and shared_on is null and not is_superseded`;
  await tx.execute(sql`
    update ${actions} set is_superseded = true
    from (
      select distinct on (list_id) id, list_id from ${actions} where ${isTheirs}
      order by list_id, reopened_at is null desc, visitor_id = ${intoId} desc, sequence desc
    ) as standing (standing_id, standing_list_id)
    where ${isTheirs} and list_id is not distinct from standing_list_id and id <> standing_id`);
}
