import { bytesToText, textToBytes, type Bytes } from '../bytes';
import { deriveKey } from '../crypto/derive';
import { sealedBytes } from '../crypto/sealed';
import type { Account } from './account';

const PREFIX = 'vault/';

const entry = sealedBytes('vault entry');

export interface ByteStore {
  get(key: string): Promise<Bytes | undefined>;
  set(key: string, value: Bytes): Promise<void>;
  delete(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

/**
 * What one account keeps on one device. Values are encrypted, but keys are not: build them from
 * ids. An entry that cannot be read throws, so that nobody takes it for missing and writes over it.
 */
export interface Vault extends ByteStore {
  /** The caller vouches for the type, so put a version in the key when the shape may change. */
  getJson<Value>(key: string): Promise<Value | undefined>;
  setJson(key: string, value: unknown): Promise<void>;
  deleteAll(prefix: string): Promise<void>;
  /** Drops every later write, so that work still in flight cannot undo a wipe. */
  close(): void;
}

/** Needs no unlock, since keys are not encrypted. */
export const isInVault = async (store: ByteStore, key: string): Promise<boolean> =>
  (await store.keys(PREFIX + key)).includes(PREFIX + key);

export function openVault({ primitives, keys, userId }: Account, store: ByteStore): Vault {
  const vaultKey = deriveKey(keys.secret, 'vault key', userId);
  let closed = false;

  const vault: Vault = {
    async get(key) {
      const sealed = await store.get(PREFIX + key);
      return sealed && entry.open(primitives, vaultKey, key, sealed);
    },
    async set(key, value) {
      const sealed = await entry.seal(primitives, vaultKey, key, value);
      if (!closed) await store.set(PREFIX + key, sealed);
    },
    delete: (key) => store.delete(PREFIX + key),
    async keys(prefix) {
      return (await store.keys(PREFIX + prefix)).map((key) => key.slice(PREFIX.length));
    },
    async getJson<Value>(key: string) {
      const value = await vault.get(key);
      return value && (JSON.parse(bytesToText(value)) as Value);
    },
    setJson: (key, value) => vault.set(key, textToBytes(JSON.stringify(value))),
    async deleteAll(prefix) {
      await Promise.all((await vault.keys(prefix)).map(vault.delete));
    },
    close() {
      closed = true;
    },
  };
  return vault;
}
