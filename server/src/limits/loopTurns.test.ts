import { expect, test } from 'vitest';
import { nextLoopTurn } from './loopTurns';

test('a neighbour who comes after a crowd waits for only the first of it', async () => {
  const [crowd, neighbour, order] = [{}, {}, []];
  const wait = (share, name) => nextLoopTurn(share).then(() => order.push(name));
  await Promise.all([wait(crowd, 1), wait(crowd, 2), wait(crowd, 3), wait(neighbour, 'other')]);
  expect(order).toEqual([1, 'other', 2, 3]);
});
