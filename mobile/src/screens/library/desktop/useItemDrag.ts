import type { Item } from '@glassine/core/library/item';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import type { DragPoint } from '../../../services/types/library';
import { useServices } from '../../../services/useServices';
import { size } from '../../../theme';

/** Where the items would go if let go now: null for the root, undefined for nowhere. */
type TargetId = string | null | undefined;

export interface Drag {
  items: readonly Item[];
  targetId: TargetId;
  pointer: SharedValue<{ x: number; y: number }>;
}

interface DragRules {
  isOn: boolean;
  items: readonly Item[] | undefined;
  selection: { items: readonly Item[]; has(itemId: string): boolean };
  targetAt(point: DragPoint): TargetId;
  onDrop(items: readonly Item[], targetId: string | null): void;
}

/** Drags an item, or the selection that it is in, with the mouse. Nothing drops onto itself. */
export function useItemDrag(rules: DragRules): Drag | undefined {
  const { desktop } = useServices();
  const pointer = useSharedValue({ x: 0, y: 0 });
  const [drag, setDrag] = useState<Drag>();

  function dragOf(itemId: string, point: DragPoint): Drag {
    const { selection, items: shown = [] } = rules;
    const items = selection.has(itemId) ? selection.items : shown.filter(({ id }) => id === itemId);
    const targetId = rules.targetAt(point);
    const isOntoItself = items.some(({ id }) => id === targetId);
    return { items, targetId: isOntoItself ? undefined : targetId, pointer };
  }

  const onMove = useEffectEvent((itemId: string, point: DragPoint) => {
    const next = dragOf(itemId, point);
    pointer.set(point);
    if (next.items.length > 0 && (!drag || drag.targetId !== next.targetId)) setDrag(next);
  });

  const onEnd = useEffectEvent((itemId: string, point?: DragPoint) => {
    setDrag(undefined);
    const { items = [], targetId } = point ? dragOf(itemId, point) : {};
    if (items.length > 0 && targetId !== undefined) rules.onDrop(items, targetId);
  });

  const isOn = useIsFocused() && rules.isOn;
  useEffect(() => {
    if (!isOn) return undefined;
    return desktop?.onDrag({
      onMove: (...call) => onMove(...call),
      onEnd: (...call) => onEnd(...call),
    });
  }, [desktop, isOn]);
  return drag;
}

/** Holding a drag near the header scrolls up, and near the window's foot scrolls down. */
export function useScrollWhileDragging<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  drag: Drag | undefined,
): void {
  const top = useScreenLayout().top + size.touch;
  const bottom = useWindowDimensions().height - size.touch;
  const pointer = drag?.pointer;
  useEffect(() => {
    if (!pointer) return undefined;
    let frame = requestAnimationFrame(function step() {
      const { y } = pointer.get();
      const reach = Math.min(y - top, 0) + Math.max(y - bottom, 0);
      const offset = (list.current?.getAbsoluteLastScrollOffset() ?? 0) + reach;
      if (reach !== 0) list.current?.scrollToOffset({ offset, animated: false });
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [list, pointer, top, bottom]);
}
