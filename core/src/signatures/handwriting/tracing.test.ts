import { expect, it } from 'vitest';
import { fitLines } from './fitLines';
import { initialsOf } from './hand';
import { inkSchema, pointsOf } from './ink';
import { inkFromStrokes } from './strokes';
import { signatureFont, traceInk } from './tracing';
import { needsLettering } from './writing';

function picture(isPainted: (x: number, y: number) => boolean) {
  const data = new Uint8ClampedArray(20 * 20 * 4);
  for (let pixel = 0; pixel < 400; pixel++)
    data[pixel * 4 + 3] = isPainted(pixel % 20, Math.floor(pixel / 20)) ? 255 : 0;
  return { width: 20, height: 20, data };
}

const turn = (outline: number[]) =>
  Math.sign(
    pointsOf(outline).reduce(
      (area, { x, y }, index, all) => area + x * all.at(index - 1)!.y - y * all.at(index - 1)!.x,
      0,
    ),
  );

it('traces a ring to its bounds, with its hole wound the other way so that it stays open', () => {
  const within = (x: number, y: number, from: number, to: number) =>
    Math.min(x, y) >= from && Math.max(x, y) < to;
  const ink = inkSchema.parse(
    traceInk(
      picture((x, y) => within(x, y, 4, 16) && !within(x, y, 8, 12)),
      10,
    ),
  );
  expect(ink).toMatchObject({ width: 120, height: 120 });
  expect(ink.outlines.map(turn).sort()).toEqual([-1, 1]);
});

it('makes no ink of an empty pad, and valid ink of a single dot', () => {
  expect(
    traceInk(
      picture(() => false),
      10,
    ),
  ).toBeNull();
  expect(inkFromStrokes([])).toBeNull();
  expect(inkSchema.safeParse(inkFromStrokes([[{ x: 5, y: 5 }]])).success).toBe(true);
});

it('letters only what the built-in faces lack', () => {
  expect(['Zoë O’Brien – €5', 'Łukasz', '王', 'محمد', 'प्रिया'].map(needsLettering)).toEqual([
    false,
    true,
    true,
    true,
    true,
  ]);
});

it.each([
  ['Zoë O’Brien-Łoza', '9px "Mrs Saint Delafield", cursive'],
  ['Nguyễn Thị', 'italic 9px serif'],
  ['Анна', 'italic 9px serif'],
  ['王小明', '9px serif'],
  ['محمد', '9px serif'],
])('sets the typed signature of %s in one face', (name, font) => {
  expect(signatureFont(name, '9px')).toBe(font);
});

it('takes initials in any script', () => {
  expect(['ana  de la Cruz', '王小明', 'किरण शर्मा'].map(initialsOf)).toEqual([
    'A D L C',
    '王',
    'कि श',
  ]);
});

it('wraps text, and shrinks it only when it must', () => {
  const fit = (text: string, height: number) =>
    fitLines(text, { width: 55, height }, ({ length }) => length);
  expect(fit('one two three', 50)).toEqual({ lines: ['one', 'two', 'three'], points: 11 });
  expect(fit('北京市朝阳区建国路', 50).lines).toEqual(['北京市朝阳', '区建国路']);
  expect(fit('unbreakable', 50)).toEqual({ lines: ['unbreakable'], points: 5 });
});
