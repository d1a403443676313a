import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ascending, firstInOrder } from './lists';

it('finds what a whole sort would put first', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(50), { size: 'medium' }),
      fc.integer({ min: 1, max: 9 }),
      (values, limit) => {
        expect(firstInOrder(values, limit, ascending)).toEqual(
          values.toSorted(ascending).slice(0, limit),
        );
      },
    ),
    { seed: 1 },
  );
});
