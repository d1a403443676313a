import * as studio from '@glassine/core/api/contracts/review';
import * as visits from '@glassine/core/api/contracts/reviewVisits';
import { readComments } from '../activity/picks';
import type { Area } from '../area';
import { requireGallery } from '../galleries/access';
import { done } from '../http/done';
import { route } from '../http/route';
import { requireVisitor } from '../visitors/requireVisitor';
import { forgetDeletedComments } from './changeComment';
import { saveSeen, unseenSwaps } from './seen';
import { isInOpenThread, tallyPhotos } from './tallies';
import { verdictsIn, verdictsThrough } from './verdicts';
import { findVersions, versionsThrough } from './versions';

const studioRoutes = [
  route(studio.listPhotoTallies, async (ctx, { caller, params: { id }, query }) => {
    await requireGallery(ctx.db, caller, id, 'viewer');
    return { photos: await tallyPhotos(ctx.db, id, query.ids?.split(',')) };
  }),
  route(studio.listVerdicts, async (ctx, { caller, params: { id }, query }) => {
    await requireGallery(ctx.db, caller, id, 'viewer');
    return verdictsIn(ctx.db, id, query);
  }),
  route(studio.listOpenThreads, async (ctx, { caller, params: { id }, query }) => {
    await requireGallery(ctx.db, caller, id, 'viewer');
    return readComments(ctx.db, isInOpenThread(id), query.after);
  }),
  route(studio.listPhotoVersions, async (ctx, { caller, params: { id, photoId }, query }) => {
    await requireGallery(ctx.db, caller, id, 'viewer');
    return findVersions(ctx.db, id, photoId, query.after);
  }),
];

const visitorRoutes = [
  route(visits.listSharedVerdicts, async (ctx, { request, query }) =>
    verdictsThrough(ctx.db, await requireVisitor(ctx, request, 'gallery'), query.after),
  ),
  route(visits.listUnseenSwaps, async (ctx, { request }) => ({
    swaps: await unseenSwaps(ctx.db, await requireVisitor(ctx, request, 'gallery')),
  })),
  route(visits.markSeen, async (ctx, { request, body }) =>
    saveSeen(ctx, await requireVisitor(ctx, request, 'gallery'), body.ids).then(done),
  ),
  route(visits.listSharedVersions, async (ctx, { request, params, query }) => {
    const visit = await requireVisitor(ctx, request, 'gallery');
    return versionsThrough(ctx.db, visit, params.photoId, query.after);
  }),
];

export const reviewArea: Area = {
  routes: [...studioRoutes, ...visitorRoutes],
  jobs: [forgetDeletedComments],
};
