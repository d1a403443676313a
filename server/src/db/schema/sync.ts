import { bigserial, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, int64 } from '../columns';
import { workspaces } from './workspaces';

const changedRow = {
  workspaceId: uuid()
    .notNull()
    .references(() => workspaces.id, { onDelete: 'cascade' }),
  kind: text().notNull(),
  rowId: uuid().notNull(),
  /** When set, only this member and the workspace's owner hear of it. */
  privateTo: uuid(),
};

/** Writers only ever add to this, so that none of them waits for another. */
export const pendingChanges = pgTable('pending_changes', changedRow, (table) => [
  index().on(table.workspaceId),
]);

/** Each row's latest change, numbered once it had committed. For a deleted row, its tombstone. */
export const rowChanges = pgTable(
  'row_changes',
  { ...changedRow, number: bigserial({ mode: 'number' }), numberedAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.kind, table.rowId] }),
    index().on(table.workspaceId, table.number),
    index().on(table.numberedAt),
  ],
);

/** How far the two feeds had come when a workspace's shares were last checked for missing keys. */
export const settledGrants = pgTable('settled_grants', {
  workspaceId: uuid()
    .primaryKey()
    .references(() => workspaces.id, { onDelete: 'cascade' }),
  changeNumber: int64().notNull(),
  rowNumber: int64().notNull(),
  /** Those that lacked some then. */
  owedShareIds: uuid().array().notNull().default([]),
});
