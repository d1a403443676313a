import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cutFills, planCut } from './coverCut';

const [BEHIND_WORDS, ABOVE_WORDS] = [0, 1];
const LANDSCAPE = { width: 2048, height: 1365 };
const UPRIGHT = { width: 1365, height: 2048 };
const CENTRED = { theme: BEHIND_WORDS, focalPoint: { x: 0.5, y: 0.5 } };

/** The edges of what `object-fit: cover` and `object-position` show of a part, in the photo's pixels. */
function view({ x, y, width, height }, box, focalPoint) {
  const scale = Math.max(box.width / width, box.height / height);
  const left = x + focalPoint.x * (width - box.width / scale);
  const top = y + focalPoint.y * (height - box.height / scale);
  return [left, top, left + box.width / scale, top + box.height / scale];
}

test('a phone sees the same view of the cut as of the whole photo, as sharp', () => {
  const side = fc.integer({ min: 800, max: 4096 });
  const fraction = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const phones = [
    [BEHIND_WORDS, { width: 390, height: 405 }],
    [BEHIND_WORDS, { width: 393, height: 320 }],
    [BEHIND_WORDS, { width: 440, height: 366 }],
    [ABOVE_WORDS, { width: 390, height: 240 }],
    [ABOVE_WORDS, { width: 412, height: 283 }],
  ];
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      fc.record({ x: fraction, y: fraction }),
      fc.constantFrom(...phones),
      (photo, focalPoint, [theme, box]) => {
        const { part, size } = planCut(photo, { theme, focalPoint });
        expect(cutFills(box, photo, { theme, focalPoint })).toBe(true);
        const whole = view({ x: 0, y: 0, ...photo }, box, focalPoint);
        for (const [index, edge] of view(part, box, focalPoint).entries())
          expect(Math.abs(edge - whole[index])).toBeLessThanOrEqual(1);
        const density = ({ width, height }) => Math.min(3, width / box.width, height / box.height);
        expect(density(size)).toBeCloseTo(density(photo));
      },
    ),
    { seed: 1 },
  );
});

test('a cut has a third fewer pixels than the preview', () => {
  expect(planCut(LANDSCAPE, CENTRED).size).toEqual({ width: 1514, height: 1218 });
  expect(planCut(UPRIGHT, CENTRED).size).toEqual({ width: 1320, height: 1374 });
});

test('a box that shows more than the cut has needs the whole photo', () => {
  expect(cutFills({ width: 390, height: 520 }, UPRIGHT, CENTRED)).toBe(false);
  expect(cutFills({ width: 440, height: 320 }, LANDSCAPE, CENTRED)).toBe(false);
  expect(cutFills({ width: 390, height: 520 }, LANDSCAPE, CENTRED)).toBe(true);
});
