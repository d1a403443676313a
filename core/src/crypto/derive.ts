import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { Bytes } from '../bytes';
import { label, type Purpose } from './labels';
import { KEY_BYTES } from './primitives';

export function deriveKey(secret: Bytes, purpose: Purpose, ...place: (string | number)[]): Bytes {
  return hkdf(sha256, secret, undefined, label(purpose, ...place), KEY_BYTES);
}

export function labelledHash(purpose: Purpose, bytes: Bytes): Bytes {
  return sha256.create().update(label(purpose)).update(bytes).digest();
}
