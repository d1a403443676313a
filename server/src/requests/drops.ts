import { ApiError, isApiError, notFound } from '@glassine/core/api/errors';
import { wholeDropHeader, type DroppedFile } from '@glassine/core/api/contracts/requestsDrops';
import type { UploadState } from '@glassine/core/api/contracts/uploadsFields';
import { HOUR } from '@glassine/core/clock';
import { requestClosed, statusAt } from '@glassine/core/requests/rules';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { recordActivity } from '../activity/recordActivity';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { preparedForRow } from '../db/prepared';
import { droppedFiles, fileRequests } from '../db/schema/requests';
import { transactAndPublish } from '../events/publish';
import { spendThroughLink, type Spender } from '../limits/linkLimit';
import { announce } from '../sync/changeLog';
import { markReady, startUpload } from '../uploads/lifecycle';
import { readPictures } from '../uploads/pictures';
import { chargeWith, reserveStorage } from '../uploads/quota';
import { receiveWholeFile } from '../uploads/receive';
import { lockUpload, type FileRow, type Uploader } from '../uploads/uploader';
import { stateOf } from '../uploads/uploadState';
import { requireVisitor } from '../visitors/requireVisitor';
import { lockRequest, readStanding, type Standing, type StoredRequest } from './requestRows';
import { requireRoomToKeep, requireRoomToSend } from './room';

const NEW_DROPS = { name: 'newDrop', most: 10_000, perMs: HOUR };

/** A client on a request's link. They reach their own uploads and no others. */
interface Sender extends Uploader, Spender {
  linkId: string;
  label: string | null;
  requestId: string;
  workspaceId: string;
}

function requireOpen<Request extends Standing>(
  ctx: Context,
  sender: Sender,
  request?: Request,
): Request {
  if (request?.workspaceId !== sender.workspaceId) throw notFound('request');
  if (statusAt(request, ctx.clock.now()) === 'expired') throw requestClosed();
  return request;
}

export async function openRequestOf(ctx: Context, sender: Sender): Promise<StoredRequest> {
  const isTheirs = eq(fileRequests.id, sender.requestId);
  const [request] = await ctx.db.select().from(fileRequests).where(isTheirs);
  return requireOpen(ctx, sender, request);
}

export async function requireSender(ctx: Context, request: FastifyRequest): Promise<Sender> {
  const { visitor, linkId, targetId, workspaceId } = await requireVisitor(ctx, request, 'request');
  const sender: Sender = {
    id: visitor.id,
    visitorId: visitor.id,
    linkId,
    ip: request.ip,
    label: visitor.label ?? visitor.email,
    requestId: targetId,
    workspaceId,
    lapsesAfterMs: HOUR,
    addsPicturesLater: false,
    requireRoom: (tx, file, charge) =>
      requireRoomToSend(tx, { requestId: targetId, file, charge }, ctx.clock.now()),
    async admit(db, file) {
      if (file.uploaderId !== visitor.id) throw notFound('file');
      // A file that arrived in time stays arrived, though its receipt was lost.
      if (file.status !== 'ready') requireOpen(ctx, sender, await readStanding(db, targetId));
    },
  };
  return sender;
}

