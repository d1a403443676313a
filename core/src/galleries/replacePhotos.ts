import { ApiError } from '../api/errors';
import { cameraNameOf, isFile, originalNameOf } from '../library/item';
import { updateRecords } from '../library/updateRecords';
import { withoutNumber } from '../rules/splitName';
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

/** Another frame that is put in a photo's place keeps its own camera name. */
async function nameSuccessors(open: OpenWorkspace, pairs: Replacement[]): Promise<void> {
  const oldIds = new Map(pairs.map(({ oldFileId, newFileId }) => [newFileId, oldFileId]));
  await updateRecords(open, [...oldIds.keys()], (file) => {
    const old = open.library.get(oldIds.get(file.id) ?? '');
    if (!isFile(old) || !isFile(file)) return null;
    const [given, wanted] = [file.record.name, originalNameOf(file)];
    const wasNumbered = given !== wanted && withoutNumber(given) === wanted;
    const record = wasNumbered ? { hidesNumber: true } : undefined;
    const studio = isRetouchOf(old, file) ? { cameraName: cameraNameOf(old) } : undefined;
    return record || studio ? { record, studio } : null;
  });
}

/** Each retouched file takes over its old one's place, hearts and comments, and the cover. */
export async function replacePhotos(
  open: OpenWorkspace,
  id: string,
  pairs: Replacement[],
): Promise<void> {
  requireReplaceable(pairs);
  // The names go first, since they are true whether or not the gallery then changes.
  await nameSuccessors(open, pairs);
  const held = new Set(fileIdsOf(await rearrangeGallery(open, id, replacing(pairs))));
  // With the new file there already, this was a repeat.
  if (!pairs.some(({ oldFileId, newFileId }) => held.has(oldFileId) || held.has(newFileId))) {
    throw new ApiError(409, 'photo_gone', 'That photo is no longer in the gallery.');
  }
}
