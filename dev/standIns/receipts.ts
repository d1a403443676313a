import { textToBytes, toBase64 } from '@glassine/core/bytes';
import { createReceiptSigner } from '@glassine/server/adapters/signatures/receiptSigner';

/** The real signer with a key that everyone knows, so its receipts prove nothing in production. */
export const devReceipts = createReceiptSigner({
  RECEIPT_KEY: toBase64(textToBytes('a receipt key for development...')),
  RETIRED_RECEIPT_KEYS: [],
});
