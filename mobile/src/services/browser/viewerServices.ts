import type { ServiceFactory } from '../types/general';
import type { ViewerCommands, ViewerServices } from '../types/viewer';

const KEY_ZOOM = 1.5;
const WHEEL_PIXELS_TO_DOUBLE = 300;
/** A trackpad's pinch arrives as the wheel with Ctrl held, in far smaller steps. */
const PINCH_PIXELS_TO_DOUBLE = 70;

const KEYS: Record<string, (commands: ViewerCommands, isHeld: boolean) => unknown> = {
  Delete: ({ remove }, isHeld) => isHeld || remove(),
  Backspace: ({ remove }, isHeld) => isHeld || remove(),
  Escape: ({ close }) => close(),
  ArrowLeft: ({ step }) => step(-1),
  ArrowRight: ({ step }) => step(1),
  '+': ({ zoom }) => zoom(KEY_ZOOM),
  '=': ({ zoom }) => zoom(KEY_ZOOM),
  '-': ({ zoom }) => zoom(1 / KEY_ZOOM),
};

const isCovered = (): boolean => document.querySelectorAll('[aria-modal], [role=menu]').length > 1;

/** A video seeks with the arrows, a pin moves with them, and no key may throw away a half-written reply. */
function isForItsTarget({ target, key }: KeyboardEvent): boolean {
  const isField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  if (target instanceof Element && target.matches('[role=application]')) return true;
  if (key === 'Escape') return isField && target.value !== '';
  return isField || target instanceof HTMLVideoElement;
}

/** A screen may show one file twice, so the tile that is nearest to the opener is taken. */
function nearestTo(opener: Element | null, tiles: Element[]): Element | undefined {
  if (!opener) return tiles[0];
  return tiles.find((tile) => opener.contains(tile)) ?? nearestTo(opener.parentElement, tiles);
}

/** To the file that was viewed last, and never to another file, which Delete would then act on. */
function returnFocus(opener: Element | null, tiles: unknown[]): void {
  const tile = nearestTo(
    opener,
    tiles.filter((view) => view instanceof Element),
  );
  const target =
    tile?.closest('button, [role=button]') ?? (opener?.matches('[data-item]') ? null : opener);
  if (target instanceof HTMLElement) target.focus({ preventScroll: true });
}

function watchViewerInput(commands: ViewerCommands): () => void {
  const opener = document.activeElement;
  const controller = new AbortController();

  function onKey(event: KeyboardEvent): void {
    if (isCovered() || isForItsTarget(event) || event.ctrlKey || event.metaKey || event.altKey)
      return;
    KEYS[event.key]?.(commands, event.repeat);
  }

  function onWheel(event: WheelEvent): void {
    if (isCovered()) return;
    const pixelsToDouble = event.ctrlKey ? PINCH_PIXELS_TO_DOUBLE : WHEEL_PIXELS_TO_DOUBLE;
    const point = { x: event.clientX, y: event.clientY };
    if (commands.zoom(2 ** (-event.deltaY / pixelsToDouble), point)) event.preventDefault();
  }

  addEventListener('keydown', onKey, { signal: controller.signal, capture: true });
  addEventListener('wheel', onWheel, { signal: controller.signal, passive: false });
  return () => {
    controller.abort();
    // The screens behind take focus again only once the viewer has gone.
    queueMicrotask(() => returnFocus(opener, commands.shownTiles()));
  };
}

export const viewerServices: ServiceFactory<ViewerServices> = () => ({ watchViewerInput });
