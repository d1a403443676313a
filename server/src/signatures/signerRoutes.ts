import { ApiError } from '@glassine/core/api/errors';
import * as api from '@glassine/core/api/contracts/signing';
import { isPending, standingAt } from '@glassine/core/rules/signatureStatus';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import { shareLinks } from '../db/schema/sharing';
import { signers } from '../db/schema/signatures';
import { done } from '../http/done';
import { route } from '../http/route';
import { requireSigner, type Signer } from './access';
import { takeDecline, takeSignature, takeView } from './answerRequest';
import { sendDocument } from './documents';
import { findSubmissions } from './findRequests';

async function hasAskedForTime(db: Database, { linkId }: Signer): Promise<boolean> {
  if (linkId === null) return false;
  const asked = and(eq(shareLinks.id, linkId), isNotNull(shareLinks.moreTimeAskedAt));
  return (await db.$count(shareLinks, asked)) > 0;
}

export const signerRoutes = [
  route(api.listReceiptKeys, async (ctx) => ({ keys: ctx.receipts.publicKeys })),
  route(api.getSigning, async (ctx, call) => {
    const { request, signer } = await requireSigner(ctx, call.request);
    const standing = standingAt(request, ctx.clock.now());
    return {
      ...request,
      standing,
      seat: signer.seat,
      hasAskedForTime: standing === 'expired' && (await hasAskedForTime(ctx.db, signer)),
      signers: await ctx.db
        .select()
        .from(signers)
        .where(eq(signers.requestId, request.id))
        .orderBy(signers.seat),
    };
  }),
  route(api.readSigningDocument, (ctx, { request, reply }) =>
    sendDocument(ctx, reply, async () => (await requireSigner(ctx, request)).request.fileId),
  ),
  route(api.reportViewed, (ctx, { request }) => takeView(ctx, request).then(done)),
  route(api.submitAnswers, (ctx, { request, body }) => takeSignature(ctx, request, body)),
  route(api.declineSigning, async (ctx, { request, body }) => ({
    reasonEnc: await takeDecline(ctx, request, body.reasonEnc),
  })),
  route(api.listSubmissions, async (ctx, call) => {
    const { request, signer } = await requireSigner(ctx, call.request);
    const isAboutToSign =
      isPending(standingAt(request, ctx.clock.now())) && isPending(signer.status);
    if (request.status !== 'signed' && !isAboutToSign) {
      throw new ApiError(409, 'not_signed', 'The signed copy is ready once everyone has signed.');
    }
    return { submissions: await findSubmissions(ctx.db, request.id) };
  }),
];
