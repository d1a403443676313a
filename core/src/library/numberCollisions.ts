import { ascending, groupBy } from '../lists';
import { comparableName, createNamer, type ItemKind } from '../rules/names';

interface Named {
  id: string;
  kind: ItemKind;
  name: string;
}

/**
 * Two devices can give one name in one folder at once. Whoever shows the folder numbers them alike:
 * the lowest id keeps the name. The result holds the new names of the others, by id.
 */
export function numberCollisions(siblings: readonly Named[]): Map<string, string> {
  const nameOf = ({ name }: Named): string => comparableName(name);
  if (new Set(siblings.map(nameOf)).size === siblings.length) return new Map();

  const byName = groupBy(siblings, nameOf);
  const byId = (a: Named, b: Named): number => ascending(a.id, b.id);
  const later = [...byName.values()].flatMap((alike) => alike.sort(byId).slice(1)).sort(byId);
  const freeName = createNamer(byName.keys());
  return new Map(later.map(({ id, name, kind }) => [id, freeName(name, kind)]));
}
