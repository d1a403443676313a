import type { Readable } from 'node:stream';
import type { Span } from '@glassine/core/crypto/contentSizes';

export interface ObjectStore {
  /** Resolves once exactly `size` bytes are durable. */
  put(key: string, body: Readable, size: number): Promise<void>;
  get(key: string, range?: Span): Promise<Readable>;
  /** Keys that hold nothing are passed over. */
  delete(keys: string[]): Promise<void>;
  list(): AsyncIterable<{ key: string; size: number }>;
}
