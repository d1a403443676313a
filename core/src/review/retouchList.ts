import type { WithText } from '../activity/comments';
import type { GalleryPhoto } from '../activity/pickedPhotos';
import type { ThreadComment } from '../api/contracts/activity';
import type { DeletedPin } from '../api/contracts/clientActions';
import { fileIdsOf, photoIdOf, type Arrangement } from '../galleries/arrangement';
import { groupBy } from '../lists';
import { pinsOn, type Pin } from './marks';
import { isNote } from './threads';

/** The notes on one version of a photo. */
export interface RetouchItem extends GalleryPhoto {
  versionId: string | null;
  notes: WithText<ThreadComment>[];
  /** Numbered as in the whole thread. */
  pins: Pin[];
}

export interface OpenThreads {
  comments: WithText<ThreadComment>[];
  deletedPins?: DeletedPin[];
}

/** In the gallery's order. Of the resolved notes it lists only those in `tickedIds`. */
export function retouchList(
  arrangement: Arrangement,
  { comments, deletedPins = [] }: OpenThreads,
  tickedIds: ReadonlySet<string>,
): RetouchItem[] {
  const threads = groupBy(comments, ({ photoId }) => photoId);
  const deleted = groupBy(deletedPins, ({ photoId }) => photoId);
  return fileIdsOf(arrangement).flatMap((fileId) => {
    const photoId = photoIdOf(arrangement, fileId);
    const thread = threads.get(photoId) ?? [];
    const listed = thread.filter(
      (one) => isNote(one) && (one.resolvedAt === null || tickedIds.has(one.id)),
    );
    const pinned = { comments: thread, deletedPins: deleted.get(photoId) };
    const listedIds = new Set(listed.map(({ id }) => id));
    return Array.from(
      groupBy(listed, (note) => note.versionId),
      ([versionId, notes]) => {
        const pins = pinsOn(pinned, versionId).filter(({ id }) => listedIds.has(id));
        return { photoId, fileId, versionId, notes, pins };
      },
    );
  });
}
