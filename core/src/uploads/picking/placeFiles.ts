import { isFile, isFolder, originalNameOf, type FileItem, type Item } from '../../library/item';
import type { Tree } from '../../library/library';
import { groupBy, remembered } from '../../lists';
import { fitsUnder } from '../../rules/depth';
import { comparableName, createNamer, repairName } from '../../rules/names';
import { foldersOf, type SourceFacts, type SourceFile } from './source';
import { isUnfinished, type Placement, type Upload } from '../queue/upload';

type Place = Pick<Upload, 'folderId' | 'newFolders'>;
type Directory = (folderId: string | null, name: string) => Item[];

/** The files whose folders would not fit below the destination. */
export function findTooDeep<File extends SourceFacts>(
  library: Tree,
  folderId: string | null,
  files: readonly File[],
): File[] {
  const depth = library.path(folderId).length;
  return files.filter(({ folders = [] }) => !fitsUnder(depth, folders.length));
}

/** Looks items up by name. A numbered or renamed file also answers to the name that it came with. */
function createDirectory(library: Tree): Directory {
  const folders = new Map<string | null, Map<string, Item[]>>();

  function index(folderId: string | null): Map<string, Item[]> {
    const byName = new Map<string, Item[]>();
    for (const item of library.children(folderId)) {
      const names = [item.name, originalNameOf(item)].map(comparableName);
      for (const name of new Set(names)) byName.set(name, [...(byName.get(name) ?? []), item]);
    }
    folders.set(folderId, byName);
    return byName;
  }

  return (folderId, name) =>
    (folders.get(folderId) ?? index(folderId)).get(comparableName(name)) ?? [];
}

/** Follows a picked file's folders down from the destination, as far as they exist. */
function placeOf(named: Directory, topId: string | null, file: SourceFacts): Place {
  const path = foldersOf(file);
  let folderId = topId;
  for (const [level, name] of path.entries()) {
    const folder = named(folderId, name).find(isFolder);
    if (!folder) return { folderId, newFolders: path.slice(level) };
    folderId = folder.id;
  }
  return { folderId };
}

/** For each picked file that may be in its folder already, the files that it may be a copy of. */
export function findSameNameAndSize(
  library: Tree,
  folderId: string | null,
  files: readonly SourceFile[],
): Map<SourceFile, FileItem[]> {
  const named = createDirectory(library);
  const found = new Map<SourceFile, FileItem[]>();
  for (const file of files) {
    const place = placeOf(named, folderId, file);
    const there = place.newFolders ? [] : named(place.folderId, repairName(file.name));
    const alike = there.filter(isFile).filter(({ sizeBytes }) => sizeBytes === file.size);
    if (alike.length > 0) found.set(file, alike);
  }
  return found;
}

/** The same for one folder before and after it is made. */
function addressOf(library: Tree, { folderId, newFolders = [] }: Place): string {
  // A deleted folder has no path, and must not pass for the root.
  const isGone = folderId !== null && !library.get(folderId);
  const above = isGone ? ['', folderId] : library.path(folderId).map(({ name }) => name);
  return [...above, ...newFolders].map(comparableName).join('/');
}

/** Equal for an upload and a file picked for `folderId`, if both go to one folder under one name. */
export function destinationsIn(
  library: Tree,
  folderId: string | null,
): { ofUpload(upload: Upload): string; ofFile(file: SourceFacts): string } {
  const pathTo = (place: Place, { name }: SourceFacts): string =>
    `${addressOf(library, place)}/${comparableName(name)}`;
  return {
    ofUpload: (upload) => pathTo(upload, upload.source),
    ofFile: (file) => pathTo({ folderId, newFolders: foldersOf(file) }, file),
  };
}

/** Places each file, under a name that nothing in its folder has, nor anything on its way there. */
export function nameEntries<File extends SourceFacts>(
  library: Tree,
  folderId: string | null,
  files: readonly File[],
  queued: readonly Upload[],
): (Placement & { source: File })[] {
  const named = createDirectory(library);
  const queuedByFolder = groupBy(queued.filter(isUnfinished), (upload) =>
    addressOf(library, upload),
  );
  const namers = new Map<string, (name: string) => string>();
  return files.map((source) => {
    const place = placeOf(named, folderId, source);
    const address = addressOf(library, place);
    const namer = remembered(namers, address, () => {
      const there = place.newFolders ? [] : library.children(place.folderId);
      return createNamer(
        [...there, ...(queuedByFolder.get(address) ?? [])].map(({ name }) => name),
      );
    });
    return { ...place, source, name: namer(repairName(source.name)) };
  });
}
