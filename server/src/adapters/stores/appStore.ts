import type { X509Certificate } from 'node:crypto';
import * as z from 'zod';
import { readSigned } from './appleSignatures';
import { unverified, type Store, type StoreReport } from './store';

interface Options {
  root: X509Certificate;
  bundleId: string;
  /** TestFlight and App Review buy in the sandbox, for nothing. */
  acceptSandbox: boolean;
}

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

const envelope = z.object({ signedPayload: z.string().catch('') });

const notification = z.object({
  data: z
    .object({ signedTransactionInfo: z.string(), signedRenewalInfo: z.string() })
    .partial()
    .optional(),
});

export function createAppStore({ root, bundleId, acceptSandbox }: Options): Store {
  async function readPurchase(jws: string): Promise<StoreReport> {
    const paid = await readSigned(jws, root, transaction);
    if (paid.bundleId !== bundleId) throw unverified();
    if (paid.environment === 'Sandbox' && !acceptSandbox) throw unverified();
    return {
      storeId: paid.originalTransactionId,
      productId: paid.productId,
      accountId: paid.appAccountToken,
      activeUntil: paid.revocationDate ?? paid.expiresDate,
      renews: paid.revocationDate === undefined ? undefined : false,
      periodStart: paid.purchaseDate,
      reportedAt: paid.signedDate,
    };
  }

  return {
    readPurchase,
    async readNotification(body) {
      const { data } = await readSigned(envelope.parse(body).signedPayload, root, notification);
      if (!data?.signedTransactionInfo) return null;
      const report = await readPurchase(data.signedTransactionInfo);
      const isRefunded = report.renews === false;
      if (isRefunded || !data.signedRenewalInfo) return report;

      const next = await readSigned(data.signedRenewalInfo, root, renewal);
      const activeUntil = Math.max(report.activeUntil, next.gracePeriodExpiresDate);
      return { ...report, activeUntil, renews: next.autoRenewStatus === 1 };
    },
  };
}
