import { groupBy } from '../library/lists';
import { comparableName } from '../rules/names';
import { versionOf, type SourceFacts, type SourceFile } from './source';
import { needsSource } from './trouble';
import type { Upload } from './upload';

/** From sure to likely. The last finds a file that has changed, which then starts again. */
const LIKENESSES: ((facts: SourceFacts) => string)[] = [
  (facts) => [versionOf(facts), ...(facts.folders ?? [])].join('/'),
  versionOf,
  ({ name }) => comparableName(name),
];

/** Pairs files that were picked again with the uploads that lost them, wherever there is no doubt. */
export function matchSources(
  uploads: readonly Upload[],
  picked: readonly SourceFile[],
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
      const needy = alike.filter(({ cause }) => needsSource(cause));
      const isSure = needy.length === 1 || likeness === LIKENESSES[0];
      if (isSure) for (const { id } of needy) matches.set(id, source);
    }
  }
  return matches;
}
