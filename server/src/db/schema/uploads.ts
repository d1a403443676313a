import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant, int64 } from '../columns';
import { folders } from './library';
import { workspaces } from './workspaces';

export const fileStatus = pgEnum('file_status', ['uploading', 'stalled', 'ready', 'failed']);

/** Contracts and logos are stored like any file, but stay out of the Library. */
export const filePurpose = pgEnum('file_purpose', ['library', 'signature', 'brand']);

export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    folderId: uuid().references(() => folders.id),
    purpose: filePurpose().notNull().default('library'),
    nameEnc: bytea().notNull(),
    mimeType: text().notNull(),
    /** Of the plain file. */
    sizeBytes: int64().notNull(),
    /** The prefix of this file's objects in the store. */
    objectKey: text().notNull(),
    fileKeyWrapped: bytea().notNull(),
    keyVersion: integer().notNull(),
    status: fileStatus().notNull(),
    uploadedParts: integer().notNull().default(0),
    totalParts: integer().notNull(),
    /** Encrypted sizes, or null for a file with no picture. */
    thumbnailBytes: integer(),
    previewBytes: integer(),
    changeNumber: int64().notNull(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
    /** The item whose deletion took this one along: itself, or a folder above it. */
    deletedWithId: uuid(),
  },
  (table) => [
    index().on(table.workspaceId, table.changeNumber, table.id),
    index().on(table.folderId),
  ],
);
