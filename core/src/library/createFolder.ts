import { postFolders } from '../api/contracts/library';
import { idFrom, keyFrom, newSeed, type FormSeed } from '../crypto/formSeed';
import { newId, newKey } from '../crypto/random';
import { remembered } from '../lists';
import { fitsUnder, tooDeep } from '../rules/depth';
import { comparableName, createNamer, itemName, repairName } from '../rules/names';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { grantsForPlaced, inCalls, wholeLibrary, withName } from './placeItems';
import { isFolder, type FolderItem } from './item';
import { sealItem } from './itemRows';
import { renameItem } from './renameItem';

/** The id of the folder that this form makes. */
export const folderIdFrom = (seed: FormSeed): string => idFrom(seed, 'folder');

function newFolder(open: OpenWorkspace, parentId: string | null, name: string): FolderItem {
  const { primitives } = open.account;
  return {
    kind: 'folder',
    id: newId(primitives),
    workspaceId: open.workspace.id,
    parentId,
    key: newKey(primitives),
    record: { name },
    name,
    createdAt: open.clock.now(),
    deletedAt: null,
    deletedWithId: null,
    changeNumber: 0,
  };
}

function save(open: OpenWorkspace, items: FolderItem[], ifTaken?: () => void): Promise<void> {
  const { account } = open;
  const send = (some: FolderItem[]): Promise<unknown> =>
    withCurrentKey(account, open.workspace, async (workspace) => {
      const { id, keyring } = workspace;
      const folders = await Promise.all(
        some.map(async (folder) => ({
          id: folder.id,
          parentId: folder.parentId,
          isHeld: folder.isHeld,
          ...(await sealItem(account.primitives, keyring, folder)),
        })),
      );
      const grants = await grantsForPlaced(open, workspace, some, 'alone');
      const body = { keyVersion: keyring.keyVersion, folders, grants };
      return account.api.call(postFolders, { params: { id }, body, ifTaken });
    });
  return open.change({ items }, () => inCalls(items, send));
}

/** A new folder with a free name, not yet saved. */
export async function planFolder(
  open: OpenWorkspace,
  parentId: string | null,
  name: string,
  seed: FormSeed,
): Promise<FolderItem> {
  const library = await wholeLibrary(open);
  if (!fitsUnder(library.path(parentId).length)) throw tooDeep();
  const id = folderIdFrom(seed);
  const others = library.children(parentId).filter((item) => item.id !== id);
  const freeName = createNamer(others.map((item) => item.name))(itemName.parse(name), 'folder');
  return { ...newFolder(open, parentId, freeName), id, key: keyFrom(seed, 'folder') };
}

export async function createFolder(
  open: OpenWorkspace,
  parentId: string | null,
  name: string,
  seed = newSeed(open.account.primitives),
): Promise<FolderItem> {
  const folder = await planFolder(open, parentId, name, seed);
  let isNew = true;
  await save(open, [folder], () => (isNew = false));
  if (isNew || (await open.sync()).get(folder.id)?.name === folder.name) return folder;
  return withName(folder, await renameItem(open, folder.id, name));
}

/** For each path, which of its folders are held back from links if they have to be made. */
export type HeldAlongPaths = readonly (readonly boolean[] | undefined)[];

/** Gives the folder at the end of each path of names, and those that would have to be made. */
export async function planFolders(
  open: OpenWorkspace,
  topId: string | null,
  paths: readonly (readonly string[])[],
  held: HeldAlongPaths = [],
): Promise<{ folderIds: (string | null)[]; made: FolderItem[] }> {
  const library = await wholeLibrary(open);
  const depth = library.path(topId).length;
  if (paths.some((path) => !fitsUnder(depth, path.length))) throw tooDeep();

  const made: FolderItem[] = [];
  type Finder = (name: string, isHeld?: boolean) => string;
  const finders = new Map<string | null, Finder>();

  function createFinder(parentId: string | null): Finder {
    const siblings = library.children(parentId);
    const ids = new Map(
      siblings.filter(isFolder).map(({ id, name }) => [comparableName(name), id]),
    );
    const freeName = createNamer(siblings.map(({ name }) => name));
    return (name, isHeld) =>
      remembered(ids, comparableName(name), () => {
        const folder = newFolder(open, parentId, freeName(name, 'folder'));
        made.push(isHeld ? { ...folder, isHeld } : folder);
        return folder.id;
      });
  }

  const enter = (parentId: string | null, name: string, isHeld?: boolean): string =>
    remembered(finders, parentId, () => createFinder(parentId))(repairName(name, 'folder'), isHeld);
  const folderIds = paths.map((path, index) =>
    path.reduce<string | null>((id, name, level) => enter(id, name, held[index]?.[level]), topId),
  );
  return { folderIds, made };
}

/** Gives the folder at the end of each path of names, and makes those that are not there yet. */
export async function ensureFolders(
  open: OpenWorkspace,
  topId: string | null,
  paths: readonly (readonly string[])[],
  held?: HeldAlongPaths,
): Promise<(string | null)[]> {
  const { folderIds, made } = await planFolders(open, topId, paths, held);
  if (made.length > 0) await save(open, made);
  return folderIds;
}
