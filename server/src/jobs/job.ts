import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';

/** A job that throws is tried again with back-off, so running it twice must do no harm. */
export interface Job<Payload = void> {
  name: string;
  /** A crontab pattern in UTC. One process runs it, however many there are. */
  schedule?: string;
  run(ctx: Context, payload: Payload): Promise<unknown>;
}

export const NIGHTLY = '0 3 * * *';

export const defineJob = <Payload = void>(job: Job<Payload>): Job<Payload> => job;

interface Timing {
  delayMs?: number;
  /** While a job with this key waits, another replaces its payload and keeps its time. */
  key?: string;
  /** With a key: the waiting job's time is put back instead. */
  postpones?: boolean;
}

/** Queued in the caller's transaction, so the job exists if and only if that commits. */
export async function enqueue<Payload>(
  tx: Database,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0, key, postpones }: Timing = {},
): Promise<void> {
  await tx.execute(sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload ?? {})}::json,
      run_at => now() + make_interval(secs => ${delayMs / 1000}),
      job_key => ${key === undefined ? null : `${job.name}:${key}`},
      job_key_mode => ${postpones ? 'replace' : 'preserve_run_at'}
    )`);
}
