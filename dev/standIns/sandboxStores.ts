import { DAY, type Clock } from '@glassine/core/clock';
import { remembered } from '@glassine/core/lists';
import { unverified, type Stores } from '@glassine/server/adapters/stores/store';

/** Believes the purchases that `dev/fakeBilling.ts` makes. Each lasts one period, however often it is restored. */
export function createSandboxStores(clock: Clock): Stores {
  const paidAt = new Map<string, number>();
  return {
    apple: {
      async readPurchase(proof) {
        const [mark, productId, accountId] = proof.split(':');
        if (mark !== 'sandbox' || !productId || !accountId) throw unverified();
        const periodStart = remembered(paidAt, proof, () => clock.now());
        return {
          storeId: accountId,
          productId,
          accountId,
          activeUntil: periodStart + (productId.endsWith('yearly') ? 365 : 30) * DAY,
          periodStart,
          reportedAt: periodStart,
        };
      },
      readNotification: () => Promise.reject(unverified()),
    },
  };
}
