import { groupBy } from '../library/lists';
import { comparableName } from '../rules/names';
import { versionOf, type SourceFacts, type SourceFile } from './source';
import { needsSource } from './trouble';
import type { Upload } from './upload';

const nameOf = ({ name }: SourceFacts): string => comparableName(name);

/**
 * Pairs files that were picked again with the uploads that lost them. A file of the right name but
 * another size or date is taken as a changed version, if there is no doubt whose it is.
 */
export function matchSources(
  uploads: readonly Upload[],
  picked: readonly SourceFile[],
): Map<string, SourceFile> {
  const matches = new Map<string, SourceFile>();
  const needy = uploads.filter(({ cause }) => needsSource(cause));

  const byVersion = groupBy(picked, versionOf);
  for (const [version, twins] of groupBy(uploads, ({ source }) => versionOf(source))) {
    const found = byVersion.get(version) ?? [];
    // Look-alikes from different folders come in the same order each time they are picked.
    const takers =
      found.length >= twins.length ? twins : twins.filter(({ cause }) => needsSource(cause));
    takers.forEach((upload, index) => {
      const source = found[index];
      if (source && needsSource(upload.cause)) matches.set(upload.id, source);
    });
    byVersion.delete(version);
  }

  const strangers = groupBy([...byVersion.values()].flat(), nameOf);
  const unmatched = needy.filter(({ id }) => !matches.has(id));
  for (const [name, [upload, ...others]] of groupBy(unmatched, ({ source }) => nameOf(source))) {
    const [source, ...rivals] = strangers.get(name) ?? [];
    if (upload && source && others.length + rivals.length === 0) matches.set(upload.id, source);
  }
  return matches;
}
