import type { PhotoTally } from '@glassine/core/api/contracts/review';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { GalleryPlace } from '../activity/clients';
import { isAnyOf, type Database } from '../db/database';
import { clientActions as actions } from '../db/schema/activity';
import { galleryItems as items } from '../db/schema/galleries';
import { photoVersions } from '../db/schema/review';
import { files } from '../db/schema/uploads';
import { publish } from '../events/publish';
import { versionNumber } from './versions';

/** What a client asked for, or the studio noted for itself. A reply is nothing to do. */
const isOpenNote = and(
  eq(actions.type, 'comment'),
  isNull(actions.resolvedAt),
  or(isNull(actions.repliedBy), and(isNull(actions.visitorId), isNull(actions.sharedOn))),
);

const isOnItem = and(eq(actions.galleryId, items.galleryId), eq(actions.photoId, items.id));

/** A condition on comments: their photo is in the gallery, and has a note that is still open. */
export const isInOpenThread = (galleryId: string): SQL | undefined =>
  and(
    eq(actions.galleryId, galleryId),
    sql`${actions.photoId} in (
      select ${items.id} from ${items}
      join ${files} on ${eq(files.id, items.fileId)}
      join ${actions} on ${and(isOnItem, isOpenNote)}
      where ${and(eq(items.galleryId, galleryId), isNull(files.deletedAt))})`,
  );

/** Guests' hearts would bury the clients', so they are counted on their link instead. */
export async function tallyPhotos(
  db: Database,
  galleryId: string,
  ids: string[] | undefined,
): Promise<PhotoTally[]> {
  const isOnCurrentVersion = eq(actions.fileId, items.fileId);
  const { rows } = await db.execute<PhotoTally>(sql`
    with selected as (
      select chosen.photo_id, count(distinct sent.visitor_id) as people
      from ${actions} sent, unnest(coalesce(sent.photo_ids, array[sent.photo_id])) as chosen (photo_id)
      where sent.gallery_id = ${galleryId} and (sent.photo_id is null or sent.list_id is not null)
        and sent.reopened_at is null and not sent.is_superseded
        and not exists (
          select from ${actions} heart where heart.type = 'heart' and not heart.is_guest
            and heart.visitor_id = sent.visitor_id and heart.photo_id = chosen.photo_id)
      group by chosen.photo_id
    )
    select * from (
      select ${items.id}, said.*, (hearts + coalesce(people, 0))::int as picks,
        ${versionNumber(items.galleryId, items.id, items.fileId)} as version,
        (select greatest(count(number), 1)::int from ${photoVersions}
          where gallery_id = ${items.galleryId} and photo_id = ${items.id}) as versions
      from ${items}
      join ${files} on ${and(eq(files.id, items.fileId), isNull(files.deletedAt))}
      left join selected on selected.photo_id = ${items.id}
      cross join lateral (
        select
          count(*) filter (where type = 'heart' and not is_guest)::int as hearts,
          count(*) filter (where type = 'comment')::int as comments,
          count(*) filter (where ${isOpenNote})::int as "openNotes",
          case
            when bool_or(type = 'changeRequest' and ${isOnCurrentVersion}) then 'changeRequest'
            when bool_or(type = 'approval' and ${isOnCurrentVersion}) then 'approval'
          end as verdict
        from ${actions} where ${isOnItem}
      ) said
      where ${and(eq(items.galleryId, galleryId), ids && isAnyOf(items.id, ids))}
    ) tally
    where picks > 0 or comments > 0 or versions > 1 or verdict is not null`);
  return rows;
}

/** With `photoIds`, a device that shows the gallery fetches only those photos' counts. */
export const announceTallies = (
  tx: Database,
  { id, workspaceId }: GalleryPlace,
  photoIds?: string[],
): Promise<void> =>
  publish(tx, `workspace:${workspaceId}`, {
    kind: 'tallies',
    workspaceId,
    subjectId: id,
    photoIds: photoIds?.join() ?? null,
  });
