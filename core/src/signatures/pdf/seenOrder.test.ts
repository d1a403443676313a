import { expect, it } from 'vitest';
import { seenOrder } from './seenOrder';

/** Capitals stand for Hebrew letters, which an editor would itself turn round. */
const hebrew = (text: string) =>
  text.replace(/[A-Z]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0x58f));

it.each([
  ['12 high street', '12 high street'],
  ['AB CD', 'DC BA'],
  ['AB 1,250.50 CD', 'DC 1,250.50 BA'],
  ['AB \u0661\u0662\u0663', '\u0661\u0662\u0663 BA'],
  ['12 AB, flat 3', 'flat 3 ,BA 12'],
  ['for AB 12 CD only', 'for DC 12 BA only'],
])('sees "%s" as "%s"', (typed, seen) => {
  expect(seenOrder(hebrew(typed))).toBe(hebrew(seen));
});
