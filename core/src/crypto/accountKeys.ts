import { fromBase64, toBase64, type Base64, type Bytes } from '../bytes';
import { decrypting } from './DecryptionError';
import { deriveKey, labelledHash } from './derive';
import type { Boxes, Cipher, KeyPair } from './primitives';
import { wrappedKey } from './sealed';

export interface AccountKeys {
  /** The account's private key: the one value that a device stores and the phrase recovers. */
  secret: Bytes;
  pair: KeyPair;
  /** Wraps what only this person reads: the phrase, pinned keys, rosters and the brand key. */
  personalKey: Bytes;
}

const accountSecret = wrappedKey('account secret');

/** The phrase's entropy under the personal key, so that Settings can show the kit again. */
export const storedPhrase = wrappedKey('recovery phrase');

/** The account's secret as a browser stores it, under a key from a passkey or the browser itself. */
export const deviceSecret = wrappedKey('device secret');

export async function deriveAccountKeys(boxes: Boxes, secret: Bytes): Promise<AccountKeys> {
  const pair = await boxes.keyPairFromSeed(deriveKey(secret, 'account key pair'));
  return { secret, pair, personalKey: deriveKey(secret, 'personal key') };
}

const recoveryKey = (phraseEntropy: Bytes): Bytes => deriveKey(phraseEntropy, 'recovery key');

export function wrapAccountSecret(
  cipher: Cipher,
  phraseEntropy: Bytes,
  userId: string,
  secret: Bytes,
): Promise<Base64> {
  return accountSecret.seal(cipher, recoveryKey(phraseEntropy), userId, secret);
}

export function recoverAccountSecret(
  cipher: Cipher,
  phraseEntropy: Bytes,
  userId: string,
  wrapped: Base64,
): Promise<Bytes> {
  return accountSecret.open(cipher, recoveryKey(phraseEntropy), userId, wrapped);
}

/** Made afresh from the key and never stored, so that a locked device holds only half of its session. */
export const sessionKeyProof = (secret: Bytes, authorization: string): Base64 =>
  toBase64(deriveKey(secret, 'session key proof', authorization));

/** A hash, never the plaintext, or a server could have the device open any box for it. */
export const challengeAnswer = (challenge: Bytes): Base64 =>
  toBase64(labelledHash('unlock challenge', challenge));

export function answerChallenge(boxes: Boxes, pair: KeyPair, boxed: Base64): Promise<Base64> {
  return decrypting('unlock challenge', async () =>
    challengeAnswer(await boxes.openAnonymousBox(fromBase64(boxed), pair)),
  );
}
