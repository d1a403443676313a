import type { Account } from '../accounts/account';
import { getBrandKey, putBrandKey } from '../api/contracts/brand';
import type { Base64, Bytes } from '../bytes';
import { deriveKey } from '../crypto/derive';
import { workspaceKey } from '../crypto/workspaceKeys';
import type { Workspace } from '../workspaces/workspace';
import { wrappedBrandKey } from './formats';

/** It exists before the brand does, so links that are already out gain a brand set later. */
export const ownBrandKey = (account: Account): Bytes =>
  deriveKey(account.keys.personalKey, 'brand key');

/** The owner's device leaves the key in the workspace, where editors find it. */
export async function leaveBrandKey(account: Account, { id, keyring }: Workspace): Promise<void> {
  const key = workspaceKey(keyring);
  const wrappedKey = await wrappedBrandKey.seal(account.primitives, key, id, ownBrandKey(account));
  const body = { wrappedKey, keyVersion: keyring.keyVersion };
  await account.api.call(putBrandKey, { params: { id }, body });
}

export async function findBrandKey(
  account: Account,
  { id, ownerId, keyring }: Workspace,
): Promise<Bytes | null> {
  if (ownerId === account.userId) return ownBrandKey(account);
  const { brandKey } = await account.api.call(getBrandKey, { params: { id } });
  if (!brandKey) return null;
  const key = workspaceKey(keyring, brandKey.keyVersion);
  return wrappedBrandKey.open(account.primitives, key, id, brandKey.wrappedKey);
}

/** Null for an editor until the owner has left the key. The share is then owed it. */
export async function wrapBrandKey(
  account: Account,
  workspace: Workspace,
  share: { id: string; key: Bytes },
): Promise<Base64 | null> {
  const key = await findBrandKey(account, workspace);
  return key && wrappedBrandKey.seal(account.primitives, share.key, share.id, key);
}
