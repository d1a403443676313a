import { isFolder, type Item } from '../library/item';
import type { Tree } from '../library/library';

/**
 * For each deleted item's id, the names of the folders that it was in, from the root down. They may
 * have been deleted since. Null once its folder has gone for good.
 */
export function originsOfDeleted(tree: Tree): Map<string, string[] | null> {
  const deleted = tree.deleted();
  const folders = deleted.flatMap(({ item, contents }) => [item, ...contents].filter(isFolder));
  const deletedFolders = new Map(folders.map((folder) => [folder.id, folder]));

  function originOf({ parentId }: Item): string[] | null {
    if (parentId === null || tree.get(parentId)) return tree.path(parentId).map(({ name }) => name);
    const parent = deletedFolders.get(parentId);
    return parent ? [...(originOf(parent) ?? []), parent.name] : null;
  }

  return new Map(deleted.map(({ item }) => [item.id, originOf(item)]));
}
