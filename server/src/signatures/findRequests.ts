import {
  REQUESTS_PER_PAGE,
  type SignatureRequestRow,
} from '@glassine/core/api/contracts/signatures';
import type { SealedSubmission } from '@glassine/core/api/contracts/signing';
import { standingAt } from '@glassine/core/rules/signatureStatus';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, onlyRow, type Database } from '../db/database';
import { shareLinks, shares } from '../db/schema/sharing';
import { signatureRequests as requests, signers, submissions } from '../db/schema/signatures';
import { visitors } from '../db/schema/visitors';
import { wrappedShareColumns } from '../sharing/access';
import { ownRows, requireRequest } from './access';

const isThatSigner = and(
  eq(visitors.workspaceId, requests.workspaceId),
  eq(visitors.targetId, requests.id),
  eq(visitors.email, signers.email),
);

async function findRequests(ctx: Context, which: SQL | undefined): Promise<SignatureRequestRow[]> {
  const { termsEnc, ...columns } = getTableColumns(requests);
  const rows = await ctx.db
    .select({ ...columns, share: wrappedShareColumns })
    .from(requests)
    .innerJoin(shares, eq(shares.id, requests.shareId))
    .where(which)
    .orderBy(desc(requests.createdAt), desc(requests.id))
    .limit(REQUESTS_PER_PAGE);
  const everyone = await ctx.db
    .select({
      ...getTableColumns(signers),
      confirmedAt: visitors.emailVerifiedAt,
      exposedAt: shareLinks.exposedAt,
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

export async function listRequests(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  after: string | undefined,
): Promise<SignatureRequestRow[]> {
  const isOwn = await ownRows(ctx.db, caller, workspaceId, requests);
  if (!after) return findRequests(ctx, isOwn);
  const { createdAt, id } = requests;
  const last = ctx.db.select({ createdAt, id }).from(requests).where(eq(id, after));
  return findRequests(ctx, and(isOwn, sql`(${createdAt}, ${id}) < ${last}`));
}

export async function readRequest(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<SignatureRequestRow> {
  await requireRequest(ctx.db, caller, id);
  return onlyRow(await findRequests(ctx, eq(requests.id, id)));
}

export const findSubmissions = (db: Database, requestId: string): Promise<SealedSubmission[]> =>
  db
    .select()
    .from(submissions)
    .where(eq(submissions.requestId, requestId))
    .orderBy(submissions.seat);
