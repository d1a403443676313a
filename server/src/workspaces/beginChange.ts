import { ApiError, notFound } from '@glassine/core/api/errors';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { workspaces } from '../db/schema/workspaces';
import { publish } from '../events/publish';

export type LockedWorkspace = typeof workspaces.$inferSelect;

/**
 * Takes the workspace's row lock and its next change number, which the caller writes on each row
 * that it alters. Locks are taken in one order: workspace, then file, then user.
 */
export async function beginChange(tx: Database, workspaceId: string): Promise<LockedWorkspace> {
  const [workspace] = await tx
    .update(workspaces)
    .set({ changeNumber: sql`${workspaces.changeNumber} + 1` })
    .where(eq(workspaces.id, workspaceId))
    .returning();
  if (!workspace) throw notFound('workspace');
  const { changeNumber } = workspace;
  await publish(tx, `workspace:${workspaceId}`, { kind: 'library', workspaceId, changeNumber });
  return workspace;
}

/** A removed member still holds the old keys, so nothing new may be wrapped under one. */
export function requireCurrentKey(workspace: LockedWorkspace, keyVersion: number): void {
  if (keyVersion !== workspace.keyVersion) {
    throw new ApiError(409, 'stale_key', 'This workspace’s key has changed. Try again.');
  }
}

/** A create with `replace` found something that is too late to replace. The device makes another. */
export const alreadyUsed = (): ApiError =>
  new ApiError(409, 'already_used', 'This is in use already, so it can’t be changed.');

/** A create must answer a repeat with this, and before any limit that the first call used up. */
export const idTaken = (): ApiError =>
  new ApiError(409, 'id_taken', 'That didn’t save. Try again.');
