import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { textToBytes, type Bytes } from '../../bytes';
import { deriveKey, labelledHash } from '../../crypto/derive';
import { keyFrom, type FormSeed } from '../../crypto/formSeed';

/** Terms and answers each hold one, so that the server cannot test guesses against their hashes. */
export const termsSalt = (seed: FormSeed): string => hex.encode(keyFrom(seed, 'terms salt'));

/** Secret but not random, so that the server can tell a repeat from other answers by their hash. */
export const answersSalt = (shareKey: Bytes, requestId: string): string =>
  hex.encode(deriveKey(shareKey, 'signature answers salt', requestId));

/** Plain SHA-256, which anyone can check with `sha256sum`. The server never sees it. */
export const hashFile = (bytes: Bytes): string => hex.encode(sha256(bytes));

export const hashTerms = (terms: string): string =>
  hex.encode(labelledHash('signature terms', textToBytes(terms)));

export const hashAnswers = (answers: string): string =>
  hex.encode(labelledHash('signature answers', textToBytes(answers)));
