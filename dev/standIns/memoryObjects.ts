import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { ObjectStore } from '@glassine/server/adapters/objects/objectStore';

export interface MemoryObjects extends ObjectStore {
  readonly held: Map<string, Buffer>;
}

export function createMemoryObjects(): MemoryObjects {
  const held = new Map<string, Buffer>();
  return {
    held,
    async put(key, body, size) {
      const bytes = await buffer(body);
      if (bytes.length !== size) throw new Error(`Expected ${size} bytes, got ${bytes.length}`);
      held.set(key, bytes);
    },
    async get(key, range) {
      const bytes = held.get(key);
      if (!bytes) throw new Error(`No object at ${key}`);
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
