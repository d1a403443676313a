import {
  getChanges,
  listFolder,
  listOwedRecords,
  postFolders,
  postMove,
  putRecords,
} from '@glassine/core/api/contracts/library';
import type { Area } from '../area';
import { route } from '../http/route';
import { spend } from '../limits/rateLimit';
import { changesSince } from './changeFeed';
import { changeTree } from './changeTree';
import { NEW_FOLDERS, createFolders } from './createFolders';
import { folderListing } from './listFolder';
import { moveItems } from './moveItems';
import { owedRecords } from './owedRecords';
import { swapRecords } from './rewriteItems';

export const libraryArea: Area = {
  routes: [
    route(getChanges, (ctx, { caller, params, query }) =>
      changesSince(ctx, caller, params.id, query.cursor),
    ),
    route(listFolder, (ctx, { caller, params, query }) =>
      folderListing(ctx, caller, params.id, query),
    ),
    route(postFolders, async (ctx, call) => {
      await spend(ctx, NEW_FOLDERS, call.caller.userId, call.body.folders.length);
      return changeTree('editor', createFolders)(ctx, call);
    }),
    route(
      putRecords,
      changeTree('editor', (change, { body }) => swapRecords(change, body.keyVersion, body.items)),
    ),
    route(listOwedRecords, (ctx, { caller, params, query }) =>
      owedRecords(ctx, caller, params.id, query.after),
    ),
    route(postMove, changeTree('editor', moveItems)),
  ],
};
