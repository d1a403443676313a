import { fitsUnder } from '../rules/depth';

export interface DeletedNode {
  id: string;
  parentId: string | null;
  deletedWithId: string | null;
}

export interface RestorePlan {
  /** The restored items that end up in the root. */
  atRoot: Set<string>;
  folderDepths: Map<string, number>;
}

function heightsOf(folders: ReadonlyMap<string | null, DeletedNode>): Map<string | null, number> {
  const levelOf = (folder?: DeletedNode): number =>
    !folder || folder.deletedWithId === folder.id ? 1 : 1 + levelOf(folders.get(folder.parentId));

  const heights = new Map<string | null, number>();
  for (const folder of folders.values()) {
    const { deletedWithId } = folder;
    heights.set(deletedWithId, Math.max(heights.get(deletedWithId) ?? 0, levelOf(folder)));
  }
  return heights;
}

/**
 * Where restored items land. The server decides with this, and the device foresees with it.
 * `folders` is every folder that comes back, and `liveDepth` is undefined for one that is gone.
 */
export function planRestore(
  { folders, files }: { folders: readonly DeletedNode[]; files: readonly DeletedNode[] },
  liveDepth: (folderId: string) => number | undefined,
): RestorePlan {
  const returning = new Map(folders.map((folder) => [folder.id, folder]));
  const heights = heightsOf(returning);
  const plan: RestorePlan = { atRoot: new Set(), folderDepths: new Map() };

  function depthOf(folderId: string | null): number | undefined {
    if (folderId === null) return undefined;
    const folder = returning.get(folderId);
    if (!folder) return liveDepth(folderId);
    const depth = plan.folderDepths.get(folderId) ?? landingDepth(folder) + 1;
    plan.folderDepths.set(folderId, depth);
    return depth;
  }

  function landingDepth({ id, parentId }: DeletedNode): number {
    const depth = depthOf(parentId);
    if (depth !== undefined && fitsUnder(depth, heights.get(id) ?? 0)) return depth;
    plan.atRoot.add(id);
    return 0;
  }

  for (const folder of folders) depthOf(folder.id);
  for (const file of files) landingDepth(file);
  return plan;
}
