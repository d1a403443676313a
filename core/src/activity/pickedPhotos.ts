import type { CommentRow, Picks } from '../api/contracts/clientActions';
import { cameraNameOf, isFile, type FileItem } from '../library/item';
import type { Library } from '../library/library';
import type { PickedPhoto } from './exports';

type Files = Pick<Library, 'get'>;

/** Those deleted since are left out. */
export const pickedFiles = (library: Files, fileIds: readonly string[]): FileItem[] =>
  fileIds.map((id) => library.get(id)).filter(isFile);

/** A row for every photo that a client selected, hearted or commented on, in that order. */
export function tabulatePicks(
  library: Files,
  { hearts, selections }: Picks,
  comments: (Pick<CommentRow, 'fileId'> & PickedPhoto['comments'][number])[],
): PickedPhoto[] {
  const selected = new Set(selections[0]?.fileIds);
  const hearted = new Set(hearts);
  const threads = new Map<string, PickedPhoto['comments']>();
  for (const { fileId, author, text } of comments) {
    threads.set(fileId, [...(threads.get(fileId) ?? []), { author, text }]);
  }
  const fileIds = [...new Set([...selected, ...hearted, ...threads.keys()])];
  return pickedFiles(library, fileIds).map((file) => ({
    name: file.name,
    cameraName: cameraNameOf(file),
    selected: selected.has(file.id),
    hearted: hearted.has(file.id),
    comments: threads.get(file.id) ?? [],
  }));
}
