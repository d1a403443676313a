// A photo is showing from when its pictures are in the Library until its original has arrived.
import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import type { countPicked } from '@glassine/core/api/contracts/uploads';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, onlyRow, type Database } from '../db/database';
import { sessions, users } from '../db/schema/accounts';
import { clientActions } from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { tombstones } from '../db/schema/library';
import { files } from '../db/schema/uploads';
import { announceChangedFiles } from '../galleries/announce';
import { isLive } from '../library/tree';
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

type Counts = EndpointOutput<typeof countPicked>;

/** A heart counts, and so does a place in a list, sent or not. */
export async function countPickedPhotos(
  { db }: Context,
  caller: Caller,
  workspaceId: string,
  fileIds: string[],
): Promise<Counts> {
  await requireRole(db, caller, workspaceId, 'editor');
  const { rows } = await db.execute<Counts>(sql`
    with showing as (
      select ${files.id} as file_id, item.gallery_id, item.id
      from ${files} left join ${galleryItems} item on item.file_id = ${files.id}
      where ${and(isAnyOf(files.id, fileIds), isLive(files, workspaceId), isNotNull(files.originalOn))}
    )
    select (select count(distinct file_id)::int from showing) as awaited, count(distinct file_id)::int as picked
    from showing where (gallery_id, id) in (
      select gallery_id, unnest(coalesce(photo_ids, array[photo_id])) from ${clientActions}
      where type in ('heart', 'pick', 'selection') and gallery_id in (select gallery_id from showing))`);
  return onlyRow(rows);
}
