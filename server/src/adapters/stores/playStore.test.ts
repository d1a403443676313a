import { randomUUID } from 'node:crypto';
import type { Account } from '@glassine/core/accounts/account';
import { postPurchase, postStoreNotification } from '@glassine/core/api/contracts/plan';
import { DAY, systemClock } from '@glassine/core/clock';
import Fastify from 'fastify';
import { generateKeyPair, SignJWT } from 'jose';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signUp } from '../../../../dev/testing/accounts';
import { planOf } from '../../../../dev/testing/plan';
import { startTestServer, type TestServer } from '../../../../dev/testing/server';
import { apiFor } from '../../../../dev/testing/service';
import { createPlayStore } from './playStore';

const PURCHASES = '/androidpublisher/v3/applications/app.glassine/purchases';
const notifier = {
  email: 'play@glassine.example',
  audience: 'https://glassine.example/notifications',
};
const google = await generateKeyPair('RS256');

const sold = new Map<string, object | 'outage'>();
const acknowledged: string[] = [];
const play = Fastify();
let server: TestServer;

play.get<{ Params: { token: string } }>(
  `${PURCHASES}/subscriptionsv2/tokens/:token`,
  ({ params, headers }, reply) => {
    const found = sold.get(params.token);
    if (headers.authorization !== 'Bearer granted') return reply.code(401).send();
    if (found === 'outage') return reply.code(500).send();
    const state = acknowledged.includes(`${params.token}:acknowledge`) ? 'ACKNOWLEDGED' : 'PENDING';
    const dropped = state === 'ACKNOWLEDGED' && { outOfAppPurchaseContext: undefined };
    return reply
      .code(found ? 200 : 400)
      .send({ ...found, ...dropped, acknowledgementState: `ACKNOWLEDGEMENT_STATE_${state}` });
  },
);
play.post<{ Params: { action: string } }>(
  `${PURCHASES}/subscriptions/glassine.pro.monthly/tokens/:action`,
  ({ params }, reply) => {
    acknowledged.push(params.action);
    return reply.code(204).send();
  },
);

beforeAll(async () => {
  const store = createPlayStore({
    apiUrl: await play.listen({ host: '127.0.0.1', port: 0 }),
    packageName: 'app.glassine',
    accessToken: async () => 'granted',
    notifier: { ...notifier, keys: () => google.publicKey },
    clock: systemClock,
  });
  server = await startTestServer({ adapters: { stores: { google: store } } });
});
afterAll(() => Promise.all([server.close(), play.close()]));

function sell(
  { userId }: Account,
  state: string,
  token: string = randomUUID(),
  changes: object = {},
) {
  sold.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    startTime: '2026-01-01T00:00:00.123456Z',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: userId },
    lineItems: [{ productId: 'glassine.pro.monthly', expiryTime: new Date(Date.now() + 30 * DAY) }],
    ...changes,
  });
  return token;
}

const claim = ({ api }: Account, proof: string) =>
  api.call(postPurchase, { body: { store: 'google', proof } });

async function notify(purchaseToken: string, claims: object = {}) {
  const identity = {
    iss: 'https://accounts.google.com',
    aud: notifier.audience,
    email: notifier.email,
    email_verified: true,
  };
  const bearer = await new SignJWT({ ...identity, ...claims })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(google.privateKey);
  const data = btoa(JSON.stringify({ subscriptionNotification: { purchaseToken } }));
  await apiFor(server, bearer).call(postStoreNotification, {
    params: { store: 'google' },
    body: { message: { data } },
  });
}

test('a purchase that Play confirms grants Pro, and is acknowledged once', async () => {
  const account = await signUp(server);
  const token = sell(account, 'ACTIVE');

  await claim(account, token);
  await notify(token);

  expect(await planOf(account)).toBe('pro');
  expect(acknowledged.filter((action) => action.startsWith(token))).toHaveLength(1);
});

test('a token that is unknown, unpaid or someone else’s grants nothing', async () => {
  const [account, other] = await Promise.all([signUp(server), signUp(server)]);
  const unpaid = sell(account, 'PENDING');

  await expect(claim(account, 'unknown')).rejects.toMatchObject({ code: 'purchase_unverified' });
  await expect(claim(account, '../tokens')).rejects.toMatchObject({ code: 'purchase_unverified' });
  await expect(claim(account, sell(other, 'ACTIVE'))).rejects.toMatchObject({
    code: 'purchase_taken',
  });
  await claim(account, unpaid);

  expect(await planOf(account)).toBe('free');
  expect(acknowledged.join()).not.toContain(unpaid);
});

test('the plan follows each state that Play notifies', async () => {
  const account = await signUp(server);
  const token = randomUUID();
  const plans = {
    ACTIVE: 'pro',
    ON_HOLD: 'free',
    IN_GRACE_PERIOD: 'pro',
    PAUSED: 'free',
    CANCELED: 'pro',
    EXPIRED: 'free',
  };

  for (const [state, plan] of Object.entries(plans)) {
    await notify(sell(account, state, token));
    expect(await planOf(account), state).toBe(plan);
  }
});

test('a subscription that was replaced grants nothing more', async () => {
  const account = await signUp(server);
  const first = sell(account, 'ACTIVE');
  await claim(account, first);
  const second = sell(account, 'ACTIVE', randomUUID(), { linkedPurchaseToken: first });
  await claim(account, second);

  await notify(sell(account, 'EXPIRED', second));
  await claim(account, first);

  expect(await planOf(account)).toBe('free');
});

test.each(['account', 'token'])(
  'resubscribing in the Play Store grants Pro without the app, by the lapsed one’s %s',
  async (clue) => {
    const account = await signUp(server);
    const lapsed = sell(account, 'EXPIRED');
    await notify(lapsed);
    const outside = {
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext:
        clue === 'token'
          ? { expiredPurchaseToken: lapsed }
          : { expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: account.userId } },
    };

    const token = sell(account, 'ACTIVE', randomUUID(), outside);
    await notify(token);
    expect(await planOf(account)).toBe('pro');
    expect(acknowledged).toContain(`${token}:acknowledge`);

    await notify(sell(account, 'EXPIRED', token, outside));
    expect(await planOf(account)).toBe('free');
  },
);

test('refuses a notification from any other Google account or audience', async () => {
  const account = await signUp(server);
  const token = sell(account, 'ACTIVE');

  for (const claims of [
    { email: 'other@example.com' },
    { aud: 'elsewhere' },
    { email_verified: false },
  ]) {
    await expect(notify(token, claims)).rejects.toMatchObject({ status: 422 });
  }
  expect(await planOf(account)).toBe('free');
});

test('an outage at Play is reported as worth another try', async () => {
  sold.set('during-outage', 'outage');
  server.expectErrors('Google Play');

  await expect(claim(await signUp(server), 'during-outage')).rejects.toMatchObject({
    status: 503,
    code: 'store_unavailable',
  });
});
