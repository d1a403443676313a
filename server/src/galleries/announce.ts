import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { galleryItems } from '../db/schema/galleries';
import { files } from '../db/schema/uploads';
import { publish } from '../events/publish';
import { announce } from '../sync/changeLog';
import type { LockedWorkspace } from '../workspaces/beginChange';

export const announceToGuests = (tx: Database, galleryId: string): Promise<void> =>
  publish(tx, `gallery:${galleryId}`, { kind: 'gallery' });

/** Tells those who are looking at a gallery that this change deleted or restored files in it. */
export async function announceChangedFiles(
  tx: Database,
  { id, changeNumber }: LockedWorkspace,
): Promise<void> {
  const affected = await tx
    .selectDistinct({ galleryId: galleryItems.galleryId })
    .from(files)
    .innerJoin(galleryItems, eq(galleryItems.fileId, files.id))
    .where(and(eq(files.workspaceId, id), eq(files.changeNumber, changeNumber)));
  for (const { galleryId } of affected) await announceToGuests(tx, galleryId);
  await announce(
    tx,
    'galleries',
    affected.map(({ galleryId }) => ({ workspaceId: id, id: galleryId })),
  );
}
