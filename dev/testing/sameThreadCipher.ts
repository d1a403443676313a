import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import type { Bytes } from '@glassine/core/bytes';
import { NONCE_BYTES, TAG_BYTES, type Cipher } from '@glassine/core/crypto/primitives';

const join = (...pieces: Buffer[]): Bytes => new Uint8Array(Buffer.concat(pieces));

/** WebCrypto answers from other threads, in any order and at any time. This always answers next. */
export const sameThreadCipher: Cipher = {
  randomBytes: (length) => join(randomBytes(length)),
  async encrypt(key, plaintext, label) {
    const nonce = join(randomBytes(NONCE_BYTES));
    const gcm = createCipheriv('aes-256-gcm', key, nonce).setAAD(label);
    return [nonce, join(gcm.update(plaintext), gcm.final(), gcm.getAuthTag())];
  },
  async decrypt(key, ciphertext, label) {
    const gcm = createDecipheriv('aes-256-gcm', key, ciphertext.subarray(0, NONCE_BYTES));
    gcm.setAAD(label).setAuthTag(ciphertext.subarray(-TAG_BYTES));
    return join(gcm.update(ciphertext.subarray(NONCE_BYTES, -TAG_BYTES)), gcm.final());
  },
  sha256: async (bytes) => join(createHash('sha256').update(bytes).digest()),
};
