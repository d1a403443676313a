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

export const APP_TOO_OLD_STATUS = 426;

export const appTooOld = (): ApiError =>
  new ApiError(
    APP_TOO_OLD_STATUS,
    'app_too_old',
    'Update Glassine, or reload its page, to carry on.',
  );

export const isAppTooOld = (error: unknown): boolean => isApiError(error, 'app_too_old');

/** A link or a membership waits for its owner, after a restore from backup. */
export const PAUSED_STATUS = 423;

/** True when the same request may well succeed later, if only after an update, so it is kept. */
export function isTemporary(error: unknown): boolean {
  if (!isApiError(error) || error.code === 'damaged') return false;
  return (
    [0, PAUSED_STATUS, 429].includes(error.status) || error.status >= 500 || isAppTooOld(error)
  );
}

/** How a call fails without our server refusing it. The words also show during automatic retries. */
const TRANSPORT_FAILURES = {
  offline: [0, "You're offline"],
  unreachable: [0, 'The server isn’t answering. It may be down, or your connection may be poor.'],
  unavailable: [0, 'The server is unavailable just now.'],
  intercepted: [0, 'This Wi-Fi wants you to sign in to it first.'],
  blocked: [0, 'Something on the way to the server blocked this. Try another network.'],
  bad_reply: [0, 'The server’s reply couldn’t be read.'],
  cut_short: [0, 'Only part of the file arrived.'],
  busy: [429, 'The server is busy just now.'],
  proxy_limit: [413, 'The server isn’t set up to take this much at once. Tell whoever runs it.'],
} as const;

export type TransportFailure = keyof typeof TRANSPORT_FAILURES;

export function transportFailure(code: TransportFailure): ApiError {
  const [status, message] = TRANSPORT_FAILURES[code];
  return new ApiError(status, code, message);
}

export const offline = (): ApiError => transportFailure('offline');

/** Also the answer for what belongs to someone else, so that its existence is not confirmed. */
export const notFound = (what: string): ApiError =>
  new ApiError(404, 'not_found', `This ${what} is no longer available.`);
