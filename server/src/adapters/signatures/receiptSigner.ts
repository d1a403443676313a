import { fromBase64, type Base64 } from '@glassine/core/bytes';
import {
  issueReceipt,
  receiptPublicKey,
  type Receipt,
  type Statement,
} from '@glassine/core/signatures/formats/receipt';
import * as z from 'zod';

export interface ReceiptSigner {
  /** The key in use, then those that signed earlier receipts. */
  publicKeys: Base64[];
  sign(statement: Statement): Receipt;
}

const key = z
  .string()
  .regex(
    /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/,
    'must be 32 bytes of base64: openssl rand -base64 32',
  );

export const receiptsEnvironment = z.object({
  RECEIPT_KEY: key,
  RETIRED_RECEIPT_KEYS: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(key)),
});

export function createReceiptSigner(settings: z.output<typeof receiptsEnvironment>): ReceiptSigner {
  const secretKey = fromBase64(settings.RECEIPT_KEY);
  return {
    publicKeys: [receiptPublicKey(secretKey), ...settings.RETIRED_RECEIPT_KEYS],
    sign: (statement) => issueReceipt(secretKey, statement),
  };
}
