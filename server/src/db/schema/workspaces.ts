import { ROLES } from '@glassine/core/rules/roles';
import { boolean, index, integer, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant, int64 } from '../columns';
import { users } from './accounts';

export const role = pgEnum('role', ROLES);

export const workspaces = pgTable(
  'workspaces',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    nameEnc: bytea().notNull(),
    nameKeyVersion: integer().notNull().default(1),
    keyVersion: integer().notNull().default(1),
    /** The key that a restore brought back, which someone who has been removed since may hold. */
    restoredKeyVersion: integer(),
    changeNumber: int64().notNull().default(0),
    /** Tombstones up to this change are gone, so a device that is further behind starts afresh. */
    forgottenUpTo: int64().notNull().default(0),
    /** The same for `row_changes`. */
    rowsForgottenUpTo: int64().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const workspaceKeys = pgTable(
  'workspace_keys',
  {
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    /** The version before, under this one. Null for the first. */
    previousKeyWrapped: bytea(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.version] })],
);

export const memberships = pgTable(
  'memberships',
  {
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: role().notNull(),
    wrappedWorkspaceKey: bytea().notNull(),
    keyVersion: integer().notNull(),
    addedAt: instant().notNull(),
    removedAt: instant(),
    /** From a restore until the owner resumes it, since it may have ended after the backup. */
    isPaused: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.userId] }), index().on(table.userId)],
);
