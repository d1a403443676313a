import { REQUEST_STATUSES } from '@glassine/core/rules/fileRequests';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant, int64 } from '../columns';
import { folders } from './library';
import { files } from './uploads';
import { workspaces } from './workspaces';

export const requestStatus = pgEnum('request_status', REQUEST_STATUSES);

export const fileRequests = pgTable(
  'file_requests',
  {
    id: uuid().primaryKey(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    titleEnc: bytea().notNull(),
    /** The private key and the destination. Like the title, under the workspace key. */
    secretsEnc: bytea().notNull(),
    keyVersion: integer().notNull(),
    /** The title again, under the share key. */
    clientTitleEnc: bytea().notNull(),
    publicKey: bytea().notNull(),
    linkId: uuid().notNull(),
    folderId: uuid().references(() => folders.id, { onDelete: 'set null' }),
    expiresAt: instant(),
    /** As of its last change. `statusAt` takes the time into account. */
    status: requestStatus().notNull().default('waiting'),
    receivedCount: integer().notNull().default(0),
    receivedBytes: int64().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.workspaceId, table.createdAt), index().on(table.folderId)],
);

/** Which request a file came through, and from whom. */
export const droppedFiles = pgTable(
  'dropped_files',
  {
    fileId: uuid()
      .primaryKey()
      .references(() => files.id, { onDelete: 'cascade' }),
    requestId: uuid()
      .notNull()
      .references(() => fileRequests.id, { onDelete: 'cascade' }),
    sender: text(),
    /** Null while it is being uploaded. */
    receivedAt: instant(),
    isAdopted: boolean().notNull().default(false),
    /** A device tried to adopt it and could not open it. */
    isUnreadable: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.requestId, table.receivedAt),
    index()
      .on(table.requestId)
      .where(sql`not ${table.isAdopted}`),
  ],
);
