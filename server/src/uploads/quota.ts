import type { StoredPictures } from '@glassine/core/crypto/renditions';
import { MB } from '@glassine/core/rules/sizes';
import { chargeFor, LEAST_CHARGE_BYTES } from '@glassine/core/rules/storageCharge';
import { overLimit } from '@glassine/core/uploads/picking/limits';
import { eq, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { preparedQuery } from '../db/prepared';
import { users } from '../db/schema/accounts';
import { workspaces } from '../db/schema/workspaces';
import { takeTurn } from '../db/takeTurn';
import { updateFile, type FileRow } from './uploader';

/** A signed PDF holds its document and answers twice, and a few devices may each be storing one. */
const ROOM_WHEN_SIGNED = { timesItsParts: 8, moreBytes: MB };

type Charged = Pick<FileRow, 'workspaceId' | 'chargedBytes'>;

const addToOwner = preparedQuery((tx) => {
  const owner = tx
    .select({ id: workspaces.ownerId })
    .from(workspaces)
    .where(eq(workspaces.id, sql.placeholder('workspaceId')));
  return tx
    .update(users)
    .set({ storageUsed: sql`${users.storageUsed} + ${sql.placeholder('bytes')}` })
    .where(eq(users.id, owner))
    .returning({ plan: users.plan, storageUsed: users.storageUsed });
});

/** Each request that everyone has signed makes room for its signed PDF, which is then free. */
async function roomForSigned(tx: Database, workspaceId: string): Promise<number> {
  await takeTurn(tx, `signed PDFs of ${workspaceId}`);
  const { rows } = await tx.execute<{ room: string }>(sql`select (
    select coalesce(sum(${ROOM_WHEN_SIGNED.moreBytes} + ${ROOM_WHEN_SIGNED.timesItsParts} * (
      document.size_bytes + length(terms_enc)
        + (select sum(length(answers_enc)) from signature_submissions where request_id = request.id)
    )), 0)
    from signature_requests request join files document on document.id = request.file_id
    where request.workspace_id = ${workspaceId} and request.status = 'signed'
  ) - (
    select coalesce(sum(greatest(size_bytes, ${LEAST_CHARGE_BYTES})), 0) from files
    where workspace_id = ${workspaceId} and purpose = 'signed' and charged_bytes = 0
  ) as room`);
  return Number(onlyRow(rows).room);
}

/** What a new file is charged before it has any pictures. */
export async function firstCharge(
  tx: Database,
  { workspaceId, purpose, sizeBytes }: Pick<FileRow, 'workspaceId' | 'purpose' | 'sizeBytes'>,
): Promise<number> {
  const bytes = chargeFor(sizeBytes);
  return purpose === 'signed' && bytes <= (await roomForSigned(tx, workspaceId)) ? 0 : bytes;
}

/** Adds first and checks after, under the owner's row lock, so parallel uploads cannot overrun. */
export async function reserveStorage(
  tx: Database,
  workspaceId: string,
  bytes: number,
): Promise<void> {
  if (bytes === 0) return;
  const { plan, storageUsed } = onlyRow(await addToOwner(tx, { workspaceId, bytes }));
  const refusal = bytes > 0 && overLimit({ plan, storageUsed: storageUsed - bytes }, bytes);
  if (refusal) throw refusal;
}

export function chargeWith(file: FileRow, pictures: StoredPictures): number {
  const pictureBytes = Object.values(pictures).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return chargeFor(file.sizeBytes, pictureBytes);
}

/** The caller holds the file's lock. */
export async function setCharge(tx: Database, file: FileRow, chargedBytes: number): Promise<void> {
  if (chargedBytes === file.chargedBytes) return;
  await updateFile(tx, { chargedBytes, id: file.id });
  await reserveStorage(tx, file.workspaceId, chargedBytes - file.chargedBytes);
}

export async function freeStorage(tx: Database, dropped: Charged[]): Promise<void> {
  const freed = new Map<string, number>();
  for (const { workspaceId, chargedBytes } of dropped) {
    freed.set(workspaceId, (freed.get(workspaceId) ?? 0) + chargedBytes);
  }
  for (const [workspaceId, bytes] of freed) await addToOwner(tx, { workspaceId, bytes: -bytes });
}
