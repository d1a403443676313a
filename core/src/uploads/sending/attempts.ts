import { TIMEOUT_MS } from '../../api/transport/client';
import { isApiError } from '../../api/errors';
import { pause, throwIfCancelled, unlessCancelled, within } from '../../cancelling';
import { MINUTE, SECOND, type Clock } from '../../clock';
import { backOffMs, type BackOff } from '../../pacing';
import { UploadError, causeOf, isBusyStatus, isTemporaryCause, type Cause } from '../failures';

const FAILURES_TO_STALL = 3;
const BACK_OFF: BackOff = { firstMs: SECOND, longestMs: MINUTE };

/** A timer this late means that the device slept, not that the other end was silent. */
const OVERSLEPT_MS = 10 * SECOND;

/** Fails with `cause` after 30 s in which `work` has not called `heard`, however long it has run. */
export async function whileHeard<T>(
  clock: Clock,
  outer: AbortSignal,
  cause: Cause,
  work: (signal: AbortSignal, heard: () => void) => Promise<T>,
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
    throw controller.signal.aborted && !outer.aborted ? new UploadError(cause) : error;
  } finally {
    stopTimer();
    controller.abort();
  }
}

/** Tries three times with back-off. A busy server is waited out, and spends none of the three. */
export async function withRetries<T>(
  clock: Clock,
  signal: AbortSignal,
  attempt: (failedBefore: boolean) => Promise<T>,
): Promise<T> {
  let firstFailure: unknown;
  for (let failures = 0, waits = 0; ;) {
    try {
      return await attempt(failures > 0);
    } catch (error) {
      throwIfCancelled(signal);
      if (isApiError(error) && isBusyStatus(error.status)) {
        const askedMs = Math.min((error.retryAfterSeconds ?? 0) * SECOND, BACK_OFF.longestMs);
        await pause(clock, backOffMs(BACK_OFF, waits++, askedMs), signal);
        continue;
      }
      if (!isTemporaryCause(causeOf(error))) throw error;
      // Later tries start by asking what arrived, so the first says most about the cause.
      firstFailure ??= error;
      if (++failures === FAILURES_TO_STALL) throw firstFailure;
      await pause(clock, backOffMs(BACK_OFF, failures - 1), signal);
    }
  }
}
