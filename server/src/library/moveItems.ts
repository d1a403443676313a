import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import type { postMove } from '@glassine/core/api/contracts/library';
import { fitsUnder, intoItself, tooDeep } from '@glassine/core/rules/depth';
import { saveGrants } from '../sharing/grants';
import { requireCurrentKey } from '../workspaces/beginChange';
import type { TreeChange } from './changeTree';
import { placeItems, swapRecords } from './rewriteItems';
import { requireLiveFolder, setDepths, subtreesOf } from './tree';

export async function moveItems(
  change: TreeChange,
  { body: { parentId, keyVersion, items, records = [], grants } }: EndpointInput<typeof postMove>,
): Promise<void> {
  const { tx, workspace } = change;
  requireCurrentKey(workspace, keyVersion);
  const parentDepth = await requireLiveFolder(tx, workspace.id, parentId);
  const subtrees = await subtreesOf(
    tx,
    workspace.id,
    items.map(({ id }) => id),
  );
  if (subtrees.some(({ id }) => id === parentId)) throw intoItself();

  // A folder chosen along with one above it leaves that one, so its lowest level is what counts.
  subtrees.sort((a, b) => b.level - a.level);
  const levels = [...new Map(subtrees.map(({ id, level }) => [id, level]))];
  if (levels.some(([, level]) => !fitsUnder(parentDepth, level))) throw tooDeep();

  await swapRecords(change, keyVersion, records);
  await placeItems(change, parentId, items);
  await setDepths(tx, new Map(levels.map(([id, level]) => [id, parentDepth + level])));
  await saveGrants(tx, workspace.id, grants);
}
