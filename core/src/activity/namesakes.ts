import { cameraNameOf, isFile, type FileItem } from '../library/item';
import type { Tree } from '../library/library';
import { foldedStem } from '../library/nameKeys';
import { cameraTime } from '../library/sortItems';
import { groupBy } from '../lists';
import { kindOf } from '../previews/kinds';

const stemOf = (file: FileItem): string => foldedStem(cameraNameOf(file));

/** Lightroom takes a space, like a comma, for "or". */
const wordsOf = (stem: string): string[] => stem.match(/[^\s,]+/g) ?? [];

const beginnings = (word: string): string[] =>
  Array.from({ length: word.length }, (_, last) => word.slice(0, last + 1));

/** The top folders that the picks are in, and the root's own files if one is there. */
function shootOf(tree: Tree, picks: readonly FileItem[]): FileItem[] {
  const tops = new Set(picks.map(({ parentId }) => tree.path(parentId)[0]?.id));
  return [...tops]
    .flatMap((id) => (id ? tree.descendants(id) : tree.children(null)))
    .filter(isFile)
    .filter((file) => kindOf(file) !== 'other');
}

/**
 * How many other photos of the shoot Lightroom's filter would find along with the picks: a second
 * camera's DSC_1, or Berg-10 for Berg-1. A pick's own RAW is the same photo.
 */
export function countNamesakes(tree: Tree, picks: readonly FileItem[]): number {
  const byStem = groupBy(picks, stemOf);
  const terms = new Set([...byStem.keys()].flatMap(wordsOf));
  const namesakes = new Set<string>();
  for (const file of shootOf(tree, picks)) {
    const [stem, time] = [stemOf(file), cameraTime(file)];
    const isPicked = byStem.get(stem)?.some((pick) => !time || (cameraTime(pick) ?? time) === time);
    const isFound = wordsOf(stem)
      .flatMap(beginnings)
      .some((term) => terms.has(term));
    if (isFound && !isPicked) namesakes.add(`${stem} ${time}`);
  }
  return namesakes.size;
}
