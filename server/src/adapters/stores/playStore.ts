import { ApiError } from '@glassine/core/api/errors';
import { SECOND, type Clock } from '@glassine/core/clock';
import { parseJson } from '@glassine/core/json';
import { jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { unverified, type Store, type StoreReport } from './store';

interface Options {
  apiUrl: string;
  packageName: string;
  accessToken(): Promise<string>;
  /** Who Pub/Sub says that it is when it delivers Play's notifications. */
  notifier: { email: string; audience: string; keys: JWTVerifyGetKey };
  clock: Clock;
}

/** A cancelled subscription runs to the end of the time that was paid for. */
const ENTITLED = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;
const UNKNOWN_TOKEN = [400, 404, 410];

const moment = z.iso.datetime().transform(Date.parse).default(0);

const lineItem = z.object({
  productId: z.string(),
  expiryTime: moment,
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

const account = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const subscription = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: moment,
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: account,
  // Resubscribing in the Play Store names the buyer only here, and only until it is acknowledged.
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: account,
      expiredPurchaseToken: z.string().optional(),
    })
    .default({}),
  lineItems: z.tuple([lineItem], lineItem),
});

const aboutPurchase = z.object({ purchaseToken: z.string() }).optional();

const delivery = z.object({
  message: z.object({
    data: z
      .string()
      .transform((data) => parseJson(Buffer.from(data, 'base64').toString()))
      .pipe(
        z.object({
          subscriptionNotification: aboutPurchase,
          voidedPurchaseNotification: aboutPurchase,
        }),
      ),
  }),
});

function unavailable(cause: unknown): ApiError {
  const message = 'Google Play is not answering. Your purchase is safe, so try again shortly.';
  return Object.assign(new ApiError(503, 'store_unavailable', message), { cause });
}

async function isFromNotifier(
  { email, audience, keys }: Options['notifier'],
  authorization = '',
): Promise<boolean> {
  const verified = await jwtVerify(authorization.replace(/^Bearer /, ''), keys, {
    algorithms: ['RS256'],
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience,
  }).catch(() => null);
  return verified?.payload.email === email && verified.payload.email_verified === true;
}

export function createPlayStore({
  apiUrl,
  packageName,
  accessToken,
  notifier,
  clock,
}: Options): Store {
  /** Null when Play does not know the token. */
  async function call(method: 'GET' | 'POST', path: string): Promise<string | null> {
    try {
      const response = await fetch(
        `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
        {
          method,
          headers: { authorization: `Bearer ${await accessToken()}` },
          signal: AbortSignal.timeout(10 * SECOND),
        },
      );
      const text = await response.text();
      if (response.ok) return text;
      if (UNKNOWN_TOKEN.includes(response.status)) return null;
      throw new Error(`Google Play answered HTTP ${response.status}`);
    } catch (cause) {
      throw unavailable(cause);
    }
  }

  async function lookUp(token: string): Promise<StoreReport | null> {
    if (!/^\w[\w.-]*$/.test(token)) return null;
    const reportedAt = clock.now();
    const answer = await call('GET', `subscriptionsv2/tokens/${token}`);
    if (answer === null) return null;

    const found = subscription.parse(JSON.parse(answer));
    const [{ productId, expiryTime, autoRenewingPlan }] = found.lineItems;
    const { expiredExternalAccountIdentifiers, expiredPurchaseToken } =
      found.outOfAppPurchaseContext;
    const buyer = found.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
    const isEntitled = ENTITLED.test(found.subscriptionState);
    return {
      storeId: token,
      productId,
      accountId: buyer?.obfuscatedExternalAccountId,
      follows: expiredPurchaseToken ?? found.linkedPurchaseToken,
      activeUntil: isEntitled ? expiryTime : Math.min(expiryTime, reportedAt),
      renews: autoRenewingPlan?.autoRenewEnabled ?? false,
      periodStart: found.startTime,
      reportedAt,
      replaces: isEntitled ? found.linkedPurchaseToken : undefined,
      // Google refunds a purchase that goes three days without this.
      async acknowledge() {
        if (!isEntitled || found.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return;
        await call('POST', `subscriptions/${productId}/tokens/${token}:acknowledge`);
      },
    };
  }

  return {
    async readPurchase(token) {
      const report = await lookUp(token);
      if (!report) throw unverified();
      return report;
    },
    // A notification only names a token, so one that is late or repeated reads the present state.
    async readNotification(body, authorization) {
      if (!(await isFromNotifier(notifier, authorization))) throw unverified();
      const news = delivery.safeParse(body).data?.message.data;
      const about = news?.subscriptionNotification ?? news?.voidedPurchaseNotification;
      return about ? lookUp(about.purchaseToken) : null;
    },
  };
}
