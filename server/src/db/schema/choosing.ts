import { boolean, date, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../columns';
import { galleries } from './galleries';

/** A gallery with none of these has one unnamed list, whose limits are the gallery's own. */
export const galleryLists = pgTable(
  'gallery_lists',
  {
    id: uuid().primaryKey(),
    galleryId: uuid()
      .notNull()
      .references(() => galleries.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    nameEnc: bytea().notNull(),
    selectionMin: integer(),
    selectionMax: integer(),
    dueOn: date(),
    isTogether: boolean().notNull(),
    /** Null for every link that takes selections. */
    linkIds: uuid().array(),
    /** A removed list stays, to name what was sent from it. */
    removedAt: instant(),
  },
  (table) => [index().on(table.galleryId), index().on(table.dueOn)],
);
