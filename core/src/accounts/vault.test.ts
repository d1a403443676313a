import { expect, onTestFinished, test } from 'vitest';
import { memoryStore } from '../../../dev/standIns/memoryDevice';
import { primitives } from '../../../dev/testing/primitives';
import { apiFor } from '../../../dev/testing/service';
import {
  addBatch,
  blankSource,
  queueFor,
  scriptedTarget,
  uploadsIn,
} from '../../../dev/testing/uploadsQueue';
import { bytesToText } from '../bytes';
import { DecryptionError } from '../crypto/DecryptionError';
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

test('an entry that was moved, or is another account’s, does not open', async () => {
  const { held, vault } = await newVault();
  await vault.setJson('a', 1);
  held.set('vault/b', held.get('vault/a'));
  await expect(vault.get('b')).rejects.toThrow(DecryptionError);
  await expect((await newVault(held)).vault.get('a')).rejects.toThrow(DecryptionError);
  expect(await vault.get('never written')).toBeUndefined();
});

test('a saved batch whose files cannot be read at one launch is whole at the next', async () => {
  const { held, vault } = await newVault();
  async function launch() {
    const queue = queueFor(scriptedTarget(), { store: vault });
    queue.setConditions({ online: false });
    await queue.restore();
    onTestFinished(() => queue.close());
    return queue;
  }
  await addBatch(await launch(), [blankSource('a.jpg'), blankSource('b.jpg')]);
  const [key, page] = [...held].find(([name]) => name.includes('/page/'))!;

  held.set(key, page.slice(0, -1));
  expect((await launch()).snapshot().batches).toEqual([]);

  held.set(key, page);
  expect(uploadsIn(await launch())).toHaveLength(2);
});

test('drops a write that was under way when it closed', async () => {
  const { held, vault } = await newVault();
  const writing = vault.setJson('late', 1);
  vault.close();
  await writing;
  expect(held.size).toBe(0);
});
