import type { Profile, StoredKeys } from '@glassine/core/api/contracts/accounts';
import { ApiError } from '@glassine/core/api/errors';
import { fromBase64, toBase64, type Base64, type Bytes } from '@glassine/core/bytes';
import { challengeAnswer } from '@glassine/core/crypto/accountKeys';
import { createSodiumBoxes } from '@glassine/core/crypto/sodiumBoxes';
import { eq } from 'drizzle-orm';
import sodium from 'libsodium-wrappers';
import type { Context } from '../context';
import { sessions } from '../db/schema/accounts';
import type { Caller } from './authenticate';
import { isSameSecret, keyedHash } from './keyedHash';
import { changeUser, loadUser, lockUser, toProfile } from './profile';

const boxes = createSodiumBoxes(() => sodium.ready.then(() => sodium));

/** Derived, not stored: a copy of the database holds nothing that answers it. */
const challengeOf = (ctx: Context, caller: Caller): Bytes =>
  keyedHash(ctx, 'unlock challenge', caller.sessionId);

async function sealTo(publicKey: Base64, challenge: Bytes): Promise<Base64> {
  return toBase64(await boxes.boxAnonymously(challenge, fromBase64(publicKey)));
}

/** The first keys win. The same ones again are fine, since the first answer may have been lost. */
export async function storeKeys(ctx: Context, caller: Caller, keys: StoredKeys): Promise<Profile> {
  await sealTo(keys.publicKey, challengeOf(ctx, caller)).catch(() => {
    throw new ApiError(400, 'invalid', 'publicKey: Nothing can be sealed to this key.');
  });
  return ctx.db.transaction(async (tx) => {
    const user = await lockUser(tx, caller.userId);
    if (user.publicKey === null) return changeUser(tx, user.id, keys);
    if (user.publicKey === keys.publicKey) return toProfile(user);
    throw new ApiError(409, 'keys_exist', 'Enter your recovery phrase to use this device.');
  });
}

export async function sealChallenge(ctx: Context, caller: Caller): Promise<Base64> {
  const { publicKey } = await loadUser(ctx.db, caller.userId);
  if (publicKey === null) throw new ApiError(409, 'no_keys', 'Finish setting up your account.');
  return sealTo(publicKey, challengeOf(ctx, caller));
}

export function requireKeyProof(ctx: Context, caller: Caller, answer: Base64): void {
  if (!isSameSecret(answer, challengeAnswer(challengeOf(ctx, caller)))) {
    throw new ApiError(403, 'wrong_key', 'This device’s key isn’t the one for this account.');
  }
}

export async function unlock(
  ctx: Context,
  caller: Caller,
  answer: Base64,
  keyProofHash: string | null,
): Promise<void> {
  requireKeyProof(ctx, caller, answer);
  await ctx.db
    .update(sessions)
    .set({ unlockedAt: ctx.clock.now(), keyProofHash })
    .where(eq(sessions.id, caller.sessionId));
}
