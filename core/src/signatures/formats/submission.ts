import { ApiError } from '../../api/errors';
import { newSubmission, type NewSubmission } from '../../api/contracts/signing';
import type { Bytes } from '../../bytes';
import type { Cipher } from '../../crypto/primitives';
import { encodeAnswers, type Answers } from './answers';
import { sealedAnswers } from './sealed';
import { answersSalt, hashAnswers } from './hashes';

/** What the person gave, their consent included. */
export type Filled = Omit<Answers, 'version' | 'salt'>;

export async function sealSubmission(
  cipher: Cipher,
  { id, key, documentHash }: { id: string; key: Bytes; documentHash: string },
  filled: Filled,
  seatsSeen?: number[],
): Promise<NewSubmission> {
  const ticked = [...filled.ticked].sort();
  const answers = encodeAnswers({ ...filled, ticked, version: 1, salt: answersSalt(key, id) });
  const answersEnc = await sealedAnswers.seal(cipher, key, id, answers);
  const { data } = newSubmission.safeParse({
    documentHash,
    answersHash: hashAnswers(answers),
    answersEnc,
    seatsSeen,
  });
  if (data) return data;
  throw new ApiError(
    413,
    'answers_too_large',
    'That’s more than can be sent. Shorten the longest answers, or draw a simpler signature.',
  );
}
