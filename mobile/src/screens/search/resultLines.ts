import type { Found, FoundKind, ResultGroup } from '@glassine/core/search/searchStudio';

/** Of each kind, so that none pushes the others out of sight. Files come last, and run on. */
const FIRST_SHOWN = 3;
/** "Show 1 more" would take the room of the one. */
const FEWEST_FOLDED = 3;

interface InGroup {
  kind: FoundKind;
  index: number;
  count: number;
}

export type Choosable = InGroup &
  ({ type: 'result'; found: Found } | { type: 'more'; folded: number });
export type ResultLine = Choosable | { type: 'heading'; kind: FoundKind; total: number };

/** Files alone need no heading. */
export function resultLines(
  groups: readonly ResultGroup[],
  unfolded: readonly FoundKind[],
): ResultLine[] {
  return groups.flatMap(({ kind, results, total }) => {
    const folded = results.length - FIRST_SHOWN;
    const isFolded = kind !== 'files' && !unfolded.includes(kind) && folded >= FEWEST_FOLDED;
    const shown = isFolded ? results.slice(0, FIRST_SHOWN) : results;
    const count = shown.length + Number(isFolded);
    const lines = shown.map((found, index): ResultLine => ({
      type: 'result',
      kind,
      found,
      index,
      count,
    }));
    if (kind !== 'files' || groups.length > 1) lines.unshift({ type: 'heading', kind, total });
    if (isFolded) lines.push({ type: 'more', kind, folded, index: count - 1, count });
    return lines;
  });
}

/** The next line that can be chosen, or -1 above the first. It stays on the last. */
export function lineAfter(lines: readonly ResultLine[], from: number, step: 1 | -1): number {
  const next = lines[from + step]?.type === 'heading' ? from + 2 * step : from + step;
  return next >= lines.length ? from : Math.max(next, -1);
}
