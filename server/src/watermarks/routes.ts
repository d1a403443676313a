import * as api from '@glassine/core/api/contracts/watermarks';
import type { Area } from '../area';
import { readBrand } from '../brand/brands';
import { requireGallery } from '../galleries/access';
import { done } from '../http/done';
import { route } from '../http/route';
import { requireRole } from '../workspaces/access';
import { markingProgress, unmarkedFiles } from './marking';
import { ownWatermark, watermarkOf, writeWatermark } from './watermarks';

export const watermarksArea: Area = {
  routes: [
    route(api.getOwnWatermark, async ({ db }, { caller }) => ({
      settingsEnc: await ownWatermark(db, caller.userId),
    })),
    route(api.putWatermark, ({ db }, { caller, body }) =>
      writeWatermark(db, caller.userId, body).then(done),
    ),
    route(api.getWatermark, async (ctx, { caller, params }) => {
      await requireRole(ctx.db, caller, params.id, 'editor');
      const { ownerId, usesLogo, ...mark } = await watermarkOf(ctx.db, params.id);
      return { ...mark, brand: usesLogo ? await readBrand(ctx, { userId: ownerId }) : null };
    }),
    route(api.listUnmarked, async (ctx, { caller, params, query }) => {
      await requireRole(ctx.db, caller, params.id, 'editor');
      return { fileIds: await unmarkedFiles(ctx, params.id, query.skip) };
    }),
    route(api.getMarkingProgress, async ({ db }, { caller, params }) =>
      markingProgress(db, await requireGallery(db, caller, params.id, 'viewer'), params.id),
    ),
  ],
};
