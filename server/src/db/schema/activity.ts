import { VERDICTS } from '@glassine/core/api/contracts/clientActions';
import { ACTIVITY_KINDS } from '@glassine/core/rules/activityKinds';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, instant } from '../columns';
import { users } from './accounts';
import { galleryLists } from './choosing';
import { galleries } from './galleries';
import { shareLinks } from './sharing';
import { visitors } from './visitors';
import { workspaces } from './workspaces';

export const activityKind = pgEnum('activity_kind', ACTIVITY_KINDS);
export const clientActionType = pgEnum('client_action_type', [
  'heart',
  'comment',
  'selection',
  ...VERDICTS,
  'pick',
  'deletedPin',
]);

/** The feed. A run of hearts or of received files is one entry, whose count grows. */
export const activityEntries = pgTable(
  'activity_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    kind: activityKind().notNull(),
    subjectId: uuid().notNull(),
    visitorId: uuid().references(() => visitors.id, { onDelete: 'cascade' }),
    linkId: uuid().references(() => shareLinks.id, { onDelete: 'set null' }),
    listId: uuid().references(() => galleryLists.id, { onDelete: 'cascade' }),
    actor: text().notNull(),
    count: integer().notNull(),
    /** More than one only in the entry that all of a link's guests share. */
    people: integer().notNull().default(1),
    /** When set, only this member and the workspace's owner see the entry. */
    privateTo: uuid(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.workspaceId, table.updatedAt, table.id),
    index().on(table.workspaceId, table.subjectId),
    index().on(table.subjectId, table.updatedAt, table.id),
    index().on(table.visitorId, table.updatedAt),
    index().on(table.linkId, table.kind),
    index()
      .on(table.listId)
      .where(sql`${table.listId} is not null`),
  ],
);

export const clientActions = pgTable(
  'client_actions',
  {
    id: uuid().primaryKey(),
    sequence: bigserial({ mode: 'number' }),
    galleryId: uuid()
      .notNull()
      .references(() => galleries.id, { onDelete: 'cascade' }),
    /** For a reply, the client whom it answers, if any. */
    visitorId: uuid().references(() => visitors.id, { onDelete: 'cascade' }),
    /** The link that it came through, or for a reply, that its comment did. Null if not known. */
    linkId: uuid().references(() => shareLinks.id, { onDelete: 'set null' }),
    /** The link whose holders all read it. Null for what was written in private. */
    sharedOn: uuid().references(() => shareLinks.id, { onDelete: 'set null' }),
    clientLabel: text().notNull(),
    type: clientActionType().notNull(),
    /** No foreign key: what was said about a photo outlives it. A selection has the list. */
    photoId: uuid(),
    photoIds: uuid().array(),
    /** The files that those photos had at the time. */
    fileId: uuid(),
    fileIds: uuid().array(),
    /** The named list of a pick or a selection. */
    listId: uuid().references(() => galleryLists.id, { onDelete: 'cascade' }),
    /** The selection that was reopened to make this one. */
    previousId: uuid(),
    /** Another selection stands in this one's place. */
    isSuperseded: boolean().notNull().default(false),
    /** A heart that is unticked in the unnamed list. */
    isLeftOut: boolean().notNull().default(false),
    bodyEnc: bytea(),
    /** A deleted pin's number. Until then it is sealed in the body. */
    pin: integer(),
    /** Whether its link was for guests at the time. A job gives such a heart its entry. */
    isGuest: boolean().notNull().default(false),
    entryId: uuid(),
    repliedBy: text(),
    createdAt: instant().notNull(),
    editedAt: instant(),
    resolvedAt: instant(),
    reopenedAt: instant(),
    /** When anyone at the studio first read it. */
    seenAt: instant(),
  },
  (table) => [
    uniqueIndex('one_heart')
      .on(table.visitorId, table.photoId)
      .where(sql`${table.type} = 'heart'`),
    index().on(table.visitorId, table.type),
    index().on(table.galleryId, table.photoId),
    index().on(table.entryId, table.sequence),
    index().on(table.linkId),
    index()
      .on(table.listId, table.type)
      .where(sql`${table.listId} is not null`),
    index()
      .on(table.sharedOn)
      .where(sql`${table.sharedOn} is not null`),
    index('uncounted_guest_hearts')
      .on(table.linkId)
      .where(sql`${table.isGuest} and ${table.entryId} is null`),
    index('comments_and_selections')
      .on(table.galleryId)
      .where(sql`${table.type} in ('comment', 'selection')`),
    index('clients_of_gallery')
      .on(table.galleryId, table.visitorId)
      .where(sql`not ${table.isGuest}`),
  ],
);

/** The ids of the actions already applied, so that one sent again does nothing. */
export const appliedActions = pgTable(
  'applied_actions',
  {
    galleryId: uuid()
      .notNull()
      .references(() => galleries.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.galleryId, table.id] })],
);

export const pickRevisions = pgTable('pick_revisions', {
  visitorId: uuid()
    .primaryKey()
    .references(() => visitors.id, { onDelete: 'cascade' }),
  revision: integer().notNull(),
});

/** A row per member and thing that they have yet to read: a heart, or a whole entry. */
export const unreadActivity = pgTable(
  'unread_activity',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    itemId: uuid().notNull(),
    entryId: uuid()
      .notNull()
      .references(() => activityEntries.id, { onDelete: 'cascade' }),
    mark: bigserial({ mode: 'number' }),
    mailed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entryId, table.itemId] }),
    index().on(table.entryId, table.itemId),
  ],
);
