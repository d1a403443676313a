// One crowd must not take every connection. Its calls queue here, where waiting costs nothing, and
// since they come back a few at a time they cannot fill the event loop either.
import { remembered } from '@glassine/core/lists';
import pLimit from 'p-limit';
import type pg from 'pg';
import QuickLRU from 'quick-lru';
import { createDatabase, type Database } from '../db/database';
import { tooMuchAtOnce } from './openCalls';

// Apart, so that a link's thumbnails never wait behind its writes, which may be waiting for a lock.
export const TRANSACTIONS_AT_ONCE = 3;
const QUERIES_AT_ONCE = 4;
const MOST_WAITING = 5000;
const SHARES_KEPT = 300;

interface Share {
  db: Database;
  waiting(): number;
}

/** Gives the database as a link, an account or a network may use it. */
export type PoolShares = (who: string) => Database;

const onConnection = new WeakMap<pg.PoolClient, Database>();

/** Each connection keeps its own session, and so its prepared queries, from one transaction to the next. */
async function withConnection<T>(pool: pg.Pool, use: (db: Database) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  try {
    return await use(remembered(onConnection, client, () => createDatabase(client)));
  } finally {
    client.release();
  }
}

function createShare(pool: pg.Pool): Share {
  const [queries, transactions] = [pLimit(QUERIES_AT_ONCE), pLimit(TRANSACTIONS_AT_ONCE)];
  const query = (config: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult> =>
    queries(() => pool.query(config, values));
  const db = createDatabase({ query } as pg.Pool);
  db.transaction = (work, config) =>
    transactions(() => withConnection(pool, (own) => own.transaction(work, config)));
  return { db, waiting: () => queries.pendingCount + transactions.pendingCount };
}

export function sharePool(pool: pg.Pool): PoolShares {
  const shares = new QuickLRU<string, Share>({ maxSize: SHARES_KEPT });
  return (who) => {
    const share = remembered(shares, who, () => createShare(pool));
    if (share.waiting() > MOST_WAITING) throw tooMuchAtOnce();
    return share.db;
  };
}
