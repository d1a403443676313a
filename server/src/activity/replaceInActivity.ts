import { and, arrayContains, eq, inArray, or, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { clientActions as actions } from '../db/schema/activity';
import { nextRevision } from './picks';
import { withdraw } from './saveAction';

/** Moves a photo's hearts, comments and places in selections to its retouched version. */
export async function replaceInActivity(
  tx: Database,
  galleryId: string,
  oldFileId: string,
  newFileId: string,
): Promise<void> {
  if (oldFileId === newFileId) return;
  const inGallery = eq(actions.galleryId, galleryId);
  const onOld = and(inGallery, eq(actions.fileId, oldFileId));
  const selectsOld = and(inGallery, arrayContains(actions.fileIds, [oldFileId]));
  const isHeart = eq(actions.type, 'heart');
  const visitor = { id: actions.visitorId };

  const affected = await tx
    .selectDistinct(visitor)
    .from(actions)
    .where(or(onOld, selectsOld))
    .orderBy(actions.visitorId);
  if (affected.length === 0) return;
  for (const { id } of affected) await nextRevision(tx, id);

  const heartedNew = tx
    .select(visitor)
    .from(actions)
    .where(and(inGallery, isHeart, eq(actions.fileId, newFileId)));
  await withdraw(tx, and(onOld, isHeart, inArray(actions.visitorId, heartedNew)));

  await tx.update(actions).set({ fileId: newFileId }).where(onOld);
  const fileIds = sql`array_replace(array_remove(${actions.fileIds}, ${newFileId}), ${oldFileId}, ${newFileId})`;
  await tx.update(actions).set({ fileIds }).where(selectsOld);
}
