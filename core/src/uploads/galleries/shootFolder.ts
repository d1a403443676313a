// Where in the Library the files that are picked for a gallery go.
import { fileIdsOf, type Arrangement } from '../../galleries/arrangement';
import { withoutNumber } from '../../galleries/sectionNames';
import {
  filesAmong,
  isFile,
  isFolder,
  originalNameOf,
  type FolderItem,
  type Item,
} from '../../library/item';
import type { Tree } from '../../library/library';
import { comparableName, createNamer, repairName } from '../../rules/names';
import { foldersOf, type SourceFacts } from '../picking/source';
import type { UploadQueue } from '../queue/queue';
import { awaitsPlacing, isUnfinished, type Upload } from '../queue/upload';
import { nameAndSize } from './planPlaces';

export interface ShootFolder {
  /** The folder that stands for the whole gallery, or null while it has yet to be made. */
  folderId: string | null;
  /** The name to make it under, at the top of the Library. */
  newName?: string;
  /** The folders between it and a picked file. */
  pathOf(file: SourceFacts): string[];
}

interface Known {
  title: string;
  id?: string;
  /** The picked folder is known to be the gallery's own, whatever it is called. */
  isWholeShoot?: boolean;
}

/** The name of the one folder that all these files were picked in. */
export function pickedFolderName(files: readonly SourceFacts[]): string | undefined {
  const names = new Set(files.map((file) => foldersOf(file)[0]));
  return names.size === 1 ? [...names][0] : undefined;
}

const isNamed = ({ name }: Item, wanted: string | undefined): boolean =>
  [name, name.replace(/ \(\d+\)$/, '')].map(comparableName).includes(comparableName(wanted ?? ''));

function holdsAnyOf(library: Tree, folderId: string, files: readonly SourceFacts[]): boolean {
  const picked = new Set(files.map(({ name, size }) => nameAndSize(name, size)));
  return library
    .descendants(folderId)
    .some((item) => isFile(item) && picked.has(nameAndSize(originalNameOf(item), item.sizeBytes)));
}

/** The path that all share, but for a folder at its end that is only the gallery's one section. */
function sharedPath([first = [], ...others]: FolderItem[][], sectionNames: string[]): FolderItem[] {
  const path = first.filter(({ id }, depth) => others.every((other) => other[depth]?.id === id));
  const ofSections = new Set(sectionNames.flatMap((name) => name.split(' · ')).map(withoutNumber));
  while (path.length > 1 && ofSections.has(withoutNumber(path.at(-1)?.name ?? ''))) path.pop();
  return path;
}

/** Many shoots are called "Export", and the folder of one may be shared with another client. */
export const uploadedBefore = (
  library: Tree,
  name: string,
  files: readonly SourceFacts[],
): Item | undefined =>
  library
    .children(null)
    .find((item) => isFolder(item) && isNamed(item, name) && holdsAnyOf(library, item.id, files));

function atTop(
  library: Tree,
  name: string,
  files: readonly SourceFacts[],
): Omit<ShootFolder, 'pathOf'> {
  const siblings = library.children(null);
  const same = uploadedBefore(library, name, files);
  if (same) return { folderId: same.id };
  return { folderId: null, newName: createNamer(siblings.map((one) => one.name))(name, 'folder') };
}

export function boundFor(queue: UploadQueue, galleryId: string | undefined): Upload[] {
  const batches = queue.galleryBatches().filter(({ gallery }) => gallery?.id === galleryId);
  const uploads = batches.flatMap((batch) => batch.uploads);
  return uploads.filter((upload) => isUnfinished(upload) || awaitsPlacing(upload));
}

export function shootFolderOf(
  queue: UploadQueue,
  library: Tree,
  arrangement: Arrangement,
  { id, title, isWholeShoot }: Known,
  files: readonly SourceFacts[],
): ShootFolder {
  const sectionNames = arrangement.sections.map(({ name }) => name);
  // The Library shows a folder while it is being made, before its uploads know its id.
  const folderIdOf = ({ folderId, newFolders }: Upload): string | undefined =>
    folderId ?? library.children(null).find(({ name }) => name === newFolders?.[0])?.id;
  const folderIds = [
    ...filesAmong(library, fileIdsOf(arrangement)).map(({ parentId }) => parentId),
    ...boundFor(queue, id).flatMap((upload) => folderIdOf(upload) ?? []),
  ];
  const paths = [...new Set(folderIds)].map((id) => library.path(id));
  const shared = sharedPath(paths, sectionNames);
  const pickedName = pickedFolderName(files);
  const inside = (file: SourceFacts): string[] => foldersOf(file).slice(pickedName ? 1 : 0);

  // The picked folder is one that the gallery came from: the shoot's own, or a section's.
  const again = paths.flat().find((folder) => isNamed(folder, pickedName));
  if (again) {
    const path = library.path(again.id);
    const depth = Math.min(Math.max(shared.length, 1), path.length);
    const between = path.slice(depth).map(({ name }) => name);
    const folderId = path[depth - 1]?.id ?? again.id;
    return { folderId, pathOf: (file) => [...between, ...inside(file)] };
  }

  const titled = repairName(title, 'folder');
  const own = shared.at(-1) ?? paths.flat().find((folder) => isNamed(folder, titled));
  const isWhole = isWholeShoot || paths.length === 0 || (own && holdsAnyOf(library, own.id, files));
  const pathOf = isWhole ? inside : foldersOf;
  if (!own) return { ...atTop(library, (isWhole && pickedName) || titled, files), pathOf };
  if (isWhole || !pickedName) return { folderId: own.id, pathOf };

  // Counting the first versions too puts a round of retouching beside the last, not inside it.
  const firsts = filesAmong(library, Object.values(arrangement.photoIds ?? {}));
  const everywhere = [...paths, ...firsts.map(({ parentId }) => library.path(parentId))];
  return { folderId: (sharedPath(everywhere, sectionNames).at(-1) ?? own).id, pathOf };
}
