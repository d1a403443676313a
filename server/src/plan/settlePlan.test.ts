import { getSubscription, postPurchase } from '@glassine/core/api/contracts/plan';
import { DAY } from '@glassine/core/clock';
import { expect, onTestFinished, test } from 'vitest';
import { sandboxPurchase } from '../../../dev/standIns/sandboxPurchase';
import { signUp } from '../../../dev/testing/accounts';
import { buyPro, planOf } from '../../../dev/testing/plan';
import { startTestServer } from '../../../dev/testing/server';
import { openStores } from '../adapters/stores/environment';
import { endLapsedPlans } from './settlePlan';

test('Pro ends with its period, with no word from the store', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const [monthly, yearly] = await Promise.all([signUp(server), signUp(server)]);
  await monthly.api.call(postPurchase, {
    body: sandboxPurchase('glassine.pro.monthly', monthly.userId),
  });
  await buyPro(yearly);

  async function plansAfter(days: number) {
    server.clock.advance(days * DAY);
    await endLapsedPlans.run(server.ctx);
    return Promise.all([monthly, yearly].map(planOf));
  }

  expect(await plansAfter(29)).toEqual(['pro', 'pro']);
  expect(await plansAfter(2)).toEqual(['free', 'pro']);
});

test('restoring a subscription that has lapsed grants nothing, and buying again does', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const account = await signUp(server);
  const body = sandboxPurchase('glassine.pro.monthly', account.userId);
  const bought = await account.api.call(postPurchase, { body });

  server.clock.advance(31 * DAY);
  const restored = await account.api.call(postPurchase, { body });
  expect(restored.subscription).toEqual({ ...bought.subscription, active: false });
  expect(await planOf(account)).toBe('free');

  await buyPro(account);
  expect(await planOf(account)).toBe('pro');
});

test('whoever reads that Pro has ended is on Free, before the hourly job has run', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const account = await signUp(server);
  await buyPro(account);
  await server.pool.query(`update subscriptions set active_until = 'epoch'`);

  expect((await account.api.call(getSubscription)).subscription?.active).toBe(false);
  expect(await planOf(account)).toBe('free');
});

test('production refuses the fake purchase when it has no store set up', async () => {
  const stores = openStores({
    APP_ID: 'app.glassine',
    PUBLIC_URL: 'https://glassine.example',
    APP_STORE_SANDBOX: true,
  });
  const server = await startTestServer({ adapters: { stores } });
  onTestFinished(() => server.close());
  const account = await signUp(server);

  await expect(buyPro(account)).rejects.toMatchObject({ code: 'purchase_unverified' });

  expect(await planOf(account)).toBe('free');
});
