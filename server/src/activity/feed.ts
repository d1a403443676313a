import {
  SAMPLE_SIZE,
  type ActivityEntry,
  type listActivity,
} from '@glassine/core/api/contracts/activity';
import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { and, desc, eq, gt, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import {
  activityEntries as entries,
  clientActions as actions,
  unreadActivity,
} from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { visitors } from '../db/schema/visitors';
import { memberships } from '../db/schema/workspaces';
import type { RowSource } from '../sync/rowSource';
import { seenBy } from './audience';

const PAGE_SIZE = 50;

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
      actor: actorName,
      count: entries.count,
      updatedAt: entries.updatedAt,
      unread: isUnreadBy(userId),
      photoIds: sampleOfPhotos,
      fileIds: sampleOfFiles,
      bodyEnc: actions.bodyEnc,
      resolvedAt: actions.resolvedAt,
      reopenedAt: actions.reopenedAt,
    })
    .from(entries)
    .innerJoin(memberships, seenBy(userId))
    .leftJoin(visitors, eq(visitors.id, entries.visitorId))
    .leftJoin(actions, and(eq(actions.id, entries.id), eq(actions.entryId, entries.id)))
    .where(and(gt(entries.count, 0), matching))
    .orderBy(desc(entries.updatedAt), desc(entries.id))
    .limit(limit);
}

export const entryRows: RowSource<'entries'> = {
  kind: 'entries',
  order: { by: { column: entries.updatedAt, of: (row) => row.updatedAt }, id: entries.id },
  find: ({ db }, { userId, workspaceId }, { where, limit }) =>
    findEntries(db, userId, and(eq(entries.workspaceId, workspaceId), where), limit),
};

type Query = EndpointInput<typeof listActivity>['query'];

function olderThan({ beforeAt, beforeId }: Query): SQL | undefined {
  if (beforeAt === undefined || !beforeId) return undefined;
  return and(
    lte(entries.updatedAt, beforeAt),
    or(lt(entries.updatedAt, beforeAt), lt(entries.id, beforeId)),
  );
}

export async function readFeed(
  db: Database,
  userId: string,
  query: Query,
): Promise<{ entries: ActivityEntry[]; more: boolean }> {
  const { entryId, subjectId, visitorId } = query;
  const matching = and(
    entryId ? eq(entries.id, entryId) : undefined,
    subjectId ? eq(entries.subjectId, subjectId) : undefined,
    visitorId ? eq(entries.visitorId, visitorId) : undefined,
    olderThan(query),
  );
  const found = await findEntries(db, userId, matching, PAGE_SIZE + 1);
  return { entries: found.slice(0, PAGE_SIZE), more: found.length > PAGE_SIZE };
}
