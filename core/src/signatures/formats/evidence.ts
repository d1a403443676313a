import * as z from 'zod';
import { receipt } from '../../api/contracts/signing';
import { ApiError } from '../../api/errors';
import type { Base64 } from '../../bytes';
import { answersSchema, missingFields, type Answers } from './answers';
import { fieldsOfSeat } from './fields';
import { hashAnswers, hashTerms } from './hashes';
import { isSignedByItsKey, statementSchema, type Receipt, type Statement } from './receipt';
import { termsSchema, type Terms } from './terms';

const submissionSchema = z.object({ seat: z.int(), answers: z.string(), receipt });

/** With the original, all that a signed PDF is built from. It travels inside that PDF. */
export const evidenceSchema = z.object({
  version: z.literal(1),
  terms: z.string(),
  submissions: z.array(submissionSchema),
});

export type Evidence = z.infer<typeof evidenceSchema>;
type Submission = z.infer<typeof submissionSchema>;

export interface Signature {
  statement: Statement;
  answers: Answers;
  receipt: Receipt;
}

const OBSTACLES = {
  unknownKey:
    'A signature’s receipt was issued with a key that this server doesn’t list. Whoever runs the server can put that key back.',
  newerVersion:
    'A signature was made with a newer version of Glassine. Update Glassine to check it.',
};

/** Why there can be no verdict for now. */
export type Obstacle = keyof typeof OBSTACLES;

export const uncheckable = (obstacle: Obstacle): ApiError =>
  new ApiError(409, 'signature_unchecked', OBSTACLES[obstacle]);

export interface Findings {
  terms: Terms;
  /** Those that pass, in the order of the terms. */
  signatures: Signature[];
  /** Those that no key and no later release could pass. */
  invalidSeats: number[];
  /** Set while some signature neither passes nor fails. */
  obstacle: Obstacle | null;
  /** Everyone has signed, and every signature passes. */
  isComplete: boolean;
}

const laterVersion = z.object({ version: z.int().gt(1) });

/** Reads one of the evidence's texts. It throws only for trouble that is not the text's fault. */
export function readVersioned<Value extends object>(
  schema: z.ZodType<Value>,
  text: string,
): Value | 'invalid' | 'newerVersion' {
  try {
    const json: unknown = JSON.parse(text);
    return (
      schema.safeParse(json).data ??
      (laterVersion.safeParse(json).success ? 'newerVersion' : 'invalid')
    );
  } catch (error) {
    if (error instanceof SyntaxError) return 'invalid';
    throw error;
  }
}

function checkSubmission(
  submission: Submission,
  { terms, documentHash, email }: { terms: Terms; documentHash: string; email: string },
  trustedKeys: Base64[],
): Signature | Obstacle | 'invalid' {
  const { seat, receipt: given } = submission;
  const statement = readVersioned(statementSchema, given.statement);
  if (typeof statement === 'string') return statement;
  const isForThis =
    statement.requestId === terms.requestId &&
    statement.documentHash === documentHash &&
    statement.answersHash === hashAnswers(submission.answers) &&
    statement.seat === seat &&
    statement.email === email;
  if (!isForThis || !isSignedByItsKey(given)) return 'invalid';

  const answers = readVersioned(answersSchema, submission.answers);
  if (typeof answers === 'string') return answers;
  if (missingFields(fieldsOfSeat(terms.fields, seat), answers).length > 0) return 'invalid';
  return trustedKeys.includes(given.publicKey)
    ? { statement, answers, receipt: given }
    : 'unknownKey';
}

/** Checks each signature against its receipt and the terms. */
export function examine(evidence: Evidence, trustedKeys: Base64[]): Findings {
  const terms = readVersioned(termsSchema, evidence.terms);
  // The caller has matched these with what was sent, so only a later release can have written them.
  if (typeof terms === 'string') throw uncheckable('newerVersion');
  const documentHash = hashTerms(evidence.terms);
  const signatures: Signature[] = [];
  const invalidSeats: number[] = [];
  let obstacle: Obstacle | null = null;

  for (const { seat, email } of terms.signers) {
    const submission = evidence.submissions.find((each) => each.seat === seat);
    if (!submission) continue;
    const outcome = checkSubmission(submission, { terms, documentHash, email }, trustedKeys);
    if (outcome === 'invalid') invalidSeats.push(seat);
    else if (typeof outcome === 'object') signatures.push(outcome);
    else if (obstacle !== 'newerVersion') obstacle = outcome;
  }
  const everyone = terms.signers.length;
  const isComplete = signatures.length === everyone && evidence.submissions.length === everyone;
  return { terms, signatures, invalidSeats, obstacle, isComplete };
}
