import type { Account } from '../accounts/account';
import type { NewGrant, NewShare, WrappedShare } from '../api/sharing';
import { wrapBrandKey } from '../brand/brandKey';
import type { Bytes } from '../bytes';
import type { Cipher } from '../crypto/primitives';
import { newId, newKey } from '../crypto/random';
import { grant, shareKey } from '../crypto/shareKeys';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import type { Workspace } from '../workspaces/workspace';

export type Target = Pick<NewShare, 'targetType' | 'targetIds'>;

/** A share as this device made or decrypted it, so its target can be trusted. */
export interface Share extends Target {
  id: string;
  key: Bytes;
}

export interface Keyed {
  id: string;
  key: Bytes;
}

/** Makes a fresh share key. `row` is what the server stores. */
export async function prepareShare(
  account: Account,
  workspace: Workspace,
  { targetType, targetIds }: Target,
): Promise<{ share: Share; row: NewShare }> {
  const cipher = account.primitives;
  const id = newId(cipher);
  const key = newKey(cipher);
  const target = { targetType, targetIds };
  const { keyring } = workspace;
  const row = {
    id,
    ...target,
    keyVersion: keyring.keyVersion,
    shareKeyWrapped: await shareKey.seal(cipher, workspaceKey(keyring), id, { key, ...target }),
    brandKeyWrapped: await wrapBrandKey(account, workspace, { id, key }),
  };
  return { share: { id, key, ...target }, row };
}

export async function openShare(
  cipher: Cipher,
  keyring: Keyring,
  row: WrappedShare,
): Promise<Share> {
  const key = workspaceKey(keyring, row.keyVersion);
  return { id: row.id, ...(await shareKey.open(cipher, key, row.id, row.shareKeyWrapped)) };
}

export async function grantItem(cipher: Cipher, share: Keyed, item: Keyed): Promise<NewGrant> {
  const wrappedKey = await grant.seal(cipher, share.key, item.id, item.key);
  return { shareId: share.id, itemId: item.id, wrappedKey };
}
