import { defineJob } from '../jobs/job';
import { composeMail, type Letter } from './letter';

/** For mail that nobody is waiting on. Codes are sent directly, to keep them out of the database. */
export const sendLetter = defineJob<Letter>({
  name: 'sendLetter',
  run: (ctx, letter) => ctx.mail.send(composeMail(letter)),
});
