import { askForMoreTime } from '@glassine/core/api/contracts/linkSender';
import * as api from '@glassine/core/api/contracts/sharing';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { requireSigner } from '../signatures/access';
import { replaceSignerLink } from '../signatures/replaceSignerLink';
import { listRows } from '../sync/rowSource';
import { requireSecretHolder } from '../visitors/linkHolder';
import { requireLink } from './access';
import { askSenderForTime, warnOfExpiry } from './expiry';
import { linkRows, linkVisitors } from './linkLists';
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

export const sharingArea: Area = {
  routes: [
    route(api.createShare, (ctx, { caller, params, body }) =>
      addShare(ctx, caller, params.id, body).then(done),
    ),
    route(api.fillShare, (ctx, { caller, params, body }) =>
      addToShare(ctx, caller, params.id, body).then(done),
    ),
    route(api.listFolderShares, (ctx, { caller, params, query }) =>
      folderShares(ctx, caller, params.id, query.after),
    ),
    route(api.listOwedGrants, (ctx, { caller, params, query }) =>
      owedGrants(ctx, caller, params.id, query.after),
    ),
    route(api.createLink, (ctx, { caller, body }) => addLink(ctx, caller, body).then(done)),
    route(api.createPreviewLink, (ctx, { caller, body }) =>
      addPreviewLink(ctx, caller, body).then(done),
    ),
    route(api.listLinks, async (ctx, call) => {
      const { rows, next } = await listRows(ctx, linkRows, call);
      return { links: rows, next };
    }),
    route(api.listLinkVisitors, (ctx, { caller, params, query }) =>
      linkVisitors(ctx, caller, params.id, query.after),
    ),
    route(api.takeLinkSecret, (ctx, { caller, params }) => handOutSecret(ctx, caller, params.id)),
    route(api.getLinkShare, (ctx, { caller, params }) => shareOfLink(ctx, caller, params.id)),
    route(api.changeLink, (ctx, { caller, params, body }) =>
      updateLink(ctx, caller, params.id, body).then(done),
    ),
    route(api.revokeLink, (ctx, { caller, params }) => endLink(ctx, caller, params.id).then(done)),
    route(api.replaceLink, async (ctx, { caller, params, body }) => {
      const link = await requireLink(ctx.db, caller, params.id, 'editor');
      return link.targetType === 'signature'
        ? replaceSignerLink(ctx, caller, link, body).then(done)
        : swapLink(ctx, caller, link.id, body).then(done);
    }),
    route(askForMoreTime, async (ctx, { request }) => {
      const holder = await requireSecretHolder(ctx, request);
      if (holder.link.targetType === 'signature') await requireSigner(ctx, request);
      return askSenderForTime(ctx, holder).then(done);
    }),
  ],
  jobs: [sweepShares, warnOfExpiry],
};
