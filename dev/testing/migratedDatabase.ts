import { openPool } from '@glassine/server/db/database';
import { migrateDatabase } from '@glassine/server/db/migrate';
import { createThrowawayDatabase, databaseName } from '../run/databases';

/** Migrates one database for a whole run. Each test server copies it, which is ten times faster. */
export default async function setUp(): Promise<() => Promise<void>> {
  const database = await createThrowawayDatabase();
  const pool = openPool(database.url, 2);
  await migrateDatabase(pool).finally(() => pool.end());
  process.env.MIGRATED_DATABASE = databaseName(database.url);
  return database.drop;
}
