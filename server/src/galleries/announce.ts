import { and, arrayOverlaps, eq, inArray, or } from 'drizzle-orm';
import type { GalleryPlace } from '../activity/clients';
import { announceChange, announceEntries } from '../activity/recordActivity';
import { isAnyOf, type Database } from '../db/database';
import { activityEntries, clientActions as actions } from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { files } from '../db/schema/uploads';
import { publish } from '../events/publish';
import { announceTallies } from '../review/tallies';
import { announce } from '../sync/changeLog';
import type { LockedWorkspace } from '../workspaces/beginChange';

export const announceToGuests = (tx: Database, galleryId: string): Promise<void> =>
  publish(tx, `gallery:${galleryId}`, { kind: 'gallery' });

/** A gallery's count and first picture follow the files that this change altered. */
export async function announceChangedFiles(
  tx: Database,
  { id, changeNumber }: LockedWorkspace,
): Promise<void> {
  const affected = await tx
    .selectDistinct({ galleryId: galleryItems.galleryId })
    .from(files)
    .innerJoin(galleryItems, eq(galleryItems.fileId, files.id))
    .where(and(eq(files.workspaceId, id), eq(files.changeNumber, changeNumber)));
  await announce(
    tx,
    'galleries',
    affected.map(({ galleryId }) => ({ workspaceId: id, id: galleryId })),
  );
}

/** The studio's activity shows each photo's present file. */
export async function announceSwaps(
  tx: Database,
  { id, workspaceId }: GalleryPlace,
  photoIds: string[],
): Promise<void> {
  const namesOne = or(
    isAnyOf(actions.photoId, photoIds),
    arrayOverlaps(actions.photoIds, photoIds),
  );
  const entryIds = tx
    .select({ id: actions.entryId })
    .from(actions)
    .where(and(eq(actions.galleryId, id), namesOne));
  await announceEntries(tx, inArray(activityEntries.id, entryIds));
  await announceChange(tx, workspaceId, id);
  await announceTallies(tx, { id, workspaceId });
}
