import { and, eq, not, sql } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { galleryItems } from '../db/schema/galleries';
import { files } from '../db/schema/uploads';
import { isInLibraryOf } from '../library/itemRows';

/** Makes the rows match the device's list, touching only those that differ. Purged files are skipped. */
export async function writeItems(
  tx: Database,
  workspaceId: string,
  galleryId: string,
  sections: string[][],
): Promise<void> {
  const fileIds = sections.flat();
  const sectionOfEach = sections.flatMap((ids, section) => ids.map(() => section));
  await tx
    .delete(galleryItems)
    .where(and(eq(galleryItems.galleryId, galleryId), not(isAnyOf(galleryItems.fileId, fileIds))));
  await tx.execute(sql`
    insert into ${galleryItems} as item (gallery_id, file_id, section, position)
    select ${galleryId}, file_id, section, place
    from unnest(${sql.param(fileIds)}::uuid[], ${sql.param(sectionOfEach)}::integer[])
      with ordinality as given (file_id, section, place)
    join ${files} on ${files.id} = file_id and ${isInLibraryOf(workspaceId)}
    on conflict (gallery_id, file_id)
    do update set section = excluded.section, position = excluded.position
    where (item.section, item.position) <> (excluded.section, excluded.position)`);
}
