import { HOUR, MINUTE, SECOND, type Clock } from '../clock';

export const LOCK_DELAYS = {
  // Android leaves the app to show its passcode prompt, so "at once" would lock in a loop.
  immediately: 10 * SECOND,
  minute: MINUTE,
  fiveMinutes: 5 * MINUTE,
  quarterHour: 15 * MINUTE,
  hour: HOUR,
};

export type LockDelay = keyof typeof LOCK_DELAYS;

/**
 * Follows the app's state, and calls `lock` on a return from too long in the background. Being
 * `inactive` does not count, since the Face ID prompt itself makes the app so.
 */
export function watchAbsence(
  clock: Pick<Clock, 'now'>,
  delay: LockDelay,
  lock: () => void,
): (appState: string) => void {
  let leftAt: number | undefined;
  return (appState) => {
    if (appState === 'background') leftAt ??= clock.now();
    if (appState !== 'active' || leftAt === undefined) return;
    const awayMs = clock.now() - leftAt;
    leftAt = undefined;
    // A negative time means that someone set the clock back.
    if (awayMs >= LOCK_DELAYS[delay] || awayMs < 0) lock();
  };
}
