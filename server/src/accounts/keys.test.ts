import { makeAccountKeys, proveKey } from '@glassine/core/accounts/keys';
import * as accounts from '@glassine/core/api/contracts/accounts';
import { listWorkspaces } from '@glassine/core/api/contracts/workspaces';
import { toBase64 } from '@glassine/core/bytes';
import { DAY } from '@glassine/core/clock';
import { afterAll, expect, test } from 'vitest';
import { signInLocked, signUp } from '../../../dev/testing/accounts';
import { startTestServer } from '../../../dev/testing/server';
import { loadUser } from './profile';
import { startSession } from './sessions';

const server = await startTestServer();
afterAll(() => server.close());

test('takes an account’s keys once', async () => {
  const locked = await signInLocked(server);
  const put = (body: accounts.StoredKeys) => locked.api.call(accounts.putAccountKeys, { body });
  const { stored } = await makeAccountKeys(locked);
  await expect(put({ ...stored, publicKey: toBase64(new Uint8Array(32)) })).rejects.toMatchObject({
    status: 400,
  });
  await put(stored);
  await expect(put((await makeAccountKeys(locked)).stored)).rejects.toMatchObject({ status: 409 });
  expect((await put(stored)).keys).toEqual(stored);
});

test('a session reaches workspaces only with the answer to its own challenge', async () => {
  const account = await signUp(server);
  const { api } = await signInLocked(server, account.email);
  const overheard = await proveKey(account);
  await expect(api.call(accounts.unlockSession, { body: overheard })).rejects.toMatchObject({
    code: 'wrong_key',
  });
  await expect(api.call(listWorkspaces)).rejects.toMatchObject({ status: 403, code: 'locked' });

  await api.call(accounts.unlockSession, { body: await proveKey({ ...account, api }) });
  expect(await api.call(listWorkspaces)).toEqual({ workspaces: [], pausedIds: [], next: null });
});

test('a session lasts for as long as it is used', async () => {
  const { api, email } = await signUp(server);
  for (const days of [89, 89]) {
    server.clock.advance(days * DAY);
    expect(await api.call(accounts.getProfile)).toMatchObject({ email });
  }
  server.clock.advance(91 * DAY);
  await expect(api.call(accounts.getProfile)).rejects.toMatchObject({ code: 'signed_out' });
});

test('signing in again and again with the mailbox does not push out an unlocked device', async () => {
  const account = await signUp(server);
  const user = await loadUser(server.ctx.db, account.userId);
  for (let count = 0; count < 105; count++) await startSession(server.ctx, user, undefined);
  expect((await account.api.call(accounts.listDevices)).devices).toHaveLength(100);
});
