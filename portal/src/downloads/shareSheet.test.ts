import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inBatches, limitsOf, takes } from './shareSheet';

const iPhone = limitsOf(
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) CriOS/131.0 Safari/604.1',
);
const android = limitsOf(
  'Mozilla/5.0 (Linux; Android 10; K) Chrome/131.0.0.0 Mobile Safari/537.36',
);

test.each([
  ['an iPhone, at web size', iPhone, 600_000, 1],
  ['an iPhone, as originals', iPhone, 12_000_000, 3],
  ['Android, at web size', android, 600_000, 3],
  ['Android, as originals', android, 12_000_000, 8],
])('thirty photos on %s', (_name, limits, size, taps) => {
  expect(inBatches(limits, Array(30).fill({ size }))).toHaveLength(taps);
});

test('batches hold every file in order, and only a file by itself passes the size of one', () => {
  const files = fc.array(fc.record({ size: fc.oneof(fc.nat(1e6), fc.nat(4e8)) }), {
    size: 'large',
  });
  fc.assert(
    fc.property(fc.constantFrom(iPhone, android), files, (limits, all) => {
      const batches = inBatches(limits, all);
      const bytesOf = (batch) => batch.reduce((sum, { size }) => sum + size, 0);
      const isTooLarge = (batch) =>
        batch.length > limits.mostFiles || (batch.length > 1 && bytesOf(batch) > limits.batchBytes);
      expect(batches.flat()).toEqual(all);
      expect(batches.filter(isTooLarge)).toEqual([]);
    }),
    { seed: 21, numRuns: 30 },
  );
});

test.each([
  ['image/jpeg', 10e6, true, true],
  ['image/heic', 10e6, true, false],
  ['video/mp4', 60e6, true, false],
  ['video/mp4', 500e6, false, false],
  ['video/webm', 10e6, false, true],
  ['application/pdf', 10e6, false, false],
])('%s of %d bytes: an iPhone %s, Android %s', (mimeType, size, ...expected) => {
  expect([iPhone, android].map((limits) => takes(limits, { mimeType, size }))).toEqual(expected);
});
