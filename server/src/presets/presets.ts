import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import type { getLetterhead, getPresets } from '@glassine/core/api/contracts/presets';
import { ApiError } from '@glassine/core/api/errors';
import { eq, sql } from 'drizzle-orm';
import { readBrand } from '../brand/brands';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { presets } from '../db/schema/presets';
import { workspaces } from '../db/schema/workspaces';
import { ownerOf, publishToStudio } from '../workspaces/owner';

export const presetsOf = (
  db: Database,
  workspaceId: string,
): Promise<EndpointOutput<typeof getPresets>> =>
  db
    .select({
      presetsEnc: presets.presetsEnc,
      version: sql<number>`coalesce(${presets.version}, 0)`,
    })
    .from(workspaces)
    .leftJoin(presets, eq(presets.userId, workspaces.ownerId))
    .where(eq(workspaces.id, workspaceId))
    .then(onlyRow);

export function writePresets(
  db: Database,
  userId: string,
  { presetsEnc, version }: { presetsEnc: string; version: number },
): Promise<void> {
  return db.transaction(async (tx) => {
    const { rowCount } = await tx
      .insert(presets)
      .values({ userId, presetsEnc, version: 1 })
      .onConflictDoUpdate({
        target: presets.userId,
        set: { presetsEnc, version: sql`${presets.version} + 1` },
        setWhere: eq(presets.version, version),
      });
    if (!rowCount) {
      throw new ApiError(409, 'presets_changed', 'Another device is saving these. Try again.');
    }
    await publishToStudio(tx, userId, 'presets');
  });
}

export async function letterheadOf(
  ctx: Context,
  workspaceId: string,
): Promise<EndpointOutput<typeof getLetterhead>> {
  const owner = await ownerOf(ctx.db, workspaceId);
  return {
    senderName: owner.displayName,
    brand: owner.plan === 'pro' ? await readBrand(ctx, { userId: owner.id }) : null,
  };
}
