import { isApiError } from '../../api/errors';
import { SilenceError, untilSilent } from '../../api/transport/silence';
import { pause, throwIfCancelled } from '../../cancelling';
import { MINUTE, SECOND, type Clock } from '../../clock';
import { backOffMs, type BackOff } from '../../pacing';
import { UploadError, causeOf, isTemporaryCause, type Cause } from '../failures';

const FAILURES_TO_STALL = 3;
const BACK_OFF: BackOff = { firstMs: SECOND, longestMs: MINUTE };

/** Fails with `cause` if `work` goes silent. */
export function whileHeard<T>(
  clock: Clock,
  signal: AbortSignal,
  cause: Cause,
  work: (signal: AbortSignal, heard: () => void) => Promise<T>,
): Promise<T> {
  return untilSilent(signal, work, clock).catch((error: unknown) => {
    throw error instanceof SilenceError ? new UploadError(cause) : error;
  });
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
      if (isApiError(error) && [429, 503].includes(error.status)) {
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
