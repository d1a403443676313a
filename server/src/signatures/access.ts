import { ApiError, notFound } from '@glassine/core/api/errors';
import { isPending, standingAt } from '@glassine/core/rules/signatureStatus';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { signatureRequests as requests, signers } from '../db/schema/signatures';
import type { Reader } from '../sync/rowSource';
import { requireVisitor } from '../visitors/requireVisitor';
import { requireRole } from '../workspaces/access';

export type RequestRow = typeof requests.$inferSelect;
export type Signer = typeof signers.$inferSelect;

/** Whoever has opened the document has their link, even if the sender's device never said so. */
export const hadLinkAt = ({ handedOverAt, viewedAt }: Signer): number | null =>
  handedOverAt ?? viewedAt;

export interface Seated {
  request: RequestRow;
  signer: Signer;
}

const ENDINGS = {
  signed: 'Everyone has signed this document already.',
  declined: 'This request was declined, so it can no longer be signed.',
  expired: 'This request has expired.',
  cancelled: 'This request was cancelled.',
  invalid: 'This request has ended, because a signature didn’t pass the sender’s check.',
};

export const ended = (how: keyof typeof ENDINGS): ApiError =>
  new ApiError(409, `signature_${how}`, ENDINGS[how]);

export function requirePending(ctx: Context, request: RequestRow): void {
  const standing = standingAt(request, ctx.clock.now());
  if (!isPending(standing)) throw ended(standing);
}

/** The owner reaches every request, template and document, an editor their own, a viewer none. */
export async function requireOwn(
  db: Database,
  caller: Caller,
  thing: { workspaceId: string; createdBy: string | null },
  what: string,
): Promise<void> {
  const role = await requireRole(db, caller, thing.workspaceId, 'editor');
  if (role !== 'owner' && thing.createdBy !== caller.userId) throw notFound(what);
}

/** The same rule, as the condition of a list. */
export function ownRows(
  { userId, workspaceId, role }: Reader,
  table: { workspaceId: PgColumn; createdBy: PgColumn },
): SQL | undefined {
  const isOwn = role === 'owner' ? undefined : eq(table.createdBy, userId);
  return and(eq(table.workspaceId, workspaceId), isOwn);
}

export async function requireRequest(
  db: Database,
  caller: Caller,
  id: string,
): Promise<RequestRow> {
  const [request] = await db.select().from(requests).where(eq(requests.id, id));
  if (!request) throw notFound('signature request');
  await requireOwn(db, caller, request, 'signature request');
  return request;
}

/** The seat comes from the link and its proved address, so nobody can answer for someone else. */
export async function requireSigner(
  ctx: Context,
  http: FastifyRequest,
): Promise<Seated & { confirmedAt: number | null }> {
  const { linkId, visitor } = await requireVisitor(ctx, http, 'signature');
  const [seated] = await ctx.db
    .select({ request: requests, signer: signers })
    .from(signers)
    .innerJoin(requests, eq(requests.id, signers.requestId))
    .where(eq(signers.linkId, linkId));
  if (!seated || seated.signer.email !== visitor.email) throw notFound('signature request');
  // Cancelling is how a contract is taken back from a mistyped address, while it is still unread.
  if (seated.request.status === 'cancelled' && seated.signer.viewedAt === null) {
    throw ended('cancelled');
  }
  return { ...seated, confirmedAt: visitor.emailVerifiedAt };
}
