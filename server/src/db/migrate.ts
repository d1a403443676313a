import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { serverPath } from '../paths';

export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // Servers that start together take turns. Closing the connection frees the lock.
    await client.query(`select pg_advisory_lock(hashtext('glassine migrations'))`);
    await runMigrations({ pgPool: pool });
    await migrate(drizzle(client), { migrationsFolder: serverPath('migrations') });
  } finally {
    client.release(true);
  }
}
