// The event loop serves every ready socket before it looks for new ones, so a crowd's work, done as
// it comes, makes long turns that everyone else waits through at each step of their own.
import { setImmediate } from 'node:timers/promises';
import type { Database } from '../db/database';

const nextFree = new WeakMap<Database, Promise<void>>();

/** One caller from each share of the pool goes on in a turn of the loop, and a lone one at once. */
export function nextLoopTurn(share: Database): Promise<void> {
  const turn = nextFree.get(share) ?? Promise.resolve();
  nextFree.set(
    share,
    turn.then(() => setImmediate()),
  );
  return turn;
}
