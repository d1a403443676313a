import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** Facts about the service as a whole. It has one row, which its migration adds. */
export const installation = pgTable('installation', {
  /** The object store that belongs to this database holds the same id. */
  storeId: uuid().primaryKey().defaultRandom(),
  /** False until a store has been given that id. */
  hasStore: boolean().notNull().default(false),
  restoredAt: instant(),
});
