import { boolean, pgTable, integer, uuid } from 'drizzle-orm/pg-core';
import { bytea } from '../columns';
import { users } from './accounts';
import { workspaces } from './workspaces';

export const brands = pgTable('brands', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  nameEnc: bytea().notNull(),
  /** A logo is small and belongs to no workspace, so it is kept here, bound to this id. */
  logoFileId: uuid(),
  logoEnc: bytea(),
});

/** The owner's brand key under the workspace key, so that editors' links carry the brand too. */
export const workspaceBrandKeys = pgTable('workspace_brand_keys', {
  workspaceId: uuid()
    .primaryKey()
    .references(() => workspaces.id, { onDelete: 'cascade' }),
  wrappedKey: bytea().notNull(),
  /** Null in a row from release 1.0, until the owner's device has connected. */
  wrappedStudioKey: bytea(),
  keyVersion: integer().notNull(),
});

/** An owner who has no row has the standard mark, as version 0. */
export const watermarks = pgTable('watermarks', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  settingsEnc: bytea().notNull(),
  usesLogo: boolean().notNull(),
  version: integer().notNull().default(1),
});
