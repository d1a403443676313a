import { notFound } from '@glassine/core/api/errors';
import type {
  ListingRows,
  SharedFileRow,
  SharedFolderRow,
} from '@glassine/core/api/contracts/visitors';
import { and, count, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { isAnyOf, onlyRow, type Database } from '../db/database';
import { folders } from '../db/schema/library';
import { grants } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { isLive } from '../library/tree';
import { listGallery } from './galleryListing';
import { editionOf, fileColumns, fileTotals, type Page } from './pages';
import { refusal } from './refusals';
import type { Visit } from './requireVisitor';
import { grantOf, isReleasedTo, isShowable, isTarget, pathInside } from './scope';

const NOTHING: ListingRows = { path: [], total: 0, totalBytes: 0, edition: '', items: [] };

const folderColumns = { id: folders.id, nameEnc: folders.nameEnc, grant: grants.wrappedKey };

/** One level of a link: what a folder holds, or with no folder, the items that the link names. */
interface Level {
  visit: Visit;
  folderId: string | undefined;
}

const isAt = ({ visit, folderId }: Level, id: Column, parentId: Column): SQL =>
  folderId ? eq(parentId, folderId) : isTarget(visit, id);

const filesAt = (level: Level): SQL | undefined =>
  and(isAt(level, files.id, files.folderId), isShowable(level.visit));

const foldersAt = (level: Level): SQL | undefined =>
  and(
    isAt(level, folders.id, folders.parentId),
    isLive(folders, level.visit.workspaceId),
    isReleasedTo(level.visit, folders),
  );

function pageOfFolders(
  db: Database,
  level: Level,
  { offset, limit }: Page,
): Promise<SharedFolderRow[]> {
  const filesInside = and(eq(files.folderId, folders.id), isShowable(level.visit));
  const itemCount = sql`(select count(*) from ${files} where ${filesInside})
    + (select count(*) from ${folders} child
      where child.parent_id = ${folders.id} and child.deleted_at is null and not child.is_held)`;
  return db
    .select({
      ...folderColumns,
      kind: sql<'folder'>`'folder'`,
      itemCount: itemCount.mapWith(Number),
    })
    .from(folders)
    .innerJoin(grants, grantOf(level.visit, folders.id))
    .where(foldersAt(level))
    .orderBy(grants.position, folders.createdAt, folders.id)
    .offset(offset)
    .limit(limit);
}

function pageOfFiles(
  db: Database,
  level: Level,
  { offset, limit }: Page,
): Promise<SharedFileRow[]> {
  return db
    .select({ ...fileColumns(level.visit), photoId: files.id })
    .from(files)
    .innerJoin(grants, grantOf(level.visit, files.id))
    .where(filesAt(level))
    .orderBy(grants.position, files.createdAt, files.id)
    .offset(offset)
    .limit(limit);
}

async function listLevel(
  db: Database,
  level: Level,
  page: Page,
): Promise<Omit<ListingRows, 'path'>> {
  const { visit } = level;
  const [folderRows, allFolders, allFiles] = await Promise.all([
    pageOfFolders(db, level, page),
    db
      .select({ count: count(), edition: editionOf(folders) })
      .from(folders)
      .innerJoin(grants, grantOf(visit, folders.id))
      .where(foldersAt(level))
      .then(onlyRow),
    db
      .select(fileTotals)
      .from(files)
      .innerJoin(grants, grantOf(visit, files.id))
      .where(filesAt(level))
      .then(onlyRow),
  ]);
  const fileRows = await pageOfFiles(db, level, {
    offset: Math.max(0, page.offset - allFolders.count),
    limit: page.limit - folderRows.length,
  });
  return {
    total: allFolders.count + allFiles.count,
    totalBytes: allFiles.bytes,
    edition: allFolders.edition + allFiles.edition,
    items: [...folderRows, ...fileRows],
  };
}

async function listFolder(
  db: Database,
  visit: Visit,
  folderId: string,
  page: Page,
): Promise<ListingRows> {
  const pathIds = await pathInside(db, visit, folderId);
  if (pathIds.length === 0)
    throw folderId === visit.targetId ? refusal('link_empty') : notFound('folder');
  const [path, level] = await Promise.all([
    db
      .select(folderColumns)
      .from(folders)
      .innerJoin(grants, grantOf(visit, folders.id))
      .where(isAnyOf(folders.id, pathIds))
      .orderBy(folders.depth),
    listLevel(db, { visit, folderId }, page),
  ]);
  return { path, ...level };
}

async function listNamed(db: Database, visit: Visit, page: Page): Promise<ListingRows> {
  const level = await listLevel(db, { visit, folderId: undefined }, page);
  if (level.total === 0) throw refusal('link_empty');
  return { path: [], ...level };
}

export async function listItems(
  db: Database,
  visit: Visit,
  { folderId, ...page }: Page & { folderId?: string },
): Promise<ListingRows> {
  switch (visit.targetType) {
    case 'gallery':
      return listGallery(db, visit, page);
    case 'folder':
      return listFolder(db, visit, folderId ?? visit.targetId, page);
    case 'file':
    case 'list':
      return folderId ? listFolder(db, visit, folderId, page) : listNamed(db, visit, page);
    case 'request':
    case 'signature':
      return NOTHING;
  }
}
