import {
  changePerson,
  deleteList,
  putList,
  readChoice,
  readLists,
  readOwnLists,
} from '@glassine/core/api/contracts/choosing';
import { requireClient } from '../activity/clients';
import { requireGallery } from '../galleries/access';
import { done } from '../http/done';
import { route, type Route } from '../http/route';
import { requireLinkHolder } from '../visitors/linkHolder';
import { requireVisitor } from '../visitors/requireVisitor';
import { handBrowserTo } from '../visitors/sharedBrowser';
import { removeList, storeList } from './changeLists';
import { findChoice, listsOfGallery, listsOfVisitor } from './readLists';

export const choosingRoutes: Route[] = [
  route(readLists, async (ctx, { caller, params: { id } }) => {
    const workspaceId = await requireGallery(ctx.db, caller, id, 'viewer');
    return listsOfGallery(ctx.db, { id, workspaceId });
  }),
  route(putList, async (ctx, { caller, params: { id, listId }, body }) => {
    const workspaceId = await requireGallery(ctx.db, caller, id, 'editor');
    return storeList(ctx, { id, workspaceId }, listId, body).then(done);
  }),
  route(deleteList, async (ctx, { caller, params: { id, listId } }) => {
    const workspaceId = await requireGallery(ctx.db, caller, id, 'editor');
    return removeList(ctx, { id, workspaceId }, listId).then(done);
  }),
  route(readChoice, async (ctx, { caller, params: { id, visitorId }, query }) => {
    const workspaceId = await requireGallery(ctx.db, caller, id, 'viewer');
    await requireClient(ctx.db, { id, workspaceId }, visitorId);
    return findChoice(ctx.db, { id, workspaceId }, visitorId, query);
  }),
  route(readOwnLists, async (ctx, { request, query }) =>
    listsOfVisitor(ctx.db, await requireVisitor(ctx, request, 'gallery'), query.after),
  ),
  route(changePerson, async (ctx, { request, body }) =>
    handBrowserTo(ctx, await requireLinkHolder(ctx, request), body.label),
  ),
];
