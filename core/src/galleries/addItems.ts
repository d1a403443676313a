import { ApiError } from '../api/errors';
import { MAX_GALLERY_ITEMS, MAX_SECTIONS } from '../rules/galleryLimits';
import { filesAmong, isFile, isFolder, type Item } from '../library/item';
import type { Library } from '../library/library';
import { sortItems } from '../library/sortItems';
import { isDated, timelineOf } from '../library/timeline';
import { kindOf } from '../previews/kinds';
import { NO_SECTION, addSections, fileIdsOf, without, type Arrangement } from './arrangement';
import { pairRaws } from './leftOut';
import { sectionNamer } from './sectionNames';

type Tree = Pick<Library, 'get' | 'children' | 'descendants'>;

const idsOf = (items: readonly Item[]): string[] => items.map(({ id }) => id);

/** "Getting ready" comes before "Ceremony". Folders that are numbered, or undated, keep their order. */
export function asShot<Folder extends { name: string }>(
  folders: readonly Folder[],
  itemsIn: (folder: Folder) => readonly Item[],
): readonly Folder[] {
  const shots = folders.map((folder) => ({ folder, items: itemsIn(folder).filter(isDated) }));
  if (shots.some(({ folder, items }) => items.length === 0 || /^\d/.test(folder.name)))
    return folders;
  const momentOf = timelineOf(shots.flatMap(({ items }) => items));
  return shots
    .map(({ folder, items }) => ({
      folder,
      start: items.map(momentOf).reduce((a, b) => Math.min(a, b)),
    }))
    .sort((a, b) => a.start - b.start)
    .map(({ folder }) => folder);
}

interface FolderFiles {
  path: string[];
  fileIds: string[];
}

/** Sidecars, catalogues and whatever else a page cannot show are left out. */
function filesByFolder(library: Tree, folderId: string, path: string[]): FolderFiles[] {
  const children = sortItems(library.children(folderId), { by: 'name', descending: false });
  const shown = children.filter((item) => isFile(item) && kindOf(item) !== 'other');
  return [
    { path, fileIds: idsOf(shown) },
    ...asShot(children.filter(isFolder), ({ id }) => library.descendants(id)).flatMap((folder) =>
      filesByFolder(library, folder.id, [...path, folder.name]),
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

/** A RAW that is picked by hand when the gallery has its JPEG already has been asked for. */
function spareRawIds(
  arrangement: Arrangement,
  library: Tree,
  picked: string[],
  fromFolders: string[],
): string[] {
  if (arrangement.takesRaws) return [];
  const present = new Set(fileIdsOf(arrangement));
  const rawsAmong = (ids: string[]): string[] =>
    idsOf([...pairRaws(filesAmong(library, ids)).keys()]);
  const asked = new Set(picked);
  return [
    ...rawsAmong(picked.filter((id) => !present.has(id))),
    ...rawsAmong([...fromFolders, ...picked, ...present, ...arrangement.leftOutIds]).filter(
      (id) => !asked.has(id),
    ),
  ];
}

/** Each folder becomes a section, except the shoot's own, whose subfolders do. */
export function addItems(
  arrangement: Arrangement,
  library: Tree,
  items: readonly Item[],
  skippedInFolders: readonly string[] = arrangement.leftOutIds,
): Arrangement {
  const wholeShoot = isWholeShoot(arrangement, library, items);
  const folders = items.filter(isFolder);
  const picked = idsOf(items.filter(isFile));
  const found = folders.flatMap(({ id, name }) =>
    filesByFolder(library, id, wholeShoot ? [] : [name]),
  );
  const nameOf = sectionNamer(
    arrangement,
    found.map(({ path }) => path),
  );
  const fromFolders = without(
    found.map(({ path, fileIds }) => ({ name: nameOf(path), fileIds })),
    skippedInFolders,
  );
  const spare = spareRawIds(
    arrangement,
    library,
    picked,
    fromFolders.flatMap(({ fileIds }) => fileIds),
  );
  const folderIds = [...new Set([...(arrangement.folderIds ?? []), ...idsOf(folders)])];
  return addSections(
    { ...arrangement, folderIds: folderIds.slice(-MAX_SECTIONS) },
    library,
    without([{ name: NO_SECTION, fileIds: picked }, ...fromFolders], spare),
  );
}

export function requireWithinLimits(arrangement: Arrangement): void {
  if (fileIdsOf(arrangement).length > MAX_GALLERY_ITEMS) {
    throw new ApiError(422, 'gallery_full', 'A gallery can hold at most 20,000 files.');
  }
  if (arrangement.sections.length > MAX_SECTIONS) {
    throw new ApiError(422, 'gallery_full', `A gallery can have at most ${MAX_SECTIONS} sections.`);
  }
}
