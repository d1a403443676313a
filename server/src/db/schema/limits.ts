import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const rateCounters = pgTable(
  'rate_counters',
  { key: text().primaryKey(), used: integer().notNull(), resetsAt: instant().notNull() },
  (table) => [index().on(table.resetsAt)],
);
