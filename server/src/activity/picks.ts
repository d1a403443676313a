import {
  MOST_SWAPPED_PICKS,
  type ClientPicks,
  type ThreadComment,
} from '@glassine/core/api/contracts/activity';
import {
  MOST_DELETED_PINS,
  type DeletedPin,
  type Picks,
  type SelectionRow,
} from '@glassine/core/api/contracts/clientActions';
import { may } from '@glassine/core/rules/linkRights';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { hasLists, standingSending, withPrevious } from '../choosing/scope';
import { onlyRow, type Database } from '../db/database';
import { LONG_PAGE, readPage, type Order } from '../db/paging';
import { preparedQuery } from '../db/prepared';
import { clientActions as actions, pickRevisions } from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { files } from '../db/schema/uploads';
import { publish } from '../events/publish';
import { isLive } from '../library/tree';
import { isUnreadBy } from '../review/seen';
import { authorFor, isReadThrough } from '../review/threads';
import { versionNumber } from '../review/versions';
import type { Visit } from '../visitors/requireVisitor';
import { isInView } from '../visitors/scope';

export const actionsBy = (
  visitorId: string,
  type: typeof actions.$inferSelect.type,
): SQL | undefined => and(eq(actions.visitorId, visitorId), eq(actions.type, type));

export const isItsPhoto = and(
  eq(galleryItems.galleryId, actions.galleryId),
  eq(galleryItems.id, actions.photoId),
);

export const isItsFile = eq(files.id, galleryItems.fileId);

export const OLDEST_ACTION_FIRST: Order<{ sequence: number }> = {
  by: { column: actions.sequence, of: (row) => row.sequence },
  id: actions.id,
  oldestFirst: true,
};

const commentColumns = {
  sharedOn: actions.sharedOn,
  isShared: sql<boolean>`${actions.sharedOn} is not null`,
  versionId: actions.fileId,
  version: versionNumber(actions.galleryId, actions.photoId, actions.fileId),
  sequence: actions.sequence,
  visitorId: actions.visitorId,
  resolvedAt: actions.resolvedAt,
  id: actions.id,
  photoId: sql<string>`${actions.photoId}`,
  bodyEnc: sql<string>`${actions.bodyEnc}`.mapWith(actions.bodyEnc),
  repliedBy: actions.repliedBy,
  createdAt: actions.createdAt,
  editedAt: actions.editedAt,
};

/** Comes first in any change to a client's picks: its row lock makes such changes take turns. */
export async function nextRevision(tx: Database, visitorId: string): Promise<number> {
  const { revision } = await tx
    .insert(pickRevisions)
    .values({ visitorId, revision: 1 })
    .onConflictDoUpdate({
      target: pickRevisions.visitorId,
      set: { revision: sql`${pickRevisions.revision} + 1` },
    })
    .returning()
    .then(onlyRow);
  await publish(tx, `visitor:${visitorId}`, { kind: 'picks', revision });
  return revision;
}

const revisionOf = preparedQuery((db) =>
  db
    .select()
    .from(pickRevisions)
    .where(eq(pickRevisions.visitorId, sql.placeholder('visitorId'))),
);

export async function currentRevision(db: Database, visitorId: string): Promise<number> {
  const [row] = await revisionOf(db, { visitorId });
  return row?.revision ?? 0;
}

/** A heart on a photo that is not `shown` is kept but left out, and returns when the photo does. */
async function heartsOn(
  db: Database,
  visitorId: string,
  shown?: SQL,
): Promise<Pick<Picks, 'hearts' | 'leftOut'>> {
  const rows = await db
    .select({ id: galleryItems.id, isLeftOut: actions.isLeftOut })
    .from(actions)
    .innerJoin(galleryItems, isItsPhoto)
    .innerJoin(files, isItsFile)
    .where(and(actionsBy(visitorId, 'heart'), shown))
    .orderBy(galleryItems.position);
  return {
    hearts: rows.map(({ id }) => id),
    leftOut: rows.flatMap(({ id, isLeftOut }) => (isLeftOut ? id : [])),
  };
}

type Paged<Reply> = Reply & { next: string | null };

const NO_COMMENTS = { comments: [], next: null };

function readDeletedPins(db: Database, matching: SQL | undefined): Promise<DeletedPin[]> {
  const { id, photoId, versionId, isShared, createdAt } = commentColumns;
  return db
    .select({ id, photoId, versionId, isShared, createdAt, pin: sql<number>`${actions.pin}` })
    .from(actions)
    .where(and(eq(actions.type, 'deletedPin'), matching))
    .orderBy(desc(actions.sequence))
    .limit(MOST_DELETED_PINS);
}

