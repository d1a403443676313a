import type { Item } from '@glassine/core/library/item';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import type { DragPoint } from '../../../services/types/library';
import { useServices } from '../../../services/useServices';
import { useAttempt } from '../../../state/library/useAttempt';
import { useOpenWorkspace } from '../../../state/workspaces/useWorkspace';
import { size } from '../../../theme';
import { moveWithUndo } from '../actions/organise';
import type { GridRef } from '../grid/useBringIntoView';
import type { ShownFolder } from '../shownFolder';

export interface Drag {
  items: readonly Item[];
  /** Where the items would go if let go now: null for the root, undefined for nowhere. */
  targetId: string | null | undefined;
  pointer: SharedValue<{ x: number; y: number }>;
}

/** Moves an item, or the selection that it is in, when it is dropped on a folder or a breadcrumb. */
export function useDragToMove(folder: ShownFolder): Drag | undefined {
  const { desktop } = useServices();
  const open = useOpenWorkspace();
  const attempt = useAttempt();
  const pointer = useSharedValue({ x: 0, y: 0 });
  const [drag, setDrag] = useState<Drag>();

  function dragOf(itemId: string, { folderId }: DragPoint): Drag {
    const { selection, items: shown = [] } = folder;
    const items = selection.has(itemId) ? selection.items : shown.filter(({ id }) => id === itemId);
    const leadsNowhere = folderId === folder.id || items.some(({ id }) => id === folderId);
    return { items, targetId: leadsNowhere ? undefined : folderId, pointer };
  }

  const onMove = useEffectEvent((itemId: string, point: DragPoint) => {
    const next = dragOf(itemId, point);
    pointer.set(point);
    if (next.items.length > 0 && (!drag || drag.targetId !== next.targetId)) setDrag(next);
  });

  const onEnd = useEffectEvent((itemId: string, point?: DragPoint) => {
    setDrag(undefined);
    const { items = [], targetId } = point ? dragOf(itemId, point) : {};
    if (items.length > 0 && targetId !== undefined)
      attempt(() => moveWithUndo(open, items, targetId));
  });

  const isOn = useIsFocused() && folder.canAdd;
  useEffect(() => {
    if (!isOn) return undefined;
    return desktop?.onDrag({
      onMove: (...call) => onMove(...call),
      onEnd: (...call) => onEnd(...call),
    });
  }, [desktop, isOn]);
  return drag;
}

/** Folders are at the top, so holding a drag near the header scrolls up to them. */
export function useScrollWhileDragging(list: GridRef, drag: Drag | undefined): void {
  const edge = useScreenLayout().top + size.touch;
  const pointer = drag?.pointer;
  useEffect(() => {
    if (!pointer) return undefined;
    let frame = requestAnimationFrame(function step() {
      const reach = edge - pointer.get().y;
      const offset = list.current?.getAbsoluteLastScrollOffset() ?? 0;
      if (reach > 0) list.current?.scrollToOffset({ offset: offset - reach, animated: false });
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [list, pointer, edge]);
}
