import { DAY, HOUR, SECOND } from '@glassine/core/clock';
import { MB } from '@glassine/core/rules/sizes';
import { and, eq, isNotNull, lt, or } from 'drizzle-orm';
import type { Context } from '../context';
import { firstThatFit } from '../db/paging';
import { fileObjects } from '../db/schema/uploads';
import { defineJob, enqueue, type Job } from '../jobs/job';
import { inspect, reportDamage, type Expected } from './damage';

/** At most 10 MB and 40 objects a second, which is 26 TB in 30 days. */
const TURN = { bytes: 50 * MB, objects: 200, restMs: 5 * SECOND };

/** So that an object which has been copied back from a backup soon stops counting as damaged. */
const RECHECK_DAMAGED_MS = HOUR;

function dueObjects({ db, clock }: Context, everyDays: number): Promise<Expected[]> {
  const { key, sizeBytes, checksum, checkedAt, damage, committed } = fileObjects;
  const isDue = or(
    lt(checkedAt, clock.now() - everyDays * DAY),
    and(isNotNull(damage), lt(checkedAt, clock.now() - RECHECK_DAMAGED_MS)),
  );
  return db
    .select({ key, sizeBytes, checksum })
    .from(fileObjects)
    .where(and(committed, isDue))
    .orderBy(checkedAt)
    .limit(TURN.objects + 1);
}

/** Reads the objects that have gone longest unchecked, in short turns with a rest between them. */
export const scrubObjects: Job = defineJob({
  name: 'scrubObjects',
  schedule: '17 * * * *',
  async run(ctx) {
    const { scrubEveryDays } = ctx.settings;
    const due = scrubEveryDays ? await dueObjects(ctx, scrubEveryDays) : [];
    const turn = firstThatFit(due.slice(0, TURN.objects), {
      mostBytes: TURN.bytes,
      bytesOf: ({ sizeBytes }) => sizeBytes,
    });
    for (const object of turn) {
      const found = await inspect(ctx.objects, object);
      if (found.damage) await reportDamage(ctx, object.key, found.damage);
      await ctx.db
        .update(fileObjects)
        .set({ ...(!found.damage && found), checkedAt: ctx.clock.now() })
        .where(eq(fileObjects.key, object.key));
    }
    if (turn.length < due.length) {
      await enqueue(ctx.db, scrubObjects, undefined, { key: 'next', delayMs: TURN.restMs });
    }
  },
});
