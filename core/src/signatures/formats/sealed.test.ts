import { expect, it } from 'vitest';
import { primitives } from '../../../../dev/testing/primitives';
import { cornerInk } from '../../../../dev/testing/signaturesEvidence';
import type { SealedFormat } from '../../crypto/sealed';
import {
  sealedAnswers,
  sealedHand,
  sealedReason,
  sealedSummary,
  sealedTemplate,
  sealedTerms,
} from './sealed';
import vectors from './sealed.vectors.json';

const key = new Uint8Array(32).fill(7);
const id = '0b9c6f0e-5f0a-4c53-9d3e-2f6a1f1d7a10';
const fileHash = 'a'.repeat(64);
const document = {
  fileId: id,
  key: 'AAAA',
  name: 'a.pdf',
  sizeBytes: 1,
  pageCount: 1,
  hasSeal: false,
  fileHash,
};

const CASES: [keyof typeof vectors, SealedFormat<unknown>, unknown][] = [
  [
    'summary',
    sealedSummary,
    { title: 'A', document, documentHash: fileHash, emails: ['a@example.com'] },
  ],
  ['terms', sealedTerms, { terms: '{}', document }],
  ['answers', sealedAnswers, '{}'],
  ['reason', sealedReason, 'No'],
  [
    'layout',
    sealedTemplate,
    { title: 'A', document, signerCount: 1, countersign: false, fields: [] },
  ],
  ['hand', sealedHand, { name: { text: 'A' }, signature: cornerInk(), initials: cornerInk() }],
];

it.each(CASES)('opens a stored %s, in its own row only', async (name, format, value) => {
  expect(await format.open(primitives, key, id, vectors[name])).toEqual(value);
  await expect(format.open(primitives, key, crypto.randomUUID(), vectors[name])).rejects.toThrow(
    'Could not decrypt',
  );
});
