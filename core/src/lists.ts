export function groupBy<Value, Key>(
  values: Iterable<Value>,
  keyOf: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) remembered(groups, keyOf(value), () => []).push(value);
  return groups;
}

export function chunks<Value>(values: readonly Value[], size: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}

/** What `sort` then `slice` would give, without sorting fifty thousand values to keep a few. */
export function firstInOrder<Value>(
  values: Iterable<Value>,
  limit: number,
  compare: (a: Value, b: Value) => number,
): Value[] {
  let kept: Value[] = [];
  let cutoff: Value | undefined;
  for (const value of values) {
    if (cutoff !== undefined && compare(value, cutoff) >= 0) continue;
    if (kept.push(value) < 2 * limit) continue;
    kept = kept.sort(compare).slice(0, limit);
    cutoff = kept.at(-1);
  }
  return kept.sort(compare).slice(0, limit);
}

/** What to take out of one list, and then add to its end, to make another. */
export function difference<Value>(
  before: readonly Value[],
  after: readonly Value[],
): { left: Set<Value>; arrived: Value[] } {
  const left = new Set<Value>();
  let stayed = 0;
  for (const value of before) {
    if (value === after[stayed]) stayed++;
    else left.add(value);
  }
  return { left, arrived: after.slice(stayed) };
}

/** The values that are in only one of the two lists. */
export function notInBoth<Value>(some: readonly Value[], others: readonly Value[]): Value[] {
  const unmatched = new Set(some);
  const added = others.filter((value) => !unmatched.delete(value));
  return [...unmatched, ...added];
}

/** Joins two lists that are each in order. */
export function merged<Value>(
  some: readonly Value[],
  others: readonly Value[],
  compare: (a: Value, b: Value) => number,
): Value[] {
  const all: Value[] = [];
  let next = 0;
  for (const value of some) {
    while (next < others.length && compare(others[next] as Value, value) < 0) {
      all.push(others[next++] as Value);
    }
    all.push(value);
  }
  return all.concat(others.slice(next));
}

export function remembered<Key, Value>(
  memory: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  compute: () => NoInfer<Value>,
): Value {
  let value = memory.get(key);
  if (value === undefined) memory.set(key, (value = compute()));
  return value;
}

export const ascending = <Value extends string | number>(a: Value, b: Value): number =>
  a < b ? -1 : a > b ? 1 : 0;
