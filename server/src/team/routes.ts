import * as api from '@glassine/core/api/contracts/team';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { invite } from './invite';
import { accept, claim, studiosOf } from './join';
import { leave } from './leave';
import { teamOf } from './listTeam';
import { changeRosters, confirm, remove } from './manage';

export const teamArea: Area = {
  routes: [
    route(api.getTeam, (ctx, { caller }) => teamOf(ctx, caller)),
    route(api.postInvitation, (ctx, { caller, body }) => invite(ctx, caller, body).then(done)),
    route(api.confirmTeammate, (ctx, { caller, params, body }) =>
      confirm(ctx, caller, params.id, body).then(done),
    ),
    route(api.removeTeammate, (ctx, { caller, params, body }) =>
      remove(ctx, caller, params.id, body.rosters).then(done),
    ),
    route(api.putRosters, (ctx, { caller, body }) =>
      changeRosters(ctx, caller, body.rosters).then(done),
    ),
    route(api.listStudios, (ctx, { caller, query }) => studiosOf(ctx, caller, query.after)),
    route(api.claimInvitation, (ctx, { caller, body }) => claim(ctx, caller, body.token)),
    route(api.acceptInvitation, (ctx, { caller, params, body }) =>
      accept(ctx, caller, params.id, body.ownerKeyPin).then(done),
    ),
    route(api.leaveStudio, (ctx, { caller, params }) => leave(ctx, caller, params.id).then(done)),
  ],
};
