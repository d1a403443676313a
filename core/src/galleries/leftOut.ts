// What a gallery does not take from its folders, such as the RAW beside each JPEG.
import { getFilling } from '../api/contracts/uploads';
import { filesAmong, isFile, type FileItem } from '../library/item';
import type { Library } from '../library/library';
import { cameraStemOf } from '../library/nameKeys';
import { cameraTime, sortItems } from '../library/sortItems';
import { groupBy } from '../lists';
import { kindOf, mimeTypeOf, type Typed } from '../previews/kinds';
import type { Member } from '../workspaces/openWorkspace';
import { NO_SECTION, addSections, fileIdsOf, removeFiles, type Arrangement } from './arrangement';
import { loadContents } from './loadGalleries';

type Tree = Pick<Library, 'get' | 'children' | 'descendants'>;

export const isRaw = (file: Typed): boolean => kindOf(file) === 'raw';
/** A JPEG, or what cameras and catalogues now write in its place. */
export const isDeveloped = (file: Typed): boolean => /jpeg|hei[cf]|jxl/.test(mimeTypeOf(file));

/** Two cameras may use one name, so the time decides. Where one has none, the folder does. */
function isSameFrame(raw: FileItem, developed: FileItem): boolean {
  const [one, other] = [cameraTime(raw), cameraTime(developed)];
  return one && other ? one === other : raw.parentId === developed.parentId;
}

/** Each RAW among these files that has a JPEG of the same frame among them, with that JPEG. */
export function pairRaws(files: readonly FileItem[]): Map<FileItem, FileItem> {
  const raws = files.filter(isRaw);
  const developed = groupBy(raws.length > 0 ? files.filter(isDeveloped) : [], cameraStemOf);
  return new Map(
    raws.flatMap((raw) => {
      const jpeg = developed.get(cameraStemOf(raw))?.find((one) => isSameFrame(raw, one));
      return jpeg ? [[raw, jpeg] as const] : [];
    }),
  );
}

const REASONS = ['notAdded', 'raw', 'cannotShow'] as const;

export interface LeftOutFile {
  file: FileItem;
  reason: (typeof REASONS)[number];
}

/** All but what the studio itself removed or replaced, with the likeliest oversights first. */
export function leftOutOf(arrangement: Arrangement, library: Tree): LeftOutFile[] {
  const present = filesAmong(library, fileIdsOf(arrangement));
  const known = new Set([...fileIdsOf(arrangement), ...arrangement.leftOutIds]);
  const inFolders = new Set(arrangement.folderIds?.flatMap((id) => library.descendants(id)));
  const beside = [...new Set(present.map(({ parentId }) => parentId))].flatMap((id) =>
    library.children(id),
  );
  const others = [...new Set([...inFolders, ...beside])]
    .filter(isFile)
    .filter(({ id }) => !known.has(id));
  const paired = pairRaws([...present, ...others.filter(isRaw)]);
  const listed = others.filter((file) => inFolders.has(file) || paired.has(file));
  const byReason = groupBy(sortItems(listed, { by: 'name', descending: false }), (file) => {
    if (paired.has(file)) return 'raw';
    return kindOf(file) === 'other' ? 'cannotShow' : 'notAdded';
  });
  return REASONS.flatMap((reason) =>
    (byReason.get(reason) ?? []).map((file) => ({ file, reason })),
  );
}

/**
 * An upload reaches its folder before it has its place. Gives those of these files that have none
 * and will get none, or null while some device is still filling the gallery.
 */
export async function confirmLeftOut(
  member: Member,
  id: string,
  fileIds: readonly string[],
): Promise<string[] | null> {
  // In this order, since a device places its last files before it says that it has finished.
  if ((await member.account.api.call(getFilling, { params: { id } })).isFilling) return null;
  const placed = new Set(fileIdsOf((await loadContents(member, id)).arrangement));
  return fileIds.filter((fileId) => !placed.has(fileId));
}

/** Each joins the section of its JPEG, or else that of a photo from its folder. */
export function addLeftOut(
  arrangement: Arrangement,
  library: Tree,
  files: readonly FileItem[],
): Arrangement {
  const sectionOf = new Map<string | null | undefined, string>();
  for (const { name, fileIds } of arrangement.sections) {
    for (const { id, parentId } of filesAmong(library, fileIds))
      sectionOf.set(id, name).set(parentId, name);
  }
  const paired = pairRaws([...filesAmong(library, fileIdsOf(arrangement)), ...files]);
  const named = groupBy(
    files,
    (file) => sectionOf.get(paired.get(file)?.id) ?? sectionOf.get(file.parentId) ?? NO_SECTION,
  );
  const added = [...named].map(([name, some]) => ({ name, fileIds: some.map(({ id }) => id) }));
  return addSections(arrangement, library, added);
}

/** Takes both files of each frame, now and from now on, or goes back to the JPEG alone. */
export function setTakesRaws(
  arrangement: Arrangement,
  library: Tree,
  takesRaws: boolean,
): Arrangement {
  if (takesRaws) {
    const raws = leftOutOf(arrangement, library).flatMap(({ file, reason }) =>
      reason === 'raw' ? file : [],
    );
    return { ...addLeftOut(arrangement, library, raws), takesRaws };
  }
  const raws = [...pairRaws(filesAmong(library, fileIdsOf(arrangement))).keys()];
  const rest = removeFiles(
    arrangement,
    raws.map(({ id }) => id),
  );
  return { ...rest, leftOutIds: arrangement.leftOutIds, takesRaws };
}
