import type { Clock } from './clock';

/** For background work whose failure is shown elsewhere, or mended by the next attempt. */
export const ignoreFailure = (): void => undefined;

export interface BackOff {
  firstMs: number;
  longestMs: number;
}

/** How long to wait after a failure: twice as long as the time before, and at least what was asked. */
export function backOffMs(
  { firstMs, longestMs }: BackOff,
  waitsSoFar: number,
  askedMs = 0,
): number {
  return Math.max(askedMs, Math.min(firstMs * 2 ** waitsSoFar, longestMs));
}

/** Never runs `work` twice at once. Callers that arrive meanwhile share one run that starts after. */
export function oneAtATime<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;
  return () => {
    if (!waiting) {
      waiting = last.then(() => {
        waiting = undefined;
        return work();
      });
      last = waiting.catch(ignoreFailure);
    }
    return waiting;
  };
}

/** Runs `work` in the background: at once, and if asked again, after a rest of `gapMs`. */
export function paced(clock: Clock, gapMs: number, work: () => Promise<unknown>): () => void {
  let state: 'idle' | 'busy' | 'asked again' = 'idle';

  function rested(): void {
    const isAsked = state === 'asked again';
    state = 'idle';
    if (isAsked) ask();
  }

  function ask(): void {
    state = state === 'idle' ? 'busy' : 'asked again';
    if (state === 'busy') {
      void work()
        .catch(ignoreFailure)
        .then(() => clock.after(gapMs, rested));
    }
  }

  return ask;
}
