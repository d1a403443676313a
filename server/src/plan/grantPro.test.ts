import { afterAll, expect, test } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { buyPro, lapsePro, planOf } from '../../../dev/testing/plan';
import { startTestServer } from '../../../dev/testing/server';
import { setGrantedPro } from './grantPro';

const server = await startTestServer();
afterAll(() => server.close());

test('a grant outlasts a subscription, and a subscription outlasts a grant', async () => {
  const account = await signUp(server);
  const grant = (isGranted) =>
    setGrantedPro(server.ctx.db, account.email, isGranted, server.clock.now());
  await buyPro(account);
  expect([await grant(false), await grant(true)]).toEqual(['pro', 'pro']);
  await lapsePro(server, account);
  expect([await planOf(account), await grant(false)]).toEqual(['pro', 'free']);
});
