import { systemClock } from '../../clock';
import { TIMEOUT_MS } from './client';

/** Aborts a transfer that goes quiet, however long it has run. It calls `heard` on progress. */
export async function untilSilent<T>(
  outer: AbortSignal | undefined,
  transfer: (signal: AbortSignal, heard: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let cancelTimer: (() => void) | null = systemClock.after(TIMEOUT_MS, abort);

  function heard(): void {
    // Throttled progress events can trail the end of the transfer.
    if (!cancelTimer) return;
    cancelTimer();
    cancelTimer = systemClock.after(TIMEOUT_MS, abort);
  }

  if (outer?.aborted) abort();
  outer?.addEventListener('abort', abort);
  try {
    return await transfer(controller.signal, heard);
  } finally {
    cancelTimer();
    cancelTimer = null;
    outer?.removeEventListener('abort', abort);
  }
}
