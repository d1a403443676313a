import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  FIELD_KINDS,
  fieldSchema,
  moveBox,
  nearestBox,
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

it('finds the box nearest to a point, however they overlap or differ in size', () => {
  const upper = { x: 0, y: 0, width: 12, height: 12 };
  const lower = { ...upper, y: 9 };
  const line = { x: 20, y: 0, width: 200, height: 12 };
  for (const boxes of [
    [upper, lower, line],
    [line, lower, upper],
  ]) {
    expect(nearestBox(boxes, { x: 6, y: 10 })).toBe(upper);
    expect(nearestBox(boxes, { x: 6, y: 11 })).toBe(lower);
    expect(nearestBox(boxes, { x: 15, y: 4 })).toBe(upper);
    expect(nearestBox(boxes, { x: 17, y: 4 })).toBe(line);
  }
});
