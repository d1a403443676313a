import type { Picks } from '@glassine/core/api/contracts/clientActions';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { clientActions as actions, pickRevisions } from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { files } from '../db/schema/uploads';
import { publish } from '../events/publish';

export const actionsBy = (
  visitorId: string,
  type: typeof actions.$inferSelect.type,
): SQL | undefined => and(eq(actions.visitorId, visitorId), eq(actions.type, type));

/** Joins a gallery's items to the files that a client can see. */
export const isOnShow: SQL | undefined = and(
  eq(files.id, galleryItems.fileId),
  eq(files.status, 'ready'),
  isNull(files.deletedAt),
);

export const commentColumns = {
  id: actions.id,
  fileId: sql<string>`${actions.fileId}`,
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

export async function currentRevision(db: Database, visitorId: string): Promise<number> {
  const [row] = await db.select().from(pickRevisions).where(eq(pickRevisions.visitorId, visitorId));
  return row?.revision ?? 0;
}

/** A heart on a deleted photo is kept but left out, and returns when the photo is restored. */
async function heartsOnShow(db: Database, visitorId: string): Promise<string[]> {
  const rows = await db
    .select({ id: files.id })
    .from(actions)
    .innerJoin(
      galleryItems,
      and(eq(galleryItems.galleryId, actions.galleryId), eq(galleryItems.fileId, actions.fileId)),
    )
    .innerJoin(files, isOnShow)
    .where(actionsBy(visitorId, 'heart'))
    .orderBy(galleryItems.position);
  return rows.map(({ id }) => id);
}

export async function latestSelections(
  db: Database,
  visitorId: string,
): Promise<Picks['selections']> {
  const rows = await db
    .select()
    .from(actions)
    .where(actionsBy(visitorId, 'selection'))
    .orderBy(desc(actions.sequence))
    .limit(2);
  return rows.map((row) => ({ ...row, fileIds: row.fileIds ?? [] }));
}

export async function readPicks(db: Database, visitorId: string): Promise<Picks> {
  // Read first, so that a change made meanwhile shows as a newer revision and is fetched.
  const revision = await currentRevision(db, visitorId);
  if (revision === 0) return { revision, hearts: [], comments: [], selections: [] };
  const [hearts, comments, selections] = await Promise.all([
    heartsOnShow(db, visitorId),
    db
      .select(commentColumns)
      .from(actions)
      .where(actionsBy(visitorId, 'comment'))
      .orderBy(actions.sequence),
    latestSelections(db, visitorId),
  ]);
  return { revision, hearts, comments, selections };
}
