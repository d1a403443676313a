import { notFound } from '@glassine/core/api/errors';
import type { Language } from '@glassine/core/rules/languages';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { shareLinks } from '../db/schema/sharing';
import { signatureRequests as requests, signers } from '../db/schema/signatures';
import { announce, forItsMaker } from '../sync/changeLog';
import type { RequestRow, Signer } from './access';

export interface Locked {
  tx: Database;
  request: RequestRow;
  everyone: Signer[];
}

export async function announceSignatures(tx: Database, which: SQL): Promise<void> {
  const { id, workspaceId, createdBy } = requests;
  const changed = await tx.select({ id, workspaceId, createdBy }).from(requests).where(which);
  await announce(tx, 'signatures', changed.map(forItsMaker));
}

/** Every change to a request or its signers runs under the request's row lock, one at a time. */
export function changeRequest<T>(
  ctx: Context,
  id: string,
  change: (locked: Locked) => Promise<T>,
): Promise<T> {
  return ctx.db.transaction(async (tx) => {
    const [request] = await tx.select().from(requests).where(eq(requests.id, id)).for('update');
    if (!request) throw notFound('signature request');
    const everyone = await tx.select().from(signers).where(eq(signers.requestId, id));
    const result = await change({ tx, request, everyone });
    await announce(tx, 'signatures', forItsMaker(request));
    return result;
  });
}

export function signerIn({ everyone }: Locked, seat: number): Signer {
  const signer = everyone.find((each) => each.seat === seat);
  if (!signer) throw notFound('signer');
  return signer;
}

const isSigner = ({ requestId, seat }: Signer): SQL | undefined =>
  and(eq(signers.requestId, requestId), eq(signers.seat, seat));

export async function updateSigner(
  tx: Database,
  signer: Signer,
  changes: Partial<Signer>,
): Promise<void> {
  await tx.update(signers).set(changes).where(isSigner(signer));
}

export async function updateRequest(
  { tx, request }: Locked,
  changes: Partial<RequestRow>,
): Promise<void> {
  await tx.update(requests).set(changes).where(eq(requests.id, request.id));
}

export async function setLanguage(
  tx: Database,
  request: RequestRow,
  language: Language | null = null,
): Promise<void> {
  await tx.update(shareLinks).set({ language }).where(eq(shareLinks.shareId, request.shareId));
  await announce(tx, 'signatures', forItsMaker(request));
}
