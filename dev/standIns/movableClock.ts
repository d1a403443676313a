import { systemClock, type Clock } from '@glassine/core/clock';

/** Keeps real time, and can be pushed ahead of it. */
export interface MovableClock extends Clock {
  advance(ms: number): void;
}

export function createMovableClock(): MovableClock {
  let aheadMs = 0;
  return {
    ...systemClock,
    now: () => systemClock.now() + aheadMs,
    advance(ms) {
      aheadMs += ms;
    },
  };
}
