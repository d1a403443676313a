import { Readable } from 'node:stream';
import { encryptedSize } from '@glassine/core/crypto/contentSizes';
import { and, eq, getTableColumns, gt, ne, sql } from 'drizzle-orm';
import { SERVICE_PREFIX, type ObjectStore } from '../adapters/objects/objectStore';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { fileObjects, files } from '../db/schema/uploads';
import { workspaces } from '../db/schema/workspaces';
import { inspect, type Damage } from '../storage/damage';

const PAGE_ROWS = 10_000;
const READS_AT_ONCE = 4;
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

const FAULTS: Record<Damage, string> = {
  lost: 'is missing',
  altered: 'does not match its checksum',
  unreadable: 'cannot be read',
};

type ObjectRow = typeof fileObjects.$inferSelect;

async function checkObjects(
  db: Database,
  store: ObjectStore,
  isQuick: boolean,
  report: StorageReport,
): Promise<void> {
  const unclaimed = new Map<string, number>();
  for await (const { key, size } of store.list()) {
    if (!key.startsWith(SERVICE_PREFIX)) unclaimed.set(key, size);
  }
  report.objects = unclaimed.size;

  async function faultOf(row: ObjectRow, size: number | undefined): Promise<string | null> {
    if (size === undefined) return FAULTS.lost;
    if (size !== row.sizeBytes) return `has ${size} bytes, not ${row.sizeBytes}`;
    const damage = isQuick && !row.damage ? null : (await inspect(store, row)).damage;
    return damage && FAULTS[damage];
  }

  async function check(row: ObjectRow): Promise<void> {
    const size = unclaimed.get(row.key);
    unclaimed.delete(row.key);
    // An uncommitted row is an object on its way in or out, which may be in any state.
    const fault = row.committed && (await faultOf(row, size));
    if (fault) report.differences.push(`Object ${row.key} ${fault}.`);
  }

  const { key } = fileObjects;
  const rows = inPages('', (after) =>
    db
      .select({ ...getTableColumns(fileObjects), id: key })
      .from(fileObjects)
      .where(gt(key, after))
      .orderBy(key)
      .limit(PAGE_ROWS),
  );
  await Readable.from(rows).forEach(check, { concurrency: READS_AT_ONCE });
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

/**
 * Compares rows with objects and quota, and changes nothing. Uploads in progress can show up. A quick
 * check reads only the objects that are known to be damaged.
 */
export async function checkStorage(
  db: Database,
  store: ObjectStore,
  { isQuick = false } = {},
): Promise<StorageReport> {
  const report: StorageReport = { files: 0, objects: 0, differences: [] };
  await checkObjects(db, store, isQuick, report);
  await checkFiles(db, report);
  await checkQuota(db, report);
  return report;
}
