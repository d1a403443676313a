import { DAY, type Clock } from '@glassine/core/clock';
import { unverified, type Stores } from '@glassine/server/adapters/stores/store';

/** Believes the purchases that `dev/fakeBilling.ts` makes. Each lasts its period and then ends. */
export function createSandboxStores(clock: Clock): Stores {
  return {
    apple: {
      async readPurchase(proof) {
        const [mark, productId, accountId] = proof.split(':');
        if (mark !== 'sandbox' || !productId || !accountId) throw unverified();
        const now = clock.now();
        const activeUntil = now + (productId.endsWith('yearly') ? 365 : 30) * DAY;
        return {
          storeId: accountId,
          productId,
          accountId,
          activeUntil,
          periodStart: now,
          reportedAt: now,
        };
      },
      readNotification: () => Promise.reject(unverified()),
    },
  };
}
