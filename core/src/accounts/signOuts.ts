import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { finishSignOut } from '../api/contracts/accounts';
import type { Api } from '../api/transport/client';
import { label } from '../crypto/labels';
import type { KeyStore } from './keyStore';

const UNSENT = 'glassine.unsentSignOuts';
/** A keychain's entry holds 2 kB. There is rarely a second, since signing in takes a connection. */
const MOST_UNSENT = 20;

/** It can end a session and do nothing else, so a signed-out device keeps it and not the token. */
export const signOutProof = (token: string): string => hex.encode(sha256(label('sign-out', token)));

async function unsent(store: KeyStore): Promise<string[]> {
  return (await store.loadText(UNSENT))?.match(/[\da-f]{64}/g) ?? [];
}

const save = (store: KeyStore, proofs: string[]): Promise<void> =>
  store.saveText(UNSENT, proofs.slice(-MOST_UNSENT).join(' ') || null);

export async function queueSignOut(store: KeyStore, token: string): Promise<void> {
  await save(store, [...(await unsent(store)), signOutProof(token)]);
}

export async function sendSignOuts(store: KeyStore, api: Api): Promise<void> {
  for (const proof of await unsent(store)) {
    await api.call(finishSignOut, { body: { proof } });
    const others = (await unsent(store)).filter((other) => other !== proof);
    await save(store, others);
  }
}
