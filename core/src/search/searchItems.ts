import { foldedKeywords, markedPhotos } from '../catalogue/markFilter';
import type { PhotoMarks } from '../crypto/itemKeys';
import type { Item } from '../library/item';
import type { Tree } from '../library/library';
import { fold, nameKeys, type NameKeys } from '../library/nameKeys';
import { ascending, firstInOrder } from '../lists';
import { kindOf, type MediaKind } from '../previews/kinds';
import { endingsOf, findNameList, looksLikeList, type Endings } from './nameList';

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

interface Entry extends NameKeys, Endings {
  type: SearchFilter;
  /** Their keywords follow the name in `folded`. */
  marks: PhotoMarks | undefined;
}

export type SearchIndex = readonly Entry[];

/** Nobody remembers which of the two a camera put in its names. */
const oneJoiner = (folded: string): string => folded.replaceAll('-', '_');

const entries = new WeakMap<Item, Entry>();

/** A sidecar can change a photo's marks while the photo stays as it is. */
function entryOf(item: Item, marks: PhotoMarks | undefined): Entry {
  const known = entries.get(item);
  if (known && known.marks === marks) return known;
  const { folded: name, order } = nameKeys(item);
  const folded = oneJoiner(marks ? [name, ...foldedKeywords(marks)].join(' ') : name);
  const type = item.kind === 'folder' ? 'folders' : FILTER_OF[kindOf(item)];
  const { ending, cameraEnding } = endingsOf(item);
  const entry = { item, marks, folded, order, type, ending, cameraEnding };
  entries.set(item, entry);
  return entry;
}

/** Only the items that changed since the last index cost anything. */
export const searchIndexOf = (...libraries: Tree[]): SearchIndex =>
  libraries.flatMap((library) => {
    const marksById = new Map(
      markedPhotos(library, null).map(({ file, marks }) => [file.id, marks]),
    );
    return library.descendants(null).map((item) => entryOf(item, marksById.get(item.id)));
  });

export interface Search {
  text: string;
  filter: SearchFilter;
  limit: number;
}

interface Matches {
  items: Item[];
  total: number;
}

/**
 * Every word must be somewhere in the name or the keywords. Folders come first, then names that
 * start with the first word, each in name order.
 */
function searchNames(index: SearchIndex, { text, filter, limit }: Search): Matches {
  const [firstWord = '', ...otherWords] = wordsOf(text);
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

/** Text that lists several files finds each of them, and names those that are not there. */
export function searchItems(index: SearchIndex, search: Search): Matches & { missing: string[] } {
  const { text, filter, limit } = search;
  const named = searchNames(index, search);
  const list = (named.total === 0 || looksLikeList(wordsOf(text))) && findNameList(index, text);
  if (!list || (named.total > 0 && list.missing.length > 0)) return { ...named, missing: [] };

  const listed = list.files.filter(
    (file) => filter === 'all' || FILTER_OF[kindOf(file)] === filter,
  );
  // "2026 0412" may be two frames' numbers, or two parts of one name.
  const others = named.total > 0 ? searchNames(index, { ...search, limit: Infinity }).items : [];
  const items = [...new Set([...listed, ...others])];
  return { items: items.slice(0, limit), total: items.length, missing: list.missing };
}

export const searchable = (text: string): string => oneJoiner(fold(text));

export const wordsOf = (text: string): string[] => searchable(text).match(/[^\s,;]+/g) ?? [];

/** Those of a photo's keywords that a search found it by. */
export function keywordsFound({ keywords = [] }: PhotoMarks, words: string[]): string[] {
  return keywords.filter((one) => words.some((word) => searchable(one).includes(word)));
}

const hasAll = (name: string, words: string[]): boolean =>
  words.every((word) => name.includes(word));

const byName = (a: Entry, b: Entry): number =>
  ascending(a.order, b.order) || ascending(a.item.id, b.item.id);
