import * as z from 'zod/mini';

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  retryAfterSeconds: z.optional(z.number()),
});

/** A refusal, thrown by the server and thrown again by the client. The message is for people. */
export class ApiError extends Error {
  override name = 'ApiError';
  /** The HTTP status, or 0 when our server gave no answer. */
  readonly status: number;
  readonly code: string;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, code: string, message: string, retryAfterSeconds?: number) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

/** True when the same request may well succeed a little later. */
export function isTemporary(error: unknown): boolean {
  return isApiError(error) && (error.status === 0 || error.status === 429 || error.status >= 500);
}

export const offline = (): ApiError => new ApiError(0, 'offline', "You're offline");

/** Also the answer for what belongs to someone else, so that its existence is not confirmed. */
export const notFound = (what: string): ApiError =>
  new ApiError(404, 'not_found', `This ${what} is no longer available.`);
