import { DAY } from '@glassine/core/clock';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { requireTrueClock } from './clockCheck';
import { NIGHTLY, type Job } from './job';

function toTasks(ctx: Context, pool: pg.Pool, jobs: Job<never>[]): TaskList {
  const tasks: TaskList = {};
  for (const job of jobs) {
    tasks[job.name] = async (payload): Promise<void> => {
      try {
        if (job.schedule) await requireTrueClock(ctx, pool);
        await job.run(ctx, payload as never);
        if (job.schedule === NIGHTLY) ctx.log.info({ job: job.name }, 'job done');
      } catch (error) {
        ctx.log.error({ err: error, job: job.name }, 'job failed');
        throw error;
      }
    };
  }
  return tasks;
}

function toCronItems({ name, schedule }: Job<never>): CronItem[] {
  // A night missed while every server was down is made up. The other jobs come round soon enough.
  const backfillPeriod = schedule === NIGHTLY ? DAY : 0;
  return schedule
    ? [{ task: name, match: schedule, options: { backfillPeriod, jobKey: name } }]
    : [];
}

export async function startWorker(
  ctx: Context,
  pool: pg.Pool,
  jobs: Job<never>[],
  scheduled: Job<never>[],
): Promise<Runner> {
  await requireTrueClock(ctx, pool);
  return run({
    pgPool: pool,
    concurrency: 6,
    pollInterval: 1000,
    noHandleSignals: true,
    taskList: toTasks(ctx, pool, jobs),
    parsedCronItems: parseCronItems(scheduled.flatMap(toCronItems)),
    logger: new Logger(() => (_level, message) => ctx.log.debug(message)),
  });
}
