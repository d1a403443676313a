import {
  ADOPTIONS_PER_CALL,
  type Adoptions,
  type Arrival,
  type ArrivalsQuery,
  type RequestRow,
} from '@glassine/core/api/contracts/requests';
import { ApiError } from '@glassine/core/api/errors';
import { MAX_DROP_DEPTH } from '@glassine/core/rules/fileRequests';
import { and, eq, gt, isNotNull, not } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { droppedFiles, fileRequests } from '../db/schema/requests';
import { files } from '../db/schema/uploads';
import { NEW_FOLDERS, createFolders } from '../library/createFolders';
import { studioColumns } from '../library/itemRows';
import { requireLiveFolder } from '../library/tree';
import { spend } from '../limits/rateLimit';
import { announce } from '../sync/changeLog';
import { dropFiles } from '../uploads/dropFiles';
import { requireRole } from '../workspaces/access';
import { beginChange, requireCurrentKey } from '../workspaces/beginChange';
import { findRequests, requireRequest } from './requestRows';

export async function arrivalsIn(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  { which, afterId }: ArrivalsQuery,
): Promise<{ files: Arrival[]; requests: RequestRow[] }> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const { id, nameEnc, sizeBytes, createdAt, fileKeyWrapped: sealedKey } = files;
  const { requestId, receivedAt, isAdopted, isUnreadable } = droppedFiles;
  const arrivals = await ctx.db
    .select({ id, requestId, nameEnc, sealedKey, sizeBytes, createdAt })
    .from(fileRequests)
    .innerJoin(droppedFiles, eq(requestId, fileRequests.id))
    .innerJoin(files, eq(id, droppedFiles.fileId))
    .where(
      and(
        eq(fileRequests.workspaceId, workspaceId),
        eq(isAdopted, false),
        isNotNull(receivedAt),
        eq(isUnreadable, which === 'unreadable'),
        afterId ? gt(id, afterId) : undefined,
      ),
    )
    // New ones leave the list as they are dealt with, so only the unreadable are paged by id.
    .orderBy(which === 'new' ? receivedAt : id)
    .limit(ADOPTIONS_PER_CALL);
  // Read second, so that each request's keys are at least as new as its files.
  const requestIds = arrivals.map((arrival) => arrival.requestId);
  return {
    files: arrivals,
    requests: await findRequests(ctx, requestIds),
  };
}

async function stillWaiting(
  tx: Database,
  workspaceId: string,
  ids: string[],
): Promise<Set<string>> {
  const rows = await tx
    .select({ id: files.id })
    .from(files)
    .where(
      and(
        isAnyOf(files.id, ids),
        eq(files.workspaceId, workspaceId),
        eq(files.purpose, 'drop'),
        eq(files.status, 'ready'),
      ),
    );
  return new Set(rows.map(({ id }) => id));
}

/**
 * If another device adopted any of the files first, it has made their folders too. So nothing is
 * done, and the caller finds what is left when it next lists the arrivals.
 */
export async function adopt(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  { keyVersion, folders, files: adopted, unreadableIds }: Adoptions,
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  if (folders.length > 0) await spend(ctx, NEW_FOLDERS, caller.userId, folders.length);
  await ctx.db.transaction(async (tx) => {
    const workspace = await beginChange(tx, workspaceId);
    requireCurrentKey(workspace, keyVersion);
    const adoptedIds = adopted.map(({ id }) => id);
    const named = [...adoptedIds, ...unreadableIds];
    const waiting = await stillWaiting(tx, workspaceId, named);
    if (named.some((id) => !waiting.has(id))) return;

    if (folders.length > new Set(adoptedIds).size * MAX_DROP_DEPTH) {
      throw new ApiError(400, 'invalid', 'These files came in fewer folders than that.');
    }
    if (folders.length > 0) {
      const body = { keyVersion, folders, grants: [] };
      await createFolders({ ctx, tx, workspace }, { body, isHeld: true });
    }
    for (const folderId of new Set(adopted.map((file) => file.folderId))) {
      await requireLiveFolder(tx, workspaceId, folderId);
    }
    const { changeNumber } = workspace;
    for (const { id, studioEnc, ...sealed } of adopted) {
      const studio = studioColumns(studioEnc, keyVersion);
      await tx
        .update(files)
        .set({ ...sealed, ...studio, keyVersion, purpose: 'library', isHeld: true, changeNumber })
        .where(eq(files.id, id));
    }
    const isAdopted = isAnyOf(droppedFiles.fileId, adoptedIds);
    const requests = await tx
      .update(droppedFiles)
      .set({ isAdopted, isUnreadable: not(isAdopted) })
      .where(isAnyOf(droppedFiles.fileId, [...waiting]))
      .returning({ id: droppedFiles.requestId });
    await announce(
      tx,
      'requests',
      requests.map(({ id }) => ({ workspaceId, id })),
    );
  });
}

/** Passes over any that a device has managed to open since the person looked. */
export async function discard(
  ctx: Context,
  caller: Caller,
  id: string,
  fileIds: string[],
): Promise<void> {
  const { workspaceId } = await requireRequest(ctx, caller, id);
  const { fileId, requestId, isUnreadable } = droppedFiles;
  await ctx.db.transaction(async (tx) => {
    await beginChange(tx, workspaceId);
    const unreadable = await tx
      .select({ fileId })
      .from(droppedFiles)
      .where(and(eq(requestId, id), isUnreadable, isAnyOf(fileId, fileIds)));
    await dropFiles(
      tx,
      unreadable.map((file) => file.fileId),
    );
    await announce(tx, 'requests', { workspaceId, id });
  });
}
