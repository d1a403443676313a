import { index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { activityEntries, type clientActions, type unreadActivity } from './activity';
import { galleries } from './galleries';
import { visitors } from './visitors';

/** Each file that a photo has had. A photo that was never swapped has no row. */
export const photoVersions = pgTable(
  'photo_versions',
  {
    galleryId: uuid()
      .notNull()
      .references(() => galleries.id, { onDelete: 'cascade' }),
    /** No foreign keys: notes name a version by its number after the photo or file has gone. */
    photoId: uuid().notNull(),
    fileId: uuid().notNull(),
    /** Null once its swap has been undone. */
    number: integer(),
    /** The swap that last made it current, which a client has seen or not. */
    swapId: uuid(),
    swappedAt: instant(),
    /** When it last stopped being current. */
    replacedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.galleryId, table.photoId, table.fileId] }),
    index().on(table.fileId),
  ],
);

/** The swaps, replies and other people's comments that a client has looked at. */
export const seenItems = pgTable(
  'seen_items',
  {
    visitorId: uuid()
      .notNull()
      .references(() => visitors.id, { onDelete: 'cascade' }),
    itemId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.visitorId, table.itemId] })],
);

/** What it takes to undo a comment's deletion. */
export const deletedComments = pgTable('deleted_comments', {
  id: uuid()
    .primaryKey()
    .references(() => activityEntries.id, { onDelete: 'cascade' }),
  comment: jsonb().$type<typeof clientActions.$inferSelect>().notNull(),
  unread: jsonb().$type<(typeof unreadActivity.$inferSelect)[]>().notNull(),
  deletedAt: instant().notNull(),
});
