import { ascending, difference, merged } from '../lists';
import { isFile, isFolder, type Item } from './item';
import { fold, nameKeys, orderKey } from './nameKeys';
import { timelineOf, type ClockShifts } from './timeline';

export const SORT_FIELDS = ['name', 'captured', 'added', 'size'] as const;

export interface SortOrder {
  by: (typeof SORT_FIELDS)[number];
  descending: boolean;
  clockShifts?: ClockShifts;
}

/** What the camera's clock showed, to the second, which an export of the photo keeps. */
export const cameraTime = ({ record: { capturedAt } }: Item): string | undefined =>
  capturedAt?.endsWith('Z') ? undefined : capturedAt?.slice(0, 19);

type ValueOf = (item: Item) => number;

const VALUES: Record<Exclude<SortOrder['by'], 'captured'>, ValueOf> = {
  name: () => 0,
  added: (item) => item.createdAt,
  size: (item) => (item.kind === 'file' ? item.sizeBytes : 0),
};

export const compareNames = (a: string, b: string): number =>
  ascending(orderKey(fold(a)), orderKey(fold(b)));

interface Ranked<Sorted extends Item> {
  item: Sorted;
  value: number;
  name: string;
}

/**
 * Folders first. Ties go by name, and `folderSize` lets folders be ordered by size too. It remembers
 * its last answer, so an upload into a folder of thousands sorts only what has arrived.
 */
export function createSorter<Sorted extends Item>(
  { by, descending, clockShifts }: SortOrder,
  folderSize?: (folderId: string) => number,
): (items: readonly Sorted[]) => Sorted[] {
  const direction = descending ? -1 : 1;
  const compare = (a: Ranked<Sorted>, b: Ranked<Sorted>): number =>
    direction * (ascending(a.value, b.value) || ascending(a.name, b.name)) ||
    ascending(a.item.id, b.item.id);
  const rank = (items: Sorted[], valueOf: ValueOf): Ranked<Sorted>[] =>
    items.map((item) => ({ item, value: valueOf(item), name: nameKeys(item).order })).sort(compare);

  function valuesAmong(all: Item[]): ValueOf {
    if (by === 'captured') return timelineOf(all, clockShifts);
    if (by !== 'size' || !folderSize) return VALUES[by];
    return (item) => (isFolder(item) ? folderSize(item.id) : VALUES.size(item));
  }

  let given: Sorted[] = [];
  let files: Ranked<Sorted>[] = [];
  return (items) => {
    const latest = items.filter(isFile);
    const { left, arrived } = difference(given, latest);
    const stayed = left.size > 0 ? files.filter(({ item }) => !left.has(item)) : files;
    const valueOf = valuesAmong(latest);
    // A newcomer can tell in which time zone the others were shot.
    const hasMoved = by === 'captured' && stayed.some(({ item, value }) => valueOf(item) !== value);
    given = latest;
    files = hasMoved ? rank(latest, valueOf) : merged(stayed, rank(arrived, valueOf), compare);
    return [...rank(items.filter(isFolder), valueOf), ...files].map(({ item }) => item);
  };
}

export const sortItems = <Sorted extends Item>(
  items: readonly Sorted[],
  order: SortOrder,
): Sorted[] => createSorter<Sorted>(order)(items);
