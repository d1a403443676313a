import type { Guard, KeyOwner, KeyStore } from '@glassine/core/accounts/keyStore';
import { parseSavedSession, SAVED_SESSION_KEY } from '@glassine/core/accounts/savedSession';
import type { Base64, Bytes } from '@glassine/core/bytes';
import { deviceSecret } from '@glassine/core/crypto/accountKeys';
import { label } from '@glassine/core/crypto/labels';
import { del, get, set } from 'idb-keyval';
import { openStore } from '../general/storage';
import { canUsePasskeys, createPasskey, keyFromPasskey } from './passkey';
import { primitives } from './primitives';

type Lock =
  | { guard: 'passkey'; passkeyId: Bytes }
  /** Scripts can use this key, but cannot read it out of the browser. */
  | { guard: Exclude<Guard, 'passkey' | 'phrase'>; browserKey: CryptoKey };

type Entry = (Lock & { wrapped: Base64 }) | { guard: 'phrase' };

async function makeLock(owner: KeyOwner, guard: Lock['guard']): Promise<Lock & { key?: Bytes }> {
  if (guard === 'passkey') {
    const { id, key } = await createPasskey(owner);
    return { guard, passkeyId: id, key };
  }
  const algorithm: HmacKeyGenParams = { name: 'HMAC', hash: 'SHA-256' };
  return { guard, browserKey: await crypto.subtle.generateKey(algorithm, false, ['sign']) };
}

async function wrappingKey(lock: Lock, userId: string): Promise<Bytes> {
  if (lock.guard === 'passkey') return keyFromPasskey(lock.passkeyId, userId);
  return new Uint8Array(
    await crypto.subtle.sign('HMAC', lock.browserKey, label('browser key', userId)),
  );
}

async function saveText(key: string, text: string | null): Promise<void> {
  if (text === null) localStorage.removeItem(key);
  else localStorage.setItem(key, text);
}

export function createKeyStore(): KeyStore {
  // Apart from the caches, which are cleared when a session lapses.
  const store = openStore('glassine-keys', 'keys');
  return {
    loadSession: async () => parseSavedSession(localStorage.getItem(SAVED_SESSION_KEY)),
    saveSession: (session) => saveText(SAVED_SESSION_KEY, session && JSON.stringify(session)),
    loadText: async (key) => localStorage.getItem(key),
    saveText,
    guards: async () =>
      (await canUsePasskeys()) ? ['passkey', 'trusted', 'phrase'] : ['trusted', 'phrase'],
    guardOf: async (userId) => (await get<Entry>(userId, store))?.guard ?? null,
    async save({ userId, email }, secret, guard) {
      if (guard === 'phrase') return set(userId, { guard } satisfies Entry, store);
      const { key: given, ...lock } = await makeLock({ userId, email }, guard);
      const key = given ?? (await wrappingKey(lock, userId));
      const wrapped = await deviceSecret.seal(primitives, key, userId, secret);
      await set(userId, { ...lock, wrapped } satisfies Entry, store);
    },
    async release(userId) {
      const entry = await get<Entry>(userId, store);
      if (!entry || entry.guard === 'phrase') return null;
      const key = await wrappingKey(entry, userId);
      return deviceSecret.open(primitives, key, userId, entry.wrapped).catch(() => null);
    },
    forget: (userId) => del(userId, store),
  };
}
