import { notFound } from '@glassine/core/api/errors';
import {
  wholeFileHeader,
  type FilePlacement,
  type NewFile,
} from '@glassine/core/api/contracts/uploads';
import type { UploadState } from '@glassine/core/api/contracts/uploadsFields';
import { HOUR } from '@glassine/core/clock';
import type { Allowance } from '@glassine/core/uploads/picking/limits';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { users } from '../db/schema/accounts';
import { files } from '../db/schema/uploads';
import { workspaces } from '../db/schema/workspaces';
import { studioColumns } from '../library/itemRows';
import { requireLiveFolder } from '../library/tree';
import { spend, type RateLimit } from '../limits/rateLimit';
import { saveGrants } from '../sharing/grants';
import { requireRole } from '../workspaces/access';
import { beginChange, requireCurrentKey } from '../workspaces/beginChange';
import { markReady, startUpload } from './lifecycle';
import { receiveWholeFile } from './receive';
import { editor, lockUpload, type FileRow } from './uploader';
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
  return ctx.db.transaction(async (tx) => {
    const [workspace] = await tx
      .select()
      .from(workspaces)
      .where(eq(workspaces.id, body.workspaceId));
    if (!workspace) throw notFound('workspace');
    const { file, isNew } = await startUpload(tx, editor(caller), body, ctx.clock.now());
    if (isNew) requireCurrentKey(workspace, body.keyVersion);
    return stateOf(tx, file);
  });
}

export async function finishFile(
  ctx: Context,
  caller: Caller,
  fileId: string,
  { nameEnc, studioEnc, folderId, fileKeyWrapped, keyVersion, isHeld, grants }: FilePlacement,
): Promise<UploadState> {
  const { workspaceId } = await findFile(ctx, fileId);
  return ctx.db.transaction(async (tx) => {
    const workspace = await beginChange(tx, workspaceId);
    const file = await lockUpload(tx, editor(caller), fileId);
    if (file.status === 'ready') return stateOf(tx, file);
    requireCurrentKey(workspace, keyVersion);
    await requireLiveFolder(tx, workspaceId, folderId);
    const itsGrants = grants.filter(({ itemId }) => itemId === fileId);
    await saveGrants(tx, workspaceId, itsGrants);
    const { changeNumber } = workspace;
    const placed = { nameEnc, folderId, fileKeyWrapped, keyVersion, isHeld, changeNumber };
    const studio = studioColumns(studioEnc, keyVersion);
    return stateOf(tx, await markReady(tx, file, { ...placed, ...studio }));
  });
}

/** The key is checked only after the bytes are stored, so a stale one costs no second upload. */
export async function takeWholeFile(
  ctx: Context,
  caller: Caller,
  request: FastifyRequest,
  id: string,
): Promise<UploadState> {
  await spend(ctx, NEW_FILES, caller.userId);
  const header = await receiveWholeFile(ctx, editor(caller), request, {
    id,
    schema: wholeFileHeader.refine(({ purpose }) => purpose === 'library'),
    async start(tx, upload) {
      await requireRole(tx, caller, upload.workspaceId, 'editor');
      return (await startUpload(tx, editor(caller), upload, ctx.clock.now())).file;
    },
  });
  return finishFile(ctx, caller, id, header);
}

/** Contracts are for the owner and whoever stored them; drops are for the editors who adopt them. */
export async function readableFile(ctx: Context, caller: Caller, fileId: string): Promise<FileRow> {
  const file = await findFile(ctx, fileId);
  const role = await requireRole(ctx.db, caller, file.workspaceId, 'viewer');
  const isForEditor = file.purpose === 'drop' || file.uploaderId === caller.userId;
  const allowed =
    file.purpose === 'library' || role === 'owner' || (role === 'editor' && isForEditor);
  if (file.status !== 'ready' || !allowed) throw notFound('file');
  return file;
}
