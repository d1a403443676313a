import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  FIELD_KINDS,
  fieldSchema,
  moveBox,
  overlap,
  placeField,
  resizeBox,
  type Field,
} from './fields';

const pageSize = { width: 595, height: 842 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

it('keeps a field on its page, wherever it is placed, dragged or stretched', () => {
  const drags = fc.array(fc.tuple(fc.boolean(), between(-2, 2), between(-2, 2)));
  fc.assert(
    fc.property(
      fc.constantFrom(...FIELD_KINDS),
      between(0, 1),
      between(0, 1),
      drags,
      (kind, x, y, steps) => {
        const field = steps.reduce(
          (box, [resizes, right, down]) =>
            resizes ? resizeBox(box, right, down, pageSize) : moveBox(box, right, down),
          placeField({ id: crypto.randomUUID(), kind, seat: 0 }, { page: 0, x, y, pageSize }, []),
        );
        expect(fieldSchema.safeParse(field).error).toBeUndefined();
        expect(Math.max(field.x + field.width, field.y + field.height)).toBeLessThan(1 + 1e-9);
      },
    ),
    { seed: 5 },
  );
});

it('puts each new field under the ones that are already there', () => {
  const fields: Field[] = [];
  for (const kind of FIELD_KINDS) {
    const field = placeField(
      { id: kind, kind, seat: 0 },
      { page: 0, x: 0.5, y: 0.5, pageSize },
      fields,
    );
    expect(fields.filter((other) => overlap(field, other))).toEqual([]);
    fields.push(field);
  }
});
