import type { Readable } from 'node:stream';
import type { Span } from '@glassine/core/crypto/contentSizes';

export interface ObjectStore {
  /** Resolves once exactly `size` bytes are durable, and leaves nothing otherwise. Keys are not reused. */
  put(key: string, body: Readable, size: number): Promise<void>;
  get(key: string, range?: Span): Promise<Readable>;
  /** Keys that hold nothing are passed over. */
  delete(keys: string[]): Promise<void>;
  list(): AsyncIterable<{ key: string; size: number }>;
}

export class StoreFullError extends Error {
  override name = 'StoreFullError';

  constructor(cause?: unknown) {
    super('The object store has no space left', { cause });
  }
}

export function requireSize(expected: number, actual: number): void {
  if (actual !== expected) throw new RangeError(`Expected ${expected} bytes, got ${actual}`);
}
