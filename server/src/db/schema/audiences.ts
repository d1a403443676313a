import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../columns';
import { galleries } from './galleries';
import { shareLinks } from './sharing';

/** A photo or a section is hidden from guests for as long as anyone has a row for it. */
export const hiddenItems = pgTable(
  'hidden_items',
  {
    galleryId: uuid()
      .notNull()
      .references(() => galleries.id, { onDelete: 'cascade' }),
    /** No foreign key, so that a photo that is removed and put back is still hidden. */
    itemId: uuid().notNull(),
    /** A visitor, or for the studio a user. */
    hiderId: uuid().notNull(),
    isStudio: boolean().notNull(),
    hiddenAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.galleryId, table.itemId, table.hiderId] }),
    index().on(table.hiderId),
  ],
);

/** The guests' link that a client's page hands out. A row outlasts that, as a record of who had it. */
export const guestLinks = pgTable(
  'guest_links',
  {
    linkId: uuid()
      .notNull()
      .references(() => shareLinks.id, { onDelete: 'cascade' }),
    guestLinkId: uuid()
      .notNull()
      .references(() => shareLinks.id, { onDelete: 'cascade' }),
    /** Under the share key of the client's link. Null once it is no longer attached. */
    secretEnc: bytea(),
  },
  (table) => [
    primaryKey({ columns: [table.linkId, table.guestLinkId] }),
    uniqueIndex()
      .on(table.linkId)
      .where(sql`${table.secretEnc} is not null`),
    index().on(table.guestLinkId),
  ],
);
