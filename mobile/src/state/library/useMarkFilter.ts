import {
  choicesAmong,
  isFiltering,
  markedPhotos,
  photosMatching,
  type MarkChoices,
  type MarkFilter,
} from '@glassine/core/catalogue/markFilter';
import type { FileItem } from '@glassine/core/library/item';
import type { Library } from '@glassine/core/library/library';
import { createSorter } from '@glassine/core/library/sortItems';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../store';

export interface MarkFiltering {
  filter: MarkFilter;
  setFilter(filter: MarkFilter): void;
  choices: MarkChoices;
  /** The folder's photos that match, subfolders included. Undefined while nothing is asked for. */
  found: FileItem[] | undefined;
}

export function useMarkFilter(
  library: Library,
  folderId: string | null,
  isOn = true,
): MarkFiltering {
  const [filter, setFilter] = useState<MarkFilter>({});
  const order = useAppSelector((state) => state.libraryView.order);
  const sort = useMemo(() => createSorter<FileItem>(order), [order]);
  const isNeeded = isOn || isFiltering(filter);
  // Part of an index would give part of the answer.
  const marked = useMemo(
    () => (isNeeded && library.isComplete ? markedPhotos(library, folderId) : []),
    [isNeeded, library, folderId],
  );
  const choices = useMemo(() => choicesAmong(marked), [marked]);
  const found = useMemo(
    () => (isFiltering(filter) ? sort(photosMatching(marked, filter)) : undefined),
    [filter, marked, sort],
  );
  return { filter, setFilter, choices, found };
}
