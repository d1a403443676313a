import { postPurge, postRestore, postTrash } from '../api/contracts/trash';
import { grantsForPlaced, inCalls, withFreeNames, wholeLibrary } from '../library/placeItems';
import { isFile, isFolder, type Item } from '../library/item';
import { sealKey } from '../library/itemRows';
import type { DeletedItem, Library } from '../library/library';
import { onFreshRows, sealNumbered } from '../library/updateRecords';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { planRestore } from './planRestore';

const idsOf = (items: readonly Item[]): string[] => items.map(({ id }) => id);

/** A folder takes its contents along, even those that were chosen beside it. */
export async function trashItems(open: OpenWorkspace, itemIds: readonly string[]): Promise<void> {
  const library = await wholeLibrary(open);
  const chosen = new Set(itemIds);
  const tops = [...chosen]
    .flatMap((id) => library.get(id) ?? [])
    .filter((item) => !library.path(item.parentId).some(({ id }) => chosen.has(id)));
  const deletedAt = open.clock.now();
  const items = tops.flatMap((top) =>
    [top, ...library.descendants(top.id)].map((item) => ({
      ...item,
      deletedAt,
      deletedWithId: top.id,
    })),
  );
  const params = { id: open.workspace.id };
  await open.change({ items }, () =>
    inCalls(idsOf(tops), (ids) => open.account.api.call(postTrash, { params, body: { ids } })),
  );
}

/** Newest first, which puts a folder before anything that had been deleted from inside it. */
function deletionsOf(library: Library, itemIds: readonly string[]): DeletedItem[] {
  const chosen = new Set(itemIds);
  return library.deleted().filter(({ item }) => chosen.has(item.id));
}

export interface Restored {
  item: Item;
  /** Its folder was gone or too deep, so it is in the root. */
  displaced: boolean;
}

export async function restoreItems(
  open: OpenWorkspace,
  itemIds: readonly string[],
): Promise<Restored[]> {
  const library = await wholeLibrary(open);
  const deletions = deletionsOf(library, itemIds);
  const before = new Map(deletions.map(({ item }) => [item.id, item]));
  const contents = deletions.flatMap((deletion) => deletion.contents);
  const tops = [...before.values()];
  const { atRoot } = planRestore(
    { folders: [...tops, ...contents].filter(isFolder), files: tops.filter(isFile) },
    (folderId) => library.path(folderId).length || undefined,
  );
  const placed = withFreeNames(
    library,
    tops.map((item) => (atRoot.has(item.id) ? { ...item, parentId: null } : item)),
  );
  const items = [...placed, ...contents].map((item) => ({
    ...item,
    deletedAt: null,
    deletedWithId: null,
  }));

  await open.change({ items }, () => inCalls(placed, (some) => sendRestore(open, some, before)));
  return placed.map((item) => ({
    item,
    displaced: item.parentId !== before.get(item.id)?.parentId,
  }));
}

function sendRestore(
  open: OpenWorkspace,
  tops: Item[],
  before: Map<string, Item>,
): Promise<unknown> {
  const { account } = open;
  const { primitives } = account;
  return onFreshRows(open, async (workspace) => {
    const { id, keyring } = workspace;
    const items = await Promise.all(
      tops.map(async (item) => ({
        id: item.id,
        rootKeyWrapped: await sealKey(primitives, keyring, { ...item, parentId: null }),
      })),
    );
    const records = await sealNumbered(open, workspace, tops, before);
    const grants = await grantsForPlaced(open, workspace, tops, 'with contents');
    const body = { keyVersion: keyring.keyVersion, items, records, grants };
    return account.api.call(postRestore, { params: { id }, body });
  });
}

/** "Delete now". Only the owner may, and it cannot be undone. */
export async function purgeItems(open: OpenWorkspace, itemIds: readonly string[]): Promise<void> {
  const deletions = deletionsOf(await wholeLibrary(open), itemIds);
  const topIds = deletions.map(({ item }) => item.id);
  const purgedIds = [...topIds, ...deletions.flatMap(({ contents }) => idsOf(contents))];
  const params = { id: open.workspace.id };
  await open.change({ items: [], purgedIds }, () =>
    inCalls(topIds, (ids) => open.account.api.call(postPurge, { params, body: { ids } })),
  );
}
