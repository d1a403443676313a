import { expect, test } from 'vitest';
import {
  addBatch,
  blankSource,
  queueFor,
  scriptedTarget,
} from '../../../../dev/testing/uploadsQueue';

test('the end of a batch is told although no timer runs', async () => {
  const server = { ...scriptedTarget(), sendWhole: async () => undefined };
  const queue = queueFor(server, { clock: { now: Date.now, after: () => () => undefined } });
  const told = new Promise((resolve) => queue.subscribe(resolve));
  await addBatch(queue, [blankSource('1.jpg'), blankSource('2.jpg')]);
  expect(await told).toMatchObject({ batches: [{ tally: { done: 2, unfinished: 0 } }] });
});
