import {
  getSubscription,
  postPurchase,
  postStoreNotification,
} from '@glassine/core/api/contracts/plan';
import { HOUR, MINUTE } from '@glassine/core/clock';
import { PRO_PRODUCTS, type StoreName } from '@glassine/core/rules/products';
import { unverified, type Store, type StoreReport } from '../adapters/stores/store';
import type { Area } from '../area';
import type { Context } from '../context';
import { route } from '../http/route';
import { spend, type RateLimit } from '../limits/rateLimit';
import { recordReport } from './recordReport';
import { endLapsedPlans, readStanding, settledStanding } from './settlePlan';

const PURCHASES: RateLimit = { name: 'purchases', most: 120, perMs: HOUR };
const NOTIFICATIONS: RateLimit = { name: 'storeNotifications', most: 3000, perMs: MINUTE };

function storeNamed(ctx: Context, name: StoreName): Store {
  const store = ctx.stores[name];
  if (!store) throw unverified();
  return store;
}

/** A purchase that still waits for its payment has no end date. */
const isPaidPro = ({ productId, activeUntil }: StoreReport): boolean =>
  activeUntil > 0 && PRO_PRODUCTS.some(({ id }) => id === productId);

export const planArea: Area = {
  routes: [
    route(getSubscription, (ctx, { caller }) => settledStanding(ctx, caller.userId)),

    route(postPurchase, async (ctx, { caller: { userId }, body: { store, proof } }) => {
      await spend(ctx, PURCHASES, userId);
      const report = await storeNamed(ctx, store).readPurchase(proof);
      if (!isPaidPro(report)) throw unverified();
      await recordReport(ctx, store, report, userId);
      return readStanding(ctx.db, userId, ctx.clock.now());
    }),

    route(postStoreNotification, async (ctx, { params: { store }, body, request }) => {
      await spend(ctx, NOTIFICATIONS, request.ip);
      const report = await storeNamed(ctx, store).readNotification(
        body,
        request.headers.authorization,
      );
      if (report && isPaidPro(report)) await recordReport(ctx, store, report);
      return {};
    }),
  ],
  jobs: [endLapsedPlans],
};
