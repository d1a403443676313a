import * as z from 'zod';
import { fieldSchema, type Field } from './fields';
import { seat, hash } from '../../api/contracts/signing';
import {
  MAX_FIELDS,
  MAX_PAGES,
  MAX_ROLE_LENGTH,
  MAX_SIGNERS,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  PREFILL_SEAT,
} from '../../rules/signatureLimits';
import { writingSchema } from '../handwriting/writing';

/** The version also chooses how the signed PDF is built, so that earlier ones keep their bytes. */
export const TERMS_VERSION = 2;

const role = writingSchema(MAX_ROLE_LENGTH).optional();

export const termsSchema = z
  .object({
    version: z.literal([1, TERMS_VERSION]),
    requestId: z.uuid(),
    salt: hash,
    title: writingSchema(MAX_TITLE_LENGTH),
    fileHash: hash,
    pageCount: z.int().min(1).max(MAX_PAGES),
    /** The address is one that the server verifies, so it is empty for signing in person. */
    signers: z.array(z.object({ seat, email: z.string(), role })).min(1),
    fields: z.array(fieldSchema).max(MAX_FIELDS),
    /** What the sender filled in, by field id. */
    prefilled: z.record(z.uuid(), writingSchema(MAX_TEXT_LENGTH)).optional(),
    inOrder: z.literal(true).optional(),
    inPerson: z.literal(true).optional(),
    /** Those whom the document names, and without whom this copy was signed in person. */
    leftOut: z.array(z.object({ seat, role })).max(MAX_SIGNERS).optional(),
  })
  .refine(({ version, signers, fields, pageCount }) => {
    const seats = new Set(signers.map((signer) => signer.seat));
    const isTaken = (each: number): boolean =>
      seats.has(each) || (each === PREFILL_SEAT && version > 1);
    return (
      seats.size === signers.length &&
      fields.every((field) => field.page < pageCount && isTaken(field.seat))
    );
  });

/** What everyone signs: which file, who signs it, and where. */
export type Terms = z.infer<typeof termsSchema>;

/** Terms are stored and hashed as this text, so that no device has to write it the same way again. */
export const encodeTerms = (terms: Terms): string => JSON.stringify(termsSchema.parse(terms));

export const decodeTerms = (text: string): Terms => termsSchema.parse(JSON.parse(text));

export const roleOf = ({ signers }: Terms, signerSeat: number): Terms['signers'][number]['role'] =>
  signers.find((signer) => signer.seat === signerSeat)?.role;

/** Those that replace the PDF's own boxes under them. Under version 1 they printed over them. */
export const replacingFields = ({ version, fields }: Terms): Field[] => (version > 1 ? fields : []);
