import { isApiError } from '@glassine/core/api/errors';
import { DAY } from '@glassine/core/clock';
import { defineJob } from '../jobs/job';
import { spendOn, type Use } from '../limits/rateLimit';
import { composeMail, type Letter } from './letter';

/** Counted by kind, so that a flood of one kind cannot crowd out a warning. */
const PER_MAILBOX = { name: 'lettersOfOneKind', most: 40, perMs: DAY };

/** For mail that nobody is waiting on. Codes are sent directly, to keep them out of the database. */
export const sendLetter = defineJob<Letter>({
  name: 'sendLetter',
  async run(ctx, letter) {
    const uses: Use[] = [[PER_MAILBOX, `${letter.heading}:${letter.to}`]];
    try {
      await spendOn(ctx, uses, () => ctx.mail.send(composeMail(letter)));
    } catch (error) {
      if (!isApiError(error, 'rate_limited')) throw error;
      ctx.log.warn({ heading: letter.heading }, 'a letter to a flooded mailbox was dropped');
    }
  },
});
