import { createNamer, itemName } from '../rules/names';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { wholeLibrary } from './arrivals';
import { requireItem, updateRecords } from './updateRecords';

/** Resolves with the name that the item got, which is numbered if the wanted one was taken. */
export async function renameItem(
  open: OpenWorkspace,
  itemId: string,
  wanted: string,
): Promise<string> {
  const library = await wholeLibrary(open);
  const { parentId, kind } = requireItem(library, itemId);
  const others = library.children(parentId).filter(({ id }) => id !== itemId);
  const name = createNamer(others.map((other) => other.name))(itemName.parse(wanted), kind);
  await updateRecords(open, [{ id: itemId, details: { name } }]);
  return name;
}
