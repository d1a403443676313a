import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { notFound } from '@glassine/core/api/errors';
import type { GalleryRow, getGalleryContents } from '@glassine/core/api/contracts/galleries';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { firstThatFit, SHORT_PAGE } from '../db/paging';
import { galleries, gallerySections } from '../db/schema/galleries';
import { shareLinks, shares } from '../db/schema/sharing';
import { wrappedShareColumns } from '../sharing/access';
import { hasAllSections, isWorking, ofTarget } from '../sharing/conditions';
import type { RowSource } from '../sync/rowSource';
import { hasPicture } from '../uploads/pictures';
import { requireGallery } from './access';

const { contentsEnc, ...designColumns } = getTableColumns(galleries);

const shownFiles = sql`from gallery_items join files on files.id = file_id
  where gallery_id = galleries.id and files.deleted_at is null`;

const columns = {
  ...designColumns,
  coverFileId: sql<string | null>`(
    select file_id from gallery_items item
    where gallery_id = galleries.id and item.id = galleries.cover_photo_id
  )`,
  itemCount: sql`(select count(*) ${shownFiles})`.mapWith(Number),
  firstPictureId: sql<string | null>`(
    select file_id ${shownFiles} and ${hasPicture('thumbnail')} order by position limit 1
  )`,
};

export const galleryRows: RowSource<'galleries'> = {
  kind: 'galleries',
  order: { by: { column: galleries.updatedAt, of: (row) => row.updatedAt }, id: galleries.id },
  find: ({ db }, { workspaceId }, { where, orderBy, limit }) =>
    db
      .select(columns)
      .from(galleries)
      .where(and(eq(galleries.workspaceId, workspaceId), where))
      .orderBy(...orderBy)
      .limit(limit),
};

export async function readGallery(
  ctx: Context,
  caller: Caller,
  galleryId: string,
): Promise<GalleryRow> {
  await requireGallery(ctx.db, caller, galleryId, 'viewer');
  const [row] = await ctx.db.select(columns).from(galleries).where(eq(galleries.id, galleryId));
  if (!row) throw notFound('gallery');
  return row;
}

export async function readContents(
  ctx: Context,
  caller: Caller,
  galleryId: string,
): Promise<EndpointOutput<typeof getGalleryContents>> {
  const workspaceId = await requireGallery(ctx.db, caller, galleryId, 'viewer');
  const [[row], following, sections] = await Promise.all([
    ctx.db
      .select({ ...columns, contentsEnc })
      .from(galleries)
      .where(eq(galleries.id, galleryId)),
    ctx.db
      .select({ ...wrappedShareColumns, hasAllSections })
      .from(shares)
      .innerJoin(shareLinks, eq(shareLinks.shareId, shares.id))
      .where(and(ofTarget(workspaceId, galleryId), isWorking(ctx.clock.now())))
      .limit(SHORT_PAGE),
    ctx.db
      .select({ id: gallerySections.id, nameEnc: gallerySections.nameEnc })
      .from(gallerySections)
      .where(eq(gallerySections.galleryId, galleryId)),
  ]);
  if (!row) throw notFound('gallery');
  return { ...row, sections, shares: firstThatFit(following) };
}
