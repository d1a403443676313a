import { useCallback, useEffect } from 'preact/hooks';
import { useAsync } from '../kit/useAsync';
import { RETRY_MS } from '../pictures/pictures';
import { whenPainted } from '../pictures/whenPainted';
import type { Collection } from './collection';

/** Fetches the rest of the records once the first screen is drawn, until it has them all. */
export function useRemainingPages(collection: Collection): void {
  const { error, retry } = useAsync(
    useCallback(async () => {
      await whenPainted();
      await collection.loadAll();
    }, [collection]),
  );

  useEffect(() => {
    if (!error) return;
    const timer = setTimeout(retry, RETRY_MS);
    return () => clearTimeout(timer);
  }, [error, retry]);
}
