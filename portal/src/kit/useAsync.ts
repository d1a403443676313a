import { useCallback, useLayoutEffect, useState } from 'preact/hooks';

interface Outcome<T> {
  value?: T;
  error?: unknown;
}

type Load<T> = (signal: AbortSignal) => Promise<T>;

/** Runs `load` whenever it changes, so give it a stable function. Both fields are empty meanwhile. */
export function useAsync<T>(load: Load<T>): Outcome<T> & { retry: () => void } {
  const [attempt, setAttempt] = useState(0);
  const [settled, setSettled] = useState<{ load: Load<T>; attempt: number; outcome: Outcome<T> }>();

  useLayoutEffect(() => {
    const controller = new AbortController();
    function settle(outcome: Outcome<T>): void {
      if (!controller.signal.aborted) setSettled({ load, attempt, outcome });
    }
    load(controller.signal).then(
      (value) => settle({ value }),
      (error: unknown) => settle({ error }),
    );
    return () => controller.abort();
  }, [load, attempt]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  const isCurrent = settled?.load === load && settled.attempt === attempt;
  return { ...(isCurrent && settled.outcome), retry };
}
