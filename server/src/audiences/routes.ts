import { listGuestFavourites } from '@glassine/core/api/contracts/activity';
import * as api from '@glassine/core/api/contracts/audiences';
import type { Area } from '../area';
import { requireGallery } from '../galleries/access';
import { done } from '../http/done';
import { route } from '../http/route';
import { requireLink } from '../sharing/access';
import { requireVisitor } from '../visitors/requireVisitor';
import { countGuestHearts, guestFavourites } from './guestHearts';
import { attachedGuestLink, attachGuestLink } from './guestLinks';
import { hiddenForClient, hiddenForStudio, setHiddenAsClient, setHiddenAsStudio } from './hiding';

export const audiencesArea: Area = {
  routes: [
    route(api.listHidden, async (ctx, { caller, params: { id } }) => {
      await requireGallery(ctx.db, caller, id, 'viewer');
      return { items: await hiddenForStudio(ctx.db, id) };
    }),
    route(api.putHidden, async (ctx, { caller, params: { id }, body }) => {
      const workspaceId = await requireGallery(ctx.db, caller, id, 'editor');
      return setHiddenAsStudio(ctx, { id, workspaceId }, caller.userId, body).then(done);
    }),
    route(api.readHiddenAsClient, async (ctx, { request }) =>
      hiddenForClient(ctx.db, await requireVisitor(ctx, request, 'gallery')),
    ),
    route(api.putHiddenAsClient, async (ctx, { request, body }) =>
      setHiddenAsClient(ctx, await requireVisitor(ctx, request, 'gallery'), body),
    ),
    route(api.putGuestLink, (ctx, { caller, params, body }) =>
      attachGuestLink(ctx, caller, params.id, body.guestLink).then(done),
    ),
    route(api.readGuestLink, async (ctx, { request }) =>
      attachedGuestLink(ctx, await requireVisitor(ctx, request, 'gallery')),
    ),
    route(listGuestFavourites, async (ctx, { caller, params: { id } }) => {
      await requireLink(ctx.db, caller, id, 'viewer');
      return guestFavourites(ctx.db, id);
    }),
  ],
  jobs: [countGuestHearts],
};
