import { isTemporary } from '@glassine/core/api/errors';
import { FIRST_PAGE_SIZE } from '@glassine/core/api/contracts/visitors';
import { useCallback, useEffect, useState } from 'preact/hooks';
import { createCollection, type Collection } from '../items/collection';
import { numbered } from '../items/numbered';
import { pagesOf } from '../items/useCollection';
import { useAsync } from '../kit/useAsync';
import { useLink } from '../link/useLink';
import { linkEvents } from '../link/visit';

/** Undefined for the top of the link. */
type FolderId = string | undefined;

interface Folder {
  collection: Collection | undefined;
  error: unknown;
  retry: () => void;
}

/** A folder of the link, kept up to date while it is looked at. One seen before shows at once. */
export function useFolder(folderId: FolderId): Folder {
  const [link] = useState(useLink());
  const [seen] = useState(
    () =>
      new Map<FolderId, Collection>([
        [undefined, createCollection(pagesOf(link), link.listing, numbered)],
      ]),
  );
  const [unchecked] = useState(() => new Set<FolderId>());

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
      if (!collection || !unchecked.delete(folderId)) return;
      collection.refresh().catch((refusal: unknown) => {
        if (isTemporary(refusal)) return void unchecked.add(folderId);
        seen.delete(folderId);
        retry();
      });
    }
    check();
    return linkEvents.add(({ kind }) => {
      if (kind === 'caughtUp') for (const id of [folderId, ...seen.keys()]) unchecked.add(id);
      check();
    });
  }, [collection, seen, unchecked, folderId, retry]);

  return { collection, error, retry };
}
