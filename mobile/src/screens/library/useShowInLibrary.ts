import type { Item } from '@glassine/core/library/item';
import { useCallback } from 'react';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useSwitchWorkspace } from '../../state/workspaces/useWorkspace';

/** Opens a folder, or shows a file in its folder, from anywhere in the app. */
export function useShowInLibrary(): (item: Item) => void {
  const openTab = useOpenTab();
  const switchTo = useSwitchWorkspace();
  return useCallback(
    ({ id, kind, parentId, workspaceId }) => {
      const params =
        kind === 'folder' ? { folderId: id } : { folderId: parentId ?? undefined, itemId: id };
      switchTo(workspaceId);
      openTab('Library', { screen: 'Folder', params });
    },
    [openTab, switchTo],
  );
}
