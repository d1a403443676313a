import { expect, test, vi } from 'vitest';
import { rangeAnswer } from './rangeAnswer';

const file = { size: 50e9, read: async () => new Uint8Array() };

test.each([
  [null, 200, undefined],
  ['bytes=0-1', 206, 'bytes 0-1/50000000000'],
  ['bytes=0-', 206, 'bytes 0-49999999999/50000000000'],
  ['bytes=49999999990-60000000000', 206, 'bytes 49999999990-49999999999/50000000000'],
  ['bytes=-10', 206, 'bytes 49999999990-49999999999/50000000000'],
  ['bytes=50000000000-', 416, 'bytes */50000000000'],
  ['bytes=-60000000000', 200, undefined],
  ['bytes=-0', 416, 'bytes */50000000000'],
  ['bytes=0-1,5-6', 200, undefined],
  ['pages=0-1', 200, undefined],
  ['bytes=x-', 200, undefined],
])('a player that asks for %s gets %i', (range, status, contentRange) => {
  const { head } = rangeAnswer(file, 'video/mp4', range, {});
  expect([head.status, head.headers['content-range']]).toEqual([status, contentRange]);
});

test('the rest of a file is fetched only a little ahead of the player', async () => {
  const read = vi.fn(file.read);
  await rangeAnswer({ ...file, read }, 'video/mp4', 'bytes=0-', {}).body.next();
  await new Promise(setImmediate);
  expect(read.mock.lastCall[0].end).toBeLessThan(4e6);
});
