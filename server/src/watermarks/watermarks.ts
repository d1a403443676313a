import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import type { getWatermark } from '@glassine/core/api/contracts/watermarks';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { watermarks } from '../db/schema/brand';
import { workspaces } from '../db/schema/workspaces';
import { publishToStudio } from '../workspaces/owner';

type Settings = Pick<typeof watermarks.$inferSelect, 'settingsEnc' | 'usesLogo'>;

const nextVersion = { version: sql`${watermarks.version} + 1` };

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
    await publishToStudio(tx, userId, 'watermark');
  });
}

/** A mark that draws the logo changes with it. */
export async function outdateLogoMark(tx: Database, userId: string): Promise<void> {
  const { rowCount } = await tx
    .update(watermarks)
    .set(nextVersion)
    .where(and(eq(watermarks.userId, userId), eq(watermarks.usesLogo, true)));
  if (rowCount) await publishToStudio(tx, userId, 'watermark');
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
