import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { notFound } from '@glassine/core/api/errors';
import type { NewShare, WrappedShare, fillShare } from '@glassine/core/api/contracts/sharing';
import { and, eq, inArray } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { galleries } from '../db/schema/galleries';
import { folders } from '../db/schema/library';
import { shares } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { announceToGuests } from '../galleries/announce';
import { isLive } from '../library/tree';
import { spend } from '../limits/rateLimit';
import { requireRole } from '../workspaces/access';
import { requireShare, wrappedShareColumns } from './access';
import { DELIVERIES, hasWorkingLink } from './conditions';
import { placeGrants, saveGrants } from './grants';
import { insertShare } from './insertShare';
import { NEW_SHARES } from './limits';

async function hasTarget(
  db: Database,
  workspaceId: string,
  { targetType, targetIds }: NewShare,
): Promise<boolean> {
  if (!DELIVERIES.includes(targetType) || (targetType !== 'list' && targetIds.length > 1))
    return false;
  const counts =
    targetType === 'gallery'
      ? [
          db.$count(
            galleries,
            and(isAnyOf(galleries.id, targetIds), eq(galleries.workspaceId, workspaceId)),
          ),
        ]
      : [
          db.$count(files, and(isAnyOf(files.id, targetIds), isLive(files, workspaceId))),
          db.$count(folders, and(isAnyOf(folders.id, targetIds), isLive(folders, workspaceId))),
        ];
  return (await Promise.all(counts)).some((count) => count > 0);
}

export async function addShare(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  share: NewShare,
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  await spend(ctx, NEW_SHARES, caller.userId);
  if (!(await hasTarget(ctx.db, workspaceId, share))) throw notFound('item');
  await ctx.db.transaction((tx) => insertShare(ctx, tx, workspaceId, share));
}

export async function addToShare(
  ctx: Context,
  caller: Caller,
  shareId: string,
  { items, brandKeyWrapped }: EndpointInput<typeof fillShare>['body'],
): Promise<void> {
  const { workspaceId, targetType, targetId } = await requireShare(ctx.db, caller, shareId);
  const granted = items.flatMap(({ wrappedKey, ...item }) =>
    wrappedKey ? { ...item, shareId, wrappedKey } : [],
  );
  await ctx.db.transaction(async (tx) => {
    // Two devices settling the same debt would otherwise lock its grants in different orders.
    await tx.select({ id: shares.id }).from(shares).where(eq(shares.id, shareId)).for('update');
    if (brandKeyWrapped)
      await tx.update(shares).set({ brandKeyWrapped }).where(eq(shares.id, shareId));
    await saveGrants(tx, workspaceId, granted);
    await placeGrants(
      tx,
      shareId,
      items.filter(({ wrappedKey }) => !wrappedKey),
    );
    // Keys that were owed, as for a released file, add photos to a gallery that nobody has edited.
    if (targetType === 'gallery' && granted.length > 0) await announceToGuests(tx, targetId);
  });
}

export async function folderShares(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  after: string | undefined,
): Promise<{ shares: WrappedShare[]; next: string | null }> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const isListed = and(
    eq(shares.workspaceId, workspaceId),
    inArray(shares.targetType, ['folder', 'list']),
    hasWorkingLink(ctx.clock.now()),
  );
  const { rows, next } = await readPage({ id: shares.id }, { after, size: LONG_PAGE }, (slice) =>
    ctx.db
      .select(wrappedShareColumns)
      .from(shares)
      .where(and(isListed, slice.where))
      .orderBy(...slice.orderBy)
      .limit(slice.limit),
  );
  return { shares: rows, next };
}
