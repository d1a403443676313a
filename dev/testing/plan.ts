import type { Account } from '@glassine/core/accounts/account';
import { getProfile } from '@glassine/core/api/contracts/accounts';
import { postPurchase } from '@glassine/core/api/contracts/plan';
import { PRO_PRODUCTS } from '@glassine/core/rules/products';
import type { Plan } from '@glassine/core/rules/plans';
import { endLapsedPlans } from '@glassine/server/plan/settlePlan';
import { sandboxPurchase } from '../standIns/sandboxPurchase';
import type { TestServer } from './server';

export const planOf = async ({ api }: Account): Promise<Plan> => (await api.call(getProfile)).plan;

/** Buys a year of Pro in the sandbox, which only the dev and test servers believe. */
export async function buyPro({ api, userId }: Account): Promise<void> {
  await api.call(postPurchase, { body: sandboxPurchase(PRO_PRODUCTS[0].id, userId) });
}

/** Lets the subscription run out, without moving the clock for anything else. */
export async function lapsePro(server: TestServer, { userId }: Account): Promise<void> {
  const ended = new Date(server.clock.now());
  // As a later word from the store, so that restoring the purchase does not undo it.
  await server.pool.query(
    `update subscriptions set active_until = $1, reported_at = reported_at + '1 second' where user_id = $2`,
    [ended, userId],
  );
  await endLapsedPlans.run(server.ctx);
}
