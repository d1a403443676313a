import type { SealedBrand, WrappedBrandKey } from '@glassine/core/api/contracts/brand';
import { eq, isNull } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { brands, workspaceBrandKeys } from '../db/schema/brand';
import { outdateLogoMark } from '../watermarks/watermarks';
import { requireRole } from '../workspaces/access';
import { holdCurrentKey } from '../workspaces/workspaceLock';

export async function readBrand(
  ctx: Context,
  { userId }: Pick<Caller, 'userId'>,
): Promise<SealedBrand | null> {
  const [row] = await ctx.db.select().from(brands).where(eq(brands.userId, userId));
  if (!row) return null;
  const { nameEnc, logoFileId, logoEnc } = row;
  return { nameEnc, logo: logoFileId && logoEnc ? { id: logoFileId, ciphertext: logoEnc } : null };
}

export async function writeBrand(
  ctx: Context,
  { userId }: Caller,
  { nameEnc, logo }: SealedBrand,
): Promise<void> {
  const set = { nameEnc, logoFileId: logo?.id ?? null, logoEnc: logo?.ciphertext ?? null };
  await ctx.db.transaction(async (tx) => {
    const [before] = await tx
      .select({ logoFileId: brands.logoFileId })
      .from(brands)
      .where(eq(brands.userId, userId))
      .for('update');
    await tx
      .insert(brands)
      .values({ userId, ...set })
      .onConflictDoUpdate({ target: brands.userId, set });
    if (before?.logoFileId !== set.logoFileId) await outdateLogoMark(tx, userId);
  });
}

export async function readBrandKey(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
): Promise<WrappedBrandKey | null> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const [row] = await ctx.db
    .select()
    .from(workspaceBrandKeys)
    .where(eq(workspaceBrandKeys.workspaceId, workspaceId));
  return row ?? null;
}

export async function writeBrandKey(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  key: WrappedBrandKey,
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'owner');
  await ctx.db.transaction(async (tx) => {
    await holdCurrentKey(tx, workspaceId, key.keyVersion);
    await tx
      .insert(workspaceBrandKeys)
      .values({ workspaceId, ...key })
      .onConflictDoUpdate({
        target: workspaceBrandKeys.workspaceId,
        set: key,
        setWhere: isNull(workspaceBrandKeys.wrappedStudioKey),
      });
  });
}
