import * as z from 'zod';
import { fieldSchema } from './fields';
import { seat, hash } from '../../api/contracts/signing';
import { MAX_FIELDS, MAX_PAGES, MAX_TITLE_LENGTH } from '../../rules/signatureLimits';
import { writingSchema } from '../handwriting/writing';

export const termsSchema = z
  .object({
    version: z.literal(1),
    requestId: z.uuid(),
    salt: hash,
    title: writingSchema(MAX_TITLE_LENGTH),
    fileHash: hash,
    pageCount: z.int().min(1).max(MAX_PAGES),
    signers: z.array(z.object({ seat, email: z.string() })).min(1),
    fields: z.array(fieldSchema).max(MAX_FIELDS),
  })
  .refine(({ signers, fields, pageCount }) => {
    const seats = new Set(signers.map((signer) => signer.seat));
    return (
      seats.size === signers.length &&
      fields.every((field) => field.page < pageCount && seats.has(field.seat))
    );
  });

/** What everyone signs: which file, who signs it, and where. */
export type Terms = z.infer<typeof termsSchema>;

/** Terms are stored and hashed as this text, so that no device has to write it the same way again. */
export const encodeTerms = (terms: Terms): string => JSON.stringify(termsSchema.parse(terms));

export const decodeTerms = (text: string): Terms => termsSchema.parse(JSON.parse(text));
