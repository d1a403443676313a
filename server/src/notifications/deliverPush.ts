import type { PushMessage } from '@glassine/core/api/contracts/notifications';
import { DAY, MINUTE, SECOND } from '@glassine/core/clock';
import { backOffMs, type BackOff } from '@glassine/core/pacing';
import { and, eq, gt, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { seenBy } from '../activity/audience';
import { actorName } from '../activity/feed';
import { countUnread } from '../activity/unread';
import type { PushOutcome } from '../adapters/push/pushSender';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { activityEntries as entries } from '../db/schema/activity';
import { pushes } from '../db/schema/notifications';
import { visitors } from '../db/schema/visitors';
import { memberships } from '../db/schema/workspaces';
import { takeTurn } from '../db/takeTurn';
import { defineJob, enqueue, NIGHTLY, type Job } from '../jobs/job';
import { findDevices, sendToDevice } from './devices';
import { scheduleSummary } from './mailSummary';
import { describe } from './wording';

/** A growing count is sent to a device no more often than this. */
export const UPDATE_GAP_MS = 10 * SECOND;

// Together they keep trying for a day.
const BACK_OFF: BackOff = { firstMs: SECOND, longestMs: 15 * MINUTE };
const MAX_FAILURES = 105;

type Push = typeof pushes.$inferSelect;
type PushId = Pick<Push, 'sessionId' | 'entryId'>;

const isPush = ({ sessionId, entryId }: PushId): SQL | undefined =>
  and(eq(pushes.sessionId, sessionId), eq(pushes.entryId, entryId));

/** Built as late as possible: null if the member has since been removed, or the hearts taken back. */
async function composePush(
  tx: Database,
  { entryId, sentAt }: Push,
  userId: string,
): Promise<PushMessage | null> {
  const [found] = await tx
    .select({ entry: entries, actor: actorName })
    .from(entries)
    .innerJoin(memberships, seenBy(userId))
    .leftJoin(visitors, eq(visitors.id, entries.visitorId))
    .where(and(eq(entries.id, entryId), gt(entries.count, 0)));
  if (!found) return null;
  const { kind, workspaceId, subjectId } = found.entry;
  return {
    ...describe({ ...found.entry, actor: found.actor }),
    tag: entryId,
    silent: sentAt !== null,
    badge: await countUnread(tx, userId),
    target: { entryId, entryKind: kind, workspaceId, subjectId },
  };
}

/** Null when there was nothing to send, or nobody to send it to. */
async function attempt(ctx: Context, tx: Database, push: Push): Promise<PushOutcome | null> {
  const [device] = await findDevices(ctx, tx, push);
  const message = device && (await composePush(tx, push, device.userId));
  if (!device || !message) return null;
  const outcome = await sendToDevice(ctx, tx, device, message);
  // That may have been their only device.
  if (outcome.status === 'gone') await scheduleSummary(tx, device.userId);
  return outcome;
}

function afterAttempt(
  push: Push,
  outcome: PushOutcome | null,
  now: number,
): PgUpdateSetSource<typeof pushes> {
  if (outcome?.status === 'busy' && push.failures < MAX_FAILURES) {
    const waitMs = backOffMs(BACK_OFF, push.failures, outcome.waitMs);
    return { failures: push.failures + 1, dueAt: now + waitMs };
  }
  // The entry may have grown while this version was on its way.
  const nextAt = new Date(now + UPDATE_GAP_MS).toISOString();
  const dueAt = sql`case when ${pushes.version} > ${push.version} then ${nextAt}::timestamptz end`;
  return { failures: 0, dueAt, sentAt: outcome?.status === 'sent' ? now : push.sentAt };
}

export const deliverPush: Job<PushId> = defineJob({
  name: 'deliverPush',
  run: (ctx, id) =>
    ctx.db.transaction(async (tx) => {
      // One process sends at a time, and dying frees the lock. A row lock would make hearts wait.
      await takeTurn(tx, id.sessionId + id.entryId);
      let [push] = await tx.select().from(pushes).where(isPush(id));
      if (push?.dueAt && push.dueAt <= ctx.clock.now()) {
        const outcome = await attempt(ctx, tx, push);
        [push] = await tx
          .update(pushes)
          .set(afterAttempt(push, outcome, ctx.clock.now()))
          .where(isPush(id))
          .returning();
      }
      if (push) await schedulePush(ctx, tx, push);
    }),
});

export async function schedulePush(
  ctx: Context,
  tx: Database,
  { sessionId, entryId, dueAt }: Push,
): Promise<void> {
  if (dueAt === null) return;
  const timing = { key: sessionId + entryId, delayMs: Math.max(0, dueAt - ctx.clock.now()) };
  await enqueue(tx, deliverPush, { sessionId, entryId }, timing);
}

/** A job held by a killed server stays locked for hours, so overdue pushes get a fresh one. */
export const rescuePushes = defineJob({
  name: 'rescuePushes',
  schedule: '* * * * *',
  async run(ctx) {
    const overdue = await ctx.db
      .select()
      .from(pushes)
      .where(lt(pushes.dueAt, ctx.clock.now()))
      .limit(1000);
    for (const { sessionId, entryId } of overdue) {
      await enqueue(
        ctx.db,
        deliverPush,
        { sessionId, entryId },
        { key: `overdue ${sessionId}${entryId}` },
      );
    }
  },
});

export const forgetSentPushes = defineJob({
  name: 'forgetSentPushes',
  schedule: NIGHTLY,
  run: (ctx) =>
    ctx.db
      .delete(pushes)
      .where(and(isNull(pushes.dueAt), lt(pushes.sentAt, ctx.clock.now() - DAY))),
});
