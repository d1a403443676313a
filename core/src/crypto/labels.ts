import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { textToBytes, type Bytes } from '../bytes';
import { KEY_BYTES } from './primitives';

export const FORMAT_VERSION = 1;

/** Names what some bytes are for and where they belong, so they are useless anywhere else. */
export function label(purpose: string, ...place: (string | number)[]): Bytes {
  return textToBytes(JSON.stringify(['glassine', FORMAT_VERSION, purpose, ...place]));
}

export function deriveKey(secret: Bytes, purpose: string, ...place: (string | number)[]): Bytes {
  return hkdf(sha256, secret, undefined, label(purpose, ...place), KEY_BYTES);
}

export function labelledHash(purpose: string, bytes: Bytes): Bytes {
  return sha256.create().update(label(purpose)).update(bytes).digest();
}
