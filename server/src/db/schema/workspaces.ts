import { ROLES } from '@glassine/core/rules/roles';
import { index, integer, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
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
    keyVersion: integer().notNull().default(1),
    changeNumber: int64().notNull().default(0),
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
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.userId] }), index().on(table.userId)],
);
