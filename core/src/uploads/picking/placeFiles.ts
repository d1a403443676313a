import { isFile, isFolder, originalNameOf, type Item } from '../../library/item';
import type { Tree } from '../../library/library';
import { groupBy, remembered } from '../../lists';
import type { Previews } from '../../previews/previews';
import { fitsUnder } from '../../rules/depth';
import { comparableName, createNamer, repairName } from '../../rules/names';
import { foldersOf, versionOf, type SourceFacts, type SourceFile } from './source';
import { isUnfinished, type Entry, type Upload } from '../queue/upload';

type Place = Pick<Upload, 'folderId' | 'newFolders'>;
type Directory = (folderId: string | null, name: string) => Item[];

/** The files whose folders would not fit below the destination. */
export function findTooDeep(
  library: Tree,
  folderId: string | null,
  files: readonly SourceFile[],
): SourceFile[] {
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
function placeOf(named: Directory, topId: string | null, file: SourceFile): Place {
  const path = foldersOf(file);
  let folderId = topId;
  for (const [level, name] of path.entries()) {
    const folder = named(folderId, name).find(isFolder);
    if (!folder) return { folderId, newFolders: path.slice(level) };
    folderId = folder.id;
  }
  return { folderId };
}

/** Picked files that their folder holds already, by name, size and capture time, and their ids there. */
export async function findDuplicates(
  library: Tree,
  folderId: string | null,
  files: readonly SourceFile[],
  previews: Pick<Previews, 'captureTime'>,
): Promise<Map<SourceFile, string>> {
  const named = createDirectory(library);

  async function twinOf(file: SourceFile): Promise<Item | undefined> {
    const place = placeOf(named, folderId, file);
    if (place.newFolders) return undefined;
    const alike = named(place.folderId, repairName(file.name))
      .filter(isFile)
      .filter(({ sizeBytes }) => sizeBytes === file.size);
    if (alike.length === 0) return undefined;
    const capturedAt = file.previews
      ? (await file.previews()).facts.capturedAt
      : await previews.captureTime(file);
    return alike.find(({ record }) => record.capturedAt === capturedAt);
  }

  const pairs = await Promise.all(files.map(async (file) => ({ file, twin: await twinOf(file) })));
  return new Map(pairs.flatMap(({ file, twin }) => (twin ? [[file, twin.id]] : [])));
}

/** The same for one folder before and after it is made. */
function addressOf(library: Tree, { folderId, newFolders = [] }: Place): string {
  const above = library.path(folderId).map(({ name }) => name);
  return [...above, ...newFolders].map(comparableName).join('/');
}

/** Pairs picked files with the unfinished uploads that are taking them to the same folder. */
export function findQueued(
  library: Tree,
  folderId: string | null,
  files: readonly SourceFile[],
  queued: readonly Upload[],
): { file: SourceFile; upload: Upload }[] {
  const keyOf = (place: Place, source: SourceFacts): string =>
    `${addressOf(library, place)}/${versionOf(source)}`;
  const underWay = new Map(
    queued
      .filter((upload) => isUnfinished(upload) && upload.source.modifiedAt !== null)
      .map((upload) => [keyOf(upload, upload.source), upload]),
  );
  return files.flatMap((file) => {
    const upload = underWay.get(keyOf({ folderId, newFolders: foldersOf(file) }, file));
    return upload ? { file, upload } : [];
  });
}

/** Places each file, under a name that nothing in its folder has, nor anything on its way there. */
export function nameEntries(
  library: Tree,
  folderId: string | null,
  files: readonly SourceFile[],
  queued: readonly Upload[],
): Entry[] {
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
