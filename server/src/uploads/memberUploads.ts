import { notFound } from '@glassine/core/api/errors';
import {
  wholeFileHeader,
  type FilePlacement,
  type NewFile,
  type Unfinished,
} from '@glassine/core/api/contracts/uploads';
import { PICTURES, type UploadState } from '@glassine/core/api/contracts/uploadsFields';
import { HOUR } from '@glassine/core/clock';
import type { Allowance } from '@glassine/core/uploads/picking/limits';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { files } from '../db/schema/uploads';
import { workspaces } from '../db/schema/workspaces';
import { studioColumns } from '../library/itemRows';
import { requireLiveFolder } from '../library/tree';
import { spend, type RateLimit } from '../limits/rateLimit';
import { announceToLinks, saveGrants } from '../sharing/grants';
import { requireRole } from '../workspaces/access';
import { beginChange, requireCurrentKey, type LockedWorkspace } from '../workspaces/beginChange';
import { markReady, startUpload } from './lifecycle';
import { receiveWholeFile } from './receive';
import { hasShowingNeighbours, heldBy, takeOver } from './showingPhotos';
import { editor, isReadyOrShowing, lockUpload, type FileRow } from './uploader';
import { stateOf } from './uploadState';

const NEW_FILES: RateLimit = { name: 'newFile', most: 50_000, perMs: HOUR };

async function findFile(ctx: Context, fileId: string): Promise<FileRow> {
  const [file] = await ctx.db.select().from(files).where(eq(files.id, fileId));
  if (!file) throw notFound('file');
  return file;
}

export async function readAllowance(ctx: Context, caller: Caller, id: string): Promise<Allowance> {
  await requireRole(ctx.db, caller, id, 'editor');
  return ctx.db
    .select({ plan: users.plan, storageUsed: users.storageUsed })
    .from(workspaces)
    .innerJoin(users, eq(users.id, workspaces.ownerId))
    .where(eq(workspaces.id, id))
    .then(onlyRow);
}

export async function beginFile(ctx: Context, caller: Caller, body: NewFile): Promise<UploadState> {
  await requireRole(ctx.db, caller, body.workspaceId, 'editor');
  await spend(ctx, NEW_FILES, caller.userId);
  const { file, state } = await ctx.db.transaction(async (tx) => {
    const [workspace] = await tx
      .select()
      .from(workspaces)
      .where(eq(workspaces.id, body.workspaceId));
    if (!workspace) throw notFound('workspace');
    const started = await startUpload(tx, editor(caller), body, ctx.clock.now());
    if (started.isNew) requireCurrentKey(workspace, body.keyVersion);
    return { ...started, state: await stateOf(tx, started.file) };
  });
  if (file.originalOn && file.sessionId !== caller.sessionId) await takeOver(ctx, caller, file);
  return state;
}

/** Gives the file's key to its folder's links, and gives the columns that put it in the Library. */
async function place(
  tx: Database,
  workspace: LockedWorkspace,
  fileId: string,
  { nameEnc, studioEnc, folderId, fileKeyWrapped, keyVersion, isHeld, grants }: FilePlacement,
): Promise<Partial<FileRow>> {
  requireCurrentKey(workspace, keyVersion);
  await requireLiveFolder(tx, workspace.id, folderId);
  const itsGrants = grants.filter(({ itemId }) => itemId === fileId);
  await saveGrants(tx, workspace.id, itsGrants);
  const { changeNumber } = workspace;
  const placed = { nameEnc, folderId, fileKeyWrapped, keyVersion, isHeld, changeNumber };
  return { ...placed, ...studioColumns(studioEnc, keyVersion) };
}

