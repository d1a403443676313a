import type { PhotoAction } from '@glassine/core/api/contracts/clientActions';
import { isForGuests } from '@glassine/core/rules/linkRights';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import {
  activityEntries as entries,
  clientActions as actions,
  unreadActivity,
} from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import type { Visit } from '../visitors/requireVisitor';
import { actionsBy } from './picks';
import { announceChange, announceEntries, recordActivity } from './recordActivity';

type Addition = Pick<
  typeof actions.$inferInsert,
  'id' | 'type' | 'photoId' | 'photoIds' | 'bodyEnc'
>;

export const nameOf = ({ label, email }: { label: string | null; email: string | null }): string =>
  label ?? email ?? '';

const heartOn = ({ visitor }: Visit, photoId: string): SQL | undefined =>
  and(actionsBy(visitor.id, 'heart'), eq(actions.photoId, photoId));

const ownComment = ({ visitor }: Visit, id: string): SQL | undefined =>
  and(actionsBy(visitor.id, 'comment'), eq(actions.id, id), isNull(actions.repliedBy));

export const fileOfPhoto = (galleryId: string, photoId: string | SQL): SQL =>
  sql`(select file_id from ${galleryItems} where gallery_id = ${galleryId} and id = ${photoId})`;

const filesOfPhotos = (galleryId: string, photoIds: string[]): SQL => sql`array(
  select ${fileOfPhoto(galleryId, sql`photo_id`)}
  from unnest(${sql.param(photoIds)}::uuid[]) with ordinality as chosen (photo_id, place)
  order by place)`;

async function add(ctx: Context, tx: Database, visit: Visit, addition: Addition): Promise<void> {
  const { workspaceId, targetId: galleryId, linkId, visitor } = visit;
  const isGuest = isForGuests(visit.rights);
  const happening = {
    id: addition.id,
    kind: addition.type,
    count: addition.photoIds?.length,
    workspaceId,
    subjectId: galleryId,
    visitorId: visitor.id,
    linkId,
    actor: nameOf(visitor),
  };
  const entry = isGuest ? undefined : await recordActivity(ctx, tx, happening);
  await tx.insert(actions).values({
    ...addition,
    fileId: addition.photoId && fileOfPhoto(galleryId, addition.photoId),
    fileIds: addition.photoIds && filesOfPhotos(galleryId, addition.photoIds),
    galleryId,
    linkId,
    visitorId: visitor.id,
    clientLabel: nameOf(visitor),
    isGuest,
    entryId: entry?.id,
    createdAt: entry?.updatedAt ?? ctx.clock.now(),
  });
}

/** Deletes hearts or comments, with their share of the feed and of the unread counts. */
export async function withdraw(tx: Database, which: SQL | undefined): Promise<void> {
  for (const { id, entryId, isGuest } of await tx.delete(actions).where(which).returning()) {
    if (!entryId) continue;
    await tx
      .delete(unreadActivity)
      .where(and(eq(unreadActivity.entryId, entryId), eq(unreadActivity.itemId, id)));
    if (isGuest) continue;
    // An empty entry stays, hidden, so that hearting again does not sound again.
    await tx
      .update(entries)
      .set({ count: sql`${entries.count} - 1` })
      .where(eq(entries.id, entryId));
    await announceEntries(tx, eq(entries.id, entryId));
  }
}

export async function saveAction(
  ctx: Context,
  tx: Database,
  visit: Visit,
  action: PhotoAction,
): Promise<void> {
  switch (action.type) {
    case 'comment':
      return add(ctx, tx, visit, action);
    case 'selection':
      return add(ctx, tx, visit, { ...action, photoIds: [...new Set(action.photoIds)] });
    case 'heart': {
      const { on, ...heart } = action;
      const existing = heartOn(visit, heart.photoId);
      if (on) return (await tx.$count(actions, existing)) ? undefined : add(ctx, tx, visit, heart);
      await withdraw(tx, existing);
      break;
    }
    case 'editComment':
      await tx
        .update(actions)
        .set({ bodyEnc: action.bodyEnc, editedAt: ctx.clock.now(), resolvedAt: null })
        .where(ownComment(visit, action.commentId));
      await announceEntries(
        tx,
        and(eq(entries.id, action.commentId), eq(entries.visitorId, visit.visitor.id)),
      );
      break;
    case 'deleteComment':
      await withdraw(tx, ownComment(visit, action.commentId));
  }
  await announceChange(tx, visit.workspaceId, visit.targetId);
}
