import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../columns';
import { users } from './accounts';
import { workspaces } from './workspaces';

/** One person in one owner's team, from the invitation onwards. */
export const teammates = pgTable(
  'teammates',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    tokenHash: text().notNull().unique(),
    /** The form that last sent the invitation. */
    formId: uuid(),
    /** The workspaces and roles on offer, which only the owner can read or write. */
    sealedOffer: bytea().notNull(),
    memberId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    ownerKeyPin: bytea(),
    memberKeyPin: bytea(),
    createdAt: instant().notNull(),
    /** Matters only until the invitation is accepted. */
    expiresAt: instant().notNull(),
    acceptedAt: instant(),
  },
  (table) => [
    unique('teammates_address').on(table.ownerId, table.email),
    unique('teammates_member').on(table.memberId, table.ownerId),
    index().on(table.email),
  ],
);

export const rosters = pgTable('rosters', {
  workspaceId: uuid()
    .primaryKey()
    .references(() => workspaces.id, { onDelete: 'cascade' }),
  version: integer().notNull(),
  sealedRoster: bytea().notNull(),
  /** Someone has left, and the next roster must come with a new key. */
  rotationOwed: boolean().notNull().default(false),
});
