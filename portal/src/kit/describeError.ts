import { isApiError, isAppTooOld } from '@glassine/core/api/errors';
import { DecryptionError, NewerFormatError } from '@glassine/core/crypto/DecryptionError';
import * as z from 'zod/mini';
import { common } from '#words/common';
import { errors } from '#words/errors';

/** What to tell the visitor about anything that was thrown. */
export function describeError(error: unknown): string {
  if (isAppTooOld(error) || error instanceof NewerFormatError) return common.outOfDate;
  if (isApiError(error)) return errors.refusal(error);
  if (error instanceof DecryptionError) return common.damaged;
  const issue = error instanceof z.core.$ZodError && error.issues[0];
  return issue ? errors.input(issue) : common.unexpected;
}
