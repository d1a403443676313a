import { sealedJson } from '@glassine/core/crypto/sealed';
import type { QueueStore } from '@glassine/core/uploads/queue/savedBatches';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import * as z from 'zod';

const entry = sealedJson('drop queue entry', z.unknown());

/** Outlives a reload but not the tab, so a shared computer keeps no list of what was sent. */
export function tabStore({ cipher, shareKey, shareId }: OpenedLink): QueueStore {
  const root = `${shareId}/`;
  const keys = async (prefix: string): Promise<string[]> =>
    Object.keys(sessionStorage)
      .filter((key) => key.startsWith(root + prefix))
      .map((key) => key.slice(root.length));

  return {
    keys,
    async getJson<Value>(key: string) {
      const sealed = sessionStorage.getItem(root + key);
      return sealed ? ((await entry.open(cipher, shareKey, key, sealed)) as Value) : undefined;
    },
    async setJson(key, value) {
      sessionStorage.setItem(root + key, await entry.seal(cipher, shareKey, key, value));
    },
    async deleteAll(prefix) {
      for (const key of await keys(prefix)) sessionStorage.removeItem(root + key);
    },
  };
}
