import { createHash, randomUUID } from 'node:crypto';
import { remembered } from '@glassine/core/lists';
import { sql } from 'drizzle-orm';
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

const isAbsent = (value: unknown): boolean => value === null || value === undefined;

/**
 * Like `preparedQuery`, for one that depends on which of its values are given. `build` gets a
 * placeholder for each that is, so it may pass them to the query but never work anything out from them.
 */
export function preparedForRow<Row extends object, Result>(
  build: (db: Database, row: Row) => Preparable<Result>,
): (db: Database, row: Row) => Promise<Result> {
  const key = randomUUID();
  return (db, row) => {
    const entries = Object.entries(row);
    const shape = entries.map(([name, value]) => (isAbsent(value) ? `${name}=${value}` : name));
    const query = prepared(db, key + shape.join(), () => {
      const held = entries.map(([name, value]) => [
        name,
        isAbsent(value) ? value : sql.placeholder(name),
      ]);
      return build(db, Object.fromEntries(held) as Row);
    });
    return query.execute(row as Record<string, unknown>);
  };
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
  const queries = remembered(kept, db._.session, () => new QuickLRU({ maxSize: 100 }));
  return remembered(queries, key, () => {
    const query = build();
    // Named by its text, so that links with the same kind of rights share one plan.
    return query.prepare(createHash('sha256').update(query.toSQL().sql).digest('base64url'));
  }) as Prepared<Result>;
}
