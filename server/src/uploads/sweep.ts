import { DAY, HOUR } from '@glassine/core/clock';
import { and, eq, lt } from 'drizzle-orm';
import type { Context } from '../context';
import { comingFiles } from '../db/schema/galleries';
import { fileObjects, files, stoppedUploads } from '../db/schema/uploads';
import { defineJob } from '../jobs/job';
import { discardObjects, dropFiles } from './dropFiles';
import { lockFile } from './uploader';

/** Far longer than the slowest link takes over one part. */
const ATTEMPT_LIFE_MS = 12 * HOUR;

/** As long as iOS may keep a request waiting in its background session. */
const STOP_MEMORY_MS = 8 * DAY;

async function dropIdleUploads({ db }: Context, now: number): Promise<void> {
  const idle = await db.select({ id: files.id }).from(files).where(lt(files.lapsesAt, now));
  for (const { id } of idle) {
    await db.transaction(async (tx) => {
      const lapsesAt = (await lockFile(tx, id))?.lapsesAt ?? Infinity;
      if (lapsesAt < now) await dropFiles(tx, [id]);
    });
  }
}

export const sweepUploads = defineJob({
  name: 'sweepUploads',
  schedule: '*/10 * * * *',
  async run(ctx) {
    const now = ctx.clock.now();
    await dropIdleUploads(ctx, now);
    const lost = and(
      eq(fileObjects.committed, false),
      lt(fileObjects.createdAt, now - ATTEMPT_LIFE_MS),
    );
    await ctx.db.transaction((tx) => discardObjects(tx, lost));
    await ctx.db.delete(comingFiles).where(lt(comingFiles.lapsesAt, now));
    await ctx.db.delete(stoppedUploads).where(lt(stoppedUploads.stoppedAt, now - STOP_MEMORY_MS));
  },
});
