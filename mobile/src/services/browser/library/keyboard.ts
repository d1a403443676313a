import type { KeyPress } from '../../types/library';
import { markAt } from './marks';

/** Fields keep their keys to themselves, so this one is heard on its way down to them. */
const isSearchKey = ({ key, metaKey, ctrlKey }: KeyboardEvent): boolean =>
  (metaKey || ctrlKey) && key.toLowerCase() === 'k';

const isInField = ({ target }: KeyboardEvent): boolean =>
  target instanceof Element && target.matches('input, textarea, [role="slider"]');

const isTaken = (event: KeyboardEvent): boolean =>
  event.defaultPrevented ||
  event.altKey ||
  (isInField(event) && !isSearchKey(event)) ||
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
  document.addEventListener('keydown', (event) => isSearchKey(event) && listener(event), {
    signal,
    capture: true,
  });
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
