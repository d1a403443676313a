import type { ApiError } from '../api/errors';
import { postMove } from '../api/contracts/library';
import { groupBy } from '../lists';
import { fitsUnder, intoItself, tooDeep } from '../rules/depth';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { grantsForPlaced, inCalls, withFreeNames, withName, wholeLibrary } from './placeItems';
import { isFolder, type FolderItem, type Item } from './item';
import { sealKey } from './itemRows';
import type { Library } from './library';
import { onFreshRows, sealNumbered } from './updateRecords';

function heightOf(library: Library, top: FolderItem): number {
  const levels = new Map<string | null, number>([[top.id, 1]]);
  let height = 1;
  for (const { id, parentId } of library.descendants(top.id).filter(isFolder)) {
    // Descendants come level by level, so the last is the deepest.
    height = (levels.get(parentId) ?? 0) + 1;
    levels.set(id, height);
  }
  return height;
}

/** Why these items cannot go into that folder, or null if they can. */
export function moveRefusal(
  library: Library,
  items: readonly Item[],
  parentId: string | null,
): ApiError | null {
  const above = library.path(parentId).map(({ id }) => id);
  const folders = items.filter(isFolder);
  if (folders.some(({ id }) => above.includes(id))) return intoItself();
  const fits = folders.every((folder) => fitsUnder(above.length, heightOf(library, folder)));
  return fits ? null : tooDeep();
}

/** An item as it was, and the name that it has after a move: numbered, if its own was taken. */
export interface Moved {
  before: Item;
  name: string;
}

export async function moveItems(
  open: OpenWorkspace,
  itemIds: readonly string[],
  parentId: string | null,
  wantedName = (item: Item): string => item.name,
): Promise<Moved[]> {
  const { account } = open;
  const library = await wholeLibrary(open);
  const moving = [...new Set(itemIds)]
    .flatMap((id) => library.get(id) ?? [])
    .filter((item) => item.parentId !== parentId);
  const refusal = moveRefusal(library, moving, parentId);
  if (refusal) throw refusal;

  const before = new Map(moving.map((item) => [item.id, item]));
  const moved = withFreeNames(
    library,
    moving.map((item) => withName({ ...item, parentId }, wantedName(item))),
  );

  const send = (some: Item[]): Promise<unknown> =>
    onFreshRows(open, async (workspace) => {
      const { id, keyring } = workspace;
      const { primitives } = account;
      const items = await Promise.all(
        some.map(async (item) => ({
          id: item.id,
          keyWrapped: await sealKey(primitives, keyring, item),
        })),
      );
      const records = await sealNumbered(open, workspace, some, before);
      const grants = await grantsForPlaced(open, workspace, some, 'with contents');
      const body = { parentId, keyVersion: keyring.keyVersion, items, records, grants };
      return account.api.call(postMove, { params: { id }, body });
    });
  await open.change({ items: moved }, () => inCalls(moved, send));
  return moving.map((item, index) => ({ before: item, name: moved[index]?.name ?? item.name }));
}

/** Puts items back under their earlier names, unless someone has renamed them since. */
export async function undoMove(open: OpenWorkspace, moved: readonly Moved[]): Promise<void> {
  const byId = new Map(moved.map((move) => [move.before.id, move]));
  function earlierName({ id, name }: Item): string {
    const move = byId.get(id);
    return move?.name === name ? move.before.name : name;
  }
  for (const [parentId, some] of groupBy(moved, ({ before }) => before.parentId)) {
    await moveItems(
      open,
      some.map(({ before }) => before.id),
      parentId,
      earlierName,
    );
  }
}
