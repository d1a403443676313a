import { randomUUID } from 'node:crypto';
import type { Account } from '@glassine/core/accounts/account';
import {
  getSubscription,
  postPurchase,
  postStoreNotification,
} from '@glassine/core/api/contracts/plan';
import { DAY, HOUR } from '@glassine/core/clock';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signUp } from '../../../../dev/testing/accounts';
import { buyPro, planOf } from '../../../../dev/testing/plan';
import { createAppleSigner } from '../../../../dev/testing/planAppStore';
import { startTestServer, type TestServer } from '../../../../dev/testing/server';
import { apiFor } from '../../../../dev/testing/service';
import { createAppStore } from './appStore';

const apple = await createAppleSigner();
const start = Date.now();
const refused = { status: 422, code: 'purchase_unverified' };
let server: TestServer;
let signedDate = start;

beforeAll(async () => {
  const store = createAppStore({
    root: apple.root,
    bundleId: 'app.glassine',
    trustSandbox: false,
  });
  server = await startTestServer({ adapters: { stores: { apple: store } } });
});
afterAll(() => server.close());

const transaction = ({ userId }: Pick<Account, 'userId'>, changes: object = {}, signer = apple) =>
  signer.sign({
    bundleId: 'app.glassine',
    environment: 'Production',
    originalTransactionId: userId,
    productId: 'glassine.pro.monthly',
    appAccountToken: userId.toUpperCase(),
    purchaseDate: start,
    expiresDate: start + 30 * DAY,
    signedDate: ++signedDate,
    ...changes,
  });

const claim = ({ api }: Account, proof: string) =>
  api.call(postPurchase, { body: { store: 'apple', proof } });

const post = (body: Record<string, unknown>) =>
  apiFor(server).call(postStoreNotification, { params: { store: 'apple' }, body });

async function notify(signedTransactionInfo: string, renewal: object = {}, signer = apple) {
  const signedRenewalInfo = await apple.sign({ autoRenewStatus: 1, ...renewal });
  await post({
    signedPayload: await signer.sign({ data: { signedTransactionInfo, signedRenewalInfo } }),
  });
}

const subscriptionOf = async ({ api }: Account) => (await api.call(getSubscription)).subscription;

test('a signed purchase grants Pro to the account that bought it, and to no other', async () => {
  const [buyer, other] = await Promise.all([signUp(server), signUp(server)]);
  const proof = await transaction(buyer);

  await expect(claim(other, proof)).rejects.toMatchObject({ code: 'purchase_taken' });
  await claim(buyer, proof);
  await expect(claim(other, proof)).rejects.toMatchObject({ code: 'purchase_taken' });

  expect([await planOf(buyer), await planOf(other)]).toEqual(['pro', 'free']);
});

test('a purchase whose account is gone goes to just one of those who restore it', async () => {
  const accounts = await Promise.all([signUp(server), signUp(server), signUp(server)]);
  const proof = await transaction({ userId: randomUUID() });

  await Promise.allSettled(accounts.map((account) => claim(account, proof)));

  expect((await Promise.all(accounts.map(planOf))).sort()).toEqual(['free', 'free', 'pro']);
});

test.each(['the phone', 'the store'])(
  'subscribing again from another account gives that one Pro, when %s says so first',
  async (first) => {
    const [former, buyer] = await Promise.all([signUp(server), signUp(server)]);
    const earlier = await transaction(former, { purchaseDate: start - DAY });
    await claim(former, earlier);

    const again = await transaction(buyer, { originalTransactionId: former.userId });
    await (first === 'the phone' ? claim(buyer, again) : notify(again));
    await notify(earlier);
    for (const proof of [earlier, again])
      await expect(claim(former, proof)).rejects.toMatchObject({ code: 'purchase_taken' });

    expect([await planOf(former), await planOf(buyer)]).toEqual(['free', 'pro']);
  },
);

test('renewals that name a deleted account stay with whoever restored the purchase', async () => {
  const [account, deleted] = [await signUp(server), { userId: randomUUID() }];
  await claim(account, await transaction(deleted));

  const second = { purchaseDate: start + 30 * DAY, expiresDate: start + 60 * DAY };
  await notify(await transaction(deleted, second));

  expect(await subscriptionOf(account)).toMatchObject({ activeUntil: second.expiresDate });
});

