import { expect, it } from 'vitest';
import { wordsToCount } from './fileFacts';

it.each([
  [['a.jpg', 'b.nef'], '2 photos'],
  [['a.jpg', 'b.jpg', 'First dance.mp4'], '3 photos and videos'],
  [['a.jpg', 'First dance.mp4', 'Prices.pdf'], '3 files'],
  [['First dance.mp4'], '1 file'],
])('%j are counted as %s', (names, expected) => {
  const files = names.map((name) => ({ name, mimeType: '' }));
  expect(wordsToCount(files)(files.length)).toBe(expected);
});
