import type { ByteStore } from '../../accounts/vault';
import type { Bytes } from '../../bytes';
import type { Clock } from '../../clock';

/** Pictures kept on the device, up to a size. The least recently used make room. */
export interface Shelf {
  has(name: string): Promise<boolean>;
  get(name: string): Promise<Bytes | undefined>;
  put(name: string, bytes: Bytes): Promise<void>;
  removeAll(namePrefix: string): Promise<void>;
}

interface Entry {
  key: string;
  name: string;
  size: number;
  storedAt: number;
}

interface ShelfOptions {
  store: ByteStore;
  prefix: string;
  maxBytes: number;
  clock: Clock;
}

/** Each key carries its entry's size and age, so there is no separate index to fall out of step. */
export function openShelf({ store, prefix, maxBytes, clock }: ShelfOptions): Shelf {
  const leastRecentFirst = new Map<string, Entry>();
  let totalBytes = 0;

  function parse(key: string): Entry {
    const [name = '', size, storedAt] = key.slice(prefix.length).split(' ');
    return { key, name, size: Number(size), storedAt: Number(storedAt) };
  }

  function remove(entry: Entry): Promise<void> {
    leastRecentFirst.delete(entry.name);
    totalBytes -= entry.size;
    return store.delete(entry.key);
  }

  async function add(entry: Entry): Promise<void> {
    const twin = leastRecentFirst.get(entry.name);
    if (twin?.key === entry.key) return;
    const removals = twin ? [remove(twin)] : [];
    leastRecentFirst.set(entry.name, entry);
    totalBytes += entry.size;
    for (const oldest of leastRecentFirst.values()) {
      if (totalBytes <= maxBytes) break;
      removals.push(remove(oldest));
    }
    await Promise.all(removals);
  }

  async function list(): Promise<void> {
    const entries = (await store.keys(prefix)).map(parse);
    await Promise.all(entries.sort((a, b) => a.storedAt - b.storedAt).map(add));
  }

  let listing: Promise<void> | undefined;
  const listed = (): Promise<void> => (listing ??= list());

  return {
    has: (name) => listed().then(() => leastRecentFirst.has(name)),
    async get(name) {
      await listed();
      const entry = leastRecentFirst.get(name);
      if (!entry) return undefined;
      leastRecentFirst.delete(name);
      leastRecentFirst.set(name, entry);
      return store.get(entry.key);
    },
    async put(name, bytes) {
      await listed();
      const entry = parse(`${prefix}${name} ${bytes.length} ${clock.now()}`);
      await store.set(entry.key, bytes);
      await add(entry);
    },
    async removeAll(namePrefix) {
      await listed();
      const entries = [...leastRecentFirst.values()];
      await Promise.all(entries.filter(({ name }) => name.startsWith(namePrefix)).map(remove));
    },
  };
}
