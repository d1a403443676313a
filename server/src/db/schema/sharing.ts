import type { Link } from '@glassine/core/api/contracts/sharing';
import { TARGET_TYPES } from '@glassine/core/crypto/shareKeys';
import type { Language } from '@glassine/core/rules/languages';
import type { LinkRights } from '@glassine/core/rules/linkRights';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, instant } from '../columns';
import { users } from './accounts';
import { workspaces } from './workspaces';

export const targetType = pgEnum('target_type', TARGET_TYPES);

/** One share key and what it opens. Devices make a fresh one for each link. */
export const shares = pgTable(
  'shares',
  {
    id: uuid().primaryKey(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    targetType: targetType().notNull(),
    /** A list has no row of its own, so its target is the share's id. */
    targetId: uuid().notNull(),
    targetIds: uuid().array().notNull(),
    shareKeyWrapped: bytea().notNull(),
    keyVersion: integer().notNull(),
    brandKeyWrapped: bytea(),
    /** Tells a gallery that deletions emptied from one that has had no photos yet. */
    hasLostItems: boolean().notNull().default(false),
    /** Ciphertext that names the first target after it has been purged. */
    keptName: jsonb().$type<Link['keptName']>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.workspaceId, table.targetType),
    index().on(table.targetId),
    index()
      .on(table.workspaceId)
      .where(sql`${table.brandKeyWrapped} is null`),
  ],
);

export const shareLinks = pgTable(
  'share_links',
  {
    id: uuid().primaryKey(),
    shareId: uuid()
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    /** Its share's, repeated here so that a workspace's links can be read in order. */
    workspaceId: uuid().notNull(),
    tokenHash: text().notNull(),
    linkedShareKey: bytea().notNull(),
    /** The one key that is served before the gates and after the end. */
    linkedBrandKey: bytea(),
    /** Under the same version of the workspace key as its share. */
    secretWrapped: bytea().notNull(),
    sealedName: jsonb().$type<Link['sealedName']>(),
    /** Empty when anyone with the link may open it. */
    recipients: text().array().notNull(),
    /** The id of the user who added each address. Release 1.0 did not record it. */
    recipientsAddedBy: jsonb().$type<Partial<Record<string, string>>>().notNull().default({}),
    expiresAt: instant(),
    /** Each is about the present expiry only until the link is extended past it. */
    expiryWarnedAt: instant(),
    moreTimeAskedAt: instant(),
    rights: jsonb().$type<LinkRights>().notNull(),
    allowDownload: boolean()
      .notNull()
      .generatedAlwaysAs(sql`rights ->> 'downloads' = 'originals'`),
    passcodeHash: text(),
    /** Of its pages and mail. Null leaves that to each client's browser. */
    language: text().$type<Language>(),
    /** A short-lived link that shows a gallery to its editor, published or not. */
    isPreview: boolean().notNull().default(false),
    /** The link that a preview stands in for. */
    previewedId: uuid(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
    /** When a mangled address carried the secret to the server. */
    exposedAt: instant(),
    /** When its studio was last told that wrong passcodes are slowing new visitors. */
    guessedAt: instant(),
    revokedAt: instant(),
    /** From a restore until the owner resumes it, since it may have been revoked after the backup. */
    isPaused: boolean().notNull().default(false),
    /** Set when a member who held it lost the right to, and cleared if the owner keeps it. */
    withdrawnAt: instant(),
    isReplacementApproved: boolean().notNull().default(false),
    replacedById: uuid(),
  },
  (table) => [
    index().on(table.workspaceId, table.createdAt, table.id),
    index().on(table.shareId),
    index().on(table.createdBy),
    index().on(table.expiresAt),
    index('unbranded_links')
      .on(table.workspaceId, table.id)
      .where(sql`${table.linkedBrandKey} is null`),
    index()
      .on(table.workspaceId)
      .where(sql`${table.withdrawnAt} is not null`),
  ],
);

/** All that is left of a link whose target was deleted: enough to tell its holder so. */
export const deletedLinks = pgTable(
  'deleted_links',
  {
    tokenHash: text().primaryKey(),
    targetType: targetType().notNull(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null if its gallery did not show the brand. */
    linkedBrandKey: bytea(),
  },
  (table) => [index().on(table.ownerId)],
);

/** Each member who made, copied or changed a link. */
export const linkHolders = pgTable(
  'link_holders',
  {
    linkId: uuid()
      .notNull()
      .references(() => shareLinks.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    takenAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.linkId, table.userId] }), index().on(table.userId)],
);

export const grants = pgTable(
  'grants',
  {
    shareId: uuid()
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    /** A file, a folder or a gallery. */
    itemId: uuid().notNull(),
    wrappedKey: bytea().notNull(),
    /** Its place in its folder, or null until a device has sorted it in. */
    position: integer(),
  },
  (table) => [primaryKey({ columns: [table.shareId, table.itemId] }), index().on(table.itemId)],
);
