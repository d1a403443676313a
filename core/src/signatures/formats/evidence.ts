import * as z from 'zod';
import { receipt } from '../../api/contracts/signing';
import type { Base64 } from '../../bytes';
import { decodeAnswers, missingFields, type Answers } from './answers';
import { fieldsOfSeat } from './fields';
import { hashAnswers, hashTerms } from './hashes';
import { openReceipt, type Receipt, type Statement } from './receipt';
import { decodeTerms, type Terms } from './terms';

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

export interface Findings {
  terms: Terms;
  /** Those that pass, in the order of the terms. */
  signatures: Signature[];
  invalidSeats: number[];
  /** Everyone has signed, and every signature passes. */
  isComplete: boolean;
}

function checkSubmission(
  submission: Submission,
  expected: { terms: Terms; documentHash: string; email: string },
  trustedKeys: Base64[],
): Signature | null {
  const { terms, documentHash, email } = expected;
  try {
    const statement = openReceipt(submission.receipt, trustedKeys);
    const answers = decodeAnswers(submission.answers);
    const holds =
      statement.requestId === terms.requestId &&
      statement.documentHash === documentHash &&
      statement.answersHash === hashAnswers(submission.answers) &&
      statement.seat === submission.seat &&
      statement.email === email &&
      missingFields(fieldsOfSeat(terms.fields, submission.seat), answers).length === 0;
    return holds ? { statement, answers, receipt: submission.receipt } : null;
  } catch {
    // A forged receipt, or answers that are not in our format.
    return null;
  }
}

/** Checks each signature against its receipt and the terms. */
export function examine(evidence: Evidence, trustedKeys: Base64[]): Findings {
  const terms = decodeTerms(evidence.terms);
  const documentHash = hashTerms(evidence.terms);
  const signatures: Signature[] = [];
  const invalidSeats: number[] = [];

  for (const { seat, email } of terms.signers) {
    const submission = evidence.submissions.find((each) => each.seat === seat);
    if (!submission) continue;
    const signature = checkSubmission(submission, { terms, documentHash, email }, trustedKeys);
    if (signature) signatures.push(signature);
    else invalidSeats.push(seat);
  }
  const everyone = terms.signers.length;
  const isComplete = signatures.length === everyone && evidence.submissions.length === everyone;
  return { terms, signatures, invalidSeats, isComplete };
}
