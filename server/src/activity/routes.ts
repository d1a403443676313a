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
  route(listGalleryClients, async (ctx, { caller, params: { id } }) => {
    await requireGallery(ctx.db, caller, id, 'viewer');
    return { clients: await findClients(ctx.db, caller.userId, id) };
  }),
  route(readClientPicks, async (ctx, { caller, params: { id, visitorId } }) => {
    const workspaceId = await requireGallery(ctx.db, caller, id, 'viewer');
    await requireClient(ctx.db, { id, workspaceId }, visitorId);
    return picksOfClient(ctx.db, workspaceId, visitorId);
  }),
  route(readPhotoThreads, async (ctx, { caller, params: { id, photoId } }) => {
    await requireGallery(ctx.db, caller, id, 'viewer');
    return readThreads(ctx.db, id, photoId);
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
  route(listLinkOpens, async (ctx, { caller, params: { id } }) => {
    await requireLink(ctx.db, caller, id, 'viewer');
    return { opens: await findOpens(ctx.db, id) };
  }),
  route(claimLinkOpen, async (ctx, { caller, params: { id, openId } }) => {
    await claimOpen(ctx.db, await requireLink(ctx.db, caller, id, 'editor'), openId);
    return {};
  }),
];

export const activityArea: Area = {
  routes: [...feedRoutes, ...galleryRoutes, ...openRoutes, ...visitorRoutes],
};
