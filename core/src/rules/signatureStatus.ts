import { clamp } from '../clamp';
import { DAY } from '../clock';
import { DAYS_TO_SIGN, SENDER_SEAT } from './signatureLimits';

export const PENDING_STATUSES = ['sent', 'viewed'] as const;
export const SIGNER_STATUSES = [...PENDING_STATUSES, 'signed', 'declined'] as const;
export const REQUEST_STATUSES = [...SIGNER_STATUSES, 'expired', 'cancelled'] as const;

export type SignerStatus = (typeof SIGNER_STATUSES)[number];
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** What people are shown: the status, unless some answers failed the sender's check. */
export type Standing = RequestStatus | 'invalid';

const REMINDER_DAYS = [3, 7];

/** Anything else is final. */
export const isPending = (status: Standing): status is 'sent' | 'viewed' =>
  status === 'sent' || status === 'viewed';

/** A signer only moves forward, and never out of a final status. */
export const mayBecome = (from: SignerStatus, to: SignerStatus): boolean =>
  isPending(from) && to !== 'sent' && to !== from;

/** All must sign, and one decline ends it. The sender's own signature is nobody's view. */
export function statusOfSigners(signers: { seat: number; status: SignerStatus }[]): SignerStatus {
  if (signers.some(({ status }) => status === 'declined')) return 'declined';
  if (signers.every(({ status }) => status === 'signed')) return 'signed';
  const viewed = signers.some(({ seat, status }) => seat !== SENDER_SEAT && status !== 'sent');
  return viewed ? 'viewed' : 'sent';
}

/** Expiry is read off the clock, so it never waits for the nightly job. */
export function standingAt(
  request: { status: RequestStatus; expiresAt: number; invalidAt: number | null },
  now: number,
): Standing {
  if (request.invalidAt !== null) return 'invalid';
  return isPending(request.status) && now >= request.expiresAt ? 'expired' : request.status;
}

/** Never more than the whole time, even on a device whose clock is slow. */
export const daysLeft = (expiresAt: number, now: number): number =>
  clamp(Math.ceil((expiresAt - now) / DAY), 0, DAYS_TO_SIGN);

/** How many reminders a signer should have had by now, counted from when they got the link. */
export function remindersDue(handedOverAt: number | null, now: number): number {
  if (handedOverAt === null) return 0;
  return REMINDER_DAYS.filter((days) => now >= handedOverAt + days * DAY).length;
}

/** Those who must sign before this seat may. In order, that is by seat, so the sender is last. */
export const signersAhead = <Signer extends { seat: number }>(
  { inOrder, signers }: { inOrder: boolean; signers: Signer[] },
  seat: number,
): Signer[] => (inOrder ? signers.filter((signer) => signer.seat < seat) : []);

export const isTurnOf = (
  request: { inOrder: boolean; signers: { seat: number; status: SignerStatus }[] },
  seat: number,
): boolean => signersAhead(request, seat).every(({ status }) => status === 'signed');
