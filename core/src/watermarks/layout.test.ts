import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutMark } from './layout';
import { STANDARD_WATERMARK, toWatermark } from './watermark';

const share = (min, max) => fc.integer({ min, max }).map((percent) => percent / 100);
const sizes = (min, max) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const marks = (isTiled) =>
  fc
    .record({ size: share(15, 100), across: share(0, 100), down: share(0, 100) })
    .map((chosen) => toWatermark({ ...STANDARD_WATERMARK, ...chosen, isTiled }, null));
const check = (isTiled, holds) =>
  fc.assert(fc.property(marks(isTiled), sizes(1, 2048), sizes(20, 4000), holds), { seed: 1 });

test('a single mark keeps its shape and lies whole on any picture', () => {
  check(false, (mark, picture, natural) => {
    const { ink, copies } = layOutMark(mark, picture, natural);
    const [left, top] = [copies[0].x + ink.x, copies[0].y + ink.y];
    expect(ink.width / ink.height).toBeCloseTo(natural.width / natural.height);
    expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
    expect(left + ink.width).toBeLessThanOrEqual(picture.width + 0.5);
    expect(top + ink.height).toBeLessThanOrEqual(picture.height + 0.5);
  });
});

test('tiles cross the centre of any picture, and are never many', () => {
  check(true, (mark, picture, natural) => {
    const { copies } = layOutMark(mark, picture, natural);
    const offCentre = ({ x, y, width, height }) =>
      Math.hypot(x + (width - picture.width) / 2, y + (height - picture.height) / 2);
    expect(Math.min(...copies.map(offCentre))).toBeLessThan(1);
    expect(copies.length).toBeLessThan(400);
  });
});

test('text that draws nothing is refused, so that no clean picture passes for a marked one', () => {
  const mark = toWatermark(STANDARD_WATERMARK, null);
  expect(() => layOutMark(mark, { width: 9, height: 9 }, { width: 0, height: 120 })).toThrow();
});
