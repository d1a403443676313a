import type { KeyPress } from '../../types/library';
import { markAt } from './marks';

const isTaken = ({ target, defaultPrevented, altKey }: KeyboardEvent): boolean =>
  defaultPrevented ||
  altKey ||
  (target instanceof Element && target.matches('input, textarea, [role="slider"]')) ||
  document.querySelector('[role="dialog"], [role="menu"]') !== null;

export function onKey(handler: (press: KeyPress) => boolean): () => void {
  function listener(event: KeyboardEvent): void {
    if (isTaken(event)) return;
    const { key, shiftKey: shift, metaKey, ctrlKey, target } = event;
    const press = { key, shift, command: metaKey || ctrlKey, itemId: markAt(target, 'item') };
    if (handler(press)) event.preventDefault();
  }
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
}

export function focusItem(itemId: string): boolean {
  // Covered screens stay in the page, but what they hold cannot take the focus.
  for (const element of document.querySelectorAll<HTMLElement>(`[data-item="${itemId}"]`)) {
    element.focus({ preventScroll: true });
  }
  return markAt(document.activeElement, 'item') === itemId;
}
