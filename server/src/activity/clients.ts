import {
  MOST_NAMED_HEARTS,
  type GalleryClient,
  type readPhotoThreads,
} from '@glassine/core/api/contracts/activity';
import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { notFound } from '@glassine/core/api/errors';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { activityEntries, clientActions as actions } from '../db/schema/activity';
import { visitors } from '../db/schema/visitors';
import { findEntries } from './feed';
import { readComments } from './picks';
import { nameOf } from './saveAction';

export interface GalleryPlace {
  id: string;
  workspaceId: string;
}

export async function requireClient(
  db: Database,
  gallery: GalleryPlace,
  visitorId: string,
): Promise<typeof visitors.$inferSelect> {
  const [visitor] = await db
    .select()
    .from(visitors)
    .where(
      and(
        eq(visitors.id, visitorId),
        eq(visitors.workspaceId, gallery.workspaceId),
        eq(visitors.targetId, gallery.id),
      ),
    );
  if (!visitor) throw notFound('client');
  return visitor;
}

type Counted = Omit<GalleryClient, 'label' | 'selection'> & {
  label: string | null;
  selectionId: string | null;
};

/** In the order that they first came, so that two of one name keep their numbers. Guests are none. */
export async function findClients(
  db: Database,
  userId: string,
  galleryId: string,
  query: { after?: string; ids?: string },
): Promise<{ clients: GalleryClient[]; next: string | null }> {
  const isAsked = query.ids ? isAnyOf(visitors.id, query.ids.split(',')) : undefined;
  const asClients = db
    .select({ id: actions.visitorId })
    .from(actions)
    .where(and(eq(actions.galleryId, galleryId), not(actions.isGuest)));
  const order = {
    by: { column: visitors.createdAt, of: (row: { createdAt: number }) => row.createdAt },
    id: visitors.id,
    oldestFirst: true,
  };
  const { rows, next } = await readPage<Counted>(order, { ...query, size: LONG_PAGE }, (slice) =>
    db
      .select({
        id: visitors.id,
        label: visitors.label,
        email: visitors.email,
        createdAt: visitors.createdAt,
        hearts: sql`count(*) filter (where ${actions.type} = 'heart')`.mapWith(Number),
        selectionId: sql<string | null>`(array_agg(${actions.id} order by ${actions.sequence} desc)
        filter (where ${actions.type} = 'selection' and not ${actions.isSuperseded}))[1]`,
      })
      .from(actions)
      .innerJoin(visitors, eq(visitors.id, actions.visitorId))
      .where(and(inArray(visitors.id, asClients), isAsked, slice.where))
      .groupBy(visitors.id)
      .orderBy(...slice.orderBy)
      .limit(slice.limit),
  );

  const ids = rows.flatMap(({ selectionId }) => selectionId ?? []);
  const entries = await findEntries(db, userId, isAnyOf(activityEntries.id, ids), ids.length);
  const selections = new Map(entries.map((entry) => [entry.visitorId, entry]));
  const clients = rows.map((client) => ({
    ...client,
    label: nameOf(client),
    selection: selections.get(client.id) ?? null,
  }));
  return { clients, next };
}

export async function readThreads(
  db: Database,
  galleryId: string,
  photoId: string,
  after: string | undefined,
): Promise<EndpointOutput<typeof readPhotoThreads>> {
  const onPhoto = and(eq(actions.galleryId, galleryId), eq(actions.photoId, photoId));
  const [comments, first] = await Promise.all([
    readComments(db, onPhoto, after),
    db
      .select({
        visitorId: actions.visitorId,
        isGuest: actions.isGuest,
        of: sql`count(*) over ()`.mapWith(Number),
      })
      .from(actions)
      .where(and(onPhoto, eq(actions.type, 'heart')))
      .orderBy(actions.isGuest, actions.sequence)
      .limit(MOST_NAMED_HEARTS),
  ]);
  return {
    ...comments,
    heartedBy: first.filter((heart) => !heart.isGuest).flatMap((heart) => heart.visitorId ?? []),
    hearts: first[0]?.of ?? 0,
  };
}
