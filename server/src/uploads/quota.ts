import type { FilePurpose } from '@glassine/core/api/contracts/uploadsFields';
import { overLimit } from '@glassine/core/uploads/picking/limits';
import { eq, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { workspaces } from '../db/schema/workspaces';

interface Stored {
  workspaceId: string;
  purpose: FilePurpose;
  sizeBytes: number;
}

const countedBytes = ({ purpose, sizeBytes }: Stored): number =>
  purpose === 'signed' ? 0 : sizeBytes;

function addToOwner(
  tx: Database,
  workspaceId: string,
  bytes: number,
): Promise<typeof users.$inferSelect> {
  const owner = tx
    .select({ id: workspaces.ownerId })
    .from(workspaces)
    .where(eq(workspaces.id, workspaceId));
  return tx
    .update(users)
    .set({ storageUsed: sql`${users.storageUsed} + ${bytes}` })
    .where(eq(users.id, owner))
    .returning()
    .then(onlyRow);
}

/** Adds first and checks after, under the owner's row lock, so parallel uploads cannot overrun. */
export async function reserveStorage(tx: Database, file: Stored): Promise<void> {
  const bytes = countedBytes(file);
  if (bytes === 0) return;
  const { plan, storageUsed } = await addToOwner(tx, file.workspaceId, bytes);
  const refusal = overLimit({ plan, storageUsed: storageUsed - bytes }, bytes);
  if (refusal) throw refusal;
}

export async function freeStorage(tx: Database, dropped: Stored[]): Promise<void> {
  const freed = new Map<string, number>();
  for (const file of dropped) {
    freed.set(file.workspaceId, (freed.get(file.workspaceId) ?? 0) + countedBytes(file));
  }
  for (const [workspaceId, bytes] of freed) await addToOwner(tx, workspaceId, -bytes);
}
