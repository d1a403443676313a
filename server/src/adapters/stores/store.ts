import { ApiError } from '@glassine/core/api/errors';
import type { StoreName } from '@glassine/core/rules/products';

/** What a store has vouched for about one subscription. */
export interface StoreReport {
  storeId: string;
  productId: string;
  /** The account that the app named when buying. One bought outside the app names none. */
  accountId?: string;
  activeUntil: number;
  /** Unknown in a report of one payment, which knows nothing of a grace period either. */
  renews?: boolean;
  periodStart: number;
  reportedAt: number;
  /** The `storeId` of the same buyer's subscription before this one. */
  follows?: string;
  /** The `storeId` of a subscription that this one took over from. */
  replaces?: string;
  /** Tells the store that the purchase was delivered. */
  acknowledge?(): Promise<void>;
}

/** Both methods throw `unverified()` for anything that the store does not stand behind. */
export interface Store {
  readPurchase(proof: string): Promise<StoreReport>;
  /** Null for a genuine notification that is not about a subscription. */
  readNotification(body: unknown, authorization?: string): Promise<StoreReport | null>;
}

export type Stores = Partial<Record<StoreName, Store>>;

export const unverified = (): ApiError =>
  new ApiError(422, 'purchase_unverified', 'The store did not confirm this purchase.');
