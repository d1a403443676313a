import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const SALT_BYTES = 16;
const HASH_BYTES = 32;

const derive = promisify<string, Buffer, number, Buffer>(scrypt);

const stretch = (passcode: string, salt: Buffer): Promise<Buffer> =>
  derive(passcode.normalize('NFKC').toLowerCase(), salt, HASH_BYTES);

export async function hashPasscode(passcode: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  return Buffer.concat([salt, await stretch(passcode, salt)]).toString('base64');
}

export async function matchesPasscode(passcode: string, hash: string): Promise<boolean> {
  const stored = Buffer.from(hash, 'base64');
  const given = await stretch(passcode, stored.subarray(0, SALT_BYTES));
  return timingSafeEqual(given, stored.subarray(SALT_BYTES));
}
