import { ApiError } from '../api/errors';
import { cameraNameOf, isFile, originalNameOf, studioOf } from '../library/item';
import { updateRecords } from '../library/updateRecords';
import { withoutNumber } from '../rules/splitName';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import {
  fileIdsOf,
  orderBy,
  swapFiles,
  type Arrangement,
  type GalleryOrder,
  type Replacement,
} from './arrangement';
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
    const names = { cameraName: cameraNameOf(old), exportedFrom: studioOf(old).exportedFrom };
    const studio = isRetouchOf(old, file) ? names : undefined;
    return record || studio ? { record, studio } : null;
  });
}

async function swap(
  open: OpenWorkspace,
  id: string,
  pairs: Replacement[],
  rearrange: Rearrange,
  isUndo?: boolean,
): Promise<Arrangement> {
  const before = await rearrangeGallery(open, id, rearrange, { isUndo });
  const held = new Set(fileIdsOf(before));
  // With the new file there already, this was a repeat.
  if (!pairs.some(({ oldFileId, newFileId }) => held.has(oldFileId) || held.has(newFileId))) {
    throw new ApiError(409, 'photo_gone', 'That photo is no longer in the gallery.');
  }
  return before;
}

/** Each new file becomes the next version of its old one's photo. Gives the gallery as it was. */
export async function replacePhotos(
  open: OpenWorkspace,
  id: string,
  pairs: Replacement[],
): Promise<Arrangement> {
  requireReplaceable(pairs);
  // The names go first, since they are true whether or not the gallery then changes.
  await nameSuccessors(open, pairs);
  return swap(open, id, pairs, replacing(pairs));
}

/** Makes a photo's earlier file current again. The one that it replaces stays a version. */
export const makeCurrent = (
  open: OpenWorkspace,
  id: string,
  pair: Replacement,
): Promise<Arrangement> => swap(open, id, [pair], goingBack([pair]));

const goingBack =
  (pairs: Replacement[]): Rearrange =>
  (arrangement, library) => {
    if (pairs.every(({ newFileId }) => library.get(newFileId)))
      return swapFiles(arrangement, library, pairs);
    throw new ApiError(
      409,
      'version_deleted',
      'The earlier version has been deleted from the Library.',
    );
  };

/** Takes swaps back as if they were never made, with the order too if they had made it manual. */
export function undoSwaps(
  open: OpenWorkspace,
  id: string,
  made: Replacement[],
  earlierOrder?: GalleryOrder,
): Promise<Arrangement> {
  const pairs = made.map((pair) => ({ oldFileId: pair.newFileId, newFileId: pair.oldFileId }));
  const withdrawn = new Set(made.map(({ newFileId }) => newFileId));
  const undo: Rearrange = (arrangement, library) => {
    const back = goingBack(pairs)(arrangement, library);
    const sorted = orderBy(back, library, earlierOrder ?? back.order);
    return {
      ...(fileIdsOf(sorted).join() === fileIdsOf(back).join() ? sorted : back),
      leftOutIds: back.leftOutIds.filter((fileId) => !withdrawn.has(fileId)),
    };
  };
  return swap(open, id, pairs, undo, true);
}
