import { isApiError, isAppTooOld } from '@glassine/core/api/errors';
import { DecryptionError, NewerFormatError } from '@glassine/core/crypto/DecryptionError';
import * as z from 'zod/mini';
import { common } from '../locales/en/common';

/** What to tell the visitor about anything that was thrown. */
export function describeError(error: unknown): string {
  if (isAppTooOld(error) || error instanceof NewerFormatError) return common.outOfDate;
  if (isApiError(error)) return error.message;
  if (error instanceof DecryptionError) return common.damaged;
  if (error instanceof z.core.$ZodError) return error.issues[0]?.message ?? common.unexpected;
  return common.unexpected;
}
