import { ApiError } from '../api/errors';
import { cameraNameOf, isFile } from '../library/item';
import { updateRecords } from '../library/updateRecords';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { fileIdsOf, swapFiles, type Replacement } from './arrangement';
import { rearrangeGallery, type Rearrange } from './editGallery';
import { isRetouchOf } from './matchRetouched';

const MAX_REPLACEMENTS = 2000;

export const replacing =
  (pairs: Replacement[]): Rearrange =>
  (arrangement, library) =>
    swapFiles(arrangement, library, pairs);

export function requireReplaceable(pairs: readonly Replacement[]): void {
  if (pairs.length > MAX_REPLACEMENTS) {
    throw new ApiError(422, 'too_many_replacements', 'Replace at most 2,000 photos at a time.');
  }
}

/** Another frame that is put in a photo's place keeps its own name. */
async function passOnCameraNames(open: OpenWorkspace, pairs: Replacement[]): Promise<void> {
  const names = new Map<string, string>();
  for (const { oldFileId, newFileId } of pairs) {
    const [old, successor] = [open.library.get(oldFileId), open.library.get(newFileId)];
    if (isFile(old) && isFile(successor) && isRetouchOf(old, successor)) {
      names.set(newFileId, cameraNameOf(old));
    }
  }
  await updateRecords(open, [...names.keys()], ({ id }) => ({
    studio: { cameraName: names.get(id) },
  }));
}

/** Each retouched file takes over its old one's place, hearts and comments, and the cover. */
export async function replacePhotos(
  open: OpenWorkspace,
  id: string,
  pairs: Replacement[],
): Promise<void> {
  requireReplaceable(pairs);
  // The names go first, since they are true whether or not the gallery then changes.
  await passOnCameraNames(open, pairs);
  const held = new Set(fileIdsOf(await rearrangeGallery(open, id, replacing(pairs))));
  // With the new file there already, this was a repeat.
  if (!pairs.some(({ oldFileId, newFileId }) => held.has(oldFileId) || held.has(newFileId))) {
    throw new ApiError(409, 'photo_gone', 'That photo is no longer in the gallery.');
  }
}
