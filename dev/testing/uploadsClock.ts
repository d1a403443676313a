import type { Clock } from '@glassine/core/clock';

interface ManualClock extends Clock {
  advance(ms: number): void;
  /** Goes straight to the next timer, and says whether there was one. */
  skipAhead(): boolean;
}

/** Stands still until it is moved. Unlike fake timers, it leaves the server beside it on real time. */
export function createManualClock(): ManualClock {
  const timers = new Set<{ at: number; action(): void }>();
  let now = 0;

  function fireNext(until: number): boolean {
    const [next] = [...timers].sort((one, other) => one.at - other.at);
    if (!next || next.at > until) return false;
    timers.delete(next);
    now = next.at;
    next.action();
    return true;
  }

  return {
    now: () => now,
    after(delayMs, action) {
      const timer = { at: now + delayMs, action };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(ms) {
      const until = now + ms;
      while (fireNext(until));
      now = until;
    },
    skipAhead: () => fireNext(Infinity),
  };
}
