import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { bytea, instant, int64 } from '../columns';
import { workspaces } from './workspaces';

export const folders = pgTable(
  'folders',
  {
    id: uuid().primaryKey(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    parentId: uuid().references((): AnyPgColumn => folders.id),
    nameEnc: bytea().notNull(),
    folderKeyWrapped: bytea().notNull(),
    keyVersion: integer().notNull(),
    depth: integer().notNull(),
    changeNumber: int64().notNull(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
    /** The item whose deletion took this one along: itself, or a folder above it. */
    deletedWithId: uuid(),
    /** It came through a file request, and the studio has not released it to links. */
    isHeld: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.workspaceId, table.changeNumber, table.id),
    index().on(table.parentId, table.workspaceId),
    index()
      .on(table.deletedWithId)
      .where(sql`${table.deletedWithId} is not null`),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
    check('folders_depth', sql`${table.depth} between 1 and 10`),
  ],
);

/** What a purged file or folder leaves in the change feed. */
export const tombstones = pgTable(
  'tombstones',
  {
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    changeNumber: int64().notNull(),
    id: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.changeNumber, table.id] }),
    index().on(table.createdAt),
  ],
);
