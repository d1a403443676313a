import * as api from '@glassine/core/api/contracts/uploads';
import { authenticate } from '../accounts/authenticate';
import type { Area } from '../area';
import { route } from '../http/route';
import { isFilling, saveComingFiles } from './comingFiles';
import { deleteObjects } from './dropFiles';
import { abortUpload, stallUpload } from './lifecycle';
import {
  beginFile,
  countUnfinished,
  finishFile,
  readAllowance,
  readableFile,
  takePicturesFirst,
  takeWholeFile,
} from './memberUploads';
import { receivePart, receivePicture } from './receive';
import { sendRendition } from './sendRendition';
import { countPickedPhotos } from './showingPhotos';
import { sweepUploads } from './sweep';
import { editor } from './uploader';

export const uploadsArea: Area = {
  routes: [
    route(api.getAllowance, (ctx, { caller, params }) => readAllowance(ctx, caller, params.id)),
    route(api.countUnfinished, (ctx, { caller, params }) =>
      countUnfinished(ctx, caller, params.id),
    ),
    route(api.createFile, (ctx, { caller, body }) => beginFile(ctx, caller, body)),
    route(api.putPart, (ctx, { caller, request, params }) =>
      receivePart(ctx, editor(caller), request, params),
    ),
    route(api.putPicture, async (ctx, { caller, request, params }) => {
      await receivePicture(ctx, editor(caller), request, params);
      return params;
    }),
    route(api.completeFile, (ctx, { caller, params, body }) =>
      finishFile(ctx, caller, params.id, body),
    ),
    route(api.putWholeFile, (ctx, { caller, request, params }) =>
      takeWholeFile(ctx, caller, request, params.id),
    ),
    route(api.putPicturesFirst, (ctx, { caller, request, params }) =>
      takePicturesFirst(ctx, caller, request, params.id),
    ),
    route(api.countPicked, (ctx, { caller, params, body }) =>
      countPickedPhotos(ctx, caller, params.id, body.fileIds),
    ),
    route(api.putComingFiles, async (ctx, { caller, params, body }) => {
      await saveComingFiles(ctx, caller, params, body.sections);
      return {};
    }),
    route(api.getFilling, async (ctx, { caller, params }) => ({
      isFilling: await isFilling(ctx, caller, params.id),
    })),
    route(api.stallFile, (ctx, { caller, params, body }) =>
      stallUpload(ctx, editor(caller), params.id, body.status),
    ),
    route(api.abortFile, (ctx, { caller, params }) => abortUpload(ctx, editor(caller), params.id)),
    route(api.dropSuperseded, (ctx, { caller, params }) =>
      abortUpload(ctx, editor(caller), params.id, { unlessShown: true }),
    ),
    route(api.getRendition, async (ctx, { caller, params: { id, rendition }, request, reply }) =>
      sendRendition(ctx, reply, {
        file: await readableFile(ctx, caller, id),
        rendition,
        recheck: async () => readableFile(ctx, await authenticate(ctx, request, 'unlocked'), id),
      }),
    ),
  ],
  jobs: [deleteObjects, sweepUploads],
};
