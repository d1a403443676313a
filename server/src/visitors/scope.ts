import { hasWholeFiles, isForGuests, SHOWN_WHOLE } from '@glassine/core/rules/linkRights';
import { and, eq, not, or, sql, type Column, type SQL } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { hiddenItems } from '../db/schema/audiences';
import { galleryItems } from '../db/schema/galleries';
import { folders } from '../db/schema/library';
import { grants, shares } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { isLive } from '../library/tree';
import { CLEAN_VARIANTS, hasMarkedPictures, isImage, MARKED_VARIANTS } from '../uploads/pictures';
import type { Visit } from './requireVisitor';

/** All that decides what a link shows, whoever is looking. */
export type LinkView = Pick<
  Visit,
  'shareId' | 'workspaceId' | 'targetType' | 'targetId' | 'rights'
>;

export const grantOf = (visit: LinkView, itemId: Column): SQL | undefined =>
  and(eq(grants.shareId, visit.shareId), eq(grants.itemId, itemId));

export const isTarget = (visit: LinkView, itemId: Column | SQL): SQL =>
  sql`${itemId} in (select unnest(target_ids) from ${shares} where id = ${visit.shareId})`;

/** A held item shows only through a link that was made for that very item. */
export const isReleasedTo = (
  visit: LinkView,
  table: typeof files | typeof folders,
): SQL | undefined => or(not(table.isHeld), isTarget(visit, table.id));

const needsNoOriginal = sql`${files.mimeType} !~ ${SHOWN_WHOLE.source}`;

/** An image that can only be shown whole, as an SVG, would be a clean picture. */
const isFitForProofs = or(not(isImage), and(needsNoOriginal, hasMarkedPictures()));

export const awaitsMark = and(isImage, needsNoOriginal, sql`not (${hasMarkedPictures()})`);

/** A file that is ready, neither deleted nor held, of a type that the link has, and marked if need be. */
export const isShowable = (visit: LinkView): SQL | undefined =>
  and(
    isLive(files, visit.workspaceId),
    isReleasedTo(visit, files),
    hasWholeFiles(visit.rights) ? undefined : needsNoOriginal,
    visit.rights.watermark ? isFitForProofs : undefined,
  );

/** The only variants of a file's pictures that the link may list or fetch. */
export const variantsFor = ({ rights }: LinkView): readonly string[] =>
  rights.watermark ? MARKED_VARIANTS : CLEAN_VARIANTS;

const isNotHidden = ({ targetId }: LinkView, itemId: Column): SQL => sql`not exists (
  select from ${hiddenItems} hidden where hidden.gallery_id = ${targetId} and hidden.item_id = ${itemId})`;

/**
 * The photos that a link sees, as a condition on `gallery_items` joined to `files`. Every list,
 * count, cover, action and byte asks this.
 */
export function isInView(visit: LinkView): SQL | undefined {
  const { sectionIds } = visit.rights;
  return and(
    eq(galleryItems.galleryId, visit.targetId),
    sectionIds ? isAnyOf(galleryItems.sectionId, sectionIds) : undefined,
    isForGuests(visit.rights)
      ? and(isNotHidden(visit, galleryItems.id), isNotHidden(visit, galleryItems.sectionId))
      : undefined,
    isShowable(visit),
  );
}

/** Folder ids from the shared folder down to this one. Empty when it is outside the link's target. */
export async function pathInside(
  db: Database,
  visit: LinkView,
  folderId: string,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string; shared: boolean }>(sql`
    with recursive above as (
      select id, parent_id, depth from ${folders}
      where id = ${folderId} and workspace_id = ${visit.workspaceId} and deleted_at is null
      union
      select parent.id, parent.parent_id, parent.depth
      from ${folders} parent join above on parent.id = above.parent_id
    )
    select id, ${isTarget(visit, sql`above.id`)} as shared from above order by depth`);
  const top = rows.findIndex(({ shared }) => shared);
  return top < 0 ? [] : rows.slice(top).map(({ id }) => id);
}
