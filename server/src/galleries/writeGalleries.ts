import { ApiError } from '@glassine/core/api/errors';
import type { GalleryChange, NewGallery } from '@glassine/core/api/contracts/galleries';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import { forgetActivity } from '../activity/recordActivity';
import type { Context } from '../context';
import { galleries } from '../db/schema/galleries';
import { shares } from '../db/schema/sharing';
import { requireRoomForRecords } from '../limits/recordRoom';
import { scheduleClientNews } from '../notifications/mailClients';
import { recordSwaps } from '../review/versions';
import { announceLinks } from '../sharing/announce';
import { ofTarget } from '../sharing/conditions';
import { deleteShares, recheckTarget, recordDeletedLinks } from '../sharing/endShares';
import { saveGrants } from '../sharing/grants';
import { announce } from '../sync/changeLog';
import { requireRole } from '../workspaces/access';
import { idTaken } from '../workspaces/beginChange';
import { holdCurrentKey } from '../workspaces/workspaceLock';
import { requireGallery } from './access';
import { announceSwaps, announceToGuests } from './announce';
import { writeCover, writeItems } from './items';

const MOST_GALLERIES = 2000;

export async function createGallery(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  { id, design: { coverFileId, ...design }, contents }: NewGallery,
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const { sections, photoIds, ...sealed } = contents;
  const now = ctx.clock.now();
  await ctx.db.transaction(async (tx) => {
    await holdCurrentKey(tx, workspaceId, sealed.keyVersion);
    const others = and(eq(galleries.workspaceId, workspaceId), ne(galleries.id, id));
    if ((await tx.$count(galleries, others)) >= MOST_GALLERIES) {
      throw new ApiError(
        422,
        'too_many_galleries',
        'A workspace can have at most 2,000 galleries.',
      );
    }
    const { rowCount } = await tx
      .insert(galleries)
      .values({
        ...design,
        ...sealed,
        id,
        workspaceId,
        version: 1,
        createdAt: now,
        updatedAt: now,
      })
      .onConflictDoNothing();
    if (!rowCount) throw idTaken();
    await requireRoomForRecords(tx, workspaceId, sealed);
    await writeItems(tx, workspaceId, id, { sections, photoIds });
    await writeCover(tx, id, coverFileId);
    await announce(tx, 'galleries', { workspaceId, id });
  });
}

export async function changeGallery(
  ctx: Context,
  caller: Caller,
  id: string,
  {
    version,
    design: { coverFileId, ...design },
    contents,
    grants,
    isUpgrade,
    isUndo,
  }: GalleryChange,
): Promise<void> {
  const workspaceId = await requireGallery(ctx.db, caller, id, 'editor');
  const { keyVersion, galleryKeyWrapped, contentsEnc } = contents ?? {};
  await ctx.db.transaction(async (tx) => {
    if (contents) await holdCurrentKey(tx, workspaceId, contents.keyVersion);
    const { rowCount } = await tx
      .update(galleries)
      .set({
        ...design,
        keyVersion,
        galleryKeyWrapped,
        contentsEnc,
        outlineEnc: contents && (contents.outlineEnc ?? null),
        version: sql`${galleries.version} + 1`,
        updatedAt: isUpgrade ? undefined : ctx.clock.now(),
      })
      .where(and(eq(galleries.id, id), eq(galleries.version, version)));
    if (!rowCount)
      throw new ApiError(
        409,
        'gallery_changed',
        'Someone else is editing this gallery. Try again.',
      );
    await requireRoomForRecords(tx, workspaceId, [design, contentsEnc, contents?.outlineEnc]);

    const written = contents && (await writeItems(tx, workspaceId, id, contents));
    await writeCover(tx, id, coverFileId);
    await saveGrants(tx, workspaceId, grants);
    if (written?.swaps.length) {
      await recordSwaps(tx, id, written.swaps, { now: ctx.clock.now(), isUndo });
      if (!isUndo) await scheduleClientNews(tx, id);
      await announceSwaps(
        tx,
        { id, workspaceId },
        written.swaps.map((swap) => swap.id),
      );
    }
    // A link that deletions ended works again once its gallery has photos.
    if (contents) await announceLinks(tx, and(ofTarget(workspaceId, id), shares.hasLostItems));
    await announceToGuests(tx, id);
    await announce(tx, 'galleries', { workspaceId, id });
  });
}

/** Unpublishing pauses the gallery's links, and publishing again brings them back. */
export async function setPublished(
  ctx: Context,
  caller: Caller,
  id: string,
  published: boolean,
): Promise<void> {
  const workspaceId = await requireGallery(ctx.db, caller, id, 'editor');
  const { publishedAt, isPaused, updatedAt } = galleries;
  const now = sql.param(ctx.clock.now(), updatedAt);
  // Neither a pause nor its end moves a gallery from its place in the lists.
  const change = published
    ? {
        publishedAt: sql`coalesce(${publishedAt}, ${now})`,
        isPaused: false,
        updatedAt: sql`case when ${isPaused} then ${updatedAt} else ${now} end`,
      }
    : { publishedAt: null, isPaused: sql`${isPaused} or ${publishedAt} is not null` };
  await ctx.db.transaction(async (tx) => {
    await tx.update(galleries).set(change).where(eq(galleries.id, id));
    if (!published) await recheckTarget(tx, workspaceId, id);
    await announce(tx, 'galleries', { workspaceId, id });
  });
}

export async function setArchived(
  ctx: Context,
  caller: Caller,
  id: string,
  archived: boolean,
): Promise<void> {
  const workspaceId = await requireGallery(ctx.db, caller, id, 'editor');
  const archivedAt = archived ? ctx.clock.now() : null;
  await ctx.db.transaction(async (tx) => {
    await tx.update(galleries).set({ archivedAt }).where(eq(galleries.id, id));
    await announce(tx, 'galleries', { workspaceId, id });
  });
}

export async function removeGallery(ctx: Context, caller: Caller, id: string): Promise<void> {
  const workspaceId = await requireGallery(ctx.db, caller, id, 'editor');
  await ctx.db.transaction(async (tx) => {
    // While its brand switch can still be read.
    await recordDeletedLinks(tx, ofTarget(workspaceId, id));
    await tx.delete(galleries).where(eq(galleries.id, id));
    await forgetActivity(tx, workspaceId, id);
    await deleteShares(tx, workspaceId, id);
    await announce(tx, 'galleries', { workspaceId, id });
  });
}
