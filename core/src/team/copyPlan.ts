import type { Account } from '../accounts/account';
import { isFile, type FileItem, type Item } from '../library/item';
import type { Tree } from '../library/library';
import { sourceFromItem } from '../uploads/librarySource';
import type { SourceFile } from '../uploads/source';

export interface PlannedCopy {
  file: FileItem;
  /** The names of the folders that it goes into, from the top down. */
  folders: string[];
}

/** Every file in the items, each keeping its place below them. */
export function planCopy(
  tree: Pick<Tree, 'children'>,
  items: readonly Item[],
  folders: string[] = [],
): PlannedCopy[] {
  return items.flatMap((item) =>
    isFile(item)
      ? { file: item, folders }
      : planCopy(tree, tree.children(item.id), [...folders, item.name]),
  );
}

export const copySources = (account: Account, copies: readonly PlannedCopy[]): SourceFile[] =>
  copies.map(({ file, folders }) => ({ ...sourceFromItem(account, file), folders }));
