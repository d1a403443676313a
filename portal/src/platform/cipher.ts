import { createWebCipher } from '@glassine/core/crypto/webCipher';

export const cipher = createWebCipher(crypto);
