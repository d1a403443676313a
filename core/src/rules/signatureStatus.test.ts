import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY } from '../clock';
import { SENDER_SEAT } from './signatureLimits';
import {
  daysLeft,
  isPending,
  mayBecome,
  remindersDue,
  REQUEST_STATUSES,
  SIGNER_STATUSES,
  standingAt,
  statusOfSigners,
  type SignerStatus,
} from './signatureStatus';

it('only moves forward, and is signed only when everyone has signed', () => {
  const moves = fc.array(fc.tuple(fc.nat(2), fc.constantFrom(...SIGNER_STATUSES)), {
    maxLength: 20,
  });
  fc.assert(
    fc.property(moves, (steps) => {
      let signers = [0, 1, 2].map((seat) => ({ seat, status: 'sent' as SignerStatus }));
      for (const [seat, status] of steps) {
        const before = statusOfSigners(signers);
        signers = signers.map((signer) =>
          signer.seat === seat && mayBecome(signer.status, status) ? { seat, status } : signer,
        );
        const after = statusOfSigners(signers);
        expect(after === before || mayBecome(before, after)).toBe(true);
        expect(after === 'signed').toBe(signers.every((signer) => signer.status === 'signed'));
      }
    }),
    { seed: 5 },
  );
});

it('does not count the sender’s signature as a view', () => {
  expect(
    statusOfSigners([
      { seat: 0, status: 'sent' },
      { seat: SENDER_SEAT, status: 'signed' },
    ]),
  ).toBe('sent');
});

it.each(REQUEST_STATUSES)('expires a %s request only if it is still pending', (status) => {
  const request = { status, expiresAt: 30 * DAY, invalidAt: null };
  expect(standingAt(request, 30 * DAY - 1)).toBe(status);
  expect(standingAt(request, 30 * DAY)).toBe(isPending(status) ? 'expired' : status);
});

it('counts a started day as a day left', () => {
  expect([-1, 1, 29.5 * DAY, 31 * DAY].map((now) => daysLeft(30 * DAY, now))).toEqual([
    30, 30, 1, 0,
  ]);
});

it('owes reminders on days 3 and 7, and none before the link is handed over', () => {
  expect([2.9, 3, 6.9, 7, 29].map((days) => remindersDue(0, days * DAY))).toEqual([0, 1, 1, 2, 2]);
  expect(remindersDue(null, 29 * DAY)).toBe(0);
});
