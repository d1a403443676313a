import fc from 'fast-check';
import { expect, it } from 'vitest';
import { devReceipts } from '../../../../dev/standIns/receipts';
import { agreementFields } from '../../../../dev/testing/signaturesDocuments';
import { evidenceFor } from '../../../../dev/testing/signaturesEvidence';
import { textToBytes } from '../../bytes';
import { examine } from './evidence';

const keys = devReceipts.publicKeys;
const original = textToBytes('a document');

it('is complete only when everyone has signed', () => {
  const evidence = evidenceFor(original, { seats: [0, 1] });
  expect(examine(evidence, keys)).toMatchObject({ isComplete: true, invalidSeats: [] });
  expect(examine({ ...evidence, submissions: evidence.submissions.slice(1) }, keys)).toMatchObject({
    isComplete: false,
    invalidSeats: [],
  });
});

it.each([
  ['another request', { requestId: crypto.randomUUID() }],
  ['other terms', { documentHash: 'b'.repeat(64) }],
  ['other answers', { answersHash: 'b'.repeat(64) }],
  ['another address', { email: 'someone@example.com' }],
  ['another seat', { seat: 1 }],
])('refuses a real receipt for %s', (_, statement) => {
  expect(examine(evidenceFor(original, { statement }), keys)).toMatchObject({
    isComplete: false,
    invalidSeats: [0],
  });
});

it('refuses answers that leave out a required field, but not an optional one', () => {
  const fields = agreementFields();
  const without = (kind: string) => {
    const ticked = fields.filter((field) => field.kind !== kind).map(({ id }) => id);
    return examine(evidenceFor(original, { fields, answers: { ticked } }), keys).invalidSeats;
  };
  expect(without('signature')).toEqual([0]);
  expect(without('checkbox')).toEqual([]);
});

it('notices any one character that is changed in the answers or the receipt', () => {
  const evidence = evidenceFor(original);
  const change = (text: string, place: number) => {
    const index = place % text.length;
    return text.slice(0, index) + (text[index] === '1' ? '2' : '1') + text.slice(index + 1);
  };
  fc.assert(
    fc.property(
      fc.constantFrom('answers', 'statement', 'signature', 'publicKey'),
      fc.nat(),
      (part, place) => {
        const submissions = evidence.submissions.map(({ seat, answers, receipt }) =>
          part === 'answers'
            ? { seat, receipt, answers: change(answers, place) }
            : { seat, answers, receipt: { ...receipt, [part]: change(receipt[part], place) } },
        );
        expect(examine({ ...evidence, submissions }, keys).invalidSeats).toEqual([0]);
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});

it('lets neither way of signing pass for the other', () => {
  const answers = { inPerson: { signedAt: 1 } };
  const terms = { version: 2, inPerson: true };
  const invalid = (options) => examine(evidenceFor(original, options), keys).invalidSeats;
  expect([{ terms, answers }, { terms }, { answers }].map(invalid)).toEqual([[], [0], [0]]);
});
