import type { Item } from '../library/item';
import type { Tree } from '../library/library';
import { ascending, firstInOrder, remembered } from '../library/lists';
import { fold, nameKeys, type NameKeys } from '../library/nameKeys';
import { kindOf, type MediaKind } from '../previews/kinds';

export const SEARCH_FILTERS = ['all', 'photos', 'videos', 'audio', 'documents', 'folders'] as const;
export type SearchFilter = (typeof SEARCH_FILTERS)[number];

const FILTER_OF: Record<MediaKind, SearchFilter> = {
  photo: 'photos',
  raw: 'photos',
  video: 'videos',
  audio: 'audio',
  pdf: 'documents',
  svg: 'documents',
  other: 'documents',
};

interface Entry extends NameKeys {
  item: Item;
  type: SearchFilter;
}

export type SearchIndex = readonly Entry[];

const entries = new WeakMap<Item, Entry>();

/** Only the items that changed since the last index cost anything. */
export function searchIndexOf(library: Tree): SearchIndex {
  return library.descendants(null).map((item) =>
    remembered(entries, item, () => {
      const { folded, order } = nameKeys(item);
      const type = item.kind === 'folder' ? 'folders' : FILTER_OF[kindOf(item)];
      return { item, folded, order, type };
    }),
  );
}

export interface Search {
  text: string;
  filter: SearchFilter;
  limit: number;
}

/**
 * Every word must be somewhere in the name. Folders come first, then names that start with the
 * first word, each in name order.
 */
export function searchItems(
  index: SearchIndex,
  { text, filter, limit }: Search,
): { items: Item[]; total: number } {
  const words = fold(text).split(/\s+/).filter(Boolean);
  const [firstWord = ''] = words;
  const matches = index.filter(
    ({ type, folded }) =>
      (filter === 'all' || type === filter) && words.every((word) => folded.includes(word)),
  );

  const rank = ({ type, folded }: Entry): number =>
    (type === 'folders' ? 0 : 2) + (folded.startsWith(firstWord) ? 0 : 1);
  const best = firstInOrder(
    matches,
    limit,
    (a, b) => rank(a) - rank(b) || ascending(a.order, b.order) || ascending(a.item.id, b.item.id),
  );
  return { items: best.map(({ item }) => item), total: matches.length };
}
