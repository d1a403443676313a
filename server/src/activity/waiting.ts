import { MOST_WAITING, type WaitingAction } from '@glassine/core/api/contracts/activity';
import { groupBy } from '@glassine/core/lists';
import { sql } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { clientActions as actions } from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { photoVersions } from '../db/schema/review';
import { visitors } from '../db/schema/visitors';

/** Unresolved, and written or edited since the studio last replied in its thread. */
const isUnanswered = sql`said.type = 'comment' and replied_by is null and resolved_at is null
  and (last_reply is null or last_reply < sequence or replied_at < edited_at)`;

/** It stands as it was sent, and none of its photos has been retouched since. */
const isUnworked = sql`said.type = 'selection' and reopened_at is null and not is_superseded
  and not exists (
    select from ${photoVersions} version
    where version.gallery_id = said.gallery_id and version.photo_id = any(said.photo_ids)
      and version.number is not null and version.swapped_at > said.created_at)`;

/**
 * What waits for the studio, by gallery: the oldest comments, and the newest selections, since the
 * server cannot tell which of those have been dismissed.
 */
export async function findWaiting(
  db: Database,
  galleryIds: string[],
): Promise<Map<string, WaitingAction[]>> {
  if (galleryIds.length === 0) return new Map();
  const { rows } = await db.execute<WaitingAction & { galleryId: string }>(sql`
    with said as (
      select *, (extract(epoch from coalesce(edited_at, created_at)) * 1000)::float8 as at,
        max(sequence) filter (where replied_by is not null) over thread as last_reply,
        max(created_at) filter (where replied_by is not null) over thread as replied_at
      from ${actions}
      where ${isAnyOf(actions.galleryId, galleryIds)} and type in ('comment', 'selection')
      window thread as (partition by gallery_id, photo_id, coalesce(shared_on, visitor_id))
    ), waiting as (
      select *, count(*) over alike as total, max(at) over alike as latest,
        row_number() over (alike order by case type when 'comment' then at else -at end, sequence) as place
      from said where (${isUnanswered}) or (${isUnworked})
      window alike as (partition by gallery_id, type)
    )
    select waiting.id, waiting.gallery_id as "galleryId", type, at,
      visitor_id as "visitorId", waiting.link_id as "linkId", list_id as "listId",
      coalesce(visitor.label, client_label) as actor, first.photo_id as "photoId",
      coalesce(item.file_id, waiting.file_id, file_ids[1]) as "fileId",
      case type when 'comment' then total else cardinality(photo_ids) end::int as count,
      case type when 'comment' then latest else at end as latest
    from waiting
    cross join lateral (select coalesce(photo_id, photo_ids[1]) as photo_id) first
    join ${visitors} visitor on visitor.id = visitor_id
    left join ${galleryItems} item
      on item.gallery_id = waiting.gallery_id and item.id = first.photo_id
    where place <= ${MOST_WAITING}
    order by at, sequence`);
  return groupBy(rows, ({ galleryId }) => galleryId);
}
