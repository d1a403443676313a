import { ROWS_PER_PAGE } from '@glassine/core/api/contracts/library';
import type { Base64 } from '@glassine/core/bytes';
import { and, eq, isNotNull, or, type SQL } from 'drizzle-orm';
import { firstThatFit } from '../db/paging';
import { folders } from '../db/schema/library';
import { files } from '../db/schema/uploads';
import { picturesColumn } from '../uploads/pictures';

/** A photo counts from when its pictures show, which may be before its original has arrived. */
export const isLibraryFile = and(
  or(eq(files.status, 'ready'), isNotNull(files.originalOn)),
  eq(files.purpose, 'library'),
);

/** Recently Deleted counts too. */
export const isInLibraryOf = (workspaceId: string): SQL | undefined =>
  and(eq(files.workspaceId, workspaceId), isLibraryFile);

export const folderColumns = {
  id: folders.id,
  nameEnc: folders.nameEnc,
  keyWrapped: folders.folderKeyWrapped,
  keyVersion: folders.keyVersion,
  changeNumber: folders.changeNumber,
  createdAt: folders.createdAt,
  deletedAt: folders.deletedAt,
  deletedWithId: folders.deletedWithId,
  isHeld: folders.isHeld,
};

export const fileColumns = {
  id: files.id,
  nameEnc: files.nameEnc,
  keyWrapped: files.fileKeyWrapped,
  keyVersion: files.keyVersion,
  changeNumber: files.changeNumber,
  createdAt: files.createdAt,
  deletedAt: files.deletedAt,
  deletedWithId: files.deletedWithId,
  isHeld: files.isHeld,
  studioEnc: files.studioEnc,
  studioKeyVersion: files.studioKeyVersion,
  mimeType: files.mimeType,
  sizeBytes: files.sizeBytes,
  pictures: picturesColumn(),
  originalOn: files.originalOn,
};

/** The columns of a new file's studio record, which a program need not send. */
export const studioColumns = (
  studioEnc: Base64 | undefined,
  keyVersion: number,
): Partial<typeof files.$inferSelect> =>
  studioEnc ? { studioEnc, studioKeyVersion: keyVersion } : {};

/** Each table is asked for one row more than a page, which tells whether another page follows. */
export const ROWS_TO_ASK = ROWS_PER_PAGE + 1;

/** Cuts one page from the rows of several tables. `last` is undefined when they all fit. */
export function cutPage<Row>(
  rows: Row[],
  compare: (a: Row, b: Row) => number,
): { last: Row | undefined; isOnPage: (row: Row) => boolean } {
  const page = firstThatFit(rows.toSorted(compare).slice(0, ROWS_PER_PAGE));
  const last = page.length < rows.length ? page.at(-1) : undefined;
  return { last, isOnPage: (row) => last === undefined || compare(row, last) <= 0 };
}
