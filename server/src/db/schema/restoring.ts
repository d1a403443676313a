import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';
import { workspaces } from './workspaces';

/**
 * The latest change to each thing that decides who may see what. Devices keep a sealed copy, and
 * hand it back after a restore. Triggers write it, so that no route can forget to: they are in the
 * migration that made this table. Hidden sections' photos, attached guests' links and placings, which
 * no one row tells, call its `write_journal` themselves.
 */
export const journal = pgTable(
  'journal',
  {
    /** Derived from the kind and the subject, so that it is the same after a restore. */
    id: uuid().primaryKey(),
    /** Its editors keep the entry. Null for one that a single account keeps. */
    workspaceId: uuid().references(() => workspaces.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    kind: text().notNull(),
    subjectId: uuid().notNull(),
    value: jsonb(),
    changedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.workspaceId, table.changedAt, table.id),
    index().on(table.userId, table.changedAt, table.id),
  ],
);
