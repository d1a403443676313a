// What each picked file is to a gallery: a photo that it has, a new version of one, or a new photo.
import { newId } from '../../crypto/random';
import { asShot } from '../../galleries/addItems';
import { fileIdsOf, type Arrangement, type Section } from '../../galleries/arrangement';
import { isDeveloped, isRaw, pairRaws } from '../../galleries/leftOut';
import { matchRetouched } from '../../galleries/matchRetouched';
import { sectionNamer } from '../../galleries/sectionNames';
import {
  filesAmong,
  awaitsOriginal,
  cameraNameOf,
  isFile,
  isFolder,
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
  first: FileItem[];
}

function inShotOrder(folders: readonly PickedFolder[], depth = 0): PickedFolder[] {
  const below = folders.filter(({ path }) => path.length > depth);
  const branches = [...groupBy(below, ({ path }) => path[depth] ?? '')].map(([name, inside]) => ({
    name,
    inside,
  }));
  return [
    ...folders.filter(({ path }) => path.length === depth),
    ...asShot(branches, ({ inside }) => inside.flatMap(({ first }) => first)).flatMap(
      ({ inside }) => inShotOrder(inside, depth + 1),
    ),
  ];
}

function pathsBelow(library: Tree, shootId: string | null): string[][] {
  const depth = library.path(shootId).length;
  return (shootId ? library.descendants(shootId) : []).filter(isFolder).map(({ id }) =>
    library
      .path(id)
      .slice(depth)
      .map(({ name }) => name),
  );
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
      const files = group.map(([file]) => file);
      const first = await asItems({ open, previews }, files.slice(0, 1));
      return { path: group[0]?.[1] ?? [], first, files };
    }),
  );
  const nameOf = sectionNamer(arrangement, [
    ...pathsBelow(open.library, shootId),
    ...folders.map(({ path }) => path),
  ]);
  return inShotOrder(folders).map(({ path, files }) => {
    const name = nameOf(path);
    const section =
      arrangement.sections.find((one) => one.name === name) ?? existing.get(addressOf(path));
    return {
      id: section?.id ?? newId(open.account.primitives),
      name: section?.name ?? name,
      files,
    };
  });
}

/** The picked RAW files whose JPEG was picked too, or is one that the gallery has or once had. */
export async function findSpareRaws(
  reader: Reader,
  arrangement: Arrangement,
  paths: ReadonlyMap<SourceFile, string[]>,
): Promise<SourceFile[]> {
  const raws = arrangement.takesRaws ? [] : [...paths.keys()].filter(isRaw);
  if (raws.length === 0) return [];
  const developed = [...paths.keys()].filter(isDeveloped);
  const placeOf = (file: SourceFile): string =>
    addressOf([...(paths.get(file) ?? []), foldedStem(file.name)]);
  const places = new Set(developed.map(placeOf));
  const isBeside = (raw: SourceFile): boolean => places.has(placeOf(raw));

  // A pair that lies side by side is not read, since the first picture would wait for that.
  const known = filesAmong(reader.open.library, [
    ...fileIdsOf(arrangement),
    ...arrangement.leftOutIds,
  ]);
  const stems = new Set(
    [...developed.map(({ name }) => name), ...known.map(cameraNameOf)].map(foldedStem),
  );
  const apart = raws.filter((raw) => !isBeside(raw) && stems.has(foldedStem(raw.name)));
  const wanted = new Set(apart.map(({ name }) => foldedStem(name)));
  const read = [...apart, ...developed.filter(({ name }) => wanted.has(foldedStem(name)))];
  const items = (await asItems(reader, read)).filter(({ record }) => record.capturedAt);
  const paired = [...pairRaws([...items, ...known]).keys()].flatMap(
    ({ id }) => apart[Number(id)] ?? [],
  );
  return [...raws.filter(isBeside), ...paired];
}
