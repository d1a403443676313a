import type { Bytes } from '../bytes';
import { NONCE_BYTES, type Cipher } from './primitives';

/** The cipher for browsers and Node, over the WebCrypto object that it is handed. */
export function createWebCipher(crypto: Crypto): Cipher {
  // A large file uses one key for thousands of segments.
  const imported = new WeakMap<Bytes, Promise<CryptoKey>>();

  function importKey(key: Bytes): Promise<CryptoKey> {
    const handle =
      imported.get(key) ??
      crypto.subtle.importKey('raw', key, 'AES-GCM', false, ['encrypt', 'decrypt']);
    imported.set(key, handle);
    return handle;
  }

  const randomBytes = (length: number): Bytes => crypto.getRandomValues(new Uint8Array(length));

  return {
    randomBytes,
    async encrypt(key, plaintext, additionalData) {
      const iv = randomBytes(NONCE_BYTES);
      const mode = { name: 'AES-GCM', iv, additionalData };
      const encrypted = await crypto.subtle.encrypt(mode, await importKey(key), plaintext);
      return [iv, new Uint8Array(encrypted)];
    },
    async decrypt(key, ciphertext, additionalData) {
      const mode = { name: 'AES-GCM', iv: ciphertext.subarray(0, NONCE_BYTES), additionalData };
      const body = ciphertext.subarray(NONCE_BYTES);
      return new Uint8Array(await crypto.subtle.decrypt(mode, await importKey(key), body));
    },
    sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
  };
}
