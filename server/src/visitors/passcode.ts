import { DAY, MINUTE } from '@glassine/core/clock';
import type { Context } from '../context';
import { visitorSessions } from '../db/schema/visitors';
import { hashToken } from '../http/tokens';
import { spend } from '../limits/rateLimit';
import { matchesPasscode } from '../sharing/passcodes';
import type { LinkHolder } from './linkHolder';
import { refusal } from './refusals';
import { ensureSession, isSessionOf } from './sessions';

const message = 'Too many wrong passcodes. Try again later.';
const PER_BROWSER = { name: 'passcodesPerBrowser', most: 5, perMs: 15 * MINUTE, message };
const PER_ADDRESS = { name: 'passcodesPerAddress', most: 300, perMs: DAY, message };
const PER_PASSCODE = { name: 'passcodesPerLink', most: 1000, perMs: DAY, message };

/** Only wrong guesses count, so a whole wedding on one wifi gets in. A new passcode starts afresh. */
async function countWrongGuesses(
  ctx: Context,
  { sessionHash, ip }: LinkHolder,
  passcodeHash: string,
  wrong: number,
): Promise<void> {
  const subject = hashToken(passcodeHash);
  await spend(ctx, PER_BROWSER, `${subject}:${sessionHash}`, wrong);
  await spend(ctx, PER_ADDRESS, `${subject}:${ip}`, wrong);
  await spend(ctx, PER_PASSCODE, subject, wrong);
}

export async function checkPasscode(
  ctx: Context,
  holder: LinkHolder,
  passcode: string,
): Promise<void> {
  const { passcodeHash } = holder.link;
  if (passcodeHash === null || passcodeHash === holder.givenPasscodeHash) return;
  await ensureSession(ctx, holder);

  await countWrongGuesses(ctx, holder, passcodeHash, 0);
  const isRight = await matchesPasscode(passcode, passcodeHash);
  // Checked again for a right guess too, or a burst sent together would all be judged.
  await countWrongGuesses(ctx, holder, passcodeHash, isRight ? 0 : 1);
  if (!isRight) throw refusal('wrong_passcode');
  await ctx.db.update(visitorSessions).set({ passcodeHash }).where(isSessionOf(holder));
}
