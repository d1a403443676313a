import type { Clock } from './clock';

/** Named as browsers name it, so a dismissed save dialog and a Cancel button look alike. */
export const cancellation = (): Error =>
  Object.assign(new Error('Cancelled'), { name: 'AbortError' });

export const isCancellation = (error: unknown): boolean =>
  error instanceof Error && error.name === 'AbortError';

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw cancellation();
}

/** Stops waiting for work that cannot itself be stopped. */
export function unlessCancelled<T>(work: Promise<T>, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(cancellation());
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    void work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
}

export function pause(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  let stopTimer: () => void;
  const timer = new Promise<void>((resolve) => (stopTimer = clock.after(delayMs, resolve)));
  return unlessCancelled(timer, signal).finally(() => stopTimer());
}

/** A controller that also aborts with `outer`. Abort it when done, which lets go of `outer`. */
export function within(outer?: AbortSignal): AbortController {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  outer?.addEventListener('abort', abort);
  controller.signal.addEventListener('abort', () => outer?.removeEventListener('abort', abort));
  if (outer?.aborted) abort();
  return controller;
}
