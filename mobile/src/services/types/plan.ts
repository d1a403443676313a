import type { PurchaseProof } from '@glassine/core/api/contracts/plan';
import type { ProProduct, StoreName } from '@glassine/core/rules/products';

/** `price` is in the buyer's currency, as the store words it. */
export type Product = ProProduct & { price: string };

export interface Purchase extends PurchaseProof {
  id: string;
}

type PurchaseOutcome =
  | { status: 'purchased'; purchase: Purchase }
  /** A parent or a bank has yet to approve it. It arrives later, as an entitlement change. */
  | { status: 'pending' }
  | { status: 'cancelled' };

export interface Billing {
  store: StoreName;
  getProducts(): Promise<Product[]>;
  /** Rejects when the payment fails. The store binds the purchase to `accountId`. */
  purchase(productId: string, accountId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Purchase[]>;
  /** Reports renewals, approvals, and purchases that an earlier launch left unfinished. */
  onEntitlementChange(listener: (purchase: Purchase) => void): () => void;
  /** Called once the server has recorded a purchase. Until then the store keeps offering it. */
  finish(purchase: Purchase): Promise<void>;
}
