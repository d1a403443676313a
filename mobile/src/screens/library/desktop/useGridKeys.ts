import type { Item } from '@glassine/core/library/item';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsLocked } from '../../../components/lock';
import type { KeyPress } from '../../../services/types/library';
import { useServices } from '../../../services/useServices';
import { neighbour, type GridRow } from '../grid/gridRows';
import { extendedTo, selectionOf, toggled } from '../selection';
import type { FolderSelection } from '../useSelection';

/** A row far away is drawn only some frames after the list has scrolled to it. */
const FRAMES_TO_WAIT = 30;

type Shortcuts = Record<string, (() => void) | undefined>;

interface KeyedGrid {
  items: readonly Item[];
  rows: readonly GridRow[];
  /** Undefined where nothing can be selected. */
  selection: FolderSelection | undefined;
  bringIntoView(itemId: string): void;
  /** For the selected items, or else the one in focus. Keys are in lower case. */
  shortcutsFor(chosen: readonly Item[]): Shortcuts;
}

/** The arrows, Home and End, selecting with Shift, Select all and Escape. */
export function useGridKeys(grid: KeyedGrid): void {
  const { items, rows, selection } = grid;
  const { desktop } = useServices();

  function focus(itemId: string, framesLeft = FRAMES_TO_WAIT): void {
    // Each time, since a row's place is only an estimate until it is drawn.
    grid.bringIntoView(itemId);
    if (desktop?.focusItem(itemId) || framesLeft === 0) return;
    requestAnimationFrame(() => focus(itemId, framesLeft - 1));
  }

  function step({ key, itemId, shift }: KeyPress): boolean {
    const next = neighbour(rows, itemId, key);
    if (!next) return false;
    if (shift) {
      selection?.set((old) => extendedTo(old ?? toggled(null, itemId ?? next.id), next.id, items));
    }
    focus(next.id);
    return true;
  }

  const onKey = useEffectEvent((press: KeyPress): boolean => {
    const chosen = selection?.isActive
      ? selection.items
      : items.filter(({ id }) => press.isItemChosen && id === press.itemId);
    const shortcuts: Shortcuts = {
      'command+a': () => selection?.set(selectionOf(items)),
      escape: () => selection?.set(null),
      ...grid.shortcutsFor(chosen),
    };
    const shortcut = shortcuts[`${press.command ? 'command+' : ''}${press.key.toLowerCase()}`];
    if (shortcut) shortcut();
    return Boolean(shortcut) || (!press.command && step(press));
  });

  const isLocked = useIsLocked();
  const isOn = useIsFocused() && !isLocked;
  useEffect(() => (isOn ? desktop?.onKey((press) => onKey(press)) : undefined), [desktop, isOn]);
}
