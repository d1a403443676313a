import * as z from 'zod';
import { ApiError } from '../api/errors';
import { plainLine } from '../api/fields';
import { GB } from '../rules/sizes';

export const REQUEST_STATUSES = ['waiting', 'receiving', 'expired'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** What one request takes in all, so that a leaked link cannot fill a Pro account. */
export const MAX_REQUEST_BYTES = 50 * GB;
export const MAX_REQUEST_FILES = 5000;

/** How many levels of a sender's folders are kept. Deeper files join the last of them. */
export const MAX_DROP_DEPTH = 5;

export const requestDraft = z.object({
  title: plainLine(120).min(1, 'Enter a title.'),
  folderId: z.string().nullable(),
  expiresAt: z.number().nullable(),
});
export type RequestDraft = z.infer<typeof requestDraft>;

/** A request expires on time by itself: no job has to run. */
export function statusAt(
  { status, expiresAt }: { status: RequestStatus; expiresAt: number | null },
  now: number,
): RequestStatus {
  return expiresAt !== null && expiresAt <= now ? 'expired' : status;
}

export const requestClosed = (): ApiError =>
  new ApiError(410, 'request_closed', 'This request is closed.');
