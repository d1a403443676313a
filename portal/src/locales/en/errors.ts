import type { ApiError } from '@glassine/core/api/errors';
import type * as z from 'zod/mini';

/** The server and `core` word their own errors, in English. */
export const errors = {
  refusal: ({ message }: ApiError) => message,
  input: ({ message }: z.core.$ZodIssue) => message,
};
