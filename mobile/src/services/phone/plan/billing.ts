import { PRO_PRODUCTS } from '@glassine/core/rules/products';
import { AppState, Platform } from 'react-native';
import { StoreBilling, type StorePurchase } from '../../../../modules/store-billing';
import type { Billing, Purchase } from '../../types/plan';

const store = Platform.OS === 'ios' ? 'apple' : 'google';

const toPurchase = ({ id, proof }: StorePurchase): Purchase => ({ id, proof, store });

export const billing: Billing = {
  store,
  async getProducts() {
    const prices = await StoreBilling.prices(PRO_PRODUCTS.map(({ id }) => id));
    return PRO_PRODUCTS.flatMap((product) => {
      const price = prices[product.id];
      return price ? { ...product, price } : [];
    });
  },
  async purchase(productId, accountId) {
    const result = await StoreBilling.purchase(productId, accountId);
    return result.status === 'purchased'
      ? { status: 'purchased', purchase: toPurchase(result) }
      : result;
  },
  restore: async () => (await StoreBilling.restore()).map(toPurchase),
  finish: ({ id }) => StoreBilling.finish(id),
  onEntitlementChange(listener) {
    const report = (purchase: StorePurchase): void => listener(toPurchase(purchase));
    function catchUp(): void {
      // A store that cannot be reached now is asked again at the next return to the app.
      StoreBilling.unfinished().then(
        (purchases) => purchases.forEach(report),
        () => undefined,
      );
    }
    const subscriptions = [
      StoreBilling.addListener('onPurchase', report),
      AppState.addEventListener('change', (state) => state === 'active' && catchUp()),
    ];
    catchUp();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
