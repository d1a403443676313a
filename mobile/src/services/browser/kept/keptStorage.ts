import { deviceFull } from '@glassine/core/kept/pieces';
import type { KeptStorage } from '../../types/kept';
import { createStorage } from '../general/storage';

export function createKeptStorage(): KeptStorage {
  const storage = createStorage('glassine-kept');
  return {
    ...storage,
    set: (key, value) =>
      storage.set(key, value).catch((error: Error | null) => {
        throw error?.name === 'QuotaExceededError' ? deviceFull() : error;
      }),
    async freeBytes() {
      // Safari has told only since version 17.
      const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate?.()) ?? {};
      return quota - usage;
    },
  };
}
