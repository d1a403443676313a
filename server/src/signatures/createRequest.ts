import type { NewSignatureRequest } from '@glassine/core/api/contracts/signatures';
import { DAY } from '@glassine/core/clock';
import { TIME_TO_SIGN, SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import type { Caller } from '../accounts/authenticate';
import { loadUser } from '../accounts/profile';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { signatureRequests, signers } from '../db/schema/signatures';
import { spendOn, type RateLimit } from '../limits/rateLimit';
import { insertLink } from '../sharing/insertLink';
import { insertShare } from '../sharing/insertShare';
import { announce } from '../sync/changeLog';
import { requireRole } from '../workspaces/access';
import { idTaken } from '../workspaces/beginChange';
import { holdDocument } from './documents';

const NEW_REQUESTS: RateLimit = {
  name: 'signatureRequests',
  most: 500,
  perMs: DAY,
  message: 'You’ve sent 500 signature requests today. Try again tomorrow.',
};

/** The link never expires by itself, so that a signer can come back for their copy. */
const LINK_SETTINGS = { expiresAt: null, allowDownload: true, passcode: null };

export async function createRequest(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  { share, signers: invited, countersign, ...request }: NewSignatureRequest,
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const { email: senderEmail } = await loadUser(ctx.db, caller.userId);
  const { id: requestId, fileId } = request;
  const createdAt = ctx.clock.now();

  async function insert(tx: Database): Promise<void> {
    await insertShare(ctx, tx, workspaceId, {
      ...share,
      targetType: 'signature',
      targetIds: [requestId],
    });
    await holdDocument(tx, caller, { workspaceId, fileId, purpose: 'signature' });
    const { rowCount } = await tx
      .insert(signatureRequests)
      .values({
        ...request,
        workspaceId,
        shareId: share.id,
        createdBy: caller.userId,
        senderEmail,
        createdAt,
        expiresAt: createdAt + TIME_TO_SIGN,
      })
      .onConflictDoNothing();
    if (!rowCount) throw idTaken();

    for (const [seat, { email, link }] of invited.entries()) {
      await insertLink(ctx, tx, caller, {
        ...link,
        ...LINK_SETTINGS,
        shareId: share.id,
        recipients: [email],
      });
      await tx.insert(signers).values({ requestId, seat, email, linkId: link.id });
    }
    if (countersign) {
      await tx.insert(signers).values({ requestId, seat: SENDER_SEAT, email: senderEmail });
    }
    await announce(tx, 'signatures', { workspaceId, id: requestId, privateTo: caller.userId });
  }
  await spendOn(ctx, [[NEW_REQUESTS, caller.userId]], () => ctx.db.transaction(insert));
}
