import * as z from 'zod';
import { receipt } from '../../api/contracts/signing';
import { ApiError } from '../../api/errors';
import type { Base64 } from '../../bytes';
import { answersSchema, missingFields, type Answers } from './answers';
import { fieldsOfSeat } from './fields';
import { hashAnswers, hashTerms } from './hashes';
import type { Signed } from './placedAnswers';
import {
  isRemote,
  isSignedByItsKey,
  LATEST_STATEMENT_VERSION,
  statementSchema,
  type Receipt,
  type Statement,
} from './receipt';
import { TERMS_VERSION, termsSchema, type Terms } from './terms';

const submissionSchema = z.object({ seat: z.int(), answers: z.string(), receipt });

/** With the original, all that a signed PDF is built from. It travels inside that PDF. */
export const evidenceSchema = z.object({
  version: z.literal(1),
  terms: z.string(),
  submissions: z.array(submissionSchema),
});

export type Evidence = z.infer<typeof evidenceSchema>;
type Submission = z.infer<typeof submissionSchema>;

export interface Signature extends Signed {
  statement: Statement;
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

const versioned = z.object({ version: z.int() });

/** Reads one of the evidence's texts. It throws only for trouble that is not the text's fault. */
export function readVersioned<Value extends object>(
  schema: z.ZodType<Value>,
  text: string,
  latest = 1,
): Value | 'invalid' | 'newerVersion' {
  try {
    const json: unknown = JSON.parse(text);
    const isNewer = (versioned.safeParse(json).data?.version ?? 0) > latest;
    return schema.safeParse(json).data ?? (isNewer ? 'newerVersion' : 'invalid');
  } catch (error) {
    if (error instanceof SyntaxError) return 'invalid';
    throw error;
  }
}

export const readTerms = (text: string): Terms | 'invalid' | 'newerVersion' =>
  readVersioned(termsSchema, text, TERMS_VERSION);

const readStatement = ({ statement }: Receipt): Statement | 'invalid' | 'newerVersion' =>
  readVersioned(statementSchema, statement, LATEST_STATEMENT_VERSION);

/** The receipt says which way it was signed, and the answers cannot claim the other. */
function asSigned(statement: Statement, answers: Answers): Signed | null {
  const { seat } = statement;
  if (isRemote(statement))
    return answers.inPerson ? null : { seat, answers, signedAt: statement.signedAt };
  return answers.inPerson ? { seat, answers, signedAt: answers.inPerson.signedAt } : null;
}

/** For showing to whoever signs next: all that could end up in the PDF, checked yet or not. */
export function readSigned({ submissions }: Evidence): Signed[] {
  return submissions.flatMap((submission) => {
    const statement = readStatement(submission.receipt);
    const answers = readVersioned(answersSchema, submission.answers);
    if (statement === 'newerVersion' || answers === 'newerVersion')
      throw uncheckable('newerVersion');
    if (statement === 'invalid' || answers === 'invalid') return [];
    return asSigned(statement, answers) ?? [];
  });
}

function checkSubmission(
  submission: Submission,
  { terms, documentHash, email }: { terms: Terms; documentHash: string; email: string },
  trustedKeys: Base64[],
): Signature | Obstacle | 'invalid' {
  const { seat, receipt: given } = submission;
  const statement = readStatement(given);
  if (typeof statement === 'string') return statement;
  const isForThis =
    statement.requestId === terms.requestId &&
    statement.documentHash === documentHash &&
    statement.answersHash === hashAnswers(submission.answers) &&
    statement.seat === seat &&
    statement.email === email &&
    isRemote(statement) === !terms.inPerson;
  if (!isForThis || !isSignedByItsKey(given)) return 'invalid';

  const answers = readVersioned(answersSchema, submission.answers);
  if (typeof answers === 'string') return answers;
  const signed = asSigned(statement, answers);
  if (!signed || missingFields(fieldsOfSeat(terms.fields, seat), answers).length > 0)
    return 'invalid';
  return trustedKeys.includes(given.publicKey)
    ? { ...signed, statement, receipt: given }
    : 'unknownKey';
}

/** Checks each signature against its receipt and the terms. */
export function examine(evidence: Evidence, trustedKeys: Base64[]): Findings {
  const terms = readTerms(evidence.terms);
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
