import { catalogueNamesOf, isFile, type FileItem } from '../library/item';
import type { Tree } from '../library/library';
import { fold, foldedStem } from '../library/nameKeys';
import { groupBy } from '../lists';
import { isStill, kindOf } from '../previews/kinds';
import { searchWordOf, type Catalogue } from './nameLists';

/** The camera's own clock, to the second, as a catalogue holds it. */
export const toTheSecond = (capturedAt: string | undefined): string | undefined =>
  capturedAt?.slice(0, 19);

/** Programs disagree about a video's time zone, so only a photo's time is gone by. */
export const shotAt = (file: FileItem): string | undefined =>
  isStill(file) ? toTheSecond(file.record.capturedAt) : undefined;

/** The top folders that the picks are in, and the root's own files if one is there. */
export function shootOf(tree: Tree, picks: readonly FileItem[]): FileItem[] {
  const tops = new Set(picks.map(({ parentId }) => tree.path(parentId)[0]?.id));
  return [...tops]
    .flatMap((id) => (id ? tree.descendants(id) : tree.children(null)))
    .filter(isFile)
    .filter((file) => kindOf(file) !== 'other');
}

/** Tries each stretch of a name rather than each word, so thousands of picks cost no more than one. */
function containsAnyOf(words: string[]): (name: string) => boolean {
  const wanted = new Set(words);
  const lengths = [...new Set(words.map(({ length }) => length))];
  return (name) =>
    name.split('').some((_, at) => lengths.some((size) => wanted.has(name.slice(at, at + size))));
}

/**
 * How many other photos of the shoot a pasted list would find along with the picks, such as a
 * second camera's DSC_1. A pick's own RAW is the same photo.
 */
export function countNamesakes(
  tree: Tree,
  picks: readonly FileItem[],
  catalogue: Catalogue = 'lightroom',
): number {
  const listed = picks.flatMap((pick) => catalogueNamesOf(pick).map((name) => ({ name, pick })));
  const byStem = groupBy(listed, ({ name }) => foldedStem(name));
  const hasWord = containsAnyOf(listed.map(({ name }) => fold(searchWordOf(name))));
  const namesakes = new Set<string>();
  for (const file of shootOf(tree, picks)) {
    const [stem, time] = [foldedStem(catalogueNamesOf(file)[0]), shotAt(file)];
    const isPicked = byStem.get(stem)?.some(({ pick }) => !time || (shotAt(pick) ?? time) === time);
    const isFound = catalogue === 'captureOne' ? byStem.has(stem) : hasWord(`${stem}.`);
    if (isFound && !isPicked) namesakes.add(`${stem} ${time}`);
  }
  return namesakes.size;
}
