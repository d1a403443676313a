import { DAY } from '@glassine/core/clock';
import { and, eq, lt, lte, sql } from 'drizzle-orm';
import { tombstones } from '../db/schema/library';
import { workspaces } from '../db/schema/workspaces';
import { NIGHTLY, defineJob } from '../jobs/job';

/** A device that stays away for longer loads its workspaces again. */
export const TOMBSTONE_DAYS = 90;

export const forgetTombstones = defineJob({
  name: 'forgetTombstones',
  schedule: NIGHTLY,
  async run({ db, clock }) {
    const due = await db
      .select({
        workspaceId: tombstones.workspaceId,
        upTo: sql`max(${tombstones.changeNumber})`.mapWith(Number),
      })
      .from(tombstones)
      .where(lt(tombstones.createdAt, clock.now() - TOMBSTONE_DAYS * DAY))
      .groupBy(tombstones.workspaceId);

    for (const { workspaceId, upTo } of due) {
      await db
        .update(workspaces)
        .set({ forgottenUpTo: sql`greatest(${workspaces.forgottenUpTo}, ${upTo})` })
        .where(eq(workspaces.id, workspaceId));
      await db
        .delete(tombstones)
        .where(and(eq(tombstones.workspaceId, workspaceId), lte(tombstones.changeNumber, upTo)));
    }
  },
});
