// The fields that the sender fills in, such as a wedding's date, venue and fee.
import { plainLine } from '../api/contracts/fields';
import { ApiError } from '../api/errors';
import { groupBy } from '../lists';
import { MAX_TEXT_LENGTH, PREFILL_SEAT } from '../rules/signatureLimits';
import { dayOf } from './dates';
import { fieldsOfSeat, type Field, type PrefillFormat } from './formats/fields';
import type { Terms } from './formats/terms';
import { write, type Letterer } from './handwriting/writing';

/** As typed, by the id of a question. */
export type Prefill = Record<string, string>;

export interface PrefillQuestion {
  id: string;
  label?: string;
  format: PrefillFormat;
  required: boolean;
  /** All that take its answer. */
  fields: Field[];
  typed: string;
  /** As the page will show it. */
  text: string;
  error?: string;
}

const line = plainLine(MAX_TEXT_LENGTH);

/** An amount is printed as typed. "2.400" means two things, and only its writer knows which. */
const RULES = {
  text: line,
  date: line.refine(dayOf, 'Enter a day that exists, with the year in full.'),
  amount: line.regex(/\p{Nd}/u, 'Enter an amount, such as £2,400.'),
};

function check(
  typed: string,
  format: PrefillFormat,
  required: boolean,
): Pick<PrefillQuestion, 'text' | 'error'> {
  if (line.safeParse(typed).data === '')
    return { text: '', error: required ? 'Fill this in.' : undefined };
  const { data = '', error } = RULES[format].safeParse(typed);
  return { text: data, error: error?.issues[0]?.message };
}

/** In reading order. Fields with one label are asked for once, as a name on every page would be. */
export function prefillQuestions(all: Field[], prefill: Prefill = {}): PrefillQuestion[] {
  const alike = groupBy(fieldsOfSeat(all, PREFILL_SEAT), ({ id, label, format = 'text' }) =>
    label ? `${format} ${label.toLowerCase()}` : id,
  );
  return [...alike.values()].flatMap((fields) => {
    if (!fields[0]) return [];
    const { id, label, format = 'text', initial = '' } = fields[0];
    const typed =
      fields.map((field) => prefill[field.id]).find((each) => each !== undefined) ?? initial;
    const required = fields.some((field) => field.required);
    return { id, label, format, required, fields, typed, ...check(typed, format, required) };
  });
}

export const isPrefilled = (fields: Field[], prefill?: Prefill): boolean =>
  prefillQuestions(fields, prefill).every(({ error }) => !error);

/** Readies the values for the terms. */
export async function writePrefill(
  letter: Letterer,
  all: Field[],
  prefill?: Prefill,
): Promise<Terms['prefilled']> {
  const written: Terms['prefilled'] = {};
  for (const { fields, text, error } of prefillQuestions(all, prefill)) {
    if (error) throw new ApiError(422, 'not_filled_in', 'Fill in your part of the document first.');
    if (!text) continue;
    const writing = await write(letter, text);
    for (const { id } of fields) written[id] = writing;
  }
  return written;
}
