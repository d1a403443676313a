import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import type { listPhotoVersions } from '@glassine/core/api/contracts/review';
import type { listSharedVersions } from '@glassine/core/api/contracts/reviewVisits';
import { may } from '@glassine/core/rules/linkRights';
import { and, eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { galleryItems } from '../db/schema/galleries';
import { photoVersions as versions } from '../db/schema/review';
import { grants, shareLinks } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { fileColumns } from '../visitors/pages';
import type { Visit } from '../visitors/requireVisitor';
import { grantOf, isInView } from '../visitors/scope';
import { isPhotoInView, linkOf } from './threads';

/** A photo, and the file that it had until now. */
export interface Swap {
  id: string;
  fileId: string;
}

/** The number that a file has among its photo's versions, or null if its swap was undone. */
export const versionNumber = (
  galleryId: Column,
  photoId: Column,
  fileId: Column,
): SQL<number | null> => sql`(
  select case when count(*) = 0 then 1 else min(version.number) end from ${versions} version
  where ${and(
    eq(sql`version.gallery_id`, galleryId),
    eq(sql`version.photo_id`, photoId),
    eq(sql`version.file_id`, fileId),
  )})`;

/**
 * For photos whose rows have just been given other files. A file that the photo had before keeps
 * its number. An undo withdraws the newest version, and leaves the one before it as it was.
 */
export async function recordSwaps(
  tx: Database,
  galleryId: string,
  swaps: Swap[],
  { now, isUndo = false }: { now: number; isUndo?: boolean },
): Promise<void> {
  const at = sql`${new Date(now).toISOString()}::timestamptz`;
  const swapped = sql`unnest(
      ${sql.param(swaps.map(({ id }) => id))}::uuid[],
      ${sql.param(swaps.map(({ fileId }) => fileId))}::uuid[]
    ) as old (photo_id, file_id)
    join ${galleryItems} item on item.gallery_id = ${galleryId} and item.id = old.photo_id
    where item.file_id <> old.file_id`;
  const highest = (photoId: SQL): SQL => sql`(
    select max(other.number) from ${versions} other
    where other.gallery_id = ${galleryId} and other.photo_id = ${photoId})`;

  await tx.execute(sql`
    insert into ${versions} as version (gallery_id, photo_id, file_id, number, replaced_at)
    select item.gallery_id, item.id, old.file_id, 1, ${at} from ${swapped}
    on conflict (gallery_id, photo_id, file_id) do update set replaced_at = ${at}
      ${sql`, number = nullif(version.number, ${highest(sql`version.photo_id`)})`.if(isUndo)}`);
  await tx.execute(sql`
    insert into ${versions} as version (gallery_id, photo_id, file_id, number, swap_id, swapped_at)
    select item.gallery_id, item.id, item.file_id, ${highest(sql`item.id`)} + 1, gen_random_uuid(), ${at}
    from ${swapped}
    on conflict (gallery_id, photo_id, file_id) do update
    set replaced_at = null, number = coalesce(version.number, excluded.number)
      ${sql`, swap_id = excluded.swap_id, swapped_at = ${at}`.if(!isUndo)}`);
}

const IN_ORDER = {
  by: { column: versions.number, of: (row: { number: number }) => row.number },
  id: versions.fileId,
  oldestFirst: true,
};

const number = sql<number>`${versions.number}`;

export async function findVersions(
  db: Database,
  galleryId: string,
  photoId: string,
  after: string | undefined,
): Promise<EndpointOutput<typeof listPhotoVersions>> {
  type Version = EndpointOutput<typeof listPhotoVersions>['versions'][number];
  const ofPhoto = and(eq(versions.galleryId, galleryId), eq(versions.photoId, photoId));
  const { rows, next } = await readPage<Version>(IN_ORDER, { after, size: LONG_PAGE }, (slice) =>
    db
      .select({ id: versions.fileId, number, swappedAt: versions.swappedAt })
      .from(versions)
      .where(and(ofPhoto, isNotNull(versions.number), slice.where))
      .orderBy(...slice.orderBy)
      .limit(slice.limit),
  );
  return { versions: rows, next };
}

const isItsPhoto = and(
  eq(galleryItems.galleryId, versions.galleryId),
  eq(galleryItems.id, versions.photoId),
);

/** The link must see the photo as it is now, and be allowed this file in its place. */
function isComparable(visit: Visit): SQL | undefined {
  if (!may(visit.rights, 'earlierVersions')) return sql`false`;
  const linkMadeAt = sql`(select link.created_at from ${shareLinks} link where link.id = ${linkOf(visit)})`;
  return and(
    eq(files.id, versions.fileId),
    isNotNull(versions.number),
    sql`(${versions.replacedAt} < ${linkMadeAt}) is not true`,
    isPhotoInView(visit, versions.photoId),
    isInView(visit),
  );
}

/** A condition on `files`. */
export const isVersionInView = (visit: Visit): SQL => sql`exists (
  select from ${versions} join ${galleryItems} on ${isItsPhoto} where ${isComparable(visit)})`;

export async function versionsThrough(
  db: Database,
  visit: Visit,
  photoId: string,
  after: string | undefined,
): Promise<EndpointOutput<typeof listSharedVersions>> {
  type Version = EndpointOutput<typeof listSharedVersions>['versions'][number];
  const { rows, next } = await readPage<Version>(IN_ORDER, { after, size: LONG_PAGE }, (slice) =>
    db
      .select({ ...fileColumns(visit), photoId: versions.photoId, number })
      .from(versions)
      .innerJoin(galleryItems, isItsPhoto)
      .innerJoin(files, isComparable(visit))
      .innerJoin(grants, grantOf(visit, files.id))
      .where(and(eq(versions.photoId, photoId), slice.where))
      .orderBy(...slice.orderBy)
      .limit(slice.limit),
  );
  return { versions: rows, next };
}
