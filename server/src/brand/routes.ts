import { getBrand, getBrandKey, putBrand, putBrandKey } from '@glassine/core/api/brand';
import { readSharedLogo } from '@glassine/core/api/visitors';
import type { Area } from '../area';
import { route } from '../http/route';
import { requireVisitor } from '../visitors/requireVisitor';
import { readBrand, readBrandKey, writeBrand, writeBrandKey } from './brands';
import { sharedLogo } from './sharedBrand';

export const brandArea: Area = {
  routes: [
    route(getBrand, async (ctx, { caller }) => ({ brand: await readBrand(ctx, caller) })),
    route(putBrand, async (ctx, { caller, body }) => {
      await writeBrand(ctx, caller, body);
      return {};
    }),
    route(getBrandKey, async (ctx, { caller, params }) => ({
      brandKey: await readBrandKey(ctx, caller, params.id),
    })),
    route(putBrandKey, async (ctx, { caller, params, body }) => {
      await writeBrandKey(ctx, caller, params.id, body);
      return {};
    }),
    route(readSharedLogo, async (ctx, { request }) =>
      sharedLogo(ctx.db, await requireVisitor(ctx, request)),
    ),
  ],
};
