import { useAttempt } from '../../../state/useAttempt';
import { useOpenWorkspace } from '../../../state/workspaces/useWorkspace';
import { moveWithUndo } from '../actions/organise';
import type { ShownFolder } from '../shownFolder';
import { useItemDrag, type Drag } from './useItemDrag';

/** Moves what is dropped on a folder or a breadcrumb. */
export function useDragToMove({ id, canAdd, items, selection }: ShownFolder): Drag | undefined {
  const open = useOpenWorkspace();
  const attempt = useAttempt();
  return useItemDrag({
    isOn: canAdd,
    items,
    selection,
    targetAt: ({ folderId }) => (folderId === id ? undefined : folderId),
    onDrop: (dropped, folderId) => attempt(() => moveWithUndo(open, dropped, folderId)),
  });
}
