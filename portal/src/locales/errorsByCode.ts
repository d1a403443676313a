import { PAUSED_STATUS } from '@glassine/core/api/errors';
import type { errors } from './en/errors';

/** The refusals that a client can meet, and for which the words for their status would not do. */
type Refusal =
  | 'offline'
  | 'unreachable'
  | 'intercepted'
  | 'blocked'
  | 'cut_short'
  | 'damaged'
  | 'wrong_passcode'
  | 'guessed_on_network'
  | 'not_recipient'
  | 'wrong_code'
  | 'code_expired'
  | 'mail_failed'
  | 'key_mismatch'
  | 'downloads_off'
  | 'original_awaited'
  | 'too_many_hidden'
  | 'already_signed'
  | 'already_declined'
  | 'not_your_turn'
  | 'answers_too_large'
  | 'unwritable'
  | 'other_document'
  | 'signatures_invalid';

interface Words {
  refusals: Record<Refusal, string>;
  gone: string;
  tooLarge: string;
  /** Takes 0 when the wait is not known. */
  tooOften(minutes: number): string;
  serverTrouble: string;
  refused: string;
  empty: string;
  tooLong(most: number): string;
  notEmail: string;
  invalid: string;
}

/** Errors come worded in English, so another language goes by their codes and never their words. */
export const byCode = (words: Words): typeof errors => ({
  refusal({ code, status, retryAfterSeconds = 0 }) {
    if (Object.hasOwn(words.refusals, code)) return words.refusals[code as Refusal];
    if (status === 429) return words.tooOften(Math.ceil(retryAfterSeconds / 60));
    if (status === 404 || status === 410) return words.gone;
    if (status === 413) return words.tooLarge;
    return [0, PAUSED_STATUS].includes(status) || status >= 500
      ? words.serverTrouble
      : words.refused;
  },
  input(issue) {
    if (issue.code === 'too_small') return words.empty;
    if (issue.code === 'too_big' && issue.origin === 'string')
      return words.tooLong(Number(issue.maximum));
    // An address is the only thing with a format that a client types.
    return issue.code === 'invalid_format' ? words.notEmail : words.invalid;
  },
});
