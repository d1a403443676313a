import { count, sql } from 'drizzle-orm';
import { grants } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';

export interface Page {
  offset: number;
  limit: number;
}

export const fileColumns = {
  kind: sql<'file'>`'file'`,
  id: files.id,
  nameEnc: files.nameEnc,
  grant: grants.wrappedKey,
  mimeType: files.mimeType,
  sizeBytes: files.sizeBytes,
  thumbnailBytes: files.thumbnailBytes,
  previewBytes: files.previewBytes,
  createdAt: files.createdAt,
};

export const fileTotals = {
  count: count(),
  bytes: sql`coalesce(sum(${files.sizeBytes}), 0)`.mapWith(Number),
};
