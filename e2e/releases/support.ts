import { utimes } from 'node:fs/promises';
import { PART_PLAIN_BYTES } from '@glassine/core/crypto/contentSizes';
import type { Page } from '@playwright/test';
import { RECORDING_DAY } from '../../dev/releases/recording';
import { onDisk } from '../uploads/support';

/** Shows every tile of the recorded gallery at once. */
export const TALL_WINDOW = { width: 1000, height: 2400 };

/** Always the same file. Its second part is short, so that a recording can hold that one. */
export async function stalledFilm() {
  const bytes = Buffer.alloc(PART_PLAIN_BYTES + 1000, 'The speeches, uncut. ');
  const file = await onDisk('Speeches.braw', bytes);
  await utimes(file, new Date(RECORDING_DAY), new Date(RECORDING_DAY));
  return { bytes, file };
}

/** A trusted browser's key cannot be read out, unless this ran before it was made. */
export const allowKeyExport = (page: Page) =>
  page.addInitScript(() => {
    const generate = crypto.subtle.generateKey.bind(crypto.subtle);
    crypto.subtle.generateKey = (algorithm, _extractable, uses) => generate(algorithm, true, uses);
  });

/** Leaves the page, and gives all of the site's `localStorage` and IndexedDB as JSON. */
export async function readStorage(page: Page, origin: string) {
  await page.goto(`${origin}/health`);
  return page.evaluate(async () => {
    const result = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const mapNames = async (names, read) =>
      Object.fromEntries(
        await Promise.all([...names].map(async (name) => [name, await read(name)])),
      );

    async function encode(value) {
      if (value instanceof Uint8Array) return { $bytes: value.toBase64() };
      if (value instanceof CryptoKey) {
        const jwk = await crypto.subtle.exportKey('jwk', value);
        return { $key: { jwk, algorithm: value.algorithm } };
      }
      if (Array.isArray(value)) return Promise.all(value.map(encode));
      if (value === null || typeof value !== 'object') return value;
      if (value.constructor !== Object) throw new Error(`Cannot record ${value}`);
      return mapNames(Object.keys(value), (name) => encode(value[name]));
    }

    async function readDatabase(name: string) {
      const database = await result(indexedDB.open(name));
      const stores = await mapNames(database.objectStoreNames, async (storeName) => {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
        return mapNames(keys, (key) => encode(values[keys.indexOf(key)]));
      });
      database.close();
      return { version: database.version, stores };
    }

    const names = (await indexedDB.databases()).map(({ name }) => name);
    return { localStorage: { ...localStorage }, indexedDB: await mapNames(names, readDatabase) };
  });
}

/** Puts back what `readStorage` gave, with keys that cannot be read out. */
export async function plantStorage(page: Page, origin: string, storage) {
  await page.goto(`${origin}/health`);
  await page.evaluate(async (stored) => {
    async function decode(value) {
      if (value === null || typeof value !== 'object') return value;
      if ('$bytes' in value) return Uint8Array.from(atob(value.$bytes), (c) => c.charCodeAt(0));
      if ('$key' in value) {
        const { jwk, algorithm } = value.$key;
        return crypto.subtle.importKey('jwk', jwk, algorithm, false, jwk.key_ops);
      }
      for (const name of Object.keys(value)) value[name] = await decode(value[name]);
      return value;
    }

    Object.assign(localStorage, stored.localStorage);
    for (const [name, { version, stores }] of Object.entries<any>(await decode(stored.indexedDB))) {
      const opening = indexedDB.open(name, version);
      opening.onupgradeneeded = () => {
        for (const [storeName, entries] of Object.entries<any>(stores)) {
          const store = opening.result.createObjectStore(storeName);
          for (const [key, value] of Object.entries(entries)) store.put(value, key);
        }
      };
      await new Promise((resolve) => (opening.onsuccess = resolve));
      opening.result.close();
    }
  }, storage);
}
