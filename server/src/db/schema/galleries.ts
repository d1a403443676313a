import { LAYOUTS } from '@glassine/core/rules/galleryThemes';
import { boolean, index, integer, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../columns';
import { files } from './uploads';
import { workspaces } from './workspaces';

export const galleryLayout = pgEnum('gallery_layout', LAYOUTS);

export const galleries = pgTable(
  'galleries',
  {
    id: uuid().primaryKey(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    galleryKeyWrapped: bytea().notNull(),
    /** The list of files that devices trust. `gallery_items` is the server's copy. */
    contentsEnc: bytea().notNull(),
    keyVersion: integer().notNull(),
    /** With the note, the sections' names and the cover's focal point. */
    titleEnc: bytea().notNull(),
    layout: galleryLayout().notNull(),
    theme: integer().notNull(),
    coverFileId: uuid().references(() => files.id, { onDelete: 'set null' }),
    showBrand: boolean().notNull(),
    selectionMin: integer(),
    selectionMax: integer(),
    /** Raised by each save, which must name the one before. */
    version: integer().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    publishedAt: instant(),
  },
  (table) => [
    index().on(table.workspaceId, table.updatedAt, table.id),
    index().on(table.coverFileId),
  ],
);

export const galleryItems = pgTable(
  'gallery_items',
  {
    galleryId: uuid()
      .notNull()
      .references(() => galleries.id, { onDelete: 'cascade' }),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    section: integer().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.galleryId, table.fileId] }),
    index().on(table.galleryId, table.position),
    index().on(table.fileId),
  ],
);

/** Which photo took another's place, for what a client did to the old one while offline. */
export const replacedFiles = pgTable(
  'replaced_files',
  {
    galleryId: uuid()
      .notNull()
      .references(() => galleries.id, { onDelete: 'cascade' }),
    oldFileId: uuid().notNull(),
    newFileId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.galleryId, table.oldFileId] })],
);
