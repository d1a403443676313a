import type { StoredPictures } from '@glassine/core/crypto/renditions';
import { count, sql, type SQL } from 'drizzle-orm';
import { grants } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { picturesColumn } from '../uploads/pictures';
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
};

type FileColumns = typeof sameForEveryLink & { pictures: SQL.Aliased<StoredPictures> };

export const fileColumns = (visit: Visit): FileColumns => ({
  ...sameForEveryLink,
  pictures: picturesColumn(variantsFor(visit)).as('pictures'),
});

export const fileTotals = {
  count: count(),
  bytes: sql`coalesce(sum(${files.sizeBytes}), 0)`.mapWith(Number),
};
