import { isFile, isFolder, type Item } from '../library/item';
import type { Tree } from '../library/library';
import type { Previews } from '../previews/previews';
import { fitsUnder } from '../rules/depth';
import { comparableName, createNamer, repairName } from '../rules/names';
import type { SourceFile } from './source';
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

/** The picked files that their folder holds already: the same name, size and capture time. */
export async function findDuplicates(
  library: Tree,
  folderId: string | null,
  files: readonly SourceFile[],
  previews: Pick<Previews, 'captureTime'>,
): Promise<SourceFile[]> {
  const named = createDirectory(library);

  async function isThere(file: SourceFile): Promise<boolean> {
    let parentId = folderId;
    for (const name of file.folders ?? []) {
      const folder = named(parentId, repairName(name, 'folder')).find(isFolder);
      if (!folder) return false;
      parentId = folder.id;
    }
    const alike = named(parentId, repairName(file.name))
      .filter(isFile)
      .filter(({ sizeBytes }) => sizeBytes === file.size);
    if (alike.length === 0) return false;
    const capturedAt = file.previews
      ? (await file.previews()).facts.capturedAt
      : await previews.captureTime(file);
    return alike.some(({ record }) => record.capturedAt === capturedAt);
  }

  const verdicts = await Promise.all(files.map(isThere));
  return files.filter((_, index) => verdicts[index]);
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
