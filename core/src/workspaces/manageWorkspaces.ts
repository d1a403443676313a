import type { Account } from '../accounts/account';
import { plainLine } from '../api/contracts/fields';
import { patchWorkspace, postWorkspace } from '../api/contracts/workspaces';
import { idFrom, keyFrom, newSeed, type FormSeed } from '../crypto/formSeed';
import { boxWorkspaceKey, workspaceKey, workspaceName } from '../crypto/workspaceKeys';
import {
  loadWorkspace,
  loadWorkspaceList,
  withCurrentKey,
  type WorkspaceList,
} from './loadWorkspaces';
import type { Workspace } from './workspace';

export const workspaceTitle = plainLine(80).min(1, 'Enter a name.');

async function sendNew(
  account: Account,
  name: string,
  onlyIfFirst: boolean,
  seed = newSeed(account.primitives),
): Promise<string> {
  const { primitives, keys, userId } = account;
  const id = idFrom(seed, 'workspace');
  const key = keyFrom(seed, 'workspace');
  const nameEnc = await workspaceName.seal(primitives, key, id, workspaceTitle.parse(name));
  const wrappedWorkspaceKey = await boxWorkspaceKey(
    primitives,
    { owner: keys.pair, memberPublicKey: keys.pair.publicKey },
    { workspaceId: id, keyVersion: 1, memberId: userId },
    key,
  );
  await account.api.call(postWorkspace, {
    body: { id, nameEnc, wrappedWorkspaceKey, onlyIfFirst },
    ifTaken: async () => renameWorkspace(account, await loadWorkspace(account, id), name),
  });
  return id;
}

export async function createWorkspace(
  account: Account,
  name: string,
  seed?: FormSeed,
): Promise<Workspace> {
  return loadWorkspace(account, await sendNew(account, name, false, seed));
}

/** The account's workspaces, after making one called `firstName` if it owns none. */
export async function ensureWorkspaces(
  account: Account,
  firstName: string,
): Promise<WorkspaceList> {
  const list = await loadWorkspaceList(account);
  if (list.workspaces.some(({ role }) => role === 'owner')) return list;
  await sendNew(account, firstName, true);
  return loadWorkspaceList(account);
}

export async function renameWorkspace(
  account: Account,
  workspace: Workspace,
  name: string,
): Promise<void> {
  const title = workspaceTitle.parse(name);
  await withCurrentKey(account, workspace, async ({ id, keyring }) => {
    const nameEnc = await workspaceName.seal(account.primitives, workspaceKey(keyring), id, title);
    const body = { nameEnc, keyVersion: keyring.keyVersion };
    return account.api.call(patchWorkspace, { params: { id }, body });
  });
}
