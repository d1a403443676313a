import * as z from 'zod';
import { bytes, plainLine, time } from '../../api/contracts/fields';
import { fillsItself, toPoints, type Field, type Size } from './fields';
import { handSchema } from '../handwriting/hand';
import { hash } from '../../api/contracts/signing';
import {
  MAX_FIELDS,
  MAX_PHOTO_BYTES,
  MAX_SIGNER_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '../../rules/signatureLimits';
import { write, writingSchema, type Letterer, type Writing } from '../handwriting/writing';

const WIDEST_OFFSET_MINUTES = 14 * 60;

const fieldText = plainLine(MAX_TEXT_LENGTH);

/** What has been filled in so far, by field id. Signing or initialling a field ticks it. */
export const entriesSchema = z.object({
  ticked: z.array(z.uuid()).max(MAX_FIELDS),
  texts: z.record(z.uuid(), z.string()),
});

export type Entries = z.infer<typeof entriesSchema>;

/** The word of the person and of the sender's device. The server vouches for none of it. */
const inPersonSchema = z.object({
  signedAt: time,
  email: z.string().max(254).optional(),
  /** The child for whom a parent or guardian signed. */
  minor: writingSchema(MAX_SIGNER_NAME_LENGTH).optional(),
  /** A JPEG, which they agreed to have attached. */
  photo: bytes(MAX_PHOTO_BYTES).optional(),
});

export type InPersonFacts = z.infer<typeof inPersonSchema>;

export const answersSchema = handSchema.extend({
  version: z.literal(1),
  salt: hash,
  consent: z.literal(true),
  /** Turns the receipt's time into the signer's own date. */
  utcOffsetMinutes: z.int().min(-WIDEST_OFFSET_MINUTES).max(WIDEST_OFFSET_MINUTES),
  ticked: entriesSchema.shape.ticked,
  texts: z.record(z.uuid(), writingSchema(MAX_TEXT_LENGTH)),
  inPerson: inPersonSchema.optional(),
});

/** All that a signer sends back. They never send a PDF, so they cannot alter one. */
export type Answers = z.infer<typeof answersSchema>;

type Written = Pick<Answers, 'ticked' | 'texts'>;

export const encodeAnswers = (answers: Answers): string =>
  JSON.stringify(answersSchema.parse(answers));

/** What the PDF's own boxes held, for the signer to keep or change. */
export function initialEntries(fields: Field[]): Entries {
  const filled = (kind: Field['kind']): [string, string][] =>
    fields.flatMap((field) =>
      field.kind === kind && field.initial ? [[field.id, field.initial]] : [],
    );
  return {
    ticked: filled('checkbox').map(([id]) => id),
    texts: Object.fromEntries(filled('text')),
  };
}

export function withTick(ticked: string[], field: Field, on: boolean, fields: Field[]): string[] {
  const rivals =
    on && field.group !== undefined ? fields.filter(({ group }) => group === field.group) : [];
  const cleared = [field, ...rivals].map(({ id }) => id);
  return ticked.filter((id) => !cleared.includes(id)).concat(on ? field.id : []);
}

export function isFilled({ id, kind }: Field, { ticked, texts }: Entries | Written): boolean {
  if (kind !== 'text') return fillsItself(kind) || ticked.includes(id);
  const entry = texts[id] ?? '';
  return Boolean(fieldText.safeParse(typeof entry === 'string' ? entry : entry.text).data);
}

export const missingFields = (fields: Field[], entries: Entries | Written): Field[] =>
  fields.filter((field) => field.required && !isFilled(field, entries));

export interface ListedAnswer {
  field: Field;
  /** Its place among its page's fields of that kind, from 1, for naming one that has no label. */
  number: number;
  state: 'typed' | 'ticked' | 'unticked' | 'signed' | 'empty';
  /** What was typed, as the PDF will have it. */
  text: string;
}

function stateOf(field: Field, entries: Entries): ListedAnswer['state'] {
  const hasAnswer = isFilled(field, entries);
  if (field.kind === 'checkbox') return hasAnswer ? 'ticked' : 'unticked';
  if (!hasAnswer) return 'empty';
  return field.kind === 'text' ? 'typed' : 'signed';
}

/** Everything that was the signer's to decide, for them to read over before they sign. */
export function listAnswers(fields: Field[], entries: Entries): ListedAnswer[] {
  const isChoice = ({ kind, required }: Field): boolean =>
    kind === 'text' || kind === 'checkbox' || (!fillsItself(kind) && !required);
  return fields.filter(isChoice).map((field) => ({
    field,
    number:
      fields.filter(({ kind, page }) => kind === field.kind && page === field.page).indexOf(field) +
      1,
    state: stateOf(field, entries),
    text: fieldText.safeParse(entries.texts[field.id]).data ?? '',
  }));
}

/** Readies the filled text fields for the PDF. Where a page's size is known, lettering wraps. */
export async function writeTexts(
  letter: Letterer,
  fields: Field[],
  entries: Entries,
  pageSizes: Size[] = [],
): Promise<Answers['texts']> {
  const texts: Record<string, Writing> = {};
  for (const field of fields) {
    const text = fieldText.parse(entries.texts[field.id] ?? '');
    const page = pageSizes[field.page];
    if (text) texts[field.id] = await write(letter, text, page && toPoints(field, page));
  }
  return texts;
}