test('a purchase in the sandbox gives an hour of Pro, unless the sandbox is trusted', async () => {
  const reviewer = await signUp(server);
  const buy = () => transaction(reviewer, { environment: 'Sandbox' });

  await claim(reviewer, await buy());
  await notify(await buy(), { gracePeriodExpiresDate: start + 45 * DAY });
  await claim(reviewer, await buy());

  expect(await planOf(reviewer)).toBe('pro');
  expect(await subscriptionOf(reviewer)).toMatchObject({ activeUntil: start + HOUR });
  const staging = createAppStore({
    root: apple.root,
    bundleId: 'app.glassine',
    trustSandbox: true,
  });
  expect(await staging.readPurchase(await buy())).toMatchObject({ activeUntil: start + 30 * DAY });
});

test('refuses what the App Store did not sign for this app', async () => {
  const account = await signUp(server);
  const [header, , signature] = (await transaction(account)).split('.');
  const [, longer] = (await transaction(account, { expiresDate: start + 900 * DAY })).split('.');
  const proofs = {
    'another root': await transaction(account, {}, await createAppleSigner()),
    'an edited payload': [header, longer, signature].join('.'),
    'another app': await transaction(account, { bundleId: 'com.example' }),
    'another product': await transaction(account, { productId: 'coins' }),
    Xcode: await transaction(account, { environment: 'Xcode' }),
    'a lapsed certificate': await transaction(account, { signedDate: start + 400 * DAY }),
  };

  for (const [name, proof] of Object.entries(proofs)) {
    await expect(claim(account, proof), name).rejects.toMatchObject(refused);
  }
  await expect(buyPro(account), 'the fake purchase').rejects.toMatchObject(refused);
  expect(await planOf(account)).toBe('free');
});

test('refuses a certificate under the right root that is not the store’s own', async () => {
  const developer = await createAppleSigner({ isStore: false });
  const store = createAppStore({
    root: developer.root,
    bundleId: 'app.glassine',
    trustSandbox: true,
  });

  const proof = await transaction({ userId: randomUUID() }, {}, developer);

  await expect(store.readPurchase(proof)).rejects.toMatchObject(refused);
});

test('follows a renewal and a cancellation, and ignores a late word about an earlier month', async () => {
  const account = await signUp(server);
  const second = { purchaseDate: start + 30 * DAY, expiresDate: start + 60 * DAY };

  await notify(await transaction(account));
  await notify(await transaction(account, second));
  await notify(await transaction(account, second), { autoRenewStatus: 0 });
  await notify(await transaction(account, { revocationDate: start }));

  expect(await subscriptionOf(account)).toEqual({
    store: 'apple',
    active: true,
    activeUntil: second.expiresDate,
    renews: false,
  });
});

test('a refund ends Pro, and only the store’s reversal brings it back', async () => {
  const account = await signUp(server);
  const original = await transaction(account);
  await claim(account, original);

  await notify(await transaction(account, { revocationDate: start }));
  await claim(account, original);
  expect(await planOf(account)).toBe('free');

  await notify(await transaction(account));
  expect(await planOf(account)).toBe('pro');
});

test('Pro lasts through a grace period, even if the phone restores meanwhile', async () => {
  const account = await signUp(server);
  const unpaid = { purchaseDate: start - 31 * DAY, expiresDate: start - DAY };

  await notify(await transaction(account, unpaid), { gracePeriodExpiresDate: start + 15 * DAY });
  await claim(account, await transaction(account, unpaid));

  expect(await subscriptionOf(account)).toMatchObject({
    active: true,
    activeUntil: start + 15 * DAY,
  });
});

test('accepts Apple’s test notification, and no notification from anyone else', async () => {
  const account = await signUp(server);

  await post({ signedPayload: await apple.sign({ notificationType: 'TEST', data: {} }) });

  await expect(post({})).rejects.toMatchObject(refused);
  await expect(
    notify(await transaction(account), {}, await createAppleSigner()),
  ).rejects.toMatchObject(refused);
  expect(await planOf(account)).toBe('free');
});
