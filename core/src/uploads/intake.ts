import { isFile, isFolder, type Item } from '../library/item';
import type { Tree } from '../library/library';
import type { Previews } from '../previews/previews';
import { fitsUnder } from '../rules/depth';
import { comparableName, createNamer, repairName } from '../rules/names';
import { versionOf, type SourceFacts, type SourceFile } from './source';
import { isUnfinished, type Entry, type Upload } from './upload';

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
function createDirectory(library: Tree): (folderId: string | null, name: string) => Item[] {
  const folders = new Map<string | null, Map<string, Item[]>>();

  function index(folderId: string | null): Map<string, Item[]> {
    const byName = new Map<string, Item[]>();
    for (const item of library.children(folderId)) {
      const names = [item.name, item.record.originalName ?? item.name].map(comparableName);
      for (const name of new Set(names)) byName.set(name, [...(byName.get(name) ?? []), item]);
    }
    folders.set(folderId, byName);
    return byName;
  }

  return (folderId, name) =>
    (folders.get(folderId) ?? index(folderId)).get(comparableName(name)) ?? [];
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
    let parentId = folderId;
    for (const name of file.folders ?? []) {
      const folder = named(parentId, repairName(name, 'folder')).find(isFolder);
      if (!folder) return undefined;
      parentId = folder.id;
    }
    const alike = named(parentId, repairName(file.name))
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

/** Pairs picked files with the unfinished uploads that are taking them to the same folder. */
export function findQueued(
  library: Tree,
  folderId: string | null,
  files: readonly SourceFile[],
  queued: readonly Upload[],
): { file: SourceFile; upload: Upload }[] {
  function journeyOf(parentId: string | null, folders: string[], source: SourceFacts): string {
    const above = library.path(parentId).map(({ name }) => name);
    const below = folders.map((name) => repairName(name, 'folder'));
    return [...[...above, ...below].map(comparableName), versionOf(source)].join('/');
  }
  const underWay = new Map(
    queued
      .filter((upload) => isUnfinished(upload) && upload.source.modifiedAt !== null)
      .map((upload) => [journeyOf(upload.folderId, [], upload.source), upload]),
  );
  return files.flatMap((file) => {
    const upload = underWay.get(journeyOf(folderId, file.folders ?? [], file));
    return upload ? { file, upload } : [];
  });
}

/** Names each file so that it collides with nothing in its folder, nor with anything on its way there. */
export function nameEntries(
  library: Tree,
  queued: readonly Upload[],
  placed: readonly Omit<Entry, 'name'>[],
): Entry[] {
  const namers = new Map<string | null, (name: string) => string>();
  return placed.map(({ source, folderId }) => {
    const namer =
      namers.get(folderId) ??
      createNamer(
        [
          ...library.children(folderId),
          ...queued.filter((upload) => upload.folderId === folderId && isUnfinished(upload)),
        ].map(({ name }) => name),
      );
    namers.set(folderId, namer);
    return { source, folderId, name: namer(repairName(source.name)) };
  });
}
