import * as z from 'zod';
import { email, plainLine } from '../api/contracts/fields';
import { linkLanguage } from '../api/contracts/sharing';
import type { Bytes } from '../bytes';
import { clamp } from '../clamp';
import type { FormSeed } from '../crypto/formSeed';
import type { Language } from '../rules/languages';
import { repairName } from '../rules/names';
import { splitName } from '../rules/splitName';
import type { StoredDocument } from './formats/document';
import type { Field } from './formats/fields';
import type { Layout } from './formats/sealed';
import {
  MAX_DOCUMENT_BYTES,
  MAX_ROLE_LENGTH,
  MAX_SIGNERS,
  MAX_TITLE_LENGTH,
  SENDER_SEAT,
} from '../rules/signatureLimits';
import type { FormBox } from './pdf/formBoxes';
import type { Prefill } from './prefill';
import { unsignable } from './refusals';

/** A PDF that has passed inspection, and is uploaded only when it is sent. */
export interface PickedDocument extends Omit<StoredDocument, 'fileId' | 'key' | 'fileHash'> {
  bytes: Bytes;
}

export type DraftDocument = PickedDocument | StoredDocument;

const role = plainLine(MAX_ROLE_LENGTH).optional();

/** What the sender types. */
export const draftDetails = z.object({
  title: plainLine(MAX_TITLE_LENGTH).min(1, 'Enter a title.'),
  signers: z
    .array(z.object({ email, role }))
    .min(1)
    .max(MAX_SIGNERS)
    .superRefine((signers, context) =>
      signers.forEach((signer, seat) => {
        if (!signer.email || signers.findIndex((other) => other.email === signer.email) === seat)
          return;
        context.addIssue({
          code: 'custom',
          path: [seat, 'email'],
          message: 'Each signer needs an address of their own.',
        });
      }),
    ),
  countersign: z.boolean(),
  inOrder: z.boolean().optional(),
  language: linkLanguage,
  /** Its rules depend on the fields, so `prefillQuestions` checks it. */
  prefill: z.record(z.string(), z.string()).optional(),
});

export type DraftDetails = z.infer<typeof draftDetails>;

export const templateName = plainLine(MAX_TITLE_LENGTH).min(1, 'Enter a name for the template.');

/** The template's name is null unless the request is also to be kept as one. */
export const requestForm = draftDetails.extend({ templateName: templateName.nullable() });

export type RequestFormValues = z.infer<typeof requestForm>;

/** The same values, where nobody's address is asked for. */
export const inPersonForm = requestForm.extend({
  signers: z
    .array(z.object({ email: z.string(), role }))
    .min(1)
    .max(MAX_SIGNERS),
});

export const templateForm = inPersonForm.extend({ title: templateName });

/** All that the form holds. */
export interface FormContents {
  /** As they were typed, so not always valid. */
  values: RequestFormValues;
  document?: DraftDocument;
  /** With the sender's own, even while they are not signing. */
  fields: Field[];
  /** Saved with a draft, so that Send after a reload is still the same request. */
  seed?: FormSeed;
}

export const startFrom = (
  layout?: Layout & { prefill?: Prefill; language?: Language | null },
  emails: string[] = [],
): FormContents => ({
  document: layout?.document,
  fields: layout?.fields ?? [],
  values: {
    title: layout?.title ?? '',
    countersign: layout?.countersign ?? false,
    inOrder: layout?.inOrder ?? false,
    language: layout?.language ?? null,
    prefill: layout?.prefill ?? {},
    signers: Array.from(
      { length: layout?.signerCount ?? clamp(emails.length, 1, MAX_SIGNERS) },
      (_, seat) => ({
        email: emails[seat] ?? '',
        role: layout?.roles?.[seat] ?? '',
      }),
    ),
    templateName: null,
  },
});

export interface Draft extends DraftDetails {
  document: StoredDocument;
  fields: Field[];
}

/** What a template keeps of a draft: no address, and nothing that the sender filled in. */
export const layoutFrom = ({
  title,
  document,
  fields,
  signers,
  countersign,
  inOrder,
}: Draft): Layout => ({
  title,
  document,
  fields,
  countersign,
  inOrder,
  signerCount: signers.length,
  roles: signers.map((signer) => signer.role ?? ''),
});

/** A picked file, or one in the Library. */
interface Readable {
  size: number;
  read(range: { start: number; end: number }): Promise<Bytes>;
}

/** Throws an `ApiError` that says why if it cannot be signed. */
export async function pickDocument(name: string, file: Readable): Promise<PickedDocument> {
  if (file.size > MAX_DOCUMENT_BYTES) throw unsignable('pdf_too_large');
  const bytes = await file.read({ start: 0, end: file.size });
  const { inspectPdf } = await import('../pdfTools');
  return { ...(await inspectPdf(bytes)), name: repairName(name), sizeBytes: bytes.length, bytes };
}

export async function findFormBoxes(bytes: Bytes): Promise<FormBox[]> {
  return (await import('../pdfTools')).readFormBoxes(bytes);
}

export function titleFrom(fileName: string): string {
  const words = splitName(fileName)[0].replaceAll('_', ' ');
  // Cutting may leave half of an emoji.
  return words
    .slice(0, MAX_TITLE_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

export function startFromPdf(document: PickedDocument): FormContents {
  const blank = startFrom();
  return { ...blank, document, values: { ...blank.values, title: titleFrom(document.name) } };
}

/** The title once `chosen` is the document. One that was not just made from a file's name stays. */
export function titleWith(chosen: PickedDocument, title: string, replaced?: DraftDocument): string {
  const wasSuggested = replaced && 'bytes' in replaced && title === titleFrom(replaced.name);
  return wasSuggested || !title.trim() ? titleFrom(chosen.name) : title;
}

/** The fields that are left when a signer goes. Those after them move up a seat. */
export function withoutSeat(fields: Field[], gone: number): Field[] {
  return fields
    .filter(({ seat }) => seat !== gone)
    .map((field) =>
      field.seat > gone && field.seat < SENDER_SEAT ? { ...field, seat: field.seat - 1 } : field,
    );
}

/** The fields once two signers have changed places. */
export const withSeatsSwapped = (fields: Field[], one: number, other: number): Field[] =>
  fields.map((field) =>
    field.seat === one || field.seat === other
      ? { ...field, seat: one + other - field.seat }
      : field,
  );
