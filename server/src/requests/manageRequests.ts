import { ApiError } from '@glassine/core/api/errors';
import type {
  NewRequest,
  ReceivedFile,
  RequestChange,
  RequestKeys,
  RequestRow,
} from '@glassine/core/api/contracts/requests';
import type { WrappedShare } from '@glassine/core/api/contracts/sharing';
import { requestClosed, statusAt } from '@glassine/core/requests/rules';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import { forgetActivity } from '../activity/recordActivity';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { droppedFiles, fileRequests } from '../db/schema/requests';
import { shareLinks, shares } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { createFolders } from '../library/createFolders';
import { requireLiveFolder } from '../library/tree';
import { requireRoomForRecords } from '../limits/recordRoom';
import { wrappedShareColumns } from '../sharing/access';
import { deleteShares, revokeLinks } from '../sharing/endShares';
import { insertLink, lockAsEditor } from '../sharing/insertLink';
import { insertShare } from '../sharing/insertShare';
import { announce } from '../sync/changeLog';
import { requireRole } from '../workspaces/access';
import { alreadyUsed, beginChange, idTaken } from '../workspaces/beginChange';
import { holdCurrentKey, lockWorkspace } from '../workspaces/workspaceLock';
import { closeRequests } from './closeRequests';
import { lockRequest, requireRequest, type StoredRequest } from './requestRows';

const MAX_REQUESTS = 1000;

type KeyColumns = Omit<RequestKeys, 'share' | 'link'> &
  Pick<StoredRequest, 'keyVersion' | 'linkId'>;

async function storeKeys(
  ctx: Context,
  tx: Database,
  caller: Caller,
  { id, workspaceId }: Pick<RequestRow, 'id' | 'workspaceId'>,
  { share, link, ...sealed }: RequestKeys,
): Promise<KeyColumns> {
  await insertShare(ctx, tx, workspaceId, { ...share, targetType: 'request', targetIds: [id] });
  await insertLink(ctx, tx, caller, { ...link, shareId: share.id });
  await requireRoomForRecords(tx, workspaceId, sealed);
  await announce(tx, 'requests', { workspaceId, id });
  return { ...sealed, keyVersion: share.keyVersion, linkId: link.id };
}

async function deleteRows(tx: Database, workspaceId: string, id: string): Promise<void> {
  await tx.delete(fileRequests).where(eq(fileRequests.id, id));
  await forgetActivity(tx, workspaceId, id);
  await deleteShares(tx, workspaceId, id);
  await announce(tx, 'requests', { workspaceId, id });
}

async function deleteUnused(
  ctx: Context,
  tx: Database,
  workspaceId: string,
  id: string,
): Promise<void> {
  await lockWorkspace(tx, workspaceId);
  const isIt = and(eq(fileRequests.id, id), eq(fileRequests.workspaceId, workspaceId));
  const [earlier] = await tx.select().from(fileRequests).where(isIt).for('update');
  if (!earlier) return;
  const isClosed = statusAt(earlier, ctx.clock.now()) === 'expired';
  if (isClosed || (await tx.$count(droppedFiles, eq(droppedFiles.requestId, id))))
    throw alreadyUsed();
  await deleteRows(tx, workspaceId, id);
}

function requireFuture(expiresAt: number | null | undefined, now: number): void {
  if ((expiresAt ?? Infinity) <= now)
    throw new ApiError(422, 'invalid', 'Choose a closing date that hasn’t passed.');
}

export async function makeRequest(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  { id, folderId, newFolder, expiresAt, replace, ...keys }: NewRequest,
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const createdAt = ctx.clock.now();
  requireFuture(expiresAt, createdAt);
  await ctx.db.transaction(async (tx) => {
    if (replace) await deleteUnused(ctx, tx, workspaceId, id);
    if (newFolder) {
      const body = { keyVersion: keys.share.keyVersion, folders: [newFolder], grants: [] };
      await createFolders({ ctx, tx, workspace: await beginChange(tx, workspaceId) }, { body });
    }
    const columns = await storeKeys(ctx, tx, caller, { id, workspaceId }, keys);
    await requireLiveFolder(tx, workspaceId, folderId);
    if (
      (await tx.$count(fileRequests, eq(fileRequests.workspaceId, workspaceId))) >= MAX_REQUESTS
    ) {
      const message = 'A workspace can have 1,000 file requests. Delete some closed ones first.';
      throw new ApiError(422, 'too_many', message);
    }
    const { rowCount } = await tx
      .insert(fileRequests)
      .values({ ...columns, id, workspaceId, folderId, expiresAt, createdAt })
      .onConflictDoNothing();
    if (!rowCount) throw idTaken();
  });
}

