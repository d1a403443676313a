import type { Language } from '@glassine/core/rules/languages';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { shareLinks } from './sharing';
import { workspaces } from './workspaces';

/** A client, as known to one target through any of its links. */
export const visitors = pgTable(
  'visitors',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    targetId: uuid().notNull(),
    label: text(),
    /** Set only once proved by a code. */
    email: text(),
    emailVerifiedAt: instant(),
    /** Of the browser in which they last proved their address, for mail. */
    language: text().$type<Language>(),
    /** The browser that they handed to someone else, where their name brings them back. */
    leftSessionHash: text(),
    createdAt: instant().notNull(),
  },
  (table) => [unique('visitors_email').on(table.workspaceId, table.targetId, table.email)],
);

/** One browser on one link. */
export const visitorSessions = pgTable(
  'visitor_sessions',
  {
    tokenHash: text().notNull(),
    linkId: uuid()
      .notNull()
      .references(() => shareLinks.id, { onDelete: 'cascade' }),
    visitorId: uuid()
      .notNull()
      .references(() => visitors.id, { onDelete: 'cascade' }),
    /** The link's hash when the passcode was given, so that a new passcode is asked for afresh. */
    passcodeHash: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tokenHash, table.linkId] }),
    index().on(table.linkId),
    index().on(table.visitorId),
  ],
);

export const linkOpens = pgTable(
  'link_opens',
  {
    id: uuid().primaryKey().defaultRandom(),
    linkId: uuid()
      .notNull()
      .references(() => shareLinks.id, { onDelete: 'cascade' }),
    visitorId: uuid()
      .notNull()
      .references(() => visitors.id, { onDelete: 'cascade' }),
    openedAt: instant().notNull(),
    isOwnerOpen: boolean().notNull(),
  },
  (table) => [index().on(table.linkId, table.openedAt), index().on(table.visitorId)],
);

export const linkDownloads = pgTable(
  'link_downloads',
  {
    id: uuid().primaryKey().defaultRandom(),
    linkId: uuid()
      .notNull()
      .references(() => shareLinks.id, { onDelete: 'cascade' }),
    visitorId: uuid()
      .notNull()
      .references(() => visitors.id, { onDelete: 'cascade' }),
    fileCount: integer().notNull(),
    downloadedAt: instant().notNull(),
  },
  (table) => [index().on(table.linkId), index().on(table.visitorId)],
);
