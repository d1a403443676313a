import * as api from '@glassine/core/api/contracts/team';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { invite } from './invite';
import { accept, invitationOf, studiosOf } from './join';
import { leave } from './leave';
import { teamOf } from './listTeam';
import { changeRosters, confirm, remove } from './manage';
import { decide, memberLinks } from './memberLinks';

export const teamArea: Area = {
  routes: [
    route(api.getTeam, (ctx, { caller }) => teamOf(ctx, caller)),
    route(api.postInvitation, (ctx, { caller, body }) => invite(ctx, caller, body).then(done)),
    route(api.confirmTeammate, (ctx, { caller, params, body }) =>
      confirm(ctx, caller, params.id, body).then(done),
    ),
    route(api.removeTeammate, (ctx, { caller, params, body }) =>
      remove(ctx, caller, params.id, body).then(done),
    ),
    route(api.putRosters, (ctx, { caller, body }) => changeRosters(ctx, caller, body).then(done)),
    route(api.listMemberLinks, (ctx, { caller, query }) => memberLinks(ctx, caller, query)),
    route(api.decideLinks, (ctx, { caller, body }) =>
      decide(ctx, caller, body.decisions).then(done),
    ),
    route(api.listStudios, (ctx, { caller, query }) => studiosOf(ctx, caller, query.after)),
    route(api.findInvitation, (ctx, { caller, body }) => invitationOf(ctx, caller, body.token)),
    route(api.acceptInvitation, (ctx, { caller, params, body }) =>
      accept(ctx, caller, params.id, body).then(done),
    ),
    route(api.leaveStudio, (ctx, { caller, params }) => leave(ctx, caller, params.id).then(done)),
  ],
};
