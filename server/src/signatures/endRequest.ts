import { ApiError } from '@glassine/core/api/errors';
import { isPending, PENDING_STATUSES, standingAt } from '@glassine/core/signing/status';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import { forgetActivity } from '../activity/recordActivity';
import type { Context } from '../context';
import { isAnyOf } from '../db/database';
import { signatureRequests as requests } from '../db/schema/signatures';
import { files } from '../db/schema/uploads';
import { defineJob, NIGHTLY } from '../jobs/job';
import { deleteShares } from '../sharing/endShares';
import { requireRole } from '../workspaces/access';
import { ended, requirePending, requireRequest } from './access';
import { changeRequest, signerIn, updateRequest, updateSigner } from './change';
import { dropUnused, holdDocument } from './documents';
import { mailSigners } from './letters';

const notSigned = (): ApiError => new ApiError(409, 'not_signed', 'This hasn’t been signed yet.');

export async function cancelRequest(ctx: Context, caller: Caller, id: string): Promise<void> {
  await requireRequest(ctx.db, caller, id);
  await changeRequest(ctx, id, async (locked) => {
    const { tx, request, everyone } = locked;
    if (request.status === 'cancelled') return;
    requirePending(ctx, request);
    await updateRequest(locked, { status: 'cancelled', cancelledAt: ctx.clock.now() });
    // Only those who proved their address, or cancelling would be a way to mail strangers.
    await mailSigners(
      tx,
      'cancelled',
      request,
      everyone.filter(({ viewedAt }) => viewedAt !== null),
    );
  });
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
  run: (ctx) =>
    ctx.db
      .update(requests)
      .set({ status: 'expired' })
      .where(
        and(inArray(requests.status, PENDING_STATUSES), lte(requests.expiresAt, ctx.clock.now())),
      ),
});
