import * as z from 'zod';
import type { SealedSubmission } from '../../api/contracts/signing';
import type { Base64, Bytes } from '../../bytes';
import { NewerFormatError } from '../../crypto/DecryptionError';
import type { Cipher } from '../../crypto/primitives';
import { sealedJson } from '../../crypto/sealed';
import { storedDocument } from './document';
import { uncheckable, type Evidence } from './evidence';
import { fieldSchema } from './fields';
import { handSchema } from '../handwriting/hand';
import { hash } from '../../api/contracts/signing';
import { MAX_REASON_LENGTH, MAX_SIGNERS } from '../../rules/signatureLimits';

const summarySchema = z.object({
  title: z.string(),
  document: storedDocument,
  documentHash: hash,
  /** By seat. A link is mailed to these, never to an address that the server names. */
  emails: z.array(z.string()),
  roles: z.array(z.string()).optional(),
  /** Who signed, and when by that device's clock, if it was in person. */
  inPerson: z
    .array(
      z.object({
        seat: z.int(),
        name: z.string(),
        minor: z.string().optional(),
        signedAt: z.int(),
      }),
    )
    .optional(),
  leftOut: z.array(z.object({ seat: z.int(), role: z.string().optional() })).optional(),
});

export type Summary = z.infer<typeof summarySchema>;

/** Under the workspace key, bound to the request's id: the sender's record of what was sent. */
export const sealedSummary = sealedJson('signature summary', summarySchema);

// These three are under the request's share key, bound to the request's id.
export const sealedTerms = sealedJson(
  'signature terms',
  z.object({ terms: z.string(), document: storedDocument }),
);
export const sealedAnswers = sealedJson('signature answers', z.string());
export const sealedReason = sealedJson('decline reason', z.string().max(MAX_REASON_LENGTH));

const layoutSchema = z.object({
  title: z.string(),
  document: storedDocument,
  signerCount: z.int().min(1).max(MAX_SIGNERS),
  countersign: z.boolean(),
  fields: z.array(fieldSchema),
  /** By seat, such as Model and Guardian. One may be empty. */
  roles: z.array(z.string()).optional(),
  inOrder: z.boolean().optional(),
});

/** A document with its fields, and no addresses. */
export type Layout = z.infer<typeof layoutSchema>;

/**
 * Under the workspace key, bound to the template's id. Release 1.0 stored no name, and as the title
 * that of the first request, which may name its signer. It would refuse the fields that the sender
 * fills in, so they are kept apart.
 */
export const sealedTemplate = sealedJson(
  'signature template',
  layoutSchema.extend({
    name: z.string().optional(),
    prefillFields: z.array(fieldSchema).optional(),
  }),
);

/** Under the account's personal key, bound to the account's id. */
export const sealedHand = sealedJson('saved signature', handSchema);

/**
 * Answers that will not decrypt are the signer's doing, and come back empty to fail the check. A
 * device's own trouble looks the same, so they must fail again once its cipher is seen to work.
 */
async function openAnswers(
  cipher: Cipher,
  key: Bytes,
  id: string,
  sealed: Base64,
): Promise<string> {
  const open = (value: Base64): Promise<string> => sealedAnswers.open(cipher, key, id, value);
  try {
    return await open(sealed);
  } catch (error) {
    if (error instanceof NewerFormatError) throw uncheckable('newerVersion');
    await open(await sealedAnswers.seal(cipher, key, id, sealed));
    return open(sealed).catch(() => '');
  }
}

export async function openEvidence(
  cipher: Cipher,
  { id, key }: { id: string; key: Bytes },
  terms: string,
  sealed: SealedSubmission[],
): Promise<Evidence> {
  const submissions = sealed.map(async ({ seat, answersEnc, receipt }) => ({
    seat,
    answers: await openAnswers(cipher, key, id, answersEnc),
    receipt,
  }));
  return { version: 1, terms, submissions: await Promise.all(submissions) };
}
