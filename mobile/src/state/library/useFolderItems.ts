import type { Item } from '@glassine/core/library/item';
import type { Library } from '@glassine/core/library/library';
import { createSorter } from '@glassine/core/library/sortItems';
import { useEffect, useMemo } from 'react';
import { useAppSelector } from '../store';
import { useWorkspace, useWorkspaceHub } from '../workspaces/useWorkspace';
import { useLibrary } from './useLibrary';

interface FolderItems {
  library: Library;
  /** In the chosen order. Undefined until the folder has loaded. */
  items: readonly Item[] | undefined;
}

/** Also has this folder loaded ahead of the rest of the index. */
export function useFolderItems(
  folderId: string | null,
  workspaceId?: string,
  isShown: (item: Item) => boolean = Boolean,
): FolderItems {
  const current = useWorkspace();
  const open = useWorkspaceHub().open(workspaceId ?? current.id);
  useEffect(() => open?.want(folderId), [open, folderId]);

  const library = useLibrary(workspaceId);
  const order = useAppSelector((state) => state.libraryView.order);
  const children = library.hasLoaded(folderId) ? library.children(folderId) : undefined;
  const { summary } = library;
  const sort = useMemo(() => createSorter(order, (id) => summary(id).sizeBytes), [order, summary]);
  const items = useMemo(
    () => children && sort(children.filter(isShown)),
    [children, isShown, sort],
  );
  return { library, items };
}
