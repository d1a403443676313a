import type { ComingFiles } from '@glassine/core/api/contracts/visitors';
import { openLink, type OpenedLink } from '@glassine/core/visitors/openLink';
import { useCallback, useState } from 'preact/hooks';
import type { Collection } from '../items/collection';
import { useCollection } from '../items/useCollection';
import { useAsync } from '../kit/useAsync';
import { place } from '../link/place';
import { useLink } from '../link/useLink';
import { streamingSettled } from './browserDownloads';
import { placeFiles, placeFilesAfresh, type PlacedFile } from './sharedFiles';

interface Gathered {
  files: PlacedFile[];
  coming?: ComingFiles;
}

export const hasOriginal = ({ file }: PlacedFile): boolean => !file.awaitsOriginal;

async function gather(
  link: OpenedLink,
  collection: Collection,
  signal: AbortSignal,
): Promise<Gathered> {
  // An open page hears neither of each original as it arrives, nor of files that have yet to show.
  const [now] = await Promise.all([
    link.gallery && openLink(link.api, link.cipher, link.address),
    collection.loadAll(),
    streamingSettled,
  ]);
  const known = await placeFiles(
    link,
    [...collection.files.value, ...collection.folders.value],
    signal,
  );
  const isCurrent = now
    ? now.listing.edition === collection.listing.value.edition
    : known.every(hasOriginal);
  const files = isCurrent ? known : await placeFilesAfresh(link, place.value.folderId, signal);
  return { files, coming: now?.gallery?.coming };
}

/** Every file in the collection and its folders, as of now. */
export function useAllFiles(): Partial<Gathered> & { error: unknown; retry: () => void } {
  const link = useLink();
  const collection = useCollection();
  const { value, error, retry } = useAsync(
    useCallback((signal) => gather(link, collection, signal), [link, collection]),
  );

  // A folder's collection changes in place.
  const { edition } = collection.listing.value;
  const [gathered, setGathered] = useState(edition);
  if (edition !== gathered) {
    setGathered(edition);
    retry();
  }
  return { ...value, error, retry };
}
