import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { LibraryStackParams } from '../../navigation/types';
import { useWorkspace } from '../../state/workspaces/useWorkspace';

/** Goes back to a folder that is in the stack, and on to any other. */
export function useFolderNavigation(hereId: string | null): (folderId: string | null) => void {
  const navigation = useNavigation<NavigationProp<LibraryStackParams>>();
  const { key } = useRoute();
  const { id: workspaceId } = useWorkspace();
  const [openedIn] = useState(workspaceId);

  // A folder leaves the stack with its workspace, without bringing the Library to the front.
  useEffect(() => {
    if (hereId === null || workspaceId === openedIn) return;
    const state = navigation.getState();
    const routes = state.routes.filter((route) => route.key !== key);
    if (routes.length === 0) navigation.setParams({ folderId: undefined, itemId: undefined });
    else navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }, [navigation, key, hereId, workspaceId, openedIn]);

  return useCallback(
    (folderId) => {
      const shownIds = navigation.getState().routes.map(({ params }) => params?.folderId ?? null);
      const steps = shownIds.reverse().indexOf(folderId);
      if (steps > 0) navigation.dispatch(StackActions.pop(steps));
      if (steps < 0) navigation.dispatch(StackActions.push('Folder', folderId ? { folderId } : {}));
    },
    [navigation],
  );
}
