import type { Account } from '../accounts/account';
import {
  MAX_GRANTS_PER_CALL,
  type NewGrant,
  type NewShare,
  type WrappedShare,
} from '../api/contracts/sharing';
import { wrapBrandKey } from '../brand/brandKey';
import type { Bytes } from '../bytes';
import { idFrom, keyFrom, type FormSeed } from '../crypto/formSeed';
import type { Cipher } from '../crypto/primitives';
import { grant, shareKey } from '../crypto/shareKeys';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import { fulfilled } from '../fulfilled';
import type { Workspace } from '../workspaces/workspace';

export interface Target extends Pick<NewShare, 'targetType' | 'targetIds'> {
  /** For a link to part of a gallery, the only sections whose names it may open. */
  sectionIds?: string[] | null;
  /** For the preview of a link that compares versions, which needs the keys of replaced files. */
  withFormerFiles?: boolean;
}

/** A share as this device made or decrypted it, so its target can be trusted. */
export interface Share extends Target {
  id: string;
  key: Bytes;
}

export interface Keyed {
  id: string;
  key: Bytes;
  isHeld?: boolean;
}

/** A held item's key goes only to a link that was made for that very item. */
export const mayGrant = ({ targetIds }: Target, { id, isHeld }: Keyed): boolean =>
  !isHeld || targetIds.includes(id);

/** Makes a share key, and another once the workspace's has changed. `row` is what the server stores. */
export async function prepareShare(
  account: Account,
  workspace: Workspace,
  { targetType, targetIds }: Target,
  seed: FormSeed,
): Promise<{ share: Share; row: NewShare }> {
  const cipher = account.primitives;
  const { keyring } = workspace;
  const id = idFrom(seed, 'share', keyring.keyVersion);
  const key = keyFrom(seed, 'share', keyring.keyVersion);
  const target = { targetType, targetIds };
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

/** Leaves out any that cannot be opened, since one broken share must not hold up the others. */
export async function openShares(
  cipher: Cipher,
  keyring: Keyring,
  rows: readonly WrappedShare[],
): Promise<Share[]> {
  return fulfilled(rows.map((row) => openShare(cipher, keyring, row)));
}

/** Each item's key for each share, as many as one call carries. The rest become owed. */
export function grantItems(
  cipher: Cipher,
  shares: readonly Share[],
  items: readonly Keyed[],
): Promise<NewGrant[]> {
  return Promise.all(
    shares
      .flatMap((share) => items.map((item) => ({ share, item })))
      .filter(({ share, item }) => mayGrant(share, item))
      .slice(0, MAX_GRANTS_PER_CALL)
      .map(async ({ share, item }) => ({
        shareId: share.id,
        itemId: item.id,
        wrappedKey: await grant.seal(cipher, share.key, item.id, item.key),
      })),
  );
}
