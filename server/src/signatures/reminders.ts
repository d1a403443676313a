import { ApiError, isApiError } from '@glassine/core/api/errors';
import { DAY, HOUR } from '@glassine/core/clock';
import {
  isPending,
  isTurnOf,
  PENDING_STATUSES,
  remindersDue,
  signersAhead,
  standingAt,
} from '@glassine/core/rules/signatureStatus';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { signatureRequests as requests, signers } from '../db/schema/signatures';
import { defineJob } from '../jobs/job';
import { spend, type RateLimit } from '../limits/rateLimit';
import { mailboxOf } from '../mail/mailbox';
import { hadLinkAt, requirePending, requireRequest, type Signer } from './access';
import { changeRequest, signerIn, updateSigner, type Locked } from './change';
import { mailSigners } from './letters';

/** However many of one account's requests name a mailbox, it is not flooded. */
const PER_MAILBOX: RateLimit = {
  name: 'signatureReminders',
  most: 10,
  perMs: DAY,
  message: 'This address has had enough reminders for today.',
};

const QUIET_MS = 20 * HOUR;

interface SeatAddress {
  id: string;
  seat: number;
}

export async function noteHandOver(
  ctx: Context,
  caller: Caller,
  { id, seat }: SeatAddress,
): Promise<void> {
  await requireRequest(ctx.db, caller, id);
  await changeRequest(ctx, id, async (locked) => {
    const signer = signerIn(locked, seat);
    await updateSigner(locked.tx, signer, { handedOverAt: signer.handedOverAt ?? ctx.clock.now() });
  });
}

/** Since when they have had both their link and their turn. */
function couldSignFrom({ request, everyone: signers }: Locked, signer: Signer): number | null {
  const since = hadLinkAt(signer);
  if (since === null || !isTurnOf({ ...request, signers }, signer.seat)) return null;
  const ahead = signersAhead({ ...request, signers }, signer.seat);
  return Math.max(since, ...ahead.map(({ answeredAt }) => answeredAt ?? 0));
}

async function remind(ctx: Context, { tx, request }: Locked, signer: Signer): Promise<void> {
  const pair = [request.senderEmail, signer.email].map(mailboxOf).join(':');
  // In the transaction, so that only a reminder that is sent counts.
  await spend({ ...ctx, db: tx }, PER_MAILBOX, pair);
  await updateSigner(tx, signer, { remindedAt: ctx.clock.now() });
  await mailSigners(tx, 'reminder', request, [signer]);
}

export async function remindNow(
  ctx: Context,
  caller: Caller,
  { id, seat }: SeatAddress,
): Promise<void> {
  await requireRequest(ctx.db, caller, id);
  await changeRequest(ctx, id, async (locked) => {
    const signer = signerIn(locked, seat);
    const now = ctx.clock.now();
    requirePending(ctx, locked.request);
    if (!isPending(signer.status))
      throw new ApiError(409, 'already_signed', 'They’ve signed already.');
    if (hadLinkAt(signer) === null) {
      throw new ApiError(
        409,
        'not_handed_over',
        'Send them their link first. A reminder doesn’t hold it.',
      );
    }
    if (couldSignFrom(locked, signer) === null)
      throw new ApiError(
        409,
        'not_their_turn',
        'It isn’t their turn yet. We’ll email them when it is.',
      );
    if (signer.remindedAt !== null && now < signer.remindedAt + QUIET_MS) {
      throw new ApiError(
        409,
        'reminded_recently',
        'They’ve just had a reminder. You can send another tomorrow.',
      );
    }
    await remind(ctx, locked, signer);
  });
}

/** One letter, even if both days went by while the server was down. */
async function remindIfDue(ctx: Context, { id, seat }: SeatAddress): Promise<void> {
  await changeRequest(ctx, id, async (locked) => {
    const signer = signerIn(locked, seat);
    const now = ctx.clock.now();
    const due = remindersDue(couldSignFrom(locked, signer), now);
    const isWaiting = isPending(standingAt(locked.request, now)) && isPending(signer.status);
    if (!isWaiting || due <= signer.remindersSent) return;
    await updateSigner(locked.tx, signer, { remindersSent: due });
    await remind(ctx, locked, signer);
  });
}

/** Hourly, so that a reminder comes at about the time of day that the link did. */
export const remindSigners = defineJob({
  name: 'remindSigners',
  schedule: '5 * * * *',
  async run(ctx) {
    const now = ctx.clock.now();
    const waiting = await ctx.db
      .select({ id: requests.id, signer: signers })
      .from(requests)
      .innerJoin(signers, eq(signers.requestId, requests.id))
      .where(
        and(
          inArray(requests.status, PENDING_STATUSES),
          gt(requests.expiresAt, now),
          inArray(signers.status, PENDING_STATUSES),
        ),
      );

    for (const { id, signer } of waiting) {
      if (remindersDue(hadLinkAt(signer), now) <= signer.remindersSent) continue;
      try {
        await remindIfDue(ctx, { id, seat: signer.seat });
      } catch (error) {
        // The address has had its fill, or the request has just been deleted. Neither stops the rest.
        if (!isApiError(error)) throw error;
      }
    }
  },
});
