import type { Standing } from '@glassine/core/api/contracts/plan';
import { desc, eq, max, sql } from 'drizzle-orm';
import { changeUser, loadUser, lockUser } from '../accounts/profile';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { subscriptions } from '../db/schema/plan';
import { defineJob } from '../jobs/job';

export async function readStanding(db: Database, userId: string, now: number): Promise<Standing> {
  const [longest] = await db
    .select({
      store: subscriptions.source,
      activeUntil: subscriptions.activeUntil,
      renews: subscriptions.renews,
    })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.activeUntil))
    .limit(1);
  return { subscription: longest ? { ...longest, active: longest.activeUntil > now } : null };
}

/** Makes the plan agree with the subscriptions and the operator's grant. The caller holds the user's row. */
export async function settlePlan(tx: Database, userId: string, now: number): Promise<void> {
  const { subscription } = await readStanding(tx, userId, now);
  const { hasGrantedPro } = await loadUser(tx, userId);
  await changeUser(tx, userId, { plan: hasGrantedPro || subscription?.active ? 'pro' : 'free' });
}

async function endLapsedPlan({ db, clock }: Context, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const { plan } = await lockUser(tx, userId);
    if (plan === 'pro') await settlePlan(tx, userId, clock.now());
  });
}

/** Whoever is told that Pro has ended is on Free from then, without waiting for the hourly job. */
export async function settledStanding(ctx: Context, userId: string): Promise<Standing> {
  const standing = await readStanding(ctx.db, userId, ctx.clock.now());
  if (standing.subscription?.active === false) await endLapsedPlan(ctx, userId);
  return standing;
}

/** Ends Pro on time even when the store's notification never comes. */
export const endLapsedPlans = defineJob({
  name: 'endLapsedPlans',
  schedule: '41 * * * *',
  async run(ctx: Context) {
    const { db, clock } = ctx;
    const lapsed = await db
      .select({ id: users.id })
      .from(subscriptions)
      .innerJoin(users, eq(users.id, subscriptions.userId))
      .where(eq(users.plan, 'pro'))
      .groupBy(users.id)
      .having(sql`${max(subscriptions.activeUntil)} <= ${new Date(clock.now())}`);
    for (const { id } of lapsed) await endLapsedPlan(ctx, id);
  },
});
