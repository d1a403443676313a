import { expect, test } from 'vitest';
import { logoTone } from './logoTone';

const CLEAR = [0, 0, 0, 0];
const BLACK = [20, 20, 20, 255];
const WHITE = [255, 255, 255, 255];
const NAVY = [15, 39, 68, 255];
const GOLD = [201, 162, 39, 255];

test.each([
  ['black on nothing', [BLACK, CLEAR], 'black'],
  ['navy on nothing', [NAVY, CLEAR], 'dark'],
  ['white on nothing', [WHITE, CLEAR], 'white'],
  ['white and gold on nothing', [WHITE, GOLD, CLEAR], 'light'],
  ['gold on nothing', [GOLD, CLEAR], undefined],
  ['black on white', [BLACK, WHITE], undefined],
  ['nothing at all', [CLEAR], undefined],
])('the tone of %s', (_, pixels, tone) => {
  expect(logoTone(Uint8Array.from(pixels.flat()))).toBe(tone);
});
