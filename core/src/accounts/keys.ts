import { getUnlockChallenge, unlockSession, type StoredKeys } from '../api/contracts/accounts';
import { toBase64, type Base64, type Bytes } from '../bytes';
import {
  answerChallenge,
  deriveAccountKeys,
  recoverAccountSecret,
  sessionKeyProof,
  storedPhrase,
  wrapAccountSecret,
} from '../crypto/accountKeys';
import { newKey } from '../crypto/random';
import type { Account } from './account';
import { PhraseError, phraseWords, readPhrase } from './phrase';

/** Signed in, but without the key. */
export type LockedAccount = Omit<Account, 'keys'>;

export async function withSecret(locked: LockedAccount, secret: Bytes): Promise<Account> {
  const keyProof = sessionKeyProof(secret, locked.api.headers().authorization ?? '');
  const keys = await deriveAccountKeys(locked.primitives, secret);
  return { ...locked, api: locked.api.with({ keyProof }), keys };
}

/** A new key and a new phrase, and what the server keeps of them. */
export async function makeAccountKeys(
  locked: LockedAccount,
  entropy = newKey(locked.primitives),
): Promise<{ account: Account; stored: StoredKeys }> {
  const { primitives, userId } = locked;
  const account = await withSecret(locked, newKey(primitives));
  const { pair, personalKey, secret } = account.keys;
  const stored = {
    publicKey: toBase64(pair.publicKey),
    wrappedPrivateKey: await wrapAccountSecret(primitives, entropy, userId, secret),
    wrappedPhrase: await storedPhrase.seal(primitives, personalKey, userId, entropy),
  };
  return { account, stored };
}

/** Throws a `PhraseError` that says what is wrong with the text. */
export async function recoverAccount(
  locked: LockedAccount,
  wrappedPrivateKey: Base64,
  text: string,
): Promise<Account> {
  const { primitives, userId } = locked;
  const entropy = readPhrase(text);
  const secret = await recoverAccountSecret(primitives, entropy, userId, wrappedPrivateKey).catch(
    () => Promise.reject(new PhraseError({ kind: 'otherAccount' })),
  );
  return withSecret(locked, secret);
}

export async function openPhrase(account: Account, stored: StoredKeys): Promise<string[]> {
  const { primitives, keys, userId } = account;
  return phraseWords(
    await storedPhrase.open(primitives, keys.personalKey, userId, stored.wrappedPhrase),
  );
}

export async function proveKey({ api, primitives, keys }: Account): Promise<{ answer: Base64 }> {
  const { challenge } = await api.call(getUnlockChallenge);
  return { answer: await answerChallenge(primitives, keys.pair, challenge) };
}

/** Until this is done, the session reaches no workspace. */
export async function unlockOnServer(account: Account): Promise<void> {
  await account.api.call(unlockSession, { body: await proveKey(account) });
}
