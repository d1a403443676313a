import * as api from '@glassine/core/api/galleries';
import type { Area } from '../area';
import { route } from '../http/route';
import { readContents, readGallery, workspaceGalleries } from './readGalleries';
import { changeGallery, createGallery, removeGallery, setPublished } from './writeGalleries';

export const galleriesArea: Area = {
  routes: [
    route(api.listGalleries, async (ctx, { caller, params }) => ({
      galleries: await workspaceGalleries(ctx, caller, params.id),
    })),
    route(api.postGallery, (ctx, { caller, params, body }) =>
      createGallery(ctx, caller, params.id, body),
    ),
    route(api.getGallery, (ctx, { caller, params }) => readGallery(ctx, caller, params.id)),
    route(api.getGalleryContents, (ctx, { caller, params }) =>
      readContents(ctx, caller, params.id),
    ),
    route(api.patchGallery, async (ctx, { caller, params, body }) => {
      await changeGallery(ctx, caller, params.id, body);
      return {};
    }),
    route(api.putGalleryPublished, async (ctx, { caller, params, body }) => {
      await setPublished(ctx, caller, params.id, body.published);
      return {};
    }),
    route(api.deleteGallery, async (ctx, { caller, params }) => {
      await removeGallery(ctx, caller, params.id);
      return {};
    }),
  ],
};
