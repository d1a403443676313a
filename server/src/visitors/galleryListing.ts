import type { ListingRows, SharedFileRow } from '@glassine/core/api/contracts/visitors';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { galleryItems } from '../db/schema/galleries';
import { grants } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { fileColumns, fileTotals, type Page } from './pages';
import type { Visit } from './requireVisitor';
import { grantOf, isShowable } from './scope';

interface SectionTotals {
  section: number;
  count: number;
  bytes: number;
}

function gallerySections(db: Database, visit: Visit): Promise<SectionTotals[]> {
  return db
    .select({ section: galleryItems.section, ...fileTotals })
    .from(galleryItems)
    .innerJoin(files, eq(files.id, galleryItems.fileId))
    .innerJoin(grants, grantOf(visit, files.id))
    .where(and(eq(galleryItems.galleryId, visit.targetId), isShowable(visit)))
    .groupBy(galleryItems.section)
    .orderBy(galleryItems.section);
}

export async function galleryFiles(
  db: Database,
  visit: Visit,
  { offset, limit }: Page,
  only?: SQL,
): Promise<SharedFileRow[]> {
  // Lateral, so that reading stops at the page's end. Left to choose, PostgreSQL takes a new
  // share to have few grants, and joins every one before it sorts.
  const shown = db
    .select(fileColumns(visit))
    .from(files)
    .innerJoin(grants, grantOf(visit, files.id))
    .where(and(eq(files.id, galleryItems.fileId), isShowable(visit)))
    .limit(1)
    .as('shown');
  const rows = await db
    .select()
    .from(galleryItems)
    .innerJoinLateral(shown, sql`true`)
    .where(and(eq(galleryItems.galleryId, visit.targetId), only))
    .orderBy(galleryItems.position)
    .offset(offset)
    .limit(limit);
  return rows.map((row) => row.shown);
}

export async function listGallery(
  db: Database,
  visit: Visit,
  page: Page,
): Promise<ListingRows & { sections: SectionTotals[] }> {
  const [sections, items] = await Promise.all([
    gallerySections(db, visit),
    galleryFiles(db, visit, page),
  ]);
  return {
    path: [],
    total: sections.reduce((sum, { count }) => sum + count, 0),
    totalBytes: sections.reduce((sum, { bytes }) => sum + bytes, 0),
    items,
    sections,
  };
}
