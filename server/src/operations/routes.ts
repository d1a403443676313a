import { checkHealth, checkReadiness } from '@glassine/core/api/contracts/operations';
import { ApiError } from '@glassine/core/api/errors';
import { sql } from 'drizzle-orm';
import type { Area } from '../area';
import { route } from '../http/route';
import { forgetLapsedCounters } from '../limits/rateLimit';
import { gatherLetters, sendLetter } from '../mail/sendLetter';

export const operationsArea: Area = {
  routes: [
    route(checkHealth, async () => ({})),
    route(checkReadiness, async (ctx) => {
      await ctx.db.execute(sql`select 1`).catch(() => {
        throw new ApiError(503, 'not_ready', 'The database can’t be reached.');
      });
      return {};
    }),
  ],
  jobs: [sendLetter, gatherLetters, forgetLapsedCounters],
};
