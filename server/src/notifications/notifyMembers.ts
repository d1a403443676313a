import { SECOND } from '@glassine/core/clock';
import { wantsToHear } from '@glassine/core/notifications/wantsToHear';
import { sql } from 'drizzle-orm';
import type { Entry } from '../activity/recordActivity';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { preparedForRow } from '../db/prepared';
import { notificationPreferences, pushes } from '../db/schema/notifications';
import { schedulePush, UPDATE_GAP_MS } from './deliverPush';
import { findDevices, type Device } from './devices';
import { keepOutOfSummary, scheduleSummary } from './mailSummary';
import { DEFAULT_PREFERENCES } from './preferences';

async function owePushes(
  ctx: Context,
  tx: Database,
  entryId: string,
  devices: Device[],
): Promise<void> {
  const afterGap = sql`${pushes.sentAt} + make_interval(secs => ${UPDATE_GAP_MS / SECOND})`;
  const owed = await tx
    .insert(pushes)
    .values(devices.map(({ sessionId }) => ({ sessionId, entryId, dueAt: ctx.clock.now() })))
    .onConflictDoUpdate({
      target: [pushes.sessionId, pushes.entryId],
      set: {
        version: sql`${pushes.version} + 1`,
        dueAt: sql`coalesce(${pushes.dueAt}, greatest(excluded.due_at, ${afterGap}))`,
      },
    })
    .returning();
  for (const push of owed) await schedulePush(ctx, tx, push);
}

const preferencesOf = preparedForRow((tx, { userIds }: { userIds: string[] }) =>
  tx.select().from(notificationPreferences).where(isAnyOf(notificationPreferences.userId, userIds)),
);

/** Queues a push for each device of each member who wants one, and mail for those with none. */
export async function notifyMembers(
  ctx: Context,
  tx: Database,
  entry: Entry,
  { userIds, itemIds }: { userIds: string[]; itemIds: string[] },
): Promise<void> {
  const saved = await preferencesOf(tx, { userIds });
  const devices = await findDevices(ctx, tx, { userIds });
  for (const userId of userIds) {
    const preferences = saved.find((row) => row.userId === userId) ?? DEFAULT_PREFERENCES;
    const theirs = devices.filter((device) => device.userId === userId);
    if (!wantsToHear(preferences, entry)) await keepOutOfSummary(tx, userId, entry.id, itemIds);
    else if (theirs.length > 0) await owePushes(ctx, tx, entry.id, theirs);
    else if (preferences.emailSummary) await scheduleSummary(tx, userId);
  }
}
