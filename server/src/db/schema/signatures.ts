import type { Receipt } from '@glassine/core/signatures/formats/receipt';
import { REQUEST_STATUSES, SIGNER_STATUSES } from '@glassine/core/rules/signatureStatus';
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
import { shareLinks, shares } from './sharing';
import { files } from './uploads';
import { workspaces } from './workspaces';

export const signatureStatus = pgEnum('signature_status', REQUEST_STATUSES);
export const signerStatus = pgEnum('signer_status', SIGNER_STATUSES);

export const signatureRequests = pgTable(
  'signature_requests',
  {
    id: uuid().primaryKey(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Kept for receipts, which outlive the sender's account. */
    senderEmail: text().notNull(),
    shareId: uuid()
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    documentHash: text().notNull(),
    summaryEnc: bytea().notNull(),
    termsEnc: bytea().notNull(),
    /** Still pending for up to a day past `expiresAt`, so read it through `standingAt`. */
    status: signatureStatus().notNull().default('sent'),
    signedFileId: uuid().references(() => files.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    signedAt: instant(),
    cancelledAt: instant(),
    invalidAt: instant(),
    inOrder: boolean().notNull().default(false),
    /** A folder or a gallery. It is no reference, since a release may arrive after that has gone. */
    attachedTo: uuid(),
  },
  (table) => [
    index().on(table.workspaceId, table.createdAt, table.id),
    index().on(table.createdBy),
    index().on(table.shareId),
    index().on(table.fileId),
    index().on(table.signedFileId),
    index()
      .on(table.expiresAt)
      .where(sql`${table.status} in ('sent', 'viewed')`),
  ],
);

export const signers = pgTable(
  'signers',
  {
    requestId: uuid()
      .notNull()
      .references(() => signatureRequests.id, { onDelete: 'cascade' }),
    seat: integer().notNull(),
    /** Empty for someone who signed in person. */
    email: text().notNull(),
    linkId: uuid()
      .unique('signers_link')
      .references(() => shareLinks.id, { onDelete: 'cascade' }),
    status: signerStatus().notNull().default('sent'),
    handedOverAt: instant(),
    /** Of those on days 3 and 7. */
    remindersSent: integer().notNull().default(0),
    remindedAt: instant(),
    viewedAt: instant(),
    answeredAt: instant(),
    reasonEnc: bytea(),
    isInvalid: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.seat] })],
);

/** Apart from `signers` because answers are large, and are read only to build or check the PDF. */
export const submissions = pgTable(
  'signature_submissions',
  {
    requestId: uuid()
      .notNull()
      .references(() => signatureRequests.id, { onDelete: 'cascade' }),
    seat: integer().notNull(),
    answersEnc: bytea().notNull(),
    receipt: jsonb().$type<Receipt>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.seat] })],
);

/** Outlasts each release's request, so that a device's retry cannot bring a deleted one back. */
export const receivedReleases = pgTable(
  'received_releases',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    requestId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.requestId] })],
);

export const signatureTemplates = pgTable(
  'signature_templates',
  {
    id: uuid().primaryKey(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    layoutEnc: bytea().notNull(),
    keyVersion: integer().notNull(),
    revision: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.workspaceId), index().on(table.createdBy), index().on(table.fileId)],
);

export const savedSignatures = pgTable('saved_signatures', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  handEnc: bytea().notNull(),
});
