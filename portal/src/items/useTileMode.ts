import type { RefObject } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { useWindowEvent } from '../kit/useWindowEvent';
import { openList } from '../lightbox/opening';
import { closeOnBack } from '../link/place';
import type { FileActions } from './Tile';
import { tilePicker } from './tilePicker';

/** Gives every tile these buttons in place of its own, until Back or Escape. The ref is the bar's. */
export function useTileMode(Actions: FileActions, onLeave: () => void): RefObject<HTMLElement> {
  const bar = useRef<HTMLElement>(null);
  const [leave] = useState(() => onLeave);
  useLayoutEffect(() => {
    tilePicker.value = Actions;
    bar.current?.focus({ preventScroll: true });
    // A cover may fill the window, with every tile below it.
    const browser = bar.current?.closest('.browser');
    if (browser && browser.getBoundingClientRect().y > 0) browser.scrollIntoView();
    return () => void (tilePicker.value = null);
  }, [Actions]);
  useLayoutEffect(() => closeOnBack(leave), [leave]);
  useWindowEvent('keydown', ({ key, target }) => {
    const isCovered = openList.value !== null || (target as Element).closest('dialog');
    if (key === 'Escape' && !isCovered) leave();
  });
  return bar;
}
