import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { memoryStore } from '../../../dev/standIns/memoryDevice';
import { testFile, testFolder } from '../../../dev/testing/libraryItems';
import { primitives } from '../../../dev/testing/primitives';
import type { Account } from '../accounts/account';
import { openVault } from '../accounts/vault';
import type { Bytes } from '../bytes';
import { createIndexCache } from './indexCache';
import type { Item } from './item';
import { readCachedIndex } from './readCachedIndex';
import { Replica } from './replica';

const at = (changeNumber: number) => ({
  cursor: `at ${changeNumber}`,
  changeNumber,
  unreadableIds: [],
});

async function savedShoots() {
  const held = new Map<string, Bytes>();
  const store = memoryStore(held);
  const account = { primitives, userId: 'me', keys: { secret: new Uint8Array(32) } } as Account;
  const newCache = () => createIndexCache(openVault(account, store), 'studio', randomUUID);

  const folders = ['a', 'b', 'c', 'd', 'e', 'f'].map((name) => testFolder(name));
  const files = folders.flatMap(({ id }) =>
    Array.from({ length: 500 }, (_, n) => testFile(`Secret 結婚式 ${n}.jpg`, { parentId: id })),
  );
  const items = new Map<string, Item>([...folders, ...files].map((item) => [item.id, item]));
  const cache = newCache();
  await cache.save(items, at(1));

  async function reopen(wanted = new Set<string | null>()) {
    const replica = new Replica();
    const sizesWhenShown: number[] = [];
    const onLoaded = async () => {
      sizesWhenShown.push(
        ...[...wanted].map((id) => replica.tree.children(id).length),
        replica.confirmed.size,
      );
      wanted.clear();
    };
    const position = await readCachedIndex({ cache: newCache(), replica, wanted, onLoaded });
    return { position, items: replica.confirmed, sizesWhenShown };
  }
  return { held, store, cache, newCache, folders, files, items, reopen };
}

it('gives back what was saved, and keeps nothing readable', async () => {
  const { held, items, files, reopen } = await savedShoots();
  const reopened = await reopen();
  expect([reopened.position, reopened.items.size]).toEqual([at(1), items.size]);
  expect(reopened.items.get(files[777]!.id)).toEqual(files[777]);
  expect(Buffer.concat([...held.values()]).includes('Secret')).toBe(false);
});

it('has the open folder whole before most pages are read', async () => {
  const { folders, reopen } = await savedShoots();
  expect((await reopen(new Set([folders[0]!.id]))).sizesWhenShown).toEqual([500, 1006]);
});

it('writes only the pages that a change touches, and removes those they replace', async () => {
  const { held, store, cache, items, files, reopen } = await savedShoots();
  const entries = held.size;
  const writes = vi.spyOn(store, 'set');
  items.delete(files[0]!.id);
  await cache.save(items, at(2));
  // The file's page, the small page of folders, and the manifest.
  expect(writes).toHaveBeenCalledTimes(3);
  expect([held.size, (await reopen()).items.size]).toEqual([entries, items.size]);
});

it('keeps the earlier index when a save is cut short', async () => {
  const { store, cache, items, files, reopen } = await savedShoots();
  const { set } = store;
  store.set = (key, value) =>
    key.includes('manifest') ? Promise.reject(new Error('full')) : set(key, value);
  items.delete(files[0]!.id);
  await expect(cache.save(items, at(2))).rejects.toThrow('full');
  const reopened = await reopen();
  expect([reopened.position, reopened.items.size]).toEqual([at(1), items.size + 1]);
});

it('stays whole when two tabs take turns to save', async () => {
  const { cache, newCache, items, reopen } = await savedShoots();
  await newCache().save(items, at(2));
  await cache.save(items, at(3));
  const reopened = await reopen();
  expect([reopened.position, reopened.items.size]).toEqual([at(3), items.size]);
});

it('gives no position when a page is lost, so that the sync starts afresh', async () => {
  const { held, reopen } = await savedShoots();
  held.delete([...held.keys()][2]!);
  expect((await reopen()).position).toBeUndefined();
});
