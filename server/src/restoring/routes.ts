import * as api from '@glassine/core/api/contracts/restoring';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { finishRestore } from './finishRestore';
import { forgetJournal, journalOf, replay } from './journal';
import { pausedLinks, pauseOf, resume } from './pause';
import { placingsIn, trimPlacings } from './placings';

export const restoringArea: Area = {
  routes: [
    route(api.readJournal, (ctx, { caller, query }) => journalOf(ctx, caller, query)),
    route(api.replayJournal, (ctx, { caller, body }) =>
      replay(ctx, caller, body.entries).then(done),
    ),
    route(api.listPlacings, (ctx, { caller, params, query }) =>
      placingsIn(ctx, caller, params.id, query.after),
    ),
    route(api.getPause, (ctx, { caller }) => pauseOf(ctx, caller)),
    route(api.listPausedLinks, (ctx, { caller, query }) => pausedLinks(ctx, caller, query.after)),
    route(api.postResumption, (ctx, { caller, body }) => resume(ctx, caller, body).then(done)),
  ],
  jobs: [finishRestore, forgetJournal, trimPlacings],
};
