import type { DragHandlers, DragPoint } from '../../types/library';
import { markAt } from './marks';

/** A press that moves less than this is a click. */
const SLACK_PX = 8;

function pointOf({ clientX: x, clientY: y, target }: PointerEvent): DragPoint {
  const mark = markAt(target, 'folder');
  return { x, y, folderId: mark === '' ? null : mark, itemId: markAt(target, 'item') };
}

function swallow(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

function follow(press: PointerEvent, itemId: string, handlers: DragHandlers): void {
  const ended = new AbortController();
  const options = { capture: true, signal: ended.signal };
  let state: 'pressed' | 'dragging' | 'over' = 'pressed';

  function end(point?: DragPoint): void {
    if (state === 'dragging') handlers.onEnd(itemId, point);
    state = 'over';
  }

  function move(event: PointerEvent): void {
    const distance = Math.hypot(event.clientX - press.clientX, event.clientY - press.clientY);
    if (state === 'pressed' && distance > SLACK_PX) {
      state = 'dragging';
      window.addEventListener('click', swallow, options);
    }
    if (state === 'dragging') handlers.onMove(itemId, pointOf(event));
  }

  function callOff(event: KeyboardEvent): void {
    if (event.key !== 'Escape') return;
    // Otherwise the same press would also end the selection.
    swallow(event);
    end();
  }

  function release(event: PointerEvent): void {
    end(event.type === 'pointerup' ? pointOf(event) : undefined);
    // The click that follows the release must still be swallowed.
    setTimeout(() => ended.abort());
  }

  window.addEventListener('pointermove', move, options);
  window.addEventListener('pointerup', release, options);
  window.addEventListener('pointercancel', release, options);
  window.addEventListener('keydown', callOff, options);
  window.addEventListener('dragstart', swallow, options);
  window.addEventListener('selectstart', swallow, options);
}

/** Follows the pointer itself, since HTML's drag and drop is for files from outside the page. */
export function onDrag(handlers: DragHandlers): () => void {
  function listener(event: PointerEvent): void {
    const itemId = markAt(event.target, 'item');
    const isMainButton = event.pointerType === 'mouse' && event.button === 0 && !event.ctrlKey;
    if (itemId && isMainButton) follow(event, itemId, handlers);
  }
  document.addEventListener('pointerdown', listener);
  return () => document.removeEventListener('pointerdown', listener);
}
