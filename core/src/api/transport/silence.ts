import { throwIfCancelled, unlessCancelled, within } from '../../cancelling';
import { SECOND, systemClock, type Clock } from '../../clock';
import { TIMEOUT_MS } from './client';

/** A timer this late means that the device slept, not that the other end was silent. */
const OVERSLEPT_MS = 10 * SECOND;

export class SilenceError extends Error {
  override name = 'SilenceError';
}

/** Fails with a `SilenceError` after 30 s in which `work` has not called `heard`, however long it runs. */
export async function untilSilent<T>(
  outer: AbortSignal | undefined,
  work: (signal: AbortSignal, heard: () => void) => Promise<T>,
  clock: Clock = systemClock,
): Promise<T> {
  throwIfCancelled(outer);
  const controller = within(outer);
  let heardAt = clock.now();
  let sleepExcused = false;
  let stopTimer = clock.after(TIMEOUT_MS, check);

  function check(): void {
    if (clock.now() - heardAt > TIMEOUT_MS + OVERSLEPT_MS && !sleepExcused) {
      sleepExcused = true;
      heardAt = clock.now();
    }
    const left = Math.min(TIMEOUT_MS, heardAt + TIMEOUT_MS - clock.now());
    if (left > 0) stopTimer = clock.after(left, check);
    else controller.abort();
  }

  function heard(): void {
    heardAt = clock.now();
    sleepExcused = false;
  }

  try {
    return await unlessCancelled(work(controller.signal, heard), controller.signal);
  } catch (error) {
    throw controller.signal.aborted && !outer?.aborted ? new SilenceError() : error;
  } finally {
    stopTimer();
    controller.abort();
  }
}
