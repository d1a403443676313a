import { ApiError } from '@glassine/core/api/errors';
import { SECOND } from '@glassine/core/clock';
import { and, eq, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { preparedQuery } from '../db/prepared';
import { rateCounters } from '../db/schema/limits';
import { defineJob } from '../jobs/job';

export interface RateLimit {
  name: string;
  most: number;
  perMs: number;
  message?: string;
  /** In place of `rate_limited`, for a refusal that has words of its own in other languages. */
  code?: string;
}

/**
 * For a limit that strangers share. Once it is used up it comes back a little at a time, so the
 * next person waits minutes, and not until tomorrow.
 */
export type SteadyLimit = Omit<RateLimit, 'perMs'> & { oneMoreEveryMs: number };

type Limit = RateLimit | SteadyLimit;

/** A limit, who uses it (an address, an id or a network), and how much of it: one unless given. */
export type Use = [limit: Limit, who: string, cost?: number];

type Counter = typeof rateCounters.$inferSelect;

const keyOf = ([limit, who]: Use): string => `${limit.name}:${who}`;

const interval = (ms: number): SQL => sql`make_interval(secs => ${ms / SECOND})`;

function limited(limit: Limit, waitMs: number): ApiError {
  const message = limit.message ?? 'Too many tries. Wait a little, then try again.';
  return new ApiError(429, limit.code ?? 'rate_limited', message, Math.ceil(waitMs / SECOND));
}

const lapsed = lte(rateCounters.resetsAt, sql.placeholder('now'));

const countInPeriod = preparedQuery((db) =>
  db
    .insert(rateCounters)
    .values({
      key: sql.placeholder('key'),
      used: sql.placeholder('cost'),
      resetsAt: sql.placeholder('resetsAt'),
    })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        used: sql`excluded.used + case when ${lapsed} then 0 else ${rateCounters.used} end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateCounters.resetsAt} end`,
      },
    })
    .returning(),
);

/** `resetsAt` is when the allowance will be whole again. A use that is refused is not counted. */
async function countSteadily(
  ctx: Context,
  limit: SteadyLimit,
  key: string,
  cost: number,
): Promise<Counter> {
  const now = ctx.clock.now();
  const costMs = cost * limit.oneMoreEveryMs;
  const from = sql`greatest(${rateCounters.resetsAt}, ${sql.param(now, rateCounters.resetsAt)})`;
  const [counter] = await ctx.db
    .insert(rateCounters)
    .values({ key, used: 0, resetsAt: now + costMs })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: { resetsAt: sql`${from} + ${interval(costMs)}` },
      setWhere: lte(rateCounters.resetsAt, now + limit.most * limit.oneMoreEveryMs - costMs),
    })
    .returning();
  if (!counter) throw limited(limit, costMs);
  return counter;
}

function count(ctx: Context, use: Use): Promise<Counter> {
  const [limit, , cost = 1] = use;
  const [key, now] = [keyOf(use), ctx.clock.now()];
  if (!('perMs' in limit)) return countSteadily(ctx, limit, key, cost);
  const period = { now: new Date(now), resetsAt: now + limit.perMs };
  return countInPeriod(ctx.db, { key, cost, ...period }).then(onlyRow);
}

/** Given the counter as the use left it, this adds nothing to a later period. */
async function uncount(ctx: Context, use: Use, counted?: Counter): Promise<void> {
  const [limit, , cost = 1] = use;
  const { key, used, resetsAt } = rateCounters;
  const update = ctx.db.update(rateCounters);
  await ('perMs' in limit
    ? update
        .set({ used: sql`greatest(${used} - ${cost}, 0)` })
        .where(and(eq(key, keyOf(use)), counted && eq(resetsAt, counted.resetsAt)))
    : update
        .set({ resetsAt: sql`${resetsAt} - ${interval(cost * limit.oneMoreEveryMs)}` })
        .where(eq(key, keyOf(use))));
}

function requireWithin(ctx: Context, limit: Limit, { used, resetsAt }: Counter): void {
  if (used > limit.most) throw limited(limit, resetsAt - ctx.clock.now());
}

/**
 * For limits on guessing and flooding: counts an attempt, whatever comes of it, and throws a 429
 * past the limit. Call it before a transaction, since a rollback would undo the count. Gives how
 * much has been used in this period.
 */
export async function spend(ctx: Context, ...use: Use): Promise<number> {
  const counter = await count(ctx, use);
  requireWithin(ctx, use[0], counter);
  return counter.used;
}

/** How long until a limit that has been used up comes back. It is 0 while some is left. */
export async function waitFor(ctx: Context, limit: RateLimit, who: string): Promise<number> {
  const isTheirs = eq(rateCounters.key, keyOf([limit, who]));
  const [counter] = await ctx.db.select().from(rateCounters).where(isTheirs);
  return counter && counter.used >= limit.most
    ? Math.max(0, counter.resetsAt - ctx.clock.now())
    : 0;
}

/** For allowances, such as so many mails a day: work that is refused or fails uses none of them. */
export async function spendOn<T>(ctx: Context, uses: Use[], work: () => Promise<T>): Promise<T> {
  const counters = await spendAll(ctx, uses);
  try {
    return await work();
  } catch (error) {
    await giveBack(ctx, uses, counters);
    throw error;
  }
}

/** Counts against all of these limits, or if one refuses, against none. */
export async function spendAll(ctx: Context, uses: Use[]): Promise<Counter[]> {
  const counters: Counter[] = [];
  try {
    for (const use of uses) {
      const counter = await count(ctx, use);
      counters.push(counter);
      requireWithin(ctx, use[0], counter);
    }
    return counters;
  } catch (error) {
    await giveBack(ctx, uses.slice(0, counters.length), counters);
    throw error;
  }
}

/** For what was counted beforehand and proved harmless, such as a guess that was right. */
export async function giveBack(ctx: Context, uses: Use[], counters: Counter[] = []): Promise<void> {
  for (const [index, use] of uses.entries()) await uncount(ctx, use, counters[index]);
}

export const forgetLapsedCounters = defineJob({
  name: 'forgetLapsedCounters',
  schedule: '17 * * * *',
  run: (ctx) => ctx.db.delete(rateCounters).where(lt(rateCounters.resetsAt, ctx.clock.now())),
});
