import { clear, createStore, del, get, promisifyRequest } from 'idb-keyval';
import type { LocalStorage } from '../../types/general';

/** With `strict` durability, a write resolves only once it is on the disk. */
export function createStorage(
  name = 'glassine',
  durability: IDBTransactionDurability = 'default',
): LocalStorage {
  const store = createStore(name, 'entries');
  return {
    get: (key) => get(key, store),
    set(key, value) {
      // IndexedDB would keep the whole buffer behind a view.
      const copy = value.slice();
      return store('readonly', ({ transaction: { db } }) => {
        const writing = db.transaction('entries', 'readwrite', { durability });
        writing.objectStore('entries').put(copy, key);
        return promisifyRequest(writing);
      });
    },
    delete: (key) => del(key, store),
    async keys(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const keys = await store('readonly', (entries) =>
        promisifyRequest(entries.getAllKeys(range)),
      );
      return keys.map(String);
    },
    clear: () => clear(store),
  };
}
