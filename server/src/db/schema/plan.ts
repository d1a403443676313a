import { STORES } from '@glassine/core/rules/products';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';

export const subscriptions = pgTable(
  'subscriptions',
  {
    source: text({ enum: STORES }).notNull(),
    /** Apple's original transaction id or Play's purchase token, which renewals keep. */
    storeId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    entitlement: text().notNull().default('pro'),
    activeUntil: instant().notNull(),
    renews: boolean().notNull(),
    /** These two order the store's reports, which arrive late, twice and out of turn. */
    periodStart: instant().notNull(),
    reportedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.source, table.storeId] }), index().on(table.userId)],
);
