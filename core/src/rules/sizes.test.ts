import { expect, test } from 'vitest';
import { formatBytes, formatShare } from './sizes';

test.each([
  [0, '0 B'],
  [640_400, '640 kB'],
  [999_600, '1 MB'],
  [12_140_000, '12.1 MB'],
  [500e9, '500 GB'],
])('%d bytes read as %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));

test('a share repeats the unit only when it differs', () => {
  expect(formatShare(2.6e9, 5.9e9)).toEqual({ part: '2.6', whole: '5.9 GB' });
  expect(formatShare(2.6e6, 5.9e9)).toEqual({ part: '2.6 MB', whole: '5.9 GB' });
});
