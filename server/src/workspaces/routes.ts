import {
  deleteWorkspace,
  deviceEvents,
  listWorkspaces,
  patchWorkspace,
  postWorkspace,
} from '@glassine/core/api/contracts/workspaces';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { deleteEmptyWorkspace } from './deleteWorkspaces';
import { streamDeviceEvents } from './deviceEvents';
import { workspacesOf } from './listWorkspaces';
import { createWorkspace, renameWorkspace } from './manageWorkspaces';

export const workspacesArea: Area = {
  routes: [
    route(listWorkspaces, (ctx, { caller, query }) => workspacesOf(ctx, caller, query.after)),
    route(postWorkspace, (ctx, { caller, body }) => createWorkspace(ctx, caller, body).then(done)),
    route(patchWorkspace, (ctx, { caller, params, body }) =>
      renameWorkspace(ctx, caller, params.id, body).then(done),
    ),
    route(deleteWorkspace, (ctx, { caller, params }) =>
      deleteEmptyWorkspace(ctx, caller, params.id).then(done),
    ),
    route(deviceEvents, streamDeviceEvents),
  ],
};
