import { createHash } from 'node:crypto';
import type { SignedIn } from '@glassine/core/api/contracts/accounts';
import {
  signInWith,
  startRelay,
  type Provider,
} from '@glassine/core/api/contracts/accountsIdentity';
import type { LoopbackIdentity } from '../standIns/loopbackIdentity';
import { apiFor, type Service } from './service';

export const VERIFIER = 'a-verifier-that-only-this-device-knows-0123456789';

export function beginRelay(
  service: Service,
  provider: Provider,
  returnTo = 'glassine://signed-in',
): Promise<Response> {
  const challenge = createHash('sha256').update(VERIFIER).digest('base64url');
  const query = { redirect_uri: returnTo, state: 'appState', code_challenge: challenge };
  const url = apiFor(service).url(startRelay, { params: { provider }, query });
  return fetch(url, { redirect: 'manual' });
}

export async function newNonce(service: Service, provider: Provider): Promise<string> {
  const { headers } = await beginRelay(service, provider);
  return String(new URL(String(headers.get('location'))).searchParams.get('nonce'));
}

/** Gives where the server sends the browser next. */
export async function postBack(
  { url }: Service,
  provider: Provider,
  fields: Record<string, string>,
): Promise<string | null> {
  const body = new URLSearchParams(fields);
  const request = { method: 'POST', body, redirect: 'manual' } as const;
  return (await fetch(`${url}/auth/${provider}/callback`, request)).headers.get('location');
}

/** With a `code`, Apple also gives a grant. */
export async function signInWithApple(
  service: Service,
  loopback: LoopbackIdentity,
  { code, ...claims }: { sub: string; email: string; code?: string },
): Promise<SignedIn> {
  const nonce = await newNonce(service, 'apple');
  const idToken = await loopback.signToken('apple', { ...claims, nonce });
  if (code) await postBack(service, 'apple', { state: nonce, id_token: idToken, code });
  const body = { idToken, verifier: VERIFIER };
  const reply = await apiFor(service).call(signInWith.apple, { body });
  if (!('token' in reply)) throw new Error(`${claims.email} needs an emailed code as well`);
  return reply;
}
