import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOpenTab } from '../../../navigation/useAppNavigation';
import type { KeyPress } from '../../../services/types/library';
import { useServices } from '../../../services/useServices';
import { neighbour, type GridRow } from '../grid/gridRows';
import { extendedTo, selectionOf, toggled } from '../selection';
import type { ShownFolder } from '../shownFolder';

/** A row far away is drawn only some frames after the list has scrolled to it. */
const FRAMES_TO_WAIT = 30;

export function useFolderKeys(
  folder: ShownFolder,
  rows: readonly GridRow[],
  bringIntoView: (itemId: string) => void,
): void {
  const { desktop } = useServices();
  const openTab = useOpenTab();
  const { items = [], selection, actions } = folder;

  function focus(itemId: string, framesLeft = FRAMES_TO_WAIT): void {
    if (desktop?.focusItem(itemId) || framesLeft === 0) return;
    requestAnimationFrame(() => focus(itemId, framesLeft - 1));
  }

  function step({ key, itemId, shift }: KeyPress): boolean {
    const next = neighbour(rows, itemId, key);
    if (!next) return false;
    if (shift) {
      selection.set((old) => extendedTo(old ?? toggled(null, itemId ?? next.id), next.id, items));
    }
    bringIntoView(next.id);
    focus(next.id);
    return true;
  }

  const onKey = useEffectEvent((press: KeyPress): boolean => {
    const chosen = selection.isActive
      ? selection.items
      : items.filter(({ id }) => press.isItemChosen && id === press.itemId);
    const remove = actions.offered(['delete'], chosen)[0]?.onSelect;
    const shortcuts: Record<string, (() => void) | undefined> = {
      'command+a': () => selection.set(selectionOf(items)),
      'command+arrowup': () => folder.goTo(folder.path.at(-1)?.parentId ?? null),
      'command+backspace': remove,
      'command+f': () => openTab('Search'),
      '/': () => openTab('Search'),
      backspace: remove,
      delete: remove,
      escape: () => selection.set(null),
      f2: actions.offered(['rename'], chosen)[0]?.onSelect,
    };
    const shortcut = shortcuts[`${press.command ? 'command+' : ''}${press.key.toLowerCase()}`];
    if (shortcut) shortcut();
    return Boolean(shortcut) || (!press.command && step(press));
  });

  const isOn = useIsFocused();
  useEffect(() => (isOn ? desktop?.onKey((press) => onKey(press)) : undefined), [desktop, isOn]);
}
