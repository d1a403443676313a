import { isFile } from '@glassine/core/library/item';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useViewer } from '../../state/viewer/useViewer';
import type { CellControls } from './grid/cellControls';
import { extendedTo, toggled, type Selection } from './selection';
import type { ShownFolder } from './shownFolder';

/** What presses on a folder's cells do. The result keeps its identity while the folder changes. */
export function useCellControls(
  folder: ShownFolder,
  bringIntoView: (itemId: string) => void,
): CellControls {
  const { open: openViewer } = useViewer();
  const { actions } = folder;
  const latest = useRef({ ...folder, bringIntoView });
  useLayoutEffect(() => {
    latest.current = { ...folder, bringIntoView };
  });

  return useMemo(() => {
    const onCheck: CellControls['onPress'] = ({ id }, { shift }) => {
      const { selection, items = [] } = latest.current;
      selection.set((old): Selection => (shift ? extendedTo(old, id, items) : toggled(old, id)));
    };
    const view = (fileId: string): void =>
      openViewer({
        files: latest.current.items?.filter(isFile) ?? [],
        fileId,
        actions: (file) =>
          (['share', 'rename', 'move', 'delete'] as const).flatMap((name) =>
            actions
              .offered([name], [file])
              .map((action) => ({ ...action, keepsOpen: name === 'rename' || name === 'delete' })),
          ),
        onShow: (shownId) => latest.current.bringIntoView(shownId),
      });
    return {
      opensViewer: true,
      onCheck,
      menuFor: (item) => actions.menuFor([item]),
      onPress(item, held) {
        const { selection, goTo } = latest.current;
        if (selection.isActive || held.shift || held.command) onCheck(item, held);
        else if (item.kind === 'folder') goTo(item.id);
        else view(item.id);
      },
    };
  }, [actions, openViewer]);
}
