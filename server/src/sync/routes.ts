import { getRowChanges } from '@glassine/core/api/contracts/sync';
import type { Area } from '../area';
import { route } from '../http/route';
import { forgetRowChanges } from './changeLog';
import { rowChangesSince } from './rowFeed';

export const syncArea: Area = {
  routes: [
    route(getRowChanges, (ctx, { caller, params, query }) =>
      rowChangesSince(ctx, caller, params.id, query.cursor),
    ),
  ],
  jobs: [forgetRowChanges],
};
