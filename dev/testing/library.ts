import type { Account } from '@glassine/core/accounts/account';
import { notFound } from '@glassine/core/api/errors';
import { systemClock } from '@glassine/core/clock';
import { ensureFolders } from '@glassine/core/library/createFolder';
import type { FolderItem } from '@glassine/core/library/item';
import { SyncedWorkspace } from '@glassine/core/library/syncedWorkspace';
import { loadWorkspace } from '@glassine/core/workspaces/loadWorkspaces';
import { createWorkspace, ensureWorkspaces } from '@glassine/core/workspaces/manageWorkspaces';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { Workspace } from '@glassine/core/workspaces/workspace';

async function synced(account: Account, workspace: Workspace): Promise<OpenWorkspace> {
  const open = new SyncedWorkspace({ account, clock: systemClock }, workspace);
  await open.sync();
  return open;
}

/** A workspace as a fresh device has it. Without an id, the account's first, made if need be. */
export async function openWorkspace(account: Account, id?: string): Promise<OpenWorkspace> {
  if (id) return synced(account, await loadWorkspace(account, id));
  const first = (await ensureWorkspaces(account, 'My studio')).workspaces.find(
    ({ role }) => role === 'owner',
  );
  if (!first) throw notFound('workspace');
  return synced(account, first);
}

export async function newWorkspace(account: Account, name: string): Promise<OpenWorkspace> {
  return synced(account, await createWorkspace(account, name));
}

/** Folders inside one another, called "Level 1", "Level 2" and so on, from the top down. */
export async function nestFolders(
  open: OpenWorkspace,
  depth: number,
  word = 'Level',
): Promise<FolderItem[]> {
  const names = Array.from({ length: depth }, (_, index) => `${word} ${index + 1}`);
  const [deepestId = null] = await ensureFolders(open, null, [names]);
  return open.library.path(deepestId);
}

/** Every item as a fresh device finds it, such as "Shoot/Day 1/a.jpg", sorted. */
export async function pathsOnServer({ account, workspace }: OpenWorkspace): Promise<string[]> {
  const { library } = await openWorkspace(account, workspace.id);
  return library
    .descendants(null)
    .map((item) => [...library.path(item.parentId), item].map(({ name }) => name).join('/'))
    .sort();
}
