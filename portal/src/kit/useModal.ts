import type { RefObject } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';

/** The page stops scrolling under a dialog, and must not widen when its scrollbar goes. */
function measureScrollbar(): void {
  const root = document.documentElement;
  root.style.setProperty('--scrollbar-width', `${Math.max(0, innerWidth - root.clientWidth)}px`);
}

/** Holds a `<dialog>` open while it is mounted. The browser traps the focus and gives it back. */
export function useModal(): RefObject<HTMLDialogElement> {
  const ref = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = ref.current;
    if (!document.querySelector('dialog[open]')) measureScrollbar();
    dialog?.showModal();
    return () => dialog?.close();
  }, []);
  return ref;
}
