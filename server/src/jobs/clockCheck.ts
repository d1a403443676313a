import { MINUTE, systemClock } from '@glassine/core/clock';
import type pg from 'pg';
import { onlyRow } from '../db/database';

const MOST_DRIFT_MS = 15 * MINUTE;

/** Scheduled jobs delete by date. A machine with the wrong one would purge what was just deleted. */
export async function requireTrueClock(pool: pg.Pool): Promise<void> {
  const { now } = onlyRow((await pool.query<{ now: Date }>('select now()')).rows);
  const own = new Date(systemClock.now());
  if (Math.abs(own.getTime() - now.getTime()) <= MOST_DRIFT_MS) return;
  throw new Error(
    `This machine’s clock reads ${own.toISOString()}, and the database’s ${now.toISOString()}. Correct the one that is wrong.`,
  );
}
