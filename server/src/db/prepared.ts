import { createHash, randomUUID } from 'node:crypto';
import { remembered } from '@glassine/core/lists';
import QuickLRU from 'quick-lru';
import type { Database } from './database';

interface Prepared<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

export interface Preparable<Result> {
  toSQL(): { sql: string };
  prepare(name: string): Prepared<Result>;
}

/** A prepared query runs in the session that made it: the pool's, or one connection's. */
const kept = new WeakMap<Database['_']['session'], QuickLRU<string, Prepared<unknown>>>();

/** Declares a query that is built and planned once, and has a placeholder for each of its values. */
export function preparedQuery<Result>(
  build: (db: Database) => Preparable<Result>,
): (db: Database, values: Record<string, unknown>) => Promise<Result> {
  const key = randomUUID();
  return (db, values) => prepared(db, key, () => build(db)).execute(values);
}

/**
 * Builds and plans a query once, for those that run on every request. `key` must differ wherever
 * `build` would make another query, its fixed values included.
 */
export function prepared<Result>(
  db: Database,
  key: string,
  build: () => Preparable<Result>,
): Prepared<Result> {
  const queries = remembered(kept, db._.session, () => new QuickLRU({ maxSize: 50 }));
  return remembered(queries, key, () => {
    const query = build();
    // Named by its text, so that links with the same kind of rights share one plan.
    return query.prepare(createHash('sha256').update(query.toSQL().sql).digest('base64url'));
  }) as Prepared<Result>;
}
