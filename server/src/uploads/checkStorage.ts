import { encryptedSize } from '@glassine/core/crypto/contentSizes';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { ObjectStore } from '../adapters/objects/objectStore';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { fileObjects, files } from '../db/schema/uploads';
import { workspaces } from '../db/schema/workspaces';

const PAGE_ROWS = 10_000;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

export interface StorageReport {
  files: number;
  objects: number;
  /** One line for each thing that does not add up. */
  differences: string[];
}

async function* inPages<Row extends { id: string }>(
  first: string,
  page: (after: string) => Promise<Row[]>,
): AsyncGenerator<Row> {
  for (let after: string | undefined = first; after !== undefined;) {
    const rows: Row[] = await page(after);
    yield* rows;
    after = rows.at(-1)?.id;
  }
}

async function checkObjects(
  db: Database,
  store: ObjectStore,
  report: StorageReport,
): Promise<void> {
  const unclaimed = new Map<string, number>();
  for await (const { key, size } of store.list()) unclaimed.set(key, size);
  report.objects = unclaimed.size;

  const { key, committed, sizeBytes } = fileObjects;
  const rows = inPages('', (after) =>
    db
      .select({ id: key, committed, sizeBytes })
      .from(fileObjects)
      .where(gt(key, after))
      .orderBy(key)
      .limit(PAGE_ROWS),
  );
  for await (const row of rows) {
    const size = unclaimed.get(row.id);
    unclaimed.delete(row.id);
    // An uncommitted row is an object on its way in or out, which may be in any state.
    if (!row.committed || size === row.sizeBytes) continue;
    const fault = size === undefined ? 'is missing' : `has ${size} bytes, not ${row.sizeBytes}`;
    report.differences.push(`Object ${row.id} ${fault}.`);
  }
  for (const stray of unclaimed.keys()) report.differences.push(`Object ${stray} has no row.`);
}

async function checkFiles(db: Database, report: StorageReport): Promise<void> {
  const { id, sizeBytes } = files;
  const heldBytes = sql`coalesce(sum(${fileObjects.sizeBytes}), 0)`.mapWith(Number);
  const isItsPart = and(
    eq(fileObjects.fileId, id),
    eq(fileObjects.rendition, 'original'),
    eq(fileObjects.committed, true),
  );
  const rows = inPages(FIRST_ID, (after) =>
    db
      .select({ id, sizeBytes, heldBytes })
      .from(files)
      .leftJoin(fileObjects, isItsPart)
      .where(and(gt(id, after), eq(files.status, 'ready')))
      .groupBy(id)
      .orderBy(id)
      .limit(PAGE_ROWS),
  );
  for await (const file of rows) {
    report.files++;
    const isWhole = file.heldBytes === encryptedSize(file.sizeBytes);
    if (!isWhole) report.differences.push(`File ${file.id} is ready but lacks some of its parts.`);
  }
}

async function checkQuota(db: Database, report: StorageReport): Promise<void> {
  const actual = sql`coalesce(sum(${files.chargedBytes}), 0)`.mapWith(Number);
  const wrong = await db
    .select({ id: users.id, recorded: users.storageUsed, actual })
    .from(users)
    .leftJoin(workspaces, eq(workspaces.ownerId, users.id))
    .leftJoin(files, eq(files.workspaceId, workspaces.id))
    .groupBy(users.id)
    .having(ne(users.storageUsed, actual));
  for (const { id, recorded, actual } of wrong) {
    report.differences.push(`User ${id} is charged for ${recorded} bytes but stores ${actual}.`);
  }
}

/** Compares rows with objects and quota, and changes nothing. Uploads in progress can show up. */
export async function checkStorage(db: Database, store: ObjectStore): Promise<StorageReport> {
  const report: StorageReport = { files: 0, objects: 0, differences: [] };
  await checkObjects(db, store, report);
  await checkFiles(db, report);
  await checkQuota(db, report);
  return report;
}