/** A page of the comments that match, oldest first, for the studio or for one client. */
export async function readComments(
  db: Database,
  matching: SQL | undefined,
  after: string | undefined,
  readerId?: string,
): Promise<Paged<{ comments: ThreadComment[]; deletedPins: DeletedPin[] }>> {
  const { rows, next } = await readPage<ThreadComment & { sequence: number }>(
    OLDEST_ACTION_FIRST,
    { after, size: LONG_PAGE },
    ({ where, orderBy, limit }) =>
      db
        .select({
          ...commentColumns,
          author: readerId ? authorFor(readerId) : sql<null>`null`,
          isUnread: readerId ? isUnreadBy(readerId) : sql<boolean>`false`,
        })
        .from(actions)
        .where(and(eq(actions.type, 'comment'), matching, where))
        .orderBy(...orderBy)
        .limit(limit),
  );
  return { comments: rows, deletedPins: after ? [] : await readDeletedPins(db, matching), next };
}

const latestSelections = async (db: Database, visitorId: string): Promise<SelectionRow[]> =>
  withPrevious(db, await standingSending(db, undefined, visitorId));

/** A photo that has left the gallery stays in a selection. One that this link is denied does not. */
export async function withoutDenied<Sent extends SelectionRow>(
  db: Database,
  visit: Visit,
  selections: Sent[],
): Promise<Sent[]> {
  if (selections.length === 0) return [];
  const inGallery = and(
    eq(galleryItems.galleryId, visit.targetId),
    isLive(files, visit.workspaceId),
  );
  const rows = await db
    .select({ id: galleryItems.id })
    .from(galleryItems)
    .innerJoin(files, isItsFile)
    .where(and(inGallery, sql`not ${isInView(visit)}`));
  const denied = new Set(rows.map(({ id }) => id));
  return selections.map((selection) => ({
    ...selection,
    photoIds: selection.photoIds.filter((id) => !denied.has(id)),
  }));
}

/** A visitor is the same through every link, and each shows only what its own rights allow. */
export async function picksThrough(
  db: Database,
  visit: Visit,
  after: string | undefined,
): Promise<Paged<Picks>> {
  const { visitor, rights } = visit;
  // Read first, so that a change made meanwhile shows as a newer revision and is fetched.
  const revision = await currentRevision(db, visitor.id);
  const lists = { hasLists: may(rights, 'selections') && (await hasLists(db, visit.targetId)) };
  if (revision === 0 && !may(rights, 'sharedComments'))
    return { revision, hearts: [], selections: [], ...NO_COMMENTS, ...lists };
  const shown = isInView(visit);
  const [hearts, comments, selections] = await Promise.all([
    may(rights, 'hearts') ? heartsOn(db, visitor.id, shown) : { hearts: [] },
    may(rights, 'comments')
      ? readComments(db, isReadThrough(visit), after, visitor.id)
      : NO_COMMENTS,
    may(rights, 'selections') ? latestSelections(db, visitor.id) : [],
  ]);
  return {
    revision,
    ...hearts,
    ...comments,
    ...lists,
    selections: await withoutDenied(db, visit, selections),
  };
}

/** For a photo that has left the gallery, the file that it had when the client last acted on it. */
export async function swappedFiles(
  db: Database,
  matching: SQL | undefined,
): Promise<ClientPicks['fileIds']> {
  const { rows } = await db.execute<{ photoId: string; fileId: string }>(sql`
    select distinct on (item.id is null, named.photo_id)
      named.photo_id as "photoId", coalesce(item.file_id, named.file_id) as "fileId"
    from (select * from ${actions} where ${matching}) action
    cross join unnest(action.photo_id || action.photo_ids, action.file_id || action.file_ids)
      as named (photo_id, file_id)
    left join ${galleryItems} item on item.gallery_id = action.gallery_id and item.id = named.photo_id
    where coalesce(item.file_id, named.file_id) <> named.photo_id
    order by item.id is null, named.photo_id, sequence desc limit ${MOST_SWAPPED_PICKS}`);
  return Object.fromEntries(rows.map(({ photoId, fileId }) => [photoId, fileId]));
}

/** What the studio sees of one client, through whichever links they came. */
export async function picksOfClient(
  db: Database,
  workspaceId: string,
  visitorId: string,
  after: string | undefined,
): Promise<Paged<ClientPicks>> {
  const revision = await currentRevision(db, visitorId);
  const [hearts, comments, selections, fileIds] = await Promise.all([
    heartsOn(db, visitorId, isLive(files, workspaceId)),
    readComments(db, eq(actions.visitorId, visitorId), after),
    latestSelections(db, visitorId),
    swappedFiles(db, eq(actions.visitorId, visitorId)),
  ]);
  return { revision, ...hearts, ...comments, selections, fileIds };
}
