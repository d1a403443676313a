import { isFile, isFolder, type FileItem, type Item } from '../library/item';
import type { Tree } from '../library/library';
import { avoidShared } from '../sharing/avoidShared';
import { sourceFromItem } from '../uploads/picking/librarySource';
import type { SourceFile } from '../uploads/picking/source';
import type { OpenWorkspace } from '../workspaces/openWorkspace';

export interface PlannedCopy {
  file: FileItem;
  /** The names of the folders that it goes into, from the top down. */
  folders: string[];
  heldFolders?: SourceFile['heldFolders'];
}

/** Every file in the items, each keeping its place below them. */
export function planCopy(
  tree: Pick<Tree, 'children'>,
  items: readonly Item[],
  folders: string[] = [],
  held = folders.map(() => false),
): PlannedCopy[] {
  const heldFolders = held.includes(true) ? held : undefined;
  return items.flatMap((item) =>
    isFile(item)
      ? { file: item, folders, heldFolders }
      : planCopy(
          tree,
          tree.children(item.id),
          [...folders, item.name],
          [...held, item.isHeld === true],
        ),
  );
}

/**
 * The paths of the folders in the items that hold nothing, which no file's copy would make. A
 * received folder travels only with its files, which carry its hold.
 */
export function emptyFoldersIn(
  tree: Pick<Tree, 'children'>,
  items: readonly Item[],
  above: string[] = [],
): string[][] {
  return items.filter(isFolder).flatMap(({ id, name, isHeld }) => {
    if (isHeld) return [];
    const [path, inside] = [[...above, name], tree.children(id)];
    return inside.length === 0 ? [path] : emptyFoldersIn(tree, inside, path);
  });
}

/** What to upload at the top of the target workspace. */
export async function copySources(
  target: OpenWorkspace,
  copies: readonly PlannedCopy[],
): Promise<SourceFile[]> {
  const apart = await avoidShared(target, null);
  return copies.map(({ file, folders, heldFolders }) => ({
    ...sourceFromItem(target.account, file),
    folders: apart(folders),
    heldFolders,
  }));
}
