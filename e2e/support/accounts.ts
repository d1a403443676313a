import { createHmac } from 'node:crypto';
import type { Account } from '@glassine/core/accounts/account';
import { SAVED_SESSION_KEY, type SavedSession } from '@glassine/core/accounts/savedSession';
import { deviceSecret } from '@glassine/core/crypto/accountKeys';
import { label } from '@glassine/core/crypto/labels';
import { newKey } from '@glassine/core/crypto/random';
import type { Page } from '@playwright/test';
import { tokenOf } from '../../dev/testing/accounts';
import { primitives } from '../../dev/testing/primitives';

interface Trust {
  sessionKey: string;
  session: SavedSession;
  rawKey: number[];
  wrapped: string;
}

/** Runs in the page, and leaves what "Trust this browser" would have left. */
async function plantTrust({ sessionKey, session, rawKey, wrapped }: Trust) {
  localStorage.setItem(sessionKey, JSON.stringify(session));
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const raw = new Uint8Array(rawKey);
  const browserKey = await crypto.subtle.importKey('raw', raw, hmac, false, ['sign']);
  const opening = indexedDB.open('glassine-keys');
  opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('keys'));
  await new Promise((resolve) => opening.addEventListener('success', resolve));
  const writing = opening.result.transaction('keys', 'readwrite');
  writing.objectStore('keys').put({ guard: 'trusted', browserKey, wrapped }, session.userId);
  await new Promise((resolve) => writing.addEventListener('complete', resolve));
  opening.result.close();
}

/** Opens the app at `path`, unlocked, in the same session as `account`. It stays so on reload. */
export async function openApp(page: Page, account: Account, path = '/') {
  const { api, userId, email, keys } = account;
  const rawKey = newKey(primitives);
  const key = createHmac('sha256', rawKey).update(label('browser key', userId)).digest();
  const wrapped = await deviceSecret.seal(primitives, new Uint8Array(key), userId, keys.secret);

  await page.goto(`${api.baseUrl}/health`);
  await page.evaluate(plantTrust, {
    sessionKey: SAVED_SESSION_KEY,
    session: { token: tokenOf(account), userId, email },
    rawKey: [...rawKey],
    wrapped,
  });
  await page.goto(api.baseUrl + path);
}
