import type { Primitives } from '@glassine/core/crypto/primitives';
import { createSodiumBoxes } from '@glassine/core/crypto/sodiumBoxes';
import { createWebCipher } from '@glassine/core/crypto/webCipher';

// Fetched beside the first paint, not before it.
const sodium = import('libsodium-wrappers').then(async ({ default: library }) => {
  await library.ready;
  return library;
});

export const primitives: Primitives = {
  ...createWebCipher(crypto),
  ...createSodiumBoxes(() => sodium),
};
