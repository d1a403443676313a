import { ApiError } from '@glassine/core/api/errors';
import { id } from '@glassine/core/api/contracts/fields';
import type { StoreName } from '@glassine/core/rules/products';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockUser } from '../accounts/profile';
import type { StoreReport } from '../adapters/stores/store';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { subscriptions } from '../db/schema/plan';
import { takeTurn } from '../db/takeTurn';
import { settlePlan } from './settlePlan';

type Subscription = typeof subscriptions.$inferSelect;
type Terms = Pick<Subscription, 'activeUntil' | 'renews' | 'periodStart' | 'reportedAt'>;

const heldByAnother = (): ApiError =>
  new ApiError(
    409,
    'purchase_taken',
    'This subscription belongs to another Glassine account. Sign in to that one to use it.',
  );

const isSubscription = (source: StoreName, storeId: string): SQL | undefined =>
  and(eq(subscriptions.source, source), eq(subscriptions.storeId, storeId));

async function namedBuyer(db: Database, { accountId }: StoreReport): Promise<string | undefined> {
  const named = id.safeParse(accountId).data;
  return named && (await db.$count(users, eq(users.id, named))) > 0 ? named : undefined;
}

/** Nobody holds one that was first bought outside the app, or by an account since deleted. */
async function findHolder(
  db: Database,
  source: StoreName,
  report: StoreReport,
  known: Subscription | undefined,
): Promise<string | undefined> {
  // Apple keeps one id however often someone subscribes, so each new period goes to its own buyer.
  if (known && report.periodStart <= known.periodStart) return known.userId;
  const holder = (await namedBuyer(db, report)) ?? known?.userId;
  if (holder || !report.follows) return holder;
  const [earlier] = await db
    .select()
    .from(subscriptions)
    .where(isSubscription(source, report.follows));
  return earlier?.userId;
}

/** The latest period counts, and within it the latest word, so a replay cannot undo a refund. */
function merge(
  known: Terms | undefined,
  { activeUntil, renews, periodStart, reportedAt }: StoreReport,
): Terms {
  const reported = { activeUntil, renews: renews ?? true, periodStart, reportedAt };
  if (!known || periodStart > known.periodStart) return reported;
  if (periodStart < known.periodStart || reportedAt < known.reportedAt) return known;
  if (renews !== undefined) return reported;
  return { ...known, activeUntil: Math.max(activeUntil, known.activeUntil) };
}

/** The `claimant` is whoever handed it in. A store's notification has none. */
export async function recordReport(
  ctx: Context,
  source: StoreName,
  report: StoreReport,
  claimant?: string,
): Promise<void> {
  const { storeId, replaces } = report;
  const now = ctx.clock.now();
  const isRecorded = await ctx.db.transaction(async (tx) => {
    await takeTurn(tx, `subscription:${source}:${storeId}`);
    const [known] = await tx.select().from(subscriptions).where(isSubscription(source, storeId));
    const userId = (await findHolder(tx, source, report, known)) ?? claimant;
    if (!userId) return false;
    if (claimant && claimant !== userId) throw heldByAnother();

    const affected = [...new Set([userId, known?.userId ?? userId])].sort();
    for (const person of affected) await lockUser(tx, person);
    const held = { ...merge(known, report), userId };
    await tx
      .insert(subscriptions)
      .values({ ...held, source, storeId })
      .onConflictDoUpdate({ target: [subscriptions.source, subscriptions.storeId], set: held });

    if (replaces) {
      // Its period moves up too, which makes any further report of it out of date.
      const retired = { activeUntil: now, renews: false, periodStart: now };
      await tx.update(subscriptions).set(retired).where(isSubscription(source, replaces));
    }
    for (const person of affected) await settlePlan(tx, person, now);
    return true;
  });
  if (isRecorded) await report.acknowledge?.();
}
