import { GB } from './sizes';

export const REQUEST_STATUSES = ['waiting', 'receiving', 'expired'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** What one request takes in all, so that a leaked link cannot fill a Pro account. */
export const MAX_REQUEST_BYTES = 50 * GB;
export const MAX_REQUEST_FILES = 5000;

/** How many levels of a sender's folders are kept. Deeper files join the last of them. */
export const MAX_DROP_DEPTH = 5;
