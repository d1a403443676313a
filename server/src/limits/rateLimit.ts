import { ApiError } from '@glassine/core/api/errors';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { rateCounters } from '../db/schema/limits';
import { defineJob } from '../jobs/job';

export interface RateLimit {
  name: string;
  most: number;
  perMs: number;
  message?: string;
}

/** A limit, who uses it (an address, an id or an IP), and how much of it: one unless given. */
export type Use = [limit: RateLimit, who: string, cost?: number];

type Counter = typeof rateCounters.$inferSelect;

function count(ctx: Context, [limit, who, cost = 1]: Use): Promise<Counter> {
  const now = ctx.clock.now();
  const lapsed = lt(rateCounters.resetsAt, now + 1);
  return ctx.db
    .insert(rateCounters)
    .values({ key: `${limit.name}:${who}`, used: cost, resetsAt: now + limit.perMs })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        used: sql`excluded.used + case when ${lapsed} then 0 else ${rateCounters.used} end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateCounters.resetsAt} end`,
      },
    })
    .returning()
    .then(onlyRow);
}

/** Does nothing if the counter has lapsed since. */
async function uncount(ctx: Context, { key, resetsAt }: Counter, cost = 1): Promise<void> {
  await ctx.db
    .update(rateCounters)
    .set({ used: sql`${rateCounters.used} - ${cost}` })
    .where(and(eq(rateCounters.key, key), eq(rateCounters.resetsAt, resetsAt)));
}

function requireWithin(ctx: Context, limit: RateLimit, { used, resetsAt }: Counter): void {
  if (used <= limit.most) return;
  const message = limit.message ?? 'Too many tries. Wait a little, then try again.';
  throw new ApiError(429, 'rate_limited', message, Math.ceil((resetsAt - ctx.clock.now()) / 1000));
}

/**
 * For limits on guessing and flooding: counts an attempt, whatever comes of it, and throws a 429
 * past the limit. Call it before a transaction, since a rollback would undo the count.
 */
export async function spend(ctx: Context, ...use: Use): Promise<void> {
  requireWithin(ctx, use[0], await count(ctx, use));
}

/** For allowances, such as so many mails a day: work that is refused or fails uses none of them. */
export async function spendOn<T>(ctx: Context, uses: Use[], work: () => Promise<T>): Promise<T> {
  const counted: [Counter, cost?: number][] = [];
  try {
    for (const [limit, who, cost] of uses) {
      const counter = await count(ctx, [limit, who, cost]);
      counted.push([counter, cost]);
      requireWithin(ctx, limit, counter);
    }
    return await work();
  } catch (error) {
    for (const [counter, cost] of counted) await uncount(ctx, counter, cost);
    throw error;
  }
}

export const forgetLapsedCounters = defineJob({
  name: 'forgetLapsedCounters',
  schedule: '17 * * * *',
  run: (ctx) => ctx.db.delete(rateCounters).where(lt(rateCounters.resetsAt, ctx.clock.now())),
});
