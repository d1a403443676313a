import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../columns';
import { workspaces } from './workspaces';

const inWorkspace = {
  workspaceId: uuid()
    .notNull()
    .references(() => workspaces.id, { onDelete: 'cascade' }),
};

/** Who a client is, and what is theirs, are both in the ciphertext. */
export const clients = pgTable(
  'clients',
  {
    id: uuid().primaryKey(),
    ...inWorkspace,
    keyVersion: integer().notNull(),
    recordEnc: bytea().notNull(),
    /** Raised by each save, which must name the one before. */
    version: integer().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.workspaceId, table.createdAt, table.id)],
);

export const dismissals = pgTable(
  'dismissals',
  { ...inWorkspace, id: uuid().notNull(), upTo: instant().notNull() },
  (table) => [primaryKey({ columns: [table.workspaceId, table.id] })],
);