/** For what sends bytes, which a closed request refuses whether or not their file is still there. */
export async function requireActiveSender(ctx: Context, request: FastifyRequest): Promise<Sender> {
  const sender = await requireSender(ctx, request);
  requireOpen(ctx, sender, await readStanding(ctx.db, sender.requestId));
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

type Dropped = typeof droppedFiles.$inferInsert;

const insertDrop = preparedForRow((tx, drop: Dropped) => tx.insert(droppedFiles).values(drop));

type Arrival = Dropped & Pick<Standing, 'receivedCount' | 'receivedBytes'>;

/** One statement, since the request's other senders wait meanwhile. */
const saveArrival = preparedForRow(
  (tx, { fileId, requestId, sender, receivedAt, ...totals }: Arrival) => {
    const marking = tx
      .update(droppedFiles)
      .set({ sender, receivedAt })
      .where(eq(droppedFiles.fileId, fileId));
    return tx
      .with(tx.$with('marked').as(marking))
      .update(fileRequests)
      .set({ status: 'receiving', ...totals })
      .where(eq(fileRequests.id, requestId));
  },
);

async function start(
  ctx: Context,
  tx: Database,
  sender: Sender,
  drop: DroppedFile,
): Promise<FileRow> {
  const { requestId, workspaceId } = sender;
  const request = await lockRequest(tx, requestId, 'key share');
  const wrap = { fileKeyWrapped: drop.sealedKey, keyVersion: 0 };
  const upload = { ...drop, ...wrap, workspaceId, purpose: 'drop' } as const;
  const { file, isNew } = await startUpload(tx, sender, upload, ctx.clock.now());
  if (!isNew) {
    // One that is waiting for room learns it here, and not after sending another part.
    if (file.status !== 'ready') await sender.requireRoom?.(tx, file, chargeWith(file, {}));
    return file;
  }
  requireOpen(ctx, sender, request);
  await insertDrop(tx, { fileId: file.id, requestId });
  return file;
}

/** A client cannot mend a full account, so the owner hears of it. */
export async function tellingOwnerIfFull<T>(
  ctx: Context,
  sender: Sender,
  step: () => Promise<T>,
): Promise<T> {
  try {
    return await step();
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

export async function beginDrop(
  ctx: Context,
  sender: Sender,
  drop: DroppedFile,
): Promise<UploadState> {
  await spendThroughLink(ctx, NEW_DROPS, sender);
  return tellingOwnerIfFull(ctx, sender, () =>
    ctx.db.transaction(async (tx) => stateOf(tx, await start(ctx, tx, sender, drop))),
  );
}

type Finished = Pick<DroppedFile, 'id' | 'nameEnc'>;

async function receive(
  ctx: Context,
  tx: Database,
  sender: Sender,
  { id, nameEnc }: Finished,
): Promise<FileRow> {
  const { requestId, workspaceId } = sender;
  const { receivedCount, receivedBytes } = await lockRequest(tx, requestId);
  const file = await lockUpload(tx, sender, id);
  if (file.status === 'ready') return file;
  const charge = chargeWith(file, await readPictures(tx, id));
  await requireRoomToKeep(tx, { requestId, file, charge });
  const ready = await markReady(tx, file, { nameEnc, chargedBytes: charge });
  await saveArrival(tx, {
    fileId: id,
    requestId,
    sender: sender.label,
    receivedAt: ctx.clock.now(),
    receivedCount: receivedCount + 1,
    receivedBytes: receivedBytes + charge,
  });
  await tell(ctx, tx, sender, 'filesReceived');
  await announce(tx, 'requests', { workspaceId, id: requestId });
  // Last, since the owner's own uploads wait for this lock.
  await reserveStorage(tx, workspaceId, charge - file.chargedBytes);
  return ready;
}

export async function finishDrop(
  ctx: Context,
  sender: Sender,
  drop: Finished,
): Promise<UploadState> {
  const file = await tellingOwnerIfFull(ctx, sender, () =>
    transactAndPublish(ctx.db, (tx) => receive(ctx, tx, sender, drop)),
  );
  return stateOf(ctx.db, file);
}

export async function takeWholeDrop(
  ctx: Context,
  sender: Sender,
  request: FastifyRequest,
  id: string,
): Promise<UploadState> {
  await spendThroughLink(ctx, NEW_DROPS, sender);
  const { requestId } = sender;
  const inOneCall: Sender = {
    ...sender,
    requireRoom: (tx, file, charge) => requireRoomToKeep(tx, { requestId, file, charge }),
  };
  const header = await tellingOwnerIfFull(ctx, sender, () =>
    receiveWholeFile(ctx, inOneCall, request, {
      id,
      schema: wholeDropHeader,
      start: (tx, drop) => start(ctx, tx, inOneCall, drop),
    }),
  );
  return finishDrop(ctx, sender, header);
}
