import { ApiError } from '@glassine/core/api/errors';
import { lt, sql } from 'drizzle-orm';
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

/**
 * Counts one use by `who` (an address, an id or an IP) and throws a 429 past the limit. Call it
 * before a transaction, not in one, so that a failed attempt is still counted.
 */
export async function spend(ctx: Context, limit: RateLimit, who: string, cost = 1): Promise<void> {
  const now = ctx.clock.now();
  const lapsed = lt(rateCounters.resetsAt, now + 1);
  const { used, resetsAt } = await ctx.db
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
  if (used <= limit.most) return;
  const message = limit.message ?? 'Too many tries. Wait a little, then try again.';
  throw new ApiError(429, 'rate_limited', message, Math.ceil((resetsAt - now) / 1000));
}

export const forgetLapsedCounters = defineJob({
  name: 'forgetLapsedCounters',
  schedule: '17 * * * *',
  run: (ctx) => ctx.db.delete(rateCounters).where(lt(rateCounters.resetsAt, ctx.clock.now())),
});
