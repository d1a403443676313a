import { groupBy } from '../../lists';
import { comparableName } from '../../rules/names';
import { versionOf, type SourceFacts, type SourceFile } from './source';
import type { Upload } from '../queue/upload';

const placedVersionOf = (facts: SourceFacts): string =>
  [versionOf(facts), ...(facts.folders ?? [])].join('/');

/** From sure to likely. The last finds a file that has changed, which then starts again. */
const LIKENESSES: ((facts: SourceFacts) => string)[] = [
  placedVersionOf,
  versionOf,
  ({ name }) => comparableName(name),
];

/** Pairs files that were picked again with the uploads that lost them, wherever there is no doubt. */
export function matchSources(
  uploads: readonly Upload[],
  picked: readonly SourceFile[],
  lacksSource: (upload: Upload) => boolean,
): Map<string, SourceFile> {
  const matches = new Map<string, SourceFile>();
  const unclaimed = new Set(picked);

  for (const likeness of LIKENESSES) {
    const candidates = groupBy(unclaimed, likeness);
    const unmatched = uploads.filter(({ id }) => !matches.has(id));
    for (const [key, alike] of groupBy(unmatched, ({ source }) => likeness(source))) {
      const [source, ...rivals] = candidates.get(key) ?? [];
      if (!source || rivals.length > 0) continue;
      // Claimed even by an upload that has finished, so that it is not mistaken for another's.
      unclaimed.delete(source);
      const needy = alike.filter(lacksSource);
      const isSure = needy.length === 1 || likeness === placedVersionOf;
      if (isSure) for (const { id } of needy) matches.set(id, source);
    }
  }
  return matches;
}

/**
 * Where nobody pressed Choose again, a namesake of another size is a new file, unless the first
 * is known to have changed. These are the picked files that may be old ones.
 */
export function maybePickedBefore(
  uploads: readonly Upload[],
  picked: readonly SourceFile[],
): SourceFile[] {
  const namesakes = groupBy(uploads, ({ source }) => comparableName(source.name));
  return picked.filter(({ name, size }) =>
    namesakes
      .get(comparableName(name))
      ?.some(({ source, cause }) => source.size === size || cause === 'changed'),
  );
}

/** Leaves out the picked files that have been sent already, or are on their way. */
export function withoutRepeats(
  uploads: readonly Upload[],
  picked: readonly SourceFile[],
): SourceFile[] {
  const wanted = uploads.filter(({ status }) => status !== 'cancelled');
  const known = new Set(wanted.map(({ source }) => placedVersionOf(source)));
  return picked.filter((file) => !known.has(placedVersionOf(file)));
}
