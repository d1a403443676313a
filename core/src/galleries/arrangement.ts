import { plainLine } from '../api/contracts/fields';
import { MAX_GALLERY_ITEMS, type Replacement } from '../api/contracts/galleries';
import type { Library } from '../library/library';
import { sortItems } from '../library/sortItems';

export const ORDERS = ['captured', 'name', 'manual'] as const;
export type GalleryOrder = (typeof ORDERS)[number];

export const MAX_SECTION_NAME_LENGTH = 120;
export const sectionName = plainLine(MAX_SECTION_NAME_LENGTH).min(1, 'Enter a name.');

/** The name of the section for files that are in none. It comes first. */
export const NO_SECTION = '';

export interface Section {
  name: string;
  fileIds: string[];
}

/** A gallery's files. Each is in one section, no two sections share a name, and none is empty. */
export interface Arrangement {
  order: GalleryOrder;
  sections: Section[];
  /** The files last removed or replaced, which adding their folder again passes over. */
  leftOutIds: string[];
}

type Index = Pick<Library, 'get'>;

export const EMPTY_ARRANGEMENT: Arrangement = { order: 'captured', sections: [], leftOutIds: [] };

export const fileIdsOf = ({ sections }: Arrangement): string[] =>
  sections.flatMap(({ fileIds }) => fileIds);

/** Restores the rules above. Where a file appears twice, its first place stands. */
function withSections({ order, leftOutIds }: Arrangement, sections: Section[]): Arrangement {
  const byName = new Map<string, string[]>([[NO_SECTION, []]]);
  const placed = new Set<string>();
  for (const { name, fileIds } of sections) {
    const fresh = fileIds.filter((id) => !placed.has(id) && placed.add(id));
    byName.set(name, (byName.get(name) ?? []).concat(fresh));
  }
  const merged = Array.from(byName, ([name, fileIds]) => ({ name, fileIds }));
  return {
    order,
    sections: merged.filter(({ fileIds }) => fileIds.length > 0),
    leftOutIds: leftOutIds.filter((id) => !placed.has(id)).slice(-MAX_GALLERY_ITEMS),
  };
}

const leavingOut = (arrangement: Arrangement, ids: Iterable<string>): Arrangement => ({
  ...arrangement,
  leftOutIds: [...new Set([...arrangement.leftOutIds, ...ids])],
});

const mapFiles = (sections: Section[], change: (section: Section) => string[]): Section[] =>
  sections.map((section) => ({ name: section.name, fileIds: change(section) }));

export function without(sections: Section[], ids: readonly string[]): Section[] {
  const gone = new Set(ids);
  return mapFiles(sections, ({ fileIds }) => fileIds.filter((id) => !gone.has(id)));
}

/** Those of `ids` that are in the gallery, in its order. */
function inOrder(arrangement: Arrangement, ids: readonly string[]): string[] {
  const chosen = new Set(ids);
  return fileIdsOf(arrangement).filter((id) => chosen.has(id));
}

/** Files in Recently Deleted keep a place, at the end, so that they return on restore. */
export function orderBy(
  arrangement: Arrangement,
  library: Index,
  order: GalleryOrder,
): Arrangement {
  if (order === 'manual') return { ...arrangement, order };
  const sorted = mapFiles(arrangement.sections, ({ fileIds }) => {
    const live = sortItems(
      fileIds.flatMap((id) => library.get(id) ?? []),
      { by: order, descending: false },
    );
    return live.map(({ id }) => id).concat(fileIds.filter((id) => !library.get(id)));
  });
  return { ...arrangement, order, sections: sorted };
}

/** Files that are already in the gallery stay where they are. */
export function addSections(
  arrangement: Arrangement,
  library: Index,
  added: Section[],
): Arrangement {
  const merged = withSections(arrangement, [...arrangement.sections, ...added]);
  return orderBy(merged, library, arrangement.order);
}

export const removeFiles = (arrangement: Arrangement, ids: readonly string[]): Arrangement =>
  withSections(leavingOut(arrangement, ids), without(arrangement.sections, ids));

/** Undoes a change by going back to `earlier`, keeping any file that has been added since. */
export const restore = (arrangement: Arrangement, earlier: Arrangement): Arrangement =>
  withSections(earlier, [...earlier.sections, ...arrangement.sections]);

export function moveToSection(
  arrangement: Arrangement,
  library: Index,
  ids: readonly string[],
  name: string,
): Arrangement {
  const rest = { ...arrangement, sections: without(arrangement.sections, ids) };
  return addSections(rest, library, [{ name, fileIds: inOrder(arrangement, ids) }]);
}

/** The files take the target's place: before it when they come from later on, and after it if not. */
export function moveOnto(
  arrangement: Arrangement,
  ids: readonly string[],
  targetId: string,
): Arrangement {
  const involved = inOrder(arrangement, [...ids, targetId]);
  if (ids.includes(targetId) || !involved.includes(targetId)) return arrangement;
  const moving = involved.filter((id) => id !== targetId);
  const run = involved[0] === targetId ? [...moving, targetId] : [targetId, ...moving];
  const sections = mapFiles(without(arrangement.sections, ids), ({ fileIds }) =>
    fileIds.flatMap((id) => (id === targetId ? run : id)),
  );
  return { ...withSections(arrangement, sections), order: 'manual' };
}

/** Each new file takes its old one's place. If sorting would move one, the order becomes manual. */
export function swapFiles(
  arrangement: Arrangement,
  library: Index,
  pairs: readonly Replacement[],
): Arrangement {
  const present = new Set(fileIdsOf(arrangement));
  const successors = new Map(
    pairs
      .filter(({ oldFileId, newFileId }) => oldFileId !== newFileId && present.has(oldFileId))
      .map(({ oldFileId, newFileId }) => [oldFileId, newFileId]),
  );
  const newIds = new Set(successors.values());
  const swapped = withSections(
    leavingOut(arrangement, successors.keys()),
    mapFiles(without(arrangement.sections, [...newIds]), ({ fileIds }) =>
      fileIds.map((id) => successors.get(id) ?? id),
    ),
  );
  const sorted = fileIdsOf(orderBy(swapped, library, swapped.order));
  const staysPut = fileIdsOf(swapped).every((id, place) => !newIds.has(id) || sorted[place] === id);
  return staysPut ? swapped : { ...swapped, order: 'manual' };
}

/** Taking another section's name merges the two, and `NO_SECTION` removes the heading. */
export function renameSection(arrangement: Arrangement, from: string, to: string): Arrangement {
  const renamed = arrangement.sections.map((section) =>
    section.name === from ? { ...section, name: to } : section,
  );
  return withSections(arrangement, renamed);
}

export function shiftSection(arrangement: Arrangement, name: string, step: -1 | 1): Arrangement {
  const sections = [...arrangement.sections];
  const index = sections.findIndex((section) => section.name === name);
  if (index < 0) return arrangement;
  sections.splice(Math.max(0, index + step), 0, ...sections.splice(index, 1));
  return withSections(arrangement, sections);
}
