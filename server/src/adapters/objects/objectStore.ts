import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Span } from '@glassine/core/crypto/contentSizes';

export interface ObjectStore {
  /** Resolves once exactly `size` bytes are durable, and leaves nothing otherwise. Keys are not reused. */
  put(key: string, body: Readable, size: number): Promise<void>;
  /** Throws a `LostObjectError` if there is no such object, or it ends before the range does. */
  get(key: string, range?: Span): Promise<Readable>;
  /** Keys that hold nothing are passed over. */
  delete(keys: string[]): Promise<void>;
  list(): AsyncIterable<{ key: string; size: number }>;
  /** The keys of deleted objects that a versioned bucket still holds, a page at a time. */
  listHidden?(): AsyncIterable<string[]>;
}

/** Begins the keys of the objects that belong to no file. */
export const SERVICE_PREFIX = 'glassine-';

export class StoreFullError extends Error {
  override name = 'StoreFullError';

  constructor(cause?: unknown) {
    super('The object store has no space left', { cause });
  }
}

export class LostObjectError extends Error {
  override name = 'LostObjectError';

  constructor(key: string) {
    super(`The object ${key} is missing or cut short`);
  }
}

/** Finds a wrong bucket or a read-only folder before someone's upload does. */
export async function tryWriting(store: ObjectStore): Promise<void> {
  const key = `${SERVICE_PREFIX}trial.${randomUUID()}`;
  await store.put(key, Readable.from([Buffer.alloc(1)], { objectMode: false }), 1);
  await store.delete([key]);
}

export function requireSize(expected: number, actual: number): void {
  if (actual !== expected) throw new RangeError(`Expected ${expected} bytes, got ${actual}`);
}
