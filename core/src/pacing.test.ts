import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { systemClock } from './clock';
import { backOffMs, oneAtATime, paced } from './pacing';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('gives late callers one run that starts after their call, even if the one before failed', async () => {
  let runs = 0;
  const run = oneAtATime(async () => {
    const number = ++runs;
    await new Promise((resolve) => setTimeout(resolve, 100));
    if (number === 1) throw new Error('first');
    return number;
  });
  const first = run().catch(() => 'failed');
  await vi.advanceTimersByTimeAsync(50);
  const all = Promise.all([first, run(), run()]);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(await all).toEqual(['failed', 2, 2]);
});

it('runs at once, and a burst of requests only once more', async () => {
  const work = vi.fn(async () => undefined);
  const ask = paced(systemClock, 500, work);
  for (let upload = 0; upload < 1500; upload++) ask();
  expect(work).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(work).toHaveBeenCalledTimes(2);
});

it('doubles a back-off up to its limit, however long it goes on, and waits as long as was asked', () => {
  const backOff = { firstMs: 500, longestMs: 3000 };
  const waits = [0, 1, 2, 3, 5000].map((waitsSoFar) => backOffMs(backOff, waitsSoFar));
  expect(waits).toEqual([500, 1000, 2000, 3000, 3000]);
  expect([100, 9000].map((askedMs) => backOffMs(backOff, 1, askedMs))).toEqual([1000, 9000]);
});
