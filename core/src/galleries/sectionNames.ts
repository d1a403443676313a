// Folders are numbered to keep them in order, and clients should not read those numbers.
import { groupBy } from '../lists';
import { LANGUAGES } from '../rules/languages';
import { comparableName } from '../rules/names';
import { MAX_SECTION_NAME_LENGTH, type Arrangement } from './arrangement';

type Path = readonly string[];

/** Four digits are a year, and more digits after the number make a date or a time. */
const NUMBERED = /^(\d{1,3})[ ._)–—-]+(\p{L}.*)$/u;
const UNIT = /^(years?|months?|weeks?|days?|hours?)( old)?$/i;

export const withoutNumber = (name: string): string => NUMBERED.exec(name)?.[2] ?? name;

/** Made on first use, since `Intl` is slow to start on a phone. */
let months: string[] | undefined;

function isMonth(words: string): boolean {
  const word = comparableName(words.replace(/[ ._-]*\d*$/, ''));
  months ??= LANGUAGES.flatMap((language) => {
    const { format } = new Intl.DateTimeFormat(language, { month: 'long' });
    return Array.from({ length: 12 }, (_, month) => format(new Date(2000, month, 15)));
  }).map(comparableName);
  return word.length > 2 && months.some((month) => month.startsWith(word));
}

/** The digits that may be a place in a list. Those of "06 months" and "05 June" are not. */
function placeIn(name: string): string | undefined {
  const [, digits, words = ''] = NUMBERED.exec(name) ?? [];
  return digits && !UNIT.test(words) && !isMonth(words) ? digits : undefined;
}

/** A number orders its folder if it has a leading zero, or counts on from such a one, or from 1. */
function orderingNumbers(places: readonly string[]): Set<number> {
  const all = new Set(places.map(Number));
  const found = new Set(places.filter((digits) => digits.startsWith('0')).map(Number));
  if (all.has(1) && all.has(2)) found.add(1);
  for (const number of found) if (all.has(number + 1)) found.add(number + 1);
  return found;
}

/** Of folders that lie side by side. Two that differ only in their numbers keep them, or would merge. */
function shortened(names: readonly string[]): Set<string> {
  const ordering = orderingNumbers(names.flatMap((name) => placeIn(name) ?? []));
  const numbered = new Set(names.filter((name) => ordering.has(Number(placeIn(name)))));
  const alike = groupBy(names, (name) => (numbered.has(name) ? withoutNumber(name) : name));
  return new Set([...numbered].filter((name) => alike.get(withoutNumber(name))?.length === 1));
}

const joined = (path: Path): string =>
  [...path.join(' · ')].slice(-MAX_SECTION_NAME_LENGTH).join('');

/** Names the section for each of these folders. A section that has its folder's whole name keeps it. */
export function sectionNamer(
  { sections }: Arrangement,
  paths: readonly Path[],
): (path: Path) => string {
  const parentAt = (path: Path, depth: number): string => path.slice(0, depth).join('/');
  const steps = paths.flatMap((path) =>
    path.map((name, depth) => ({ name, parent: parentAt(path, depth) })),
  );
  const shortenedIn = new Map(
    [...groupBy(steps, ({ parent }) => parent)].map(([parent, inside]) => [
      parent,
      shortened([...new Set(inside.map(({ name }) => name))]),
    ]),
  );
  const shorten = (name: string, depth: number, path: Path): string =>
    shortenedIn.get(parentAt(path, depth))?.has(name) ? withoutNumber(name) : name;
  return (path) =>
    joined(sections.some(({ name }) => name === joined(path)) ? path : path.map(shorten));
}
