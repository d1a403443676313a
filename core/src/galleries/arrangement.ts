import { NIL, v5 } from 'uuid';
import { plainLine } from '../api/contracts/fields';
import { MAX_GALLERY_ITEMS } from '../rules/galleryLimits';
import { ApiError } from '../api/errors';
import type { Base64 } from '../bytes';
import type { Library } from '../library/library';
import { sortItems } from '../library/sortItems';
import type { ClockShifts } from '../library/timeline';

export const ORDERS = ['captured', 'name', 'manual'] as const;
export type GalleryOrder = (typeof ORDERS)[number];

export const MAX_SECTION_NAME_LENGTH = 120;
export const sectionName = plainLine(MAX_SECTION_NAME_LENGTH).min(1, 'Enter a name.');

/** The name of the section for files that are in none. It comes first. */
export const NO_SECTION = '';

export interface Section {
  /** Given when it is first saved. It lasts through renames. */
  id?: string;
  name: string;
  fileIds: string[];
}

/** A gallery's files. Each is in one section, no two sections share a name, and none is empty. */
export interface Arrangement {
  order: GalleryOrder;
  sections: Section[];
  /** The files last removed or replaced, which adding their folder again passes over. */
  leftOutIds: string[];
  /** Photos' ids, by their files', where the two differ. A photo is named after its first file. */
  photoIds?: Record<string, string>;
  /** The sections' keys derive from it. Release 1.0 stored none. */
  sectionSecret?: Base64;
  /** The folders that it was made from, so that it can say what it leaves out of them. */
  folderIds?: string[];
  /** It takes a RAW file as well as the JPEG of the same frame. */
  takesRaws?: boolean;
  clockShifts?: ClockShifts;
}

export interface Replacement {
  oldFileId: string;
  newFileId: string;
}

type Index = Pick<Library, 'get'>;

export const EMPTY_ARRANGEMENT: Arrangement = { order: 'captured', sections: [], leftOutIds: [] };

export const fileIdsOf = ({ sections }: Arrangement): string[] =>
  sections.flatMap(({ fileIds }) => fileIds);

export const photoIdOf = ({ photoIds }: Arrangement, fileId: string): string =>
  photoIds?.[fileId] ?? fileId;

/** Gives the function that finds what became of a file of `earlier`: itself, unless it was swapped. */
export function successorsIn(
  arrangement: Arrangement,
  earlier: Arrangement,
): (fileId: string) => string {
  const entries = Object.entries(arrangement.photoIds ?? {});
  const fileOfPhoto = new Map(entries.map(([fileId, photoId]) => [photoId, fileId]));
  return (fileId) => fileOfPhoto.get(photoIdOf(earlier, fileId)) ?? fileId;
}

/**
 * A removed file keeps its photo's id, so that its hearts return with it. A replaced file that is
 * added back is a new photo, since its successor has its id.
 */
function withPhotoIds(arrangement: Arrangement): Arrangement {
  const placed = fileIdsOf(arrangement);
  const known = new Set([...placed, ...arrangement.leftOutIds]);
  const photoIds = Object.fromEntries(
    Object.entries(arrangement.photoIds ?? {}).filter(
      ([fileId, photoId]) => known.has(fileId) && photoId !== fileId,
    ),
  );
  const taken = new Set(Object.values(photoIds));
  for (const fileId of placed.filter((id) => taken.has(id) && !photoIds[id])) {
    let photoId = fileId;
    while (taken.has(photoId)) photoId = v5(photoId, NIL);
    photoIds[fileId] = photoId;
  }
  return { ...arrangement, photoIds };
}

