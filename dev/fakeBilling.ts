import { SECOND } from '@glassine/core/clock';
import { PRO_PRODUCTS } from '@glassine/core/rules/products';
import type { Billing, Purchase } from '@glassine/mobile/src/services/types/plan';
import { sandboxPurchase } from './standIns/sandboxPurchase';

export interface FakeBilling extends Billing {
  /** How the next purchase goes. One left `pending` waits for `approve()`. */
  behaviour: 'buy' | 'cancel' | 'fail' | 'slow' | 'pending';
  approve(): void;
}

const PRICES = { year: '£99.99', month: '£9.99' };

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(purchase: Purchase) => void>();
  let owned: Purchase[] = [];
  let waiting: Purchase[] = [];

  const billing: FakeBilling = {
    behaviour: 'buy',
    store: 'apple',
    getProducts: async () =>
      PRO_PRODUCTS.map((product) => ({ ...product, price: PRICES[product.period] })),
    async purchase(productId, accountId) {
      const purchase = { id: productId, ...sandboxPurchase(productId, accountId) };
      if (billing.behaviour === 'fail') throw new Error('The sandbox declined the payment');
      if (billing.behaviour === 'cancel') return { status: 'cancelled' };
      if (billing.behaviour === 'pending') {
        waiting = [purchase];
        return { status: 'pending' };
      }
      if (billing.behaviour === 'slow')
        await new Promise((resolve) => setTimeout(resolve, 3 * SECOND));
      owned = [purchase];
      return { status: 'purchased', purchase };
    },
    approve() {
      for (const purchase of waiting.splice(0)) {
        owned = [purchase];
        listeners.forEach((listener) => listener(purchase));
      }
    },
    restore: async () => owned,
    finish: async () => undefined,
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return billing;
}
