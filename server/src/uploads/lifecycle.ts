import { ApiError } from '@glassine/core/api/errors';
import type { AbortOutcome, UploadState } from '@glassine/core/api/contracts/uploadsFields';
import { HOUR } from '@glassine/core/clock';
import { partCount } from '@glassine/core/crypto/contentSizes';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { preparedForRow } from '../db/prepared';
import { files, stoppedUploads } from '../db/schema/uploads';
import { takeTurn } from '../db/takeTurn';
import { spend, type RateLimit } from '../limits/rateLimit';
import { lockWorkspace } from '../workspaces/workspaceLock';
import { dropFiles } from './dropFiles';
import { firstCharge, reserveStorage } from './quota';
import { isShownToClients, removeFromView } from './showingPhotos';
import { lockFile, lockUpload, updateFile, type FileRow, type Uploader } from './uploader';
import { stateOf } from './uploadState';

const ABORTS: RateLimit = { name: 'abortUpload', most: 50_000, perMs: HOUR };

type NewUpload = Pick<
  FileRow,
  | 'id'
  | 'workspaceId'
  | 'purpose'
  | 'nameEnc'
  | 'mimeType'
  | 'sizeBytes'
  | 'fileKeyWrapped'
  | 'keyVersion'
> & { isShowing?: boolean };

/** Orders a start and a stop of one file, which may have no row to lock yet. */
async function lockId(tx: Database, fileId: string): Promise<void> {
  await takeTurn(tx, fileId);
}

const findStop = preparedForRow((tx, { id }: { id: string }) =>
  tx.select().from(stoppedUploads).where(eq(stoppedUploads.fileId, id)),
);

const insertFile = preparedForRow((tx, file: typeof files.$inferInsert) =>
  tx.insert(files).values(file).onConflictDoNothing().returning(),
);

/** Makes the file's row and reserves its storage, or finds the row of an earlier, identical start. */
export async function startUpload(
  tx: Database,
  uploader: Uploader,
  upload: NewUpload,
  now: number,
): Promise<{ file: FileRow; isNew: boolean }> {
  await lockId(tx, upload.id);
  const wasDeleted = upload.isShowing && !(await lockFile(tx, upload.id));
  if (wasDeleted || (await findStop(tx, { id: upload.id })).length > 0) {
    throw new ApiError(410, 'upload_stopped', 'This upload was stopped.');
  }
  const charge = await firstCharge(tx, upload);
  const [created] = await insertFile(tx, {
    ...upload,
    chargedBytes: uploader.requireRoom ? 0 : charge,
    folderId: null,
    uploaderId: uploader.id,
    sessionId: uploader.sessionId,
    objectKey: upload.id,
    status: 'uploading',
    totalParts: partCount(upload.sizeBytes),
    changeNumber: 0,
    createdAt: now,
    lapsesAt: now + uploader.lapsesAfterMs,
  });
  if (created) {
    await uploader.requireRoom?.(tx, created, charge);
    await reserveStorage(tx, created.workspaceId, created.chargedBytes);
    return { file: created, isNew: true };
  }

  const file = await lockUpload(tx, uploader, upload.id);
  if (file.workspaceId !== upload.workspaceId || file.sizeBytes !== upload.sizeBytes) {
    throw new ApiError(409, 'id_taken', 'Another file already has this id.');
  }
  return { file: await keepAlive(tx, uploader, file, now), isNew: false };
}

/** Marks an unfinished upload as under way, which puts off its sweep. */
export async function keepAlive(
  tx: Database,
  uploader: Uploader,
  file: FileRow,
  now: number,
): Promise<FileRow> {
  if (file.status === 'ready') return file;
  const { lapsesAfterMs, sessionId = null } = uploader;
  // A photo that is showing waits for its original however long that takes.
  const lease = file.originalOn ? {} : { lapsesAt: now + lapsesAfterMs, sessionId };
  const alive = { status: 'uploading', ...lease } as const;
  await updateFile(tx, { ...alive, id: file.id });
  return { ...file, ...alive };
}

/** The caller holds the file's lock. */
export async function markReady(
  tx: Database,
  file: FileRow,
  final: Partial<FileRow>,
): Promise<FileRow> {
  if (file.uploadedParts < file.totalParts) {
    throw new ApiError(409, 'incomplete', `Part ${file.uploadedParts + 1} hasn’t arrived yet.`);
  }
  const ready = { ...final, status: 'ready', lapsesAt: null, originalOn: null } as const;
  await updateFile(tx, { ...ready, id: file.id });
  return { ...file, ...ready };
}

export function stallUpload(
  ctx: Context,
  uploader: Uploader,
  fileId: string,
  status: 'stalled' | 'failed',
): Promise<UploadState> {
  return ctx.db.transaction(async (tx) => {
    const file = await lockUpload(tx, uploader, fileId);
    if (file.status === 'ready') return stateOf(tx, file);
    await updateFile(tx, { status, id: fileId });
    return stateOf(tx, { ...file, status });
  });
}

/** A photo may come to show at any moment. Removing it then takes the feed's lock, which comes first. */
async function lockToRemove(tx: Database, id: string): Promise<FileRow | undefined> {
  await lockId(tx, id);
  const [file] = await tx.select().from(files).where(eq(files.id, id));
  if (file?.purpose === 'library') await lockWorkspace(tx, file.workspaceId);
  return lockFile(tx, id);
}

/** Whoever started an upload may give its storage back after their access has ended, unless it shows. */
export async function abortUpload(
  ctx: Context,
  uploader: Uploader,
  id: string,
  { unlessShown = false } = {},
): Promise<AbortOutcome> {
  await spend(ctx, ABORTS, uploader.id);
  return ctx.db.transaction(async (tx) => {
    const file = await lockToRemove(tx, id);
    if (file && (file.uploaderId !== uploader.id || file.originalOn))
      await uploader.admit(tx, file);
    if (file?.status === 'ready') return { id, outcome: 'kept' };
    if (file && unlessShown && (await isShownToClients(tx, file))) return { id, outcome: 'kept' };
    const stop = { fileId: id, stoppedAt: ctx.clock.now() };
    await tx.insert(stoppedUploads).values(stop).onConflictDoNothing();
    if (file?.originalOn) await removeFromView(tx, file, stop.stoppedAt);
    if (file) await dropFiles(tx, [id]);
    return { id, outcome: 'removed' };
  });
}
