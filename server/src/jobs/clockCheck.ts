import { MINUTE } from '@glassine/core/clock';
import type pg from 'pg';
import type { Context } from '../context';
import { onlyRow } from '../db/database';

const MOST_DRIFT_MS = 15 * MINUTE;

export const timeOfDatabase = async (pool: pg.Pool): Promise<Date> =>
  onlyRow((await pool.query<{ now: Date }>('select now()')).rows).now;

/** Scheduled jobs delete by date. A machine with the wrong one would purge what was just deleted. */
export async function requireTrueClock(ctx: Context, pool: pg.Pool): Promise<void> {
  const other = await ctx.timeOfDatabase(pool);
  const own = new Date(ctx.clock.now());
  if (Math.abs(own.getTime() - other.getTime()) <= MOST_DRIFT_MS) return;
  throw new Error(
    `This machine’s clock reads ${own.toISOString()}, and the database’s ${other.toISOString()}. Correct the one that is wrong.`,
  );
}
