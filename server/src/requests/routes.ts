import * as api from '@glassine/core/api/contracts/requests';
import * as drops from '@glassine/core/api/contracts/requestsDrops';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { changeTree } from '../library/changeTree';
import { releaseHeld } from '../library/rewriteItems';
import { listRows } from '../sync/rowSource';
import { abortUpload, stallUpload } from '../uploads/lifecycle';
import { receivePart, receivePicture } from '../uploads/receive';
import { adopt, arrivalsIn, discard } from './adoption';
import {
  beginDrop,
  finishDrop,
  openRequestOf,
  requireActiveSender,
  requireSender,
  takeWholeDrop,
  tellingOwnerIfFull,
} from './drops';
import {
  changeRequest,
  endRequest,
  makeRequest,
  readRequest,
  relinkRequest,
  removeRequest,
} from './manageRequests';
import { requestRows } from './requestRows';

const memberRoutes = [
  route(api.postRequest, (ctx, { caller, params, body }) =>
    makeRequest(ctx, caller, params.id, body).then(done),
  ),
  route(api.listRequests, async (ctx, call) => {
    const { rows, next } = await listRows(ctx, requestRows, call);
    return { requests: rows, next };
  }),
  route(api.getRequest, (ctx, { caller, params, query }) =>
    readRequest(ctx, caller, params.id, query.after),
  ),
  route(api.patchRequest, (ctx, { caller, params, body }) =>
    changeRequest(ctx, caller, params.id, body).then(done),
  ),
  route(api.putRequestLink, (ctx, { caller, params, body }) =>
    relinkRequest(ctx, caller, params.id, body).then(done),
  ),
  route(api.closeRequest, (ctx, { caller, params }) =>
    endRequest(ctx, caller, params.id).then(done),
  ),
  route(api.deleteRequest, (ctx, { caller, params }) =>
    removeRequest(ctx, caller, params.id).then(done),
  ),
  route(api.listArrivals, (ctx, { caller, params, query }) =>
    arrivalsIn(ctx, caller, params.id, query),
  ),
  route(api.postAdoptions, (ctx, { caller, params, body }) =>
    adopt(ctx, caller, params.id, body).then(done),
  ),
  route(
    api.postRelease,
    changeTree('editor', (change, { body }) => releaseHeld(change, body.keyVersion, body.items)),
  ),
  route(api.discardUnreadable, (ctx, { caller, params, body }) =>
    discard(ctx, caller, params.id, body.fileIds).then(done),
  ),
];

const clientRoutes = [
  route(drops.getInvitation, async (ctx, { request }) => {
    const open = await openRequestOf(ctx, await requireSender(ctx, request));
    return { titleEnc: open.clientTitleEnc, publicKey: open.publicKey, expiresAt: open.expiresAt };
  }),
  route(drops.createFile, async (ctx, { request, body }) =>
    beginDrop(ctx, await requireSender(ctx, request), body),
  ),
  route(drops.putPart, async (ctx, { request, params }) => {
    const sender = await requireActiveSender(ctx, request);
    return tellingOwnerIfFull(ctx, sender, () => receivePart(ctx, sender, request, params));
  }),
  route(drops.putPicture, async (ctx, { request, params }) => {
    const sender = await requireActiveSender(ctx, request);
    await tellingOwnerIfFull(ctx, sender, () => receivePicture(ctx, sender, request, params));
    return params;
  }),
  route(drops.completeFile, async (ctx, { request, params, body }) =>
    finishDrop(ctx, await requireActiveSender(ctx, request), { ...params, ...body }),
  ),
  route(drops.putWholeFile, async (ctx, { request, params }) =>
    takeWholeDrop(ctx, await requireActiveSender(ctx, request), request, params.id),
  ),
  route(drops.stallFile, async (ctx, { request, params, body }) =>
    stallUpload(ctx, await requireSender(ctx, request), params.id, body.status),
  ),
  route(drops.abortFile, async (ctx, { request, params }) =>
    abortUpload(ctx, await requireSender(ctx, request), params.id),
  ),
];

export const requestsArea: Area = { routes: [...memberRoutes, ...clientRoutes] };
