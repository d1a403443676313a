import { HOUR } from '@glassine/core/clock';
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import type { Job } from './job';

function toTasks(ctx: Context, jobs: Job<never>[]): TaskList {
  const tasks: TaskList = {};
  for (const job of jobs) {
    tasks[job.name] = async (payload): Promise<void> => {
      try {
        await job.run(ctx, payload as never);
      } catch (error) {
        ctx.log.error({ err: error, job: job.name }, 'job failed');
        throw error;
      }
    };
  }
  return tasks;
}

export function startWorker(ctx: Context, pool: pg.Pool, jobs: Job<never>[]): Promise<Runner> {
  const scheduled = jobs.flatMap(({ name, schedule }) =>
    // Runs missed while every server was down are made up, and the key merges them into one.
    schedule
      ? { task: name, match: schedule, options: { backfillPeriod: HOUR, jobKey: name } }
      : [],
  );
  return run({
    pgPool: pool,
    concurrency: 6,
    pollInterval: 1000,
    noHandleSignals: true,
    taskList: toTasks(ctx, jobs),
    parsedCronItems: parseCronItems(scheduled),
    logger: new Logger(() => (_level, message) => ctx.log.debug(message)),
  });
}
