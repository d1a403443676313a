import type { Account } from '../accounts/account';
import { getRendition } from '../api/contracts/uploads';
import { ApiError } from '../api/errors';
import { contentOf } from '../crypto/renditions';
import { wholeLibrary } from '../library/placeItems';
import { awaitsOriginal, isFile, type FileItem, type Item } from '../library/item';
import type { Library } from '../library/library';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { dateInArchive, planArchives, type ArchiveFile } from './archives';
import type { Download } from './download';
import { openRemoteFile, type RemoteFile } from './remoteFile';

export function openLibraryFile(
  { api, primitives }: Account,
  file: FileItem,
  variant = 'original',
): RemoteFile {
  const content = contentOf(file, variant);
  const params = { id: file.id, rendition: content.rendition };
  return openRemoteFile({
    cipher: primitives,
    content,
    fetchRange: (range, signal) => api.download(getRendition, { params, range, signal }),
  });
}

type OpenOriginal = (file: FileItem) => RemoteFile;

/** Refuses at the start a download that would otherwise stop short at the first such photo. */
export function requireOriginals(library: Library, items: readonly Item[]): void {
  const files = items.flatMap((item) => (isFile(item) ? item : library.descendants(item.id)));
  const { length } = files.filter(awaitsOriginal);
  if (length === 0) return;
  const awaited =
    length === 1
      ? '1 original is still on its way.'
      : `${length.toLocaleString('en')} originals are still on their way.`;
  throw new ApiError(409, 'original_awaited', awaited);
}

function archiveFilesOf(
  openOriginal: OpenOriginal,
  library: Library,
  items: readonly Item[],
  folders: string[] = [],
): ArchiveFile[] {
  return items.flatMap((item) => {
    if (!isFile(item)) {
      return archiveFilesOf(openOriginal, library, library.children(item.id), [
        ...folders,
        item.name,
      ]);
    }
    return {
      folders,
      name: item.name,
      file: openOriginal(item),
      modifiedAt: dateInArchive(item.record, item.createdAt),
    };
  });
}

/** ZIPs of these files and folders, named after the one folder or the folder that holds them. */
export async function archivesOf(
  open: OpenWorkspace,
  items: readonly Item[],
  maxBytes: number,
  openOriginal: OpenOriginal,
): Promise<Download[]> {
  const library = await wholeLibrary(open);
  const [first] = items;
  const named = items.length === 1 ? first : library.path(first?.parentId ?? null).at(-1);
  const files = archiveFilesOf(openOriginal, library, items);
  return planArchives((named ?? open.workspace).name, files, maxBytes);
}
