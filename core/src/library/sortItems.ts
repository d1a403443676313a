import dayjs from 'dayjs';
import type { Item } from './item';
import { ascending, remembered } from './lists';
import { fold, nameKeys, orderKey } from './nameKeys';

export const SORT_FIELDS = ['name', 'captured', 'added', 'size'] as const;

export interface SortOrder {
  by: (typeof SORT_FIELDS)[number];
  descending: boolean;
}

const addedOnWallClock = new WeakMap<Item, string>();

/** The camera's wall clock, so that two cameras agree although only one recorded its time zone. */
function captureTime(item: Item): string {
  return (
    item.record.capturedAt?.slice(0, 19) ??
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

/** Folders first. Ties go by name, and `folderSize` lets folders be ordered by size too. */
export function sortItems<Sorted extends Item>(
  items: readonly Sorted[],
  { by, descending }: SortOrder,
  folderSize?: (folderId: string) => number,
): Sorted[] {
  const direction = descending ? -1 : 1;
  return items
    .map((item) => {
      const isFolder = item.kind === 'folder';
      const value =
        isFolder && by === 'size' && folderSize ? folderSize(item.id) : VALUES[by](item);
      return { item, group: isFolder ? 0 : 1, value, name: nameKeys(item).order };
    })
    .sort(
      (a, b) =>
        a.group - b.group ||
        direction * (ascending(a.value, b.value) || ascending(a.name, b.name)) ||
        ascending(a.item.id, b.item.id),
    )
    .map(({ item }) => item);
}
