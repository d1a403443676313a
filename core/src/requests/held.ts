import { postRelease } from '../api/contracts/requests';
import type { Item } from '../library/item';
import { sealKey } from '../library/itemRows';
import type { Library } from '../library/library';
import { inCalls, wholeLibrary } from '../library/placeItems';
import { onFreshRows } from '../library/updateRecords';
import { loadGranter } from '../sharing/granter';
import type { OpenWorkspace } from '../workspaces/openWorkspace';

export const onlyHeld = (items: readonly Item[]): Item[] => items.filter(({ isHeld }) => isHeld);

/** What a link made for these items leaves out. */
export const heldBelow = (library: Library, items: readonly Item[]): Item[] =>
  onlyHeld(items.flatMap(({ id }) => library.descendants(id)));

function foldersAbove(library: Library, items: readonly Item[]): Item[] {
  const parentIds = new Set(items.map(({ parentId }) => parentId));
  return [...new Set([...parentIds].flatMap((id) => library.path(id)))];
}

/** The folders whose links would show these items as soon as they were released. */
export async function sharedFoldersAbove(
  open: OpenWorkspace,
  items: readonly Item[],
): Promise<Item[]> {
  const { isShared } = await loadGranter(open.account, open.workspace);
  return foldersAbove(await wholeLibrary(open), items).filter(({ id }) => isShared([id]));
}

/**
 * Lets links show these items, and the received folders that lead to them. The links are then owed
 * their keys, as for any file.
 */
export async function releaseItems(open: OpenWorkspace, chosen: readonly Item[]): Promise<void> {
  const { api, primitives } = open.account;
  const library = await open.sync();
  const current = chosen.flatMap(({ id }) => library.get(id) ?? []);
  const held = onlyHeld([...new Set([...foldersAbove(library, current), ...current])]);
  const released = (item: Item): Item => ({ ...item, isHeld: undefined });

  const send = (some: Item[]): Promise<unknown> =>
    onFreshRows(open, async ({ id: workspaceId, keyring }) => {
      const rows = onlyHeld(some.flatMap(({ id }) => open.confirmed(id) ?? []));
      const items = await Promise.all(
        rows
          .filter(({ deletedAt }) => deletedAt === null)
          .map(async (row) => ({
            id: row.id,
            changeNumber: row.changeNumber,
            keyWrapped: await sealKey(primitives, keyring, released(row)),
          })),
      );
      const body = { keyVersion: keyring.keyVersion, items };
      if (items.length > 0) await api.call(postRelease, { params: { id: workspaceId }, body });
    });
  await open.change({ items: held.map(released) }, () => inCalls(held, send));
}
