// A crowd shares one entry and one notification. If each heart updated them, every guest would wait
// for the same rows. So a heart is only stored, and a job counts those that have gathered.
import type { listGuestFavourites } from '@glassine/core/api/contracts/activity';
import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { SECOND } from '@glassine/core/clock';
import { and, count, countDistinct, desc, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import {
  announceChange,
  announceEntries,
  tellMembers,
  type Entry,
} from '../activity/recordActivity';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { activityEntries as entries, clientActions as actions } from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { shareLinks, shares } from '../db/schema/sharing';
import { takeTurn } from '../db/takeTurn';
import { defineJob, enqueue } from '../jobs/job';

const COUNT_GAP_MS = SECOND;

const isEntryOf = (linkId: string): SQL | undefined =>
  and(eq(entries.linkId, linkId), eq(entries.kind, 'guestHearts'));

/** Undefined if the link's gallery has been deleted. */
async function entryOf(tx: Database, linkId: string, now: number): Promise<Entry | undefined> {
  const [entry] = await tx.select().from(entries).where(isEntryOf(linkId));
  if (entry) return entry;
  const [place] = await tx
    .select({ workspaceId: shares.workspaceId, subjectId: shares.targetId })
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .where(eq(shareLinks.id, linkId));
  const empty = { kind: 'guestHearts', linkId, actor: '', count: 0, updatedAt: now } as const;
  return (
    place &&
    onlyRow(
      await tx
        .insert(entries)
        .values({ ...place, ...empty })
        .returning(),
    )
  );
}

/** One that is locked is being taken back or merged, and whoever does that asks for another count. */
async function takeUncounted(tx: Database, linkId: string, entryId: string): Promise<string[]> {
  const uncounted = tx
    .select({ id: actions.id })
    .from(actions)
    .where(and(eq(actions.linkId, linkId), actions.isGuest, isNull(actions.entryId)))
    .for('update', { skipLocked: true });
  const taken = await tx
    .update(actions)
    .set({ entryId })
    .where(inArray(actions.id, uncounted))
    .returning({ id: actions.id });
  return taken.map(({ id }) => id);
}

export const countGuestHearts = defineJob<{ linkId: string }>({
  name: 'countGuestHearts',
  run: (ctx, { linkId }) =>
    ctx.db.transaction(async (tx) => {
      await takeTurn(tx, `guest hearts of ${linkId}`);
      const now = ctx.clock.now();
      const entry = await entryOf(tx, linkId, now);
      if (!entry) return;
      const heartIds = await takeUncounted(tx, linkId, entry.id);
      const totals = await tx
        .select({ count: countDistinct(actions.photoId), people: countDistinct(actions.visitorId) })
        .from(actions)
        .where(eq(actions.entryId, entry.id))
        .then(onlyRow);
      const isIt = eq(entries.id, entry.id);
      const updatedAt = heartIds.length > 0 ? now : entry.updatedAt;
      await tx
        .update(entries)
        .set({ ...totals, updatedAt })
        .where(isIt);
      if (heartIds.length > 0) return tellMembers(ctx, tx, entry, heartIds);
      await announceEntries(tx, isIt);
      await announceChange(tx, entry.workspaceId, entry.subjectId);
    }),
});

/** Call it last in a transaction, since it holds the link's one job until the commit. */
export async function askToCount(ctx: Context, tx: Database, linkId: string): Promise<void> {
  const [entry] = await tx.select({ at: entries.updatedAt }).from(entries).where(isEntryOf(linkId));
  const delayMs = entry && ctx.clock.now() - entry.at < COUNT_GAP_MS ? COUNT_GAP_MS : 0;
  await enqueue(tx, countGuestHearts, { linkId }, { key: linkId, delayMs });
}

/** After two visitors have become one. */
export async function recountFor(tx: Database, visitorId: string): Promise<void> {
  const used = await tx
    .selectDistinct({ linkId: actions.linkId })
    .from(actions)
    .where(and(eq(actions.visitorId, visitorId), actions.isGuest));
  for (const { linkId } of used) {
    if (linkId) await enqueue(tx, countGuestHearts, { linkId }, { key: linkId });
  }
}

export async function guestFavourites(
  db: Database,
  linkId: string,
): Promise<EndpointOutput<typeof listGuestFavourites>> {
  const { id, galleryId, fileId, position } = galleryItems;
  const photos = await db
    .select({ photoId: id, fileId, hearts: count() })
    .from(actions)
    .innerJoin(galleryItems, and(eq(galleryId, actions.galleryId), eq(id, actions.photoId)))
    .where(and(eq(actions.linkId, linkId), actions.isGuest))
    .groupBy(galleryId, id)
    .orderBy(desc(count()), position);
  return { photos };
}
