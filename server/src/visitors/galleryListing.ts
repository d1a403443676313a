import type { ListingRows, SharedFileRow } from '@glassine/core/api/visitors';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { galleryItems } from '../db/schema/galleries';
import { grants } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { isLiveFile } from '../sharing/conditions';
import { fileColumns, fileTotals, type Page } from './pages';
import type { Visit } from './requireVisitor';
import { grantOf } from './scope';

export interface SectionTotals {
  section: number;
  count: number;
  bytes: number;
}

const isShown = (visit: Visit): SQL | undefined =>
  and(eq(galleryItems.galleryId, visit.targetId), isLiveFile(visit.workspaceId));

export function gallerySections(db: Database, visit: Visit): Promise<SectionTotals[]> {
  return db
    .select({ section: galleryItems.section, ...fileTotals })
    .from(galleryItems)
    .innerJoin(files, eq(files.id, galleryItems.fileId))
    .innerJoin(grants, grantOf(visit, files.id))
    .where(isShown(visit))
    .groupBy(galleryItems.section)
    .orderBy(galleryItems.section);
}

export function galleryFiles(
  db: Database,
  visit: Visit,
  { offset, limit }: Page,
  only?: SQL,
): Promise<SharedFileRow[]> {
  return db
    .select(fileColumns)
    .from(galleryItems)
    .innerJoin(files, eq(files.id, galleryItems.fileId))
    .innerJoin(grants, grantOf(visit, files.id))
    .where(and(isShown(visit), only))
    .orderBy(galleryItems.position)
    .offset(offset)
    .limit(limit);
}

export async function listGallery(
  db: Database,
  visit: Visit,
  sections: SectionTotals[],
  page: Page,
): Promise<ListingRows> {
  return {
    path: [],
    total: sections.reduce((sum, { count }) => sum + count, 0),
    totalBytes: sections.reduce((sum, { bytes }) => sum + bytes, 0),
    items: await galleryFiles(db, visit, page),
  };
}
