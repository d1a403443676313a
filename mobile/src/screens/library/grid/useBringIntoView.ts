import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { rowHolding, type GridRow } from './gridRows';

export type GridRef<Row = GridRow> = RefObject<FlashListRef<Row> | null>;

/** Scrolls no further than it takes to bring an item clear of the header and the dock. */
export function useBringIntoView<Row extends GridRow>(
  grid: GridRef<Row>,
  rows: readonly Row[],
): (itemId: string) => void {
  const clear = useScreenLayout();
  return (itemId) => {
    const list = grid.current;
    const row = list?.getLayout(rowHolding(rows, itemId));
    if (!list || !row) return;
    const top = list.getFirstItemOffset() + row.y;
    const least = top + row.height + clear.bottom - list.getWindowSize().height;
    const offset = Math.min(Math.max(list.getAbsoluteLastScrollOffset(), least), top - clear.top);
    list.scrollToOffset({ offset, animated: false });
  };
}
