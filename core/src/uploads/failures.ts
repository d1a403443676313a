import { isApiError, PAUSED_STATUS } from '../api/errors';

/** These befall every file alike, so one that gets through shows that they are over. */
const OUTAGE_CAUSES = [
  'no_answer',
  'connection',
  'intercepted',
  'blocked',
  'unavailable',
  'bad_reply',
  'offline',
] as const;

/** These may pass, so the file resumes by itself. */
const STALL_CAUSES = [
  ...OUTAGE_CAUSES,
  'server',
  'server_full',
  'unreadable',
  'original_awaited',
] as const;

/** The server's refusals that have a message of their own. */
const REFUSALS = [
  'storage_full',
  'file_too_large',
  'folder_gone',
  'request_closed',
  'request_full',
  'proxy_limit',
] as const;

/** The file has to be found again. After a reload it is `lost`, or `not_allowed` if its handle was kept. */
const SOURCE_CAUSES = ['missing', 'changed', 'lost', 'not_allowed'] as const;

export type Cause =
  (typeof STALL_CAUSES | typeof REFUSALS | typeof SOURCE_CAUSES)[number] | 'no_access' | 'refused';

/** Why a file cannot go on, in terms that the tray can explain. */
export class UploadError extends Error {
  override name = 'UploadError';
  override readonly cause: Cause;

  constructor(cause: Cause) {
    super(`The upload cannot go on: ${cause}`);
    this.cause = cause;
  }
}

export const isTemporaryCause = (cause: Cause): boolean =>
  STALL_CAUSES.some((one) => one === cause);

export const isOutage = (cause: Cause): boolean => OUTAGE_CAUSES.some((one) => one === cause);

export const needsSource = (cause: Cause | null): boolean =>
  SOURCE_CAUSES.some((one) => one === cause);

export const isOverLimit = (cause: Cause | null): cause is 'storage_full' | 'file_too_large' =>
  cause === 'storage_full' || cause === 'file_too_large';

export const isSignedOut = (error: unknown): boolean => isApiError(error) && error.status === 401;

const CAUSE_OF_CODE: Record<string, Cause> = {
  offline: 'connection',
  unreachable: 'no_answer',
  incomplete: 'server',
};

export function causeOf(error: unknown): Cause {
  if (error instanceof UploadError) return error.cause;
  if (!isApiError(error)) return 'unreadable';
  const { code, status } = error;
  const named = CAUSE_OF_CODE[code] ?? [...STALL_CAUSES, ...REFUSALS].find((one) => one === code);
  if (named) return named;
  if (status >= 500 || status === PAUSED_STATUS) return 'server';
  return [403, 404, 410].includes(status) ? 'no_access' : 'refused';
}
