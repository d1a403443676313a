import { expect, it } from 'vitest';
import { bookingFields } from '../../../dev/testing/signaturesDocuments';
import { withoutSeat, withSeatsSwapped } from './draft';
import { prefillQuestions, writePrefill } from './prefill';

const [date, venue, fee] = bookingFields();

it('asks once for fields with one label, and fills them all', async () => {
  const fields = [venue, { ...venue, id: crypto.randomUUID(), page: 1, label: 'VENUE' }];
  const prefill = { [venue.id]: '  Villa\n Serena ' };
  expect(prefillQuestions(fields, prefill)).toHaveLength(1);
  expect(Object.values(await writePrefill(null, fields, prefill))).toEqual(
    Array(2).fill({ text: 'Villa Serena' }),
  );
});

it.each([
  [fee, '2.400,50 €', undefined],
  [fee, 'a lot', 'Enter an amount, such as £2,400.'],
  [date, '29 Feb 2028', undefined],
  [date, '30 Feb 2028', 'Enter a day that exists, with the year in full.'],
  [date, '06/12/2027', 'Enter a day that exists, with the year in full.'],
  [venue, ' ', 'Fill this in.'],
  [{ ...venue, required: false }, ' ', undefined],
  [venue, 'a'.repeat(201), 'Use at most 200 characters.'],
])('checks value %#', (field, typed, error) => {
  expect(prefillQuestions([field], { [field.id]: typed })[0].error).toBe(error);
});

it('stays the sender’s when signers go or change places', () => {
  expect(withSeatsSwapped(withoutSeat([fee], 0), 0, 1)).toEqual([fee]);
});
