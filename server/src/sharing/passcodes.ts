import { createHmac, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { HOUR } from '@glassine/core/clock';
import pLimit from 'p-limit';
import QuickLRU from 'quick-lru';

const SALT_BYTES = 16;
const HASH_BYTES = 32;

const derive = promisify<string, Buffer, number, Buffer>(scrypt);

/** scrypt runs on the four threads that also read and write files. */
const onOneThread = pLimit(1);

/** By stored hash, a quick digest of the passcode that matched it, so that a crowd costs one scrypt. */
const matched = new QuickLRU<string, Buffer>({ maxSize: 1000, maxAge: HOUR });
const DIGEST_KEY = randomBytes(32);

const tidy = (passcode: string): string => passcode.normalize('NFKC').toLowerCase();

const stretch = (passcode: string, salt: Buffer): Promise<Buffer> =>
  onOneThread(() => derive(tidy(passcode), salt, HASH_BYTES));

export async function hashPasscode(passcode: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  return Buffer.concat([salt, await stretch(passcode, salt)]).toString('base64');
}

export async function matchesPasscode(passcode: string, hash: string): Promise<boolean> {
  const digest = createHmac('sha256', DIGEST_KEY).update(tidy(passcode)).digest();
  const known = matched.get(hash);
  if (known) return timingSafeEqual(digest, known);

  const stored = Buffer.from(hash, 'base64');
  const given = await stretch(passcode, stored.subarray(0, SALT_BYTES));
  const isRight = timingSafeEqual(given, stored.subarray(SALT_BYTES));
  if (isRight) matched.set(hash, digest);
  return isRight;
}
