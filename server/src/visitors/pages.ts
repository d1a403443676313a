import type { StoredPictures } from '@glassine/core/crypto/renditions';
import { count, sql, type SQL } from 'drizzle-orm';
import type { folders } from '../db/schema/library';
import { grants } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { markedPicturesColumn, picturesColumn } from '../uploads/pictures';
import type { Visit } from './requireVisitor';
import { variantsFor } from './scope';

export interface Page {
  offset: number;
  limit: number;
}

const sameForEveryLink = {
  kind: sql<'file'>`'file'`.as('kind'),
  id: files.id,
  nameEnc: files.nameEnc,
  grant: grants.wrappedKey,
  mimeType: files.mimeType,
  sizeBytes: files.sizeBytes,
  createdAt: files.createdAt,
  awaitsOriginal: sql<boolean>`${files.originalOn} is not null`.as('awaits_original'),
};

type FileColumns = typeof sameForEveryLink & { pictures: SQL.Aliased<StoredPictures> };

export const fileColumns = (visit: Visit): FileColumns => ({
  ...sameForEveryLink,
  pictures: (visit.rights.watermark ? markedPicturesColumn : picturesColumn(variantsFor(visit))).as(
    'pictures',
  ),
});

/** Hashed, since the change numbers themselves would tell a visitor how busy the studio is. */
export const editionOf = ({ id, changeNumber }: typeof files | typeof folders): SQL<string> =>
  sql`coalesce(sum(uuid_hash_extended(${id}, ${changeNumber})), 0)::text`;

export const fileTotals = {
  count: count(),
  edition: editionOf(files),
  bytes: sql`coalesce(sum(${files.sizeBytes}), 0)`.mapWith(Number),
};
