import * as z from 'zod/mini';
import { splitName } from './splitName';

export const MAX_NAME_LENGTH = 255;

export type ItemKind = 'file' | 'folder';

const tidy = (name: string): string =>
  name
    .normalize('NFC')
    .replace(/\p{Cc}+/gu, ' ')
    .trim();

const lengthOf = (text: string): number => [...text].length;

/** A name that a person typed. */
export const itemName = z.string().check(
  z.overwrite(tidy),
  z.minLength(1, 'Enter a name.'),
  z.refine((name) => !name.includes('/'), 'Names can’t contain “/”.'),
  z.refine(
    (name) => lengthOf(name) <= MAX_NAME_LENGTH,
    `Names can be at most ${MAX_NAME_LENGTH} characters.`,
  ),
);

/** Two names collide when these are equal. */
export const comparableName = (name: string): string => name.normalize('NFC').toLowerCase();

export const comparableStem = (name: string): string => comparableName(splitName(name)[0]);

/** Cuts the stem, if it must, to keep the ending. */
export const joinName = (stem: string, ending: string): string =>
  [...stem].slice(0, MAX_NAME_LENGTH - lengthOf(ending)).join('') + ending;

/** Makes a valid name from one that nobody typed here, such as a picked or received file's. */
export function repairName(name: string, kind: ItemKind = 'file'): string {
  return joinName(...splitName(tidy(name.replaceAll('/', '-')) || 'Untitled', kind)).trim();
}

/** Hands out names that collide with none in `taken`, nor with each other: "a.jpg", "a (2).jpg". */
export function createNamer(taken: Iterable<string>): (name: string, kind?: ItemKind) => string {
  const used = new Set(Array.from(taken, comparableName));
  // Resuming from the last number keeps a thousand files of one name linear.
  const lastNumber = new Map<string, number>();

  return (name, kind = 'file') => {
    const [stem, extension] = splitName(name, kind);
    const series = `${kind}/${comparableName(name)}`;
    let number = lastNumber.get(series) ?? 1;
    let candidate = name;
    while (used.has(comparableName(candidate)))
      candidate = joinName(stem, ` (${++number})${extension}`);
    lastNumber.set(series, number);
    used.add(comparableName(candidate));
    return candidate;
  };
}
