import { notFound } from '@glassine/core/api/errors';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { workspaces } from '../db/schema/workspaces';
import { requireCurrentKey, type LockedWorkspace } from './beginChange';

/** The lock of `beginChange`, for a write that devices have no need to sync. */
export async function lockWorkspace(tx: Database, workspaceId: string): Promise<LockedWorkspace> {
  const [workspace] = await tx
    .select()
    .from(workspaces)
    .where(eq(workspaces.id, workspaceId))
    .for('no key update');
  if (!workspace) throw notFound('workspace');
  return workspace;
}

/** Keeps the key from rotating until the transaction ends, and refuses one that already has. */
export async function holdCurrentKey(
  tx: Database,
  workspaceId: string,
  keyVersion: number,
): Promise<void> {
  requireCurrentKey(await lockWorkspace(tx, workspaceId), keyVersion);
}
