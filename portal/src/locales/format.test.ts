import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCount, formatDate } from './format';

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
