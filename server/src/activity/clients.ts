import type { GalleryClient, ThreadComment } from '@glassine/core/api/contracts/activity';
import { notFound } from '@glassine/core/api/errors';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { activityEntries, clientActions as actions } from '../db/schema/activity';
import { visitors } from '../db/schema/visitors';
import { findEntries } from './feed';
import { commentColumns } from './picks';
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

/** In the order that they first came, so that two of one name keep their numbers. */
export async function findClients(
  db: Database,
  userId: string,
  galleryId: string,
): Promise<GalleryClient[]> {
  const clients = await db
    .select({
      id: visitors.id,
      label: visitors.label,
      email: visitors.email,
      hearts: sql`count(*) filter (where ${actions.type} = 'heart')`.mapWith(Number),
      selectionId: sql<string | null>`(array_agg(${actions.id} order by ${actions.sequence} desc)
        filter (where ${actions.type} = 'selection'))[1]`,
    })
    .from(actions)
    .innerJoin(visitors, eq(visitors.id, actions.visitorId))
    .where(eq(actions.galleryId, galleryId))
    .groupBy(visitors.id)
    .orderBy(visitors.createdAt, visitors.id);

  const ids = clients.flatMap(({ selectionId }) => selectionId ?? []);
  const entries = await findEntries(db, userId, isAnyOf(activityEntries.id, ids), ids.length);
  const selections = new Map(entries.map((entry) => [entry.visitorId, entry]));
  return clients.map((client) => ({
    ...client,
    label: nameOf(client),
    selection: selections.get(client.id) ?? null,
  }));
}

export async function readThreads(
  db: Database,
  galleryId: string,
  photoId: string,
): Promise<{ comments: ThreadComment[]; heartedBy: string[] }> {
  const onPhoto = and(eq(actions.galleryId, galleryId), eq(actions.photoId, photoId));
  const { visitorId, resolvedAt } = actions;
  const [comments, hearts] = await Promise.all([
    db
      .select({ ...commentColumns, visitorId, resolvedAt })
      .from(actions)
      .where(and(onPhoto, eq(actions.type, 'comment')))
      .orderBy(actions.sequence),
    db
      .select({ visitorId })
      .from(actions)
      .where(and(onPhoto, eq(actions.type, 'heart'))),
  ]);
  return { comments, heartedBy: hearts.map((heart) => heart.visitorId) };
}
