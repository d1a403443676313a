import { isTemporary } from '@glassine/core/api/errors';
import { FIRST_PAGE_SIZE } from '@glassine/core/api/contracts/visitors';
import { SECOND } from '@glassine/core/clock';
import { useCallback, useEffect, useMemo } from 'preact/hooks';
import { createCollection, type Collection } from '../items/collection';
import { numbered } from '../items/numbered';
import { pagesOf } from '../items/useCollection';
import { useAsync } from '../kit/useAsync';
import { useLink } from '../link/useLink';

const CHECK_EVERY_MS = 20 * SECOND;

interface Folder {
  collection: Collection | undefined;
  error: unknown;
  retry: () => void;
}

/** A folder of the link, kept up to date while it is looked at. One seen before shows at once. */
export function useFolder(folderId: string | undefined): Folder {
  const link = useLink();
  const seen = useMemo(
    () =>
      new Map([
        [undefined as string | undefined, createCollection(pagesOf(link), link.listing, numbered)],
      ]),
    [link],
  );

  const { error, retry } = useAsync(
    useCallback(async () => {
      if (seen.has(folderId)) return;
      const readPage = pagesOf(link, folderId);
      const firstPage = await readPage({ offset: 0, limit: FIRST_PAGE_SIZE });
      seen.set(folderId, createCollection(readPage, firstPage, numbered));
    }, [link, seen, folderId]),
  );
  const collection = seen.get(folderId);

  useEffect(() => {
    function check(): void {
      if (document.hidden) return;
      collection?.refresh().catch((refusal: unknown) => {
        if (isTemporary(refusal)) return;
        seen.delete(folderId);
        retry();
      });
    }
    const timer = setInterval(check, CHECK_EVERY_MS);
    document.addEventListener('visibilitychange', check);
    return () => {
      clearInterval(timer);
      document.removeEventListener('visibilitychange', check);
    };
  }, [collection, seen, folderId, retry]);

  return { collection, error, retry };
}
