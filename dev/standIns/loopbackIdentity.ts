import formBody from '@fastify/formbody';
import type { Provider } from '@glassine/core/api/contracts/accountsIdentity';
import { appleProvider } from '@glassine/server/adapters/identity/apple';
import { googleProvider } from '@glassine/server/adapters/identity/google';
import type { IdentityProviders } from '@glassine/server/adapters/identity/identityProvider';
import Fastify, { type FastifyInstance } from 'fastify';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { formPostPage, signInPage } from './loopbackIdentityPage';

const NAMES = { apple: 'Apple', google: 'Google' };

type SignToken = (provider: Provider, claims: JWTPayload) => Promise<string>;

export interface LoopbackIdentity {
  /** The real adapters, pointed at this stand-in. */
  identity: IdentityProviders;
  /** A good token, unless the claims spoil it. */
  signToken: SignToken;
  revokedTokens: string[];
  close(): Promise<void>;
}

interface Authorise {
  Querystring: { client_id: Provider; redirect_uri: string; state: string; nonce: string };
  Body: { email: string; name: string; cancel?: string };
}

async function answer(
  signToken: SignToken,
  { client_id: provider, nonce }: Authorise['Querystring'],
  { email, name, cancel }: Authorise['Body'],
): Promise<Record<string, string>> {
  const claims = { sub: `${provider}:${email}`, email, nonce };
  if (cancel) return { error: provider === 'apple' ? 'user_cancelled_authorize' : 'access_denied' };
  if (provider === 'google') {
    return { id_token: await signToken(provider, { ...claims, name, hd: email.split('@')[1] }) };
  }
  const [firstName, ...rest] = name.split(' ');
  return {
    id_token: await signToken(provider, { ...claims, email_verified: 'true' }),
    code: nonce,
    user: JSON.stringify({ name: { firstName, lastName: rest.join(' ') } }),
  };
}

function serveSignIn(app: FastifyInstance, signToken: SignToken): void {
  app.get<Authorise>('/auth/authorize', ({ query }, reply) =>
    reply.type('text/html').send(signInPage(NAMES[query.client_id])),
  );
  app.post<Authorise>('/auth/authorize', async ({ query, body }, reply) => {
    const fields = { state: query.state, ...(await answer(signToken, query, body)) };
    return reply.type('text/html').send(formPostPage(query.redirect_uri, fields));
  });
}

function serveGrants(app: FastifyInstance, clientKey: CryptoKey, revokedTokens: string[]): void {
  type Grant = { Body: { client_secret: string; code: string; token: string } };
  app.post<Grant>('/auth/token', async ({ body }) => {
    await jwtVerify(body.client_secret, clientKey, { subject: 'apple' });
    return { refresh_token: `refresh-${body.code}` };
  });
  app.post<Grant>('/auth/revoke', async ({ body }) => {
    await jwtVerify(body.client_secret, clientKey, { subject: 'apple' });
    revokedTokens.push(body.token);
    return {};
  });
}

/** Stands in for Apple's and Google's sign-in on a loopback port, with keys made at each start. */
export async function startLoopbackIdentity(): Promise<LoopbackIdentity> {
  const [signing, client] = await Promise.all([
    generateKeyPair('RS256'),
    generateKeyPair('ES256', { extractable: true }),
  ]);
  const revokedTokens: string[] = [];
  const app = Fastify({ forceCloseConnections: true });
  const signToken: SignToken = (aud, claims) => {
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({ iss: app.listeningOrigin, aud, exp, email_verified: true, ...claims })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(signing.privateKey);
  };

  await app.register(formBody);
  app.get('/auth/keys', async () => ({ keys: [await exportJWK(signing.publicKey)] }));
  serveSignIn(app, signToken);
  serveGrants(app, client.publicKey, revokedTokens);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  const privateKey = await exportPKCS8(client.privateKey);
  const identity = {
    apple: appleProvider({ clientId: 'apple', teamId: 'DEV', keyId: 'DEV', privateKey }, origin),
    google: googleProvider('google', {
      issuers: [origin],
      authorizeUrl: `${origin}/auth/authorize`,
      keysUrl: `${origin}/auth/keys`,
    }),
  };
  return { identity, signToken, revokedTokens, close: () => app.close() };
}
