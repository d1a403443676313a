import type { PurchaseProof } from '@glassine/core/api/contracts/plan';

/** Each call is one payment. */
export function sandboxPurchase(productId: string, accountId: string): PurchaseProof {
  return { store: 'apple', proof: `sandbox:${productId}:${accountId}:${Math.random()}` };
}
