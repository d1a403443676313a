// The gallery that a shoot already has, when it is picked for a new one.
import { isApiError } from '../../api/errors';
import { loadContents, type GalleryContents } from '../../galleries/loadGalleries';
import type { OpenWorkspace } from '../../workspaces/openWorkspace';
import { versionOf, type SourceFile } from '../picking/source';
import type { UploadQueue } from '../queue/queue';
import { isUnfinished } from '../queue/upload';
import { pickedFolderName, uploadedBefore } from './shootFolder';

async function unlessDeleted(
  open: OpenWorkspace,
  id: string,
): Promise<GalleryContents | undefined> {
  try {
    return await loadContents(open, id);
  } catch (error) {
    if (isApiError(error, 'not_found')) return undefined;
    throw error;
  }
}

/** The gallery that these files were on their way to, as before a reload. */
export async function findBegun(
  queue: UploadQueue,
  open: OpenWorkspace,
  files: readonly SourceFile[],
): Promise<GalleryContents | undefined> {
  const picked = new Set(files.map(versionOf));
  const id = queue.galleryBatches().find(({ targetId, uploads }) => {
    const left = uploads.filter(isUnfinished);
    const isAllHere = left.every(({ source }) => picked.has(versionOf(source)));
    return targetId === open.workspace.id && left.length > 0 && isAllHere;
  })?.gallery?.id;
  return id ? unlessDeleted(open, id) : undefined;
}

/** The largest gallery that was made from the picked folder. One of a few chosen photos is not it. */
export async function findMade(
  open: OpenWorkspace,
  files: readonly SourceFile[],
): Promise<GalleryContents | undefined> {
  const name = pickedFolderName(files);
  const folder = name && uploadedBefore(open.library, name, files);
  if (!folder) return undefined;
  const inside = new Set(open.library.descendants(folder.id).map(({ id }) => id));
  const likely = (await open.rows.fetch('galleries'))
    .filter(({ firstPictureId }) => inside.has(firstPictureId ?? ''))
    .sort((one, other) => other.itemCount - one.itemCount);
  for (const { id } of likely) {
    const contents = await unlessDeleted(open, id);
    if (contents?.arrangement.folderIds?.includes(folder.id)) return contents;
  }
  return undefined;
}
