import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@glassine/core/api/errors';
import { SECOND } from '@glassine/core/clock';
import { sql } from 'drizzle-orm';
import { tryWriting, type ObjectStore } from '../adapters/objects/objectStore';
import type { Context } from '../context';

/** Anyone can ask, and a bucket bills for each write. */
const VERDICT_LASTS_MS = 10 * SECOND;
const PATIENCE_MS = 10 * SECOND;

const verdicts = new WeakMap<ObjectStore, { isWritable: Promise<boolean>; until: number }>();

/** A write that hangs keeps its verdict until it ends, so that a dead disk holds only one thread. */
function isStoreWritable({ objects, clock, log }: Context): Promise<boolean> {
  const known = verdicts.get(objects);
  if (known && clock.now() < known.until) return known.isWritable;
  const writing: Promise<boolean> = tryWriting(objects)
    .then(() => true)
    .catch((error: unknown) => {
      log.error({ err: error }, 'the object store refused a write');
      return false;
    })
    .finally(() => (verdict.until = clock.now() + VERDICT_LASTS_MS));
  const isWritable = Promise.race([writing, sleep(PATIENCE_MS, false, { ref: false })]);
  const verdict = { isWritable, until: Infinity };
  verdicts.set(objects, verdict);
  return isWritable;
}

export async function requireReady(ctx: Context): Promise<void> {
  await ctx.db.execute(sql`select 1`).catch(() => {
    throw new ApiError(503, 'not_ready', 'The database can’t be reached.');
  });
  if (!(await isStoreWritable(ctx))) {
    throw new ApiError(503, 'not_ready', 'The object store can’t be written to.');
  }
}
