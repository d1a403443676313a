import { MAX_VARIANTS } from '@glassine/core/api/contracts/pictureFields';
import { PICTURES } from '@glassine/core/api/contracts/uploadsFields';
import { ApiError } from '@glassine/core/api/errors';
import { COVER_CUT, markedVariant, type StoredPictures } from '@glassine/core/crypto/renditions';
import { eq, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { preparedQuery } from '../db/prepared';
import { files } from '../db/schema/uploads';

export const pictureChanged = (): ApiError =>
  new ApiError(409, 'picture_changed', 'This picture has just been replaced.');

const pictureRows = sql`from file_objects picture
  where picture.file_id = files.id and picture.committed and picture.rendition <> 'original'`;

/** For a query on `files`: each row's pictures, or only those of these variants. */
export function picturesColumn(variants?: readonly string[]): SQL<StoredPictures> {
  const isWanted = variants && sql`and picture.rendition = any(${sql.param(variants)}::text[])`;
  return sql`(
    select coalesce(json_object_agg(
      picture.rendition,
      json_build_object('revision', picture.revision, 'sizeBytes', picture.size_bytes)
    ), '{}') ${pictureRows} ${isWanted}
  )`;
}

/** For a query on `files`. */
export const hasPicture = (variant: string): SQL =>
  sql`exists (select ${pictureRows} and picture.rendition = ${variant})`;

const MARKED_PICTURES = PICTURES.map(markedVariant);

export const CLEAN_VARIANTS = [...PICTURES, COVER_CUT];
export const MARKED_VARIANTS = CLEAN_VARIANTS.map(markedVariant);

const rowsOf = (variants: string[]): SQL =>
  sql`${pictureRows} and picture.rendition = any(${sql.param(variants)}::text[])`;

/** For a query on `files`: each row's marked pictures, under the names of the clean ones. */
export const markedPicturesColumn = sql<StoredPictures>`(
  select coalesce(json_object_agg(
    replace(picture.rendition, ${markedVariant('')}, ''),
    json_build_object('revision', picture.revision, 'sizeBytes', picture.size_bytes, 'isMarked', true)
  ), '{}') ${rowsOf(MARKED_VARIANTS)}
)`;

/** For a query on `files`: whether it has both marked pictures, at this revision or a later one. */
export const hasMarkedPictures = (revision = sql`1`): SQL =>
  sql`(select count(*) = ${MARKED_PICTURES.length} ${rowsOf(MARKED_PICTURES)} and picture.revision >= ${revision})`;

export const revisionOf = (variant: string): SQL =>
  sql`(select picture.revision ${pictureRows} and picture.rendition = ${variant})`;

export const isImage = sql`(${files.mimeType} like 'image/%')`;

const picturesOf = preparedQuery((db) =>
  db
    .select({ pictures: picturesColumn() })
    .from(files)
    .where(eq(files.id, sql.placeholder('id'))),
);

export const readPictures = async (db: Database, id: string): Promise<StoredPictures> =>
  onlyRow(await picturesOf(db, { id })).pictures;

export function requireFewVariants(pictures: StoredPictures): void {
  if (Object.keys(pictures).length > MAX_VARIANTS) {
    throw new ApiError(
      422,
      'too_many_pictures',
      `A file can have at most ${MAX_VARIANTS} pictures.`,
    );
  }
}
