import { ApiError } from '@glassine/core/api/errors';
import { MINUTE } from '@glassine/core/clock';
import { remembered } from '@glassine/core/lists';
import pLimit, { type LimitFunction } from 'p-limit';
import QuickLRU from 'quick-lru';
import type { Context } from '../context';
import { visitorSessions } from '../db/schema/visitors';
import { hashToken } from '../http/tokens';
import { networkOf } from '../limits/network';
import { giveBack, spend, spendAll, type Use } from '../limits/rateLimit';
import { matchesPasscode } from '../sharing/passcodes';
import { tellOwnerOfGuessing } from './guessingNotice';
import type { LinkHolder } from './linkHolder';
import { refusal } from './refusals';
import { ensureSession, isSessionOf } from './sessions';

const PER_BROWSER = {
  name: 'passcodesPerBrowser',
  most: 5,
  perMs: 15 * MINUTE,
  message: 'Too many wrong passcodes. Try again in 15 minutes.',
};

// In a day these come to under 300 guesses from one network, and under 1,000 in all.
const PER_NETWORK = {
  name: 'guessesOfNetwork',
  most: 150,
  oneMoreEveryMs: 10 * MINUTE,
  code: 'guessed_on_network',
  message:
    'Many wrong passcodes have come from this network. Switch to mobile data or another Wi-Fi, or try again in 10 minutes.',
};
const PER_PASSCODE = {
  name: 'guessesOfAnyone',
  most: 500,
  oneMoreEveryMs: 3 * MINUTE,
  message: 'Many wrong passcodes have been tried on this link. Try again in 10 minutes.',
};

/** A network's guesses take turns, or those of a crowd with the right passcode would add up to a limit. */
const turns = new QuickLRU<string, LimitFunction>({ maxSize: 1000 });

/** A guess is counted before it is judged. A new passcode starts afresh. */
async function judge(ctx: Context, holder: LinkHolder, hash: string, guess: string): Promise<void> {
  const subject = hashToken(hash);
  const browser = `${subject}:${holder.sessionHash}`;
  const shared = (cost: number): Use[] => [
    [PER_NETWORK, `${subject}:${networkOf(holder.ip)}`, cost],
    [PER_PASSCODE, subject, cost],
  ];

  const tries = await spend(ctx, PER_BROWSER, browser);
  try {
    await spendAll(ctx, shared(1));
  } catch (error) {
    await giveBack(ctx, [[PER_BROWSER, browser]]);
    if (error instanceof ApiError && error.status === 429)
      await tellOwnerOfGuessing(ctx, holder.link);
    throw error;
  }
  if (!(await matchesPasscode(guess, hash))) throw refusal('wrong_passcode');
  // Their earlier tries were slips, then, and a crowd makes many of those.
  await giveBack(ctx, [[PER_BROWSER, browser, tries], ...shared(tries)]);
}

export async function checkPasscode(
  ctx: Context,
  holder: LinkHolder,
  passcode: string,
): Promise<void> {
  const { id, passcodeHash } = holder.link;
  if (passcodeHash === null || passcodeHash === holder.givenPasscodeHash) return;
  const inTurn = remembered(turns, `${id}:${networkOf(holder.ip)}`, () => pLimit(1));
  await inTurn(() => judge(ctx, holder, passcodeHash, passcode));
  await ensureSession(ctx, holder);
  await ctx.db.update(visitorSessions).set({ passcodeHash }).where(isSessionOf(holder));
}
