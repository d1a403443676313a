import type {
  ListingRows,
  SharedFileRow,
  SharedSectionRow,
} from '@glassine/core/api/contracts/visitors';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { galleryItems, gallerySections as sections } from '../db/schema/galleries';
import { grants } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { fileColumns, fileTotals, type Page } from './pages';
import type { Visit } from './requireVisitor';
import { grantOf, isInView } from './scope';

type SectionTotals = SharedSectionRow & { bytes: number; edition: string };

async function sectionsInView(db: Database, visit: Visit): Promise<SectionTotals[]> {
  const totals = db
    .select({
      sectionId: galleryItems.sectionId,
      count: fileTotals.count.as('count'),
      bytes: fileTotals.bytes.as('bytes'),
      edition: fileTotals.edition.as('edition'),
    })
    .from(galleryItems)
    .innerJoin(files, eq(files.id, galleryItems.fileId))
    .innerJoin(grants, grantOf(visit, files.id))
    .where(isInView(visit))
    .groupBy(galleryItems.sectionId)
    .as('totals');
  return db
    .select({
      id: sections.id,
      nameEnc: sections.nameEnc,
      grant: grants.wrappedKey,
      nameIndex: sql<
        number | null
      >`case when ${sections.nameEnc} is null then ${sections.position} end`,
      count: totals.count,
      bytes: totals.bytes,
      edition: totals.edition,
    })
    .from(sections)
    .innerJoin(totals, eq(totals.sectionId, sections.id))
    .leftJoin(grants, grantOf(visit, sections.id))
    .where(eq(sections.galleryId, visit.targetId))
    .orderBy(sections.position);
}

/** The ids of the photos that the link lists, or of those among them that match `only`. */
export async function photosInView(db: Database, visit: Visit, only?: SQL): Promise<Set<string>> {
  const rows = await db
    .select({ id: galleryItems.id })
    .from(galleryItems)
    .innerJoin(files, eq(files.id, galleryItems.fileId))
    .innerJoin(grants, grantOf(visit, files.id))
    .where(and(isInView(visit), only));
  return new Set(rows.map(({ id }) => id));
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
    .where(and(eq(files.id, galleryItems.fileId), isInView(visit)))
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
  return rows.map((row) => ({ ...row.shown, photoId: row.gallery_items.id }));
}

export async function listGallery(
  db: Database,
  visit: Visit,
  page: Page,
): Promise<ListingRows & { sections: SectionTotals[] }> {
  const [shown, items] = await Promise.all([
    sectionsInView(db, visit),
    galleryFiles(db, visit, page),
  ]);
  return {
    path: [],
    total: shown.reduce((sum, { count }) => sum + count, 0),
    totalBytes: shown.reduce((sum, { bytes }) => sum + bytes, 0),
    edition: String(shown.reduce((sum, { edition }) => sum + BigInt(edition), 0n)),
    items,
    sections: shown,
  };
}
