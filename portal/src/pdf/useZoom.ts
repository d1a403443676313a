import { clamp } from '@glassine/core/clamp';
import type { Point } from '@glassine/core/signatures/handwriting/ink';
import type { JSX, RefObject } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';

export const LEAST_ZOOM = 0.5;
export const MOST_ZOOM = 5;

interface Zoom {
  zoom: number;
  zoomBy(factor: number): void;
  /** For the scroller: a pinch, and the wheel with Ctrl, which is how a trackpad pinches. */
  gestures: JSX.DOMAttributes<HTMLDivElement>;
}

/** Zooms the scroller's content, keeping the point between the fingers where it is. */
export function useZoom(scroller: RefObject<HTMLElement>): Zoom {
  const [zoom, setZoom] = useState(1);
  const restore = useRef<() => void>();
  const spread = useRef(0);

  useLayoutEffect(() => restore.current?.(), [zoom]);

  function zoomBy(factor: number, around?: Point): void {
    const view = scroller.current;
    const content = view?.firstElementChild;
    if (!view || !content) return;
    const frame = view.getBoundingClientRect();
    const { x, y } = around ?? { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
    const before = content.getBoundingClientRect();
    restore.current = () => {
      const after = content.getBoundingClientRect();
      view.scrollBy(
        after.x + ((x - before.x) / before.width) * after.width - x,
        after.y + ((y - before.y) / before.height) * after.height - y,
      );
    };
    setZoom((current) => clamp(current * factor, LEAST_ZOOM, MOST_ZOOM));
  }

  const gestures: Zoom['gestures'] = {
    onWheel(event) {
      if (!event.ctrlKey) return;
      event.preventDefault();
      zoomBy(Math.exp(-clamp(event.deltaY, -25, 25) / 100), { x: event.clientX, y: event.clientY });
    },
    onTouchStart() {
      spread.current = 0;
    },
    onTouchMove(event) {
      const [a, b] = [event.touches[0], event.touches[1]];
      if (!a || !b) return;
      if (event.cancelable) event.preventDefault();
      const distance = Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
      const between = { x: (a.clientX + b.clientX) / 2, y: (a.clientY + b.clientY) / 2 };
      if (spread.current > 0) zoomBy(distance / spread.current, between);
      spread.current = distance;
    },
  };

  return { zoom, zoomBy, gestures };
}