export async function readRequest(
  ctx: Context,
  caller: Caller,
  id: string,
  after: string | undefined,
): Promise<{
  request: RequestRow;
  share: WrappedShare;
  files: ReceivedFile[];
  next: string | null;
}> {
  const request = await requireRequest(ctx, caller, id);
  const { sender, receivedAt, isUnreadable } = droppedFiles;
  const isDeleted = isNotNull(files.deletedAt);
  const { uploaderId: senderId, sizeBytes } = files;
  const { rows, next } = await readPage<ReceivedFile>(
    { by: { column: receivedAt, of: (file) => file.receivedAt }, id: droppedFiles.fileId },
    { after, size: LONG_PAGE },
    ({ where, orderBy, limit }) =>
      ctx.db
        .select({
          id: files.id,
          senderId,
          sizeBytes,
          sender,
          receivedAt: sql`${receivedAt}`.mapWith(receivedAt),
          isDeleted: isDeleted.mapWith(Boolean),
          isUnreadable,
        })
        .from(droppedFiles)
        .innerJoin(files, eq(files.id, droppedFiles.fileId))
        .where(and(eq(droppedFiles.requestId, id), isNotNull(receivedAt), where))
        .orderBy(...orderBy)
        .limit(limit),
  );
  const share = await ctx.db
    .select(wrappedShareColumns)
    .from(shares)
    .innerJoin(shareLinks, eq(shareLinks.shareId, shares.id))
    .where(eq(shareLinks.id, request.linkId))
    .then(onlyRow);
  return { request, share, files: rows, next };
}

export async function changeRequest(
  ctx: Context,
  caller: Caller,
  id: string,
  { expiresAt, language, sealed }: RequestChange,
): Promise<void> {
  const { workspaceId } = await requireRequest(ctx, caller, id);
  requireFuture(expiresAt, ctx.clock.now());
  await ctx.db.transaction(async (tx) => {
    await lockAsEditor(tx, caller, workspaceId);
    if (sealed) await holdCurrentKey(tx, workspaceId, sealed.keyVersion);
    const { status, linkId } = await lockRequest(tx, id);
    if (status === 'expired') throw requestClosed();
    if (sealed && sealed.linkId !== linkId)
      throw new ApiError(409, 'already_replaced', 'This request has just changed. Try again.');
    if (expiresAt || sealed)
      await tx
        .update(fileRequests)
        .set({ expiresAt, ...sealed })
        .where(eq(fileRequests.id, id));
    if (language !== undefined)
      await tx.update(shareLinks).set({ language }).where(eq(shareLinks.id, linkId));
    await announce(tx, 'requests', { workspaceId, id });
  });
}

export async function relinkRequest(
  ctx: Context,
  caller: Caller,
  id: string,
  keys: RequestKeys,
): Promise<void> {
  const request = await requireRequest(ctx, caller, id);
  if (request.status === 'expired') throw requestClosed();
  await ctx.db.transaction(async (tx) => {
    const columns = await storeKeys(ctx, tx, caller, request, keys);
    const isSound = !request.isLinkRevoked && request.exposedAt === null;
    if (isSound || (await lockRequest(tx, id)).linkId !== request.linkId) {
      throw new ApiError(409, 'already_replaced', 'This request has a working link already.');
    }
    await tx.update(fileRequests).set(columns).where(eq(fileRequests.id, id));
    await revokeLinks(ctx, tx, [request.linkId]);
  });
}

export async function endRequest(ctx: Context, caller: Caller, id: string): Promise<void> {
  await requireRequest(ctx, caller, id);
  await ctx.db.transaction((tx) => closeRequests(ctx, tx, eq(fileRequests.id, id)));
}

export async function removeRequest(ctx: Context, caller: Caller, id: string): Promise<void> {
  const { workspaceId, unreadableCount } = await requireRequest(ctx, caller, id);
  if (unreadableCount > 0) {
    const message = 'This request has files that won’t open yet. Delete those first.';
    throw new ApiError(409, 'has_unreadable', message);
  }
  await ctx.db.transaction(async (tx) => {
    await closeRequests(ctx, tx, eq(fileRequests.id, id));
    // The request holds the only key to these.
    const unadopted = and(eq(droppedFiles.requestId, id), eq(droppedFiles.isAdopted, false));
    if (await tx.$count(droppedFiles, unadopted)) {
      throw new ApiError(409, 'still_arriving', 'Files are still arriving. Try again in a moment.');
    }
    await deleteRows(tx, workspaceId, id);
  });
}
