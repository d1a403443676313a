import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import type { getWatermark } from '@glassine/core/api/contracts/watermarks';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { watermarks } from '../db/schema/brand';
import { workspaces } from '../db/schema/workspaces';
import { publish } from '../events/publish';

type Settings = Pick<typeof watermarks.$inferSelect, 'settingsEnc' | 'usesLogo'>;

const nextVersion = { version: sql`${watermarks.version} + 1` };

async function announceWatermark(tx: Database, ownerId: string): Promise<void> {
  const owned = await tx
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(eq(workspaces.ownerId, ownerId));
  for (const { id } of owned)
    await publish(tx, `workspace:${id}`, { kind: 'watermark', workspaceId: id });
}

export async function ownWatermark(db: Database, userId: string): Promise<string | null> {
  const [row] = await db.select().from(watermarks).where(eq(watermarks.userId, userId));
  return row?.settingsEnc ?? null;
}

export function writeWatermark(db: Database, userId: string, settings: Settings): Promise<void> {
  return db.transaction(async (tx) => {
    await tx
      .insert(watermarks)
      .values({ userId, ...settings })
      .onConflictDoUpdate({ target: watermarks.userId, set: { ...settings, ...nextVersion } });
    await announceWatermark(tx, userId);
  });
}

/** A mark that draws the logo changes with it. */
export async function outdateLogoMark(tx: Database, userId: string): Promise<void> {
  const { rowCount } = await tx
    .update(watermarks)
    .set(nextVersion)
    .where(and(eq(watermarks.userId, userId), eq(watermarks.usesLogo, true)));
  if (rowCount) await announceWatermark(tx, userId);
}

type OwnersWatermark = Omit<EndpointOutput<typeof getWatermark>, 'brand'> & {
  ownerId: string;
  usesLogo: boolean | null;
};

/** Version 0 is the standard mark. */
export function watermarkOf(db: Database, workspaceId: string): Promise<OwnersWatermark> {
  return db
    .select({
      ownerId: workspaces.ownerId,
      version: sql<number>`coalesce(${watermarks.version}, 0)`,
      settingsEnc: watermarks.settingsEnc,
      usesLogo: watermarks.usesLogo,
    })
    .from(workspaces)
    .leftJoin(watermarks, eq(watermarks.userId, workspaces.ownerId))
    .where(eq(workspaces.id, workspaceId))
    .then(onlyRow);
}
