import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import type { postFolders } from '@glassine/core/api/contracts/library';
import { HOUR } from '@glassine/core/clock';
import { fitsUnder, tooDeep } from '@glassine/core/rules/depth';
import { folders } from '../db/schema/library';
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
    return { ...folder, ...facts, isHeld, folderKeyWrapped: keyWrapped };
  });

  const { rowCount } = await tx.insert(folders).values(rows).onConflictDoNothing();
  if (rowCount !== rows.length) throw idTaken();
  await saveGrants(tx, workspaceId, body.grants);
}
