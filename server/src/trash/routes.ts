import { postLosses, postPurge, postRestore, postTrash } from '@glassine/core/api/contracts/trash';
import type { Area } from '../area';
import { route } from '../http/route';
import { changeTree } from '../library/changeTree';
import { forgetTombstones } from './forgetTombstones';
import { findLosses } from './losses';
import { purgeExpired, purgeItems } from './purge';
import { restoreItems } from './restoreItems';
import { trashItems } from './trashItems';

export const trashArea: Area = {
  routes: [
    route(postLosses, (ctx, { caller, params, body }) => findLosses(ctx, caller, params.id, body)),
    route(postTrash, changeTree('editor', trashItems)),
    route(postRestore, changeTree('editor', restoreItems)),
    route(postPurge, changeTree('owner', purgeItems)),
  ],
  jobs: [purgeExpired, forgetTombstones],
};
