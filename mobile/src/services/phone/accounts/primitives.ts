import type { Bytes } from '@glassine/core/bytes';
import { NONCE_BYTES, TAG_BYTES, type Primitives } from '@glassine/core/crypto/primitives';
import { createSodiumBoxes } from '@glassine/core/crypto/sodiumBoxes';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import sodium from 'react-native-libsodium';

// A large file uses one key for thousands of segments.
const imported = new WeakMap<Bytes, Promise<AESEncryptionKey>>();

function importKey(key: Bytes): Promise<AESEncryptionKey> {
  const handle = imported.get(key) ?? AESEncryptionKey.import(key);
  imported.set(key, handle);
  return handle;
}

export const primitives: Primitives = {
  // Not `getRandomBytes`, which falls back to `Math.random` in a development build.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  async encrypt(key, plaintext, additionalData) {
    const sealed = await aesEncryptAsync(plaintext, await importKey(key), { additionalData });
    return [(await sealed.combined()) as Bytes];
  },
  async decrypt(key, ciphertext, additionalData) {
    const sealed = AESSealedData.fromCombined(ciphertext);
    const plain = await aesDecryptAsync(sealed, await importKey(key), { additionalData });
    // On Android 8 and earlier, expo-crypto leaves the tag's room at the end, filled with zeros.
    const length = ciphertext.length - NONCE_BYTES - TAG_BYTES;
    return plain.length > length ? plain.slice(0, length) : (plain as Bytes);
  },
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
  ...createSodiumBoxes(() => sodium.ready.then(() => sodium)),
};
