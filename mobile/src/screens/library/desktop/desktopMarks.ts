import type { Item } from '@glassine/core/library/item';

// In a browser `dataSet` becomes the `data-` attributes that the desktop service looks for.

/** Marks a place to drop items on. Null is the root. */
export const folderMark = (folderId: string | null): object => ({
  dataSet: { folder: folderId ?? '' },
});

export const itemMark = {
  /** For the control that takes the focus and is dragged. */
  on: (item: Item): object => ({ dataSet: { item: item.id } }),
  around: (item: Item): object => (item.kind === 'folder' ? folderMark(item.id) : {}),
};
