import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCount, formatDate, joinFacts } from './format';

it('writes counts and dates as Intl does', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 0, max: 1e13 }), (count, time) => {
      expect(formatCount(count)).toBe(count.toLocaleString('en-GB'));
      expect(formatDate(time)).toBe(
        new Date(time).toLocaleDateString('en-GB', { dateStyle: 'long' }),
      );
    }),
    { seed: 1 },
  );
});

it('joins the facts that are known, and keeps a right-to-left one in its place', () => {
  expect(joinFacts('חתונה', 0, '', null, '12 photos')).toBe('\u2068חתונה\u2069 · 12 photos');
});
