import { createHash } from 'node:crypto';

/** The native half of expo-crypto's random bytes and digests. */
export const expoCrypto = {
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(bytes),
  digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
    output.set(createHash(algorithm).update(data).digest()),
};
