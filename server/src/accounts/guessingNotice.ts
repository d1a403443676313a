import { DAY } from '@glassine/core/clock';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { defineJob, enqueue } from '../jobs/job';
import { spend } from '../limits/rateLimit';
import { sendLetter } from '../mail/sendLetter';
import { pushNotice } from '../notifications/pushNotice';

const REFUSED_SIGN_INS = { name: 'refusedSignIns', most: Infinity, perMs: DAY };

const TITLE = 'Someone may be guessing your sign-in code';
const BODY =
  'Many wrong codes have been tried for your address, so signing in by email may not work for now. Devices that are signed in carry on, so keep them signed in.';

/** A job, so that the time a refusal takes does not tell whether the address has an account. */
export const warnOfGuessedCodes = defineJob<{ email: string }>({
  name: 'warnOfGuessedCodes',
  run: (ctx, { email }) =>
    ctx.db.transaction(async (tx) => {
      const [owner] = await tx.select({ id: users.id }).from(users).where(eq(users.email, email));
      if (!owner) return;
      await pushNotice(ctx, tx, owner.id, { title: TITLE, body: BODY });
      await enqueue(tx, sendLetter, {
        to: email,
        subject: TITLE,
        heading: TITLE,
        paragraphs: [BODY],
      });
    }),
});

/** At most once a day. */
export function tellOwnerOfGuessedCodes(ctx: Context, email: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const refusals = await spend({ ...ctx, db: tx }, REFUSED_SIGN_INS, email);
    if (refusals === 1) await enqueue(tx, warnOfGuessedCodes, { email });
  });
}
