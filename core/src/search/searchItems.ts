import type { Item } from '../library/item';
import type { Tree } from '../library/library';
import { fold, nameKeys, type NameKeys } from '../library/nameKeys';
import { ascending, firstInOrder, remembered } from '../lists';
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

/** Nobody remembers which of the two a camera put in its names. */
const oneJoiner = (folded: string): string => folded.replaceAll('-', '_');

const entries = new WeakMap<Item, Entry>();

/** Only the items that changed since the last index cost anything. */
export function searchIndexOf(library: Tree): SearchIndex {
  return library.descendants(null).map((item) =>
    remembered(entries, item, () => {
      const { folded, order } = nameKeys(item);
      const type = item.kind === 'folder' ? 'folders' : FILTER_OF[kindOf(item)];
      return { item, folded: oneJoiner(folded), order, type };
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
  const words = oneJoiner(fold(text))
    .split(/[\s,;]+/)
    .filter(Boolean);
  const [firstWord = '', ...otherWords] = words;
  const byRank: Entry[][] = [[], [], [], []];
  let total = 0;
  for (const entry of index) {
    const { type, folded } = entry;
    const at = filter === 'all' || type === filter ? folded.indexOf(firstWord) : -1;
    if (at === -1 || !hasAll(folded, otherWords)) continue;
    byRank[(type === 'folders' ? 0 : 2) + (at === 0 ? 0 : 1)]?.push(entry);
    total++;
  }

  let best: Entry[] = [];
  for (const matches of byRank) {
    if (best.length < limit) best = best.concat(firstInOrder(matches, limit - best.length, byName));
  }
  return { items: best.map(({ item }) => item), total };
}

const hasAll = (name: string, words: string[]): boolean =>
  words.every((word) => name.includes(word));

const byName = (a: Entry, b: Entry): number =>
  ascending(a.order, b.order) || ascending(a.item.id, b.item.id);
