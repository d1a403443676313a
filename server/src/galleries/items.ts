import type { SealedContents } from '@glassine/core/api/contracts/galleries';
import { ApiError } from '@glassine/core/api/errors';
import { alreadyInGallery } from '@glassine/core/galleries/arrangement';
import { groupBy } from '@glassine/core/lists';
import { and, eq, isNull, not, sql } from 'drizzle-orm';
import type { GalleryPlace } from '../activity/clients';
import { journalHiddenSections, keepHidden } from '../audiences/hiding';
import { isAnyOf, type Database } from '../db/database';
import { galleries, galleryItems, gallerySections } from '../db/schema/galleries';
import { files } from '../db/schema/uploads';
import { isInLibraryOf } from '../library/itemRows';
import { journalledPhotos, journalPlacings } from '../restoring/placings';
import type { Swap } from '../review/versions';

type Lists = Pick<SealedContents, 'sections' | 'photoIds'>;
type Photo = Pick<typeof galleryItems.$inferSelect, 'id' | 'fileId' | 'sectionId'>;

async function writeSections(tx: Database, galleryId: string, { sections }: Lists): Promise<void> {
  await tx.delete(gallerySections).where(eq(gallerySections.galleryId, galleryId));
  const rows = sections.map(({ id, nameEnc }, position) => ({ galleryId, id, position, nameEnc }));
  if (rows.length > 0) await tx.insert(gallerySections).values(rows);
}

/** The photos that are given another file. None may be given another photo's. */
function findSwaps(held: Photo[], photoIds: string[], fileIds: string[]): Swap[] {
  const fileOf = new Map(photoIds.map((id, index) => [id, fileIds[index]]));
  const parted = held.filter(({ id, fileId }) => fileOf.get(id) !== fileId);
  const listed = new Set(fileIds);
  if (parted.some(({ fileId }) => listed.has(fileId))) throw alreadyInGallery();
  return parted.filter(({ id }) => fileOf.has(id));
}

/** Notes the photos that leave the gallery or their section, and those that come back to it. */
async function journalMoves(
  tx: Database,
  { id: galleryId, workspaceId }: GalleryPlace,
  held: Photo[],
  { sections, photoIds }: Lists,
): Promise<void> {
  const before = new Map(held.map(({ id, sectionId }) => [id, sectionId]));
  const after = new Map(
    sections.flatMap(({ fileIds, ...section }) =>
      fileIds.map((fileId) => [photoIds[fileId] ?? fileId, section] as const),
    ),
  );
  const added = [...after.keys()].filter((id) => !before.has(id));
  const known = added.length > 0 ? await journalledPhotos(tx, workspaceId, galleryId) : undefined;
  const moved = [
    ...[...before.keys()].filter((id) => before.get(id) !== after.get(id)?.id),
    ...added.filter((id) => known?.has(id)),
  ];
  const placings = [...groupBy(moved, (id) => after.get(id) ?? null)].map(
    ([section, ids]) => ({ to: 'section', galleryId, section, ids }) as const,
  );
  await journalPlacings(tx, workspaceId, ...placings);
}

/** Notes the files that these photos have been given. */
async function journalVersions(
  tx: Database,
  { id: galleryId, workspaceId }: GalleryPlace,
  swaps: Swap[],
): Promise<void> {
  if (swaps.length === 0) return;
  const photoIds = swaps.map(({ id }) => id);
  const photos = await tx
    .select({ id: galleryItems.id, fileId: galleryItems.fileId })
    .from(galleryItems)
    .where(and(eq(galleryItems.galleryId, galleryId), isAnyOf(galleryItems.id, photoIds)));
  await journalPlacings(tx, workspaceId, { to: 'version', galleryId, photos });
}

/** Makes the rows match the device's lists, touching only photos that differ. Purged files are skipped. */
export async function writeItems(
  tx: Database,
  workspaceId: string,
  galleryId: string,
  lists: Lists,
): Promise<{ swaps: Swap[] }> {
  const fileIds = lists.sections.flatMap((section) => section.fileIds);
  const photoIds = fileIds.map((fileId) => lists.photoIds[fileId] ?? fileId);
  const sectionIds = lists.sections.flatMap((section) => section.fileIds.map(() => section.id));
  const given = sql`unnest(
    ${sql.param(photoIds)}::uuid[], ${sql.param(fileIds)}::uuid[], ${sql.param(sectionIds)}::uuid[]
  ) with ordinality as given (id, file_id, section_id, place)`;

  const held = await tx
    .select({ id: galleryItems.id, fileId: galleryItems.fileId, sectionId: galleryItems.sectionId })
    .from(galleryItems)
    .where(eq(galleryItems.galleryId, galleryId));
  const swaps = findSwaps(held, photoIds, fileIds);
  await keepHidden(tx, galleryId, given);
  await writeSections(tx, galleryId, lists);
  await tx
    .delete(galleryItems)
    .where(and(eq(galleryItems.galleryId, galleryId), not(isAnyOf(galleryItems.id, photoIds))));
  await tx.execute(sql`
    insert into ${galleryItems} as item (gallery_id, id, file_id, section_id, position)
    select ${galleryId}, given.id, file_id, section_id, place from ${given}
    join ${files} on ${files.id} = file_id and ${isInLibraryOf(workspaceId)}
    on conflict (gallery_id, id) do update
    set file_id = excluded.file_id, section_id = excluded.section_id, position = excluded.position
    where (item.file_id, item.section_id, item.position)
      <> (excluded.file_id, excluded.section_id, excluded.position)`);
  await journalHiddenSections(tx, { id: galleryId, workspaceId });
  await journalMoves(tx, { id: galleryId, workspaceId }, held, lists);
  await journalVersions(tx, { id: galleryId, workspaceId }, swaps);
  return { swaps };
}

/** The cover is the photo that has this file now, or none if no photo does. */
export async function writeCover(
  tx: Database,
  galleryId: string,
  fileId: string | null,
): Promise<void> {
  const coverPhotoId = sql`(
    select item.id from ${galleryItems} item where gallery_id = ${galleryId} and file_id = ${fileId})`;
  await tx.update(galleries).set({ coverPhotoId }).where(eq(galleries.id, galleryId));
}

/** Until a device has upgraded a gallery, every link to it can read every section's name. */
export async function requireSealedNames(db: Database, galleryId: string): Promise<void> {
  const isUnsealed = and(eq(gallerySections.galleryId, galleryId), isNull(gallerySections.nameEnc));
  if ((await db.$count(gallerySections, isUnsealed)) > 0) {
    throw new ApiError(409, 'gallery_outdated', 'This gallery is still being updated. Try again.');
  }
}
