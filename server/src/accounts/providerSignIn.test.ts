import { randomUUID } from 'node:crypto';
import { makeAccountKeys, proveKey, unlockOnServer } from '@glassine/core/accounts/keys';
import {
  deleteAccount,
  putAccountKeys,
  verifyEmailSignIn,
} from '@glassine/core/api/contracts/accounts';
import {
  listProviders,
  PROVIDERS,
  signInWith,
  type Provider,
} from '@glassine/core/api/contracts/accountsIdentity';
import { exportJWK, generateKeyPair, UnsecuredJWT, decodeJwt } from 'jose';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startLoopbackIdentity } from '../../../dev/standIns/loopbackIdentity';
import { newEmail, signUp } from '../../../dev/testing/accounts';
import { primitives } from '../../../dev/testing/primitives';
import { beginRelay, newNonce, postBack, VERIFIER } from '../../../dev/testing/providers';
import { startTestServer } from '../../../dev/testing/server';
import { apiFor } from '../../../dev/testing/service';
import { identityEnvironment, identityFromEnvironment } from '../adapters/identity/environment';

const loopback = await startLoopbackIdentity();
const server = await startTestServer({ adapters: { identity: loopback.identity } });
afterAll(() => Promise.all([server.close(), loopback.close()]));

const api = apiFor(server);

async function tokenFor(provider: Provider, claims: object = {}) {
  const nonce = await newNonce(server, provider);
  return loopback.signToken(provider, {
    sub: randomUUID(),
    email: newEmail(),
    hd: 'studio.example',
    nonce,
    ...claims,
  });
}

const signIn = (provider: Provider, idToken: string, proof = VERIFIER): Promise<any> =>
  api.call(signInWith[provider], { body: { idToken, verifier: proof } });

const REFUSED = { status: 401, code: 'sign_in_failed' };

describe.each(PROVIDERS)('%s', (provider) => {
  test('makes an account, and knows the person again after their address changes', async () => {
    const sub = randomUUID();
    const first = await signIn(provider, await tokenFor(provider, { sub }));
    const second = await signIn(provider, await tokenFor(provider, { sub }));
    expect(second.profile).toEqual(first.profile);
  });

  test('joins an existing account only with the emailed code', async () => {
    const { email, userId } = await signUp(server);
    const claims = { sub: randomUUID(), email: email.toUpperCase() };
    const { linkToken, token } = await signIn(provider, await tokenFor(provider, claims));
    expect(token).toBeUndefined();
    const body = { email, linkToken, code: server.mail.codeFor(email) };
    await expect(
      api.call(verifyEmailSignIn, { body: { ...body, email: newEmail() } }),
    ).rejects.toMatchObject(REFUSED);
    await api.call(verifyEmailSignIn, { body });
    expect((await signIn(provider, await tokenFor(provider, claims))).profile.id).toBe(userId);
  });

  test.each([
    { iss: 'https://elsewhere.example' },
    { aud: 'another-app' },
    { exp: 1 },
    { exp: undefined },
    { nonce: 'never-issued' },
    { email_verified: false },
    { email_verified: 'false' },
    { email: undefined },
  ])('refuses a token with %o', async (spoilt) => {
    await expect(signIn(provider, await tokenFor(provider, spoilt))).rejects.toMatchObject(REFUSED);
  });

  test('refuses a token that is altered, unsigned, from another device, or used before', async () => {
    const token = await tokenFor(provider);
    const altered = token
      .split('.')
      .with(1, (await tokenFor(provider)).split('.')[1])
      .join('.');
    await expect(signIn(provider, altered)).rejects.toMatchObject(REFUSED);
    await expect(
      signIn(provider, new UnsecuredJWT(decodeJwt(token)).encode()),
    ).rejects.toMatchObject(REFUSED);
    await expect(signIn(provider, token, 'another-verifier')).rejects.toMatchObject(REFUSED);
    expect(await signIn(provider, token)).toHaveProperty('token');
    await expect(signIn(provider, token)).rejects.toMatchObject(REFUSED);
  });

  test('in production, refuses the dev provider’s tokens', async () => {
    const token = await tokenFor(provider);
    const keys = [await exportJWK((await generateKeyPair('RS256')).publicKey)];
    const fetched = vi.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ keys }));
    onTestFinished(() => fetched.mockRestore());
    const production = identityFromEnvironment({
      APPLE_TEAM_ID: 'TEAM',
      APPLE_SIGN_IN_CLIENT_ID: 'apple',
      APPLE_SIGN_IN_KEY_ID: 'KEY',
      APPLE_SIGN_IN_KEY_FILE: 'unused',
      GOOGLE_SIGN_IN_CLIENT_ID: 'google',
    });
    await expect(production[provider]?.verify(token, Date.now())).rejects.toThrow(
      'signature verification failed',
    );
  });
});

test('asks for a code when Google does not run the mailbox', async () => {
  expect(await signIn('google', await tokenFor('google', { hd: undefined }))).toHaveProperty(
    'linkToken',
  );
  expect(
    await signIn('google', await tokenFor('google', { hd: undefined, email: 'ana@gmail.com' })),
  ).toHaveProperty('token');
});

test('the relay returns only to the app, and passes on that someone backed out', async () => {
  expect((await beginRelay(server, 'apple', 'https://elsewhere.example/signed-in')).status).toBe(
    400,
  );
  const fields = { state: await newNonce(server, 'apple'), error: 'user_cancelled_authorize' };
  expect(await postBack(server, 'apple', fields)).toBe(
    'glassine://signed-in#state=appState&error=access_denied',
  );
});

test('takes the name from Apple’s form, and revokes Apple’s grant with the account', async () => {
  const nonce = await newNonce(server, 'apple');
  const idToken = await tokenFor('apple', { nonce });
  const user = JSON.stringify({ name: { firstName: 'Zoë', lastName: 'Ōta' } });
  expect(
    await postBack(server, 'apple', { state: nonce, id_token: idToken, code: 'grant', user }),
  ).toBe(`glassine://signed-in#state=appState&id_token=${idToken}`);
  const { token, profile } = await signIn('apple', idToken);
  expect(profile.displayName).toBe('Zoë Ōta');

  const { account, stored } = await makeAccountKeys({
    userId: profile.id,
    email: profile.email,
    api: apiFor(server, token),
    primitives,
  });
  await account.api.call(putAccountKeys, { body: stored });
  await unlockOnServer(account);
  await account.api.call(deleteAccount, { body: await proveKey(account) });
  await server.jobsDone();
  expect(loopback.revokedTokens).toEqual(['refresh-grant']);
});

test('offers only the providers that are set up', async () => {
  expect(await api.call(listProviders)).toEqual({ providers: ['apple', 'google'] });
  expect(identityFromEnvironment(identityEnvironment.parse({}))).toEqual({});
  expect(
    identityEnvironment.safeParse({ APPLE_SIGN_IN_CLIENT_ID: 'app.glassine.web' }).error?.issues,
  ).toHaveLength(3);
});
