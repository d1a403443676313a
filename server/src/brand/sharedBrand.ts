import { notFound } from '@glassine/core/api/errors';
import type { Opening } from '@glassine/core/api/contracts/visitors';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { brands } from '../db/schema/brand';
import { galleries } from '../db/schema/galleries';
import { shares } from '../db/schema/sharing';
import { workspaces } from '../db/schema/workspaces';
import type { Visit } from '../visitors/requireVisitor';

/** The brand is withheld unless the workspace's owner is on Pro and the gallery, if any, shows it. */
export async function senderOf(
  db: Database,
  visit: Visit,
): Promise<Pick<Opening, 'senderName' | 'brand'>> {
  const isShown = and(eq(users.plan, 'pro'), sql`${galleries.showBrand} is not false`);
  const { senderName, wrappedKey, brand } = await db
    .select({
      senderName: users.displayName,
      wrappedKey: shares.brandKeyWrapped,
      brand: { ownerId: brands.userId, nameEnc: brands.nameEnc, logoFileId: brands.logoFileId },
    })
    .from(shares)
    .innerJoin(workspaces, eq(workspaces.id, shares.workspaceId))
    .innerJoin(users, eq(users.id, workspaces.ownerId))
    .leftJoin(galleries, eq(galleries.id, shares.targetId))
    .leftJoin(brands, and(eq(brands.userId, users.id), isShown))
    .where(eq(shares.id, visit.shareId))
    .then(onlyRow);
  return { senderName, brand: brand && wrappedKey ? { ...brand, wrappedKey } : null };
}

export async function sharedLogo(db: Database, visit: Visit): Promise<Buffer> {
  const { brand } = await senderOf(db, visit);
  if (!brand) throw notFound('logo');
  const [row] = await db
    .select({ logoEnc: brands.logoEnc })
    .from(brands)
    .where(eq(brands.userId, brand.ownerId));
  if (!row?.logoEnc) throw notFound('logo');
  return Buffer.from(row.logoEnc, 'base64');
}
