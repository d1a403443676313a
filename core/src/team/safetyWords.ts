import { phraseWords } from '../accounts/phrase';
import type { Bytes } from '../bytes';
import { labelledHash } from '../crypto/derive';

const WORDS_PER_KEY = 6;

const wordsOf = (publicKey: Bytes): string[] =>
  phraseWords(labelledHash('safety words', publicKey)).slice(0, WORDS_PER_KEY);

/** The same on both sides, unless the server has swapped a key. */
export const safetyWords = (ownerPublicKey: Bytes, memberPublicKey: Bytes): string[] => [
  ...wordsOf(ownerPublicKey),
  ...wordsOf(memberPublicKey),
];
