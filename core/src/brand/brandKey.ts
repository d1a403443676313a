import type { Account } from '../accounts/account';
import { getBrandKey, putBrandKey } from '../api/contracts/brand';
import type { Base64, Bytes } from '../bytes';
import { deriveKey } from '../crypto/derive';
import { wrappedKey } from '../crypto/sealed';
import { workspaceKey } from '../crypto/workspaceKeys';
import type { Workspace } from '../workspaces/workspace';
import { wrappedBrandKey } from './formats';

/** It exists before the brand does, so links that are already out gain a brand set later. */
export const ownBrandKey = (account: Account): Bytes =>
  deriveKey(account.keys.personalKey, 'brand key');

/** For what only the owner and editors may read. Unlike the brand key, no link is given it. */
export const ownStudioKey = (account: Account): Bytes =>
  deriveKey(account.keys.personalKey, 'studio key');

/** Under a workspace's key, bound to its id. */
const wrappedStudioKey = wrappedKey('studio key');

/** The owner's device leaves the brand key and the studio key in the workspace, for its editors. */
export async function leaveBrandKey(account: Account, { id, keyring }: Workspace): Promise<void> {
  const { api, primitives } = account;
  const key = workspaceKey(keyring);
  const body = {
    wrappedKey: await wrappedBrandKey.seal(primitives, key, id, ownBrandKey(account)),
    wrappedStudioKey: await wrappedStudioKey.seal(primitives, key, id, ownStudioKey(account)),
    keyVersion: keyring.keyVersion,
  };
  await api.call(putBrandKey, { params: { id }, body });
}

const LEFT_KEYS = { wrappedKey: wrappedBrandKey, wrappedStudioKey };

async function openLeftKey(
  { api, primitives }: Account,
  { id, keyring }: Workspace,
  which: keyof typeof LEFT_KEYS,
): Promise<Bytes | null> {
  const { brandKey: left } = await api.call(getBrandKey, { params: { id } });
  const wrapped = left?.[which];
  if (!wrapped) return null;
  return LEFT_KEYS[which].open(primitives, workspaceKey(keyring, left.keyVersion), id, wrapped);
}

export async function findBrandKey(account: Account, workspace: Workspace): Promise<Bytes | null> {
  if (workspace.ownerId === account.userId) return ownBrandKey(account);
  return openLeftKey(account, workspace, 'wrappedKey');
}

export async function findStudioKey(account: Account, workspace: Workspace): Promise<Bytes | null> {
  if (workspace.ownerId === account.userId) return ownStudioKey(account);
  return openLeftKey(account, workspace, 'wrappedStudioKey');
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
