import type { Profile } from '@glassine/core/api/contracts/accounts';
import { DAY } from '@glassine/core/clock';
import { and, eq, isNull, lte, ne, TransactionRollbackError, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { sessions, users } from '../db/schema/accounts';
import { memberships } from '../db/schema/workspaces';
import { defineJob, enqueue } from '../jobs/job';
import { sendLetter } from '../mail/sendLetter';
import { pushNotice } from '../notifications/pushNotice';
import type { Caller } from './authenticate';
import { eraseContents } from './erase';
import { announceProfile, loadUser, toProfile, type User } from './profile';
import { revokeSessions } from './sessions';

const WAIT_MS = 7 * DAY;

const WITHOUT_KEYS = {
  publicKey: null,
  wrappedPrivateKey: null,
  wrappedPhrase: null,
  kitConfirmedAt: null,
  startOverAt: null,
};

/** Keeps the address, the name and the plan. Does nothing unless `provided` holds at the end. */
async function reset(
  ctx: Context,
  userId: string,
  provided: SQL,
  sessionsToEnd?: SQL,
): Promise<void> {
  try {
    await ctx.db.transaction(async (tx) => {
      await eraseContents(ctx, tx, userId);
      const { rowCount } = await tx
        .update(users)
        .set(WITHOUT_KEYS)
        .where(and(eq(users.id, userId), provided));
      if (!rowCount) tx.rollback();
      await revokeSessions(ctx, tx, userId, sessionsToEnd);
      await tx.update(sessions).set({ unlockedAt: null }).where(eq(sessions.userId, userId));
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
}

async function schedule(ctx: Context, tx: Database, { id, email }: User): Promise<void> {
  const { rowCount } = await tx
    .update(users)
    .set({ startOverAt: ctx.clock.now() + WAIT_MS })
    .where(and(eq(users.id, id), isNull(users.startOverAt)));
  if (!rowCount) return;
  const title = 'Your Glassine account will be erased in 7 days';
  await announceProfile(tx, id);
  await pushNotice(ctx, tx, id, {
    title,
    body: 'If you didn’t ask for this, open Glassine to cancel it.',
  });
  await enqueue(tx, sendLetter, {
    to: email,
    subject: title,
    heading: 'Someone asked to erase your account',
    paragraphs: [
      'They signed in with this address, but without the recovery phrase. In 7 days every file, gallery and link in the account will be deleted for good.',
      'To stop that, open Glassine on any unlocked device and choose “Keep my account”.',
    ],
    button: { label: 'Open Glassine', url: ctx.settings.publicUrl },
  });
}

export async function askToStartOver(ctx: Context, caller: Caller): Promise<Profile> {
  const user = await loadUser(ctx.db, caller.userId);
  const neverUsed =
    user.kitConfirmedAt === null &&
    (await ctx.db.$count(memberships, eq(memberships.userId, user.id))) === 0;
  if (neverUsed)
    await reset(ctx, user.id, isNull(users.kitConfirmedAt), ne(sessions.id, caller.sessionId));
  else await ctx.db.transaction((tx) => schedule(ctx, tx, user));
  return toProfile(await loadUser(ctx.db, user.id));
}

export const startOverWhenDue = defineJob({
  name: 'startOverWhenDue',
  schedule: '*/10 * * * *',
  async run(ctx) {
    const isDue = lte(users.startOverAt, ctx.clock.now());
    const due = await ctx.db.select({ id: users.id }).from(users).where(isDue);
    for (const { id } of due) await reset(ctx, id, isDue);
  },
});
