import { sql, type SQL } from 'drizzle-orm';
import { galleries } from '../db/schema/galleries';
import { shareLinks, shares } from '../db/schema/sharing';

/** False for a share of a gallery whose brand switch is off. */
export const showsBrand = sql<boolean>`(${shares.targetType} <> 'gallery' or exists (
  select from ${galleries} where ${galleries.id} = ${shares.targetId} and ${galleries.showBrand}))`;

export const shownLinkedBrandKey: SQL<string | null> =
  sql`case when ${showsBrand} then ${shareLinks.linkedBrandKey} end`.mapWith(
    shareLinks.linkedBrandKey,
  );
