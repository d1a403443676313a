import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { size } from '../../../theme';
import { rowHolding } from '../../library/grid/gridRows';
import type { PhotoLine } from './photoLines';

const MOST_TRIES = 5;

interface PlaceInList {
  /** The name of the section at the top. */
  current: string | undefined;
  goTo(sectionName: string): void;
  onScroll(): void;
}

/** Follows which section is in view, jumps to another, and keeps the place when `look` changes. */
export function usePlaceInList(
  list: RefObject<FlashListRef<PhotoLine> | null>,
  lines: readonly PhotoLine[],
  look: string,
): PlaceInList {
  const { top } = useScreenLayout();
  const [current, setCurrent] = useState<string>();
  const [wanted, want] = useState<{ name: string }>();
  const jumps = useRef(0);
  const topLine = useRef<PhotoLine>(undefined);

  function onScroll(): void {
    const view = list.current;
    if (!view) return;
    const offset = view.getAbsoluteLastScrollOffset();
    const edge = offset + top + size.row - view.getFirstItemOffset();
    let index = Math.max(0, view.getFirstVisibleIndex());
    while ((view.getLayout(index + 1)?.y ?? Infinity) < edge) index++;
    topLine.current = index > 1 ? lines[index] : undefined;
    setCurrent(lines[index]?.section.name);
  }

  const show = useEffectEvent(async (name: string, fileId?: string) => {
    const index = fileId
      ? rowHolding(lines, fileId)
      : lines.findIndex(({ section }) => section.name === name);
    const jump = ++jumps.current;
    if (index <= 0) list.current?.scrollToTop({ animated: false });
    // Arriving corrects the estimates of the rows above, which moves the row again.
    for (let tries = 0, y; index > 0 && tries < MOST_TRIES && y !== list.current?.getLayout(index)?.y; tries++) {
      y = list.current?.getLayout(index)?.y;
      await list.current?.scrollToIndex({ index, viewOffset: -top });
      if (jump !== jumps.current) return;
    }
    // A short last section cannot reach the top.
    setCurrent(name);
  });

  // After a render, so that a filter which hid the section has been lifted.
  useEffect(() => {
    if (wanted) void show(wanted.name);
  }, [wanted]);

  useEffect(() => {
    if (topLine.current) void show(topLine.current.section.name, topLine.current.items[0]?.id);
  }, [look]);

  return { current: current ?? lines[0]?.section.name, goTo: (name) => want({ name }), onScroll };
}
