import {
  SAMPLE_SIZE,
  type ActivityEntry,
  type listActivity,
} from '@glassine/core/api/contracts/activity';
import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { SHORT_PAGE, readPage, type Slice } from '../db/paging';
import {
  activityEntries as entries,
  clientActions as actions,
  unreadActivity,
} from '../db/schema/activity';
import { galleryLists as lists } from '../db/schema/choosing';
import { galleryItems } from '../db/schema/galleries';
import { visitors } from '../db/schema/visitors';
import { memberships } from '../db/schema/workspaces';
import type { RowSource } from '../sync/rowSource';
import { maySeeEntry, seenBy } from './audience';

/** People open a link before they give a name, so the name of today wins. */
export const actorName = sql<string>`coalesce(${visitors.label}, nullif(${entries.actor}, ''), ${visitors.email}, '')`;

/** The first of a selection, or the latest of a run of hearts. */
const sample = sql`(
  select * from unnest((${actions.photoIds})[1:${SAMPLE_SIZE}], (${actions.fileIds})[1:${SAMPLE_SIZE}])
    with ordinality
  union all (
    select own.photo_id, own.file_id, -own.sequence from ${actions} own
    where own.entry_id = ${entries.id} and own.photo_id is not null
    order by own.sequence desc limit ${SAMPLE_SIZE}
  )
) as sample (photo_id, file_id, place)`;

const sampleOfPhotos = sql<string[]>`array(select sample.photo_id from ${sample} order by place)`;

const sampleOfFiles = sql<string[]>`array(
  select coalesce(
    (select item.file_id from ${galleryItems} item
      where item.gallery_id = ${entries.subjectId} and item.id = sample.photo_id),
    sample.file_id)
  from ${sample} order by place)`;

const isUnreadBy = (userId: string): SQL<boolean> => sql`exists (
  select from ${unreadActivity}
  where ${and(eq(unreadActivity.userId, userId), eq(unreadActivity.entryId, entries.id))})`;

/** The newest entries that match and that this member may see. */
export function findEntries(
  db: Database,
  userId: string,
  matching: SQL | undefined,
  limit: number,
): Promise<(ActivityEntry & { reopenedAt: number | null })[]> {
  return db
    .select({
      id: entries.id,
      kind: entries.kind,
      workspaceId: entries.workspaceId,
      subjectId: entries.subjectId,
      visitorId: entries.visitorId,
      linkId: entries.linkId,
      actor: actorName,
      count: entries.count,
      people: entries.people,
      updatedAt: entries.updatedAt,
      unread: isUnreadBy(userId),
      photoIds: sampleOfPhotos,
      fileIds: sampleOfFiles,
      bodyEnc: actions.bodyEnc,
      resolvedAt: actions.resolvedAt,
      reopenedAt: actions.reopenedAt,
      list: { id: lists.id, nameEnc: lists.nameEnc, selectionMax: lists.selectionMax },
    })
    .from(entries)
    .innerJoin(memberships, seenBy(userId))
    .leftJoin(lists, eq(lists.id, entries.listId))
    .leftJoin(visitors, eq(visitors.id, entries.visitorId))
    .leftJoin(actions, and(eq(actions.id, entries.id), eq(actions.entryId, entries.id)))
    .where(and(gt(entries.count, 0), matching))
    .orderBy(desc(entries.updatedAt), desc(entries.id))
    .limit(limit);
}

/** Finds each workspace's newest by their index, before anything is joined to them. */
const isAmongNewest = (userId: string, { where, orderBy, limit }: Slice): SQL => sql`
  ${entries.id} = any(array(
    select newest.id from ${memberships}, lateral (
      select ${entries.id} from ${entries} where ${and(maySeeEntry, gt(entries.count, 0), where)}
      order by ${sql.join(orderBy, sql`, `)} limit ${limit}
    ) newest
    where ${memberships.userId} = ${userId}))`;

export const entryRows: RowSource<'entries'> = {
  kind: 'entries',
  order: { by: { column: entries.updatedAt, of: (row) => row.updatedAt }, id: entries.id },
  find: ({ db }, { userId, workspaceId }, slice) => {
    const where = and(eq(entries.workspaceId, workspaceId), slice.where);
    return findEntries(db, userId, isAmongNewest(userId, { ...slice, where }), slice.limit);
  },
};

type Query = EndpointInput<typeof listActivity>['query'];

export async function readFeed(
  db: Database,
  userId: string,
  { entryId, subjectId, visitorId, after }: Query,
): Promise<{ entries: ActivityEntry[]; next: string | null }> {
  const scope = and(
    entryId ? eq(entries.id, entryId) : undefined,
    subjectId ? eq(entries.subjectId, subjectId) : undefined,
    visitorId ? eq(entries.visitorId, visitorId) : undefined,
  );
  const { rows, next } = await readPage(entryRows.order, { after, size: SHORT_PAGE }, (slice) => {
    const matching = scope ? and(scope, slice.where) : isAmongNewest(userId, slice);
    return findEntries(db, userId, matching, slice.limit);
  });
  return { entries: rows, next };
}