/** Restores the rules above. Where a file or a section appears twice, the first stands. */
function withSections(arrangement: Arrangement, sections: Section[]): Arrangement {
  const byName = new Map<string, Section>([[NO_SECTION, { name: NO_SECTION, fileIds: [] }]]);
  const placed = new Set<string>();
  for (const section of sections) {
    const first = byName.get(section.name);
    const fresh = section.fileIds.filter((id) => !placed.has(id) && placed.add(id));
    const fileIds = (first?.fileIds ?? []).concat(fresh);
    byName.set(section.name, { ...section, ...first, fileIds });
  }
  return withPhotoIds({
    ...arrangement,
    sections: [...byName.values()].filter(({ fileIds }) => fileIds.length > 0),
    leftOutIds: arrangement.leftOutIds.filter((id) => !placed.has(id)).slice(-MAX_GALLERY_ITEMS),
  });
}

const leavingOut = (arrangement: Arrangement, ids: Iterable<string>): Arrangement => ({
  ...arrangement,
  leftOutIds: [...new Set([...arrangement.leftOutIds, ...ids])],
});

const mapFiles = (sections: Section[], change: (section: Section) => string[]): Section[] =>
  sections.map((section) => ({ ...section, fileIds: change(section) }));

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
  // All together, since one section's cameras can tell in which time zone another's were.
  const { clockShifts } = arrangement;
  const live = sortItems(
    fileIdsOf(arrangement).flatMap((id) => library.get(id) ?? []),
    { by: order, descending: false, clockShifts },
  );
  const places = new Map(live.map(({ id }, place) => [id, place]));
  const placeOf = (id: string): number => places.get(id) ?? live.length;
  const sorted = mapFiles(arrangement.sections, ({ fileIds }) =>
    [...fileIds].sort((a, b) => placeOf(a) - placeOf(b)),
  );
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

/** Undoes a change by going back to `earlier`, keeping any file added or swapped in since. */
export function restore(arrangement: Arrangement, earlier: Arrangement): Arrangement {
  const successorOf = successorsIn(arrangement, earlier);
  const earlierName = ({ id, name }: Section): string =>
    earlier.sections.find((section) => id && section.id === id)?.name ?? name;
  const { order, clockShifts } = earlier;
  return withSections({ ...arrangement, order, clockShifts }, [
    ...mapFiles(earlier.sections, ({ fileIds }) => fileIds.map(successorOf)),
    ...arrangement.sections.map((section) => ({ ...section, name: earlierName(section) })),
  ]);
}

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

export const alreadyInGallery = (): ApiError =>
  new ApiError(409, 'already_in_gallery', 'That photo is already in this gallery. Choose another.');

/** Each new file becomes its old one's photo. If sorting would move one, the order becomes manual. */
export function swapFiles(
  arrangement: Arrangement,
  library: Index,
  pairs: readonly Replacement[],
): Arrangement {
  const present = new Set(fileIdsOf(arrangement));
  const successors = new Map(
    pairs
      .filter(({ oldFileId }) => present.has(oldFileId))
      .map(({ oldFileId, newFileId }) => [oldFileId, newFileId]),
  );
  const newIds = new Set<string>();
  const photoIds = { ...arrangement.photoIds };
  for (const [oldFileId, newFileId] of successors) {
    if (present.has(newFileId) || newIds.has(newFileId)) throw alreadyInGallery();
    newIds.add(newFileId);
    photoIds[newFileId] = photoIdOf(arrangement, oldFileId);
    delete photoIds[oldFileId];
  }
  const swapped = withSections(
    { ...leavingOut(arrangement, successors.keys()), photoIds },
    mapFiles(arrangement.sections, ({ fileIds }) => fileIds.map((id) => successors.get(id) ?? id)),
  );
  const sorted = fileIdsOf(orderBy(swapped, library, swapped.order));
  const staysPut = fileIdsOf(swapped).every((id, place) => !newIds.has(id) || sorted[place] === id);
  return staysPut ? swapped : { ...swapped, order: 'manual' };
}

/** Taking another section's name joins that one, and `NO_SECTION` removes the heading. */
export function renameSection(arrangement: Arrangement, from: string, to: string): Arrangement {
  const joined = arrangement.sections.find(({ name }) => name === to);
  const renamed = arrangement.sections.map((section) =>
    section.name === from
      ? { ...(joined ?? section), name: to, fileIds: section.fileIds }
      : section,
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
