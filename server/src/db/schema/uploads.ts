import type { OriginalHolder } from '@glassine/core/api/contracts/libraryRows';
import { FILE_PURPOSES, FILE_STATUSES } from '@glassine/core/api/contracts/uploadsFields';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, instant, int64 } from '../columns';
import { folders } from './library';
import { workspaces } from './workspaces';

export const fileStatus = pgEnum('file_status', FILE_STATUSES);
export const filePurpose = pgEnum('file_purpose', FILE_PURPOSES);

export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    folderId: uuid().references(() => folders.id),
    purpose: filePurpose().notNull().default('library'),
    /** The member, or for a drop the visitor. Until it is in the Library, only they send its parts. */
    uploaderId: uuid().notNull(),
    /** The session that last sent a part. Signing it out ends an unfinished upload. */
    sessionId: uuid(),
    nameEnc: bytea().notNull(),
    /** The record that no link receives, and the version of the workspace key that seals it. */
    studioEnc: bytea(),
    studioKeyVersion: integer(),
    mimeType: text().notNull(),
    /** Of the plain file. */
    sizeBytes: int64().notNull(),
    /** Its share of the owner's `storageUsed`. */
    chargedBytes: int64().notNull().default(0),
    /** The prefix of this file's objects in the store. */
    objectKey: text().notNull(),
    fileKeyWrapped: bytea().notNull(),
    /** 0 for a drop, whose key is sealed to its request. */
    keyVersion: integer().notNull(),
    status: fileStatus().notNull(),
    uploadedParts: integer().notNull().default(0),
    totalParts: integer().notNull(),
    /** Set while a photo is in the Library by its pictures alone. */
    originalOn: jsonb().$type<OriginalHolder>(),
    /** 0 until the file is in the Library. */
    changeNumber: int64().notNull(),
    createdAt: instant().notNull(),
    /** When the sweep may remove an upload that has gone quiet. Null once it is ready or showing. */
    lapsesAt: instant(),
    deletedAt: instant(),
    /** The item whose deletion took this one along: itself, or a folder above it. */
    deletedWithId: uuid(),
    /** It came through a file request, and the studio has not released it to links. */
    isHeld: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.workspaceId, table.changeNumber, table.id),
    index().on(table.folderId, table.workspaceId),
    index('files_awaiting_originals')
      .on(table.workspaceId)
      .where(sql`${table.originalOn} is not null`),
    index('files_without_studio_record')
      .on(table.workspaceId, table.id)
      .where(sql`${table.studioEnc} is null`),
    index()
      .on(table.createdAt)
      .where(sql`${table.purpose} in ('signature', 'signed')`),
    index()
      .on(table.lapsesAt)
      .where(sql`${table.lapsesAt} is not null`),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
    index()
      .on(table.deletedWithId)
      .where(sql`${table.deletedWithId} is not null`),
  ],
);

/** One attempt at a part or a picture. Its row comes before its bytes, so none is ever lost track of. */
export const fileObjects = pgTable(
  'file_objects',
  {
    key: text().primaryKey(),
    /** Null while the object waits to be deleted. */
    fileId: uuid().references(() => files.id, { onDelete: 'set null' }),
    /** `original`, or a picture's variant. The committed rows with a variant are a file's pictures. */
    rendition: text().notNull(),
    revision: integer().notNull().default(1),
    part: integer().notNull(),
    sizeBytes: integer().notNull(),
    committed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** The CRC-32 of its bytes. An object from release 1.0 gains it when it is first scrubbed. */
    checksum: int64(),
    /** When it was written, or last scrubbed. */
    checkedAt: instant()
      .notNull()
      .default(sql`'epoch'`),
    /** What was wrong when it was last read. */
    damage: text({ enum: ['lost', 'altered', 'unreadable'] }),
  },
  (table) => [
    index()
      .on(table.checkedAt)
      .where(sql`${table.committed}`),
    index()
      .on(table.damage)
      .where(sql`${table.damage} is not null`),
    index().on(table.fileId),
    uniqueIndex()
      .on(table.fileId, table.rendition, table.part)
      .where(sql`${table.committed}`),
    // So that listing a film does not read its thousands of parts.
    index('file_objects_pictures')
      .on(table.fileId)
      .where(sql`${table.committed} and ${table.rendition} <> 'original'`),
    index()
      .on(table.createdAt)
      .where(sql`not ${table.committed}`),
  ],
);

/** Refuses a request that was already on its way when its upload was stopped. */
export const stoppedUploads = pgTable(
  'stopped_uploads',
  { fileId: uuid().primaryKey(), stoppedAt: instant().notNull() },
  (table) => [index().on(table.stoppedAt)],
);
