import { ApiError } from '../api/errors';
import { MAX_GALLERY_ITEMS, MAX_SECTIONS } from '../rules/galleryLimits';
import { isFile, isFolder, type Item } from '../library/item';
import type { Library } from '../library/library';
import { cameraTime, sortItems } from '../library/sortItems';
import { ascending } from '../lists';
import { kindOf } from '../previews/kinds';
import {
  MAX_SECTION_NAME_LENGTH,
  NO_SECTION,
  addSections,
  fileIdsOf,
  without,
  type Arrangement,
  type Section,
} from './arrangement';

type Tree = Pick<Library, 'get' | 'children' | 'descendants'>;

const idsOf = (items: readonly Item[]): string[] => items.map(({ id }) => id);

/** "Getting ready" comes before "Ceremony". Folders that are numbered, or undated, keep their order. */
export function asShot<Folder extends { name: string }>(
  folders: readonly Folder[],
  captureTimesIn: (folder: Folder) => string[],
): readonly Folder[] {
  const dated = folders.map((folder) => ({
    folder,
    start: captureTimesIn(folder).sort()[0] ?? '',
  }));
  if (dated.some(({ folder, start }) => !start || /^\d/.test(folder.name))) return folders;
  return dated.sort((a, b) => ascending(a.start, b.start)).map(({ folder }) => folder);
}

export const sectionNameOf = (folderNames: readonly string[]): string =>
  [...folderNames.join(' · ')].slice(-MAX_SECTION_NAME_LENGTH).join('');

/** Sidecars, catalogues and whatever else a page cannot show are left out. */
function folderSections(library: Tree, folderId: string, names: string[]): Section[] {
  const children = sortItems(library.children(folderId), { by: 'name', descending: false });
  const shown = children.filter((item) => isFile(item) && kindOf(item) !== 'other');
  const captureTimesIn = ({ id }: Item): string[] =>
    library.descendants(id).flatMap((item) => cameraTime(item) ?? []);
  return [
    { name: sectionNameOf(names), fileIds: idsOf(shown) },
    ...asShot(children.filter(isFolder), captureTimesIn).flatMap((folder) =>
      folderSections(library, folder.id, [...names, folder.name]),
    ),
  ];
}

/** True for the one folder that a gallery is made from, also when picked again for its new files. */
function isWholeShoot(
  arrangement: Arrangement,
  library: Tree,
  [first, second]: readonly Item[],
): boolean {
  if (!isFolder(first) || second) return false;
  const present = fileIdsOf(arrangement);
  const known = new Set([...present, ...arrangement.leftOutIds]);
  return present.length === 0 || library.descendants(first.id).some(({ id }) => known.has(id));
}

/** Each folder becomes a section, except the shoot's own, whose subfolders do. */
export function addItems(
  arrangement: Arrangement,
  library: Tree,
  items: readonly Item[],
  skippedInFolders: readonly string[] = arrangement.leftOutIds,
): Arrangement {
  const wholeShoot = isWholeShoot(arrangement, library, items);
  const fromFolders = items
    .filter(isFolder)
    .flatMap(({ id, name }) => folderSections(library, id, wholeShoot ? [] : [name]));
  return addSections(arrangement, library, [
    { name: NO_SECTION, fileIds: idsOf(items.filter(isFile)) },
    ...without(fromFolders, skippedInFolders),
  ]);
}

export function requireWithinLimits(arrangement: Arrangement): void {
  if (fileIdsOf(arrangement).length > MAX_GALLERY_ITEMS) {
    throw new ApiError(422, 'gallery_full', 'A gallery can hold at most 20,000 files.');
  }
  if (arrangement.sections.length > MAX_SECTIONS) {
    throw new ApiError(422, 'gallery_full', `A gallery can have at most ${MAX_SECTIONS} sections.`);
  }
}
