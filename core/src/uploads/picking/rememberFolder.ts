import { fitsUnder } from '../../rules/depth';
import type { Tree } from '../../library/library';
import type { UploadQueue } from '../queue/queue';
import type { BatchView } from '../queue/snapshot';
import { isPickedAgain, matchSources, pathOf } from './pickedAgain';
import { isInSystemFolder, type Picked } from './source';

export function emptyFoldersThatFit(
  library: Tree,
  folderId: string | null,
  picked: Picked,
): string[][] {
  const depth = library.path(folderId).length;
  return (picked.emptyFolders ?? []).filter(
    (path) => !isInSystemFolder(path) && fitsUnder(depth, path.length),
  );
}

/**
 * Gives a batch what a second look at its folder adds: addresses that outlast a restart, and the
 * empty folders. Its list of files stays as it is. False if this is some other folder.
 */
export async function rememberFolder(
  queue: UploadQueue,
  library: Tree,
  batch: BatchView,
  picked: Picked,
): Promise<boolean> {
  const { uploads, gallery, folderPickedInto = null } = batch;
  const pairs = matchSources(uploads, picked.files, () => true).filter(isPickedAgain);
  const isAtSamePath = pairs.some(({ upload, file }) => pathOf(upload.source) === pathOf(file));
  if (gallery ? pairs.length === 0 : !isAtSamePath) return false;
  for (const { upload, file } of pairs) {
    queue.retryWith(upload.id, { ...file, folders: upload.source.folders });
  }
  await queue.completeFolder(
    batch,
    gallery ? [] : emptyFoldersThatFit(library, folderPickedInto, picked),
  );
  return true;
}
