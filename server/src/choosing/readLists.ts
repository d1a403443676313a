import { isLocked } from '@glassine/core/activity/selectionRules';
import {
  MOST_NAMED_CHOOSERS,
  PICKS_PER_PAGE,
  type Choice,
  type ListPick,
  type ListProgress,
  type OwnListRows,
  type readChoice,
  type readLists,
} from '@glassine/core/api/contracts/choosing';
import type { EndpointInput, EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { notFound } from '@glassine/core/api/errors';
import { and, desc, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { GalleryPlace } from '../activity/clients';
import {
  isItsFile,
  isItsPhoto,
  OLDEST_ACTION_FIRST,
  swappedFiles,
  withoutDenied,
} from '../activity/picks';
import { isAnyOf, type Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { clientActions as actions } from '../db/schema/activity';
import { galleryLists } from '../db/schema/choosing';
import { galleryItems } from '../db/schema/galleries';
import { files } from '../db/schema/uploads';
import { isLive } from '../library/tree';
import { authorFor } from '../review/threads';
import type { Visit } from '../visitors/requireVisitor';
import { isInView } from '../visitors/scope';
import {
  findSending,
  isListOf,
  isPickOn,
  listsThrough,
  standingSending,
  withPrevious,
  type LinkedList,
} from './scope';

export async function listsOfVisitor(
  db: Database,
  visit: Visit,
  after: string | undefined,
): Promise<OwnListRows> {
  const { id: visitorId } = visit.visitor;
  const lists = await listsThrough(db, visit);
  if (lists.length === 0) return { lists, sendings: [], listPicks: [], next: null };

  const isTheirs = or(...lists.map((list) => isPickOn(list, visitorId)));
  const [{ rows, next }, ...standing] = await Promise.all([
    readPage<ListPick & { sequence: number }>(
      OLDEST_ACTION_FIRST,
      { after, size: PICKS_PER_PAGE },
      ({ where, orderBy, limit }) =>
        db
          .select({
            id: actions.id,
            sequence: actions.sequence,
            listId: sql<string>`${actions.listId}`,
            photoId: galleryItems.id,
            author: authorFor(visitorId),
          })
          .from(actions)
          .innerJoin(galleryItems, isItsPhoto)
          .innerJoin(files, isItsFile)
          .where(and(isTheirs, isInView(visit), where))
          .orderBy(...orderBy)
          .limit(limit),
    ),
    ...lists.map((list) => standingSending(db, list, visitorId)),
  ]);
  const sent = standing.flatMap((one) => (one?.listId ? { ...one, listId: one.listId } : []));
  return { lists, sendings: await withoutDenied(db, visit, sent), listPicks: rows, next };
}

async function findProgress(db: Database, gallery: GalleryPlace): Promise<ListProgress[]> {
  const isStanding = sql`action.type = 'selection' and reopened_at is null and not is_superseded`;
  const { rows } = await db.execute<ListProgress>(sql`
    select list.id as "listId",
      (array_agg(visitor_id order by sequence desc))[1] as "visitorId",
      (array_agg(shared_on order by sequence desc))[1] as "linkId",
      (array_agg(distinct visitor_id))[1:${MOST_NAMED_CHOOSERS}] as "visitorIds",
      count(distinct visitor_id)::int as people,
      coalesce(
        max(cardinality(photo_ids)) filter (where ${isStanding}), count(distinct ${files.id})
      )::int as count,
      bool_or(${isStanding}) as "isSent"
    from ${galleryLists} list
    join ${actions} action on action.list_id = list.id and case when is_together
      then shared_on is not null and (link_ids is null or shared_on = any(link_ids))
      else shared_on is null end
    left join ${galleryItems} item on item.gallery_id = list.gallery_id and item.id = action.photo_id
    left join ${files} on ${files.id} = item.file_id and ${isLive(files, gallery.workspaceId)}
    where list.gallery_id = ${gallery.id} and list.removed_at is null
    group by list.id,
      case when not is_together then visitor_id when link_ids is null then shared_on end
    order by max(sequence) desc limit ${LONG_PAGE}`);
  return rows;
}

export async function listsOfGallery(
  db: Database,
  gallery: GalleryPlace,
): Promise<EndpointOutput<typeof readLists>> {
  const lists = await db
    .select()
    .from(galleryLists)
    .where(isListOf(gallery.id))
    .orderBy(galleryLists.position);
  return { lists, progress: lists.length > 0 ? await findProgress(db, gallery) : [] };
}

/** The list through the link where this client has shared picks: the one named, if they have several. */
async function requireListOf(
  db: Database,
  galleryId: string,
  visitorId: string,
  { listId, linkId }: { listId: string; linkId: string | null },
): Promise<LinkedList> {
  const [list] = await db
    .select()
    .from(galleryLists)
    .where(and(eq(galleryLists.galleryId, galleryId), eq(galleryLists.id, listId)));
  if (!list) throw notFound('list');
  const [shared] = await db
    .select({ linkId: sql<string>`${actions.sharedOn}` })
    .from(actions)
    .where(
      and(
        eq(actions.listId, listId),
        eq(actions.visitorId, visitorId),
        isNotNull(actions.sharedOn),
      ),
    )
    .orderBy(sql`${actions.sharedOn} is distinct from ${linkId}`, desc(actions.sequence))
    .limit(1);
  return shared ? { ...list, ...shared } : { ...list, isTogether: false, linkId: '' };
}

async function firstPickers(
  db: Database,
  workspaceId: string,
  picks: SQL | undefined,
): Promise<Choice['picked']> {
  return db
    .selectDistinctOn([galleryItems.position, galleryItems.id], {
      photoId: galleryItems.id,
      visitorId: sql<string>`${actions.visitorId}`,
    })
    .from(actions)
    .innerJoin(galleryItems, isItsPhoto)
    .innerJoin(files, isItsFile)
    .where(and(picks, isLive(files, workspaceId)))
    .orderBy(galleryItems.position, galleryItems.id, actions.sequence);
}

/** With neither a sending nor a list named, the client's sending that stands, if there is one. */
export async function findChoice(
  db: Database,
  gallery: GalleryPlace,
  visitorId: string,
  query: EndpointInput<typeof readChoice>['query'],
): Promise<Choice> {
  const which = query.selectionId
    ? eq(actions.id, query.selectionId)
    : eq(actions.isSuperseded, false);
  const asked = query.listId
    ? undefined
    : await findSending(db, and(eq(actions.visitorId, visitorId), which));
  if (query.selectionId && !asked) throw notFound('selection');

  const listId = asked?.listId ?? query.listId;
  const linkId = asked?.sharedOn ?? query.linkId ?? null;
  const list = listId
    ? await requireListOf(db, gallery.id, visitorId, { listId, linkId })
    : undefined;
  const sending = asked ?? (await standingSending(db, list, visitorId));
  const selections = asked || isLocked(sending) ? await withPrevious(db, sending) : [];
  const picks = list ? isPickOn(list, visitorId) : sql`false`;
  const isSent = isAnyOf(
    actions.id,
    selections.map(({ id }) => id),
  );
  return {
    list: list ?? null,
    selections,
    isSuperseded: asked?.isSuperseded ?? false,
    isTogether: asked ? asked.sharedOn !== null : (list?.isTogether ?? false),
    picked: await firstPickers(db, gallery.workspaceId, picks),
    fileIds: await swappedFiles(db, or(picks, isSent)),
  };
}
