import type { RefObject } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';

/** Scrolling less than this draws nothing again. */
const STEP = 48;

/** An element's width, and the band of it that is in the window, measured from its own top. */
export interface Frame {
  width: number;
  top: number;
  bottom: number;
}

export function useFrame(ref: RefObject<HTMLElement>): Frame {
  const [frame, setFrame] = useState<Frame>({ width: 0, top: 0, bottom: 0 });

  useLayoutEffect(() => {
    const element = ref.current;
    if (!element) return;
    const measure = (): void => {
      const { width, y } = element.getBoundingClientRect();
      const top = Math.floor(-y / STEP) * STEP;
      const bottom = top + innerHeight + STEP;
      setFrame((last) =>
        last.width === width && last.top === top && last.bottom === bottom
          ? last
          : { width, top, bottom },
      );
    };
    measure();
    const observer = new ResizeObserver(measure);
    observer.observe(element);
    addEventListener('scroll', measure);
    addEventListener('resize', measure);
    return () => {
      observer.disconnect();
      removeEventListener('scroll', measure);
      removeEventListener('resize', measure);
    };
  }, [ref]);

  return frame;
}
