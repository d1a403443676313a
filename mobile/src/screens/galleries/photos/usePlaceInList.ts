import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { size } from '../../../theme';
import { rowHolding } from '../../library/grid/gridRows';
import type { PhotoLine } from './photoLines';

/** Longer than a browser takes to report a scroll. */
const SETTLE_MS = 120;
const MOST_TRIES = 40;

/** A section's start, or one of its photos. */
interface Place {
  name: string;
  fileId?: string;
}

interface PlaceInList {
  /** The name of the section at the top. */
  current: string | undefined;
  goTo(sectionName: string): void;
  onScroll(): void;
  /** Ends a jump, for something else to scroll. */
  letGo(): void;
}

/** Follows which section is in view, jumps to another, and keeps the place when `look` changes. */
export function usePlaceInList(
  list: RefObject<FlashListRef<PhotoLine> | null>,
  lines: readonly PhotoLine[],
  look: string,
): PlaceInList {
  const { top } = useScreenLayout();
  const [current, setCurrent] = useState<string>();
  const [wanted, want] = useState<Place>();
  const atTop = useRef<Place>(undefined);

  function onScroll(): void {
    const view = list.current;
    if (!view || wanted) return;
    const offset = view.getAbsoluteLastScrollOffset();
    const edge = offset + top + size.row - view.getFirstItemOffset();
    let index = Math.max(0, view.getFirstVisibleIndex());
    while ((view.getLayout(index + 1)?.y ?? Infinity) < edge) index++;
    const line = lines[index];
    atTop.current =
      line && index > 1 ? { name: line.section.name, fileId: line.items[0]?.id } : undefined;
    setCurrent(line?.section.name);
  }

  // Arriving corrects the estimated heights of the rows above, which moves the row again.
  // `scrollToIndex` follows that within one render, and in a long list passes React's limit.
  const scrollTowards = useEffectEvent(({ name, fileId }: Place): boolean => {
    const view = list.current;
    if (!view) return true;
    const index = fileId
      ? rowHolding(lines, fileId)
      : lines.findIndex(({ section }) => section.name === name);
    const row = index > 0 ? view.getLayout(index) : undefined;
    const offset = row ? view.getFirstItemOffset() + row.y - top : 0;
    const toGo = offset - view.getAbsoluteLastScrollOffset();
    const { startIndex, endIndex } = view.computeVisibleIndices();
    const isThere = Math.abs(toGo) < 2 || (toGo > 0 && endIndex === lines.length - 1);
    const isOutdated = isThere && index > 0 && (index < startIndex || index > endIndex);
    // The list places rows only as far as it has drawn, so a visit to its end places them all.
    const end = view.getChildContainerDimensions().height;
    view.scrollToOffset({ offset: isOutdated ? end : offset, animated: false });
    return isThere && !isOutdated;
  });

  useEffect(() => {
    if (!wanted) return undefined;
    // A short last section cannot reach the top.
    setCurrent(wanted.name);
    scrollTowards(wanted);
    let [timesThere, tries] = [0, 0];
    const timer = setInterval(() => {
      timesThere = scrollTowards(wanted) ? timesThere + 1 : 0;
      if (timesThere === 3 || ++tries > MOST_TRIES)
        want((now) => (now === wanted ? undefined : now));
    }, SETTLE_MS);
    return () => clearInterval(timer);
  }, [wanted]);

  useEffect(() => want(atTop.current && { ...atTop.current }), [look]);

  function goTo(name: string): void {
    atTop.current = { name };
    want(atTop.current);
  }

  return {
    current: current ?? lines[0]?.section.name,
    goTo,
    onScroll,
    letGo: () => want(undefined),
  };
}
