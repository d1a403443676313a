import { readFileSync } from 'node:fs';
import { repoPath } from '../run/environment';
import { takeSnapshot } from './access/snapshot';
import type { TestServer } from './server';

/** The operator's step that follows `pg_restore`. */
export async function afterRestore({ pool, jobsDone }: TestServer): Promise<void> {
  await pool.query(readFileSync(repoPath('server/afterRestore.sql'), 'utf8'));
  await jobsDone();
}

/** Gives the function that restores the backup, in place and as often as it is called. */
export async function backUp(server: TestServer): Promise<() => Promise<void>> {
  await server.pool.query('drop schema if exists saved cascade');
  const snapshot = await takeSnapshot(server);
  return () => snapshot.restore().then(() => afterRestore(server));
}
