import { notFound } from '../api/errors';
import { kindOf } from '../previews/kinds';
import { comparableName, createNamer, itemName, joinName } from '../rules/names';
import { splitName } from '../rules/splitName';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { updateRecords } from './updateRecords';

/** Someone who types "Cover" or "St.Ives" over "IMG_1.jpg" still wants a file that opens. */
export function withExtension(typed: string, oldName: string): string {
  const [oldStem, extension] = splitName(oldName);
  const [stem, ending] = splitName(typed);
  const [oldKind, kind] = [kindOf({ name: oldName }), kindOf({ name: typed })];
  // Where neither ending is one that we know, only changing nothing else shows that it is meant.
  const suitsUnknown = kind !== 'other' || (ending !== '' && stem === oldStem);
  const hasItsOwn =
    comparableName(typed).endsWith(comparableName(extension)) ||
    (oldKind === 'other' ? suitsUnknown : kind === oldKind);
  return hasItsOwn ? typed : joinName(typed, extension);
}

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
    const name = createNamer(others.map((other) => other.name))(typed, kind);
    return { record: { name, hidesNumber: undefined } };
  });
  if (!renamed) throw notFound('item');
  return renamed.name;
}
