import type { ClientPicks } from '../api/contracts/activity';
import type { CommentRow } from '../api/contracts/clientActions';
import { catalogueNamesOf, isFile, type FileItem } from '../library/item';
import type { Library } from '../library/library';
import type { PickedPhoto } from './exports';

type Files = Pick<Library, 'get'>;

/** A gallery's photo, with the file that it has now. */
export interface GalleryPhoto {
  photoId: string;
  fileId: string;
}

export const withFile = (
  { fileIds }: Pick<ClientPicks, 'fileIds'>,
  photoId: string,
): GalleryPhoto => ({
  photoId,
  fileId: fileIds[photoId] ?? photoId,
});

/** Those deleted since are left out. */
export const pickedFiles = (library: Files, fileIds: readonly string[]): FileItem[] =>
  fileIds.map((id) => library.get(id)).filter(isFile);

/** A row for each of `onlyIds`, or else for every photo that was selected, hearted or commented on. */
export function tabulatePicks(
  library: Files,
  picks: ClientPicks,
  comments: (Pick<CommentRow, 'photoId'> & PickedPhoto['comments'][number])[],
  onlyIds?: readonly string[],
): PickedPhoto[] {
  const fileOf = (photoId: string): string => withFile(picks, photoId).fileId;
  const selected = new Set((onlyIds ?? picks.selections[0]?.photoIds)?.map(fileOf));
  const hearted = new Set(picks.hearts.map(fileOf));
  const threads = new Map<string, PickedPhoto['comments']>();
  for (const { photoId, author, text } of comments) {
    const fileId = fileOf(photoId);
    threads.set(fileId, [...(threads.get(fileId) ?? []), { author, text }]);
  }
  const fileIds = [...(onlyIds ? selected : new Set([...selected, ...hearted, ...threads.keys()]))];
  return pickedFiles(library, fileIds).map((file) => ({
    name: file.name,
    cameraName: catalogueNamesOf(file)[0],
    selected: selected.has(file.id),
    hearted: hearted.has(file.id),
    comments: threads.get(file.id) ?? [],
  }));
}
