import { UnlockError } from '@glassine/core/accounts/keyStore';
import { PhraseError, type PhraseProblem } from '@glassine/core/accounts/phrase';
import { errorMessage } from '../../../components/feedback/errorMessage';
import { i18n } from '../../../locales/i18n';

const t = i18n.getFixedT(null, 'accounts');

function describe(problem: PhraseProblem): string {
  if (problem.kind === 'unknownWord') return t('recovery.unknownWord', problem);
  if (problem.kind === 'wrongCount') return t('recovery.wrongCount', problem);
  return t(`recovery.${problem.kind}`);
}

/** Words for a failed unlock. Someone who cancelled the prompt needs none. */
export function unlockMessage(error: Error | null): string | undefined {
  if (error instanceof PhraseError) return describe(error.problem);
  if (error instanceof UnlockError) {
    return error.reason === 'cancelled' ? undefined : t(`refusal.${error.reason}`);
  }
  return error ? errorMessage(error) : undefined;
}
