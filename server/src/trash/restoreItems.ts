import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import type { postRestore } from '@glassine/core/api/contracts/trash';
import { planRestore } from '@glassine/core/trash/planRestore';
import { folders } from '../db/schema/library';
import { files } from '../db/schema/uploads';
import { announceChangedFiles } from '../galleries/announce';
import type { TreeChange } from '../library/changeTree';
import { placeItems, swapRecords } from '../library/rewriteItems';
import { liveDepths, setDepths, wasDeletedWith } from '../library/tree';
import { journalPlacings } from '../restoring/placings';
import { saveGrants } from '../sharing/grants';
import { requireCurrentKey } from '../workspaces/beginChange';
import { followInLinks } from './followInLinks';

/** Items that someone else has restored or purged meanwhile are passed over. */
export async function restoreItems(
  change: TreeChange,
  { body }: EndpointInput<typeof postRestore>,
): Promise<void> {
  const { tx, workspace } = change;
  requireCurrentKey(workspace, body.keyVersion);
  const ids = body.items.map(({ id }) => id);
  const restored = { deletedAt: null, deletedWithId: null, changeNumber: workspace.changeNumber };

  const returningFolders = await tx
    .select({ id: folders.id, parentId: folders.parentId, deletedWithId: folders.deletedWithId })
    .from(folders)
    .where(wasDeletedWith(folders, workspace.id, ids));
  const returningFiles = await tx
    .select({ id: files.id, parentId: files.folderId, deletedWithId: files.deletedWithId })
    .from(files)
    .where(wasDeletedWith(files, workspace.id, ids));
  const tops = [...returningFolders, ...returningFiles].filter(
    (row) => row.deletedWithId === row.id,
  );
  const depths = await liveDepths(
    tx,
    workspace.id,
    tops.flatMap(({ parentId }) => parentId ?? []),
  );
  const plan = planRestore({ folders: returningFolders, files: returningFiles }, (id) =>
    depths.get(id),
  );

  const topIds = new Set(tops.map(({ id }) => id));
  const records = body.records?.filter(({ id }) => topIds.has(id)) ?? [];
  await swapRecords(change, body.keyVersion, records);

  await tx
    .update(folders)
    .set(restored)
    .where(wasDeletedWith(folders, workspace.id, ids));
  await tx
    .update(files)
    .set(restored)
    .where(wasDeletedWith(files, workspace.id, ids));
  await setDepths(tx, plan.folderDepths);

  const atRoot = body.items
    .filter(({ id }) => topIds.has(id) && plan.atRoot.has(id))
    .map(({ id, rootKeyWrapped }) => ({ id, keyWrapped: rootKeyWrapped }));
  await placeItems(change, null, atRoot);
  await journalPlacings(tx, workspace.id, { to: 'trash', ids: [...topIds], isUndone: true });
  await saveGrants(tx, workspace.id, body.grants);
  await announceChangedFiles(tx, workspace);
  await followInLinks(tx, workspace);
}
