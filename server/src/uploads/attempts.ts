import { randomUUID } from 'node:crypto';
import { ApiError } from '@glassine/core/api/errors';
import { CUT_OF } from '@glassine/core/crypto/renditions';
import { crc32 } from '@node-rs/crc32';
import { and, eq, inArray, lt, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { StoreFullError } from '../adapters/objects/objectStore';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { preparedQuery } from '../db/prepared';
import { fileObjects } from '../db/schema/uploads';
import { announceChangedFiles } from '../galleries/announce';
import { announceToLinks } from '../sharing/grants';
import { beginChange } from '../workspaces/beginChange';
import { lockWorkspace } from '../workspaces/workspaceLock';
import { discardObjects } from './dropFiles';
import { pictureChanged, readPictures, requireFewVariants } from './pictures';
import { chargeWith, setCharge } from './quota';
import type { RawBody } from './rawBody';
import { isReadyOrShowing, lockUpload, updateFile, type FileRow, type Uploader } from './uploader';
import { laterPartsOf } from './uploadState';

export type Slot = Pick<
  typeof fileObjects.$inferSelect,
  'rendition' | 'revision' | 'part' | 'sizeBytes'
>;

/** The objects that one request is about to write, in the order of its body. */
export interface Attempt {
  fileId: string;
  workspaceId: string;
  /** A checksum grows as the object's bytes arrive. */
  objects: (Slot & { key: string; checksum: number })[];
}

type Kept = Pick<Slot, 'rendition'>;

const isPicture = ({ rendition }: Kept): boolean => rendition !== 'original';

const among = ({ objects }: Attempt): ReturnType<typeof inArray> =>
  inArray(
    fileObjects.key,
    objects.map(({ key }) => key),
  );

const insertObjects = (
  tx: Database,
  fileId: string,
  objects: object[],
  now: number,
): Promise<unknown> =>
  tx.execute(sql`
    insert into ${fileObjects} (key, rendition, revision, part, size_bytes, file_id, created_at, checked_at)
    select *, ${fileId}, ${new Date(now)}, ${new Date(now)}
    from json_to_recordset(${JSON.stringify(objects)})
      as slot (key text, rendition text, revision int, part int, "sizeBytes" int)`);

export async function openAttempt(
  tx: Database,
  file: FileRow,
  slots: Slot[],
  now: number,
): Promise<Attempt> {
  const keyed = slots.map((slot) => ({ ...slot, key: `${file.objectKey}.${randomUUID()}` }));
  await insertObjects(tx, file.id, keyed, now);
  const objects = keyed.map((object) => ({ ...object, checksum: 0 }));
  return { fileId: file.id, workspaceId: file.workspaceId, objects };
}

/** Spares what is committed: a commit can succeed even though its answer was lost. */
function discardUncommitted(tx: Database, attempt: Attempt): Promise<void> {
  return discardObjects(tx, and(among(attempt), eq(fileObjects.committed, false)));
}

/** The first object to fill a slot stays, so a late duplicate changes nothing. */
const fillEmptySlots = preparedQuery((tx) => {
  const held = alias(fileObjects, 'held');
  const inSameSlot = and(
    eq(held.fileId, fileObjects.fileId),
    eq(held.rendition, fileObjects.rendition),
    eq(held.part, fileObjects.part),
    eq(held.committed, true),
  );
  const notSwept = eq(fileObjects.fileId, sql.placeholder('fileId'));
  const checksum = sql`(${sql.placeholder('checksums')}::jsonb -> ${fileObjects.key})::bigint`;
  return tx
    .update(fileObjects)
    .set({ committed: true, checksum })
    .where(
      and(
        sql`${fileObjects.key} = any(${sql.placeholder('keys')})`,
        notSwept,
        notExists(tx.select({ key: held.key }).from(held).where(inSameSlot)),
      ),
    )
    .returning({ rendition: fileObjects.rendition });
});

/** A later revision takes the place of a lower one and of its cut, and is refused by any other. */
async function fillSlots(tx: Database, attempt: Attempt): Promise<Kept[]> {
  const replacements = attempt.objects.filter(({ revision }) => revision > 1);
  for (const { rendition, revision } of replacements) {
    const cut = CUT_OF.get(rendition);
    const isOutdated = and(
      eq(fileObjects.fileId, attempt.fileId),
      eq(fileObjects.committed, true),
      or(
        and(eq(fileObjects.rendition, rendition), lt(fileObjects.revision, revision)),
        cut ? eq(fileObjects.rendition, cut) : undefined,
      ),
    );
    await discardObjects(tx, isOutdated);
  }
  const checksums = Object.fromEntries(attempt.objects.map(({ key, checksum }) => [key, checksum]));
  const kept = await fillEmptySlots(tx, { ...attempt, checksums, keys: Object.keys(checksums) });
  if (kept.length < attempt.objects.length) {
    if (replacements.length > 0) throw pictureChanged();
    await discardUncommitted(tx, attempt);
  }
  return kept;
}

/** Call it when a part has just been kept. If only one was missing, this was it. */
async function countParts(tx: Database, file: FileRow): Promise<FileRow> {
  let { uploadedParts } = file;
  const wasLast = uploadedParts + 1 === file.totalParts;
  for (const part of wasLast ? [file.totalParts] : await laterPartsOf(tx, file)) {
    if (part === uploadedParts + 1) uploadedParts = part;
  }
  if (uploadedParts === file.uploadedParts) return file;
  await updateFile(tx, { uploadedParts, id: file.id });
  return { ...file, uploadedParts };
}

async function announcePictures(tx: Database, file: FileRow): Promise<void> {
  const workspace = await beginChange(tx, file.workspaceId);
  await updateFile(tx, { changeNumber: workspace.changeNumber, id: file.id });
  await announceChangedFiles(tx, workspace);
  await announceToLinks(tx, workspace);
}

async function commit(tx: Database, uploader: Uploader, attempt: Attempt): Promise<FileRow> {
  // A finished file's pictures change in the feed at the same moment, and the feed's lock comes first.
  const mayBeLate = uploader.addsPicturesLater && attempt.objects.every(isPicture);
  if (mayBeLate) await lockWorkspace(tx, attempt.workspaceId);
  const file = await lockUpload(tx, uploader, attempt.fileId);
  if (file.status === 'ready' && !mayBeLate) {
    await discardUncommitted(tx, attempt);
    return file;
  }

  const kept = await fillSlots(tx, attempt);
  if (kept.some(isPicture) || uploader.requireRoom) {
    const pictures = await readPictures(tx, file.id);
    requireFewVariants(pictures);
    await (uploader.requireRoom ?? setCharge)(tx, file, chargeWith(file, pictures));
    if (mayBeLate && isReadyOrShowing(file)) await announcePictures(tx, file);
  }
  return kept.every(isPicture) ? file : countParts(tx, file);
}

/** Streams the body to the store, holding no connection or lock meanwhile, and then commits. */
export async function finishAttempt(
  ctx: Context,
  uploader: Uploader,
  attempt: Attempt,
  body: RawBody,
): Promise<FileRow> {
  try {
    for (const object of attempt.objects) {
      const bytes = body.take(object.sizeBytes, (chunk) => {
        object.checksum = crc32(chunk, object.checksum);
      });
      await ctx.objects.put(object.key, bytes, object.sizeBytes);
    }
    return await ctx.db.transaction((tx) => commit(tx, uploader, attempt));
  } catch (error) {
    await ctx.db.transaction((tx) => discardUncommitted(tx, attempt));
    if (!(error instanceof StoreFullError)) throw error;
    throw new ApiError(507, 'server_full', 'The server is out of space. Try again later.');
  }
}
