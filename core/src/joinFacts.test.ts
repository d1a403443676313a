import { expect, it } from 'vitest';
import { joinFacts } from './joinFacts';

it('joins the facts that are known, and keeps a right-to-left one in its place', () => {
  expect(joinFacts('חתונה', 0, '', null, '12 photos')).toBe('\u2068חתונה\u2069 · 12 photos');
});
