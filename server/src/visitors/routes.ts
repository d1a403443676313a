import {
  enterPasscode,
  listSharedItems,
  nameVisitor,
  readSharedFile,
  reportDownload,
  sendVisitorCode,
  startVisit,
  verifyVisitorCode,
} from '@glassine/core/api/contracts/visitors';
import type { Area } from '../area';
import { browserLanguage } from '../http/language';
import { route } from '../http/route';
import { requireLinkHolder } from './linkHolder';
import { mailVisitorCode, proveAddress } from './emailCheck';
import { listItems } from './listing';
import { openLink } from './opening';
import { checkPasscode } from './passcode';
import { saveDownload, saveLabel } from './reports';
import { requireVisitor } from './requireVisitor';
import { sendSharedFile } from './sharedFile';

export const visitorsArea: Area = {
  routes: [
    route(startVisit, async (ctx, { request, body }) =>
      openLink(ctx, await requireLinkHolder(ctx, request), body),
    ),
    route(enterPasscode, async (ctx, { request, body }) => {
      await checkPasscode(ctx, await requireLinkHolder(ctx, request), body.passcode);
      return {};
    }),
    route(sendVisitorCode, async (ctx, { request, body }) => {
      await mailVisitorCode(
        ctx,
        await requireLinkHolder(ctx, request),
        body,
        browserLanguage(request),
      );
      return {};
    }),
    route(verifyVisitorCode, async (ctx, { request, body }) =>
      proveAddress(ctx, await requireLinkHolder(ctx, request), body, browserLanguage(request)),
    ),
    route(nameVisitor, async (ctx, { request, body }) =>
      saveLabel(ctx, await requireVisitor(ctx, request), body.label),
    ),
    route(listSharedItems, async (ctx, { request, query }) =>
      listItems(ctx.db, await requireVisitor(ctx, request), query),
    ),
    route(readSharedFile, (ctx, { params, reply }) => sendSharedFile(ctx, reply, params)),
    route(reportDownload, async (ctx, { request, body }) => {
      await saveDownload(ctx, await requireVisitor(ctx, request), body.fileCount, request.ip);
      return {};
    }),
  ],
};
