import * as api from '@glassine/core/api/contracts/signatures';
import * as templateApi from '@glassine/core/api/contracts/templates';
import { eq } from 'drizzle-orm';
import { authenticate } from '../accounts/authenticate';
import type { Area } from '../area';
import { savedSignatures } from '../db/schema/signatures';
import { done } from '../http/done';
import { route } from '../http/route';
import { listRows } from '../sync/rowSource';
import { requireRequest } from './access';
import { takeCountersignature } from './answerRequest';
import { changeRequest, setLanguage, updateRequest } from './change';
import { createRequest, takeSignedInPerson } from './createRequest';
import { sendDocument, sweepUnsentDocuments } from './documents';
import {
  cancelRequest,
  deleteRequest,
  expireSignatureRequests,
  flagInvalid,
  keepSignedFile,
  withdrawFlag,
} from './endRequest';
import { findSubmissions, readRequest, signatureRows } from './findRequests';
import { noteHandOver, remindNow, remindSigners } from './reminders';
import { signerRoutes } from './signerRoutes';
import { changeTemplate, createTemplate, deleteTemplate, templateRows } from './templates';

const requestRoutes = [
  route(api.createSignatureRequest, (ctx, { caller, params, body }) =>
    createRequest(ctx, caller, params.id, body).then(done),
  ),
  route(api.submitSignedInPerson, (ctx, { caller, params, body }) =>
    takeSignedInPerson(ctx, caller, params.id, body).then(done),
  ),
  route(api.attachSignatureRequest, async (ctx, { caller, params, body }) => {
    const { id } = await requireRequest(ctx.db, caller, params.id);
    return changeRequest(ctx, id, (locked) => updateRequest(locked, body)).then(done);
  }),
  route(api.setSignatureLanguage, async (ctx, { caller, params, body }) => {
    const request = await requireRequest(ctx.db, caller, params.id);
    return ctx.db.transaction((tx) => setLanguage(tx, request, body.language)).then(done);
  }),
  route(api.listSignatureRequests, async (ctx, call) => {
    const { rows, next } = await listRows(ctx, signatureRows, call);
    return { requests: rows, next };
  }),
  route(api.getSignatureRequest, (ctx, { caller, params }) => readRequest(ctx, caller, params.id)),
  route(api.getSignatureEvidence, async (ctx, { caller, params }) => {
    const { id, termsEnc } = await requireRequest(ctx.db, caller, params.id);
    return { termsEnc, submissions: await findSubmissions(ctx.db, id) };
  }),
  route(api.recordHandOver, (ctx, { caller, params }) =>
    noteHandOver(ctx, caller, params).then(done),
  ),
  route(api.remindSigner, (ctx, { caller, params }) => remindNow(ctx, caller, params).then(done)),
  route(api.submitCountersignature, (ctx, { caller, request, params, body }) =>
    takeCountersignature(ctx, caller, request, params.id, body),
  ),
  route(api.cancelSignatureRequest, (ctx, { caller, params }) =>
    cancelRequest(ctx, caller, params.id).then(done),
  ),
  route(api.flagInvalidAnswers, (ctx, { caller, params, body }) =>
    flagInvalid(ctx, caller, params.id, body.seats).then(done),
  ),
  route(api.withdrawInvalidFlag, (ctx, { caller, params }) =>
    withdrawFlag(ctx, caller, params.id).then(done),
  ),
  route(api.setSignedFile, (ctx, { caller, params, body }) =>
    keepSignedFile(ctx, caller, params.id, body.fileId).then(done),
  ),
  route(api.readSignedFile, (ctx, { params, request, reply }) =>
    sendDocument(ctx, reply, async () => {
      const caller = await authenticate(ctx, request, 'unlocked');
      return (await requireRequest(ctx.db, caller, params.id)).signedFileId;
    }),
  ),
  route(api.deleteSignatureRequest, (ctx, { caller, params }) =>
    deleteRequest(ctx, caller, params.id).then(done),
  ),
];

const templateRoutes = [
  route(templateApi.createSignatureTemplate, (ctx, { caller, params, body }) =>
    createTemplate(ctx, caller, params.id, body).then(done),
  ),
  route(templateApi.listSignatureTemplates, async (ctx, call) => {
    const { rows, next } = await listRows(ctx, templateRows, call);
    return { templates: rows, next };
  }),
  route(templateApi.changeSignatureTemplate, (ctx, { caller, params, body }) =>
    changeTemplate(ctx, caller, params.id, body).then(done),
  ),
  route(templateApi.deleteSignatureTemplate, (ctx, { caller, params }) =>
    deleteTemplate(ctx, caller, params.id).then(done),
  ),
];

const savedSignatureRoutes = [
  route(templateApi.getSavedSignature, async (ctx, { caller }) => {
    const [saved] = await ctx.db
      .select()
      .from(savedSignatures)
      .where(eq(savedSignatures.userId, caller.userId));
    return { handEnc: saved?.handEnc ?? null };
  }),
  route(templateApi.setSavedSignature, (ctx, { caller, body }) =>
    ctx.db
      .insert(savedSignatures)
      .values({ userId: caller.userId, ...body })
      .onConflictDoUpdate({ target: savedSignatures.userId, set: body })
      .then(done),
  ),
];

export const signaturesArea: Area = {
  routes: [...requestRoutes, ...templateRoutes, ...savedSignatureRoutes, ...signerRoutes],
  jobs: [remindSigners, expireSignatureRequests, sweepUnsentDocuments],
};
