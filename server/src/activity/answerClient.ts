import type { replyToClient } from '@glassine/core/api/contracts/activity';
import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { ApiError, notFound } from '@glassine/core/api/errors';
import { sharesComments } from '@glassine/core/review/threads';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { loadUser } from '../accounts/profile';
import { announceToPages } from '../choosing/scope';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { activityEntries, clientActions as actions } from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { shareLinks, shares } from '../db/schema/sharing';
import { requireRoomForRecords } from '../limits/recordRoom';
import { scheduleClientNews } from '../notifications/mailClients';
import { announceTallies } from '../review/tallies';
import { announceToThread } from '../review/threads';
import { ofTarget } from '../sharing/conditions';
import { announce } from '../sync/changeLog';
import { requireClient, type GalleryPlace } from './clients';
import { nextRevision } from './picks';
import { announceChange, announceEntries } from './recordActivity';
import { fileOfVersion, nameOf } from './saveAction';

type Reply = EndpointInput<typeof replyToClient>['body'];

async function requireSharedThread(db: Database, gallery: GalleryPlace, id: string): Promise<void> {
  const [link] = await db
    .select({ rights: shareLinks.rights, revokedAt: shareLinks.revokedAt })
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .where(and(eq(shareLinks.id, id), ofTarget(gallery.workspaceId, gallery.id)));
  if (!link) throw notFound('link');
  if (!sharesComments(link))
    throw new ApiError(409, 'thread_closed', 'That link no longer shares its comments.');
}

/** A reply answers the last client to have written in its thread. */
async function answered(
  db: Database,
  gallery: GalleryPlace,
  { photoId, visitorId, sharedOn }: Reply,
): Promise<Pick<typeof actions.$inferInsert, 'visitorId' | 'linkId' | 'clientLabel'>> {
  const lastWhere = (inThread: SQL): Promise<(typeof actions.$inferSelect)[]> =>
    db
      .select()
      .from(actions)
      .where(and(inThread, eq(actions.type, 'comment'), eq(actions.photoId, photoId)))
      .orderBy(desc(actions.sequence))
      .limit(1);

  if (sharedOn) {
    await requireSharedThread(db, gallery, sharedOn);
    const [last] = await lastWhere(eq(actions.sharedOn, sharedOn));
    return { visitorId: last?.visitorId, linkId: sharedOn, clientLabel: last?.clientLabel ?? '' };
  }
  if (!visitorId) return { clientLabel: '' };
  const client = await requireClient(db, gallery, visitorId);
  const [last] = await lastWhere(eq(actions.visitorId, visitorId));
  return { visitorId, linkId: last?.linkId, clientLabel: nameOf(client) };
}

export async function saveReply(
  ctx: Context,
  gallery: GalleryPlace,
  userId: string,
  reply: Reply,
): Promise<void> {
  const { photoId, sharedOn, bodyEnc } = reply;
  const client = await answered(ctx.db, gallery, reply);
  const isInGallery = and(eq(galleryItems.galleryId, gallery.id), eq(galleryItems.id, photoId));
  if (!client.visitorId && (await ctx.db.$count(galleryItems, isInGallery)) === 0)
    throw notFound('photo');
  const { displayName: repliedBy } = await loadUser(ctx.db, userId);
  await requireRoomForRecords(ctx.db, gallery.workspaceId, reply);

  await ctx.db.transaction(async (tx) => {
    if (client.visitorId) await nextRevision(tx, client.visitorId);
    await tx
      .insert(actions)
      .values({
        ...reply,
        ...client,
        type: 'comment',
        galleryId: gallery.id,
        fileId: fileOfVersion(gallery.id, photoId, reply.versionId),
        repliedBy,
        createdAt: ctx.clock.now(),
      })
      // Sent again after a lost answer, perhaps reworded.
      .onConflictDoUpdate({
        target: actions.id,
        set: { bodyEnc },
        setWhere: and(eq(actions.galleryId, gallery.id), eq(actions.repliedBy, repliedBy)),
      });
    if (sharedOn) await announceToThread(tx, sharedOn);
    if (sharedOn || client.visitorId) await scheduleClientNews(tx, gallery.id);
    await announceChange(tx, gallery.workspaceId, gallery.id);
    await announceTallies(tx, gallery, [photoId]);
    await announce(tx, 'news', gallery);
  });
}

/** Resolves a comment or reopens a selection. */
export async function stampAction(
  ctx: Context,
  gallery: GalleryPlace,
  { id, type }: { id: string; type: 'comment' | 'selection' },
  stamp: { resolvedAt: number | null } | { reopenedAt: number },
): Promise<void> {
  const isIt = and(eq(actions.id, id), eq(actions.type, type), eq(actions.galleryId, gallery.id));
  const [action] = await ctx.db.select().from(actions).where(isIt);
  if (!action) throw notFound(type);
  await ctx.db.transaction(async (tx) => {
    if (action.visitorId) await nextRevision(tx, action.visitorId);
    await tx.update(actions).set(stamp).where(isIt);
    if (action.listId && action.sharedOn) await announceToPages(tx, gallery.id);
    await announceEntries(tx, eq(activityEntries.id, id));
    await announceTallies(tx, gallery, action.photoId ? [action.photoId] : undefined);
    await announceChange(tx, gallery.workspaceId, gallery.id);
  });
}
