import dayjs from 'dayjs';
import { ascending, difference, merged, remembered } from '../lists';
import { isFile, isFolder, type Item } from './item';
import { fold, nameKeys, orderKey } from './nameKeys';

export const SORT_FIELDS = ['name', 'captured', 'added', 'size'] as const;

export interface SortOrder {
  by: (typeof SORT_FIELDS)[number];
  descending: boolean;
}

const addedOnWallClock = new WeakMap<Item, string>();

/** The camera's wall clock, so that two cameras agree although only one recorded its time zone. */
export const cameraTime = (item: Item): string | undefined => item.record.capturedAt?.slice(0, 19);

function captureTime(item: Item): string {
  return (
    cameraTime(item) ??
    remembered(addedOnWallClock, item, () => dayjs(item.createdAt).format('YYYY-MM-DDTHH:mm:ss'))
  );
}

const VALUES: Record<SortOrder['by'], (item: Item) => string | number> = {
  name: () => 0,
  captured: captureTime,
  added: (item) => item.createdAt,
  size: (item) => (item.kind === 'file' ? item.sizeBytes : 0),
};

export const compareNames = (a: string, b: string): number =>
  ascending(orderKey(fold(a)), orderKey(fold(b)));

interface Ranked<Sorted extends Item> {
  item: Sorted;
  value: string | number;
  name: string;
}

/**
 * Folders first. Ties go by name, and `folderSize` lets folders be ordered by size too. It remembers
 * its last answer, so an upload into a folder of thousands sorts only what has arrived.
 */
export function createSorter<Sorted extends Item>(
  { by, descending }: SortOrder,
  folderSize?: (folderId: string) => number,
): (items: readonly Sorted[]) => Sorted[] {
  const direction = descending ? -1 : 1;
  const compare = (a: Ranked<Sorted>, b: Ranked<Sorted>): number =>
    direction * (ascending(a.value, b.value) || ascending(a.name, b.name)) ||
    ascending(a.item.id, b.item.id);
  const valueOf = (item: Item): string | number =>
    by === 'size' && isFolder(item) && folderSize ? folderSize(item.id) : VALUES[by](item);
  const rank = (items: Sorted[]): Ranked<Sorted>[] =>
    items.map((item) => ({ item, value: valueOf(item), name: nameKeys(item).order })).sort(compare);

  let given: Sorted[] = [];
  let files: Ranked<Sorted>[] = [];
  return (items) => {
    const latest = items.filter(isFile);
    const { left, arrived } = difference(given, latest);
    const stayed = left.size > 0 ? files.filter(({ item }) => !left.has(item)) : files;
    given = latest;
    files = merged(stayed, rank(arrived), compare);
    return [...rank(items.filter(isFolder)), ...files].map(({ item }) => item);
  };
}

export const sortItems = <Sorted extends Item>(
  items: readonly Sorted[],
  order: SortOrder,
): Sorted[] => createSorter<Sorted>(order)(items);
