import { LAYOUTS } from '@glassine/core/rules/galleryThemes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arrange, bottomOf, indexesBetween, type Box } from './arrange';

const settings = { seed: 7, numRuns: 60 };
const aspects = (min: number, max: number) =>
  fc.array(fc.double({ min, max, noNaN: true }), { minLength: 1, maxLength: 40, size: 'max' });
const width = fc.integer({ min: 280, max: 1760 });
const layout = fc.constantFrom(...LAYOUTS);
const sections = fc.array(fc.record({ name: fc.constantFrom('', 'Vows'), count: fc.nat(15) }), {
  maxLength: 4,
});

const overlap = (a: Box, b: Box) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < bottomOf(b) &&
  b.top < bottomOf(a);

describe('arrange', () => {
  it('gives every item a place of its own inside the page, whatever the sections claim', () => {
    fc.assert(
      fc.property(layout, width, aspects(0.01, 100), sections, fc.nat(40), (...input) => {
        const [kind, pageWidth, shapes, runs, awaited] = input;
        const count = shapes.length + awaited;
        const { boxes, headings, height } = arrange(kind, pageWidth, shapes, runs, count);
        const all = [...boxes, ...headings];
        expect(boxes).toHaveLength(count);
        expect(boxes.filter((box) => box.width < 43 || box.height < 24)).toEqual([]);
        expect(
          all.filter((box) => box.left + box.width > pageWidth || bottomOf(box) > height),
        ).toEqual([]);
        expect(all.filter((a) => all.some((b) => a !== b && overlap(a, b)))).toEqual([]);
      }),
      settings,
    );
  });

  it('fills every row of a grid but the last, and crops nothing', () => {
    fc.assert(
      fc.property(width, aspects(0.6, 3), (pageWidth, shapes) => {
        const { boxes } = arrange('grid', pageWidth, shapes, []);
        for (const [index, box] of boxes.entries()) {
          expect(Math.abs(box.width - box.height * shapes[index]!)).toBeLessThan(3);
          const endsRow = boxes[index + 1]?.left === 0;
          if (endsRow) expect(box.left + box.width).toBe(pageWidth);
        }
      }),
      settings,
    );
  });

  it.each(LAYOUTS)('keeps the room in a %s that awaited photos of the usual shape take', (kind) => {
    const known = arrange(kind, 390, Array<number>(600).fill(1.5), []);
    expect(arrange(kind, 390, Array<number>(24).fill(1.5), [], 600)).toEqual(known);
  });

  it('does not blow up a lone portrait to fill the last row', () => {
    expect(arrange('grid', 1200, [2 / 3], []).boxes).toEqual([
      { left: 0, top: 0, width: 152, height: 228 },
    ]);
  });

  it('starts each section under its heading', () => {
    const named = ['Vows', 'Dance'].map((name) => ({ name, count: 1 }));
    const { boxes, headings } = arrange('grid', 1200, [1.5, 1.5], named);
    expect(boxes.map(({ top }) => top)).toEqual(headings.map(bottomOf));
  });
});

describe('indexesBetween', () => {
  it('finds exactly the boxes that reach into the band', () => {
    fc.assert(
      fc.property(layout, width, aspects(0.3, 4), fc.nat(3000), (kind, pageWidth, shapes, top) => {
        const { boxes } = arrange(kind, pageWidth, shapes, []);
        const band = { left: 0, top, width: pageWidth, height: 800 };
        const reached = boxes.flatMap((box, index) => (overlap(box, band) ? index : []));
        expect(indexesBetween(boxes, top, top + 800)).toEqual(reached);
      }),
      settings,
    );
  });
});
