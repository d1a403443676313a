import { fileIdsOf } from '../galleries/arrangement';
import { loadContents } from '../galleries/loadGalleries';
import { keyedSections } from '../galleries/sections';
import { isFolder, type Item } from '../library/item';
import type { Library } from '../library/library';
import { sortItems } from '../library/sortItems';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import type { Keyed, Target } from './shares';

/** Items that a client sees side by side, in their display order. */
export type Siblings = readonly Keyed[];

/** One target for any mix of items. What lies inside another chosen folder is not named twice. */
export function targetOf(library: Library, items: readonly Item[]): Target {
  const chosen = new Set(items.map(({ id }) => id));
  const outermost = items.filter(
    ({ parentId }) => !library.path(parentId).some(({ id }) => chosen.has(id)),
  );
  const [first, second] = outermost;
  return {
    targetType: first && !second ? first.kind : 'list',
    targetIds: outermost.map(({ id }) => id),
  };
}

function treeOf(library: Library, targetIds: readonly string[]): Siblings[] {
  const named = targetIds.flatMap((id) => library.get(id) ?? []);
  const folders = named
    .filter(isFolder)
    .flatMap((folder) => [folder, ...library.descendants(folder.id).filter(isFolder)]);
  return [named, ...folders.map(({ id }) => library.children(id))].map((items) =>
    sortItems(items, { by: 'name', descending: false }),
  );
}

/** All that is inside a target, going only by parent ids and lists that this device decrypted. */
export async function itemsInside(
  open: Pick<OpenWorkspace, 'account' | 'workspace' | 'library'>,
  { targetType, targetIds, sectionIds, withFormerFiles }: Target,
): Promise<Siblings[]> {
  const [firstId] = targetIds;
  if (!firstId || targetType === 'request' || targetType === 'signature') return [];
  if (targetType !== 'gallery') return treeOf(open.library, targetIds);

  // A gallery keeps its own order, so none of its items has siblings to be placed among.
  const { gallery, arrangement } = await loadContents(open, firstId);
  const fileIds = fileIdsOf(arrangement).concat(withFormerFiles ? arrangement.leftOutIds : []);
  const files = fileIds.flatMap((id) => open.library.get(id) ?? []);
  const sections = keyedSections(arrangement).filter(({ id }) => sectionIds?.includes(id) ?? true);
  return [gallery, ...sections, ...files].map((item) => [item]);
}
