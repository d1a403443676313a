import {
  deviceEvents,
  listWorkspaces,
  patchWorkspace,
  postWorkspace,
} from '@glassine/core/api/workspaces';
import type { Area } from '../area';
import { route } from '../http/route';
import { streamDeviceEvents } from './deviceEvents';
import { workspacesOf } from './listWorkspaces';
import { createWorkspace, renameWorkspace } from './manageWorkspaces';

export const workspacesArea: Area = {
  routes: [
    route(listWorkspaces, async (ctx, { caller }) => ({
      workspaces: await workspacesOf(ctx, caller),
    })),
    route(postWorkspace, async (ctx, { caller, body }) => {
      await createWorkspace(ctx, caller, body);
      return {};
    }),
    route(patchWorkspace, async (ctx, { caller, params, body }) => {
      await renameWorkspace(ctx, caller, params.id, body);
      return {};
    }),
    route(deviceEvents, streamDeviceEvents),
  ],
};
