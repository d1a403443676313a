import * as z from 'zod';
import { email } from '../../api/contracts/fields';
import { ApiError } from '../../api/errors';
import { textToBytes, type Bytes } from '../../bytes';
import { idFrom, keyFrom, type FormSeed } from '../../crypto/formSeed';
import type { Cipher } from '../../crypto/primitives';
import { MAX_TERMS_BYTES, PREFILL_SEAT } from '../../rules/signatureLimits';
import { answersSchema, missingFields, type InPersonFacts } from '../formats/answers';
import { storedDocument } from '../formats/document';
import { fieldsOfSeat } from '../formats/fields';
import { hashTerms, termsSalt } from '../formats/hashes';
import type { Signed } from '../formats/placedAnswers';
import { sealSubmission } from '../formats/submission';
import { encodeTerms } from '../formats/terms';
import { signerName } from '../handwriting/hand';
import { write, type Letterer } from '../handwriting/writing';
import type { Run } from './run';

/** What a person says about themselves before they read the document. */
export const personForm = z
  .object({
    isGuardian: z.boolean(),
    minor: z.string(),
    email: z.union(
      [z.string().trim().length(0, { abort: true }), email],
      'Enter an email address like name@example.com.',
    ),
    photo: z.base64().nullable(),
    photoConsent: z.boolean(),
  })
  .refine(({ isGuardian, minor }) => !isGuardian || signerName.safeParse(minor).success, {
    path: ['minor'],
    message: 'Enter the child’s full name.',
  })
  .refine(({ photo, photoConsent }) => photo === null || photoConsent, {
    path: ['photoConsent'],
    message: 'Tick the box, or remove the photo.',
  });

export type PersonForm = z.infer<typeof personForm>;
export type Person = Omit<InPersonFacts, 'signedAt'>;

export async function writePerson(letter: Letterer, form: PersonForm): Promise<Person> {
  const given = personForm.parse(form);
  return {
    email: given.email || undefined,
    minor: given.isGuardian ? await write(letter, signerName.parse(given.minor)) : undefined,
    photo: given.photo ?? undefined,
  };
}

export const releaseSchema = z.object({
  /** Its ids and keys come from this, so that however often it is sent, it is one request. */
  seed: z.base64(),
  /** The run's, so that its releases share one upload of the PDF. */
  documentSeed: z.base64(),
  workspaceId: z.string(),
  attachedTo: z.string().nullable(),
  document: storedDocument.partial({ fileId: true, key: true }),
  terms: z.string(),
  signed: z
    .array(
      z.object({
        seat: z.int(),
        signedAt: z.int(),
        answers: answersSchema.omit({ version: true, salt: true }),
      }),
    )
    .min(1),
});

/** One signed copy, with all that its request is made from. It needs no vault and no template. */
export type Release = z.infer<typeof releaseSchema> & { pdf: Bytes };

export const requestIdOf = ({ seed }: Pick<Release, 'seed'>): string => idFrom(seed, 'request');

/** The document's name and key are stored with the terms. */
const ROOM_FOR_DOCUMENT = 4096;

/** Refuses now, while the person is still here, whatever the server or the check would refuse later. */
export async function makeRelease(
  cipher: Cipher,
  run: Run,
  signed: Signed[],
  seed: FormSeed,
): Promise<Release> {
  const id = requestIdOf({ seed });
  const isKept = ({ seat }: { seat: number }): boolean =>
    seat === PREFILL_SEAT || signed.some((each) => each.seat === seat);
  const leftOut = run.terms.signers.filter((signer) => !isKept(signer));
  const terms = encodeTerms({
    ...run.terms,
    requestId: id,
    salt: termsSalt(seed),
    signers: run.terms.signers.filter(isKept),
    fields: run.terms.fields.filter(isKept),
    leftOut: leftOut.length > 0 ? leftOut : undefined,
  });
  if (textToBytes(JSON.stringify(terms)).length > MAX_TERMS_BYTES - ROOM_FOR_DOCUMENT)
    throw new ApiError(
      413,
      'terms_too_large',
      'The sender has filled in more than can be kept. Ask them to shorten it.',
    );
  for (const { seat, answers } of signed) {
    if (missingFields(fieldsOfSeat(run.terms.fields, seat), answers).length > 0)
      throw new ApiError(422, 'not_filled_in', 'Fill in every required field first.');
    await sealSubmission(
      cipher,
      { id, key: keyFrom(seed, 'rehearsal'), documentHash: hashTerms(terms) },
      answers,
    );
  }
  const { workspaceId, attachedTo, document, pdf } = run;
  const documentSeed = run.seed;
  return { seed, documentSeed, workspaceId, attachedTo, document, terms, signed, pdf };
}

export async function provisionalCopy(
  { pdf, terms, signed }: Release,
  senderEmail: string,
): Promise<Bytes> {
  const { buildProvisionalPdf } = await import('../../pdfTools');
  return buildProvisionalPdf(pdf, terms, signed, senderEmail);
}
