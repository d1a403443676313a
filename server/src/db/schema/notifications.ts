import type { Topic } from '@glassine/core/rules/activityKinds';
import { PUSH_PLATFORMS } from '@glassine/core/api/contracts/notifications';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { sessions, users } from './accounts';
import { activityEntries } from './activity';
import { visitors } from './visitors';

export const pushPlatform = pgEnum('push_platform', PUSH_PLATFORMS);

/** A device belongs to a session, so signing out ends its pushes. */
export const pushDevices = pgTable('push_devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: pushPlatform().notNull(),
  token: text().notNull().unique(),
});

/** One entry's notification on one device. */
export const pushes = pgTable(
  'pushes',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    entryId: uuid()
      .notNull()
      .references(() => activityEntries.id, { onDelete: 'cascade' }),
    /** Rises each time the entry grows. */
    version: integer().notNull().default(1),
    /** Null when the device has the latest version. */
    dueAt: instant(),
    sentAt: instant(),
    failures: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.entryId] }),
    index().on(table.entryId),
    index().on(table.dueAt).where(isNotNull(table.dueAt)),
  ],
);

/** An address that has been mailed about one owner's galleries. Its id, in each mail, stops them. */
export const clientMailboxes = pgTable(
  'client_mailboxes',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    isStopped: boolean().notNull().default(false),
  },
  (table) => [unique('client_mailboxes_email').on(table.ownerId, table.email)],
);

/** The replies, swaps and due dates that a client has been mailed about. */
export const mailedItems = pgTable(
  'mailed_items',
  {
    visitorId: uuid()
      .notNull()
      .references(() => visitors.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    mailedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.visitorId, table.key] })],
);

export const notificationPreferences = pgTable('notification_preferences', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  mutedTopics: text().array().$type<Topic[]>().notNull().default([]),
  mutedGalleryIds: uuid().array().notNull().default([]),
  emailSummary: boolean().notNull().default(true),
});
