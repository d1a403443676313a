import type { UploadState } from '@glassine/core/api/contracts/uploadsFields';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { fileObjects } from '../db/schema/uploads';
import { readPictures } from './pictures';
import type { FileRow } from './uploader';

/** The parts held beyond the file's unbroken run, in order. */
export async function laterPartsOf(db: Database, file: FileRow): Promise<number[]> {
  if (file.uploadedParts === file.totalParts) return [];
  const rows = await db
    .select({ part: fileObjects.part })
    .from(fileObjects)
    .where(
      and(
        eq(fileObjects.fileId, file.id),
        eq(fileObjects.rendition, 'original'),
        eq(fileObjects.committed, true),
        gt(fileObjects.part, file.uploadedParts),
      ),
    )
    .orderBy(fileObjects.part);
  return rows.map(({ part }) => part);
}

export async function stateOf(db: Database, file: FileRow): Promise<UploadState> {
  const { id, status, totalParts, uploadedParts } = file;
  const pictures = Object.keys(await readPictures(db, id));
  const laterParts = await laterPartsOf(db, file);
  const isShowing = file.originalOn ? true : undefined;
  return { id, status, totalParts, uploadedParts, laterParts, pictures, isShowing };
}
