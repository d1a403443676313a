import type { PhotoMarks } from '../crypto/itemKeys';
import { pairRaws } from '../galleries/leftOut';
import { isFile, isFolder, studioOf, type FileItem, type Item } from '../library/item';
import type { Tree } from '../library/library';
import { fold } from '../library/nameKeys';
import { marksOf } from '../library/photoMarks';
import { compareNames } from '../library/sortItems';
import { groupBy, remembered } from '../lists';

/** A photo must have all that are given. */
export interface MarkFilter {
  /** This many or more. */
  stars?: number;
  label?: string;
  keyword?: string;
}

export interface MarkedPhoto {
  file: FileItem;
  marks: PhotoMarks;
}

type Folders = Pick<Tree, 'children'>;

export const isFiltering = (filter: MarkFilter): boolean => Object.values(filter).some(Boolean);

const byListing = new WeakMap<readonly Item[], { marked: MarkedPhoto[]; folders: Item[] }>();

/** The photos with any mark, subfolders included. Only the folders that changed are read again. */
export function markedPhotos(library: Folders, folderId: string | null): MarkedPhoto[] {
  const children = library.children(folderId);
  const { marked, folders } = remembered(byListing, children, () => {
    const files = children.filter(isFile);
    const all = files.some((file) => studioOf(file).marks) ? files : [];
    return {
      folders: children.filter(isFolder),
      marked: all
        .map((file) => ({ file, marks: marksOf(library, file) }))
        .filter(({ marks }) => (marks.stars ?? 0) > 0 || marks.label || marks.keywords?.length),
    };
  });
  return marked.concat(folders.flatMap(({ id }) => markedPhotos(library, id)));
}

const foldedByMarks = new WeakMap<PhotoMarks, string[]>();

export const foldedKeywords = (marks: PhotoMarks): string[] =>
  remembered(foldedByMarks, marks, () => marks.keywords?.map(fold) ?? []);

export function photosMatching(photos: readonly MarkedPhoto[], filter: MarkFilter): FileItem[] {
  const [label, keyword] = [filter.label, filter.keyword].map((word) => word && fold(word.trim()));
  return photos
    .filter(({ marks }) => !filter.stars || (marks.stars ?? 0) >= filter.stars)
    .filter(({ marks }) => !label || fold(marks.label ?? '') === label)
    .filter(({ marks }) => !keyword || foldedKeywords(marks).includes(keyword))
    .map(({ file }) => file);
}

/** Spellings that differ only in case or accents count as one. */
function mostUsedFirst(words: string[]): string[] {
  const spellings = groupBy(groupBy(words, String), ([word]) => fold(word));
  return Array.from(spellings.values(), (all) => ({
    word: all[0]?.[0] ?? '',
    uses: all.reduce((sum, [, uses]) => sum + uses.length, 0),
  }))
    .sort((a, b) => b.uses - a.uses || compareNames(a.word, b.word))
    .map(({ word }) => word);
}

export interface MarkChoices {
  mostStars: number;
  labels: string[];
  keywords: string[];
}

/** What these photos can be filtered by. */
export const choicesAmong = (photos: readonly MarkedPhoto[]): MarkChoices => ({
  mostStars: photos.reduce((most, { marks }) => Math.max(most, marks.stars ?? 0), 0),
  labels: mostUsedFirst(photos.flatMap(({ marks }) => marks.label ?? [])),
  keywords: mostUsedFirst(photos.flatMap(({ marks }) => marks.keywords ?? [])),
});

/** A frame is often marked on its RAW alone: a DNG, or one whose JPEG is in another subfolder. */
function withTheirJpegs(library: Tree, folderId: string | null, found: readonly Item[]): Item[] {
  const files = library
    .children(folderId)
    .flatMap((item) => (isFolder(item) ? library.descendants(item.id) : [item]))
    .filter(isFile);
  const jpegOf = new Map(Array.from(pairRaws(files), ([{ id }, jpeg]) => [id, jpeg]));
  // An export that was found needs no camera's JPEG beside it.
  for (const { id } of pairRaws(found.filter(isFile)).keys()) jpegOf.delete(id);
  return found.flatMap((photo) => [photo, jpegOf.get(photo.id) ?? photo]);
}

/** These photos of a folder, in the form from which a gallery makes sections of its subfolders. */
export function asPartOfFolder(
  library: Tree,
  folderId: string | null,
  found: readonly Item[],
): { items: Item[]; skippedIds: string[] } {
  const photos = withTheirJpegs(library, folderId, found);
  const wanted = new Set(photos.map(({ id }) => id));
  const depth = Math.max(0, library.path(folderId).length - 1);
  const items = [...new Set(photos.map((photo) => library.path(photo.parentId)[depth] ?? photo))];
  const inFolders = items.filter(isFolder).flatMap(({ id }) => library.descendants(id));
  return { items, skippedIds: inFolders.map(({ id }) => id).filter((id) => !wanted.has(id)) };
}
