import { clear, createStore, del, get, promisifyRequest, type UseStore } from 'idb-keyval';
import type { LocalStorage } from '../../types/general';

/**
 * Commits each transaction at once. Left alone, one waits for its page to hear the result, and
 * Safari freezes a page that is left, for Back. Every later page would then wait behind it.
 */
export function openStore(database: string, name: string): UseStore {
  const inStore = createStore(database, name);
  return (mode, ask) =>
    inStore(mode, (store) => {
      const answer = ask(store);
      store.transaction.commit();
      return answer;
    });
}

/** With `strict` durability, a write resolves only once it is on the disk. */
export function createStorage(
  name = 'glassine',
  durability: IDBTransactionDurability = 'default',
): LocalStorage {
  const store = openStore(name, 'entries');
  return {
    get: (key) => get(key, store),
    set(key, value) {
      // IndexedDB would keep the whole buffer behind a view.
      const copy = value.slice();
      return store('readonly', ({ transaction: { db } }) => {
        const writing = db.transaction('entries', 'readwrite', { durability });
        writing.objectStore('entries').put(copy, key);
        writing.commit();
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
