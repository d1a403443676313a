import { SECOND } from '@glassine/core/clock';
import { signal } from '@preact/signals';

const SHOWN_MS = 5 * SECOND;

interface Toast {
  message: string;
  action?: { label: string; run: () => void };
}

export const currentToast = signal<Toast | null>(null);

/** Says something briefly, in place of whatever was being said. */
export function toast(message: string, options: Omit<Toast, 'message'> = {}): void {
  const shown = { message, ...options };
  currentToast.value = shown;
  setTimeout(
    () => {
      if (currentToast.value === shown) currentToast.value = null;
    },
    options.action ? 2 * SHOWN_MS : SHOWN_MS,
  );
}
