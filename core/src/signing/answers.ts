import * as z from 'zod';
import { plainLine } from '../api/fields';
import { fillsItself, type Field, type Size } from './fields';
import { hash } from './hashes';
import { inkSchema } from './ink';
import { MAX_FIELDS, MAX_SIGNER_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits';
import { write, writingSchema, type Letterer, type Writing } from './writing';

const WIDEST_OFFSET_MINUTES = 14 * 60;

export const signerName = plainLine(MAX_SIGNER_NAME_LENGTH).regex(
  /\p{L}/u,
  'Enter your full name.',
);
export const fieldText = plainLine(MAX_TEXT_LENGTH);

/** How one person signs, wherever they are asked to. */
export const handSchema = z.object({
  name: writingSchema(MAX_SIGNER_NAME_LENGTH),
  signature: inkSchema,
  initials: inkSchema,
});

export type Hand = z.infer<typeof handSchema>;

/** What has been filled in so far, by field id. Signing or initialling a field ticks it. */
export const entriesSchema = z.object({
  ticked: z.array(z.uuid()).max(MAX_FIELDS),
  texts: z.record(z.uuid(), z.string()),
});

export type Entries = z.infer<typeof entriesSchema>;

const answersSchema = handSchema.extend({
  version: z.literal(1),
  salt: hash,
  consent: z.literal(true),
  /** Turns the receipt's time into the signer's own date. */
  utcOffsetMinutes: z.int().min(-WIDEST_OFFSET_MINUTES).max(WIDEST_OFFSET_MINUTES),
  ticked: entriesSchema.shape.ticked,
  texts: z.record(z.uuid(), writingSchema(MAX_TEXT_LENGTH)),
});

/** All that a signer sends back. They never send a PDF, so they cannot alter one. */
export type Answers = z.infer<typeof answersSchema>;

export const encodeAnswers = (answers: Answers): string =>
  JSON.stringify(answersSchema.parse(answers));

export const decodeAnswers = (text: string): Answers => answersSchema.parse(JSON.parse(text));

export function isFilled({ id, kind }: Field, { ticked, texts }: Entries | Answers): boolean {
  if (kind === 'text') return Boolean(texts[id]);
  return fillsItself(kind) || ticked.includes(id);
}

export const missingFields = (fields: Field[], entries: Entries | Answers): Field[] =>
  fields.filter((field) => field.required && !isFilled(field, entries));

/** The first letter of each word, with the marks that belong to it. */
export const initialsOf = (name: string): string =>
  name
    .split(' ')
    .flatMap((word) => /\p{L}\p{M}*/u.exec(word)?.[0] ?? [])
    .slice(0, 4)
    .join(' ')
    .toUpperCase();

/** Readies the filled text fields for the PDF. `boxOf` gives a field's size in points, if known. */
export async function writeTexts(
  letter: Letterer,
  fields: Field[],
  entries: Entries,
  boxOf?: (field: Field) => Size | undefined,
): Promise<Answers['texts']> {
  const texts: Record<string, Writing> = {};
  for (const field of fields) {
    const text = fieldText.parse(entries.texts[field.id] ?? '');
    if (text) texts[field.id] = await write(letter, text, boxOf?.(field));
  }
  return texts;
}
