import { randomUUID } from 'node:crypto';
import { ApiError } from '@glassine/core/api/errors';
import { and, eq, inArray, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { StoreFullError } from '../adapters/objects/objectStore';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { fileObjects, files } from '../db/schema/uploads';
import { discardObjects } from './dropFiles';
import type { RawBody } from './rawBody';
import { lockUpload, type FileRow, type Uploader } from './uploader';
import { laterPartsOf } from './uploadState';

type StoredObject = typeof fileObjects.$inferSelect;
export type Slot = Pick<StoredObject, 'rendition' | 'part' | 'sizeBytes'>;

/** The objects that one request is about to write, in the order of its body. */
export interface Attempt {
  fileId: string;
  objects: StoredObject[];
}

const among = ({ objects }: Attempt): ReturnType<typeof inArray> =>
  inArray(
    fileObjects.key,
    objects.map(({ key }) => key),
  );

export async function openAttempt(
  tx: Database,
  file: FileRow,
  slots: Slot[],
  now: number,
): Promise<Attempt> {
  const rows = slots.map((slot) => ({
    ...slot,
    key: `${file.objectKey}.${randomUUID()}`,
    fileId: file.id,
    createdAt: now,
  }));
  return { fileId: file.id, objects: await tx.insert(fileObjects).values(rows).returning() };
}

/** Spares what is committed: a commit can succeed even though its answer was lost. */
function discardUncommitted(tx: Database, attempt: Attempt): Promise<void> {
  return discardObjects(tx, and(among(attempt), eq(fileObjects.committed, false)));
}

/** The first object to fill a slot stays, so a late duplicate changes nothing. */
function fillEmptySlots(tx: Database, attempt: Attempt): Promise<StoredObject[]> {
  const held = alias(fileObjects, 'held');
  const inSameSlot = and(
    eq(held.fileId, fileObjects.fileId),
    eq(held.rendition, fileObjects.rendition),
    eq(held.part, fileObjects.part),
    eq(held.committed, true),
  );
  const notSwept = eq(fileObjects.fileId, attempt.fileId);
  return tx
    .update(fileObjects)
    .set({ committed: true })
    .where(and(among(attempt), notSwept, notExists(tx.select().from(held).where(inSameSlot))))
    .returning();
}

async function commit(tx: Database, uploader: Uploader, attempt: Attempt): Promise<FileRow> {
  const file = await lockUpload(tx, uploader, attempt.fileId);
  const kept = await fillEmptySlots(tx, attempt);
  if (kept.length < attempt.objects.length) await discardUncommitted(tx, attempt);

  const { uploadedParts, thumbnailBytes, previewBytes } = file;
  const held = { uploadedParts, thumbnailBytes, previewBytes };
  for (const part of await laterPartsOf(tx, file)) {
    if (part === held.uploadedParts + 1) held.uploadedParts = part;
  }
  for (const { rendition, sizeBytes } of kept) {
    if (rendition !== 'original') held[`${rendition}Bytes`] = sizeBytes;
  }
  await tx.update(files).set(held).where(eq(files.id, file.id));
  return { ...file, ...held };
}

/** Streams the body to the store, holding no connection or lock meanwhile, and then commits. */
export async function finishAttempt(
  ctx: Context,
  uploader: Uploader,
  attempt: Attempt,
  body: RawBody,
): Promise<FileRow> {
  try {
    for (const { key, sizeBytes } of attempt.objects) {
      await ctx.objects.put(key, body.take(sizeBytes), sizeBytes);
    }
    return await ctx.db.transaction((tx) => commit(tx, uploader, attempt));
  } catch (error) {
    await ctx.db.transaction((tx) => discardUncommitted(tx, attempt));
    if (!(error instanceof StoreFullError)) throw error;
    throw new ApiError(507, 'server_full', 'The server is out of space. Try again later.');
  }
}
