import type { ComingToSection } from '@glassine/core/api/contracts/uploads';
import { LAYOUTS } from '@glassine/core/rules/galleryThemes';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, instant } from '../columns';
import { sessions } from './accounts';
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
    /** Its sections' names, which devices search without fetching its contents. */
    outlineEnc: bytea(),
    keyVersion: integer().notNull(),
    /** With the note and the cover's focal point. */
    titleEnc: bytea().notNull(),
    layout: galleryLayout().notNull(),
    theme: integer().notNull(),
    coverPhotoId: uuid(),
    showBrand: boolean().notNull(),
    selectionMin: integer(),
    selectionMax: integer(),
    /** Raised by each save, which must name the one before. */
    version: integer().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    publishedAt: instant(),
    /** It has been published, and is not now. */
    isPaused: boolean().notNull().default(false),
    archivedAt: instant(),
  },
  (table) => [index().on(table.workspaceId, table.updatedAt, table.id)],
);

export const gallerySections = pgTable(
  'gallery_sections',
  {
    galleryId: uuid()
      .notNull()
      .references(() => galleries.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    position: integer().notNull(),
    /** Null while the name is still in the gallery's title, where release 1.0 put it. */
    nameEnc: bytea(),
  },
  (table) => [primaryKey({ columns: [table.galleryId, table.id] })],
);

/** A gallery's photos. A swap changes a row's file, and nothing else. */
export const galleryItems = pgTable(
  'gallery_items',
  {
    galleryId: uuid()
      .notNull()
      .references(() => galleries.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    sectionId: uuid().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.galleryId, table.id] }),
    index().on(table.galleryId, table.position),
    uniqueIndex().on(table.fileId, table.galleryId),
  ],
);

/** How many of an upload batch's files its gallery does not list yet. */
export const comingFiles = pgTable(
  'coming_files',
  {
    galleryId: uuid()
      .notNull()
      .references(() => galleries.id, { onDelete: 'cascade' }),
    batchId: uuid().notNull(),
    /** Signing out ends the batch. */
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    sections: jsonb().$type<ComingToSection[]>().notNull(),
    lapsesAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.galleryId, table.batchId] }),
    index().on(table.sessionId),
  ],
);

/** Release 1.0's swaps, for actions that still wait in a browser. The new file's id is the photo's. */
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
