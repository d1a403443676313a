import { pgTable, text } from 'drizzle-orm/pg-core';
import { targetType } from './sharing';

/** All that is left of a link whose target was deleted: enough to tell its holder so. */
export const deletedLinks = pgTable('deleted_links', {
  tokenHash: text().primaryKey(),
  targetType: targetType().notNull(),
});
