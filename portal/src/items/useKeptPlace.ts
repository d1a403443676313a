import type { RefObject } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { Box } from './arrange';

/** Keeps the same photograph at the top when the phone is turned or more records arrive. */
export function useKeptPlace(ref: RefObject<HTMLElement>, boxes: Box[]): void {
  const drawn = useRef(boxes);
  // Read before the new boxes are drawn, since a page that shrinks is scrolled by the browser.
  const scrolled = drawn.current === boxes ? 0 : -(ref.current?.getBoundingClientRect().y ?? 0);

  useLayoutEffect(() => {
    const before = drawn.current;
    drawn.current = boxes;
    if (scrolled <= 0 || !ref.current) return;
    const index = before.findIndex(({ top }) => top >= scrolled);
    const [was, is] = [before[index], boxes[index]];
    if (was && is) scrollBy(0, ref.current.getBoundingClientRect().y + scrolled + is.top - was.top);
  }, [ref, boxes, scrolled]);
}
