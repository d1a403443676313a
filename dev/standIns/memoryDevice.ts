import type { Guard, KeyStore } from '@glassine/core/accounts/keyStore';
import type { SavedSession } from '@glassine/core/accounts/savedSession';
import type { ByteStore } from '@glassine/core/accounts/vault';
import type { Bytes } from '@glassine/core/bytes';

export function memoryStore(held = new Map<string, Bytes>()): ByteStore {
  return {
    get: async (key) => held.get(key),
    set: async (key, value) => void held.set(key, value),
    delete: async (key) => void held.delete(key),
    keys: async (prefix) => [...held.keys()].filter((key) => key.startsWith(prefix)).sort(),
  };
}

/** A key store whose prompts always pass. */
export function memoryKeyStore(guards: [Guard, ...Guard[]]): KeyStore {
  const entries = new Map<string, { guard: Guard; secret: Bytes | null }>();
  const texts = new Map<string, string | null>();
  let saved: SavedSession | null = null;
  return {
    loadSession: async () => saved,
    async saveSession(session) {
      saved = session;
    },
    loadText: async (key) => texts.get(key) ?? null,
    saveText: async (key, text) => void texts.set(key, text),
    guards: async () => guards,
    guardOf: async (userId) => entries.get(userId)?.guard ?? null,
    async save({ userId }, secret, guard) {
      entries.set(userId, { guard, secret: guard === 'phrase' ? null : secret });
    },
    release: async (userId) => entries.get(userId)?.secret ?? null,
    forget: async (userId) => void entries.delete(userId),
  };
}
