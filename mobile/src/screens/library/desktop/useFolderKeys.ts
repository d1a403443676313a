import { useOpenTab } from '../../../navigation/useAppNavigation';
import type { GridRow } from '../grid/gridRows';
import type { ShownFolder } from '../shownFolder';
import { useGridKeys } from './useGridKeys';

export function useFolderKeys(
  { items = [], selection, actions, path, goTo }: ShownFolder,
  rows: readonly GridRow[],
  bringIntoView: (itemId: string) => void,
): void {
  const openTab = useOpenTab();
  useGridKeys({
    items,
    rows,
    selection,
    bringIntoView,
    shortcutsFor(chosen) {
      const remove = actions.offered(['delete'], chosen)[0]?.onSelect;
      return {
        'command+arrowup': () => goTo(path.at(-1)?.parentId ?? null),
        'command+backspace': remove,
        'command+f': () => openTab('Search'),
        backspace: remove,
        delete: remove,
        f2: actions.offered(['rename'], chosen)[0]?.onSelect,
      };
    },
  });
}
