import type { X509Certificate } from 'node:crypto';
import { HOUR } from '@glassine/core/clock';
import * as z from 'zod';
import { readSigned } from './appleSignatures';
import { unverified, type Store, type StoreReport } from './store';

interface Options {
  root: X509Certificate;
  bundleId: string;
  /** Whether a purchase in the sandbox lasts its whole period. */
  trustSandbox: boolean;
}

/** App Review buys there for nothing, and must see Pro start. So can anyone with TestFlight. */
const SANDBOX_PRO_MS = HOUR;

const transaction = z.object({
  bundleId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.string().toLowerCase().optional(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  signedDate: z.number(),
});

const renewal = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().default(0),
});

type Renewal = z.infer<typeof renewal>;

const envelope = z.object({ signedPayload: z.string().catch('') });

const notification = z.object({
  data: z
    .object({ signedTransactionInfo: z.string(), signedRenewalInfo: z.string() })
    .partial()
    .optional(),
});

function standingOf(
  { revocationDate, expiresDate }: z.infer<typeof transaction>,
  next?: Renewal,
): Pick<StoreReport, 'activeUntil' | 'renews'> {
  if (revocationDate !== undefined) return { activeUntil: revocationDate, renews: false };
  if (!next) return { activeUntil: expiresDate };
  const activeUntil = Math.max(expiresDate, next.gracePeriodExpiresDate);
  return { activeUntil, renews: next.autoRenewStatus === 1 };
}

export function createAppStore({ root, bundleId, trustSandbox }: Options): Store {
  async function readTransaction(jws: string, next?: Renewal): Promise<StoreReport> {
    const paid = await readSigned(jws, root, transaction);
    if (paid.bundleId !== bundleId) throw unverified();
    const { activeUntil, renews } = standingOf(paid, next);
    const longest = paid.environment === 'Sandbox' && !trustSandbox ? SANDBOX_PRO_MS : Infinity;
    return {
      storeId: paid.originalTransactionId,
      productId: paid.productId,
      accountId: paid.appAccountToken,
      activeUntil: Math.min(activeUntil, paid.purchaseDate + longest),
      renews,
      periodStart: paid.purchaseDate,
      reportedAt: paid.signedDate,
    };
  }

  return {
    readPurchase: (jws) => readTransaction(jws),
    async readNotification(body) {
      const { data } = await readSigned(envelope.parse(body).signedPayload, root, notification);
      const { signedTransactionInfo: paid, signedRenewalInfo: next } = data ?? {};
      if (!paid) return null;
      return readTransaction(paid, next ? await readSigned(next, root, renewal) : undefined);
    },
  };
}
