import type { Account } from '../accounts/account';
import { isApiError, notFound } from '../api/errors';
import { wholeReply } from '../api/contracts/paging';
import { openUnlessNewer } from '../api/contracts/unreadable';
import { listWorkspaces, type WorkspaceRow } from '../api/contracts/workspaces';
import type { Bytes } from '../bytes';
import { NewerFormatError } from '../crypto/DecryptionError';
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

export interface WorkspaceList {
  /** Oldest first. */
  workspaces: Workspace[];
  /** Those with a role or a format of a later release. */
  needNewerApp: Pick<WorkspaceRow, 'id' | 'ownerId'>[];
  /** All that the server lists and that did not open, for that or any other reason. */
  unopenedIds: string[];
}

/** Another owner's workspace opens only with the key that was pinned for them. */
export async function loadWorkspaceList(account: Account): Promise<WorkspaceList> {
  const { workspaces: rows, pausedIds } = await wholeReply('workspaces', (query) =>
    account.api.call(listWorkspaces, { query }),
  );
  const isOwn = ({ ownerId }: { ownerId: string }): boolean => ownerId === account.userId;
  const pinned = rows.every(isOwn) ? undefined : await loadPinnedKeys(account);
  const { opened, newer } = await openUnlessNewer(rows, async (row) => {
    if (isOwn(row)) return openRow(account, row, account.keys.pair.publicKey);
    const ownerPublicKey = pinned?.get(row.ownerId);
    if (ownerPublicKey === 'newer') throw new NewerFormatError('pinned key');
    if (!ownerPublicKey) return [];
    return openRow(account, row, ownerPublicKey).catch((error: unknown) => {
      if (error instanceof NewerFormatError) throw error;
      // What another owner sealed badly must not lock this account out of its own workspaces.
      return [];
    });
  });
  const workspaces = opened.flat();
  const unopenedIds = [...rows.map(({ id }) => id), ...pausedIds].filter(
    (id) => !workspaces.some((one) => one.id === id),
  );
  return { workspaces, needNewerApp: newer, unopenedIds };
}

export const loadWorkspaces = async (account: Account): Promise<Workspace[]> =>
  (await loadWorkspaceList(account)).workspaces;

/** All of them or none, since a removal from the team must change the key of each. */
export async function loadOwnWorkspaces(account: Account): Promise<Workspace[]> {
  const isOwn = ({ ownerId }: { ownerId: string }): boolean => ownerId === account.userId;
  const { workspaces, needNewerApp } = await loadWorkspaceList(account);
  if (needNewerApp.some(isOwn)) throw new NewerFormatError('workspace');
  return workspaces.filter(isOwn);
}

export async function loadWorkspace(account: Account, id: string): Promise<Workspace> {
  const { workspaces, needNewerApp } = await loadWorkspaceList(account);
  if (needNewerApp.some((one) => one.id === id)) throw new NewerFormatError('workspace');
  const workspace = workspaces.find((one) => one.id === id);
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
