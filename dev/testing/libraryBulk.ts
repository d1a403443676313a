import type { UnpartedRecord } from '@glassine/core/crypto/itemKeys';
import { newId, newKey } from '@glassine/core/crypto/random';
import { sealItem } from '@glassine/core/library/itemRows';
import { chunks } from '@glassine/core/lists';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { createDatabase, openPool, type Database } from '@glassine/server/db/database';
import { fileObjects, files } from '@glassine/server/db/schema/uploads';
import { studioColumns } from '@glassine/server/library/itemRows';
import { beginChange } from '@glassine/server/workspaces/beginChange';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Service } from './service';

export interface PlantedFile extends UnpartedRecord {
  parentId: string | null;
}

type Row = Omit<typeof files.$inferInsert, 'changeNumber'>;

async function toRow(open: OpenWorkspace, { parentId, ...record }: PlantedFile): Promise<Row> {
  const { primitives, userId } = open.account;
  const { keyring } = open.workspace;
  const item = { id: newId(primitives), key: newKey(primitives), parentId, record, studio: {} };
  const { nameEnc, studioEnc, keyWrapped } = await sealItem(primitives, keyring, item);
  return {
    id: item.id,
    workspaceId: keyring.workspaceId,
    folderId: parentId,
    uploaderId: userId,
    nameEnc,
    ...studioColumns(studioEnc, keyring.keyVersion),
    fileKeyWrapped: keyWrapped,
    keyVersion: keyring.keyVersion,
    mimeType: 'image/jpeg',
    sizeBytes: 0,
    objectKey: item.id,
    status: 'ready',
    totalParts: 1,
    createdAt: open.clock.now(),
  };
}

/** Listed, but with no first part to serve, so it shows its placeholder as if still on its way. */
const thumbnailOf = ({ id, createdAt }: Row): typeof fileObjects.$inferInsert => ({
  key: `${id}.thumbnail`,
  fileId: id,
  rendition: 'thumbnail',
  part: 0,
  sizeBytes: 40_000,
  committed: true,
  createdAt,
});

/** An array for each column, since Drizzle takes longer to build a long insert than it takes to run. */
async function insertAll<Table extends PgTable>(
  tx: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const given = Object.entries<PgColumn>(getTableColumns(table)).filter(([key]) =>
    rows.some((row) => key in row),
  );
  if (given.length === 0) return;
  const names = given.map(([key]) => sql.identifier(toSnakeCase(key)));
  const arrays = given.map(([key, column]) => {
    const values = rows.map((row: Record<string, unknown>) => {
      const value = row[key] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    });
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType())}[]`;
  });
  await tx.execute(sql`insert into ${table} ${names} select * from unnest${arrays}`);
}

/** Writes properly encrypted rows with no content, for more files than there is time to upload. */
export async function plantFiles(
  { databaseUrl }: Service,
  open: OpenWorkspace,
  planted: PlantedFile[],
): Promise<void> {
  const pool = openPool(databaseUrl, 1);
  try {
    for (const some of chunks(planted, 2000)) {
      const rows = await Promise.all(some.map((file) => toRow(open, file)));
      await createDatabase(pool).transaction(async (tx) => {
        const { changeNumber } = await beginChange(tx, open.workspace.id);
        await insertAll(
          tx,
          files,
          rows.map((row) => ({ ...row, changeNumber })),
        );
        const pictured = rows.filter((_, index) => some[index]?.blurhash);
        await insertAll(tx, fileObjects, pictured.map(thumbnailOf));
      });
    }
    // As autovacuum would have done by the time that so many files had been uploaded.
    await pool.query('analyze files, file_objects');
  } finally {
    await pool.end();
  }
}

export const numberedFiles = (count: number, parentId: string | null): PlantedFile[] =>
  Array.from({ length: count }, (_, index) => ({ name: `IMG_${index + 1}.jpg`, parentId }));
