import type { Account } from '../accounts/account';
import { getBrandKey, putBrandKey } from '../api/brand';
import type { Bytes } from '../bytes';
import { deriveKey } from '../crypto/labels';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import { wrappedBrandKey } from './formats';

/** It exists before the brand does, so links that are already out gain a brand set later. */
export const ownBrandKey = (account: Account): Bytes =>
  deriveKey(account.keys.personalKey, 'brand key');

/** The workspace owner's brand key. An editor gets null until the owner's device has left it. */
export async function loadBrandKey(account: Account, keyring: Keyring): Promise<Bytes | null> {
  const { api, primitives } = account;
  const { workspaceId: id, keyVersion } = keyring;
  const { ownerId, brandKey } = await api.call(getBrandKey, { params: { id } });
  if (brandKey) {
    const key = workspaceKey(keyring, brandKey.keyVersion);
    return wrappedBrandKey.open(primitives, key, id, brandKey.wrappedKey);
  }
  if (ownerId !== account.userId) return null;

  const own = ownBrandKey(account);
  const wrappedKey = await wrappedBrandKey.seal(primitives, workspaceKey(keyring), id, own);
  await api.call(putBrandKey, { params: { id }, body: { wrappedKey, keyVersion } });
  return own;
}
