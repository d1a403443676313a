import * as api from '@glassine/core/api/sharing';
import type { Area } from '../area';
import { route } from '../http/route';
import { linkVisitors, workspaceLinks } from './linkLists';
import {
  addLink,
  addPreviewLink,
  endLink,
  handOutSecret,
  shareOfLink,
  swapLink,
  updateLink,
} from './links';
import { owedGrants } from './owedGrants';
import { addShare, addToShare, folderShares } from './shares';
import { sweepShares } from './sweep';
import { withdrawnLinkIds } from './withdrawMemberLinks';

export const sharingArea: Area = {
  routes: [
    route(api.createShare, async (ctx, { caller, params, body }) => {
      await addShare(ctx, caller, params.id, body);
      return {};
    }),
    route(api.fillShare, async (ctx, { caller, params, body }) => {
      await addToShare(ctx, caller, params.id, body);
      return {};
    }),
    route(api.listFolderShares, async (ctx, { caller, params }) => ({
      shares: await folderShares(ctx, caller, params.id),
    })),
    route(api.listOwedGrants, (ctx, { caller, params }) => owedGrants(ctx, caller, params.id)),
    route(api.createLink, async (ctx, { caller, body }) => {
      await addLink(ctx, caller, body);
      return {};
    }),
    route(api.createPreviewLink, async (ctx, { caller, body }) => {
      await addPreviewLink(ctx, caller, body);
      return {};
    }),
    route(api.listLinks, async (ctx, { caller, params }) => ({
      links: await workspaceLinks(ctx, caller, params.id),
    })),
    route(api.listWithdrawnLinks, async (ctx, { caller, params }) => ({
      linkIds: await withdrawnLinkIds(ctx, caller, params.id),
    })),
    route(api.listLinkVisitors, async (ctx, { caller, params }) => ({
      visitors: await linkVisitors(ctx, caller, params.id),
    })),
    route(api.takeLinkSecret, (ctx, { caller, params }) => handOutSecret(ctx, caller, params.id)),
    route(api.getLinkShare, (ctx, { caller, params }) => shareOfLink(ctx, caller, params.id)),
    route(api.changeLink, async (ctx, { caller, params, body }) => {
      await updateLink(ctx, caller, params.id, body);
      return {};
    }),
    route(api.revokeLink, async (ctx, { caller, params }) => {
      await endLink(ctx, caller, params.id);
      return {};
    }),
    route(api.replaceLink, async (ctx, { caller, params, body }) => {
      await swapLink(ctx, caller, params.id, body);
      return {};
    }),
  ],
  jobs: [sweepShares],
};
