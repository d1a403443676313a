import fc from 'fast-check';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { buildKitPdf } from './kitPdf';
import { PhraseError, phraseWords, readPhrase } from './phrase';

const entropy = Uint8Array.from({ length: 32 }, (_, index) => index * 7 + 3);
const words = phraseWords(entropy);

function problemWith(typed: string[]) {
  try {
    return readPhrase(typed.join(' '));
  } catch (error) {
    return (error as PhraseError).problem;
  }
}

const layouts: Record<string, (words: string[]) => string> = {
  'with spaces': (all) => `  ${all.join('  ')} `,
  'in capitals, a line each': (all) => all.join('\r\n').toUpperCase(),
  'with commas': (all) => all.join(','),
  numbered: (all) => all.map((word, index) => `${index + 1}. ${word}`).join('\n'),
  'numbered without spaces': (all) => all.map((word, index) => `${index + 1}${word}`).join(''),
  'with each number on its own line': (all) =>
    all.map((word, index) => `${index + 1}\n${word}`).join('\n'),
  'copied across two columns': (all) =>
    all
      .slice(0, 12)
      .map((word, row) => `${row + 1}) ${word}\t${row + 13}) ${all[row + 12]}`)
      .join('\n'),
  'with ligatures and invisible marks': (all) =>
    all.join('\u00a0\u200b').replaceAll('fi', '\ufb01').replaceAll('fl', '\ufb02'),
  'under a heading': (all) =>
    `Glassine recovery phrase for ana2@studio.example (24 words):\n${all.join(' ')}`,
};

test.each(Object.entries(layouts))('reads any phrase %s', (_name, layOut) => {
  const anyEntropy = fc.uint8Array({ minLength: 32, maxLength: 32 });
  fc.assert(
    fc.property(anyEntropy, (bytes) => {
      expect(readPhrase(layOut(phraseWords(bytes)))).toEqual(bytes);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('reads the whole text of a kit’s PDF', async () => {
  const pdf = await buildKitPdf({
    brand: 'Glassine',
    title: 'Emergency Kit',
    facts: [
      { label: 'Account', value: '写真1art@studio.example' },
      { label: 'Sign in at', value: 'https://10.art.example' },
    ],
    wordsHeading: 'Recovery phrase',
    words,
    notes: [{ heading: 'Where to keep it', body: 'Print it, or put it in a safe place.' }],
  });
  const page = await (await getDocument({ data: pdf, verbosity: 0 }).promise).getPage(1);
  const { items } = await page.getTextContent();
  const text = items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
  expect(readPhrase(text)).toEqual(entropy);
});

test.each([
  ['recieve', 'receive'],
  ['abandonn', 'abandon'],
  ['kitchin', 'kitchen'],
  ['zebrs', 'zebra'],
  ['qizard', 'lizard'],
])('names the mistyped word %s and suggests %s', (word, suggestion) => {
  expect(problemWith(words.with(6, word))).toEqual({
    kind: 'unknownWord',
    position: 7,
    word,
    suggestion,
  });
});

test('counts a phrase that is too short or too long', () => {
  expect(problemWith([])).toEqual({ kind: 'wrongCount', count: 0 });
  expect(problemWith(words.slice(1))).toEqual({ kind: 'wrongCount', count: 23 });
  expect(problemWith(words.toSpliced(5, 0, 'zoo'))).toEqual({ kind: 'wrongCount', count: 25 });
});

test('notices real words in the wrong order', () => {
  expect(problemWith(words.toReversed())).toEqual({ kind: 'mixedUp' });
});
