import { expect, test } from 'vitest';
import { compareSelections, selectionShortfall } from './selectionRules';

test.each([
  [0, 100, null, null, 1],
  [40, 100, null, null, 0],
  [9, 100, 12, 12, 3],
  [12, 100, 12, 12, 0],
  [15, 100, null, 12, -3],
  [5, 5, 12, 12, 0],
])(
  '%d chosen of %d, between %s and %s, falls short by %d',
  (chosen, available, selectionMin, selectionMax, shortfall) => {
    expect(selectionShortfall(chosen, available, { selectionMin, selectionMax })).toBe(shortfall);
  },
);

test('two selections differ by what was added and removed', () => {
  expect(compareSelections(['a', 'b'], ['b', 'c', 'd'])).toEqual({
    added: ['c', 'd'],
    removed: ['a'],
  });
});
