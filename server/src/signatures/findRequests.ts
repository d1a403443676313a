import type { WrappedShare } from '@glassine/core/api/contracts/sharing';
import type { SignatureRequestRow } from '@glassine/core/api/contracts/signatures';
import type { SealedSubmission } from '@glassine/core/api/contracts/signing';
import { notFound } from '@glassine/core/api/errors';
import { standingAt } from '@glassine/core/rules/signatureStatus';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { sliceOfIds, type Slice } from '../db/paging';
import { shareLinks, shares } from '../db/schema/sharing';
import { signatureRequests as requests, signers, submissions } from '../db/schema/signatures';
import { visitors } from '../db/schema/visitors';
import { wrappedShareColumns } from '../sharing/access';
import type { RowSource } from '../sync/rowSource';
import { ownRows, requireRequest } from './access';

const isThatSigner = and(
  eq(visitors.workspaceId, requests.workspaceId),
  eq(visitors.targetId, requests.id),
  eq(visitors.email, signers.email),
);

async function findRequests(
  ctx: Context,
  { where, orderBy, limit }: Slice,
): Promise<SignatureRequestRow[]> {
  const { termsEnc, ...columns } = getTableColumns(requests);
  const rows = await ctx.db
    .select({ ...columns, keyVersion: shares.keyVersion })
    .from(requests)
    .innerJoin(shares, eq(shares.id, requests.shareId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  const everyone = await ctx.db
    .select({
      ...getTableColumns(signers),
      confirmedAt: visitors.emailVerifiedAt,
      exposedAt: shareLinks.exposedAt,
      language: shareLinks.language,
      moreTimeAskedAt: shareLinks.moreTimeAskedAt,
    })
    .from(signers)
    .innerJoin(requests, eq(requests.id, signers.requestId))
    .leftJoin(shareLinks, eq(shareLinks.id, signers.linkId))
    .leftJoin(visitors, isThatSigner)
    .where(
      isAnyOf(
        signers.requestId,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(signers.seat);

  return rows.map((row) => ({
    ...row,
    status: standingAt(row, ctx.clock.now()) === 'expired' ? 'expired' : row.status,
    signers: everyone.filter(({ requestId }) => requestId === row.id),
  }));
}

export const signatureRows: RowSource<'signatures'> = {
  kind: 'signatures',
  order: { by: { column: requests.createdAt, of: (row) => row.createdAt }, id: requests.id },
  find: (ctx, reader, slice) =>
    findRequests(ctx, { ...slice, where: and(ownRows(reader, requests), slice.where) }),
};

export async function readRequest(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<SignatureRequestRow & { share: WrappedShare }> {
  const { shareId } = await requireRequest(ctx.db, caller, id);
  const [[request], [share]] = await Promise.all([
    findRequests(ctx, sliceOfIds(signatureRows.order, [id])),
    ctx.db.select(wrappedShareColumns).from(shares).where(eq(shares.id, shareId)),
  ]);
  if (!request || !share) throw notFound('signature request');
  return { ...request, share };
}

export const findSubmissions = (db: Database, requestId: string): Promise<SealedSubmission[]> =>
  db
    .select()
    .from(submissions)
    .where(eq(submissions.requestId, requestId))
    .orderBy(submissions.seat);
