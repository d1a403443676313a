import { createHash } from 'node:crypto';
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

const kept = new WeakMap<Database, QuickLRU<string, Prepared<unknown>>>();

/**
 * Builds and plans a query once, for those that run on every request. `key` must differ wherever
 * `build` would make another query, its fixed values included.
 */
export function prepared<Result>(
  db: Database,
  key: string,
  build: () => Preparable<Result>,
): Prepared<Result> {
  const queries = remembered(kept, db, () => new QuickLRU({ maxSize: 20 }));
  return remembered(queries, key, () => {
    const query = build();
    // Named by its text, so that links with the same kind of rights share one plan.
    return query.prepare(createHash('sha256').update(query.toSQL().sql).digest('base64url'));
  }) as Prepared<Result>;
}
