import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { ApiError } from '@glassine/core/api/errors';
import type { patchWorkspace, postWorkspace } from '@glassine/core/api/contracts/workspaces';
import { eq } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { memberships, workspaceKeys, workspaces } from '../db/schema/workspaces';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { requireRole } from './access';
import { beginChange, idTaken, requireCurrentKey } from './beginChange';

const MAX_OWNED_WORKSPACES = 100;

export function createWorkspace(
  ctx: Context,
  { userId }: Caller,
  { id, nameEnc, wrappedWorkspaceKey, onlyIfFirst }: EndpointInput<typeof postWorkspace>['body'],
): Promise<void> {
  const now = ctx.clock.now();
  return ctx.db.transaction(async (tx) => {
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    const owned = await tx
      .select({ id: workspaces.id })
      .from(workspaces)
      .where(eq(workspaces.ownerId, userId));
    if (onlyIfFirst && owned.length > 0) return;
    if (owned.some((one) => one.id === id)) throw idTaken();
    if (owned.length >= MAX_OWNED_WORKSPACES) {
      const message = `An account can have at most ${MAX_OWNED_WORKSPACES} workspaces.`;
      throw new ApiError(422, 'too_many_workspaces', message);
    }

    const { rowCount } = await tx
      .insert(workspaces)
      .values({ id, ownerId: userId, nameEnc, createdAt: now })
      .onConflictDoNothing();
    if (!rowCount) throw idTaken();
    await tx.insert(workspaceKeys).values({ workspaceId: id, version: 1, createdAt: now });
    await tx.insert(memberships).values({
      workspaceId: id,
      userId,
      role: 'owner',
      wrappedWorkspaceKey,
      keyVersion: 1,
      addedAt: now,
    });
    await publish(tx, `user:${userId}`, ACCESS_CHANGED);
  });
}

export async function renameWorkspace(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  { nameEnc, keyVersion }: EndpointInput<typeof patchWorkspace>['body'],
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'owner');
  await ctx.db.transaction(async (tx) => {
    requireCurrentKey(await beginChange(tx, workspaceId), keyVersion);
    await tx
      .update(workspaces)
      .set({ nameEnc, nameKeyVersion: keyVersion })
      .where(eq(workspaces.id, workspaceId));
    await publish(tx, `workspace:${workspaceId}`, { kind: 'workspace', workspaceId });
  });
}
