// What each picked file is to a gallery: a photo that it has, a new version of one, or a new photo.
import { newId } from '../../crypto/random';
import { asShot, sectionNameOf } from '../../galleries/addItems';
import type { Arrangement, Section } from '../../galleries/arrangement';
import { matchRetouched } from '../../galleries/matchRetouched';
import {
  awaitsOriginal,
  cameraNameOf,
  isFile,
  originalNameOf,
  type FileItem,
} from '../../library/item';
import type { Tree } from '../../library/library';
import { foldedStem } from '../../library/nameKeys';
import { groupBy } from '../../lists';
import { comparableName, repairName } from '../../rules/names';
import type { Comparer } from '../picking/duplicates';
import type { SourceFile } from '../picking/source';
import type { GalleryBinding } from '../queue/savedBatches';

type Reader = Pick<Comparer, 'open' | 'previews'>;
type BoundSection = GalleryBinding['sections'][number];

export interface NewVersion {
  file: SourceFile;
  photo: FileItem;
  /** It lies where the photo's file did, but may be another shot. */
  differs?: 'time' | 'camera';
}

export const filesAmong = (library: Tree, ids: readonly string[]): FileItem[] =>
  ids.map((id) => library.get(id)).filter(isFile);

export const nameAndSize = (name: string, size: number): string =>
  `${size}/${comparableName(repairName(name))}`;

/** For each picked file, the photos that it may be an exact copy of. */
export function findPossibleCopies(
  photos: readonly FileItem[],
  files: readonly SourceFile[],
): [SourceFile, FileItem[]][] {
  const named = groupBy(photos, (photo) => nameAndSize(originalNameOf(photo), photo.sizeBytes));
  const awaited = groupBy(photos.filter(awaitsOriginal), ({ sizeBytes }) => sizeBytes);
  return files.flatMap((file) => {
    const alike = named.get(nameAndSize(file.name, file.size)) ?? awaited.get(file.size);
    return alike ? [[file, alike]] : [];
  });
}

/** Picked files as the Library will know them, with their places in the list for ids. */
export function asItems(
  { open, previews }: Reader,
  files: readonly SourceFile[],
): Promise<FileItem[]> {
  const describe = async (file: SourceFile, index: number): Promise<FileItem> => ({
    kind: 'file',
    id: String(index),
    workspaceId: open.workspace.id,
    parentId: null,
    key: new Uint8Array(),
    name: file.name,
    record: { name: repairName(file.name), capturedAt: await previews.captureTime(file) },
    mimeType: file.mimeType,
    sizeBytes: file.size,
    pictures: {},
    createdAt: Infinity,
    deletedAt: null,
    deletedWithId: null,
    changeNumber: 0,
  });
  return Promise.all(files.map(describe));
}

export async function findNewVersions(
  reader: Reader,
  photos: readonly FileItem[],
  files: readonly SourceFile[],
): Promise<NewVersion[]> {
  const namesOf = (photo: FileItem): string[] => [
    photo.name,
    originalNameOf(photo),
    cameraNameOf(photo),
  ];
  const stems = new Set(photos.flatMap(namesOf).map(foldedStem));
  // Only a file whose name begins with a photo's is worth reading for its capture time.
  const named = files.filter(({ name }) => {
    const stem = foldedStem(name);
    return stem.split('').some((_, end) => stems.has(stem.slice(0, end + 1)));
  });
  const { pairs } = matchRetouched(photos, await asItems(reader, named));
  return pairs.flatMap(({ oldFileId, newFileId }) => {
    const [photo, file] = [reader.open.library.get(oldFileId), named[Number(newFileId)]];
    return file && isFile(photo) ? { file, photo } : [];
  });
}

export const addressOf = (path: readonly string[]): string => path.map(comparableName).join('/');

/** The section that each folder's photos are in, whatever it has been renamed to. */
function sectionsByFolder(
  library: Tree,
  { sections }: Arrangement,
  shootId: string | null,
): Map<string, Section> {
  const found = new Map<string, Section>();
  for (const section of sections) {
    for (const parentId of new Set(
      filesAmong(library, section.fileIds).map((one) => one.parentId),
    )) {
      const path = library.path(parentId);
      const depth = path.findIndex(({ id }) => id === shootId) + 1;
      const address = addressOf(path.slice(depth).map(({ name }) => name));
      if (depth > 0 && !found.has(address)) found.set(address, section);
    }
  }
  return found;
}

interface PickedFolder {
  path: string[];
  files: SourceFile[];
  start: string | undefined;
}

function inShotOrder(folders: readonly PickedFolder[], depth = 0): PickedFolder[] {
  const below = folders.filter(({ path }) => path.length > depth);
  const branches = [...groupBy(below, ({ path }) => path[depth] ?? '')].map(([name, inside]) => ({
    name,
    inside,
  }));
  return [
    ...folders.filter(({ path }) => path.length === depth),
    ...asShot(branches, ({ inside }) => inside.flatMap(({ start }) => start ?? [])).flatMap(
      ({ inside }) => inShotOrder(inside, depth + 1),
    ),
  ];
}

/** Gives each subfolder's files their section, in the order that the sections are to stand. */
export async function planSections(
  { open, previews }: Reader,
  arrangement: Arrangement,
  shootId: string | null,
  paths: ReadonlyMap<SourceFile, string[]>,
): Promise<(BoundSection & { files: SourceFile[] })[]> {
  const existing = sectionsByFolder(open.library, arrangement, shootId);
  const groups = groupBy(paths, ([, path]) => addressOf(path));
  groups.delete('');
  const folders = await Promise.all(
    [...groups.values()].map(async (group) => {
      const [first, path = []] = group[0] ?? [];
      const start = first && (await previews.captureTime(first));
      return { path, start, files: group.map(([file]) => file) };
    }),
  );
  return inShotOrder(folders).map(({ path, files }) => {
    const name = sectionNameOf(path);
    const section =
      arrangement.sections.find((one) => one.name === name) ?? existing.get(addressOf(path));
    return {
      id: section?.id ?? newId(open.account.primitives),
      name: section?.name ?? name,
      files,
    };
  });
}
