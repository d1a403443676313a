import type { KeyPress } from '../../types/library';
import { markAt } from './marks';

const isTaken = ({ target, defaultPrevented, altKey }: KeyboardEvent): boolean =>
  defaultPrevented ||
  altKey ||
  (target instanceof Element && target.matches('input, textarea, [role="slider"]')) ||
  document.querySelector('[role="dialog"], [role="menu"]') !== null;

let chosenId: string | undefined;

export function onKey(handler: (press: KeyPress) => boolean): () => void {
  function listener(event: KeyboardEvent): void {
    if (isTaken(event)) return;
    const { key, shiftKey: shift, metaKey, ctrlKey, target } = event;
    const itemId = markAt(target, 'item');
    const press = {
      key,
      shift,
      command: metaKey || ctrlKey,
      itemId,
      isItemChosen: itemId === chosenId,
    };
    if (handler(press)) event.preventDefault();
  }
  const listening = new AbortController();
  const { signal } = listening;
  document.addEventListener('keydown', listener, { signal });
  document.addEventListener('focusin', ({ target }) => (chosenId = markAt(target, 'item')), {
    signal,
  });
  return () => listening.abort();
}

export function focusItem(itemId: string): boolean {
  // Covered screens stay in the page, but what they hold cannot take the focus.
  for (const element of document.querySelectorAll<HTMLElement>(`[data-item="${itemId}"]`)) {
    element.focus({ preventScroll: true });
  }
  chosenId = itemId;
  return markAt(document.activeElement, 'item') === itemId;
}
