import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytea } from '../columns';
import { users } from './accounts';

/** An owner who has saved nothing has no row, which reads as version 0. */
export const presets = pgTable('presets', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  presetsEnc: bytea().notNull(),
  version: integer().notNull(),
});