export async function finishFile(
  ctx: Context,
  caller: Caller,
  fileId: string,
  placement: FilePlacement,
): Promise<UploadState> {
  const { workspaceId } = await findFile(ctx, fileId);
  return ctx.db.transaction(async (tx) => {
    const workspace = await beginChange(tx, workspaceId);
    const file = await lockUpload(tx, editor(caller), fileId);
    if (file.status === 'ready') return stateOf(tx, file);
    if (!file.originalOn) {
      return stateOf(tx, await markReady(tx, file, await place(tx, workspace, fileId, placement)));
    }
    // It may have been renamed, moved or deleted since its pictures came, and that stands.
    const ready = await markReady(tx, file, { changeNumber: workspace.changeNumber });
    // Each announcement costs every open page the whole list, and a download asks afresh anyway.
    if (!(await hasShowingNeighbours(tx, file))) await announceToLinks(tx, workspace);
    return stateOf(tx, ready);
  });
}

const libraryFileHeader = wholeFileHeader.refine(({ purpose }) => purpose === 'library');

const picturesHeader = libraryFileHeader.refine(({ pictures }) =>
  PICTURES.every((variant) => pictures[variant]),
);

async function receiveInOneRequest(
  ctx: Context,
  caller: Caller,
  request: FastifyRequest,
  body: { id: string; picturesOnly?: boolean },
): Promise<NewFile & FilePlacement> {
  await spend(ctx, NEW_FILES, caller.userId);
  return receiveWholeFile(ctx, editor(caller), request, {
    ...body,
    schema: body.picturesOnly ? picturesHeader : libraryFileHeader,
    async start(tx, upload) {
      await requireRole(tx, caller, upload.workspaceId, 'editor');
      return (await startUpload(tx, editor(caller), upload, ctx.clock.now())).file;
    },
  });
}

/** The key is checked only after the bytes are stored, so a stale one costs no second upload. */
export async function takeWholeFile(
  ctx: Context,
  caller: Caller,
  request: FastifyRequest,
  id: string,
): Promise<UploadState> {
  return finishFile(ctx, caller, id, await receiveInOneRequest(ctx, caller, request, { id }));
}

/** The original's storage is reserved first, so a photo that shows always has room to finish. */
export async function takePicturesFirst(
  ctx: Context,
  caller: Caller,
  request: FastifyRequest,
  id: string,
): Promise<UploadState> {
  const header = await receiveInOneRequest(ctx, caller, request, { id, picturesOnly: true });
  return ctx.db.transaction(async (tx) => {
    const workspace = await beginChange(tx, header.workspaceId);
    const file = await lockUpload(tx, editor(caller), id);
    if (isReadyOrShowing(file)) return stateOf(tx, file);
    const placed = await place(tx, workspace, id, header);
    const showing = { ...placed, ...(await heldBy(tx, caller)), lapsesAt: null };
    await tx.update(files).set(showing).where(eq(files.id, id));
    return stateOf(tx, { ...file, ...showing });
  });
}

/** Contracts are for the owner and whoever stored them; drops are for the editors who adopt them. */
export async function readableFile(ctx: Context, caller: Caller, fileId: string): Promise<FileRow> {
  const file = await findFile(ctx, fileId);
  const role = await requireRole(ctx.db, caller, file.workspaceId, 'viewer');
  const isForEditor = file.purpose === 'drop' || file.uploaderId === caller.userId;
  const allowed =
    file.purpose === 'library' || role === 'owner' || (role === 'editor' && isForEditor);
  if (!isReadyOrShowing(file) || !allowed) throw notFound('file');
  return file;
}

export async function countUnfinished(
  { db }: Context,
  caller: Caller,
  id: string,
): Promise<Unfinished> {
  await requireRole(db, caller, id, 'editor');
  const isHere = eq(files.workspaceId, id);
  const isBegunElsewhere = and(
    isNotNull(files.lapsesAt),
    inArray(files.purpose, ['library', 'drop']),
    sql`${files.sessionId} is distinct from ${caller.sessionId}`,
  );
  return {
    originals: await db.$count(files, and(isHere, isNotNull(files.originalOn))),
    uploadsElsewhere: await db.$count(files, and(isHere, isBegunElsewhere)),
  };
}
