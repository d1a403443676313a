import { Readable } from 'node:stream';
import {
  LostObjectError,
  StoreFullError,
  requireSize,
  type ObjectStore,
} from '@glassine/server/adapters/objects/objectStore';

export interface MemoryObjects extends ObjectStore {
  readonly held: Map<string, Buffer>;
  /** While true, it behaves as a disk with no space left. */
  full: boolean;
}

export function createMemoryObjects(): MemoryObjects {
  const held = new Map<string, Buffer>();
  return {
    held,
    full: false,
    async put(key, body, size) {
      if (this.full) throw new StoreFullError();
      const bytes = Buffer.concat((await body.toArray()) as Buffer[]);
      requireSize(size, bytes.length);
      held.set(key, bytes);
    },
    async get(key, range) {
      const bytes = held.get(key);
      if (!bytes || bytes.length < (range?.end ?? 0)) throw new LostObjectError(key);
      return Readable.from(bytes.subarray(range?.start, range?.end), { objectMode: false });
    },
    async delete(keys) {
      for (const key of keys) held.delete(key);
    },
    async *list() {
      for (const [key, bytes] of held) yield { key, size: bytes.length };
    },
  };
}
