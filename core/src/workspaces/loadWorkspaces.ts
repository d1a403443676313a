import type { Account } from '../accounts/account';
import { isApiError, notFound } from '../api/errors';
import { listWorkspaces, type WorkspaceRow } from '../api/contracts/workspaces';
import type { Bytes } from '../bytes';
import {
  openKeyring,
  openWorkspaceKey,
  workspaceKey,
  workspaceName,
} from '../crypto/workspaceKeys';
import { loadPinnedKeys } from '../team/pins';
import type { Workspace } from './workspace';

async function openRow(
  { primitives, keys, userId }: Account,
  row: WorkspaceRow,
  ownerPublicKey: Bytes,
): Promise<Workspace> {
  const { id, role, ownerId, ownerName, keyVersion, createdAt } = row;
  const address = { workspaceId: id, keyVersion, memberId: userId };
  const parties = { member: keys.pair, ownerPublicKey };
  const key = await openWorkspaceKey(primitives, parties, address, row.wrappedWorkspaceKey);
  const keyring = await openKeyring(primitives, address, key, row.earlierKeys);
  const nameKey = workspaceKey(keyring, row.nameKeyVersion);
  const name = await workspaceName.open(primitives, nameKey, id, row.nameEnc);
  return { id, name, role, ownerId, ownerName, keyring, createdAt };
}

/** Oldest first. Another owner's workspace opens only with the key that was pinned for them. */
export async function loadWorkspaces(account: Account): Promise<Workspace[]> {
  const { workspaces: rows } = await account.api.call(listWorkspaces);
  const isOwn = ({ ownerId }: WorkspaceRow): boolean => ownerId === account.userId;
  const pinned = rows.every(isOwn) ? undefined : await loadPinnedKeys(account);
  const opened = await Promise.all(
    rows.map(async (row) => {
      if (isOwn(row)) return openRow(account, row, account.keys.pair.publicKey);
      const ownerPublicKey = pinned?.get(row.ownerId);
      // What another owner sealed badly must not lock this account out of its own workspaces.
      return ownerPublicKey ? openRow(account, row, ownerPublicKey).catch(() => []) : [];
    }),
  );
  return opened.flat();
}

export async function loadWorkspace(account: Account, id: string): Promise<Workspace> {
  const workspace = (await loadWorkspaces(account)).find((one) => one.id === id);
  if (!workspace) throw notFound('workspace');
  return workspace;
}

/** Runs a write that wraps keys, and runs it again with the new keyring if the key had rotated. */
export async function withCurrentKey<T>(
  account: Account,
  workspace: Workspace,
  write: (workspace: Workspace) => Promise<T>,
): Promise<T> {
  try {
    return await write(workspace);
  } catch (error) {
    if (!isApiError(error, 'stale_key')) throw error;
    const current = await loadWorkspace(account, workspace.id);
    if (current.keyring.keyVersion <= workspace.keyring.keyVersion) throw error;
    return withCurrentKey(account, current, write);
  }
}
