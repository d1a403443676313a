import { clear, createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { LocalStorage } from '../../types/general';

export function createStorage(): LocalStorage {
  const store = createStore('glassine', 'entries');
  return {
    get: (key) => get(key, store),
    // IndexedDB would keep the whole buffer behind a view.
    set: (key, value) => set(key, value.slice(), store),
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
