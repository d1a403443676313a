import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import type { postFolders } from '@glassine/core/api/contracts/library';
import { ApiError } from '@glassine/core/api/errors';
import { HOUR } from '@glassine/core/clock';
import { fitsUnder, tooDeep } from '@glassine/core/rules/depth';
import { mostFolders } from '@glassine/core/rules/storageCharge';
import { and, eq, inArray, not } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { folders } from '../db/schema/library';
import { workspaces } from '../db/schema/workspaces';
import type { RateLimit } from '../limits/rateLimit';
import { saveGrants } from '../sharing/grants';
import { idTaken, requireCurrentKey } from '../workspaces/beginChange';
import type { TreeChange } from './changeTree';
import { folderGone, liveDepths } from './tree';

export const NEW_FOLDERS: RateLimit = {
  name: 'newFolders',
  most: 50_000,
  perMs: HOUR,
  message: 'That is too many new folders at once. Try again in an hour.',
};

/**
 * Counts the folders in all of the owner's workspaces, those in Recently Deleted too. Held ones are
 * bounded by the files that clients sent in them, and must not use up the studio's own allowance.
 * Nothing bounds the held ones that a member asks for, so then all are counted.
 */
async function requireFewEnough(tx: Database, ownerId: string, countsHeld: boolean): Promise<void> {
  const owned = tx
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(eq(workspaces.ownerId, ownerId));
  const { storageUsed } = await tx.select().from(users).where(eq(users.id, ownerId)).then(onlyRow);
  const isCounted = and(
    inArray(folders.workspaceId, owned),
    countsHeld ? undefined : not(folders.isHeld),
  );
  if ((await tx.$count(folders, isCounted)) > mostFolders(storageUsed)) {
    throw new ApiError(
      422,
      'too_many_folders',
      'This account has too many folders. Delete some, then empty Recently Deleted.',
    );
  }
}

export async function createFolders(
  { ctx, tx, workspace }: TreeChange,
  { body, isHeld }: Pick<EndpointInput<typeof postFolders>, 'body'> & { isHeld?: boolean },
): Promise<void> {
  requireCurrentKey(workspace, body.keyVersion);
  const { id: workspaceId, keyVersion, changeNumber } = workspace;
  const depths = await liveDepths(
    tx,
    workspaceId,
    body.folders.flatMap(({ parentId }) => parentId ?? []),
  );

  const rows = body.folders.map(({ keyWrapped, ...folder }) => {
    const parentDepth = folder.parentId === null ? 0 : depths.get(folder.parentId);
    if (parentDepth === undefined) throw folderGone();
    if (!fitsUnder(parentDepth)) throw tooDeep();
    const depth = parentDepth + 1;
    depths.set(folder.id, depth);
    const facts = { workspaceId, keyVersion, depth, changeNumber, createdAt: ctx.clock.now() };
    return { ...folder, ...facts, isHeld: isHeld ?? folder.isHeld, folderKeyWrapped: keyWrapped };
  });

  const { rowCount } = await tx.insert(folders).values(rows).onConflictDoNothing();
  if (rowCount !== rows.length) throw idTaken();
  const asksForHeld = body.folders.some((folder) => folder.isHeld);
  if (!isHeld) await requireFewEnough(tx, workspace.ownerId, asksForHeld);
  await saveGrants(tx, workspaceId, body.grants);
}
