import { ApiError, isApiError, notFound } from '@glassine/core/api/errors';
import { wholeDropHeader, type DroppedFile } from '@glassine/core/api/contracts/requestsDrops';
import type { UploadState } from '@glassine/core/api/contracts/uploadsFields';
import { HOUR } from '@glassine/core/clock';
import { requestClosed, statusAt } from '@glassine/core/requests/rules';
import { MAX_REQUEST_BYTES, MAX_REQUEST_FILES } from '@glassine/core/rules/fileRequests';
import { count, eq, sum } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { recordActivity } from '../activity/recordActivity';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { droppedFiles, fileRequests } from '../db/schema/requests';
import { files } from '../db/schema/uploads';
import { spend, type RateLimit } from '../limits/rateLimit';
import { announce } from '../sync/changeLog';
import { markReady, startUpload } from '../uploads/lifecycle';
import { receiveWholeFile } from '../uploads/receive';
import { lockUpload, type FileRow, type Uploader } from '../uploads/uploader';
import { stateOf } from '../uploads/uploadState';
import { requireVisitor } from '../visitors/requireVisitor';
import { lockRequest, type StoredRequest } from './requestRows';

const NEW_DROPS: RateLimit = { name: 'newDrop', most: 20_000, perMs: HOUR };

/** A client on a request's link. They reach their own uploads and no others. */
interface Sender extends Uploader {
  label: string | null;
  requestId: string;
  workspaceId: string;
}

export async function openRequestOf(
  ctx: Context,
  db: Database,
  sender: Sender,
): Promise<StoredRequest> {
  const [request] = await db
    .select()
    .from(fileRequests)
    .where(eq(fileRequests.id, sender.requestId));
  if (request?.workspaceId !== sender.workspaceId) throw notFound('request');
  if (statusAt(request, ctx.clock.now()) === 'expired') throw requestClosed();
  return request;
}

export async function requireSender(ctx: Context, request: FastifyRequest): Promise<Sender> {
  const { visitor, targetId, workspaceId } = await requireVisitor(ctx, request, 'request');
  const sender: Sender = {
    id: visitor.id,
    label: visitor.label ?? visitor.email,
    requestId: targetId,
    workspaceId,
    lapsesAfterMs: HOUR,
    addsPicturesLater: false,
    async admit(db, file) {
      if (file.uploaderId !== visitor.id) throw notFound('file');
      // A file that arrived in time stays arrived, though its receipt was lost.
      if (file.status !== 'ready') await openRequestOf(ctx, db, sender);
    },
  };
  return sender;
}

/** For what sends bytes, which a closed request refuses whether or not their file is still there. */
export async function requireActiveSender(ctx: Context, request: FastifyRequest): Promise<Sender> {
  const sender = await requireSender(ctx, request);
  await openRequestOf(ctx, ctx.db, sender);
  return sender;
}

function tell(
  ctx: Context,
  tx: Database,
  { id, label, requestId, workspaceId }: Sender,
  kind: 'filesReceived' | 'dropRefused',
): Promise<unknown> {
  const who = { actor: label ?? 'Someone', visitorId: id };
  return recordActivity(ctx, tx, { workspaceId, kind, subjectId: requestId, ...who });
}

async function requireRoom(tx: Database, requestId: string): Promise<void> {
  const held = await tx
    .select({ files: count(), bytes: sum(files.chargedBytes).mapWith(Number) })
    .from(droppedFiles)
    .innerJoin(files, eq(files.id, droppedFiles.fileId))
    .where(eq(droppedFiles.requestId, requestId))
    .then(onlyRow);
  if (held.files > MAX_REQUEST_FILES || held.bytes > MAX_REQUEST_BYTES) {
    throw new ApiError(413, 'request_full', 'This request can’t take any more files.');
  }
}

async function reserve(
  ctx: Context,
  tx: Database,
  sender: Sender,
  drop: DroppedFile,
): Promise<FileRow> {
  const { requestId, workspaceId } = sender;
  await lockRequest(tx, requestId);
  const wrap = { fileKeyWrapped: drop.sealedKey, keyVersion: 0 };
  const upload = { ...drop, ...wrap, workspaceId, purpose: 'drop' } as const;
  const { file, isNew } = await startUpload(tx, sender, upload, ctx.clock.now());
  if (!isNew) return file;
  await openRequestOf(ctx, tx, sender);
  await tx.insert(droppedFiles).values({ fileId: file.id, requestId });
  await requireRoom(tx, requestId);
  return file;
}

/** A client cannot mend a full account, so the owner hears of it. */
async function tellingOwnerIfFull<T>(
  ctx: Context,
  sender: Sender,
  start: () => Promise<T>,
): Promise<T> {
  await spend(ctx, NEW_DROPS, sender.requestId);
  try {
    return await start();
  } catch (error) {
    if (!isApiError(error, 'storage_full')) throw error;
    await ctx.db.transaction((tx) => tell(ctx, tx, sender, 'dropRefused'));
    throw new ApiError(
      413,
      error.code,
      'There’s no room for this file just now. We’ve let them know.',
    );
  }
}

export function beginDrop(ctx: Context, sender: Sender, drop: DroppedFile): Promise<UploadState> {
  return tellingOwnerIfFull(ctx, sender, () =>
    ctx.db.transaction(async (tx) => stateOf(tx, await reserve(ctx, tx, sender, drop))),
  );
}

export function finishDrop(
  ctx: Context,
  sender: Sender,
  { id, nameEnc }: Pick<DroppedFile, 'id' | 'nameEnc'>,
): Promise<UploadState> {
  return ctx.db.transaction(async (tx) => {
    const { receivedCount } = await lockRequest(tx, sender.requestId);
    const file = await lockUpload(tx, sender, id);
    if (file.status === 'ready') return stateOf(tx, file);
    const ready = await markReady(tx, file, { nameEnc });
    await tx
      .update(droppedFiles)
      .set({ receivedAt: ctx.clock.now(), sender: sender.label })
      .where(eq(droppedFiles.fileId, id));
    await tx
      .update(fileRequests)
      .set({ status: 'receiving', receivedCount: receivedCount + 1 })
      .where(eq(fileRequests.id, sender.requestId));
    await tell(ctx, tx, sender, 'filesReceived');
    await announce(tx, 'requests', { workspaceId: sender.workspaceId, id: sender.requestId });
    return stateOf(tx, ready);
  });
}

export async function takeWholeDrop(
  ctx: Context,
  sender: Sender,
  request: FastifyRequest,
  id: string,
): Promise<UploadState> {
  const header = await tellingOwnerIfFull(ctx, sender, () =>
    receiveWholeFile(ctx, sender, request, {
      id,
      schema: wholeDropHeader,
      start: (tx, drop) => reserve(ctx, tx, sender, drop),
    }),
  );
  return finishDrop(ctx, sender, header);
}
