// A photo is showing from when its pictures are in the Library until its original has arrived.
import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import type { countPicked } from '@glassine/core/api/contracts/uploads';
import { groupBy } from '@glassine/core/lists';
import { and, arrayContains, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { sessions, users } from '../db/schema/accounts';
import { galleryItems } from '../db/schema/galleries';
import { tombstones } from '../db/schema/library';
import { shares } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { announceChangedFiles } from '../galleries/announce';
import { isLive } from '../library/tree';
import { tallyPhotos } from '../review/tallies';
import { announceToLinks } from '../sharing/grants';
import { followInLinks } from '../trash/followInLinks';
import { requireRole } from '../workspaces/access';
import { beginChange } from '../workspaces/beginChange';
import type { FileRow } from './uploader';

/** The columns that name the caller's device as the one with the original. They outlast its session. */
export async function heldBy(
  tx: Database,
  { userId, sessionId }: Caller,
): Promise<Pick<FileRow, 'uploaderId' | 'sessionId' | 'originalOn'>> {
  const [originalOn = { deviceName: '', personName: '' }] = await tx
    .select({ deviceName: sessions.deviceName, personName: users.displayName })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId));
  return { uploaderId: userId, sessionId, originalOn };
}

/** Another device has begun to send the original. */
export function takeOver(ctx: Context, caller: Caller, file: FileRow): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { changeNumber } = await beginChange(tx, file.workspaceId);
    await tx
      .update(files)
      .set({ ...(await heldBy(tx, caller)), changeNumber })
      .where(and(eq(files.id, file.id), isNotNull(files.originalOn)));
  });
}

export async function hasShowingNeighbours(
  tx: Database,
  { workspaceId, folderId }: FileRow,
): Promise<boolean> {
  const inFolder = folderId ? eq(files.folderId, folderId) : isNull(files.folderId);
  const showing = and(inFolder, isLive(files, workspaceId), isNotNull(files.originalOn));
  return (await tx.select({ id: files.id }).from(files).where(showing).limit(1)).length > 0;
}

/** Tells devices, galleries and links that the photo is gone. The caller then drops its row. */
export async function removeFromView(tx: Database, file: FileRow, now: number): Promise<void> {
  const { id, workspaceId } = file;
  const workspace = await beginChange(tx, workspaceId);
  const { changeNumber } = workspace;
  await tx.update(files).set({ changeNumber }).where(eq(files.id, id));
  await announceChangedFiles(tx, workspace);
  await announceToLinks(tx, workspace);
  await followInLinks(tx, workspace);
  await tx.insert(tombstones).values({ workspaceId, changeNumber, id, createdAt: now });
}

/** Whether a gallery holds it, or a link was made for it. A folder's link shows its successor. */
export async function isShownToClients(tx: Database, file: FileRow): Promise<boolean> {
  const isTarget = and(
    eq(shares.workspaceId, file.workspaceId),
    arrayContains(shares.targetIds, [file.id]),
  );
  const inGalleries = await tx.$count(galleryItems, eq(galleryItems.fileId, file.id));
  return inGalleries > 0 || (await tx.$count(shares, isTarget)) > 0;
}

/** A heart counts, and so do an approval and a place in a list as that stands now, sent or not. */
export async function countPickedPhotos(
  { db }: Context,
  caller: Caller,
  workspaceId: string,
  fileIds: string[],
): Promise<EndpointOutput<typeof countPicked>> {
  await requireRole(db, caller, workspaceId, 'editor');
  const showing = and(
    isAnyOf(files.id, fileIds),
    isLive(files, workspaceId),
    isNotNull(files.originalOn),
  );
  const photos = await db
    .select({ galleryId: galleryItems.galleryId, id: galleryItems.id, fileId: files.id })
    .from(files)
    .innerJoin(galleryItems, eq(galleryItems.fileId, files.id))
    .where(showing);
  const picked = new Set<string | undefined>();
  for (const [galleryId, some] of groupBy(photos, (photo) => photo.galleryId)) {
    const fileIdOf = new Map(some.map(({ id, fileId }) => [id, fileId]));
    for (const { id, picks, verdict } of await tallyPhotos(db, galleryId, [...fileIdOf.keys()])) {
      if (picks > 0 || verdict === 'approval') picked.add(fileIdOf.get(id));
    }
  }
  return { awaited: await db.$count(files, showing), picked: picked.size };
}
