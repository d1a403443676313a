import {
  claimLinkOpen,
  listActivity,
  listGalleryClients,
  listLinkOpens,
  markRead,
  readClientPicks,
  readOwnerMarker,
  readPhotoThreads,
  reopenSelection,
  replyToClient,
  resolveComment,
} from '@glassine/core/api/contracts/activity';
import type { Area } from '../area';
import { choosingRoutes } from '../choosing/routes';
import { requireGallery } from '../galleries/access';
import { done } from '../http/done';
import { route } from '../http/route';
import { requireLink } from '../sharing/access';
import { saveReply, stampAction } from './answerClient';
import { findClients, readThreads, requireClient } from './clients';
import { readFeed } from './feed';
import { claimOpen, findOpens } from './opens';
import { markerFor } from './ownerMarker';
import { picksOfClient } from './picks';
import { markAsRead } from './unread';
import { visitorRoutes } from './visitorRoutes';

// These cross workspaces, so their queries join the caller's memberships.
const feedRoutes = [
  route(listActivity, (ctx, { caller, query }) => readFeed(ctx.db, caller.userId, query)),
  route(markRead, (ctx, { caller, body }) => markAsRead(ctx, caller.userId, body).then(done)),
];

const galleryRoutes = [
  route(listGalleryClients, async (ctx, { caller, params: { id }, query }) => {
    await requireGallery(ctx.db, caller, id, 'viewer');
    return findClients(ctx.db, caller.userId, id, query);
  }),
  route(readClientPicks, async (ctx, { caller, params: { id, visitorId }, query }) => {
    const workspaceId = await requireGallery(ctx.db, caller, id, 'viewer');
    await requireClient(ctx.db, { id, workspaceId }, visitorId);
    return picksOfClient(ctx.db, workspaceId, visitorId, query.after);
  }),
  route(readPhotoThreads, async (ctx, { caller, params: { id, photoId }, query }) => {
    await requireGallery(ctx.db, caller, id, 'viewer');
    return readThreads(ctx.db, id, photoId, query.after);
  }),
  route(replyToClient, async (ctx, { caller, params: { id }, body }) => {
    const workspaceId = await requireGallery(ctx.db, caller, id, 'editor');
    await saveReply(ctx, { id, workspaceId }, caller.userId, body);
    return {};
  }),
  route(resolveComment, async (ctx, { caller, params: { id, commentId }, body }) => {
    const workspaceId = await requireGallery(ctx.db, caller, id, 'editor');
    const resolvedAt = body.resolved ? ctx.clock.now() : null;
    await stampAction(ctx, { id, workspaceId }, { id: commentId, type: 'comment' }, { resolvedAt });
    if (body.resolved)
      await markAsRead(ctx, caller.userId, { entryId: commentId, mark: Number.MAX_SAFE_INTEGER });
    return {};
  }),
  route(reopenSelection, async (ctx, { caller, params: { id, selectionId } }) => {
    const workspaceId = await requireGallery(ctx.db, caller, id, 'editor');
    const stamp = { reopenedAt: ctx.clock.now() };
    await stampAction(ctx, { id, workspaceId }, { id: selectionId, type: 'selection' }, stamp);
    return {};
  }),
];

const openRoutes = [
  route(readOwnerMarker, async (ctx, { caller }) => ({ marker: markerFor(ctx, caller.userId) })),
  route(listLinkOpens, async (ctx, { caller, params: { id }, query }) => {
    await requireLink(ctx.db, caller, id, 'viewer');
    return findOpens(ctx.db, id, query.after);
  }),
  route(claimLinkOpen, async (ctx, { caller, params: { id, openId } }) => {
    await claimOpen(ctx.db, await requireLink(ctx.db, caller, id, 'editor'), openId);
    return {};
  }),
];

export const activityArea: Area = {
  routes: [...feedRoutes, ...galleryRoutes, ...openRoutes, ...visitorRoutes, ...choosingRoutes],
};
