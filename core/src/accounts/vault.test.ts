import { expect, test } from 'vitest';
import { memoryStore } from '../../../dev/standIns/memoryDevice';
import { primitives } from '../../../dev/testing/primitives';
import { apiFor } from '../../../dev/testing/service';
import { bytesToText } from '../bytes';
import { newKey } from '../crypto/random';
import { withSecret } from './keys';
import { openVault } from './vault';

async function newVault(held = new Map()) {
  const locked = { userId: 'u', email: '', api: apiFor({ url: '' }), primitives };
  return {
    held,
    vault: openVault(await withSecret(locked, newKey(primitives)), memoryStore(held)),
  };
}

test('keeps values encrypted, and deletes them by prefix', async () => {
  const { held, vault } = await newVault();
  await vault.setJson('index/1', { name: 'Dolomites campaign' });
  await vault.setJson('queue', []);
  expect(await vault.getJson('index/1')).toEqual({ name: 'Dolomites campaign' });
  expect([...held.values()].map(bytesToText).join()).not.toContain('Dolomites');
  await vault.deleteAll('index/');
  expect(await vault.keys('')).toEqual(['queue']);
});

test('an entry that was moved, or is another account’s, counts as missing', async () => {
  const { held, vault } = await newVault();
  await vault.setJson('a', 1);
  held.set('vault/b', held.get('vault/a'));
  expect(await vault.get('b')).toBeUndefined();
  expect(await (await newVault(held)).vault.get('a')).toBeUndefined();
});

test('drops a write that was under way when it closed', async () => {
  const { held, vault } = await newVault();
  const writing = vault.setJson('late', 1);
  vault.close();
  await writing;
  expect(held.size).toBe(0);
});
