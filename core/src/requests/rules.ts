import * as z from 'zod';
import { ApiError } from '../api/errors';
import { plainLine, plainText } from '../api/contracts/fields';
import type { RequestRow } from '../api/contracts/requests';
import { linkLanguage } from '../api/contracts/sharing';
import type { RequestStatus } from '../rules/fileRequests';

/** As a draft's destination: a new folder at the top of the Library, named after the request. */
export const OWN_FOLDER = 'own';

export const requestDraft = z.object({
  title: plainLine(120).min(1, 'Enter a title.'),
  instructions: plainText(1000).optional(),
  folderId: z.string().nullable(),
  expiresAt: z.number().nullable(),
  language: linkLanguage,
});
export type RequestDraft = z.infer<typeof requestDraft>;

/** A request expires on time by itself: no job has to run. */
export function statusAt(
  { status, expiresAt }: { status: RequestStatus; expiresAt: number | null },
  now: number,
): RequestStatus {
  return expiresAt !== null && expiresAt <= now ? 'expired' : status;
}

/** When a client asked for more time that they have not been given, or null. */
export function timeWantedSince({
  moreTimeAskedAt: askedAt,
  expiresAt,
  isClosedForGood,
}: Pick<RequestRow, 'moreTimeAskedAt' | 'expiresAt' | 'isClosedForGood'>): number | null {
  return askedAt && askedAt >= (expiresAt ?? Infinity) && !isClosedForGood ? askedAt : null;
}

export const requestClosed = (): ApiError =>
  new ApiError(410, 'request_closed', 'This request is closed.');
