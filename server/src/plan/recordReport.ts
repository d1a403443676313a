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
import { settlePlan } from './settlePlan';

type Terms = Pick<
  typeof subscriptions.$inferSelect,
  'activeUntil' | 'renews' | 'periodStart' | 'reportedAt'
>;

export const heldByAnother = (): ApiError =>
  new ApiError(
    409,
    'purchase_taken',
    'This subscription belongs to another Glassine account. Sign in to that one to use it.',
  );

const isSubscription = (source: StoreName, storeId: string): SQL | undefined =>
  and(eq(subscriptions.source, source), eq(subscriptions.storeId, storeId));

/** Nobody holds one that was bought outside the app, or by an account since deleted. */
export async function findHolder(
  db: Database,
  source: StoreName,
  report: StoreReport,
): Promise<string | undefined> {
  const [known] = await db
    .select()
    .from(subscriptions)
    .where(isSubscription(source, report.storeId));
  if (known) return known.userId;
  const named = id.safeParse(report.accountId).data;
  if (!named) return undefined;
  const [buyer] = await db.select({ id: users.id }).from(users).where(eq(users.id, named));
  return buyer?.id;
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

export async function recordReport(
  ctx: Context,
  userId: string,
  source: StoreName,
  report: StoreReport,
): Promise<void> {
  const { storeId, replaces } = report;
  const now = ctx.clock.now();
  await ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [known] = await tx.select().from(subscriptions).where(isSubscription(source, storeId));
    const terms = merge(known, report);
    const saved = await tx
      .insert(subscriptions)
      .values({ ...terms, source, storeId, userId })
      .onConflictDoUpdate({
        target: [subscriptions.source, subscriptions.storeId],
        set: terms,
        setWhere: eq(subscriptions.userId, userId),
      })
      .returning();
    if (saved.length === 0) throw heldByAnother();

    if (replaces) {
      // Its period moves up too, which makes any further report of it out of date.
      const retired = { activeUntil: now, renews: false, periodStart: now };
      await tx.update(subscriptions).set(retired).where(isSubscription(source, replaces));
    }
    await settlePlan(tx, userId, now);
  });
  await report.acknowledge?.();
}
