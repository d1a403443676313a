import { checkHealth, checkReadiness } from '@glassine/core/api/contracts/operations';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { forgetLapsedCounters } from '../limits/rateLimit';
import { gatherLetters, sendLetter } from '../mail/sendLetter';
import { deleteHiddenObjects } from '../storage/hiddenObjects';
import { scrubObjects } from '../storage/scrub';
import { requireReady } from './readiness';

export const operationsArea: Area = {
  routes: [
    route(checkHealth, async () => ({})),
    route(checkReadiness, (ctx) => requireReady(ctx).then(done)),
  ],
  jobs: [sendLetter, gatherLetters, forgetLapsedCounters, scrubObjects, deleteHiddenObjects],
};
