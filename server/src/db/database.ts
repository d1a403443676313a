import { sql, type Column, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** The pool, or a transaction on it. Inside a transaction use only `tx`, or the pool can run dry. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function openPool(url: string, size = 20): pg.Pool {
  const pool = new pg.Pool({ connectionString: url, max: size, connectionTimeoutMillis: 20_000 });
  // A cut connection already fails its query and leaves the pool. Unheard, it would end the process.
  const alreadyHandled = (): void => undefined;
  pool.on('error', alreadyHandled);
  pool.on('connect', (client) => client.on('error', alreadyHandled));
  return pool;
}

export const createDatabase = (client: pg.Pool | pg.PoolClient): Database =>
  drizzle({ client, casing: 'snake_case' });

/** Like `inArray`, but with one parameter however many ids there are. */
export const isAnyOf = (column: Column | SQL, ids: readonly string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** The row of a statement that always returns one, such as a plain insert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
