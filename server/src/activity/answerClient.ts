import type { replyToClient } from '@glassine/core/api/contracts/activity';
import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { notFound } from '@glassine/core/api/errors';
import { and, desc, eq, sql } from 'drizzle-orm';
import { loadUser } from '../accounts/profile';
import type { Context } from '../context';
import { activityEntries, clientActions as actions } from '../db/schema/activity';
import { publish } from '../events/publish';
import { requireClient, type GalleryPlace } from './clients';
import { actionsBy, nextRevision } from './picks';
import { announceChange, announceEntries } from './recordActivity';
import { fileOfPhoto, nameOf } from './saveAction';

export async function saveReply(
  ctx: Context,
  gallery: GalleryPlace,
  userId: string,
  reply: EndpointInput<typeof replyToClient>['body'],
): Promise<void> {
  const client = await requireClient(ctx.db, gallery, reply.visitorId);
  const { displayName } = await loadUser(ctx.db, userId);
  await ctx.db.transaction(async (tx) => {
    await nextRevision(tx, client.id);
    const linkOfThread = tx
      .select({ linkId: actions.linkId })
      .from(actions)
      .where(and(actionsBy(client.id, 'comment'), eq(actions.photoId, reply.photoId)))
      .orderBy(desc(actions.sequence))
      .limit(1);
    const { rowCount } = await tx
      .insert(actions)
      .values({
        ...reply,
        type: 'comment',
        galleryId: gallery.id,
        fileId: fileOfPhoto(gallery.id, reply.photoId),
        linkId: sql`${linkOfThread}`,
        clientLabel: nameOf(client),
        repliedBy: displayName,
        createdAt: ctx.clock.now(),
      })
      .onConflictDoNothing();
    if (rowCount) {
      await publish(tx, `visitor:${client.id}`, { kind: 'reply', photoId: reply.photoId });
    } else {
      // Sent again after a lost answer, perhaps reworded.
      const isIt = and(
        eq(actions.id, reply.id),
        actionsBy(client.id, 'comment'),
        eq(actions.repliedBy, displayName),
      );
      await tx.update(actions).set({ bodyEnc: reply.bodyEnc }).where(isIt);
    }
    await announceChange(tx, gallery.workspaceId, gallery.id);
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
  const [action] = await ctx.db.select({ visitorId: actions.visitorId }).from(actions).where(isIt);
  if (!action) throw notFound(type);
  await ctx.db.transaction(async (tx) => {
    await nextRevision(tx, action.visitorId);
    await tx.update(actions).set(stamp).where(isIt);
    await announceEntries(tx, eq(activityEntries.id, id));
    await announceChange(tx, gallery.workspaceId, gallery.id);
  });
}
