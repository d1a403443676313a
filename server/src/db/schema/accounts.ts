import { PLANS } from '@glassine/core/rules/plans';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant, int64 } from '../columns';

export const plan = pgEnum('plan', PLANS);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  publicKey: bytea(),
  wrappedPrivateKey: bytea(),
  wrappedPhrase: bytea(),
  kitConfirmedAt: instant(),
  plan: plan().notNull().default('free'),
  storageUsed: int64().notNull().default(0),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    unlockedAt: instant(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
