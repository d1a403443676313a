import type { PurchaseProof } from '@glassine/core/api/contracts/plan';

export function sandboxPurchase(productId: string, accountId: string): PurchaseProof {
  return { store: 'apple', proof: `sandbox:${productId}:${accountId}` };
}
