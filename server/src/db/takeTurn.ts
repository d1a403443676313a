import { sql } from 'drizzle-orm';
import type { Database } from './database';

/** Locks a name until the transaction ends, for a race with no row that could be locked. */
export async function takeTurn(tx: Database, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
