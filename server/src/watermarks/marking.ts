import { UNMARKED_AT_ONCE, type MarkingProgress } from '@glassine/core/api/contracts/watermarks';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { galleryItems } from '../db/schema/galleries';
import { photoVersions } from '../db/schema/review';
import { shareLinks, shares } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { isLive } from '../library/tree';
import { isWorking } from '../sharing/conditions';
import { hasMarkedPictures, hasPicture, isImage, revisionOf } from '../uploads/pictures';
import { watermarkOf } from './watermarks';

const hasCurrentMark = (version: number): SQL =>
  hasMarkedPictures(sql`${version}::int + ${revisionOf('preview')}`);

const isOnOffer = (workspaceId: string): SQL | undefined =>
  and(isLive(files, workspaceId), not(files.isHeld));

/** Photos that cannot be shown yet come first, in their galleries' order. */
export async function unmarkedFiles(
  { db, clock }: Context,
  workspaceId: string,
  skip: number,
): Promise<string[]> {
  const { version } = await watermarkOf(db, workspaceId);
  const { rows } = await db.execute<{ id: string }>(sql`
    with links as (
      select ${shares.targetId} as gallery_id, ${shareLinks.rights}, ${shareLinks.createdAt}
      from ${shares} join ${shareLinks} on ${shareLinks.shareId} = ${shares.id}
      where ${shares.workspaceId} = ${workspaceId} and ${isWorking(clock.now())}
        and ${shareLinks.rights} @> '{"watermark": true}'
    ), shown as (
      select file_id, position from ${galleryItems}
      where gallery_id = any(array(select gallery_id from links))
      union all
      select file_id, null from ${photoVersions} join links using (gallery_id)
      where rights @> '{"earlierVersions": true}' and number is not null
        and (replaced_at < links.created_at) is not true
    )
    select ${files.id} from shown join ${files} on ${files.id} = shown.file_id
    where ${isOnOffer(workspaceId)} and ${hasPicture('preview')} and not ${hasCurrentMark(version)}
    group by ${files.id}
    order by ${hasMarkedPictures()}, min(shown.position), ${files.id}
    offset ${skip} limit ${UNMARKED_AT_ONCE}`);
  return rows.map(({ id }) => id);
}

export async function markingProgress(
  db: Database,
  workspaceId: string,
  galleryId: string,
): Promise<MarkingProgress> {
  const { version } = await watermarkOf(db, workspaceId);
  const countOf = (...conditions: SQL[]): SQL<number> =>
    sql`count(*) filter (where ${and(...conditions)})`.mapWith(Number);
  const hasPreview = hasPicture('preview');
  const isLeftOut = [isImage, not(hasMarkedPictures())];
  return db
    .select({
      total: countOf(hasPreview),
      marked: countOf(hasCurrentMark(version)),
      waiting: countOf(hasPreview, ...isLeftOut),
      withoutPreview: countOf(not(hasPreview), ...isLeftOut),
    })
    .from(galleryItems)
    .innerJoin(files, eq(files.id, galleryItems.fileId))
    .where(and(eq(galleryItems.galleryId, galleryId), isOnOffer(workspaceId)))
    .then(onlyRow);
}
