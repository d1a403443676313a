import { describe, expect, it } from 'vitest';
import { meanColour, outgrowsThumbnail } from './measures';

describe('outgrowsThumbnail', () => {
  const photo = { width: 6000, height: 4000 };

  it.each([
    ['a grid tile on a dense phone', photo, { width: 260, height: 173 }, 3, false],
    ['a card on a dense phone', photo, { width: 358, height: 239 }, 3, true],
    ['the same card on a plain screen', photo, { width: 358, height: 239 }, 1, false],
    ['a tall crop of a wide photo', photo, { width: 390, height: 500 }, 1, true],
    ['a photo no larger than its thumbnail', { width: 600, height: 400 }, photo, 2, false],
  ])('%s', (_, size, box, density, expected) => {
    expect(outgrowsThumbnail(size, box, density)).toBe(expected);
  });
});

it('reads the mean colour of a blurhash', () => {
  expect(meanColour('LEHV6nWB2yk8pyo0adR*.7kCMdnj')).toBe('#979695');
});
