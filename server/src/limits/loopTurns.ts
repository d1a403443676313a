// The event loop serves every ready socket before it looks for new ones, so a crowd's work, done as
// it comes, makes long turns that everyone else waits through at each step of their own.
import { setImmediate } from 'node:timers/promises';
import type { Database } from '../db/database';

const lastInLine = new WeakMap<Database, Promise<void>>();

/** Of those who wait with one share of the pool, one goes on in each turn of the loop. */
export function nextLoopTurn(share: Database): Promise<void> {
  const turn = Promise.resolve(lastInLine.get(share)).then(() => setImmediate());
  lastInLine.set(share, turn);
  return turn;
}
