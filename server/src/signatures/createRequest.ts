import type {
  NewSignatureRequest,
  SealedRequest,
  SignedInPerson,
} from '@glassine/core/api/contracts/signatures';
import { DAY } from '@glassine/core/clock';
import { TIME_TO_SIGN, SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { isPending, standingAt } from '@glassine/core/rules/signatureStatus';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import { loadUser } from '../accounts/profile';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { receivedReleases, signatureRequests, signers, submissions } from '../db/schema/signatures';
import { files } from '../db/schema/uploads';
import { spendOn, type RateLimit } from '../limits/rateLimit';
import { requireRoomForAnswers, requireRoomForRecords } from '../limits/recordRoom';
import { deleteShares } from '../sharing/endShares';
import { insertLink } from '../sharing/insertLink';
import { insertShare } from '../sharing/insertShare';
import { announce } from '../sync/changeLog';
import { requireRole } from '../workspaces/access';
import { alreadyUsed, idTaken } from '../workspaces/beginChange';
import { lockWorkspace } from '../workspaces/workspaceLock';
import { hadLinkAt, type RequestRow } from './access';
import { setLanguage } from './change';
import { dropUnused, holdDocument } from './documents';

const NEW_REQUESTS: RateLimit = {
  name: 'signatureRequests',
  most: 500,
  perMs: DAY,
  message: 'You’ve sent 500 signature requests today. Try again tomorrow.',
};

/** The link never expires by itself, so that a signer can come back for their copy. */
const LINK_SETTINGS = { expiresAt: null, allowDownload: true, passcode: null };

/** Terms that a signer may have seen are never changed. */
async function deleteUnused(ctx: Context, tx: Database, request: RequestRow): Promise<void> {
  const everyone = await tx.select().from(signers).where(eq(signers.requestId, request.id));
  const isUsed = everyone.some(
    (signer) => hadLinkAt(signer) !== null || signer.answeredAt !== null,
  );
  if (isUsed || !isPending(standingAt(request, ctx.clock.now()))) throw alreadyUsed();
  await tx.delete(signatureRequests).where(eq(signatureRequests.id, request.id));
  await deleteShares(tx, request.workspaceId, request.id);
}

async function insertRequest(
  ctx: Context,
  tx: Database,
  caller: Caller,
  { share, ...request }: SealedRequest & Partial<RequestRow> & { workspaceId: string },
): Promise<RequestRow> {
  const { id, workspaceId, fileId, createdAt = ctx.clock.now() } = request;
  await insertShare(ctx, tx, workspaceId, { ...share, targetType: 'signature', targetIds: [id] });
  await holdDocument(tx, caller, { workspaceId, fileId, purpose: 'signature' });
  const [row] = await tx
    .insert(signatureRequests)
    .values({
      ...request,
      shareId: share.id,
      createdBy: caller.userId,
      senderEmail: (await loadUser(tx, caller.userId)).email,
      createdAt,
      expiresAt: createdAt + TIME_TO_SIGN,
    })
    .onConflictDoNothing()
    .returning();
  if (!row) throw idTaken();
  await requireRoomForRecords(tx, workspaceId, request);
  await announce(tx, 'signatures', { workspaceId, id, privateTo: caller.userId });
  return row;
}

export async function createRequest(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  { share, signers: invited, countersign, replace, ...request }: NewSignatureRequest,
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const requestId = request.id;

  async function insert(tx: Database): Promise<void> {
    const { senderEmail } = await insertRequest(ctx, tx, caller, {
      ...request,
      share,
      workspaceId,
    });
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
  }

  async function replaceEarlier(tx: Database): Promise<void> {
    await lockWorkspace(tx, workspaceId);
    const isIt = and(
      eq(signatureRequests.id, requestId),
      eq(signatureRequests.workspaceId, workspaceId),
      eq(signatureRequests.createdBy, caller.userId),
    );
    const [earlier] = await tx.select().from(signatureRequests).where(isIt).for('update');
    if (!earlier) return insert(tx);
    // The hash covers the title, the document, the signers and the fields.
    const standing = standingAt(earlier, ctx.clock.now());
    const stands = isPending(standing) || standing === 'signed';
    if (stands && earlier.documentHash === request.documentHash)
      return setLanguage(tx, earlier, invited[0]?.link.language);
    await deleteUnused(ctx, tx, earlier);
    await insert(tx);
    await dropUnused(tx, eq(files.id, earlier.fileId));
  }

  await spendOn(ctx, [[NEW_REQUESTS, caller.userId]], () =>
    ctx.db.transaction(replace ? replaceEarlier : insert),
  );
}

/** It arrives whole and already signed. There is no link, no address and nobody to mail. */
export async function takeSignedInPerson(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  { submissions: given, ...request }: SignedInPerson,
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const { id: requestId, documentHash } = request;
  const receivedAt = ctx.clock.now();

  async function insert(tx: Database): Promise<void> {
    const { rowCount } = await tx
      .insert(receivedReleases)
      .values({ userId: caller.userId, requestId })
      .onConflictDoNothing();
    if (!rowCount) throw idTaken();
    await requireRoomForAnswers(tx, workspaceId, given);
    const signed = { status: 'signed', createdAt: receivedAt, signedAt: receivedAt } as const;
    const { senderEmail } = await insertRequest(ctx, tx, caller, {
      ...request,
      ...signed,
      workspaceId,
    });
    for (const { seat, answersHash, answersEnc } of given) {
      const signer = { requestId, seat, email: '' } as const;
      const service = ctx.settings.publicUrl;
      const receipt = ctx.receipts.sign({
        ...signer,
        version: 2,
        service,
        senderEmail,
        documentHash,
        answersHash,
        receivedAt,
      });
      await tx
        .insert(signers)
        .values({ ...signer, status: 'signed', viewedAt: receivedAt, answeredAt: receivedAt });
      await tx.insert(submissions).values({ requestId, seat, answersEnc, receipt });
    }
  }
  await spendOn(ctx, [[NEW_REQUESTS, caller.userId]], () => ctx.db.transaction(insert));
}
