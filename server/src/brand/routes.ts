import {
  getBrand,
  getBrandKey,
  listUnbrandedLinks,
  postLinkedBrandKeys,
  putBrand,
  putBrandKey,
} from '@glassine/core/api/contracts/brand';
import { readSender } from '@glassine/core/api/contracts/linkSender';
import { readSharedLogo } from '@glassine/core/api/contracts/visitors';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { linkTokens } from '../visitors/linkHolder';
import { readBrand, readBrandKey, writeBrand, writeBrandKey } from './brands';
import { saveLinkedBrandKeys, unbrandedLinks } from './linkedBrandKeys';
import { senderOfSecret, sharedLogo } from './sharedBrand';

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
    route(listUnbrandedLinks, (ctx, { caller, params, query }) =>
      unbrandedLinks(ctx.db, caller, params.id, query.after),
    ),
    route(postLinkedBrandKeys, (ctx, { caller, params, body }) =>
      saveLinkedBrandKeys(ctx.db, caller, params.id, body.links).then(done),
    ),
    route(readSender, (ctx, { request }) => senderOfSecret(ctx, linkTokens(request))),
    route(readSharedLogo, (ctx, { request }) => sharedLogo(ctx, linkTokens(request))),
  ],
};
