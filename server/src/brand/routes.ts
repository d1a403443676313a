import { getBrand, getBrandKey, putBrand, putBrandKey } from '@glassine/core/api/contracts/brand';
import { readSharedLogo } from '@glassine/core/api/contracts/visitors';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { requireVisitor } from '../visitors/requireVisitor';
import { readBrand, readBrandKey, writeBrand, writeBrandKey } from './brands';
import { sharedLogo } from './sharedBrand';

export const brandArea: Area = {
  routes: [
    route(getBrand, async (ctx, { caller }) => ({ brand: await readBrand(ctx, caller) })),
    route(putBrand, (ctx, { caller, body }) => writeBrand(ctx, caller, body).then(done)),
    route(getBrandKey, async (ctx, { caller, params }) => ({
      brandKey: await readBrandKey(ctx, caller, params.id),
    })),
    route(putBrandKey, (ctx, { caller, params, body }) =>
      writeBrandKey(ctx, caller, params.id, body).then(done),
    ),
    route(readSharedLogo, async (ctx, { request }) =>
      sharedLogo(ctx.db, await requireVisitor(ctx, request)),
    ),
  ],
};
