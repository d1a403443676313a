import type { Primitives } from '@glassine/core/crypto/primitives';
import { createSodiumBoxes } from '@glassine/core/crypto/sodiumBoxes';
import { createWebCipher } from '@glassine/core/crypto/webCipher';
import sodium from 'libsodium-wrappers';

export const primitives: Primitives = {
  ...createWebCipher(crypto),
  ...createSodiumBoxes(() => sodium.ready.then(() => sodium)),
};
