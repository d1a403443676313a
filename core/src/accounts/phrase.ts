import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { closest } from 'fastest-levenshtein';
import type { Bytes } from '../bytes';

export const PHRASE_LENGTH = 24;

/** No two words of the list share this many first letters. */
const TELLING_LETTERS = 4;

const known = new Set(wordlist);

export type PhraseProblem =
  | { kind: 'unknownWord'; position: number; word: string; suggestion: string }
  | { kind: 'wrongCount'; count: number }
  | { kind: 'mixedUp' }
  | { kind: 'otherAccount' };

export class PhraseError extends Error {
  override name = 'PhraseError';
  readonly problem: PhraseProblem;

  constructor(problem: PhraseProblem) {
    super(`The recovery phrase was refused: ${problem.kind}`);
    this.problem = problem;
  }
}

export const phraseWords = (entropy: Bytes): string[] =>
  entropyToMnemonic(entropy, wordlist).split(' ');

const isPhrase = (words: string[]): boolean => validateMnemonic(words.join(' '), wordlist);

/** Undoes ligatures, accents and capitals, and drops the addresses that a kit carries. */
function tidy(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .split(/\s+/)
    .filter((piece) => !piece.includes('@') && !piece.includes('://'))
    .join(' ');
}

/** Columns are copied in any order, so where every word has a number, the numbers decide. */
function numberedWords(text: string): string[] | undefined {
  const byNumber = new Map<number, string>();
  for (const [, digits, word = ''] of text.matchAll(/(\d+)[^\p{L}\d]*(\p{L}+)/gu)) {
    const earlier = byNumber.get(Number(digits));
    if (earlier === undefined || !known.has(earlier)) byNumber.set(Number(digits), word);
  }
  const words = Array.from({ length: PHRASE_LENGTH }, (_, index) => byNumber.get(index + 1));
  return words.every((word) => word !== undefined) ? words : undefined;
}

/** A whole phrase with other text around it. */
function embeddedPhrase(words: string[]): string[] | undefined {
  return Array.from({ length: Math.max(0, words.length - PHRASE_LENGTH + 1) }, (_, start) =>
    words.slice(start, start + PHRASE_LENGTH),
  )
    .reverse()
    .find(isPhrase);
}

/** The words that someone typed or pasted, in order, whether or not they are right. */
export function typedWords(text: string): string[] {
  const tidied = tidy(text);
  const words = tidied.match(/\p{L}+/gu) ?? [];
  return numberedWords(tidied) ?? embeddedPhrase(words) ?? words;
}

function suggestionFor(word: string): string {
  const start = word.slice(0, TELLING_LETTERS);
  const letters = (text: string): string => [...text].sort().join('');
  return (
    wordlist.find((entry) => entry[0] === word[0] && letters(entry) === letters(word)) ??
    wordlist.find((entry) => entry.slice(0, TELLING_LETTERS) === start) ??
    closest(word, wordlist)
  );
}

/** The phrase's entropy. Throws a `PhraseError` that says what to correct. */
export function readPhrase(text: string): Bytes {
  const words = typedWords(text);
  const word = words.find((typed) => !known.has(typed));
  if (word !== undefined) {
    const position = words.indexOf(word) + 1;
    throw new PhraseError({ kind: 'unknownWord', position, word, suggestion: suggestionFor(word) });
  }
  if (words.length !== PHRASE_LENGTH) {
    throw new PhraseError({ kind: 'wrongCount', count: words.length });
  }
  if (!isPhrase(words)) throw new PhraseError({ kind: 'mixedUp' });
  return mnemonicToEntropy(words.join(' '), wordlist) as Bytes;
}
