import { ApiError } from '@glassine/core/api/errors';
import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { isPending, PENDING_STATUSES, standingAt } from '@glassine/core/rules/signatureStatus';
import { and, eq, inArray, lte, ne } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import { forgetActivity } from '../activity/recordActivity';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { signatureRequests as requests, signers } from '../db/schema/signatures';
import { files } from '../db/schema/uploads';
import { defineJob, NIGHTLY } from '../jobs/job';
import { deleteShares } from '../sharing/endShares';
import { announce, forItsMaker } from '../sync/changeLog';
import { requireRole } from '../workspaces/access';
import { ended, requirePending, requireRequest } from './access';
import { changeRequest, signerIn, updateRequest, updateSigner, type Locked } from './change';
import { dropUnused, holdDocument } from './documents';
import { mailSigners } from './letters';

const notSigned = (): ApiError => new ApiError(409, 'not_signed', 'This hasn’t been signed yet.');

async function cancel(ctx: Context, locked: Locked): Promise<void> {
  const { tx, request, everyone } = locked;
  await updateRequest(locked, { status: 'cancelled', cancelledAt: ctx.clock.now() });
  // Only those who proved their address, or cancelling would be a way to mail strangers.
  const viewers = everyone.filter(({ viewedAt }) => viewedAt !== null);
  await mailSigners(tx, 'cancelled', request, viewers);
}

export async function cancelRequest(ctx: Context, caller: Caller, id: string): Promise<void> {
  await requireRequest(ctx.db, caller, id);
  await changeRequest(ctx, id, async (locked) => {
    if (locked.request.status === 'cancelled') return;
    requirePending(ctx, locked.request);
    await cancel(ctx, locked);
  });
}

/** Cancels what waits for the countersignature of people who can no longer give it. */
export async function cancelAwaiting(
  ctx: Context,
  tx: Database,
  workspaceId: string,
  senderIds: string[],
): Promise<void> {
  const awaiting = await tx
    .select({ id: requests.id })
    .from(requests)
    .innerJoin(signers, and(eq(signers.requestId, requests.id), eq(signers.seat, SENDER_SEAT)))
    .where(
      and(
        eq(requests.workspaceId, workspaceId),
        isAnyOf(requests.createdBy, senderIds),
        ne(signers.status, 'signed'),
      ),
    )
    .orderBy(requests.id);
  for (const { id } of awaiting) {
    await changeRequest({ ...ctx, db: tx }, id, async (locked) => {
      if (isPending(standingAt(locked.request, ctx.clock.now()))) await cancel(ctx, locked);
    });
  }
}

/** The server cannot read answers, so it takes the word of the sender's device. Statuses stay. */
export async function flagInvalid(
  ctx: Context,
  caller: Caller,
  id: string,
  seats: number[],
): Promise<void> {
  await requireRequest(ctx.db, caller, id);
  await changeRequest(ctx, id, async (locked) => {
    const { tx, request } = locked;
    if (request.invalidAt !== null) return;
    if (request.signedFileId !== null) throw ended('signed');
    if (request.status !== 'signed') requirePending(ctx, request);
    for (const signer of seats.map((seat) => signerIn(locked, seat))) {
      if (signer.status !== 'signed') throw notSigned();
      await updateSigner(tx, signer, { isInvalid: true });
    }
    await updateRequest(locked, { invalidAt: ctx.clock.now() });
  });
}

/** The request goes on from where it was flagged, unless its time has run out since. */
export async function withdrawFlag(ctx: Context, caller: Caller, id: string): Promise<void> {
  await requireRequest(ctx.db, caller, id);
  await changeRequest(ctx, id, async (locked) => {
    await locked.tx.update(signers).set({ isInvalid: false }).where(eq(signers.requestId, id));
    await updateRequest(locked, { invalidAt: null });
  });
}

/** Two devices may build the PDF at once. Theirs are the same bytes, so the second is dropped. */
export async function keepSignedFile(
  ctx: Context,
  caller: Caller,
  id: string,
  fileId: string,
): Promise<void> {
  const { workspaceId } = await requireRequest(ctx.db, caller, id);
  await changeRequest(ctx, id, async (locked) => {
    const { tx, request } = locked;
    if (standingAt(request, ctx.clock.now()) !== 'signed') throw notSigned();
    await holdDocument(tx, caller, { workspaceId, fileId, purpose: 'signed' });
    if (request.signedFileId === null) await updateRequest(locked, { signedFileId: fileId });
    else await dropUnused(tx, eq(files.id, fileId));
  });
}

export async function deleteRequest(ctx: Context, caller: Caller, id: string): Promise<void> {
  const { workspaceId } = await requireRequest(ctx.db, caller, id);
  await changeRequest(ctx, id, async ({ tx, request }) => {
    const standing = standingAt(request, ctx.clock.now());
    if (isPending(standing))
      throw new ApiError(409, 'still_waiting', 'Cancel this request before you delete it.');
    if (standing === 'signed') await requireRole(tx, caller, workspaceId, 'owner');
    await tx.delete(requests).where(eq(requests.id, id));
    await forgetActivity(tx, workspaceId, id);
    await deleteShares(tx, workspaceId, id);
    await dropUnused(tx, isAnyOf(files.id, [request.fileId, request.signedFileId ?? []].flat()));
  });
}

export const expireSignatureRequests = defineJob({
  name: 'expireSignatureRequests',
  schedule: NIGHTLY,
  run: ({ db, clock }) =>
    db.transaction(async (tx) => {
      const { id, workspaceId, createdBy, status, expiresAt } = requests;
      const expired = await tx
        .update(requests)
        .set({ status: 'expired' })
        .where(and(inArray(status, PENDING_STATUSES), lte(expiresAt, clock.now())))
        .returning({ id, workspaceId, createdBy });
      await announce(tx, 'signatures', expired.map(forItsMaker));
    }),
});
