import * as api from '@glassine/core/api/contracts/galleries';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { listRows } from '../sync/rowSource';
import { galleryRows, readContents, readGallery } from './readGalleries';
import {
  changeGallery,
  createGallery,
  removeGallery,
  setArchived,
  setPublished,
} from './writeGalleries';

export const galleriesArea: Area = {
  routes: [
    route(api.listGalleries, async (ctx, call) => {
      const { rows, next } = await listRows(ctx, galleryRows, call);
      return { galleries: rows, next };
    }),
    route(api.postGallery, (ctx, { caller, params, body }) =>
      createGallery(ctx, caller, params.id, body).then(done),
    ),
    route(api.getGallery, (ctx, { caller, params }) => readGallery(ctx, caller, params.id)),
    route(api.getGalleryContents, (ctx, { caller, params }) =>
      readContents(ctx, caller, params.id),
    ),
    route(api.patchGallery, (ctx, { caller, params, body }) =>
      changeGallery(ctx, caller, params.id, body).then(done),
    ),
    route(api.putGalleryPublished, (ctx, { caller, params, body }) =>
      setPublished(ctx, caller, params.id, body.published).then(done),
    ),
    route(api.putGalleryArchived, (ctx, { caller, params, body }) =>
      setArchived(ctx, caller, params.id, body.archived).then(done),
    ),
    route(api.deleteGallery, (ctx, { caller, params }) =>
      removeGallery(ctx, caller, params.id).then(done),
    ),
  ],
};
