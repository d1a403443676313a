import { notFound } from '../api/errors';
import { createNamer, itemName } from '../rules/names';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { updateRecords } from './updateRecords';

/** Resolves with the name that the item got, which is numbered if the wanted one was taken. */
export async function renameItem(
  open: OpenWorkspace,
  itemId: string,
  wanted: string,
): Promise<string> {
  const typed = itemName.parse(wanted);
  const [renamed] = await updateRecords(open, [itemId], ({ parentId, kind, deletedAt }) => {
    if (deletedAt !== null) return null;
    const others = open.library.children(parentId).filter(({ id }) => id !== itemId);
    return { record: { name: createNamer(others.map(({ name }) => name))(typed, kind) } };
  });
  if (!renamed) throw notFound('item');
  return renamed.name;
}
